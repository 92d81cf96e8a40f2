import datetime as dt
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, computed_field

from mantel.attendance.models import AttendanceState
from mantel.core.schemas import DateRange, ErrorResponse, Schema

MAX_BATCH_SIZE = 500


class AttendanceFilter(DateRange):
    """`classroomId` or `studentId` is required, unless the range is a single date."""

    classroom_id: UUID | None = None
    student_id: UUID | None = None


class AttendanceResponse(Schema):
    student_id: UUID
    student_name: str
    classroom_id: UUID
    date: dt.date
    state: AttendanceState
    recorded_by: UUID | None
    updated_at: dt.datetime

    @computed_field
    def id(self) -> str:
        return f"{self.student_id}_{self.date}"


class AttendanceList(Schema):
    items: list[AttendanceResponse]


class AttendanceWrite(Schema):
    student_id: UUID
    date: dt.date
    state: AttendanceState
    updated_at: AwareDatetime

    @property
    def key(self) -> tuple[UUID, dt.date]:
        return self.student_id, self.date


class AttendanceBatchRequest(Schema):
    records: Annotated[list[AttendanceWrite], Field(max_length=MAX_BATCH_SIZE)]


class WriteStatus(StrEnum):
    APPLIED = "applied"
    SUPERSEDED = "superseded"
    REJECTED = "rejected"


class RejectionCode(StrEnum):
    STUDENT_NOT_FOUND = "student_not_found"
    CLASSROOM_NOT_ASSIGNED = "classroom_not_assigned"
    NOT_DINING_ENROLLED = "not_dining_enrolled"
    FUTURE_DATE = "future_date"
    NOT_SCHOOL_DAY = "not_school_day"
    OUTSIDE_ATTENDANCE_WINDOW = "outside_attendance_window"
    INVALID_TIMESTAMP = "invalid_timestamp"


class AttendanceResult(Schema):
    """A rejected record has a `code`. Any other has the stored `state` and `updatedAt`."""

    student_id: UUID
    date: dt.date
    status: WriteStatus
    code: RejectionCode | None = None
    state: AttendanceState | None = None
    updated_at: dt.datetime | None = None


class AttendanceBatchResponse(Schema):
    results: list[AttendanceResult]
    server_time: dt.datetime


class AttendanceRejectedResponse(ErrorResponse):
    """`results` and `serverTime` are present when `code` is `attendance_rejected`."""

    results: list[AttendanceResult] | None = None
    server_time: dt.datetime | None = None
