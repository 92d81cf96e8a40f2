"""An admin's changes to classrooms."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Session

from mantel.auth.models import User
from mantel.classrooms.models import Classroom, ClassroomMonitor
from mantel.classrooms.schemas import ClassroomCreate, ClassroomResponse, ClassroomUpdate
from mantel.classrooms.service import get_classroom
from mantel.core.database import translate_constraint_errors
from mantel.core.errors import ConflictError, InvalidFieldError
from mantel.core.services import Services
from mantel.realtime.access import emit_roster_changed
from mantel.schools.service import lock_school
from mantel.staff.service import select_staff
from mantel.students.models import Student
from mantel.students.visibility import select_active_students


def create_classroom(
    session: Session, services: Services, admin: User, request: ClassroomCreate
) -> ClassroomResponse:
    lock_school(session, admin.school_id)
    classroom = Classroom(
        school_id=admin.school_id,
        name=request.name,
        monitor_links=build_monitor_links(session, admin.school_id, request.monitor_ids),
    )
    session.add(classroom)
    return commit_classroom(session, services, classroom)


def update_classroom(
    session: Session, services: Services, admin: User, classroom_id: UUID, request: ClassroomUpdate
) -> ClassroomResponse:
    classroom = get_classroom_for_update(session, admin, classroom_id)
    if request.monitor_ids is not None:
        classroom.monitor_links = build_monitor_links(session, admin.school_id, request.monitor_ids)
    if request.name is not None:
        classroom.name = request.name
    return commit_classroom(session, services, classroom)


def remove_classroom(session: Session, services: Services, admin: User, classroom_id: UUID) -> None:
    classroom = get_classroom_for_update(session, admin, classroom_id)
    student_count = session.scalar(
        select_active_students(admin.school_id)
        .with_only_columns(func.count())
        .where(Student.classroom_id == classroom_id)
    )
    if student_count:
        raise ConflictError(
            "classroom_not_empty", f"Classroom {classroom_id} has {student_count} active students"
        )
    classroom.archived = True
    classroom.monitor_links = []
    commit_classroom(session, services, classroom)


def get_classroom_for_update(session: Session, admin: User, classroom_id: UUID) -> Classroom:
    lock_school(session, admin.school_id)
    classroom = get_classroom(session, admin, classroom_id)
    session.refresh(classroom, ["monitor_links"])
    return classroom


def build_monitor_links(
    session: Session, school_id: UUID, monitor_ids: Collection[UUID]
) -> list[ClassroomMonitor]:
    monitors = session.scalars(
        select_staff(school_id).where(User.id.in_(monitor_ids), User.active)
    ).all()
    if len(monitors) != len(set(monitor_ids)):
        raise InvalidFieldError(
            "monitorIds", "unknown_monitor", "monitorIds must name active staff of this school"
        )
    return [ClassroomMonitor(user_id=monitor.id) for monitor in monitors]


def commit_classroom(
    session: Session, services: Services, classroom: Classroom
) -> ClassroomResponse:
    name_taken = InvalidFieldError("name", "name_taken", "name belongs to another classroom")
    with translate_constraint_errors({"uq_classrooms_school_id_name": name_taken}):
        session.commit()
    emit_roster_changed(session, services, classroom.school_id)
    return ClassroomResponse.model_validate(classroom)
