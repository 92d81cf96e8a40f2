"""A second API instance on a real port, and a Socket.IO client for it."""

import queue
import socket
import threading
from contextlib import contextmanager, suppress
from uuid import uuid4

import jwt
import socketio
import uvicorn

from mantel.app import create_app
from mantel.core.services import build_services

TIMEOUT_SECONDS = 10
SENTINEL_RETRY_SECONDS = 0.25


@contextmanager
def run_live_server(services):
    live_services = build_services(services.settings, services.push_gateway, services.clock)
    server = uvicorn.Server(uvicorn.Config(create_app(live_services), log_config=None))
    with socket.create_server(("127.0.0.1", 0), backlog=512) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        yield url
        server.should_exit = True
        thread.join(TIMEOUT_SECONDS)


class SocketClient:
    def __init__(self, url, token, services):
        self._token = token
        self._services = services
        self._events = queue.Queue()
        self.client = socketio.Client(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda name, payload: self._events.put((name, payload)))
        self.client.connect(url, auth={"token": token}, transports=["websocket"], wait_timeout=3)
        self.drain_events()

    def drain_events(self):
        """Return every event emitted to this socket since the last call.

        Events arrive in order, so none is outstanding once a later sentinel event has arrived.
        The sentinel is repeated because the server subscribes to Redis in the background.
        """
        session_id = jwt.decode(self._token, options={"verify_signature": False})["sid"]
        sentinel = ("sentinel", {"id": uuid4().hex})
        events = []
        for _ in range(int(TIMEOUT_SECONDS / SENTINEL_RETRY_SECONDS)):
            self._services.realtime.emit_event(*sentinel, [session_id])
            with suppress(queue.Empty):
                while (event := self._events.get(timeout=SENTINEL_RETRY_SECONDS)) != sentinel:
                    events.append(event)
                return [(name, payload) for name, payload in events if name != "sentinel"]
        raise TimeoutError(f"No sentinel event within {TIMEOUT_SECONDS} seconds")

    def drain_payloads(self, event_name):
        return [payload for name, payload in self.drain_events() if name == event_name]

    def close(self):
        self.client.disconnect()
