from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import Session, selectinload

from mantel.auth.models import Role, User
from mantel.classrooms.models import Classroom, ClassroomMonitor
from mantel.classrooms.schemas import ClassroomResponse, ClassroomSummary
from mantel.core.errors import NotFoundError, PermissionDeniedError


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


SELECT_CLASSROOM_WITH_ASSIGNMENT = select(
    Classroom, Classroom.monitor_links.any(ClassroomMonitor.user_id == bindparam("user_id"))
).where(
    Classroom.id == bindparam("id"),
    Classroom.school_id == bindparam("school_id"),
    ~Classroom.archived,
)


def get_classroom(session: Session, user: User, classroom_id: UUID) -> Classroom:
    """Return a classroom of the user's school. Only admins and its monitors may access it."""
    parameters = {"id": classroom_id, "school_id": user.school_id, "user_id": user.id}
    row = session.execute(SELECT_CLASSROOM_WITH_ASSIGNMENT, parameters).first()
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
