import pytest
from fastapi.testclient import TestClient

from tests.support.requests import accept_invitation, get_error, log_in_user, register_parent

pytestmark = pytest.mark.usefixtures("student")

FAILING_REQUESTS = {
    "login": lambda client: log_in_user(client, password="wrong password"),
    "school_code": lambda client: register_parent(client, schoolCode="WRONG1"),
    "student_code": lambda client: register_parent(client, studentCode="WRONG123"),
    "invitation_code": lambda client: accept_invitation(client, "WRONG123"),
    "link_code": lambda client: client.post("/me/students", json={"studentCode": "WRONG123"}),
    "reset_code": lambda client: client.post(
        "/auth/password-reset/confirm",
        json={"email": "marta@example.com", "code": "WRONG123", "password": "new password"},
    ),
    "current_password": lambda client: client.post(
        "/me/password", json={"currentPassword": "wrong", "newPassword": "new password"}
    ),
}


@pytest.fixture
def throttled_client(anonymous_client):
    for _ in range(120):
        log_in_user(anonymous_client, password="wrong password")
    return anonymous_client


@pytest.mark.parametrize("request_name", FAILING_REQUESTS)
def test_eleventh_failure_is_throttled(parent_client, request_name):
    responses = [FAILING_REQUESTS[request_name](parent_client) for _ in range(11)]

    assert [response.status_code == 429 for response in responses] == [False] * 10 + [True]


def test_throttle_also_refuses_the_correct_password(throttled_client):
    assert get_error(log_in_user(throttled_client)) == (429, "too_many_attempts")


def test_throttle_ends_after_15_minutes(throttled_client, clock):
    clock.advance_time(minutes=15)

    assert log_in_user(throttled_client).status_code == 200


def test_other_users_on_the_same_address_are_not_throttled(throttled_client):
    assert log_in_user(throttled_client, "carmen@example.com").status_code == 200


def test_same_user_on_another_address_is_not_throttled(throttled_client, app):
    assert log_in_user(TestClient(app, client=("127.0.0.2", 1))).status_code == 200


def test_failures_with_changing_emails_reach_the_address_limit(anonymous_client):
    for index in range(100):
        register_parent(anonymous_client, studentCode="WRONG123", email=f"{index}@example.com")

    assert register_parent(anonymous_client, studentCode="WRONG123").status_code == 429


def test_successful_logins_are_not_counted(anonymous_client):
    assert {log_in_user(anonymous_client).status_code for _ in range(12)} == {200}
