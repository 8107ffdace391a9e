"""Reads the event log through a per-process cache, so that each event is parsed once."""

import asyncio
from bisect import bisect_left
from collections.abc import Sequence
from dataclasses import dataclass, field
from operator import attrgetter

from pydantic import TypeAdapter
from sqlalchemy import Text, cast, select
from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.core.clock import HOUR_MS
from tidemark.events.models import EventRow
from tidemark.events.schemas import AlertableEvent

SEGMENT_MS = 4 * HOUR_MS
"""The log is read in clock-aligned segments of this duration."""

_PAGE_SIZE = 1_000
_EVENT_ADAPTER: TypeAdapter[AlertableEvent] = TypeAdapter(AlertableEvent)


@dataclass(frozen=True, slots=True)
class LoggedEvent:
    appended_at: int
    event: AlertableEvent


def get_segment_start(time: int) -> int:
    return time - time % SEGMENT_MS


def find_event_index(events: Sequence[LoggedEvent], time: int) -> int:
    """Return the index of the first event appended at or after `time`."""
    return bisect_left(events, time, key=attrgetter("appended_at"))


@dataclass
class _Segment:
    events: list[LoggedEvent] = field(default_factory=list)
    last_sequence: int = 0
    is_complete: bool = False
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)


class EventReader:
    def __init__(self) -> None:
        self._segments: dict[int, _Segment] = {}

    async def read_segment(
        self, session: AsyncSession, segment_start: int, sealed_until: int
    ) -> Sequence[LoggedEvent]:
        """Return a segment's events in log order. `sealed_until` is a committed seal."""
        segment = self._segments.setdefault(segment_start, _Segment())
        async with segment.lock:
            if not segment.is_complete:
                while await _load_page(session, segment, segment_start) == _PAGE_SIZE:
                    pass
                segment.is_complete = segment_start + SEGMENT_MS <= sealed_until
            return segment.events if segment.is_complete else segment.events.copy()

    def evict_segments(self, end_at: int) -> None:
        """Drop the segments that end at or before `end_at`."""
        for start in [start for start in self._segments if start + SEGMENT_MS <= end_at]:
            del self._segments[start]


async def _load_page(session: AsyncSession, segment: _Segment, segment_start: int) -> int:
    start_at = segment.events[-1].appended_at if segment.events else segment_start
    result = await session.execute(
        select(EventRow.sequence, EventRow.appended_at, cast(EventRow.payload, Text))
        .where(
            EventRow.appended_at >= start_at,
            EventRow.appended_at < segment_start + SEGMENT_MS,
            EventRow.sequence > segment.last_sequence,
        )
        .order_by(EventRow.appended_at, EventRow.sequence)
        .limit(_PAGE_SIZE)
    )
    rows = result.all()
    for sequence, appended_at, payload in rows:
        segment.events.append(LoggedEvent(appended_at, _EVENT_ADAPTER.validate_json(payload)))
        segment.last_sequence = sequence
    return len(rows)
