from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from mantel.core.models import Base, PrimaryKey


class TaskRow(Base):
    """A row that needs background work. The work is pending while `task_due_at` is not null."""

    __abstract__ = True

    id: Mapped[PrimaryKey] = mapped_column(sort_order=-1)
    task_due_at: Mapped[datetime | None]
    task_attempt_count: Mapped[int] = mapped_column(default=0)


def build_pending_task_index() -> Index:
    """Return the index that every `TaskRow` table lists in its `__table_args__`."""
    return Index(None, "task_due_at", postgresql_where=text("task_due_at IS NOT NULL"))


def get_task_name(model: type[TaskRow]) -> str:
    return f"mantel.process_{model.__tablename__}"
