from sqlalchemy import select

from tests.support.alerts import build_event
from tests.support.fakes import START_TIME_MS, ManualClock
from tidemark.alerts.tasks import delete_expired_rows
from tidemark.core.clock import MINUTE_MS
from tidemark.events.log import EVENT_RETENTION_MS, MAX_EVENT_AGE_MS, append_events, seal_event_log
from tidemark.events.models import EventRow
from tidemark.events.reader import SEGMENT_MS, EventReader


async def append_and_commit(runtime, events, clock=None):
    async with runtime.sessions.begin() as session:
        return await append_events(session, events, clock or runtime.clock)


async def list_append_times(runtime):
    async with runtime.sessions() as session:
        return list(await session.scalars(select(EventRow.appended_at).order_by(EventRow.sequence)))


async def test_repeated_key_is_appended_once(runtime):
    event = build_event()

    assert [await append_and_commit(runtime, [event]) for _ in range(2)] == [1, 0]


async def test_event_over_ten_minutes_old_is_not_appended(runtime):
    oldest_time = START_TIME_MS - MAX_EVENT_AGE_MS

    assert await append_and_commit(runtime, [build_event(time=oldest_time)]) == 1
    assert await append_and_commit(runtime, [build_event(time=oldest_time - 1)]) == 0


async def test_append_times_never_decrease(runtime):
    await append_and_commit(runtime, [build_event()])
    await append_and_commit(runtime, [build_event()], ManualClock(START_TIME_MS - MINUTE_MS))

    assert await list_append_times(runtime) == [START_TIME_MS, START_TIME_MS]


async def test_seal_separates_events_of_one_millisecond(runtime, clock):
    await append_and_commit(runtime, [build_event()])
    async with runtime.sessions.begin() as session:
        sealed_until = await seal_event_log(session, clock)
    await append_and_commit(runtime, [build_event()])

    earlier_time, later_time = await list_append_times(runtime)
    assert earlier_time < sealed_until <= later_time


async def test_events_are_deleted_after_the_retention_period(runtime, clock):
    await append_and_commit(runtime, [build_event()])
    clock.advance(SEGMENT_MS)
    await append_and_commit(runtime, [build_event(time=clock.get_time_ms())])
    clock.advance(EVENT_RETENTION_MS)
    await delete_expired_rows(runtime)

    assert await list_append_times(runtime) == [START_TIME_MS + SEGMENT_MS]


async def test_reader_returns_later_appends_in_log_order(runtime):
    events = [build_event() for _ in range(1_200)]
    reader = EventReader()
    for batch in (events[:100], events[100:]):
        await append_and_commit(runtime, batch)
        async with runtime.sessions() as session:
            logged_events = await reader.read_segment(session, START_TIME_MS, sealed_until=0)

    assert [logged.event for logged in logged_events] == events
