from datetime import date
from uuid import uuid4

import pytest

from mantel_dev.factories import create_attendance, create_student
from tests.support.requests import (
    build_record,
    get_error,
    get_field_errors,
    list_attendance,
    list_values,
    register_parent,
    save_attendance,
    send_dining_note,
    send_school_notice,
    update_student,
)


def update_students(client, student_ids, **changes):
    body = {"studentIds": [str(student_id) for student_id in student_ids], "changes": changes}
    return client.patch("/students", json=body)


def test_update_keeps_omitted_fields(admin_client, student):
    body = update_student(admin_client, student, dietNote="No pork").json()

    assert (body["dietNote"], body["allergens"], body["regionalId"]) == (
        "No pork",
        ["milk"],
        "0412345",
    )


@pytest.mark.parametrize("value", [None, ""])
def test_regional_id_can_be_cleared(admin_client, student, value):
    assert update_student(admin_client, student, regionalId=value).json()["regionalId"] is None


def test_bulk_update_moves_every_student(
    admin_client, session, student, classroom, other_classroom
):
    student_ids = [student.id, create_student(session, classroom).id]

    update_students(admin_client, student_ids, classroomId=str(other_classroom.id))

    assert list_values(admin_client.get("/students"), "classroomName") == ["2B", "2B"]


def test_bulk_update_with_an_unknown_id_changes_nothing(admin_client, student):
    response = update_students(admin_client, [student.id, uuid4()], diningEnrolled=False)

    assert response.status_code == 404
    assert list_values(admin_client.get("/students"), "diningEnrolled") == [True]


def test_record_keeps_its_classroom_after_a_move(
    admin_client, session, student, classroom, other_classroom
):
    create_attendance(session, student, date(2027, 2, 8))
    update_student(admin_client, student, classroomId=str(other_classroom.id))

    save_attendance(admin_client, build_record(student, "absent"))

    assert list_values(list_attendance(admin_client, classroomId=classroom.id), "state") == [
        "absent"
    ]


def test_archived_student_leaves_the_parent_profile(admin_client, parent_client, student):
    update_student(admin_client, student, archived=True)

    assert parent_client.get("/me").json()["students"] == []


def test_archived_student_is_listed_only_on_request(admin_client, student):
    update_student(admin_client, student, archived=True)

    assert list_values(admin_client.get("/students"), "name") == []
    assert list_values(admin_client.get("/students?archived=true"), "name") == ["Lucía Castro"]


def test_archived_student_has_an_invalid_code(admin_client, anonymous_client, student):
    update_student(admin_client, student, archived=True)

    assert get_field_errors(register_parent(anonymous_client)) == {"studentCode": "invalid_code"}


def test_archived_student_leaves_recipient_lists(admin_client, student):
    update_student(admin_client, student, archived=True)

    assert send_school_notice(admin_client).json()["recipientCount"] == 0


def test_restored_student_keeps_their_parents(admin_client, student):
    update_student(admin_client, student, archived=True)

    response = update_student(admin_client, student, archived=False)

    assert [parent["name"] for parent in response.json()["parents"]] == ["Marta Gil"]


def test_restoring_into_a_removed_classroom_is_refused(admin_client, student, classroom):
    update_student(admin_client, student, archived=True)
    admin_client.delete(f"/classrooms/{classroom.id}")

    response = update_student(admin_client, student, archived=False)

    assert get_error(response) == (409, "classroom_removed")


def test_regenerating_invalidates_the_code(admin_client, anonymous_client, student):
    admin_client.post(f"/students/{student.id}/registration-code")

    assert get_field_errors(register_parent(anonymous_client)) == {"studentCode": "invalid_code"}


def test_regenerating_keeps_parent_links(admin_client, student, parent):
    response = admin_client.post(f"/students/{student.id}/registration-code")

    assert response.json()["parentIds"] == [str(parent.id)]


def test_unlinked_parent_cannot_reuse_the_code(admin_client, parent_client, student, parent):
    admin_client.delete(f"/students/{student.id}/parents/{parent.id}")

    response = parent_client.post("/me/students", json={"studentCode": "AB12CD34"})

    assert get_field_errors(response) == {"studentCode": "invalid_code"}


def test_unlinked_parent_loses_the_notes_about_the_child(
    admin_client, monitor_client, parent_client, student, parent
):
    send_dining_note(monitor_client, student)

    admin_client.delete(f"/students/{student.id}/parents/{parent.id}")

    assert parent_client.get("/notices").json()["items"] == []
