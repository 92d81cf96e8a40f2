"""Who may write which attendance record, and when."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from functools import cached_property
from uuid import UUID

from mantel.attendance.schemas import AttendanceWrite, RejectionCode
from mantel.auth.models import Role
from mantel.schools.calendar import SchoolCalendar
from mantel.students.models import Student

MONITOR_PREVIOUS_DAY_COUNT = 2
MAX_CLOCK_SKEW = timedelta(seconds=60)
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class WritePolicy:
    role: Role
    assigned_classroom_ids: Collection[UUID]
    calendar: SchoolCalendar
    today: date
    now: datetime

    @cached_property
    def monitor_dates(self) -> list[date]:
        previous_days = self.calendar.list_previous_school_days(
            self.today, MONITOR_PREVIOUS_DAY_COUNT
        )
        return [self.today, *previous_days]

    def find_rejection(
        self, record: AttendanceWrite, student: Student | None
    ) -> RejectionCode | None:
        is_monitor = self.role is Role.MONITOR
        if student is None:
            return RejectionCode.STUDENT_NOT_FOUND
        if is_monitor and student.classroom_id not in self.assigned_classroom_ids:
            return RejectionCode.CLASSROOM_NOT_ASSIGNED
        if not student.dining_enrolled:
            return RejectionCode.NOT_DINING_ENROLLED
        if record.date > self.today:
            return RejectionCode.FUTURE_DATE
        if not self.calendar.is_school_day(record.date):
            return RejectionCode.NOT_SCHOOL_DAY
        if is_monitor and record.date not in self.monitor_dates:
            return RejectionCode.OUTSIDE_ATTENDANCE_WINDOW
        if not MIN_TIMESTAMP <= record.updated_at <= self.now + MAX_CLOCK_SKEW:
            return RejectionCode.INVALID_TIMESTAMP
        return None
