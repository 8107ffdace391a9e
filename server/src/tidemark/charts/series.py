"""Reads a gap-free series of stored candles."""

from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.charts import repository
from tidemark.charts.aggregation import CandleBuilder
from tidemark.charts.spans import Span, build_trailing_span, find_gaps, split_unfinished_period
from tidemark.charts.technicals import WINDOW_LENGTH
from tidemark.core.intervals import Interval
from tidemark.markets.models import InstrumentRow
from tidemark.sources.exchange.types import Candle

DEFAULT_PAGE_SIZE = 500
# The candles before a page that the overlays of its first candle depend on.
WARM_UP_LENGTH = WINDOW_LENGTH - 1


@dataclass(frozen=True, slots=True)
class SeriesQuery:
    """The last `page_size` candles that are closed at `end_time`, a minute boundary."""

    symbol: str
    interval: Interval
    page_size: int
    end_time: int

    def list_spans(self, listed_at: int | None) -> list[Span]:
        """Return the span of the page with its warm-up, then those of the unfinished period."""
        period_count = WARM_UP_LENGTH + self.page_size
        spans = [
            build_trailing_span(self.interval, period_count, self.end_time),
            *split_unfinished_period(self.interval, self.end_time),
        ]
        return [span.clip_start(listed_at) for span in spans]


@dataclass(frozen=True, slots=True)
class Series:
    closed_candles: list[Candle]
    builder: CandleBuilder


async def read_series(
    session: AsyncSession, instrument: InstrumentRow, query: SeriesQuery
) -> Series | None:
    """Return None if a candle that the exchange may have is not stored."""
    closed_span, *part_spans = query.list_spans(instrument.listed_at)
    parts: list[Candle] = []
    for span in part_spans:
        if (candles := await _read_complete_span(session, query.symbol, span)) is None:
            return None
        parts += candles
    if (candles := await _read_complete_span(session, query.symbol, closed_span)) is None:
        return None
    return Series(candles, CandleBuilder(query.interval, parts, query.end_time))


async def _read_complete_span(
    session: AsyncSession, symbol: str, span: Span
) -> list[Candle] | None:
    candles = (await repository.list_candles(session, [symbol], span))[symbol]
    if len(candles) == span.count_periods():
        return candles
    empty_spans = await repository.list_empty_spans(session, symbol, span)
    has_gaps = find_gaps(span, [candle.open_time for candle in candles], empty_spans)
    return None if has_gaps else candles
