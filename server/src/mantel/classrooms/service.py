from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, selectinload

from mantel.auth.models import Role, User
from mantel.classrooms.models import Classroom, ClassroomMonitor
from mantel.classrooms.schemas import ClassroomCreate, ClassroomResponse, ClassroomSummary
from mantel.core.database import translate_constraint_errors
from mantel.core.errors import InvalidFieldError, NotFoundError, PermissionDeniedError


def select_assigned_classroom_ids(monitor: User) -> Select[UUID]:
    return select(ClassroomMonitor.classroom_id).where(ClassroomMonitor.user_id == monitor.id)


def select_visible_classrooms(staff: User) -> Select[Classroom]:
    statement = (
        select(Classroom)
        .where(Classroom.school_id == staff.school_id, ~Classroom.archived)
        .order_by(Classroom.name)
    )
    if staff.role is Role.ADMIN:
        return statement
    return statement.where(Classroom.id.in_(select_assigned_classroom_ids(staff)))


def get_classroom(session: Session, user: User, classroom_id: UUID) -> Classroom:
    """Return a classroom of the user's school. Only admins and its monitors may access it."""
    row = session.execute(
        select(Classroom, Classroom.id.in_(select_assigned_classroom_ids(user))).where(
            Classroom.id == classroom_id, Classroom.school_id == user.school_id, ~Classroom.archived
        )
    ).first()
    if row is None:
        raise NotFoundError("Classroom", classroom_id)
    classroom, is_assigned = row
    if user.role is not Role.ADMIN and not is_assigned:
        raise PermissionDeniedError(
            "classroom_not_assigned", f"Classroom {classroom_id} does not list user {user.id}"
        )
    return classroom


def list_classroom_summaries(session: Session, staff: User) -> list[ClassroomSummary]:
    classrooms = session.scalars(select_visible_classrooms(staff))
    return [ClassroomSummary.model_validate(classroom) for classroom in classrooms]


def list_classrooms(session: Session, staff: User) -> list[ClassroomResponse]:
    classrooms = session.scalars(
        select_visible_classrooms(staff).options(selectinload(Classroom.monitor_links))
    )
    return [ClassroomResponse.model_validate(classroom) for classroom in classrooms]


def create_classroom(session: Session, admin: User, request: ClassroomCreate) -> ClassroomResponse:
    classroom = Classroom(
        school_id=admin.school_id,
        name=request.name,
        monitor_links=build_monitor_links(session, admin.school_id, request.monitor_ids),
    )
    session.add(classroom)
    commit_classroom(session)
    return ClassroomResponse.model_validate(classroom)


def build_monitor_links(
    session: Session, school_id: UUID, monitor_ids: Collection[UUID]
) -> list[ClassroomMonitor]:
    valid_ids = session.scalars(
        select(User.id).where(
            User.id.in_(monitor_ids),
            User.school_id == school_id,
            User.role != Role.PARENT,
            User.active,
        )
    ).all()
    if set(valid_ids) != set(monitor_ids):
        raise InvalidFieldError(
            "monitorIds", "unknown_monitor", "monitorIds must name active staff of this school"
        )
    return [ClassroomMonitor(user_id=user_id) for user_id in valid_ids]


def commit_classroom(session: Session) -> None:
    name_taken = InvalidFieldError("name", "name_taken", "name belongs to another classroom")
    with translate_constraint_errors({"uq_classrooms_school_id_name": name_taken}):
        session.commit()
