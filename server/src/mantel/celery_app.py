from typing import Any
from uuid import UUID

from celery import Celery

from mantel.auth.tasks import MAIL_RESET_CODE_TASK, delete_expired_auth_rows
from mantel.core.services import Services
from mantel.exports.tasks import BUILD_EXPORT_TASK
from mantel.notices.tasks import PUSH_NOTICE_TASK
from mantel.staff.tasks import MAIL_INVITATION_TASK
from mantel.tasks.models import get_task_name
from mantel.tasks.runner import TaskDefinition, list_due_row_ids, run_task

SCAN_INTERVAL_SECONDS = 10
CLEANUP_INTERVAL_SECONDS = 3600

TASKS: list[TaskDefinition[Any]] = [
    PUSH_NOTICE_TASK,
    MAIL_INVITATION_TASK,
    MAIL_RESET_CODE_TASK,
    BUILD_EXPORT_TASK,
]


def create_celery_app(services: Services) -> Celery:
    celery = Celery("mantel", broker=services.settings.redis_url)
    celery.conf.update(
        task_ignore_result=True,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # The in-memory scheduler needs no state file: the periodic tasks only have intervals.
        beat_scheduler="celery.beat:Scheduler",
    )
    for task in TASKS:
        register_task(celery, services, task)

    @celery.task(name="mantel.enqueue_due_tasks", shared=False)
    def enqueue_due_tasks() -> None:
        for task in TASKS:
            for row_id in list_due_row_ids(services, task):
                celery.send_task(get_task_name(task.model), args=(str(row_id),))

    @celery.task(name="mantel.delete_expired_rows", shared=False)
    def delete_expired_rows() -> None:
        delete_expired_auth_rows(services)

    celery.add_periodic_task(CLEANUP_INTERVAL_SECONDS, delete_expired_rows.s())
    celery.add_periodic_task(
        SCAN_INTERVAL_SECONDS, enqueue_due_tasks.s(), expires=SCAN_INTERVAL_SECONDS
    )
    return celery


def register_task(celery: Celery, services: Services, task: TaskDefinition[Any]) -> None:
    @celery.task(name=get_task_name(task.model), shared=False)
    def process_row(row_id: str) -> None:
        run_task(services, task, UUID(row_id))
