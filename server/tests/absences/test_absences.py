from datetime import date

from mantel_dev.factories import create_attendance, create_student
from tests.support.requests import get_error, get_field_errors, list_attendance, list_values


def build_range(student, start_day, end_day):
    return {
        "studentId": str(student.id),
        "startDate": f"2027-02-{start_day:02}",
        "endDate": f"2027-02-{end_day:02}",
    }


def report_absence(client, student, start_day=8, end_day=8):
    return client.post("/absences", json=build_range(student, start_day, end_day))


def list_reported_dates(client):
    return list_values(client.get("/absences?startDate=2027-02-01&endDate=2027-02-28"), "date")


def test_range_skips_closed_days(parent_client, monitor_client, student):
    report_absence(parent_client, student, 12, 15)

    assert list_reported_dates(monitor_client) == ["2027-02-12", "2027-02-15"]


def test_report_is_not_an_attendance_record(parent_client, admin_client, student):
    report_absence(parent_client, student)

    assert list_attendance(admin_client).json() == {"items": []}


def test_overlapping_reports_store_each_day_once(parent_client, student):
    report_absence(parent_client, student, 8, 8)

    report_absence(parent_client, student, 8, 9)

    assert list_reported_dates(parent_client) == ["2027-02-08", "2027-02-09"]


def test_cancelling_removes_only_its_range(parent_client, student):
    report_absence(parent_client, student, 8, 10)

    parent_client.delete("/absences", params=build_range(student, 9, 10))

    assert list_reported_dates(parent_client) == ["2027-02-08"]


def test_recorded_day_is_refused(parent_client, session, student):
    create_attendance(session, student, date(2027, 2, 8))

    assert get_error(report_absence(parent_client, student, 8, 9)) == (409, "attendance_recorded")


def test_past_day_is_refused(parent_client, student):
    assert get_field_errors(report_absence(parent_client, student, 5, 8)) == {
        "startDate": "past_date"
    }


def test_range_without_school_days_is_refused(parent_client, student):
    response = report_absence(parent_client, student, 13, 14)

    assert get_field_errors(response) == {"endDate": "no_school_days"}


def test_child_of_another_family_is_unknown(parent_client, session, classroom):
    response = report_absence(parent_client, create_student(session, classroom))

    assert get_error(response) == (404, "not_found")


def test_monitor_sees_no_reports_of_other_classrooms(
    parent_client, monitor_client, session, parent, other_classroom
):
    report_absence(parent_client, create_student(session, other_classroom, [parent]))

    assert list_reported_dates(monitor_client) == []
