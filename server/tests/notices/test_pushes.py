import json

import pytest

from mantel.auth.models import Role
from mantel_dev.factories import create_student, create_user
from tests.support.requests import (
    list_values,
    save_push_token,
    send_dining_note,
    send_school_notice,
)


@pytest.fixture
def collect_pushes(services, run_due_tasks, parent_client, student):
    save_push_token(parent_client, "parent-phone")

    def collect_pushes():
        run_due_tasks()
        return services.push_gateway.sends.read_entries()

    return collect_pushes


def test_school_notice_push_carries_its_text(collect_pushes, admin_client):
    notice_id = send_school_notice(admin_client).json()["id"]

    assert collect_pushes() == [
        {
            "tokens": ["parent-phone"],
            "title": "Farm trip",
            "body": "Bring a cap.",
            "data": {"noticeId": notice_id},
        }
    ]


@pytest.mark.parametrize(
    ("locale", "expected_body"),
    [("es", "Tienes un aviso nuevo del colegio."), ("en", "You have a new notice from school.")],
)
def test_push_about_a_student_is_neutral(
    collect_pushes, monitor_client, parent_client, student, locale, expected_body
):
    parent_client.patch("/me", json={"locale": locale})

    send_dining_note(monitor_client, student, body="Lucía was sick")

    [push] = collect_pushes()
    assert (push["title"], push["body"]) == ("Mantel", expected_body)


def test_longest_push_fits_4096_bytes(collect_pushes, admin_client):
    send_school_notice(admin_client, title="🍎" * 80, body="🍎" * 2000)

    [push] = collect_pushes()
    assert len(json.dumps(push)) < 4096


def test_siblings_give_one_push(collect_pushes, admin_client, session, classroom, parent):
    create_student(session, classroom, [parent])

    send_school_notice(admin_client)

    assert [push["tokens"] for push in collect_pushes()] == [["parent-phone"]]


def test_muted_parent_gets_the_notice_without_a_push(collect_pushes, admin_client, parent_client):
    parent_client.patch("/me", json={"notificationsOn": False})

    send_school_notice(admin_client)

    assert collect_pushes() == []
    assert list_values(parent_client.get("/notices"), "title") == ["Farm trip"]


def test_signed_out_phone_gets_no_push(collect_pushes, admin_client, parent_client):
    parent_client.post("/auth/logout")

    send_school_notice(admin_client)

    assert collect_pushes() == []


def test_pushes_stop_when_another_account_signs_in_on_the_phone(
    collect_pushes, monitor_client, create_client, session, school, student
):
    save_push_token(create_client(create_user(session, school, Role.PARENT)), "parent-phone")

    send_dining_note(monitor_client, student)

    assert collect_pushes() == []


def test_token_registered_twice_is_kept(collect_pushes, admin_client, parent_client):
    save_push_token(parent_client, "parent-phone")

    send_school_notice(admin_client)

    assert [push["tokens"] for push in collect_pushes()] == [["parent-phone"]]


def test_unenrolled_school_gets_no_push(collect_pushes, admin_client, session, school):
    send_school_notice(admin_client)

    school.enrolled = False
    session.commit()

    assert collect_pushes() == []
