"""The periodic backfill: sparklines, recent gaps, then the most traded symbols' charts."""

from collections.abc import Sequence
from functools import cache

from tidemark.charts import repository
from tidemark.charts.history import fetch_in_batches, fill_span
from tidemark.charts.series import DEFAULT_PAGE_SIZE, WARM_UP_LENGTH
from tidemark.charts.spans import Span, build_trailing_span, get_stored_until
from tidemark.core.intervals import Interval
from tidemark.markets import repository as markets
from tidemark.markets.models import InstrumentRow
from tidemark.runtime import Runtime
from tidemark.sources.exchange.types import ExchangeClient, RequestPriority

SPARKLINE_INTERVAL = Interval.MINUTE_30
SPARKLINE_LENGTH = 48
# An older gap is filled when a chart that contains it is requested.
REPAIR_LENGTH = 120
# The charts of the other symbols are fetched when they are first requested.
PRELOADED_SYMBOL_COUNT = 3

_PRELOAD_ORDER = (
    Interval.HOUR_1,
    Interval.MINUTE_15,
    Interval.HOUR_4,
    Interval.DAY_1,
    Interval.MINUTE_1,
    Interval.MINUTE_5,
    Interval.WEEK_1,
    Interval.MONTH_1,
    Interval.MINUTE_30,
    Interval.MINUTE_3,
)


class Backfill:
    """One run. It derives its work from the stored candles, so it can be cancelled at any time."""

    def __init__(self, runtime: Runtime, exchange: ExchangeClient) -> None:
        self._runtime = runtime
        self._exchange = exchange
        self._stored_until = get_stored_until(runtime.clock.get_time_ms())

    async def run(self) -> None:
        async with self._runtime.sessions() as session:
            instruments = await markets.list_instruments(session)
        await self._update_sparklines(instruments)
        for interval in Interval:
            span = build_trailing_span(interval, REPAIR_LENGTH, self._stored_until)
            await self._fill_spans(instruments, span, extends_history=False)
        for interval in _PRELOAD_ORDER:
            period_count = WARM_UP_LENGTH + DEFAULT_PAGE_SIZE
            span = build_trailing_span(interval, period_count, self._stored_until)
            await self._fill_spans(instruments[:PRELOADED_SYMBOL_COUNT], span, extends_history=True)

    async def _update_sparklines(self, instruments: Sequence[InstrumentRow]) -> None:
        span = build_trailing_span(SPARKLINE_INTERVAL, SPARKLINE_LENGTH, self._stored_until)
        incomplete_symbols = await self._fill_spans(instruments, span, extends_history=True)
        sparklines = {
            instrument.symbol: instrument.sparkline
            for instrument in instruments
            if instrument.symbol not in incomplete_symbols
        }
        async with self._runtime.sessions() as session:
            candles_by_symbol = await repository.list_candles(session, sparklines, span)
        for symbol, candles in candles_by_symbol.items():
            closes = [float(candle.close) for candle in candles]
            if closes != sparklines[symbol]:
                async with self._runtime.sessions.begin() as session:
                    await markets.save_sparkline(session, symbol, closes)

    async def _fill_spans(
        self, instruments: Sequence[InstrumentRow], span: Span, extends_history: bool
    ) -> list[str]:
        """Store the exchange's own candles of `span`; return the symbols that still lack one.

        Without `extends_history`, each symbol is filled from its first stored candle in `span`.
        """
        async with self._runtime.sessions() as session:
            symbols = [instrument.symbol for instrument in instruments]
            coverages = await repository.get_coverages(session, symbols, span)

        count_periods = cache(Span.count_periods)
        incomplete_spans: dict[str, Span] = {}
        for instrument in instruments:
            coverage = coverages.get(instrument.symbol, repository.Coverage(span.end_time, 0))
            start_time = instrument.listed_at if extends_history else coverage.first_open_time
            symbol_span = span.clip_start(start_time)
            if coverage.exchange_candle_count < count_periods(symbol_span):
                incomplete_spans[instrument.symbol] = symbol_span

        return await fetch_in_batches(
            list(incomplete_spans),
            lambda symbol: fill_span(
                self._runtime,
                self._exchange,
                symbol,
                incomplete_spans[symbol],
                RequestPriority.NORMAL,
            ),
        )
