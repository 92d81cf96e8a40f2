from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from mantel.absences.models import AbsenceReport
from mantel.absences.schemas import AbsenceResponse, StudentDateRange
from mantel.attendance.models import Attendance
from mantel.auth.models import User
from mantel.core.dates import validate_date_range
from mantel.core.errors import ConflictError, InvalidFieldError
from mantel.core.schemas import DateRange
from mantel.schools.calendar import get_school_today, load_calendar
from mantel.students.models import Student
from mantel.students.visibility import get_visible_student, select_visible_students


def list_absences(session: Session, user: User, dates: DateRange) -> list[AbsenceResponse]:
    validate_date_range(dates.start_date, dates.end_date)
    rows = session.execute(
        select(AbsenceReport.student_id, AbsenceReport.date)
        .where(
            AbsenceReport.school_id == user.school_id,
            AbsenceReport.date.between(dates.start_date, dates.end_date),
            AbsenceReport.student_id.in_(
                select_visible_students(user).with_only_columns(Student.id)
            ),
        )
        .order_by(AbsenceReport.date)
    )
    return AbsenceResponse.validate_rows(rows)


def report_absence(
    session: Session, parent: User, request: StudentDateRange, now: datetime
) -> list[AbsenceResponse]:
    """Report every school day of the range. Days that are already reported stay as they are."""
    student = get_visible_student(session, parent, request.student_id)
    validate_upcoming_range(parent, request, now)
    if not student.dining_enrolled:
        raise ConflictError("not_dining_enrolled", f"Student {student.id} has diningEnrolled=false")
    dates = load_calendar(session, parent.school).list_school_days(
        request.start_date, request.end_date
    )
    if not dates:
        raise InvalidFieldError("endDate", "no_school_days", "The range contains no school day")
    recorded_date = session.scalar(
        select(Attendance.date).where(
            Attendance.student_id == student.id, Attendance.date.in_(dates)
        )
    )
    if recorded_date:
        raise ConflictError("attendance_recorded", f"Attendance for {recorded_date} is recorded")

    session.execute(
        insert(AbsenceReport).on_conflict_do_nothing(),
        [{"student_id": student.id, "date": day, "school_id": student.school_id} for day in dates],
    )
    session.commit()
    return [AbsenceResponse(student_id=student.id, date=day) for day in dates]


def cancel_absence(
    session: Session, parent: User, request: StudentDateRange, now: datetime
) -> None:
    student = get_visible_student(session, parent, request.student_id)
    validate_upcoming_range(parent, request, now)
    session.execute(
        delete(AbsenceReport).where(
            AbsenceReport.student_id == student.id,
            AbsenceReport.date.between(request.start_date, request.end_date),
        )
    )
    session.commit()


def validate_upcoming_range(parent: User, dates: DateRange, now: datetime) -> None:
    validate_date_range(dates.start_date, dates.end_date)
    today = get_school_today(parent.school, now)
    if dates.start_date < today:
        raise InvalidFieldError("startDate", "past_date", f"startDate must be {today} or later")
