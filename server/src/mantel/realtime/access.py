from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from mantel.auth.models import AuthSession, Role, User
from mantel.auth.sessions import select_active_sessions
from mantel.core.services import Services
from mantel.students.models import StudentParent

# Tells the app to refetch. It carries no data and the server does not depend on it.
ACCESS_CHANGED_EVENT = "access:changed"


def list_session_ids(
    session: Session, now: datetime, *user_criteria: ColumnElement[bool]
) -> list[UUID]:
    statement = select_active_sessions(now).with_only_columns(AuthSession.id)
    return list(session.scalars(statement.where(*user_criteria)))


def emit_access_changed(
    session: Session, services: Services, *user_criteria: ColumnElement[bool]
) -> None:
    """Tell the open apps of the matching users that what they may see has changed."""
    auth_session_ids = list_session_ids(session, services.clock(), *user_criteria)
    services.realtime.emit_event(ACCESS_CHANGED_EVENT, {}, auth_session_ids)


def emit_roster_changed(
    session: Session, services: Services, school_id: UUID, student_ids: Collection[UUID] = ()
) -> None:
    """Tell the school's monitors, and the parents of `student_ids`."""
    parent_ids = select(StudentParent.user_id).where(StudentParent.student_id.in_(student_ids))
    is_affected = (User.role == Role.MONITOR) | User.id.in_(parent_ids)
    emit_access_changed(session, services, User.school_id == school_id, is_affected)
