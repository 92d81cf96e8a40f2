from datetime import date

import pytest

from mantel_dev.factories import create_closure
from tests.support.requests import get_error, list_menus, publish_month, save_menu


@pytest.fixture(autouse=True)
def source_day(admin_client):
    save_menu(admin_client, "2027-01-26", [{"name": "Flan"}])
    publish_month(admin_client, "2027-01")


def copy_week(client, **fields):
    body = {"sourceWeekStart": "2027-01-25", "targetWeekStart": "2027-02-08"} | fields
    return client.post("/menus/copy-week", json=body)


def list_target_days(client):
    return [
        (day["date"], day["status"], day["courses"][0]["dishes"][0]["name"])
        for day in list_menus(client).json()["items"]
    ]


def test_copy_creates_a_draft_on_the_same_weekday(admin_client):
    copy_week(admin_client)

    assert list_target_days(admin_client) == [("2027-02-09", "draft", "Flan")]


def test_published_day_is_skipped_and_reported(admin_client):
    save_menu(admin_client)
    publish_month(admin_client)

    response = copy_week(admin_client, replaceDrafts=True)

    assert response.json()["skippedDays"] == [{"date": "2027-02-09", "reason": "published"}]
    assert list_target_days(admin_client) == [("2027-02-09", "published", "Yogur")]


def test_closed_day_is_skipped_and_reported(admin_client, session, school):
    create_closure(session, school, date(2027, 2, 9), date(2027, 2, 9))

    assert copy_week(admin_client).json() == {
        "copiedDates": [],
        "skippedDays": [{"date": "2027-02-09", "reason": "closed"}],
    }


def test_existing_draft_requires_a_decision(admin_client):
    save_menu(admin_client)

    assert get_error(copy_week(admin_client)) == (409, "drafts_exist")


@pytest.mark.parametrize(
    ("replace_drafts", "expected_dish"), [(True, "Flan"), (False, "Yogur"), (None, "Yogur")]
)
def test_draft_is_replaced_only_on_request(admin_client, replace_drafts, expected_dish):
    save_menu(admin_client)

    copy_week(admin_client, replaceDrafts=replace_drafts)

    assert list_target_days(admin_client) == [("2027-02-09", "draft", expected_dish)]
