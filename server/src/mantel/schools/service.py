from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from mantel.core.database import translate_constraint_errors
from mantel.core.errors import ConflictError, NotFoundError, PermissionDeniedError
from mantel.schools.calendar import get_school_today, load_calendar
from mantel.schools.models import School
from mantel.schools.schemas import CalendarResponse, ClosureResponse, SchoolUpdate

CALENDAR_PAST_RANGE = timedelta(days=731)
CALENDAR_FUTURE_RANGE = timedelta(days=366)


def add_school(session: Session, name: str, code: str, timezone: str) -> School:
    """Insert an enrolled school. The caller commits."""
    school = School(name=name, code=code, timezone=timezone)
    session.add(school)
    code_taken = ConflictError("school_code_taken", f"A school with code {code} already exists")
    with translate_constraint_errors({"uq_schools_code": code_taken}):
        session.flush()
    return school


def list_schools(session: Session) -> list[School]:
    return list(session.scalars(select(School).order_by(School.code)))


def get_school_by_code(session: Session, code: str) -> School:
    school = session.scalar(select(School).where(School.code == code))
    if school is None:
        raise NotFoundError("School", code)
    return school


def lock_school(session: Session, school_id: UUID) -> None:
    """Serialize the school's check-then-write operations until the transaction ends.

    The lock is FOR NO KEY UPDATE, which blocks neither reads nor inserts that refer to the school.
    """
    session.execute(select(School.id).where(School.id == school_id).with_for_update(key_share=True))


def update_school(session: Session, school: School, request: SchoolUpdate) -> None:
    school.open_weekdays = sorted(request.open_weekdays)
    session.commit()


def require_enrolled_school(school: School) -> None:
    if not school.enrolled:
        raise PermissionDeniedError("school_not_enrolled", "The school has enrolled=false")


def get_calendar(session: Session, school: School, now: datetime) -> CalendarResponse:
    calendar = load_calendar(session, school)
    today = get_school_today(school, now)
    start_date = today - CALENDAR_PAST_RANGE
    end_date = today + CALENDAR_FUTURE_RANGE
    return CalendarResponse(
        start_date=start_date,
        end_date=end_date,
        school_days=calendar.list_school_days(start_date, end_date),
        open_weekdays=school.open_weekdays,
        closures=[ClosureResponse.model_validate(closure) for closure in calendar.closures],
    )
