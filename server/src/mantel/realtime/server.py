import anyio
import socketio
from sqlalchemy.exc import OperationalError

from mantel.auth.sessions import authenticate_token
from mantel.core.errors import DomainError
from mantel.core.services import Services
from mantel.realtime.publisher import get_session_room

# Clients send nothing but the handshake.
MAX_CLIENT_MESSAGE_BYTES = 4096


def create_socket_server(services: Services) -> socketio.AsyncServer:
    settings = services.settings
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=socketio.AsyncRedisManager(
            settings.redis_url,
            channel=settings.socket_channel,
            redis_options={"socket_timeout": None, "socket_keepalive": True},
        ),
        # Long polling would need sticky sessions at the load balancer.
        transports=["websocket"],
        # The credential is a bearer token, not a cookie, so the Origin header grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
    )

    async def handle_connect(socket_id: str, _environ: object, auth: object = None) -> None:
        token = str(auth.get("token", "")) if isinstance(auth, dict) else ""
        try:
            async with services.database.acquire_session() as session:
                auth_session = await anyio.to_thread.run_sync(
                    authenticate_token, session, services, token
                )
        except DomainError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from None
        except OperationalError:
            # Without a refusal, the client would wait for the handshake and never retry.
            raise socketio.exceptions.ConnectionRefusedError("service_unavailable") from None
        await server.enter_room(socket_id, get_session_room(auth_session.id))

    server.on("connect", handle_connect)
    return server


async def stop_socket_server(server: socketio.AsyncServer) -> None:
    await server.shutdown()
    # `shutdown` leaves the manager's Redis subscription open. It starts with the first client.
    if server.manager_initialized:
        server.manager.thread.cancel()
        await server.manager.redis.aclose()
