"""Start-up checks, each of which fails with one line that names the setting."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from redis import Redis, RedisError
from sqlalchemy import NullPool, create_engine
from sqlalchemy.exc import OperationalError

from tidemark.core.database import CONNECT_TIMEOUT_SECONDS, build_driver_url
from tidemark.core.errors import ConfigurationError
from tidemark.migrate import build_alembic_config


@contextmanager
def report_unreachable_database() -> Iterator[None]:
    try:
        yield
    except (OperationalError, psycopg.OperationalError) as error:
        cause = str(error.__cause__ or error).splitlines()[0]
        raise ConfigurationError(f"DATABASE_URL: cannot reach PostgreSQL: {cause}") from None


def check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS) as client:
            client.ping()
    except (RedisError, ValueError) as error:
        raise ConfigurationError(f"REDIS_URL: cannot reach Redis: {error}") from None


def check_database(database_url: str) -> None:
    engine = create_engine(
        build_driver_url(database_url),
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    with report_unreachable_database(), engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    head = ScriptDirectory.from_config(build_alembic_config(database_url)).get_current_head()
    if revision != head:
        raise ConfigurationError(
            f"DATABASE_URL: the schema is at revision {revision}, and this version needs {head}: "
            "run `tidemark migrate`"
        )
