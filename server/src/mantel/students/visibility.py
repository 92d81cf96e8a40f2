"""Which students each role may access."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from mantel.auth.models import Role, User
from mantel.classrooms.service import select_assigned_classroom_ids
from mantel.core.errors import NotFoundError, PermissionDeniedError
from mantel.students.models import Student, StudentParent


def select_school_students(school_id: UUID) -> Select[Student]:
    return select(Student).where(Student.school_id == school_id)


def select_active_students(school_id: UUID) -> Select[Student]:
    return select_school_students(school_id).where(~Student.archived)


def select_visible_students(user: User) -> Select[Student]:
    statement = select_active_students(user.school_id)
    match user.role:
        case Role.ADMIN:
            return statement
        case Role.MONITOR:
            return statement.where(Student.classroom_id.in_(select_assigned_classroom_ids(user)))
        case Role.PARENT:
            return statement.join(StudentParent).where(StudentParent.user_id == user.id)


def get_visible_student(session: Session, user: User, student_id: UUID) -> Student:
    student = session.scalar(select_visible_students(user).where(Student.id == student_id))
    if student is not None:
        return student
    # To a parent, another family's child is indistinguishable from an unknown id.
    if user.role is Role.MONITOR and session.scalar(
        select_active_students(user.school_id).where(Student.id == student_id)
    ):
        raise PermissionDeniedError(
            "classroom_not_assigned", f"Student {student_id} is not in an assigned classroom"
        )
    raise NotFoundError("Student", student_id)
