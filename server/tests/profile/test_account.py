from mantel_dev.factories import create_student
from tests.support.requests import (
    build_record,
    get_error,
    get_field_errors,
    list_attendance,
    list_values,
    log_in_user,
    save_attendance,
    send_dining_note,
)


def change_password(client, current_password="mantel-demo"):
    body = {"currentPassword": current_password, "newPassword": "new password"}
    return client.post("/me/password", json=body)


def link_student(client, code):
    response = client.post("/me/students", json={"studentCode": code})
    return [student["name"] for student in response.json()["students"]]


def test_parent_links_another_child(parent_client, session, classroom, student):
    create_student(session, classroom, registration_code="EF56GH78")

    assert link_student(parent_client, "ef56-gh78") == ["Hugo Castro Gil", "Lucía Castro"]


def test_linking_the_same_child_twice_gives_one_link(parent_client, student):
    assert link_student(parent_client, "AB12CD34") == ["Lucía Castro"]


def test_changed_password_signs_in(parent_client, anonymous_client):
    change_password(parent_client)

    assert log_in_user(anonymous_client, password="new password").status_code == 200


def test_password_change_revokes_only_other_sessions(parent_client, create_client, parent):
    other_client = create_client(parent)

    change_password(parent_client)

    assert [client.get("/me").status_code for client in (parent_client, other_client)] == [200, 401]


def test_wrong_current_password_is_a_field_error(parent_client):
    response = change_password(parent_client, "wrong")

    assert get_field_errors(response) == {"currentPassword": "wrong_password"}


def test_deleted_account_loses_access(parent_client, anonymous_client, student):
    parent_client.delete("/me")

    assert parent_client.get("/me").status_code == 401
    assert log_in_user(anonymous_client).status_code == 401


def test_deletion_keeps_the_records_of_the_school(monitor_client, admin_client, student):
    save_attendance(monitor_client, build_record(student))
    send_dining_note(monitor_client, student)

    monitor_client.delete("/me")

    assert list_values(list_attendance(admin_client), "recordedBy") == [None]
    assert list_values(admin_client.get("/notices"), "senderId") == [None]


def test_last_admin_cannot_delete_their_account(admin_client):
    assert get_error(admin_client.delete("/me")) == (409, "last_admin")
