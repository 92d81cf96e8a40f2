import re
from datetime import date
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from mantel.core.schemas import Code, DateRange, Name, Schema


def validate_school_code(code: str) -> str:
    if not re.fullmatch(r"[A-Z0-9]{6}", code):
        raise ValueError("expected 6 letters or digits")
    return code


def validate_timezone(timezone: str) -> str:
    if timezone not in available_timezones():
        raise ValueError("expected an IANA time zone name, such as Europe/Madrid")
    return timezone


SchoolCode = Annotated[Code, AfterValidator(validate_school_code)]
TimezoneName = Annotated[str, AfterValidator(validate_timezone)]


class SchoolResponse(Schema):
    id: UUID
    name: str
    enrolled: bool
    timezone: str


class AdminSchoolResponse(SchoolResponse):
    code: str


class SchoolUpdate(Schema):
    """`openWeekdays` holds ISO weekdays: 1 is Monday and 7 is Sunday."""

    open_weekdays: Annotated[set[Annotated[int, Field(ge=1, le=7)]], Field(min_length=1)]


class ClosureRequest(DateRange):
    name: Name


class ClosureResponse(Schema):
    id: UUID
    name: str
    start_date: date
    end_date: date


class CalendarResponse(Schema):
    """`schoolDays` lists, in order, every school day from `startDate` to `endDate`."""

    start_date: date
    end_date: date
    school_days: list[date]
    open_weekdays: list[int]
    closures: list[ClosureResponse]
