from mantel.auth.models import Role
from mantel_dev.factories import create_school, create_user
from tests.support.requests import (
    build_record,
    get_error,
    get_field_errors,
    list_attendance,
    list_values,
    save_attendance,
    update_student,
)


def test_created_classroom_is_listed_with_its_monitors(admin_client, monitor):
    admin_client.post("/classrooms", json={"name": "3A", "monitorIds": [str(monitor.id)]})

    assert list_values(admin_client.get("/classrooms"), "monitorIds") == [[str(monitor.id)]]


def test_monitor_lists_only_assigned_classrooms(monitor_client, classroom, other_classroom):
    assert list_values(monitor_client.get("/classrooms"), "name") == ["2A"]


def test_duplicate_name_is_refused_in_any_case(admin_client, classroom):
    response = admin_client.post("/classrooms", json={"name": "2a"})

    assert get_field_errors(response) == {"name": "name_taken"}


def test_parent_cannot_be_assigned_as_monitor(admin_client, parent):
    response = admin_client.post("/classrooms", json={"name": "3A", "monitorIds": [str(parent.id)]})

    assert get_field_errors(response) == {"monitorIds": "unknown_monitor"}


def test_monitor_of_another_school_cannot_be_assigned(admin_client, session):
    monitor = create_user(session, create_school(session), Role.MONITOR)

    response = admin_client.post(
        "/classrooms", json={"name": "3A", "monitorIds": [str(monitor.id)]}
    )

    assert get_field_errors(response) == {"monitorIds": "unknown_monitor"}


def test_update_replaces_the_monitors(admin_client, classroom, admin, monitor):
    monitor_ids = [str(admin.id), str(monitor.id)]

    response = admin_client.patch(f"/classrooms/{classroom.id}", json={"monitorIds": monitor_ids})

    assert sorted(response.json()["monitorIds"]) == sorted(monitor_ids)


def test_renaming_keeps_the_monitors(admin_client, monitor_client, classroom):
    admin_client.patch(f"/classrooms/{classroom.id}", json={"name": "3A"})

    assert list_values(monitor_client.get("/classrooms"), "name") == ["3A"]


def test_classroom_with_students_cannot_be_removed(admin_client, classroom, student):
    response = admin_client.delete(f"/classrooms/{classroom.id}")

    assert get_error(response) == (409, "classroom_not_empty")


def test_removal_keeps_attendance_history(admin_client, classroom, other_classroom, student):
    save_attendance(admin_client, build_record(student))
    update_student(admin_client, student, classroomId=str(other_classroom.id))

    admin_client.delete(f"/classrooms/{classroom.id}")

    assert list_values(admin_client.get("/classrooms"), "name") == ["2B"]
    assert list_values(list_attendance(admin_client), "classroomId") == [str(classroom.id)]


def test_name_of_a_removed_classroom_can_be_reused(admin_client, classroom):
    admin_client.delete(f"/classrooms/{classroom.id}")

    assert admin_client.post("/classrooms", json={"name": "2A"}).status_code == 201
