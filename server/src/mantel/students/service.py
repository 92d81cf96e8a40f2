from uuid import UUID

from sqlalchemy.orm import Session, joinedload

from mantel.auth.models import Role, User
from mantel.classrooms.service import get_classroom
from mantel.core.database import translate_constraint_errors
from mantel.core.errors import InvalidFieldError
from mantel.students.models import Student
from mantel.students.schemas import AdminStudentResponse, StudentCreate, StudentResponse
from mantel.students.visibility import select_visible_students


def list_students(
    session: Session, user: User, classroom_id: UUID | None = None
) -> list[StudentResponse]:
    statement = (
        select_visible_students(user)
        .options(joinedload(Student.classroom, innerjoin=True))
        .order_by(Student.name, Student.id)
    )
    if classroom_id is not None:
        classroom = get_classroom(session, user, classroom_id)
        statement = statement.where(Student.classroom_id == classroom.id)
    if user.role is not Role.ADMIN:
        return [StudentResponse.model_validate(student) for student in session.scalars(statement)]
    students = session.scalars(statement.options(joinedload(Student.parent_links))).unique()
    return [AdminStudentResponse.model_validate(student) for student in students]


def create_student(session: Session, admin: User, request: StudentCreate) -> AdminStudentResponse:
    student = Student(
        school_id=admin.school_id,
        classroom=get_classroom(session, admin, request.classroom_id),
        name=request.name,
        dining_enrolled=request.dining_enrolled,
        allergens=request.allergens,
        diet_note=request.diet_note,
        regional_id=request.regional_id or None,
        parent_links=[],
    )
    session.add(student)
    commit_student(session)
    return AdminStudentResponse.model_validate(student)


def commit_student(session: Session) -> None:
    regional_id_taken = InvalidFieldError(
        "regionalId", "regional_id_taken", "regionalId belongs to another student of the school"
    )
    with translate_constraint_errors({"uq_students_school_id_regional_id": regional_id_taken}):
        session.commit()
