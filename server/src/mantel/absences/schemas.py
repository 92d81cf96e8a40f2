import datetime as dt
from uuid import UUID

from mantel.core.schemas import DateRange, Schema


class StudentDateRange(DateRange):
    student_id: UUID


class AbsenceResponse(Schema):
    student_id: UUID
    date: dt.date


class AbsenceList(Schema):
    items: list[AbsenceResponse]
