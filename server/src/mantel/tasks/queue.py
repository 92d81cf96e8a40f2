import logging
from collections.abc import Sequence

from celery import Celery
from kombu.exceptions import OperationalError

from mantel.core.settings import Settings
from mantel.tasks.models import TaskRow, get_task_name

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 0.5


class TaskQueue:
    """Publishes Celery tasks without letting a Redis outage fail or stall a request."""

    def __init__(self, settings: Settings) -> None:
        self._celery = Celery(broker=settings.redis_url, set_as_current=False)
        self._celery.conf.update(
            task_publish_retry=False,
            broker_transport_options={
                "socket_timeout": PUBLISH_TIMEOUT_SECONDS,
                "socket_connect_timeout": PUBLISH_TIMEOUT_SECONDS,
                "max_retries": 0,
            },
        )

    def enqueue_tasks(self, rows: Sequence[TaskRow]) -> None:
        """Enqueue the tasks of committed `rows`. On failure, the periodic scan enqueues them."""
        try:
            for row in rows:
                self._celery.send_task(get_task_name(type(row)), args=(str(row.id),))
        except OperationalError:
            logger.warning("Broker unavailable: up to %d tasks stay pending", len(rows))
