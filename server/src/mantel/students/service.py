"""Reading students."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from mantel.auth.models import Role, User
from mantel.classrooms.service import get_classroom
from mantel.core.errors import NotFoundError, PermissionDeniedError
from mantel.students.models import Student
from mantel.students.schemas import (
    AdminStudentResponse,
    ParentSummary,
    StudentDetailResponse,
    StudentResponse,
)
from mantel.students.visibility import select_school_students, select_visible_students


def list_students(
    session: Session, user: User, classroom_id: UUID | None = None, *, archived: bool = False
) -> list[StudentResponse]:
    if not archived:
        statement = select_visible_students(user)
    elif user.role is Role.ADMIN:
        statement = select_school_students(user.school_id).where(Student.archived)
    else:
        raise PermissionDeniedError("forbidden", "archived=true requires role admin")
    if classroom_id is not None:
        classroom = get_classroom(session, user, classroom_id)
        statement = statement.where(Student.classroom_id == classroom.id)
    statement = statement.order_by(Student.name, Student.id).options(
        joinedload(Student.classroom, innerjoin=True)
    )

    if user.role is not Role.ADMIN:
        return [StudentResponse.model_validate(student) for student in session.scalars(statement)]
    students = session.scalars(statement.options(joinedload(Student.parent_links))).unique()
    return [AdminStudentResponse.model_validate(student) for student in students]


def get_school_student(session: Session, admin: User, student_id: UUID) -> Student:
    """Return an active or archived student, with their classroom and parent links loaded."""
    statement = (
        select_school_students(admin.school_id)
        .where(Student.id == student_id)
        .options(joinedload(Student.classroom), joinedload(Student.parent_links))
        .execution_options(populate_existing=True)
    )
    student = session.scalars(statement).unique().one_or_none()
    if student is None:
        raise NotFoundError("Student", student_id)
    return student


def get_student_detail(session: Session, admin: User, student_id: UUID) -> StudentDetailResponse:
    student = get_school_student(session, admin, student_id)
    parents = session.scalars(
        select(User).where(User.id.in_(student.parent_ids)).order_by(User.name)
    )
    return StudentDetailResponse(
        **AdminStudentResponse.model_validate(student).model_dump(),
        parents=[ParentSummary.model_validate(parent) for parent in parents],
    )
