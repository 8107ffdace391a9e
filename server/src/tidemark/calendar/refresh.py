"""Polls each of the calendar's sources when it is due."""

import asyncio
from collections.abc import Awaitable, Callable, Iterable, Mapping
from dataclasses import dataclass
from functools import partial

from tidemark.calendar import repository
from tidemark.calendar.catalog import HISTORY_DURATION_MS
from tidemark.calendar.publications import (
    MAX_RESULT_DELAY_MS,
)
from tidemark.calendar.reader import (
    CalendarReader,
    build_series_source_id,
    build_statement_source_id,
    list_schedule_documents,
)
from tidemark.calendar.schedule import find_pending_release
from tidemark.calendar.service import load_schedules
from tidemark.calendar.values import ValueRefresher
from tidemark.core.clock import HOUR_MS, MINUTE_MS, SECOND_MS
from tidemark.freshness.polling import poll_source
from tidemark.freshness.repository import get_success_times, record_success
from tidemark.runtime import WorkerRuntime
from tidemark.sources.documents.calendar_config import (
    CalendarProvider,
    ScheduleReference,
    build_provider_id,
)

_FAST_POLL_DURATION_MS = 2 * HOUR_MS
_LATE_POLL_INTERVAL_MS = 5 * MINUTE_MS


@dataclass(frozen=True)
class _Poll:
    source_id: str
    interval_ms: int
    refresh: Callable[[], Awaitable[None]]


def get_poll_interval_ms(provider: CalendarProvider, pending_at: int | None, now_ms: int) -> int:
    """Poll often right after a release, less often when its value is late, else rarely."""
    if pending_at is None or now_ms - pending_at > MAX_RESULT_DELAY_MS:
        return provider.refresh_interval_ms
    if now_ms - pending_at > _FAST_POLL_DURATION_MS:
        return min(provider.refresh_interval_ms, _LATE_POLL_INTERVAL_MS)
    return min(provider.refresh_interval_ms, provider.release_poll_seconds * SECOND_MS)


async def refresh_calendar(runtime: WorkerRuntime) -> None:
    sources = runtime.sources.calendar
    if not sources.indicators:
        return
    async with runtime.sessions() as session:
        success_times = await get_success_times(session)
    # Schedules come first, because a value takes its release time from them.
    await _run_polls(runtime, _list_schedule_polls(runtime), success_times)
    await _run_polls(runtime, await _list_value_polls(runtime), success_times)
    await _record_provider_freshness(runtime)


async def _run_polls(
    runtime: WorkerRuntime, polls: Iterable[_Poll], success_times: Mapping[str, int | None]
) -> None:
    now_ms = runtime.clock.get_time_ms()
    await asyncio.gather(
        *(
            poll_source(runtime, poll.source_id, poll.interval_ms, poll.refresh)
            for poll in polls
            # Saves the write with which `poll_source` would find that the source is not due.
            if now_ms - (success_times.get(poll.source_id) or 0) >= poll.interval_ms
        )
    )


def _list_schedule_polls(runtime: WorkerRuntime) -> list[_Poll]:
    sources = runtime.sources.calendar
    return [
        _Poll(
            document.source_id,
            sources.providers[document.provider].refresh_interval_ms,
            partial(_refresh_schedule, runtime, document),
        )
        for document in list_schedule_documents(sources)
    ]


async def _refresh_schedule(runtime: WorkerRuntime, document: ScheduleReference) -> None:
    times_by_code = await CalendarReader.create(runtime).fetch_schedule(document)
    now_ms = runtime.clock.get_time_ms()
    async with runtime.sessions.begin() as session:
        for code, times in times_by_code.items():
            retained_times = [time for time in times if time >= now_ms - HISTORY_DURATION_MS]
            await repository.replace_schedule(
                session, document.source_id, code, retained_times, now_ms
            )


async def _list_value_polls(runtime: WorkerRuntime) -> list[_Poll]:
    sources = runtime.sources.calendar
    now_ms = runtime.clock.get_time_ms()
    async with runtime.sessions() as session:
        schedules = await load_schedules(session, sources, now_ms)
        publication_times = await repository.get_last_publication_times(session)

    polls = []
    for code, indicator in sources.indicators.items():
        pending_at = find_pending_release(schedules[code], publication_times.get(code), now_ms)
        refresher = ValueRefresher(runtime, code, is_backfill=code not in publication_times)
        polls.append(
            _Poll(
                build_series_source_id(sources, code),
                get_poll_interval_ms(
                    sources.providers[indicator.series.provider], pending_at, now_ms
                ),
                refresher.refresh_series,
            )
        )
        if pending_at is not None and (statement := indicator.statement):
            polls.append(
                _Poll(
                    build_statement_source_id(statement),
                    get_poll_interval_ms(sources.providers[statement.provider], pending_at, now_ms),
                    partial(refresher.refresh_statement, statement, pending_at),
                )
            )
    return polls


async def _record_provider_freshness(runtime: WorkerRuntime) -> None:
    """A provider is as fresh as the oldest of its schedules and series."""
    sources = runtime.sources.calendar
    source_ids: dict[str, list[str]] = {provider_key: [] for provider_key in sources.providers}
    for document in list_schedule_documents(sources):
        source_ids[document.provider].append(document.source_id)
    for code, indicator in sources.indicators.items():
        source_ids[indicator.series.provider].append(build_series_source_id(sources, code))

    async with runtime.sessions.begin() as session:
        success_times = await get_success_times(session)
        for provider_key, document_ids in source_ids.items():
            provider_id = build_provider_id(provider_key)
            oldest_time = min(
                (success_times.get(document_id) or 0 for document_id in document_ids),
                default=runtime.clock.get_time_ms(),
            )
            if oldest_time and oldest_time != success_times.get(provider_id):
                await record_success(session, provider_id, oldest_time)
