import pytest
from sqlalchemy import select

from mantel.staff.models import Invitation
from tests.support.requests import accept_invitation, get_field_errors, list_values

EMAIL = "andres@example.com"
INVALID_CODE = {"invitationCode": "invalid_code"}


def invite_staff(client, email=EMAIL, role="monitor"):
    return client.post("/invitations", json={"email": email, "role": role})


@pytest.fixture
def invitation_id(admin_client):
    return invite_staff(admin_client).json()["id"]


@pytest.fixture
def code(invitation_id, read_mailed_code):
    return read_mailed_code(EMAIL)


def test_mailed_code_creates_the_invited_role(anonymous_client, code):
    user = accept_invitation(anonymous_client, code).json()["user"]

    assert (user["email"], user["role"]) == (EMAIL, "monitor")


def test_code_is_not_stored_in_clear_text(session, code):
    assert code not in str(session.execute(select(Invitation.__table__)).one())


def test_accepted_invitation_is_no_longer_pending(anonymous_client, admin_client, code):
    accept_invitation(anonymous_client, code)

    assert list_values(admin_client.get("/invitations"), "email") == []


def test_code_expires_after_seven_days(anonymous_client, code, clock):
    clock.advance_time(days=7)

    assert get_field_errors(accept_invitation(anonymous_client, code)) == INVALID_CODE


def test_cancelling_invalidates_the_code(anonymous_client, admin_client, invitation_id, code):
    admin_client.delete(f"/invitations/{invitation_id}")

    assert get_field_errors(accept_invitation(anonymous_client, code)) == INVALID_CODE


def test_resending_replaces_the_code(
    anonymous_client, admin_client, invitation_id, code, read_mailed_code
):
    admin_client.post(f"/invitations/{invitation_id}/resend")

    assert get_field_errors(accept_invitation(anonymous_client, code)) == INVALID_CODE
    assert accept_invitation(anonymous_client, read_mailed_code(EMAIL)).status_code == 201


def test_existing_user_cannot_be_invited(admin_client, parent):
    assert get_field_errors(invite_staff(admin_client, parent.email)) == {"email": "email_taken"}


def test_parent_role_cannot_be_invited(admin_client):
    assert get_field_errors(invite_staff(admin_client, role="parent")) == {"role": "invalid"}


def test_admin_gets_the_code_without_smtp(admin_client, anonymous_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_host", None)

    code = invite_staff(admin_client).json()["invitationCode"]

    assert accept_invitation(anonymous_client, code).status_code == 201
