"""Creates and drops the databases and Redis namespaces of development and tests."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

from tidemark.core.config import Settings
from tidemark.migrate import upgrade_database

DEFAULT_DATABASE_URL = "postgresql://localhost:5432/tidemark_dev"
DEFAULT_REDIS_URL = "redis://localhost:6379/0"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_redis_url() -> str:
    return os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def _connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    maintenance_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)


def create_database(database_url: str) -> None:
    """Create the database of `database_url` unless it exists."""
    name = make_url(database_url).database or ""
    with _connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(make_url(database_url).database or "")
    with _connect_to_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def delete_redis_namespace(redis_url: str, namespace: str) -> None:
    with Redis.from_url(redis_url) as client:
        if keys := list(client.scan_iter(f"{namespace}:*", count=1_000)):
            client.delete(*keys)


@contextmanager
def create_scratch_storage() -> Iterator[Settings]:
    """Yield the settings of a new migrated database and Redis namespace, then delete both."""
    name = f"tidemark_scratch_{uuid4().hex[:12]}"
    settings = Settings(
        database_url=replace_database_name(get_database_url(), name),
        redis_url=get_redis_url(),
        redis_namespace=name,
        sources_file=None,
    )
    create_database(settings.database_url)
    try:
        upgrade_database(settings.database_url)
        yield settings
    finally:
        drop_database(settings.database_url)
        delete_redis_namespace(settings.redis_url, name)
