"""Bearer tokens. A token is a signed reference to a revocable `AuthSession` row."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import BindParameter, Select, bindparam, select
from sqlalchemy.orm import Session, contains_eager

from mantel.auth.models import AuthSession, User
from mantel.core.errors import AuthenticationError
from mantel.core.services import Services
from mantel.core.settings import Settings
from mantel.schools.service import require_enrolled_school

JWT_ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=365)


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


def issue_token(session: Session, services: Services, user: User) -> str:
    """Add an auth session for `user` and return its bearer token. The caller commits."""
    auth_session = AuthSession(
        id=uuid4(), user_id=user.id, expires_at=services.clock() + SESSION_LIFETIME
    )
    session.add(auth_session)
    claims = {"sub": str(user.id), "sid": str(auth_session.id)}
    return jwt.encode(claims, load_signing_key(services.settings), JWT_ALGORITHM)


def select_active_sessions(now: datetime | BindParameter[datetime]) -> Select[AuthSession]:
    """Select the unexpired sessions of active users, joined to `User` and `School`."""
    return (
        select(AuthSession)
        .join(AuthSession.user)
        .join(User.school)
        .where(AuthSession.expires_at > now, User.active)
    )


# Every request runs this statement, and building it costs more than executing it.
SELECT_AUTH_SESSION = (
    select_active_sessions(bindparam("now"))
    .where(AuthSession.id == bindparam("id"))
    .options(contains_eager(AuthSession.user).contains_eager(User.school))
)


def load_auth_session(session: Session, services: Services, token: str) -> AuthSession:
    """Return the active session that `token` names, whatever its school's enrolment."""
    key = load_signing_key(services.settings)
    try:
        claims = jwt.decode(token, key, [JWT_ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError:
        raise AuthenticationError("invalid_token", "Bearer token is missing or invalid") from None

    parameters = {"id": UUID(claims["sid"]), "now": services.clock()}
    auth_session = session.scalar(SELECT_AUTH_SESSION, parameters)
    if auth_session is None:
        raise AuthenticationError("invalid_token", "The token's session is expired or revoked")
    return auth_session


def authenticate_token(session: Session, services: Services, token: str) -> AuthSession:
    auth_session = load_auth_session(session, services, token)
    require_enrolled_school(auth_session.user.school)
    return auth_session
