"""Reads the summary's figures from their sources."""

from dataclasses import dataclass
from typing import Annotated

from pydantic import Field, TypeAdapter

from tidemark.core.clock import SECOND_MS
from tidemark.sources.documents.config import (
    DominanceSource,
    FearGreedSource,
    KrwRateSource,
    SummarySource,
)
from tidemark.sources.documents.errors import SourceError
from tidemark.sources.documents.fetcher import DocumentFetcher
from tidemark.sources.documents.json_document import JsonDocument
from tidemark.summary.schemas import FearGreedLabel

_PERCENTAGE: TypeAdapter[float] = TypeAdapter(Annotated[float, Field(ge=0, le=100)])
_POSITIVE_NUMBER: TypeAdapter[float] = TypeAdapter(
    Annotated[float, Field(gt=0, allow_inf_nan=False)]
)

_LABEL_UPPER_BOUNDS: tuple[tuple[int, FearGreedLabel], ...] = (
    (25, "extremeFear"),
    (46, "fear"),
    (54, "neutral"),
    (75, "greed"),
)


@dataclass(frozen=True, slots=True)
class Figure:
    name: str
    value: float
    updated_at: int


def get_fear_greed_label(index: int) -> FearGreedLabel:
    return next((label for bound, label in _LABEL_UPPER_BOUNDS if index <= bound), "extremeGreed")


def parse_figures(document: JsonDocument, source: SummarySource, now_ms: int) -> list[Figure]:
    match source:
        case FearGreedSource():
            updated_at = now_ms
            if source.time_seconds:
                seconds = document.select(source.time_seconds, _POSITIVE_NUMBER)
                updated_at = min(int(seconds) * SECOND_MS, now_ms)
            return [Figure("fear_greed", document.select(source.value, _PERCENTAGE), updated_at)]
        case DominanceSource():
            btc = document.select(source.btc, _PERCENTAGE)
            usdt = document.select(source.usdt, _PERCENTAGE)
            if btc + usdt > 100:
                raise SourceError(f"btc ({btc}) and usdt ({usdt}) add up to more than 100 percent")
            return [Figure("btc_dominance", btc, now_ms), Figure("usdt_dominance", usdt, now_ms)]
        case KrwRateSource():
            return [Figure("krw_per_usdt", document.select(source.price, _POSITIVE_NUMBER), now_ms)]


async def fetch_figures(
    documents: DocumentFetcher, source: SummarySource, now_ms: int
) -> list[Figure]:
    document = await documents.fetch(source.url, source.headers)
    return parse_figures(JsonDocument(document.body), source, now_ms)
