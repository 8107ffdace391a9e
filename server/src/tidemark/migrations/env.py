"""The Alembic environment. `tidemark.migrate` passes the address; `alembic` reads DATABASE_URL."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

from tidemark.core.database import build_driver_url
from tidemark.tables import metadata

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(build_driver_url(database_url), poolclass=NullPool).begin() as connection:
    # Two processes that migrate at once run one after the other.
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("alembic_version"))))
    context.configure(connection=connection, target_metadata=metadata, compare_server_default=True)
    context.run_migrations()
