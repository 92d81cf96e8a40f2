import pytest
from sqlalchemy import select

from mantel.auth.models import PasswordReset
from mantel.auth.tasks import delete_expired_auth_rows
from tests.support.requests import get_field_errors, log_in_user


def request_reset(client, email="marta@example.com"):
    return client.post("/auth/password-reset", json={"email": email})


def confirm_reset(client, code, email="marta@example.com"):
    body = {"email": email, "code": code, "password": "new password"}
    return client.post("/auth/password-reset/confirm", json=body)


@pytest.fixture
def code(anonymous_client, parent, read_mailed_code):
    request_reset(anonymous_client)
    return read_mailed_code("marta@example.com")


def test_mailed_code_sets_a_new_password(anonymous_client, code):
    confirm_reset(anonymous_client, code)

    assert log_in_user(anonymous_client, password="new password").status_code == 200
    assert log_in_user(anonymous_client).status_code == 401


def test_reset_revokes_existing_sessions(anonymous_client, parent_client, code):
    confirm_reset(anonymous_client, code)

    assert parent_client.get("/me").status_code == 401


def test_known_and_unknown_addresses_get_the_same_answer(anonymous_client, parent):
    responses = [request_reset(anonymous_client), request_reset(anonymous_client, "x@example.com")]

    assert [(response.status_code, response.json()) for response in responses] == [(202, {})] * 2


def test_code_works_once(anonymous_client, code):
    confirm_reset(anonymous_client, code)

    assert get_field_errors(confirm_reset(anonymous_client, code)) == {"code": "invalid_code"}


def test_code_expires_after_an_hour(anonymous_client, code, clock):
    clock.advance_time(hours=1)

    assert get_field_errors(confirm_reset(anonymous_client, code)) == {"code": "invalid_code"}


def test_code_is_invalid_for_another_account(anonymous_client, code, admin):
    response = confirm_reset(anonymous_client, code, admin.email)

    assert get_field_errors(response) == {"code": "invalid_code"}


def test_cleanup_deletes_only_expired_rows(services, session, parent_client, code, clock):
    clock.advance_time(hours=1)

    delete_expired_auth_rows(services)

    assert session.scalars(select(PasswordReset)).all() == []
    assert parent_client.get("/me").status_code == 200
