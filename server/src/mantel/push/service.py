from collections.abc import Collection

from sqlalchemy import update
from sqlalchemy.orm import Session

from mantel.auth.models import AuthSession
from mantel.core.database import translate_constraint_errors
from mantel.core.errors import ConflictError
from mantel.push.gateway import PushGateway, PushToken


def delete_push_tokens(session: Session, tokens: Collection[PushToken]) -> None:
    session.execute(
        update(AuthSession)
        .where(AuthSession.push_token.in_([token.value for token in tokens]))
        .values(push_token=None, push_platform=None)
    )


def save_push_token(
    session: Session, gateway: PushGateway, auth_session: AuthSession, token: PushToken
) -> None:
    """Move `token` to `auth_session`, so that the phone's previous account gets no more pushes."""
    delete_push_tokens(session, [token])
    auth_session.push_token = token.value
    auth_session.push_platform = token.platform
    conflict = ConflictError("push_token_conflict", "token was registered concurrently")
    with translate_constraint_errors({"uq_auth_sessions_push_token": conflict}):
        session.commit()
    gateway.register(auth_session.user_id, token)
