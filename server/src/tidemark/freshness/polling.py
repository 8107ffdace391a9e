"""Reads a source when it is due, and backs off while it fails."""

from collections.abc import Awaitable, Callable

import structlog

from tidemark.core.clock import HOUR_MS, SECOND_MS
from tidemark.core.retry import Backoff
from tidemark.freshness import repository
from tidemark.runtime import Runtime
from tidemark.sources.documents.errors import SourceError

_BACKOFF = Backoff(first_delay_ms=15 * SECOND_MS, max_delay_ms=HOUR_MS)

logger = structlog.get_logger(__name__)


async def poll_source(
    runtime: Runtime, source_id: str, interval_ms: int, refresh: Callable[[], Awaitable[None]]
) -> None:
    """Run `refresh` at most once per `interval_ms` across all workers.

    An exception from `refresh` is logged and not raised, so one source never stops another.
    """
    async with runtime.sessions.begin() as session:
        failure_count = await repository.claim_attempt(
            session, source_id, runtime.clock.get_time_ms(), interval_ms
        )
    if failure_count is None:
        return
    try:
        await refresh()
    except SourceError as error:
        logger.warning("source failed", source_id=source_id, reason=str(error))
        delay_ms = _BACKOFF.compute_delay_ms(failure_count, error.retry_after_ms)
    except Exception:
        logger.exception("source refresh raised an unexpected error", source_id=source_id)
        delay_ms = _BACKOFF.compute_delay_ms(failure_count)
    else:
        async with runtime.sessions.begin() as session:
            await repository.record_success(session, source_id, runtime.clock.get_time_ms())
        return
    async with runtime.sessions.begin() as session:
        await repository.record_failure(session, source_id, runtime.clock.get_time_ms() + delay_ms)
