"""Routes the stream's records through the rules to the writers."""

from collections.abc import Callable, Mapping

from tidemark.ingest.monitor import SourceMonitor
from tidemark.ingest.writers import Writers
from tidemark.markets.price_moves import PriceMoveDetector
from tidemark.markets.tickers import is_ticker_changed
from tidemark.sources.exchange.types import (
    Candle,
    Fill,
    InterruptionReason,
    Liquidation,
    OpenInterest,
    StreamKind,
    Ticker,
)
from tidemark.whales.merging import FillMerger, MergedTrade
from tidemark.whales.records import build_liquidation, build_whale_trade

_FILL_SOURCE_IDS = {"futures": "futuresTrades", "spot": "spotTrades"}


class Pipeline:
    """Implements `StreamListener`."""

    def __init__(
        self,
        writers: Writers,
        monitor: SourceMonitor,
        detector: PriceMoveDetector,
        on_candle: Callable[[Candle], None],
        on_open_interest: Callable[[OpenInterest], None],
    ) -> None:
        self._writers = writers
        self._monitor = monitor
        self._detector = detector
        self._on_candle = on_candle
        self._on_open_interest = on_open_interest
        self._merger = FillMerger(self._handle_whale_trade)
        self._price_precisions: dict[str, int] = {}
        self._tickers: dict[str, Ticker] = {}

    def add_price_precisions(self, price_precisions: Mapping[str, int]) -> None:
        """Call before a symbol is streamed. None is removed, as its fills may be in transit."""
        self._price_precisions.update(price_precisions)

    def on_fill(self, fill: Fill) -> None:
        self._merger.add_fill(fill)
        self._monitor.observe_record(_FILL_SOURCE_IDS[fill.market], fill.time)

    def on_liquidation(self, liquidation: Liquidation) -> None:
        record = build_liquidation(liquidation)
        self._writers.liquidations.put(record.id, record)

    def on_candle(self, candle: Candle) -> None:
        self._on_candle(candle)

    def on_open_interest(self, open_interest: OpenInterest) -> None:
        self._on_open_interest(open_interest)

    def on_ticker(self, ticker: Ticker) -> None:
        self._monitor.observe_record("prices", ticker.time)
        previous = self._tickers.get(ticker.symbol)
        if previous is None or is_ticker_changed(previous, ticker):
            self._tickers[ticker.symbol] = ticker
            self._writers.tickers.put(ticker.symbol, ticker)
            self._writers.live_tickers.put(ticker.symbol, ticker)
        if event := self._detector.add_price(ticker.symbol, ticker.time, ticker.last_price):
            self._writers.price_moves.put(event.key, event)

    def on_stream_interrupted(
        self, kind: StreamKind, reason: InterruptionReason, since_time: int
    ) -> None:
        self._monitor.open_gap(kind, since_time)
        if kind is StreamKind.TICKERS:
            self._detector.clear_windows()

    def on_stream_live(self, kind: StreamKind) -> None:
        self._monitor.close_gap(kind)

    def _handle_whale_trade(self, merged_trade: MergedTrade) -> None:
        trade = build_whale_trade(merged_trade, self._price_precisions[merged_trade.symbol])
        buffered_trade = self._writers.whale_trades.get(trade.id)
        if buffered_trade is None or trade.notional_usd > buffered_trade.notional_usd:
            self._writers.whale_trades.put(trade.id, trade)
