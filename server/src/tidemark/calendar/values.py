"""Reads one indicator's series or statement, and stores the values that are new."""

from dataclasses import dataclass
from http import HTTPStatus

from tidemark.calendar import repository
from tidemark.calendar.catalog import HISTORY_DURATION_MS, INDICATORS
from tidemark.calendar.headlines import Headline, build_decision, list_decisions, list_headlines
from tidemark.calendar.measurement import MEASURE_TASK_NAME
from tidemark.calendar.publications import (
    build_result_events,
    list_publications,
    select_new_publications,
)
from tidemark.calendar.reader import (
    CalendarReader,
)
from tidemark.calendar.schedule import ScheduledRelease, get_local_date
from tidemark.calendar.schemas import IndicatorCode
from tidemark.calendar.service import load_schedules
from tidemark.events.log import DISPATCH_TASK_NAME, append_events
from tidemark.runtime import WorkerRuntime
from tidemark.sources.documents.calendar_config import (
    CalendarSources,
    EndpointReference,
)
from tidemark.sources.documents.fetcher import HttpStatusError


@dataclass(frozen=True)
class ValueRefresher:
    runtime: WorkerRuntime
    code: IndicatorCode
    is_backfill: bool

    @property
    def sources(self) -> CalendarSources:
        return self.runtime.sources.calendar

    async def refresh_series(self) -> None:
        definition = INDICATORS[self.code]
        reader = CalendarReader.create(self.runtime)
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
        await self._store_headlines(headlines, releases)

    async def refresh_statement(self, statement: EndpointReference, release_at: int) -> None:
        release_date = get_local_date(release_at, self.sources.timezone)
        reader = CalendarReader.create(self.runtime)
        try:
            rate = await reader.fetch_statement(statement, release_date)
        except HttpStatusError as error:
            # The page does not exist until the statement is out, which must not cause backoff.
            if error.status_code == HTTPStatus.NOT_FOUND:
                return
            raise
        decision = build_decision(INDICATORS[self.code], release_date, rate)
        await self._store_headlines([decision], [ScheduledRelease(release_at)])

    async def _store_headlines(
        self, headlines: list[Headline], releases: list[ScheduledRelease]
    ) -> None:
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
