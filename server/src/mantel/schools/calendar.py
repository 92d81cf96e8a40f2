"""Which dates are school days, and which date is today."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import islice
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from mantel.core.dates import list_dates
from mantel.schools.models import Closure, School

MAX_LOOKBACK_DAYS = 366


@dataclass(frozen=True)
class SchoolCalendar:
    open_weekdays: Collection[int]
    closures: Sequence[Closure]

    def is_school_day(self, day: date) -> bool:
        return day.isoweekday() in self.open_weekdays and not any(
            closure.start_date <= day <= closure.end_date for closure in self.closures
        )

    def list_school_days(self, start_date: date, end_date: date) -> list[date]:
        return [day for day in list_dates(start_date, end_date) if self.is_school_day(day)]

    def list_previous_school_days(self, day: date, count: int) -> list[date]:
        """Return up to `count` school days before `day`, latest first."""
        earlier_dates = (day - timedelta(days=offset) for offset in range(1, MAX_LOOKBACK_DAYS))
        return list(islice(filter(self.is_school_day, earlier_dates), count))


def load_calendar(session: Session, school: School) -> SchoolCalendar:
    closures = session.scalars(
        select(Closure).where(Closure.school_id == school.id).order_by(Closure.start_date)
    ).all()
    return SchoolCalendar(school.open_weekdays, closures)


def get_school_today(school: School, now: datetime) -> date:
    return now.astimezone(ZoneInfo(school.timezone)).date()
