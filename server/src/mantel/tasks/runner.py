"""Runs the task of a `TaskRow` at least once, with a lease and exponential backoff."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from mantel.core.services import Services
from mantel.tasks.models import TaskRow

INITIAL_RETRY_DELAY = timedelta(seconds=30)

RowT = TypeVar("RowT", bound=TaskRow)


@dataclass(frozen=True)
class TaskDefinition(Generic[RowT]):
    """`process_row` raises to request a retry. `mark_failed` runs when no attempt is left."""

    model: type[RowT]
    process_row: Callable[[Session, Services, RowT], None]
    max_attempts: int = 8
    mark_failed: Callable[[RowT], None] | None = None


def run_task(services: Services, task: TaskDefinition[RowT], row_id: UUID) -> None:
    """Process the row if it is due. A duplicate message finds it leased or done and returns."""
    model = task.model
    now = services.clock()
    with services.database.create_session() as session:
        row = session.scalar(
            select(model)
            .where(model.id == row_id, model.task_due_at <= now)
            .with_for_update(key_share=True)
        )
        if row is None:
            return

        if row.task_attempt_count < task.max_attempts:
            # The retry is scheduled before the attempt, so it also covers a killed worker.
            row.task_due_at = now + INITIAL_RETRY_DELAY * 2**row.task_attempt_count
            row.task_attempt_count += 1
            session.commit()
            task.process_row(session, services, row)
        elif task.mark_failed:
            task.mark_failed(row)

        session.execute(update(model).where(model.id == row_id).values(task_due_at=None))
        session.commit()


def list_due_row_ids(services: Services, task: TaskDefinition[RowT]) -> list[UUID]:
    with services.database.create_session() as session:
        return list(
            session.scalars(
                select(task.model.id)
                .where(task.model.task_due_at <= services.clock())
                .order_by(task.model.task_due_at)
            )
        )
