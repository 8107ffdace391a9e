"""The event log: one total order of everything that can cause an alert."""

from collections.abc import Iterable

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.core.clock import DAY_MS, MINUTE_MS, Clock
from tidemark.events.models import EventLogSealRow, EventRow
from tidemark.events.schemas import AlertableEvent

DISPATCH_TASK_NAME = "alerts.dispatch"
"""Enqueue this task after committing an append, so that delivery starts at once."""

MAX_EVENT_AGE_MS = 10 * MINUTE_MS
EVENT_RETENTION_MS = 7 * DAY_MS

_LAST_APPENDED_AT = select(func.max(EventRow.appended_at)).scalar_subquery()
_SEALED_UNTIL = select(EventLogSealRow.sealed_until).scalar_subquery()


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
    earliest_time = await session.scalar(select(func.greatest(_LAST_APPENDED_AT, _SEALED_UNTIL)))
    appended_at = max(clock.get_time_ms(), earliest_time or 0)
    sequences = await session.scalars(
        insert(EventRow).on_conflict_do_nothing().returning(EventRow.sequence),
        [
            {"key": event.key, "appended_at": appended_at, "payload": event.model_dump(mode="json")}
            for event in recent_events
        ],
    )
    return len(sequences.all())


async def seal_event_log(session: AsyncSession, clock: Clock) -> int:
    """Return a time near now that is after every stored event and not after any future one.

    Appends wait until the transaction ends, so keep it short.
    """
    await lock_event_log(session)
    sealed_until = func.greatest(clock.get_time_ms(), _LAST_APPENDED_AT + 1, _SEALED_UNTIL)
    result = await session.execute(
        insert(EventLogSealRow)
        .values(id=1, sealed_until=sealed_until)
        .on_conflict_do_update(index_elements=["id"], set_={"sealed_until": sealed_until})
        .returning(EventLogSealRow.sealed_until)
    )
    return result.scalar_one()


async def get_sealed_until(session: AsyncSession) -> int:
    return await session.scalar(select(_SEALED_UNTIL)) or 0


async def has_events_since(session: AsyncSession, start_at: int) -> bool:
    # The generic plan of a prepared EXISTS scans the whole table when no event matches.
    return bool(await session.scalar(select(start_at <= _LAST_APPENDED_AT)))


async def delete_events(session: AsyncSession, end_at: int) -> None:
    await session.execute(delete(EventRow).where(EventRow.appended_at < end_at))
