import time
from collections.abc import Collection, Mapping
from uuid import UUID

import socketio

PUBLISH_TIMEOUT_SECONDS = 0.25
# After a timeout, events are dropped for this long, so that a batch waits for Redis only once.
SUSPENSION_SECONDS = 2


def get_session_room(auth_session_id: UUID) -> str:
    return f"session:{auth_session_id}"


class RealtimePublisher:
    """Emits Socket.IO events to the sockets of every API process, through Redis.

    A socket is only in the room of its auth session, and callers select the sessions from the
    database for each event. Access therefore never depends on a room update, which a Redis
    outage would lose. During an outage events are dropped; the app refetches to catch up.
    """

    def __init__(self, redis_url: str, channel: str) -> None:
        self._suspended_until = 0.0
        self._manager = socketio.RedisManager(
            redis_url,
            channel=channel,
            write_only=True,
            redis_options={
                "socket_timeout": PUBLISH_TIMEOUT_SECONDS,
                "socket_connect_timeout": PUBLISH_TIMEOUT_SECONDS,
            },
        )

    def emit_event(
        self, event_name: str, payload: Mapping[str, object], auth_session_ids: Collection[UUID]
    ) -> None:
        # python-socketio broadcasts to every client of every school when `to` is empty.
        if not auth_session_ids:
            return
        start_time = time.monotonic()
        if start_time < self._suspended_until:
            return
        rooms = [get_session_room(auth_session_id) for auth_session_id in auth_session_ids]
        self._manager.emit(event_name, payload, to=rooms)
        # The manager tries twice and logs a failure without raising, so only its duration shows it.
        if time.monotonic() - start_time >= 2 * PUBLISH_TIMEOUT_SECONDS:
            self._suspended_until = time.monotonic() + SUSPENSION_SECONDS
