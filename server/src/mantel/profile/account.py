"""Changing an account's password, and deleting the account."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from mantel.auth.models import AuthSession, PasswordReset, User
from mantel.auth.passwords import hash_password, verify_password
from mantel.auth.revocation import revoke_sessions
from mantel.core.database import release_connection
from mantel.core.errors import InvalidFieldError
from mantel.core.services import Services
from mantel.profile.schemas import PasswordChangeRequest
from mantel.staff.service import protect_last_admin


def change_password(
    session: Session, services: Services, auth_session: AuthSession, request: PasswordChangeRequest
) -> None:
    user = auth_session.user
    release_connection(session)
    if not verify_password(request.current_password, user.password_hash):
        raise InvalidFieldError("currentPassword", "wrong_password", "currentPassword is incorrect")
    replace_password(session, services, user, hash_password(request.new_password), auth_session.id)


def replace_password(
    session: Session,
    services: Services,
    user: User,
    password_hash: str,
    kept_session_id: UUID | None = None,
) -> None:
    """Store `password_hash`; revoke every reset code, and every session but `kept_session_id`."""
    user.password_hash = password_hash
    session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))
    revoke_sessions(
        session, services, AuthSession.user_id == user.id, AuthSession.id != kept_session_id
    )


def delete_account(session: Session, services: Services, user: User) -> None:
    """Delete `user`. The attendance, notices and exports they created stay, without an author."""
    protect_last_admin(session, user)
    session.delete(user)
    # Flushing first would cascade to the sessions before their ids are read.
    with session.no_autoflush:
        revoke_sessions(session, services, AuthSession.user_id == user.id)
