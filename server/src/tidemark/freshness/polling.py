"""Reads a source when it is due, and backs off while it fails."""

from collections.abc import Awaitable, Callable

import structlog

from tidemark.core.clock import HOUR_MS, SECOND_MS
from tidemark.freshness import repository
from tidemark.runtime import Runtime
from tidemark.sources.documents.errors import SourceError

_FIRST_RETRY_DELAY_MS = 15 * SECOND_MS
_MAX_RETRY_DELAY_MS = HOUR_MS

logger = structlog.get_logger(__name__)


def compute_retry_delay_ms(previous_failure_count: int, retry_after_ms: int = 0) -> int:
    backoff_ms = min(_FIRST_RETRY_DELAY_MS << previous_failure_count, _MAX_RETRY_DELAY_MS)
    return max(backoff_ms, retry_after_ms)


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
        delay_ms = compute_retry_delay_ms(failure_count, error.retry_after_ms)
    except Exception:
        logger.exception("source refresh raised an unexpected error", source_id=source_id)
        delay_ms = compute_retry_delay_ms(failure_count)
    else:
        async with runtime.sessions.begin() as session:
            await repository.record_success(session, source_id, runtime.clock.get_time_ms())
        return
    async with runtime.sessions.begin() as session:
        await repository.record_failure(session, source_id, runtime.clock.get_time_ms() + delay_ms)
