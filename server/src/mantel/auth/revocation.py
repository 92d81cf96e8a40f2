from sqlalchemy import ColumnElement, delete
from sqlalchemy.orm import Session

from mantel.auth.models import AuthSession
from mantel.core.services import Services
from mantel.realtime.access import ACCESS_CHANGED_EVENT


def revoke_sessions(session: Session, services: Services, *criteria: ColumnElement[bool]) -> None:
    """Delete the auth sessions that match `criteria`, commit, and tell their open apps."""
    auth_session_ids = session.scalars(
        delete(AuthSession).where(*criteria).returning(AuthSession.id)
    ).all()
    session.commit()
    services.realtime.emit_event(ACCESS_CHANGED_EVENT, {}, auth_session_ids)
