"""The ingest process."""

import asyncio

import structlog
from sqlalchemy.exc import OperationalError

from tidemark.core.database import set_idle_transaction_timeout
from tidemark.ingest.feed import Feed, load_stored_state
from tidemark.ingest.leadership import LeaderLock
from tidemark.ingest.writers import Writers, open_writers
from tidemark.runtime import Runtime
from tidemark.sources.exchange.config import ExchangeConfig

# A frozen process loses the locks of its transactions before a standby takes over.
_IDLE_TRANSACTION_TIMEOUT_SECONDS = 8

logger = structlog.get_logger(__name__)


async def run_ingest(runtime: Runtime) -> None:
    """Alternate between standby and active until cancelled, then drain the buffers."""
    config = runtime.sources.exchange
    if config is None:
        logger.warning("ingest is idle: SOURCES_FILE configures no exchange")
        await asyncio.Event().wait()
        return
    set_idle_transaction_timeout(runtime.engine, _IDLE_TRANSACTION_TIMEOUT_SECONDS)
    lock = LeaderLock(runtime.engine)
    try:
        # The writers outlive each active period, so losing the lock loses no buffered record.
        async with open_writers(runtime) as writers:
            while True:
                logger.info("ingest is waiting for the lock")
                await lock.acquire()
                await _run_active_period(runtime, config, writers, lock)
    finally:
        await lock.release()


async def _run_active_period(
    runtime: Runtime, config: ExchangeConfig, writers: Writers, lock: LeaderLock
) -> None:
    try:
        state = await load_stored_state(runtime)
        await writers.republish_recent_records()
    except OperationalError as error:
        logger.warning("stored state was not loaded", reason=str(error.orig))
        return
    logger.info("ingest is active")
    async with asyncio.TaskGroup() as tasks:
        feed_task = tasks.create_task(Feed(runtime, config, writers, state).run())
        await lock.wait_until_lost()
        feed_task.cancel()
