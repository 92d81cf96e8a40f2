import pytest
from hypothesis import given
from hypothesis import strategies as st

from mantel.auth.models import Role
from mantel.core.allergens import Allergen
from mantel.menus.allergen_alerts import list_added_allergens
from mantel.menus.schemas import Course, Dish
from mantel_dev.factories import create_student, create_user
from tests.support.requests import list_values, publish_month, save_menu

pytestmark = pytest.mark.usefixtures("student")

FLAN = {"name": "Flan"}
FLAN_WITH_MILK = {"name": "Flan", "allergens": ["milk"]}
CHEESE = {"name": "Queso", "allergens": ["milk"]}

dishes = st.builds(Dish, name=st.sampled_from("ABC"), allergens=st.lists(st.sampled_from(Allergen)))
desserts = st.builds(Course, kind=st.just("dessert"), dishes=st.lists(dishes, max_size=4))


def edit_published_day(client, old_dishes, new_dishes, menu_date="2027-02-09"):
    save_menu(client, menu_date, old_dishes)
    publish_month(client)
    save_menu(client, menu_date, new_dishes)


def count_notices(client):
    return len(client.get("/notices").json()["items"])


def test_added_milk_notifies_exactly_the_parents_of_allergic_diners(
    admin_client, create_client, session, school, classroom
):
    students_by_case = {
        "allergic_diner": {"allergens": ["egg", "milk"]},
        "other_allergy": {"allergens": ["egg"]},
        "not_a_diner": {"allergens": ["milk"], "dining_enrolled": False},
        "archived": {"allergens": ["milk"], "archived": True},
    }
    clients_by_case = {}
    for case, fields in students_by_case.items():
        parent = create_user(session, school, Role.PARENT)
        create_student(session, classroom, [parent], **fields)
        clients_by_case[case] = create_client(parent)

    edit_published_day(admin_client, [FLAN], [FLAN_WITH_MILK])

    notified_cases = [case for case, client in clients_by_case.items() if count_notices(client)]
    assert notified_cases == ["allergic_diner"]


def test_alert_names_the_date_allergen_and_dishes_once(admin_client, parent_client):
    edit_published_day(admin_client, [FLAN], [FLAN_WITH_MILK, CHEESE])

    [notice] = parent_client.get("/notices").json()["items"]

    assert (notice["targetType"], notice["body"], notice["menuChange"]) == (
        "student",
        "Flan, Queso",
        {"date": "2027-02-09", "allergens": ["milk"]},
    )


@pytest.mark.parametrize(
    ("old_dishes", "new_dishes", "expected_count"),
    [
        pytest.param([CHEESE, FLAN], [CHEESE, FLAN_WITH_MILK], 1, id="second_dish_gains_allergen"),
        pytest.param([CHEESE, FLAN], [FLAN_WITH_MILK | {"name": "Flan con nata"}], 1, id="merged"),
        pytest.param([FLAN], [CHEESE], 1, id="replacement_has_allergen"),
        pytest.param([CHEESE], [CHEESE | {"name": "Queso fresco"}], 0, id="renamed"),
        pytest.param([CHEESE, FLAN], [FLAN, CHEESE], 0, id="reordered"),
        pytest.param([FLAN_WITH_MILK], [FLAN], 0, id="allergen_removed"),
    ],
)
def test_alert_depends_on_the_edit(
    admin_client, parent_client, old_dishes, new_dishes, expected_count
):
    edit_published_day(admin_client, old_dishes, new_dishes)

    assert count_notices(parent_client) == expected_count


@pytest.mark.parametrize(("menu_date", "expected_count"), [("2027-02-05", 0), ("2027-02-08", 1)])
def test_alert_is_sent_from_today_on(admin_client, parent_client, menu_date, expected_count):
    edit_published_day(admin_client, [FLAN], [FLAN_WITH_MILK], menu_date)

    assert count_notices(parent_client) == expected_count


def test_editing_a_draft_sends_no_alert(admin_client, parent_client):
    save_menu(admin_client, dishes=[FLAN])

    save_menu(admin_client, dishes=[FLAN_WITH_MILK])

    assert count_notices(parent_client) == 0


def test_preview_lists_the_students_and_sends_nothing(admin_client, parent_client):
    edit_published_day(admin_client, [FLAN], [FLAN])
    body = {"courses": [{"kind": "dessert", "dishes": [FLAN_WITH_MILK]}]}

    response = admin_client.post("/menus/2027-02-09/alert-preview", json=body)

    assert list_values(response, "studentName") == ["Lucía Castro"]
    assert count_notices(parent_client) == 0


@given(desserts)
def test_unchanged_course_adds_no_allergen(course):
    assert list_added_allergens([course], [course]) == []


@given(desserts, desserts)
def test_allergen_new_to_a_course_is_always_reported(old_course, new_course):
    def collect_allergens(course):
        return {allergen for dish in course.dishes for allergen in dish.allergens}

    reported = {allergen for _, allergen in list_added_allergens([old_course], [new_course])}

    assert collect_allergens(new_course) - collect_allergens(old_course) <= reported
