from tests.support.requests import get_error, list_menus, list_values, publish_month, save_menu


def test_save_from_the_current_revision_succeeds(admin_client):
    revision = save_menu(admin_client, expectedRevision=None).json()["revision"]

    assert save_menu(admin_client, expectedRevision=revision).status_code == 200


def test_save_from_an_outdated_revision_keeps_the_correction(admin_client):
    revision = save_menu(admin_client).json()["revision"]
    corrected_day = save_menu(
        admin_client, dishes=[{"name": "Yogur", "allergens": ["milk"]}]
    ).json()

    response = save_menu(admin_client, expectedRevision=revision)

    assert get_error(response) == (409, "menu_outdated")
    assert response.json()["storedDay"] == corrected_day
    assert list_menus(admin_client).json()["items"] == [corrected_day]


def test_creating_a_day_that_another_admin_created_is_a_conflict(admin_client):
    save_menu(admin_client)

    assert get_error(save_menu(admin_client, expectedRevision=None)) == (409, "menu_outdated")


def test_parent_reads_the_dinner_suggestion(admin_client, parent_client, student):
    save_menu(admin_client, dinnerSuggestion="Crema de puerros")
    publish_month(admin_client)

    assert list_values(list_menus(parent_client), "dinnerSuggestion") == ["Crema de puerros"]


def test_day_returned_to_draft_is_hidden(admin_client, parent_client, student):
    save_menu(admin_client)
    publish_month(admin_client)

    admin_client.post("/menus/2027-02-09/unpublish")

    assert list_menus(parent_client).json() == {"items": []}


def test_deleted_day_is_gone(admin_client):
    save_menu(admin_client)

    admin_client.delete("/menus/2027-02-09")

    assert list_menus(admin_client).json() == {"items": []}


def test_suggestions_use_the_last_saved_version_of_a_dish(admin_client):
    save_menu(admin_client, "2027-02-10", [{"name": "yogur"}])
    save_menu(admin_client, "2027-02-09", [{"name": "Yogur", "allergens": ["milk"]}])

    assert list_values(admin_client.get("/menus/dishes"), "allergens") == [["milk"]]


def test_published_day_cannot_be_saved_empty(admin_client):
    save_menu(admin_client)
    publish_month(admin_client)

    assert get_error(save_menu(admin_client, dishes=[])) == (422, "empty_published_menu")
