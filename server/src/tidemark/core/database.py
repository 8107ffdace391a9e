"""The PostgreSQL engine and the base class of all tables."""

import asyncio
from decimal import Decimal
from typing import Any, ClassVar

from psycopg import AsyncConnection, OperationalError
from sqlalchemy import URL, BigInteger, Double, MetaData, Numeric, Text, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 5
IDLE_TRANSACTION_SETTING = "idle_in_transaction_session_timeout"

_RESPONSE_TIMEOUT_SECONDS = 30
# Longer than a batch of pushes, whose rows stay locked while it is sent.
_IDLE_TRANSACTION_TIMEOUT_SECONDS = 60


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[type, Any]] = {
        int: BigInteger,
        float: Double,
        str: Text,
        Decimal: Numeric,
    }


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class _BoundedConnection(AsyncConnection[Any]):
    """Fails a call that PostgreSQL does not answer, so the pool replaces half-open connections."""

    response_timeout_seconds: float | None = None

    async def wait(self, *arguments: Any, **options: Any) -> Any:
        try:
            async with asyncio.timeout(self.response_timeout_seconds):
                return await super().wait(*arguments, **options)
        except TimeoutError:
            await self.close()
            raise OperationalError(
                f"PostgreSQL did not answer within {self.response_timeout_seconds} s"
            ) from None


def create_database_engine(
    database_url: str, response_timeout_seconds: float | None = _RESPONSE_TIMEOUT_SECONDS
) -> AsyncEngine:
    async def connect(*arguments: Any, **options: Any) -> _BoundedConnection:
        connection = await _BoundedConnection.connect(*arguments, **options)
        connection.response_timeout_seconds = response_timeout_seconds
        return connection

    engine = create_async_engine(
        build_driver_url(database_url),
        pool_size=5,
        max_overflow=5,
        pool_pre_ping=True,
        # Parameters include push tokens, which must not reach a logged exception.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "async_creator_fn": connect},
    )
    set_idle_transaction_timeout(engine, _IDLE_TRANSACTION_TIMEOUT_SECONDS)
    return engine


def set_idle_transaction_timeout(engine: AsyncEngine, timeout_seconds: float) -> None:
    """Have PostgreSQL release the locks of a process that is frozen or cut off in a transaction.

    It applies to the connections that `engine` opens from now on.
    """

    @event.listens_for(engine.sync_engine, "connect")
    def configure_session(connection: DBAPIConnection, _: object) -> None:
        connection.cursor().execute(f"SET {IDLE_TRANSACTION_SETTING} = '{timeout_seconds}s'")
        connection.commit()
