"""The HTTP API with which tests steer the exchange, under `/control/exchange/`.

Bodies are JSON and typed in `schemas.py`; `?` marks an optional field. `symbol` is always the
perpetual's, also for a spot trade. Times and durations follow the simulator's clock. An invalid
body gets status 400 and `{"error": message}`.

POST
    trades          {symbol, side: buy|sell, notionalUsd | quantity, market?, price?, fillCount?,
                    time?} sends one taker order as same-timestamp fills and returns it. A notional
                    is rounded up to the step size. Injected orders do not alter candles.
    liquidations    {symbol, side: long|short, notionalUsd | quantity, price?, time?}
    burst           {symbols, tradeCount, notionalUsd?, market?} sends trades round-robin. The
                    timestamps of one symbol are 1 ms apart, so they can run ahead of the clock.
    open-interest   {symbol, value | changePct | isWithheld, time?} holds the figure from `time`
                    (default: now) on. While it is withheld, requests for it fail.
    price-move      {changePct, symbols?, durationSeconds?} scales prices linearly and for good,
                    on top of their own movement. The default is every symbol.
    drop            Aborts every WebSocket connection.
    silence         {kinds: [aggTrade|kline_1m|ticker|forceOrder]} stops those streams, which
                    still acknowledge subscriptions. An empty list resumes them.
    malformed-frame {text?} sends `text` (default: truncated JSON) on every connection.
    repeat-frames   {frameCount?} resends each connection's last events.
    rate-limit      {durationSeconds} answers every REST request with 429 for that long.
    delist          {symbol}
    outage          {isDown} drops connections, and answers REST and handshakes with 503.
    reset           Clears faults, overrides, statistics and logs, but not price moves.

GET
    statistics      {peakWeights: {futures, futuresData, spot}, refusalCount, requestCounts}
    subscriptions   {connectionCount, futures: [stream], spot: [stream]}
    sent            {whaleTrades, liquidations}, oldest first
"""

import asyncio
from decimal import Decimal

from aiohttp import web

from dev.upstream.control import ControlModel, InvalidRequestError, create_control_route
from dev.upstream.exchange import schemas
from dev.upstream.exchange.simulator import ExchangeSimulator
from tidemark.core.clock import SECOND_MS

_BURST_BATCH_SIZE = 1_000


