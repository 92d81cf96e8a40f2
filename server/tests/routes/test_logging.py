import logging

import pytest
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError

from mantel.auth.models import User
from tests.support.requests import accept_invitation, register_parent, send_school_notice


def test_logs_hold_no_secrets_or_notice_text(
    anonymous_client, admin_client, student, read_mailed_code, caplog
):
    caplog.set_level(logging.INFO)
    token = register_parent(anonymous_client).json()["token"]
    send_school_notice(admin_client)
    admin_client.post("/invitations", json={"email": "andres@example.com", "role": "monitor"})
    code = read_mailed_code("andres@example.com")
    accept_invitation(anonymous_client, code)

    secrets = [token, code, "correct horse", "AB12CD34", "Farm trip", "Bring a cap."]
    assert [secret for secret in secrets if secret in caplog.text] == []


def test_database_errors_hide_their_parameters(session):
    with pytest.raises(DBAPIError) as error:
        session.execute(select(User).where(User.name == "secret value").limit(-1))

    assert "secret value" not in str(error.value)
