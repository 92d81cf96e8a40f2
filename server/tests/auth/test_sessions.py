import jwt
import pytest

from tests.support.requests import get_error, log_in_user, register_parent


@pytest.fixture
def unenrolled_school(session, school):
    school.enrolled = False
    session.commit()


def test_login_ignores_email_case_and_spaces(anonymous_client, parent):
    response = log_in_user(anonymous_client, " MARTA@example.com ")

    assert response.json()["user"]["name"] == "Marta Gil"


def test_wrong_password_and_unknown_email_get_the_same_error(anonymous_client, parent):
    wrong_password = log_in_user(anonymous_client, password="wrong password")
    unknown_email = log_in_user(anonymous_client, email="nobody@example.com")

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


def test_password_bytes_after_the_72nd_are_significant(anonymous_client, student):
    register_parent(anonymous_client, password="x" * 100 + "a")

    assert log_in_user(anonymous_client, "javier@example.com", "x" * 100 + "a").status_code == 200
    assert log_in_user(anonymous_client, "javier@example.com", "x" * 100 + "b").status_code == 401


def test_logout_revokes_the_token(parent_client):
    parent_client.post("/auth/logout")

    assert get_error(parent_client.get("/me")) == (401, "invalid_token")


def test_logout_keeps_other_sessions(parent_client, create_client, parent):
    create_client(parent).post("/auth/logout")

    assert parent_client.get("/me").status_code == 200


def test_session_expires_after_a_year(parent_client, clock):
    clock.advance_time(days=365)

    assert get_error(parent_client.get("/me")) == (401, "invalid_token")


def test_token_signed_with_another_secret_is_refused(anonymous_client, parent):
    token = log_in_user(anonymous_client).json()["token"]
    claims = jwt.decode(token, options={"verify_signature": False})
    resigned_token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"))

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {resigned_token}"})

    assert get_error(response) == (401, "invalid_token")


def test_unenrolled_school_refuses_login(anonymous_client, parent, unenrolled_school):
    assert get_error(log_in_user(anonymous_client)) == (403, "school_not_enrolled")


def test_wrong_password_does_not_reveal_enrolment(anonymous_client, parent, unenrolled_school):
    assert log_in_user(anonymous_client, password="wrong password").status_code == 401


def test_unenrolled_school_refuses_existing_sessions(parent_client, unenrolled_school):
    assert get_error(parent_client.get("/me")) == (403, "school_not_enrolled")


def test_unenrolled_school_allows_logout(parent_client, unenrolled_school):
    assert parent_client.post("/auth/logout").status_code == 200
