"""The tables of the sources file that describe documents fetched over HTTP."""

import codecs
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

import jmespath
from pydantic import AfterValidator, Field

from tidemark.core.clock import SECOND_MS
from tidemark.sources.config_model import ConfigModel, HttpUrl
from tidemark.sources.descriptor import SourceDescriptor, SourceKind

NewsRegion = Literal["domestic", "foreign"]

_MISSED_REFRESHES_UNTIL_STALE = 3


def _validate_expression(expression: str) -> str:
    jmespath.compile(expression)
    return expression


def _validate_encoding(encoding: str) -> str:
    try:
        codecs.lookup(encoding)
    except LookupError as error:
        raise ValueError(str(error)) from None
    return encoding


JmesPath = Annotated[str, AfterValidator(_validate_expression)]


class DocumentSource(ConfigModel):
    """`url` and the values of `headers` may name environment variables as `${NAME}`."""

    name: str = Field(min_length=1)
    url: HttpUrl
    headers: dict[str, str] = {}
    credit_url: HttpUrl | None = None
    notice: str | None = None
    refresh_seconds: int = Field(default=300, ge=5)

    @property
    def refresh_interval_ms(self) -> int:
        return self.refresh_seconds * SECOND_MS

    def build_descriptor(self, source_id: str, kind: SourceKind) -> SourceDescriptor:
        # The extra minute covers the period of the polling task.
        max_age_ms = _MISSED_REFRESHES_UNTIL_STALE * self.refresh_interval_ms + 60 * SECOND_MS
        return SourceDescriptor(
            source_id, kind, self.name, self.credit_url, max_age_ms, self.notice
        )


class MarketCapSource(DocumentSource):
    """`{page}` in `url` runs from 1 to `page_count`."""

    coins: JmesPath
    """Selects a list of objects with `symbol`, `name`, `market_cap` and `price`."""
    page_count: int = Field(default=1, ge=1, le=20)
    overrides: dict[str, str] = {}
    """Maps a perpetual's symbol to the `name` of its coin in the list."""


class FearGreedSource(DocumentSource):
    value: JmesPath
    time_seconds: JmesPath | None = None


class DominanceSource(DocumentSource):
    btc: JmesPath
    usdt: JmesPath


class KrwRateSource(DocumentSource):
    price: JmesPath


SummarySource = FearGreedSource | DominanceSource | KrwRateSource


class SummarySources(ConfigModel):
    fear_greed: FearGreedSource | None = None
    dominance: DominanceSource | None = None
    krw_rate: KrwRateSource | None = None

    def get_configured_sources(self) -> dict[SourceKind, SummarySource]:
        sources: dict[SourceKind, SummarySource | None] = {
            "fearGreed": self.fear_greed,
            "dominance": self.dominance,
            "krwRate": self.krw_rate,
        }
        return {kind: source for kind, source in sources.items() if source}


class NewsSource(DocumentSource):
    region: NewsRegion
    timezone: ZoneInfo = ZoneInfo("UTC")
    """The zone of dates that state none."""
    encoding: Annotated[str, AfterValidator(_validate_encoding)] | None = None
    """Replaces the encoding that the feed declares."""

    @property
    def id(self) -> str:
        return f"news.{self.name}"
