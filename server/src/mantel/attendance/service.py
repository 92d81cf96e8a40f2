"""Reading attendance."""

from typing import Any

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import Session

from mantel.attendance.models import Attendance
from mantel.attendance.schemas import AttendanceFilter, AttendanceResponse
from mantel.auth.models import Role, User
from mantel.classrooms.service import get_classroom, select_assigned_classroom_ids
from mantel.core.dates import validate_date_range
from mantel.core.errors import InvalidFieldError
from mantel.students.models import Student
from mantel.students.visibility import get_visible_student, select_visible_students

SELECT_ATTENDANCE = select(
    Attendance.student_id,
    Student.name.label("student_name"),
    Attendance.classroom_id,
    Attendance.date,
    Attendance.state,
    Attendance.recorded_by,
    Attendance.updated_at,
).join(Student)


def select_visible_attendance(user: User) -> Select[*tuple[Any, ...]]:
    # The second condition keeps PostgreSQL from scanning the students of every school.
    statement = SELECT_ATTENDANCE.where(
        Attendance.school_id == user.school_id, Student.school_id == user.school_id
    )
    match user.role:
        case Role.ADMIN:
            return statement
        case Role.MONITOR:
            # The two classrooms differ for a record written before the student moved.
            classroom_ids = select_assigned_classroom_ids(user)
            return statement.where(
                or_(
                    Attendance.classroom_id.in_(classroom_ids),
                    Student.classroom_id.in_(classroom_ids),
                )
            )
        case Role.PARENT:
            child_ids = select_visible_students(user).with_only_columns(Student.id)
            return statement.where(Attendance.student_id.in_(child_ids))


def list_attendance(
    session: Session, user: User, filters: AttendanceFilter
) -> list[AttendanceResponse]:
    validate_filters(filters)
    statement = (
        select_visible_attendance(user)
        .where(Attendance.date.between(filters.start_date, filters.end_date))
        .order_by(Attendance.date, Student.name)
    )
    if filters.classroom_id is not None:
        classroom = get_classroom(session, user, filters.classroom_id)
        statement = statement.where(Attendance.classroom_id == classroom.id)
    if filters.student_id is not None:
        student = get_visible_student(session, user, filters.student_id)
        statement = statement.where(Attendance.student_id == student.id)
    return AttendanceResponse.validate_rows(session.execute(statement))


def validate_filters(filters: AttendanceFilter) -> None:
    validate_date_range(filters.start_date, filters.end_date)
    if filters.start_date != filters.end_date and not (filters.classroom_id or filters.student_id):
        raise InvalidFieldError(
            "classroomId", "required", "classroomId or studentId is required for several days"
        )
