"""The `[calendar]` table of the sources file."""

import re
from dataclasses import replace
from datetime import date, time
from typing import Annotated, Literal, Self
from zoneinfo import ZoneInfo

from pydantic import Field, NaiveDatetime, Strict, field_validator, model_validator

from tidemark.sources.config_model import ConfigModel
from tidemark.sources.descriptor import SourceDescriptor
from tidemark.sources.documents.config import DocumentSource, JmesPath

IndicatorCode = Literal[
    "cpi",
    "coreCpi",
    "ppi",
    "corePpi",
    "pce",
    "corePce",
    "averageHourlyEarnings",
    "retailSales",
    "industrialProduction",
    "nonfarmPayrolls",
    "unemploymentRate",
    "jolts",
    "initialClaims",
    "gdp",
    "fomc",
]


class Endpoint(ConfigModel):
    path: str = Field(pattern=r"^/\S*$")
    """Appended to the provider's `url`."""


class ICalendarEndpoint(Endpoint):
    format: Literal["icalendar"]


class JsonScheduleEndpoint(Endpoint):
    format: Literal["json"]
    dates: JmesPath
    """Selects a list of `YYYY-MM-DD` strings."""


class SeriesEndpoint(Endpoint):
    observations: JmesPath
    """Selects a list of objects with `vintage_date`, `period` and `value`."""


class StatementEndpoint(Endpoint):
    pattern: re.Pattern[str]

    @field_validator("pattern")
    @classmethod
    def _validate_value_group(cls, pattern: re.Pattern[str]) -> re.Pattern[str]:
        if "value" not in pattern.groupindex:
            raise ValueError("the pattern has no group (?P<value>...)")
        return pattern


class CalendarProvider(DocumentSource):
    """One publisher. `url` is the prefix of its endpoints."""

    refresh_seconds: int = Field(default=3_600, ge=5)
    release_poll_seconds: int = Field(default=15, ge=1)
    """Replaces `refresh_seconds` for a value that is due."""
    schedule: (
        Annotated[ICalendarEndpoint | JsonScheduleEndpoint, Field(discriminator="format")] | None
    ) = None
    series: SeriesEndpoint | None = None
    statement: StatementEndpoint | None = None


class EndpointReference(ConfigModel):
    provider: str
    id: str = Field(default="", pattern=r"^[\w.-]*$")
    """Replaces `{id}` in the endpoint's path."""


class ScheduleReference(EndpointReference):
    title: re.Pattern[str] | None = None
    """Selects the events of an iCalendar schedule."""

    @property
    def source_id(self) -> str:
        """Equal for all references to one document."""
        return f"{build_provider_id(self.provider)}.schedule.{self.id}".removesuffix(".")


class IndicatorSources(ConfigModel):
    release_time: time
    """The local time of a release whose source gives only a date."""
    series: EndpointReference
    schedule: ScheduleReference | None = None
    fallback_schedule: ScheduleReference | None = None
    statement: EndpointReference | None = None
    added_dates: list[Annotated[NaiveDatetime, Strict()] | date] = []
    excluded_dates: list[date] = []

    def list_schedules(self) -> list[ScheduleReference]:
        return [reference for reference in (self.schedule, self.fallback_schedule) if reference]


class CalendarSources(ConfigModel):
    timezone: ZoneInfo = ZoneInfo("America/New_York")
    providers: dict[str, CalendarProvider] = {}
    indicators: dict[IndicatorCode, IndicatorSources] = {}

    @model_validator(mode="after")
    def _validate_references(self) -> Self:
        for code, indicator in self.indicators.items():
            for key in ("schedule", "fallback_schedule", "series", "statement"):
                if reference := getattr(indicator, key):
                    message = self._find_reference_error(reference, key.removeprefix("fallback_"))
                    if message:
                        raise ValueError(f"indicators.{code}.{key}: {message}")
            if indicator.statement and code != "fomc":
                raise ValueError(f"indicators.{code}.statement: only fomc has a statement")
        return self

    def _find_reference_error(self, reference: EndpointReference, endpoint_name: str) -> str | None:
        table_name = f"calendar.providers.{reference.provider}.{endpoint_name}"
        endpoint = getattr(self.providers.get(reference.provider), endpoint_name, None)
        if endpoint is None:
            return f"the table {table_name} is not defined"
        if ("{id}" in endpoint.path) != bool(reference.id):
            return f"set id if and only if {table_name}.path contains {{id}}"
        if isinstance(reference, ScheduleReference) and (
            isinstance(endpoint, ICalendarEndpoint) != bool(reference.title)
        ):
            return f"set title if and only if {table_name}.format is icalendar"
        return None

    def build_descriptor(self, provider_key: str) -> SourceDescriptor:
        provider = self.providers[provider_key]
        descriptor = provider.build_descriptor(build_provider_id(provider_key), "calendar")
        return replace(descriptor, fallback_ids=self._find_fallback_ids(provider_key))

    def _find_fallback_ids(self, provider_key: str) -> frozenset[str]:
        """Return no id unless the provider supplies only schedules that have a fallback."""
        fallback_ids = set()
        for indicator in self.indicators.values():
            value_references = (indicator.series, indicator.statement)
            if any(item and item.provider == provider_key for item in value_references):
                return frozenset()
            if indicator.schedule and indicator.schedule.provider == provider_key:
                if indicator.fallback_schedule is None:
                    return frozenset()
                fallback_ids.add(build_provider_id(indicator.fallback_schedule.provider))
        return frozenset(fallback_ids)

    def list_descriptors(self) -> list[SourceDescriptor]:
        return [self.build_descriptor(provider_key) for provider_key in self.providers]


def build_provider_id(provider_key: str) -> str:
    return f"calendar.{provider_key}"
