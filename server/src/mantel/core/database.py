from collections.abc import AsyncIterator, Iterator, Mapping
from contextlib import asynccontextmanager, contextmanager
from typing import cast

import anyio
import psycopg
from pydantic_core import from_json
from sqlalchemy import URL, create_engine, make_url
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session, sessionmaker

from mantel.core.errors import DomainError
from mantel.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 2
UNACKNOWLEDGED_DATA_TIMEOUT_MS = 5000


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def describe_unreachable_database(database_url: str) -> str:
    return f"Cannot connect to PostgreSQL at DATABASE_URL={make_url(database_url)}"


class Database:
    """The connection pool of one process."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_engine(
            build_engine_url(settings.database_url),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_pre_ping=True,
            json_deserializer=from_json,
            # Parameters hold codes and notice text, which must stay out of logged exceptions.
            hide_parameters=True,
            connect_args={
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                "tcp_user_timeout": UNACKNOWLEDGED_DATA_TIMEOUT_MS,
                "options": "-c timezone=UTC",
            },
        )
        self.create_session = sessionmaker(self.engine, expire_on_commit=False)
        self._semaphore = anyio.Semaphore(settings.database_pool_size)
        self.slow_request_semaphore = anyio.Semaphore(max(1, settings.database_pool_size // 2))

    @asynccontextmanager
    async def acquire_session(self) -> AsyncIterator[Session]:
        """Wait on the event loop until a connection is free, then yield a session.

        Waiting in a worker thread instead would deadlock: every thread would wait for a
        connection while the requests that hold the connections wait for a thread.
        """
        async with self._semaphore:
            session = self.create_session()
            is_successful = False
            try:
                yield session
                is_successful = True
            finally:
                with anyio.CancelScope(shield=True):
                    await anyio.to_thread.run_sync(close_session, session, is_successful)


def close_session(session: Session, is_successful: bool) -> None:
    with session:
        # A read ends in COMMIT too, because psycopg drops its prepared statements on ROLLBACK.
        if is_successful:
            session.commit()


def release_connection(session: Session) -> None:
    """End a read transaction before slow work. Loaded objects stay usable."""
    session.commit()


@contextmanager
def translate_constraint_errors(errors_by_constraint: Mapping[str, DomainError]) -> Iterator[None]:
    """Raise the domain error of the named constraint that the block violates."""
    try:
        yield
    except IntegrityError as error:
        constraint_name = cast(psycopg.Error, error.orig).diag.constraint_name or ""
        if constraint_name in errors_by_constraint:
            raise errors_by_constraint[constraint_name] from None
        raise
