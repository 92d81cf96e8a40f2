from datetime import date

import pytest

from tests.support.files import build_workbook, list_issues, serialize_workbook, upload_lines
from tests.support.requests import list_menus, list_values, publish_month, save_menu

HEADER = "Fecha;Tipo;Plato;Alérgenos;Energía (kcal)"


def import_rows(client, *rows, **params):
    return upload_lines(client, "menus", HEADER, *rows, **params)


def list_dish_names(client):
    return {
        day["date"]: [dish["name"] for course in day["courses"] for dish in course["dishes"]]
        for day in list_menus(client).json()["items"]
    }


def test_row_becomes_a_dish_of_a_draft(admin_client):
    import_rows(admin_client, "09/02/2027;Postre;Flan;huevo, leche;140,5")

    [day] = list_menus(admin_client).json()["items"]
    [dish] = day["courses"][0]["dishes"]
    assert (day["status"], dish["allergens"], dish["kcal"]) == ("draft", ["egg", "milk"], 140.5)


def test_blank_date_continues_the_date_cell_above(admin_client):
    rows = [HEADER.split(";"), [date(2027, 2, 9), "Primero", "Sopa"], [None, "Postre", "Pera"]]

    admin_client.post(
        "/imports/menus", files={"file": serialize_workbook(build_workbook(Menu=rows))}
    )

    assert list_dish_names(admin_client) == {"2027-02-09": ["Sopa", "Pera"]}


def test_dry_run_stores_nothing(admin_client):
    report = import_rows(admin_client, "09/02/2027;Postre;Flan", dryRun=True).json()

    assert report["created"] == [{"date": "2027-02-09", "dishNames": ["Flan"]}]
    assert list_dish_names(admin_client) == {}


def test_published_and_closed_days_are_skipped(admin_client):
    save_menu(admin_client)
    publish_month(admin_client)

    response = import_rows(admin_client, "09/02/2027;Postre;Flan", "13/02/2027;Postre;Flan")

    assert [day["reason"] for day in response.json()["skippedDays"]] == ["published", "closed"]
    assert list_dish_names(admin_client) == {"2027-02-09": ["Yogur"]}


def test_replacing_a_draft_keeps_its_dinner_suggestion(admin_client):
    save_menu(admin_client, dinnerSuggestion="Crema")

    import_rows(admin_client, "09/02/2027;Postre;Flan")

    assert list_dish_names(admin_client) == {"2027-02-09": ["Flan"]}
    assert list_values(list_menus(admin_client), "dinnerSuggestion") == ["Crema"]


@pytest.mark.parametrize(
    ("rows", "expected_error"),
    [
        ([";Postre;Flan"], (2, "Fecha", "required")),
        (["09/02/2027;Postre;Pera", "Martes 10", ";Postre;Flan"], (3, "Fecha", "invalid_date")),
        (["09/02/2027;Postre;Pera", ";Merienda;Flan"], (3, "Tipo", "unknown_course")),
        (["09/02/2027;Postre;Flan;3, 7"], (2, "Alérgenos", "allergen_number")),
        (["09/02/2027;Postre;;leche"], (2, "Plato", "required")),
        (["02/08/2027;Postre;Pera", "02/09/2027;Postre;Flan"], (2, "Fecha", "month_first_date")),
    ],
)
def test_invalid_row_is_named_and_stores_nothing(admin_client, rows, expected_error):
    assert list_issues(import_rows(admin_client, *rows)) == [expected_error]
    assert list_dish_names(admin_client) == {}


def test_iso_dates_on_the_same_day_of_two_months_are_accepted(admin_client):
    assert (
        list_issues(import_rows(admin_client, "2027-02-01;Postre;Pera", "2027-03-01;Postre;Flan"))
        == []
    )
