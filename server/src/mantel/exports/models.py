from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from mantel.tasks.models import TaskRow, build_pending_task_index


class ExportStatus(StrEnum):
    PENDING = "pending"
    COMPLETED = "completed"
    FAILED = "failed"


class ExportRun(TaskRow):
    """Its task builds `content`, which never changes afterwards."""

    __tablename__ = "export_runs"
    __table_args__ = (Index(None, "school_id", "created_at", "id"), build_pending_task_index())

    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    month: Mapped[str]
    # Both are null for the whole school.
    classroom_id: Mapped[UUID | None] = mapped_column(ForeignKey("classrooms.id"))
    classroom_name: Mapped[str | None]
    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.PENDING)
    row_count: Mapped[int]
    file_name: Mapped[str]
    content: Mapped[bytes | None] = mapped_column(deferred=True)
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]

    @property
    def scope(self) -> str:
        return "classroom" if self.classroom_id else "school"
