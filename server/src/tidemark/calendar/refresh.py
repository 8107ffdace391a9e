"""Reads the calendar's sources when they are due and stores what is new."""

import asyncio
from collections.abc import Awaitable, Callable, Iterable, Mapping
from dataclasses import dataclass
from functools import partial
from http import HTTPStatus

from tidemark.calendar import repository
from tidemark.calendar.catalog import HISTORY_DURATION_MS, INDICATORS
from tidemark.calendar.headlines import Headline, build_decision, list_decisions, list_headlines
from tidemark.calendar.measurement import MEASURE_TASK_NAME
from tidemark.calendar.publications import (
    MAX_RESULT_DELAY_MS,
    build_result_events,
    list_publications,
    select_new_publications,
)
from tidemark.calendar.reader import (
    CalendarReader,
    build_series_source_id,
    build_statement_source_id,
    list_schedule_documents,
)
from tidemark.calendar.schedule import ScheduledRelease, find_pending_release, get_local_date
from tidemark.calendar.schemas import IndicatorCode
from tidemark.calendar.service import load_schedules
from tidemark.core.clock import HOUR_MS, MINUTE_MS, SECOND_MS
from tidemark.events.log import DISPATCH_TASK_NAME, append_events
from tidemark.freshness.polling import poll_source
from tidemark.freshness.repository import get_success_times, record_success
from tidemark.runtime import WorkerRuntime
from tidemark.sources.documents.calendar_config import (
    CalendarProvider,
    CalendarSources,
    EndpointReference,
    ScheduleReference,
    build_provider_id,
)
from tidemark.sources.documents.fetcher import HttpStatusError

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


def _create_reader(runtime: WorkerRuntime) -> CalendarReader:
    return CalendarReader(runtime.sources.calendar, runtime.documents, runtime.clock.get_time_ms())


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
    times_by_code = await _create_reader(runtime).fetch_schedule(document)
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
        refresher = _ValueRefresher(runtime, code, is_backfill=code not in publication_times)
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


@dataclass(frozen=True)
class _ValueRefresher:
    runtime: WorkerRuntime
    code: IndicatorCode
    is_backfill: bool

    @property
    def sources(self) -> CalendarSources:
        return self.runtime.sources.calendar

    async def refresh_series(self) -> None:
        definition = INDICATORS[self.code]
        reader = _create_reader(self.runtime)
        observations = await reader.fetch_series(self.sources.indicators[self.code].series)
        async with self.runtime.sessions() as session:
            schedules = await load_schedules(
                session, self.sources, reader.now_ms, HISTORY_DURATION_MS
            )
        releases = schedules[self.code]
        if definition.frequency == "daily":
            dates = {get_local_date(item.release_at, self.sources.timezone) for item in releases}
            headlines = list_decisions(definition, observations, sorted(dates))
        else:
            headlines = list_headlines(definition, observations)
        await self._store(headlines, releases)

    async def refresh_statement(self, statement: EndpointReference, release_at: int) -> None:
        release_date = get_local_date(release_at, self.sources.timezone)
        try:
            rate = await _create_reader(self.runtime).fetch_statement(statement, release_date)
        except HttpStatusError as error:
            # The page does not exist until the statement is out, which must not cause backoff.
            if error.status_code == HTTPStatus.NOT_FOUND:
                return
            raise
        decision = build_decision(INDICATORS[self.code], release_date, rate)
        await self._store([decision], [ScheduledRelease(release_at)])

    async def _store(self, headlines: list[Headline], releases: list[ScheduledRelease]) -> None:
        runtime, timezone = self.runtime, self.sources.timezone
        now_ms = runtime.clock.get_time_ms()
        indicator = self.sources.indicators[self.code]
        publications = list_publications(headlines, releases, indicator, timezone, now_ms)
        async with runtime.sessions.begin() as session:
            stored = await repository.list_publications(session, self.code)
            new_publications = select_new_publications(publications, stored, timezone)
            if not new_publications:
                return
            inserted = await repository.insert_publications(session, self.code, new_publications)
            events = [] if self.is_backfill else build_result_events(self.code, inserted, now_ms)
            event_count = await append_events(session, events, runtime.clock)
        if event_count:
            await runtime.task_queue.enqueue(DISPATCH_TASK_NAME)
        await runtime.task_queue.enqueue(MEASURE_TASK_NAME)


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
