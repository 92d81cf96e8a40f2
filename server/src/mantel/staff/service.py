from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.orm import Session

from mantel.auth.models import AuthSession, Role, User
from mantel.auth.revocation import revoke_sessions
from mantel.classrooms.models import ClassroomMonitor
from mantel.core.errors import ConflictError, NotFoundError
from mantel.core.services import Services
from mantel.realtime.access import emit_access_changed
from mantel.schools.service import lock_school
from mantel.staff.schemas import StaffResponse, StaffUpdate


def select_staff(school_id: UUID) -> Select[User]:
    return select(User).where(User.school_id == school_id, User.role != Role.PARENT)


def list_staff(session: Session, admin: User) -> list[StaffResponse]:
    users = session.scalars(select_staff(admin.school_id).order_by(User.name))
    return [StaffResponse.model_validate(user) for user in users]


def update_staff(
    session: Session, services: Services, admin: User, user_id: UUID, request: StaffUpdate
) -> StaffResponse:
    user = session.scalar(select_staff(admin.school_id).where(User.id == user_id))
    if user is None:
        raise NotFoundError("Staff user", user_id)
    if request.role is Role.MONITOR or request.active is False:
        protect_last_admin(session, user)

    request.apply_changes(user)
    if user.active:
        session.commit()
        emit_access_changed(session, services, User.id == user.id)
    else:
        session.execute(delete(ClassroomMonitor).where(ClassroomMonitor.user_id == user.id))
        revoke_sessions(session, services, AuthSession.user_id == user.id)
    return StaffResponse.model_validate(user)


def protect_last_admin(session: Session, user: User) -> None:
    """Raise if `user` is the only active admin of their school."""
    lock_school(session, user.school_id)
    admin_ids = session.scalars(
        select(User.id).where(
            User.school_id == user.school_id, User.role == Role.ADMIN, User.active
        )
    ).all()
    if admin_ids == [user.id]:
        raise ConflictError("last_admin", f"User {user.id} is the school's only active admin")
