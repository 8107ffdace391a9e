"""Reads each calendar source once, for `tidemark check-sources`."""

from collections.abc import Awaitable, Callable
from functools import partial

from tidemark.calendar.catalog import INDICATORS, format_indicator_value
from tidemark.calendar.headlines import list_headlines
from tidemark.calendar.reader import (
    CalendarReader,
    build_series_source_id,
    build_statement_source_id,
    list_schedule_documents,
)
from tidemark.calendar.schedule import ScheduledRelease, apply_operator_dates, get_local_date
from tidemark.calendar.schemas import IndicatorCode
from tidemark.sources.documents.calendar_config import (
    CalendarSources,
    EndpointReference,
    ScheduleReference,
)
from tidemark.sources.documents.errors import SourceError
from tidemark.sources.documents.fetcher import DocumentFetcher


def build_calendar_checks(
    sources: CalendarSources, documents: DocumentFetcher, now_ms: int
) -> dict[str, Callable[[], Awaitable[str]]]:
    """Map each source's id to a function that describes what it reads or raises SourceError."""
    reader = CalendarReader(sources, documents, now_ms)
    checks: dict[str, Callable[[], Awaitable[str]]] = {
        document.source_id: partial(_check_schedule, reader, document)
        for document in list_schedule_documents(sources)
    }
    for code, indicator in sources.indicators.items():
        checks[build_series_source_id(sources, code)] = partial(_check_series, reader, code)
        if statement := indicator.statement:
            source_id = build_statement_source_id(statement)
            checks[source_id] = partial(_check_statement, reader, code, statement)
    return checks


async def _check_schedule(reader: CalendarReader, document: ScheduleReference) -> str:
    times_by_code = await reader.fetch_schedule(document)
    if unmatched_codes := [code for code, times in times_by_code.items() if not times]:
        raise SourceError(f"no event matches the title of {', '.join(unmatched_codes)}")
    times = {time for code_times in times_by_code.values() for time in code_times}
    next_time = min((time for time in times if time > reader.now_ms), default=None)
    if next_time is None:
        return f"{len(times)} releases, none in the future"
    return f"{len(times)} releases, next on {get_local_date(next_time, reader.sources.timezone)}"


async def _check_series(reader: CalendarReader, code: IndicatorCode) -> str:
    definition = INDICATORS[code]
    observations = await reader.fetch_series(reader.sources.indicators[code].series)
    if definition.frequency == "daily":
        figures = [(item.period, item.value) for item in observations if item.value is not None]
    else:
        headlines = list_headlines(definition, observations)
        figures = [(item.release_date, item.value) for item in headlines if item.value is not None]
    if not figures:
        raise SourceError("no figure can be derived; the response must hold every vintage")
    latest_date, value = max(figures)
    text = format_indicator_value(code, value, "en")
    return f"{len(figures)} figures, latest {text} on {latest_date}"


async def _check_statement(
    reader: CalendarReader, code: IndicatorCode, statement: EndpointReference
) -> str:
    indicator = reader.sources.indicators[code]
    times = (await reader.fetch_schedule(indicator.schedule))[code] if indicator.schedule else []
    timezone = reader.sources.timezone
    releases = apply_operator_dates(map(ScheduledRelease, times), indicator, timezone)
    past_times = [release.release_at for release in releases if release.release_at <= reader.now_ms]
    if not past_times:
        raise SourceError("the schedule has no past release whose statement could be read")
    release_date = get_local_date(past_times[-1], timezone)
    rate = await reader.fetch_statement(statement, release_date)
    return f"{format_indicator_value(code, rate, 'en')} on {release_date}"
