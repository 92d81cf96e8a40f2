from alembic import context
from sqlalchemy import Connection

import mantel.app  # noqa: F401 - importing the routers registers every model on Base.metadata
from mantel.core.database import Database
from mantel.core.models import Base
from mantel.core.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


# `mantel migrate` passes its connection; the `alembic` executable does not.
if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with Database(load_settings(DatabaseSettings)).engine.begin() as connection:
        run_migrations(connection)
