"""Reads release schedules from iCalendar and JSON."""

from datetime import date, datetime
from typing import Annotated, NamedTuple

from icalendar import Calendar
from pydantic import BeforeValidator, Field, TypeAdapter

from tidemark.sources.documents.errors import SourceError
from tidemark.sources.documents.json_document import JsonDocument


class ScheduleEvent(NamedTuple):
    start: datetime | date
    """A date, or a datetime without a zone, is local to the calendar's configured zone."""
    title: str = ""


def _pad_date(value: object) -> object:
    if not isinstance(value, str):
        return value
    return "-".join(part.zfill(2) for part in value.split("-"))


_DATES: TypeAdapter[list[date]] = TypeAdapter(
    Annotated[list[Annotated[date, BeforeValidator(_pad_date)]], Field(min_length=1)]
)


def read_json_events(body: bytes, dates_expression: str) -> list[ScheduleEvent]:
    return [ScheduleEvent(day) for day in JsonDocument(body).select(dates_expression, _DATES)]


def read_icalendar_events(body: bytes) -> list[ScheduleEvent]:
    """Return the events that are not cancelled. A calendar without events is an error."""
    try:
        components = Calendar.from_ical(body).events
        events = [
            ScheduleEvent(component.start, str(component.get("SUMMARY", "")).strip())
            for component in components
            if str(component.get("STATUS", "")).upper() != "CANCELLED"
        ]
    except (ValueError, AttributeError) as error:
        raise SourceError(f"response is not iCalendar: {error!s:.80}") from None
    if not components:
        raise SourceError("the calendar has no events")
    return events
