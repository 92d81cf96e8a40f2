from collections.abc import Collection
from uuid import UUID

from sqlalchemy.orm import Session

from mantel.auth.models import AuthSession
from mantel.auth.sessions import select_active_sessions
from mantel.core.services import Services

# Tells the app to refetch. It carries no data and the server does not depend on it.
ACCESS_CHANGED_EVENT = "access:changed"


def emit_access_changed(session: Session, services: Services, user_ids: Collection[UUID]) -> None:
    """Tell the open apps of `user_ids` that what they may see has changed."""
    auth_session_ids = session.scalars(
        select_active_sessions(services.clock())
        .with_only_columns(AuthSession.id)
        .where(AuthSession.user_id.in_(user_ids))
    ).all()
    services.realtime.emit_event(ACCESS_CHANGED_EVENT, {}, auth_session_ids)