class _Controller:
    def __init__(self, simulator: ExchangeSimulator) -> None:
        self._simulator = simulator
        self._hub = simulator.hub

    async def send_trade(self, body: schemas.TradeRequest) -> schemas.SentOrder:
        return self._simulator.send_trade(body)

    async def send_liquidation(self, body: schemas.LiquidationRequest) -> schemas.SentOrder:
        return self._simulator.send_liquidation(body)

    async def send_burst(self, body: schemas.BurstRequest) -> None:
        for symbol in body.symbols:
            self._simulator.get_contract(symbol, body.market)
        for index in range(body.trade_count):
            round_index, symbol_index = divmod(index, len(body.symbols))
            self._simulator.send_trade(
                schemas.TradeRequest(
                    market=body.market,
                    symbol=body.symbols[symbol_index],
                    side="sell" if round_index % 2 else "buy",
                    notional_usd=body.notional_usd,
                )
            )
            if index % _BURST_BATCH_SIZE == 0:
                await asyncio.sleep(0)

    async def set_open_interest(self, body: schemas.OpenInterestRequest) -> object:
        derivatives = self._simulator.get_contract(body.symbol).derivatives
        start = self._simulator.clock.get_time_ms() if body.time is None else body.time
        value: Decimal | None = body.value
        if body.change_pct is not None:
            current = derivatives.get_open_interest(start)
            if current is None:
                raise InvalidRequestError(f"changePct needs a value, but {body.symbol} is withheld")
            value = current * (1 + body.change_pct / 100)
        derivatives.override_open_interest(start, value)
        return {"value": value}

    async def move_prices(self, body: schemas.PriceMoveRequest) -> None:
        simulator = self._simulator
        symbols = simulator.contracts if body.symbols is None else body.symbols
        now = simulator.clock.get_time_ms()
        for contract in [simulator.get_contract(symbol) for symbol in symbols]:
            contract.history.add_move(now, body.duration_seconds, body.change_pct / 100)

    async def drop_connections(self, _: ControlModel) -> None:
        self._hub.drop_connections()

    async def silence_streams(self, body: schemas.SilenceRequest) -> None:
        self._hub.silenced_kinds = set(body.kinds)

    async def send_malformed_frame(self, body: schemas.MalformedFrameRequest) -> None:
        for connection in self._hub.connections:
            connection.send_frame(body.text.encode())

    async def repeat_frames(self, body: schemas.RepeatRequest) -> None:
        for connection in self._hub.connections:
            for frame in list(connection.recent_frames)[-body.frame_count :]:
                connection.send_frame(frame)

    async def start_rate_limit(self, body: schemas.RateLimitRequest) -> None:
        now = self._simulator.clock.get_time_ms()
        self._simulator.rate_limited_until = now + body.duration_seconds * SECOND_MS

    async def delist_symbol(self, body: schemas.SymbolRequest) -> None:
        self._simulator.get_contract(body.symbol).is_delisted = True

    async def set_outage(self, body: schemas.OutageRequest) -> None:
        self._simulator.is_down = body.is_down
        if body.is_down:
            self._hub.drop_connections()

    async def reset_state(self, _: ControlModel) -> None:
        self._simulator.reset()

    async def get_statistics(self, _: ControlModel) -> object:
        windows = self._simulator.weight_windows
        return {
            "peakWeights": {name: window.peak_weight for name, window in windows.items()},
            "refusalCount": self._simulator.refusal_count,
            "requestCounts": self._simulator.request_counts,
        }

    async def get_subscriptions(self, _: ControlModel) -> object:
        streams: dict[str, list[str]] = {"futures": [], "spot": []}
        for connection in self._hub.connections:
            streams[connection.market] += sorted(connection.streams)
        return {"connectionCount": len(self._hub.connections), **streams}

    async def get_sent_orders(self, _: ControlModel) -> object:
        return {
            "whaleTrades": list(self._simulator.sent_whale_trades),
            "liquidations": list(self._simulator.sent_liquidations),
        }


def create_control_routes(simulator: ExchangeSimulator) -> list[web.RouteDef]:
    controller = _Controller(simulator)
    return [
        create_control_route("exchange/trades", schemas.TradeRequest, controller.send_trade),
        create_control_route(
            "exchange/liquidations", schemas.LiquidationRequest, controller.send_liquidation
        ),
        create_control_route("exchange/burst", schemas.BurstRequest, controller.send_burst),
        create_control_route(
            "exchange/open-interest", schemas.OpenInterestRequest, controller.set_open_interest
        ),
        create_control_route(
            "exchange/price-move", schemas.PriceMoveRequest, controller.move_prices
        ),
        create_control_route("exchange/drop", ControlModel, controller.drop_connections),
        create_control_route(
            "exchange/silence", schemas.SilenceRequest, controller.silence_streams
        ),
        create_control_route(
            "exchange/malformed-frame",
            schemas.MalformedFrameRequest,
            controller.send_malformed_frame,
        ),
        create_control_route(
            "exchange/repeat-frames", schemas.RepeatRequest, controller.repeat_frames
        ),
        create_control_route(
            "exchange/rate-limit", schemas.RateLimitRequest, controller.start_rate_limit
        ),
        create_control_route("exchange/delist", schemas.SymbolRequest, controller.delist_symbol),
        create_control_route("exchange/outage", schemas.OutageRequest, controller.set_outage),
        create_control_route("exchange/reset", ControlModel, controller.reset_state),
        create_control_route("exchange/statistics", ControlModel, controller.get_statistics, "GET"),
        create_control_route(
            "exchange/subscriptions", ControlModel, controller.get_subscriptions, "GET"
        ),
        create_control_route("exchange/sent", ControlModel, controller.get_sent_orders, "GET"),
    ]
