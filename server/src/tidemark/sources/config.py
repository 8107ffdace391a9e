"""The operator's sources file (`SOURCES_FILE`)."""

import tomllib
from collections import Counter
from pathlib import Path

from pydantic import ValidationError, field_validator

from tidemark.core.clock import MINUTE_MS
from tidemark.core.errors import ConfigurationError, describe_validation_errors
from tidemark.sources.config_model import ConfigModel
from tidemark.sources.descriptor import SourceDescriptor, SourceKind
from tidemark.sources.documents.calendar_config import CalendarSources
from tidemark.sources.documents.config import (
    MarketCapSource,
    NewsSource,
    SummarySources,
)
from tidemark.sources.exchange.config import ExchangeConfig

# A source of which there is only one has its kind as its id.
_EXCHANGE_MAX_AGES_MS: dict[SourceKind, int] = {
    "prices": MINUTE_MS,
    "futuresTrades": MINUTE_MS,
    "spotTrades": MINUTE_MS,
    "openInterest": 2 * MINUTE_MS,
}


class SourcesConfig(ConfigModel):
    is_demo: bool = False
    exchange: ExchangeConfig | None = None
    market_caps: MarketCapSource | None = None
    summary: SummarySources = SummarySources()
    calendar: CalendarSources = CalendarSources()
    news: list[NewsSource] = []

    @field_validator("news")
    @classmethod
    def _validate_unique_names(cls, feeds: list[NewsSource]) -> list[NewsSource]:
        for name, feed_count in Counter(feed.name for feed in feeds).items():
            if feed_count > 1:
                raise ValueError(f"{feed_count} feeds have the name {name!r}")
        return feeds

    def list_descriptors(self) -> list[SourceDescriptor]:
        summary = self.summary.get_configured_sources()
        market_caps = [self.market_caps] if self.market_caps else []
        return [
            *self._list_exchange_descriptors(),
            *(source.build_descriptor("marketCaps", "marketCaps") for source in market_caps),
            *(source.build_descriptor(kind, kind) for kind, source in summary.items()),
            *self.calendar.list_descriptors(),
            *(feed.build_descriptor(feed.id, "news") for feed in self.news),
        ]

    def _list_exchange_descriptors(self) -> list[SourceDescriptor]:
        if self.exchange is None:
            return []
        return [
            SourceDescriptor(kind, kind, self.exchange.name, self.exchange.credit_url, max_age_ms)
            for kind, max_age_ms in _EXCHANGE_MAX_AGES_MS.items()
            if kind != "spotTrades" or self.exchange.spot
        ]


def load_sources(path: Path | None) -> SourcesConfig:
    """Read the sources file. Without one, no source is configured."""
    if path is None:
        return SourcesConfig()
    try:
        return SourcesConfig.model_validate(tomllib.loads(path.read_text(encoding="utf-8-sig")))
    except ValidationError as error:
        problems = describe_validation_errors(error.errors())
        raise ConfigurationError(f"SOURCES_FILE {path}: {problems}") from None
    except UnicodeDecodeError:
        raise ConfigurationError(f"SOURCES_FILE {path}: the file is not saved as UTF-8") from None
    except (OSError, tomllib.TOMLDecodeError) as error:
        raise ConfigurationError(f"SOURCES_FILE {path}: {error}") from None
