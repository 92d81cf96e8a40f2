from uuid import uuid4

import pytest

from mantel_dev.factories import create_school, create_student
from tests.support.requests import (
    get_error,
    get_field_errors,
    list_values,
    send_dining_note,
    send_school_notice,
)


def test_dining_note_stores_its_category_as_a_code(monitor_client, parent_client, student):
    send_dining_note(monitor_client, student)

    [notice] = parent_client.get("/notices").json()["items"]

    assert (notice["type"], notice["category"], notice["senderRole"], notice["targetName"]) == (
        "dining",
        "ate_little",
        "monitor",
        "Lucía Castro",
    )


def test_monitor_cannot_send_a_school_notice(monitor_client, student):
    assert get_error(send_school_notice(monitor_client, "student", student)) == (403, "forbidden")


def test_monitor_cannot_address_a_classroom(monitor_client, classroom):
    response = send_dining_note(monitor_client, classroom, targetType="classroom")

    assert get_error(response) == (403, "forbidden")


def test_monitor_cannot_write_about_an_unassigned_student(monitor_client, session, other_classroom):
    response = send_dining_note(monitor_client, create_student(session, other_classroom))

    assert get_error(response) == (403, "classroom_not_assigned")


def test_another_school_is_an_unknown_target(admin_client, session):
    response = send_school_notice(admin_client, "school", create_school(session))

    assert get_error(response) == (404, "not_found")


def test_retry_with_the_same_id_stores_one_notice(admin_client, parent_client, student):
    notice_id = str(uuid4())
    send_school_notice(admin_client, id=notice_id)

    response = send_school_notice(admin_client, id=notice_id)

    assert response.status_code == 201
    assert list_values(parent_client.get("/notices"), "id") == [notice_id]


def test_id_of_another_sender_is_refused(admin_client, monitor_client, student):
    notice_id = send_school_notice(admin_client).json()["id"]

    response = send_dining_note(monitor_client, student, id=notice_id)

    assert get_error(response) == (409, "notice_id_taken")


def test_length_limits_count_code_points(admin_client):
    assert send_school_notice(admin_client, title="🍎" * 80, body="🍎" * 2000).status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("title", "x" * 81, "too_long"),
        ("body", "x" * 2001, "too_long"),
        ("title", " ", "required"),
        ("body", "", "required"),
    ],
)
def test_invalid_school_notice_text_is_named(admin_client, field_name, value, expected_code):
    response = send_school_notice(admin_client, **{field_name: value})

    assert get_field_errors(response) == {field_name: expected_code}


def test_dining_note_over_500_characters_is_refused(monitor_client, student):
    response = send_dining_note(monitor_client, student, body="x" * 501)

    assert get_field_errors(response) == {"body": "too_long"}


def test_dining_note_requires_a_category_or_a_body(monitor_client, student):
    response = send_dining_note(monitor_client, student, category=None)

    assert get_field_errors(response) == {"body": "required"}
