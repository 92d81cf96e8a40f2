from dataclasses import dataclass

from mantel.core.clock import Clock, get_system_time
from mantel.core.database import Database
from mantel.core.settings import Settings
from mantel.push.gateway import PushGateway
from mantel.realtime.publisher import RealtimePublisher
from mantel.tasks.queue import TaskQueue


@dataclass(frozen=True)
class Services:
    """The process's connections to the outside, built once by its entry point."""

    settings: Settings
    clock: Clock
    database: Database
    realtime: RealtimePublisher
    task_queue: TaskQueue
    push_gateway: PushGateway


def build_services(
    settings: Settings, push_gateway: PushGateway, clock: Clock = get_system_time
) -> Services:
    return Services(
        settings=settings,
        clock=clock,
        database=Database(settings),
        realtime=RealtimePublisher(settings.redis_url, settings.socket_channel),
        task_queue=TaskQueue(settings),
        push_gateway=push_gateway,
    )
