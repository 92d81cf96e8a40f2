"""Reading students."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload

from mantel.auth.models import Role, User
from mantel.classrooms.models import Classroom
from mantel.classrooms.service import get_classroom
from mantel.core.errors import NotFoundError, PermissionDeniedError
from mantel.students.models import Student, StudentParent
from mantel.students.schemas import (
    AdminStudentResponse,
    ParentSummary,
    StudentDetailResponse,
    StudentResponse,
)
from mantel.students.visibility import select_school_students, select_visible_students

STUDENT_COLUMNS = (
    Student.id,
    Student.school_id,
    Student.classroom_id,
    Classroom.name.label("classroom_name"),
    Student.name,
    Student.dining_enrolled,
    Student.allergens,
    Student.diet_note,
)
PARENT_IDS = select(StudentParent.user_id).where(StudentParent.student_id == Student.id)
ADMIN_STUDENT_COLUMNS = (
    *STUDENT_COLUMNS,
    Student.registration_code,
    Student.regional_id,
    Student.archived,
    func.array(PARENT_IDS.scalar_subquery()).label("parent_ids"),
)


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
    statement = statement.join(Student.classroom).order_by(Student.name, Student.id)

    if user.role is Role.ADMIN:
        rows = session.execute(statement.with_only_columns(*ADMIN_STUDENT_COLUMNS))
        return list(AdminStudentResponse.validate_rows(rows))
    return StudentResponse.validate_rows(
        session.execute(statement.with_only_columns(*STUDENT_COLUMNS))
    )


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
