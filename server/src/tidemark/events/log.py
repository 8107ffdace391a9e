"""The event log: one total order of everything that can cause an alert."""

from collections.abc import Iterable

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.core.clock import MINUTE_MS, Clock
from tidemark.events.models import EventRow
from tidemark.events.schemas import AlertableEvent

DISPATCH_TASK_NAME = "alerts.dispatch"
"""Enqueue this task after committing an append, so that delivery starts at once."""

MAX_EVENT_AGE_MS = 10 * MINUTE_MS


async def lock_event_log(session: AsyncSession) -> None:
    """Block other appends until the transaction ends, so sequences commit in order."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(EventRow.__tablename__))))


async def append_events(
    session: AsyncSession, events: Iterable[AlertableEvent], clock: Clock
) -> int:
    """Append the events that are new and recent; return their count.

    Call it last in the transaction that stores the events' own rows.
    """
    oldest_time = clock.get_time_ms() - MAX_EVENT_AGE_MS
    recent_events = [event for event in events if event.time >= oldest_time]
    if not recent_events:
        return 0
    await lock_event_log(session)
    # Append times never decrease, even when the clocks of two machines differ.
    last_appended_at = await session.scalar(select(func.max(EventRow.appended_at)))
    appended_at = max(clock.get_time_ms(), last_appended_at or 0)
    sequences = await session.scalars(
        insert(EventRow).on_conflict_do_nothing().returning(EventRow.sequence),
        [
            {"key": event.key, "appended_at": appended_at, "payload": event.model_dump(mode="json")}
            for event in recent_events
        ],
    )
    return len(sequences.all())
