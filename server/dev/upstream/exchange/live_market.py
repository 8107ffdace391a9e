"""The timer that publishes candles, tickers, trades and liquidations as the clock advances."""

import asyncio
import random
from decimal import Decimal

from dev.upstream.exchange.payloads import format_kline_event, format_ticker, format_ticker_event
from dev.upstream.exchange.schemas import LiquidationRequest, TradeRequest
from dev.upstream.exchange.simulator import Contract, ExchangeSimulator, get_whale_threshold
from tidemark.core.clock import MINUTE_MS, SECOND_MS
from tidemark.core.intervals import Interval
from tidemark.core.trading import Market, PositionSide, TradeSide

_POLL_INTERVAL_SECONDS = 0.1
# After a longer clock jump the older candles are a gap that the client must backfill.
_MAX_CATCH_UP_MS = 15 * MINUTE_MS
_TICKER_CHANNELS = ("ticker", "miniTicker")
_TRADE_SIDES: tuple[TradeSide, ...] = ("buy", "sell")
_SMALL_TRADES_PER_SECOND: dict[Market, int] = {"futures": 20, "spot": 8}
_MAX_SMALL_TRADE_USD = 50_000
_LIQUIDATIONS_PER_SECOND = 0.3


class LiveMarket:
    def __init__(self, simulator: ExchangeSimulator) -> None:
        self._simulator = simulator
        self._hub = simulator.hub
        self._last_tick_time = simulator.clock.get_time_ms()
        self._next_whale_time = self._last_tick_time + 10 * SECOND_MS
        self._random = random.Random(f"{simulator.options.seed}:{self._last_tick_time}")

    async def run(self) -> None:
        while True:
            self.publish_tick()
            await asyncio.sleep(_POLL_INTERVAL_SECONDS)

    def publish_tick(self) -> None:
        """Publish the current state, at most once per second of the clock."""
        now = self._simulator.clock.get_time_ms()
        if now // SECOND_MS == self._last_tick_time // SECOND_MS:
            return
        contracts = self._simulator.list_active_contracts()
        self._publish_klines(contracts, now)
        self._publish_tickers(contracts, now)
        for market, trade_count in _SMALL_TRADES_PER_SECOND.items():
            for contract in self._choose_contracts(market, trade_count):
                notional = min(_MAX_SMALL_TRADE_USD, self._random.lognormvariate(6.5, 1.5))
                self._send_trade(contract, market, notional, fill_count=1)
        if self._simulator.options.has_ambient_events:
            if now >= self._next_whale_time:
                self._next_whale_time = now + self._random.randint(10, 19) * SECOND_MS
                self._send_whale_trade()
            if self._random.random() < _LIQUIDATIONS_PER_SECOND:
                self._send_liquidation(now)
        self._last_tick_time = now

    def _publish_klines(self, contracts: list[Contract], now: int) -> None:
        start = min(now, max(self._last_tick_time, now - _MAX_CATCH_UP_MS))
        for contract in contracts:
            stream = f"{contract.instrument.symbol.lower()}@kline_1m"
            if not self._hub.has_subscribers("futures", stream):
                continue
            for open_time in range(start - start % MINUTE_MS, now + 1, MINUTE_MS):
                candle = contract.history.get_candle(Interval.MINUTE_1, open_time, now)
                event = format_kline_event(contract.instrument, candle, now)
                self._hub.publish_event("futures", stream, event)

    def _publish_tickers(self, contracts: list[Contract], now: int) -> None:
        for channel in _TICKER_CHANNELS:
            array_stream = f"!{channel}@arr"
            has_array_subscribers = self._hub.has_subscribers("futures", array_stream)
            events = []
            for contract in contracts:
                stream = f"{contract.instrument.symbol.lower()}@{channel}"
                if has_array_subscribers or self._hub.has_subscribers("futures", stream):
                    day = contract.history.get_rolling_day(now)
                    ticker = format_ticker(contract.instrument, day, now)
                    events.append(format_ticker_event(ticker, channel))
                    self._hub.publish_event("futures", stream, events[-1])
            self._hub.publish_event("futures", array_stream, events)

    def _choose_contracts(self, market: Market, count: int) -> list[Contract]:
        """Choose `count` crypto contracts that trade on `market`, weighted by volume."""
        candidates = [
            contract
            for contract in self._simulator.list_active_contracts()
            if contract.instrument.contract_type == "PERPETUAL"
            and (market == "futures" or contract.instrument.spot_base)
        ]
        weights = [contract.instrument.daily_volume_usd**0.8 for contract in candidates]
        return self._random.choices(candidates, weights, k=count) if candidates else []

    def _send_trade(
        self, contract: Contract, market: Market, notional: float, fill_count: int
    ) -> None:
        self._simulator.send_trade(
            TradeRequest(
                market=market,
                symbol=contract.instrument.symbol,
                side=self._random.choice(_TRADE_SIDES),
                notional_usd=Decimal(int(notional) + 5),
                fill_count=fill_count,
            )
        )

    def _send_whale_trade(self) -> None:
        market: Market = "spot" if self._random.random() < 0.25 else "futures"
        for contract in self._choose_contracts(market, 1):
            threshold_multiple = 1 + min(12, self._random.lognormvariate(-0.7, 1.0))
            notional = get_whale_threshold(contract.instrument) * threshold_multiple
            self._send_trade(contract, market, notional, fill_count=self._random.randint(3, 12))

    def _send_liquidation(self, now: int) -> None:
        for contract in self._choose_contracts("futures", 1):
            history = contract.history
            has_fallen = history.get_price(now) < history.get_price(now - 10 * SECOND_MS)
            side: PositionSide = "long" if has_fallen else "short"
            notional = min(4_000_000, self._random.lognormvariate(9.3, 1.8))
            self._simulator.send_liquidation(
                LiquidationRequest(
                    symbol=contract.instrument.symbol,
                    side=side,
                    notional_usd=Decimal(int(notional) + 5),
                )
            )
