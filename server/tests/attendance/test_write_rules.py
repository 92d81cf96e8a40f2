from datetime import date

import pytest

from mantel_dev.factories import create_classroom, create_closure, create_school, create_student
from tests.support.requests import (
    build_record,
    get_error,
    get_field_errors,
    list_attendance,
    list_values,
    save_attendance,
)


def get_outcome(client, record):
    [result] = save_attendance(client, record).json()["results"]
    return result["code"] or result["status"]


@pytest.mark.parametrize(
    ("record_date", "expected_outcome"),
    [
        ("2027-02-08", "applied"),
        ("2027-02-05", "applied"),
        ("2027-02-04", "applied"),
        ("2027-02-03", "outside_attendance_window"),
        ("2027-02-07", "not_school_day"),
        ("2027-02-09", "future_date"),
    ],
)
def test_monitor_date_window(monitor_client, student, record_date, expected_outcome):
    assert get_outcome(monitor_client, build_record(student, date=record_date)) == expected_outcome


@pytest.mark.parametrize(
    ("record_date", "expected_outcome"),
    [("2026-10-05", "applied"), ("2027-02-07", "not_school_day"), ("2027-02-09", "future_date")],
)
def test_admin_date_window(admin_client, student, record_date, expected_outcome):
    assert get_outcome(admin_client, build_record(student, date=record_date)) == expected_outcome


def test_monitor_window_skips_closures(monitor_client, session, school, student):
    create_closure(session, school, date(2027, 2, 1), date(2027, 2, 5))

    assert get_outcome(monitor_client, build_record(student, date="2027-01-28")) == "applied"


def test_today_starts_at_midnight_in_the_school_timezone(monitor_client, student, clock):
    clock.set_time("2027-02-08T23:30:00Z")

    assert get_outcome(monitor_client, build_record(student, date="2027-02-09")) == "applied"


@pytest.mark.parametrize(
    ("updated_at", "expected_outcome"),
    [
        ("2027-02-08T12:01:00Z", "applied"),
        ("2027-02-08T12:01:01Z", "invalid_timestamp"),
        ("0001-01-01T00:00:00+14:00", "invalid_timestamp"),
    ],
)
def test_timestamp_bounds(monitor_client, student, updated_at, expected_outcome):
    record = build_record(student, updated_at=updated_at)

    assert get_outcome(monitor_client, record) == expected_outcome


def test_student_without_dining_enrolment_is_rejected(monitor_client, session, classroom):
    student = create_student(session, classroom, dining_enrolled=False)

    assert get_outcome(monitor_client, build_record(student)) == "not_dining_enrolled"


def test_student_of_unassigned_classroom_is_rejected(monitor_client, session, other_classroom):
    student = create_student(session, other_classroom)

    assert get_outcome(monitor_client, build_record(student)) == "classroom_not_assigned"


def test_student_of_another_school_is_unknown(admin_client, session):
    student = create_student(session, create_classroom(session, create_school(session), "1A"))

    assert get_outcome(admin_client, build_record(student)) == "student_not_found"


def test_fully_rejected_batch_answers_403(monitor_client, student):
    response = save_attendance(monitor_client, build_record(student, date="2027-02-01"))

    assert get_error(response) == (403, "attendance_rejected")


def test_rejected_record_does_not_block_its_batch(monitor_client, student):
    response = save_attendance(
        monitor_client, build_record(student, date="2027-02-01"), build_record(student)
    )

    assert [result["status"] for result in response.json()["results"]] == ["rejected", "applied"]
    assert list_values(list_attendance(monitor_client), "state") == ["present"]


def test_batch_over_500_records_is_refused(monitor_client, student):
    response = save_attendance(monitor_client, *[build_record(student)] * 501)

    assert get_field_errors(response) == {"records": "too_long"}
