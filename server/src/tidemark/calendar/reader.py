"""Fetches and parses the calendar's documents. It does not use the database."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Self

from tidemark.calendar.catalog import HISTORY_DURATION_MS
from tidemark.calendar.schedule import get_local_date, select_release_times
from tidemark.calendar.schemas import IndicatorCode
from tidemark.runtime import WorkerRuntime
from tidemark.sources.documents.calendar_config import (
    CalendarSources,
    Endpoint,
    EndpointReference,
    JsonScheduleEndpoint,
    ScheduleReference,
    build_provider_id,
)
from tidemark.sources.documents.fetcher import DocumentFetcher
from tidemark.sources.documents.schedule_document import read_icalendar_events, read_json_events
from tidemark.sources.documents.series_document import Observation, read_observations
from tidemark.sources.documents.text_document import read_number


def list_schedule_documents(sources: CalendarSources) -> list[ScheduleReference]:
    """Return one reference per document; several indicators can share a document."""
    references = {
        reference.source_id: reference
        for indicator in sources.indicators.values()
        for reference in indicator.list_schedules()
    }
    return list(references.values())


def build_series_source_id(sources: CalendarSources, code: IndicatorCode) -> str:
    return f"{build_provider_id(sources.indicators[code].series.provider)}.series.{code}"


def build_statement_source_id(reference: EndpointReference) -> str:
    return f"{build_provider_id(reference.provider)}.statement"


@dataclass(frozen=True)
class CalendarReader:
    """Each method raises SourceError. `CalendarSources` guarantees that the endpoints exist."""

    sources: CalendarSources
    documents: DocumentFetcher
    now_ms: int

    @classmethod
    def create(cls, runtime: WorkerRuntime) -> Self:
        return cls(runtime.sources.calendar, runtime.documents, runtime.clock.get_time_ms())

    async def fetch_schedule(self, document: ScheduleReference) -> dict[IndicatorCode, list[int]]:
        """Return the release times of every indicator that refers to the same document."""
        endpoint = self.sources.providers[document.provider].schedule
        assert endpoint is not None
        body = await self._fetch(document, endpoint)
        if isinstance(endpoint, JsonScheduleEndpoint):
            events = read_json_events(body, endpoint.dates)
        else:
            events = read_icalendar_events(body)
        return {
            code: select_release_times(
                events, reference.title, indicator.release_time, self.sources.timezone
            )
            for code, indicator in self.sources.indicators.items()
            for reference in indicator.list_schedules()
            if reference.source_id == document.source_id
        }

    async def fetch_series(self, reference: EndpointReference) -> list[Observation]:
        endpoint = self.sources.providers[reference.provider].series
        assert endpoint is not None
        return read_observations(await self._fetch(reference, endpoint), endpoint.observations)

    async def fetch_statement(self, reference: EndpointReference, release_date: date) -> Decimal:
        endpoint = self.sources.providers[reference.provider].statement
        assert endpoint is not None
        body = await self._fetch(reference, endpoint, yyyymmdd=f"{release_date:%Y%m%d}")
        return read_number(body, endpoint.pattern)

    async def _fetch(
        self, reference: EndpointReference, endpoint: Endpoint, **placeholders: str
    ) -> bytes:
        provider = self.sources.providers[reference.provider]
        start_date = get_local_date(self.now_ms - HISTORY_DURATION_MS, self.sources.timezone)
        placeholders |= {"id": reference.id, "start_date": start_date.isoformat()}
        url = provider.url.removesuffix("/") + endpoint.path
        for name, value in placeholders.items():
            url = url.replace(f"{{{name}}}", value)
        return (await self.documents.fetch(url, provider.headers)).body
