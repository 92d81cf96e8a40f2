"""Resetting a forgotten password with a mailed one-time code."""

from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, contains_eager

from mantel.auth.models import PasswordReset, User
from mantel.auth.passwords import hash_password
from mantel.auth.schemas import AuthResponse, PasswordResetConfirmation
from mantel.auth.service import start_session
from mantel.core.codes import hash_code
from mantel.core.database import release_connection
from mantel.core.errors import ConflictError, InvalidFieldError
from mantel.core.services import Services
from mantel.profile.account import replace_password
from mantel.schools.service import require_enrolled_school

RESET_LIFETIME = timedelta(minutes=60)


def request_password_reset(session: Session, services: Services, email: str) -> None:
    """Mail a code if `email` belongs to an active user. The caller cannot tell whether it does."""
    if services.settings.smtp_host is None:
        raise ConflictError("mail_not_configured", "Password reset requires SMTP_HOST")
    user_id = session.scalar(select(User.id).where(User.email == email, User.active))
    if user_id is None:
        return
    now = services.clock()
    reset = PasswordReset(user_id=user_id, expires_at=now + RESET_LIFETIME, task_due_at=now)
    session.add(reset)
    session.commit()
    services.task_queue.enqueue_tasks([reset])


def confirm_password_reset(
    session: Session, services: Services, request: PasswordResetConfirmation
) -> AuthResponse:
    invalid_code = InvalidFieldError("code", "invalid_code", "code is unknown, used or expired")
    reset = session.scalar(
        select(PasswordReset)
        .join(PasswordReset.user)
        .where(
            User.email == request.email,
            User.active,
            PasswordReset.code_hash == hash_code(request.code),
            PasswordReset.expires_at > services.clock(),
        )
        .options(contains_eager(PasswordReset.user).joinedload(User.school))
    )
    if reset is None:
        raise invalid_code
    user = reset.user
    require_enrolled_school(user.school)

    release_connection(session)
    password_hash = hash_password(request.password)
    deletion = delete(PasswordReset).where(PasswordReset.id == reset.id)
    if session.scalar(deletion.returning(PasswordReset.id)) is None:
        raise invalid_code
    replace_password(session, services, user, password_hash)
    return start_session(session, services, user)
