"""One-time staff invitation codes. Only a code's hash is stored."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, joinedload

from mantel.auth.models import Role, User
from mantel.core.codes import generate_code, hash_code
from mantel.core.errors import InvalidFieldError
from mantel.schools.service import lock_school
from mantel.staff.models import Invitation

INVITATION_CODE_LENGTH = 12
INVITATION_LIFETIME = timedelta(days=7)


def add_invitation(
    session: Session, school_id: UUID, email: str, role: Role, now: datetime
) -> Invitation:
    """Insert an invitation that replaces any earlier one for `email`. The caller commits."""
    lock_school(session, school_id)
    if session.scalar(select(User.id).where(User.email == email)):
        raise InvalidFieldError("email", "email_taken", f"{email} belongs to an existing user")
    session.execute(
        delete(Invitation).where(Invitation.school_id == school_id, Invitation.email == email)
    )
    invitation = Invitation(
        school_id=school_id, email=email, role=role, expires_at=now + INVITATION_LIFETIME
    )
    session.add(invitation)
    session.flush()
    return invitation


def issue_invitation_code(invitation: Invitation) -> str:
    """Return a new code for `invitation`, which invalidates its previous code."""
    code = generate_code(INVITATION_CODE_LENGTH)
    invitation.code_hash = hash_code(code)
    return code


def get_invitation_by_code(session: Session, code: str, now: datetime) -> Invitation:
    invitation = session.scalar(
        select(Invitation)
        .where(Invitation.code_hash == hash_code(code), Invitation.expires_at > now)
        .options(joinedload(Invitation.school))
    )
    if invitation is None:
        raise build_invalid_code_error()
    return invitation


def consume_invitation(session: Session, invitation: Invitation) -> None:
    """Delete `invitation`, or fail if a concurrent request has deleted it."""
    deleted_id = session.scalar(
        delete(Invitation).where(Invitation.id == invitation.id).returning(Invitation.id)
    )
    if deleted_id is None:
        raise build_invalid_code_error()


def build_invalid_code_error() -> InvalidFieldError:
    return InvalidFieldError(
        "invitationCode", "invalid_code", "invitationCode is unknown, used or expired"
    )
