import pytest

from tests.support.requests import (
    get_field_errors,
    list_menus,
    list_values,
    publish_month,
    save_menu,
)

pytestmark = pytest.mark.usefixtures("student")


def test_new_day_is_a_draft(admin_client):
    save_menu(admin_client)

    assert list_values(list_menus(admin_client), "status") == ["draft"]


def test_parent_cannot_read_draft_menu(admin_client, parent_client):
    save_menu(admin_client)

    assert list_menus(parent_client).json() == {"items": []}


def test_monitor_cannot_read_draft_menu(admin_client, monitor_client):
    save_menu(admin_client)

    assert list_menus(monitor_client).json() == {"items": []}


def test_parent_reads_published_menu_with_totals(admin_client, parent_client):
    dishes = [
        {"name": "Yogur", "kcal": 95.4, "proteinG": 4, "fatG": 3, "carbsG": 10},
        {"name": "Pera", "kcal": 70.1, "proteinG": 0.5, "fatG": 0},
    ]
    save_menu(admin_client, dishes=dishes)
    publish_month(admin_client)

    assert list_values(list_menus(parent_client), "totals") == [
        {"kcal": 166, "proteinG": 5, "fatG": 3, "carbsG": None}
    ]


def test_publishing_skips_empty_drafts_and_other_months(admin_client):
    save_menu(admin_client, "2027-02-09")
    save_menu(admin_client, "2027-02-10", dishes=[])
    save_menu(admin_client, "2027-03-01")

    assert publish_month(admin_client).json() == {"publishedDates": ["2027-02-09"]}


def test_day_added_after_publishing_is_a_draft(admin_client):
    publish_month(admin_client)

    assert save_menu(admin_client).json()["status"] == "draft"


def test_editing_a_published_day_keeps_it_published(admin_client):
    save_menu(admin_client)
    publish_month(admin_client)

    assert save_menu(admin_client, dishes=[{"name": "Pera"}]).json()["status"] == "published"


def test_courses_are_returned_in_serving_order(admin_client):
    courses = [{"kind": kind, "dishes": [{"name": "Plato"}]} for kind in ("bread", "first")]

    response = save_menu(admin_client, courses=courses)

    assert [course["kind"] for course in response.json()["courses"]] == ["first", "bread"]


def test_repeated_course_kind_is_refused(admin_client):
    response = save_menu(admin_client, courses=[{"kind": "first", "dishes": []}] * 2)

    assert get_field_errors(response) == {"courses": "invalid"}


@pytest.mark.parametrize(
    ("dish_fields", "expected_errors"),
    [
        ('"kcal": -1', {"courses.0.dishes.0.kcal": "out_of_range"}),
        ('"kcal": 1e30', {"courses.0.dishes.0.kcal": "out_of_range"}),
        ('"fatG": NaN', {"courses.0.dishes.0.fatG": "invalid"}),
        ('"fatG": Infinity', {"courses.0.dishes.0.fatG": "invalid"}),
        ('"allergens": ["kiwi"]', {"courses.0.dishes.0.allergens.0": "invalid"}),
    ],
)
def test_invalid_dish_value_is_a_field_error(admin_client, dish_fields, expected_errors):
    body = '{"courses": [{"kind": "first", "dishes": [{"name": "Sopa", ' + dish_fields + "}]}]}"

    response = admin_client.put(
        "/menus/2027-02-09", content=body, headers={"Content-Type": "application/json"}
    )

    assert get_field_errors(response) == expected_errors


def test_impossible_date_is_a_field_error(admin_client):
    assert get_field_errors(save_menu(admin_client, "2027-02-30")) == {"date": "invalid"}


def test_impossible_month_is_a_field_error(admin_client):
    assert get_field_errors(list_menus(admin_client, "2027-13")) == {"month": "invalid"}
