from datetime import date

from mantel_dev.factories import create_attendance, create_student
from tests.support.requests import (
    build_record,
    get_error,
    get_field_errors,
    list_attendance,
    list_values,
    save_attendance,
)

TODAY = date(2027, 2, 8)


def test_parent_reads_the_record_of_their_child(monitor_client, parent_client, student, monitor):
    save_attendance(monitor_client, build_record(student))

    assert list_attendance(parent_client, studentId=student.id).json()["items"] == [
        {
            "id": f"{student.id}_2027-02-08",
            "studentId": str(student.id),
            "studentName": "Lucía Castro",
            "classroomId": str(student.classroom_id),
            "date": "2027-02-08",
            "state": "present",
            "recordedBy": str(monitor.id),
            "updatedAt": "2027-02-08T12:00:00Z",
        }
    ]


def test_parent_list_excludes_other_children(parent_client, session, student, classroom):
    create_attendance(session, student, TODAY)
    create_attendance(session, create_student(session, classroom), TODAY)

    assert list_values(list_attendance(parent_client), "studentName") == ["Lucía Castro"]


def test_another_child_is_unknown_to_a_parent(parent_client, session, classroom):
    response = list_attendance(parent_client, studentId=create_student(session, classroom).id)

    assert get_error(response) == (404, "not_found")


def test_parent_cannot_read_a_classroom(parent_client, student):
    assert list_attendance(parent_client, classroomId=student.classroom_id).status_code == 403


def test_monitor_list_excludes_unassigned_classrooms(monitor_client, session, other_classroom):
    create_attendance(session, create_student(session, other_classroom), TODAY)

    assert list_attendance(monitor_client).json() == {"items": []}


def test_monitor_cannot_read_an_unassigned_classroom(monitor_client, other_classroom):
    response = list_attendance(monitor_client, classroomId=other_classroom.id)

    assert get_error(response) == (403, "classroom_not_assigned")


def test_several_days_require_a_filter(admin_client):
    response = list_attendance(admin_client, endDate="2027-02-09")

    assert get_field_errors(response) == {"classroomId": "required"}


def test_reversed_range_is_refused(admin_client):
    response = list_attendance(admin_client, endDate="2027-02-07")

    assert get_field_errors(response) == {"endDate": "out_of_range"}
