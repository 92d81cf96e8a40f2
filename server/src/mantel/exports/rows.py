from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from mantel.attendance.models import Attendance, AttendanceState
from mantel.classrooms.models import Classroom
from mantel.core.dates import get_month_range
from mantel.students.models import Student


def build_scope_condition(
    school_id: UUID, month: str, classroom_id: UUID | None
) -> ColumnElement[bool]:
    """Match by each record's own classroom, whatever has happened to its student since."""
    condition = (Attendance.school_id == school_id) & Attendance.date.between(
        *get_month_range(month)
    )
    return condition & (Attendance.classroom_id == classroom_id) if classroom_id else condition


def select_export_rows(
    school_id: UUID, month: str, classroom_id: UUID | None
) -> Select[str | None, str, str, date, AttendanceState]:
    return (
        select(Student.regional_id, Student.name, Classroom.name, Attendance.date, Attendance.state)
        .join_from(Attendance, Student)
        .join(Classroom, Classroom.id == Attendance.classroom_id)
        .where(
            build_scope_condition(school_id, month, classroom_id), Student.school_id == school_id
        )
    )
