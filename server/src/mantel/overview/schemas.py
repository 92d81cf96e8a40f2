from datetime import datetime

from mantel.core.schemas import Schema


class OverviewResponse(Schema):
    """The figures on the admin's Home. The menu counts are for the current month."""

    student_count: int
    diner_count: int
    classroom_count: int
    staff_count: int
    invitation_count: int
    published_day_count: int
    draft_day_count: int
    last_notice_sent_at: datetime | None
    last_exported_month: str | None
