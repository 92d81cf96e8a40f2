"""Checks the local PostgreSQL and Redis servers and prepares a database on them."""

from collections.abc import Iterator
from contextlib import contextmanager

import redis
from sqlalchemy import Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

from mantel.core.database import build_engine_url, describe_unreachable_database
from mantel.core.settings import Settings
from mantel.migrations.runner import upgrade_database


@contextmanager
def connect_to_server(database_url: str) -> Iterator[Connection]:
    engine = create_engine(
        build_engine_url(database_url).set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 3},
    )
    try:
        connection = engine.connect()
    except OperationalError:
        raise SystemExit(describe_unreachable_database(database_url)) from None
    with connection:
        yield connection


def drop_database(settings: Settings) -> None:
    with connect_to_server(settings.database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(settings.database_name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def prepare_database(settings: Settings) -> None:
    """Create the database if it is missing and migrate it."""
    with connect_to_server(settings.database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(settings.database_name)
        exists_query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(exists_query, {"name": settings.database_name}):
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )

    engine = create_engine(build_engine_url(settings.database_url), poolclass=NullPool)
    with engine.begin() as connection:
        upgrade_database(connection)


def check_redis(settings: Settings) -> None:
    try:
        with redis.Redis.from_url(settings.redis_url, socket_timeout=3) as client:
            client.ping()
    except redis.RedisError:
        message = f"Cannot connect to Redis at REDIS_URL={make_url(settings.redis_url)}"
        raise SystemExit(message) from None
