import pytest

from mantel_dev.factories import create_school
from tests.support.requests import get_error, get_field_errors, log_in_user, register_parent

pytestmark = pytest.mark.usefixtures("student")


def test_registration_links_the_student(anonymous_client):
    user = register_parent(anonymous_client).json()["user"]

    assert user["role"] == "parent"
    assert [student["name"] for student in user["students"]] == ["Lucía Castro"]


def test_registration_token_authenticates(anonymous_client):
    token = register_parent(anonymous_client).json()["token"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == "javier@example.com"


def test_codes_ignore_case_spaces_and_hyphens(anonymous_client):
    response = register_parent(anonymous_client, schoolCode="oli vos", studentCode=" ab12-cd34 ")

    assert response.status_code == 201


@pytest.mark.parametrize("field_name", ["schoolCode", "studentCode"])
def test_wrong_code_is_a_field_error(anonymous_client, field_name):
    response = register_parent(anonymous_client, **{field_name: "WRONG123"})

    assert get_field_errors(response) == {field_name: "invalid_code"}


def test_wrong_code_creates_no_account(anonymous_client):
    register_parent(anonymous_client, studentCode="WRONG123")

    assert log_in_user(anonymous_client, "javier@example.com", "correct horse").status_code == 401


def test_student_code_of_another_school_is_invalid(anonymous_client, session):
    create_school(session, code="ENCINA")

    response = register_parent(anonymous_client, schoolCode="ENCINA")

    assert get_field_errors(response) == {"studentCode": "invalid_code"}


def test_unenrolled_school_refuses_registration(anonymous_client, session, school):
    school.enrolled = False
    session.commit()

    assert get_error(register_parent(anonymous_client)) == (403, "school_not_enrolled")


def test_existing_email_is_refused_in_any_case(anonymous_client):
    response = register_parent(anonymous_client, email=" Marta@Example.com ")

    assert get_field_errors(response) == {"email": "email_taken"}


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("password", "x" * 7, "too_short"),
        ("password", "x" * 129, "too_long"),
        ("name", "x" * 201, "too_long"),
        ("name", "   ", "too_short"),
        ("name", "a\x00b", "invalid"),
        ("email", "javier", "invalid"),
        ("email", "a@example.com\nBcc: b@example.com", "invalid"),
    ],
)
def test_invalid_field_is_named(anonymous_client, field_name, value, expected_code):
    response = register_parent(anonymous_client, **{field_name: value})

    assert get_field_errors(response) == {field_name: expected_code}
