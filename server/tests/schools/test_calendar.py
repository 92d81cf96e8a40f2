from datetime import date, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from mantel.schools.calendar import SchoolCalendar, get_school_today
from mantel.schools.models import Closure, School
from mantel_dev.factories import create_closure
from tests.support.requests import get_field_errors

CLOSURE = {"name": "Carnaval", "startDate": "2027-02-09", "endDate": "2027-02-12"}

dates = st.dates(date(2026, 9, 1), date(2027, 6, 30))
closures = st.builds(
    lambda start, days: Closure(start_date=start, end_date=start + timedelta(days=days)),
    dates,
    st.integers(0, 30),
)
calendars = st.builds(
    SchoolCalendar, st.sets(st.integers(1, 7), min_size=1), st.lists(closures, max_size=4)
)


def list_school_days(client, start_date="2027-02-08", end_date="2027-02-15"):
    school_days = client.get("/school/calendar").json()["schoolDays"]
    return [day for day in school_days if start_date <= day <= end_date]


@pytest.mark.parametrize(
    ("timezone", "expected_date"),
    [("Europe/Madrid", date(2027, 2, 1)), ("Atlantic/Canary", date(2027, 1, 31))],
)
def test_today_follows_the_school_timezone(timezone, expected_date):
    now = datetime.fromisoformat("2027-01-31T23:30:00Z")

    assert get_school_today(School(timezone=timezone), now) == expected_date


def test_school_days_exclude_weekends_and_closures(parent_client, session, school):
    create_closure(session, school, date(2027, 2, 9), date(2027, 2, 11))

    assert list_school_days(parent_client) == ["2027-02-08", "2027-02-12", "2027-02-15"]


def test_school_days_reach_a_year_ahead(parent_client):
    assert parent_client.get("/school/calendar").json()["schoolDays"][-1] == "2028-02-09"


@given(calendars, dates)
def test_previous_school_days_are_the_last_ones_before_the_date(calendar, day):
    earlier_days = calendar.list_school_days(day - timedelta(days=300), day - timedelta(days=1))

    assert calendar.list_previous_school_days(day, 2) == [earlier_days[-1], earlier_days[-2]]


def test_admin_sets_the_open_weekdays(admin_client):
    admin_client.patch("/school", json={"openWeekdays": [6, 2]})

    assert list_school_days(admin_client) == ["2027-02-09", "2027-02-13"]


def test_at_least_one_weekday_stays_open(admin_client):
    response = admin_client.patch("/school", json={"openWeekdays": []})

    assert get_field_errors(response) == {"openWeekdays": "too_short"}


def test_edited_closure_changes_the_school_days(admin_client):
    closure_id = admin_client.post("/school/closures", json=CLOSURE).json()["id"]

    admin_client.put(f"/school/closures/{closure_id}", json=CLOSURE | {"endDate": "2027-02-15"})

    assert list_school_days(admin_client) == ["2027-02-08"]


def test_deleted_closure_reopens_its_days(admin_client):
    closure_id = admin_client.post("/school/closures", json=CLOSURE).json()["id"]

    admin_client.delete(f"/school/closures/{closure_id}")

    assert "2027-02-09" in list_school_days(admin_client)


def test_closure_cannot_end_before_it_starts(admin_client):
    response = admin_client.post("/school/closures", json=CLOSURE | {"endDate": "2027-02-08"})

    assert get_field_errors(response) == {"endDate": "out_of_range"}
