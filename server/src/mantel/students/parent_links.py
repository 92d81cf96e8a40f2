"""Links between students and their parents."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from mantel.auth.models import User
from mantel.core.errors import InvalidFieldError
from mantel.students.models import Student, StudentParent
from mantel.students.visibility import select_active_students


def get_student_by_code(session: Session, school_id: UUID, registration_code: str) -> Student:
    student = session.scalar(
        select_active_students(school_id).where(Student.registration_code == registration_code)
    )
    if student is None:
        raise InvalidFieldError(
            "studentCode", "invalid_code", "studentCode matches no student of the school"
        )
    return student


def add_parent_link(session: Session, student: Student, parent: User) -> None:
    """Link `parent` to `student` unless they are already linked. The caller commits."""
    session.execute(
        insert(StudentParent)
        .values(student_id=student.id, user_id=parent.id)
        .on_conflict_do_nothing()
    )
