"""Elects the active ingest process with a PostgreSQL advisory lock."""

import asyncio
from contextlib import suppress

import structlog
from sqlalchemy import func, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

_LOCK_NAME = "ingest"
_CHECK_TIMEOUT_SECONDS = 8
# PostgreSQL ends the session of a holder that is frozen or cut off, which frees the lock.
_IDLE_SESSION_TIMEOUT = "10s"
# After an outage, the process that kept streaming reacquires the lock before a standby retries.
_STANDBY_CHECKS_SKIPPED_AFTER_ERROR = 5

logger = structlog.get_logger(__name__)


class LeaderLock:
    def __init__(self, engine: AsyncEngine, check_interval_seconds: float = 1) -> None:
        self._engine = engine.execution_options(isolation_level="AUTOCOMMIT")
        self._check_interval_seconds = check_interval_seconds
        self._connection: AsyncConnection | None = None

    async def acquire(self) -> None:
        while not (is_held := await self.try_acquire()):
            check_count = _STANDBY_CHECKS_SKIPPED_AFTER_ERROR if is_held is None else 1
            await asyncio.sleep(check_count * self._check_interval_seconds)

    async def wait_until_lost(self) -> None:
        """Return once another process holds the lock.

        While PostgreSQL is unreachable no process can take it, so the caller keeps streaming.
        """
        while await self.try_acquire() is not False:  # noqa: ASYNC110
            await asyncio.sleep(self._check_interval_seconds)

    async def release(self) -> None:
        connection, self._connection = self._connection, None
        if connection is not None:
            # The lock belongs to the session, so the connection must not return to the pool.
            with suppress(SQLAlchemyError):
                await connection.invalidate()
                await connection.close()

    async def try_acquire(self) -> bool | None:
        """Take or confirm the lock. Return None if PostgreSQL is unreachable."""
        try:
            async with asyncio.timeout(_CHECK_TIMEOUT_SECONDS):
                if self._connection is None:
                    self._connection = await self._engine.connect()
                    setting = func.set_config("idle_session_timeout", _IDLE_SESSION_TIMEOUT, False)
                    await self._connection.execute(select(setting))
                lock = func.pg_try_advisory_lock(func.hashtext(_LOCK_NAME))
                return bool(await self._connection.scalar(select(lock)))
        except (SQLAlchemyError, TimeoutError) as error:
            logger.warning("ingest lock was not checked", error_type=type(error).__name__)
            await self.release()
            return None
