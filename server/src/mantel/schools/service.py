from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from mantel.core.database import translate_constraint_errors
from mantel.core.errors import ConflictError, PermissionDeniedError
from mantel.schools.calendar import get_school_today, load_calendar
from mantel.schools.models import School
from mantel.schools.schemas import CalendarResponse, ClosureResponse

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
