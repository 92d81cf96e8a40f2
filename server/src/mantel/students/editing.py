"""An admin's changes to students."""

from collections.abc import Collection
from contextlib import AbstractContextManager
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from mantel.auth.models import User
from mantel.classrooms.models import Classroom
from mantel.classrooms.service import get_classroom
from mantel.core.database import translate_constraint_errors
from mantel.core.errors import ConflictError, InvalidFieldError, NotFoundError
from mantel.core.services import Services
from mantel.realtime.access import emit_access_changed, emit_roster_changed
from mantel.schools.service import lock_school
from mantel.students.models import Student, generate_registration_code
from mantel.students.schemas import StudentCreate, StudentStatusUpdate
from mantel.students.service import get_school_student
from mantel.students.visibility import select_school_students


def create_student(session: Session, admin: User, request: StudentCreate) -> UUID:
    lock_school(session, admin.school_id)
    get_classroom(session, admin, request.classroom_id)
    student = Student(school_id=admin.school_id, **request.model_dump())
    session.add(student)
    with translate_regional_id_conflict():
        session.commit()
    return student.id


def update_students(
    session: Session,
    services: Services,
    admin: User,
    student_ids: Collection[UUID],
    request: StudentStatusUpdate,
) -> None:
    """Apply `request` to all of `student_ids`, or to none of them."""
    lock_school(session, admin.school_id)
    rows = session.execute(
        select_school_students(admin.school_id)
        .with_only_columns(Student.id, Classroom.archived.label("is_classroom_archived"))
        .join(Student.classroom)
        .where(Student.id.in_(student_ids))
    ).all()
    if unknown_ids := set(student_ids) - {row.id for row in rows}:
        raise NotFoundError("Student", min(unknown_ids))
    if request.classroom_id is not None:
        get_classroom(session, admin, request.classroom_id)
    elif request.archived is False and any(row.is_classroom_archived for row in rows):
        raise ConflictError(
            "classroom_removed", "classroomId is required: a student's classroom was removed"
        )

    if changes := request.get_changes():
        with translate_regional_id_conflict():
            session.execute(update(Student).where(Student.id.in_(student_ids)).values(changes))
    session.commit()
    emit_roster_changed(session, services, admin.school_id, student_ids)


def regenerate_registration_code(session: Session, admin: User, student_id: UUID) -> None:
    get_school_student(session, admin, student_id).registration_code = generate_registration_code()
    session.commit()


def unlink_parent(
    session: Session, services: Services, admin: User, student_id: UUID, user_id: UUID
) -> None:
    student = get_school_student(session, admin, student_id)
    if user_id not in student.parent_ids:
        raise NotFoundError("Parent link", user_id)
    student.parent_links = [link for link in student.parent_links if link.user_id != user_id]
    # The unlinked parent knows the current code and could link again with it.
    student.registration_code = generate_registration_code()
    session.commit()
    emit_access_changed(session, services, User.id == user_id)


def translate_regional_id_conflict() -> AbstractContextManager[None]:
    regional_id_taken = InvalidFieldError(
        "regionalId", "regional_id_taken", "regionalId belongs to another student of the school"
    )
    return translate_constraint_errors({"uq_students_school_id_regional_id": regional_id_taken})
