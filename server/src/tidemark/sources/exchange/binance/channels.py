"""Binance's combined streams."""

from collections.abc import Sequence
from functools import partial
from itertools import count
from typing import Any

from tidemark.core.intervals import Interval
from tidemark.core.trading import Market, PositionSide
from tidemark.sources.exchange.types import Candle, Fill, Liquidation, StreamKind, Ticker
from tidemark.sources.exchange.venue import (
    Channel,
    Mappings,
    Parser,
    build_candle,
    parse_decimal,
    split_batches,
)

_STREAMS_PER_REQUEST = 200
# A spot connection accepts 5 messages a second, pings and pongs included.
_REQUEST_INTERVAL_SECONDS = 0.3
_LIQUIDATED_SIDES: dict[str, PositionSide] = {"SELL": "long", "BUY": "short"}

_request_ids = count(1)


def build_channels(exchange: Any, market: Market) -> list[Channel]:
    streams: list[tuple[StreamKind, str, Parser]]
    if market == "spot":
        raw_stream_url = exchange.get_ws_url("spot", "market")
        streams = [(StreamKind.SPOT_FILLS, "aggTrade", partial(parse_fills, "spot"))]
    else:
        raw_stream_url = exchange.get_ws_url("linear", "market")
        streams = [
            (StreamKind.FUTURES_FILLS, "aggTrade", partial(parse_fills, "futures")),
            (StreamKind.LIQUIDATIONS, "forceOrder", parse_liquidations),
            (StreamKind.CANDLES, "kline_1m", parse_candles),
            (StreamKind.TICKERS, "miniTicker", parse_tickers),
        ]
    url = raw_stream_url.removesuffix("/ws") + "/stream"
    return [
        Channel(
            kind, url, partial(_build_requests, name), parser, _is_error, _REQUEST_INTERVAL_SECONDS
        )
        for kind, name, parser in streams
    ]


def _build_requests(
    stream_name: str, market_ids: Sequence[str], is_subscription: bool
) -> list[dict[str, Any]]:
    return [
        {
            "method": "SUBSCRIBE" if is_subscription else "UNSUBSCRIBE",
            "params": [f"{market_id.lower()}@{stream_name}" for market_id in batch],
            "id": next(_request_ids),
        }
        for batch in split_batches(market_ids, _STREAMS_PER_REQUEST)
    ]


def _is_error(message: Any) -> bool:
    return "error" in message or "code" in message


def parse_fills(market: Market, message: Any, mappings: Mappings) -> Sequence[Fill]:
    trade = message["data"]
    mapping = mappings.get(trade["s"])
    if mapping is None:
        return ()
    fill = Fill(
        market,
        mapping.symbol,
        int(trade["a"]),
        int(trade["T"]),
        "sell" if trade["m"] else "buy",  # `m`: the buyer is the maker.
        parse_decimal(trade["p"]) * mapping.price_factor,
        parse_decimal(trade["q"]) * mapping.quantity_factor,
    )
    return (fill,)


def parse_liquidations(message: Any, mappings: Mappings) -> Sequence[Liquidation]:
    order = message["data"]["o"]
    mapping = mappings.get(order["s"])
    if mapping is None:
        return ()
    liquidation = Liquidation(
        symbol=mapping.symbol,
        time=int(order["T"]),
        side=_LIQUIDATED_SIDES[order["S"]],
        price=parse_decimal(order["ap"]),
        quantity=parse_decimal(order["z"]),  # The accumulated quantity; `l` is only the last fill.
    )
    return (liquidation,)


def parse_candles(message: Any, mappings: Mappings) -> Sequence[Candle]:
    mapping = mappings.get(message["data"]["s"])
    if mapping is None:
        return ()
    kline = message["data"]["k"]
    row = [kline[key] for key in ("t", "o", "h", "l", "c", "v")]
    return (build_candle(mapping.symbol, Interval.MINUTE_1, row, kline["x"] is True),)


def parse_tickers(message: Any, mappings: Mappings) -> Sequence[Ticker]:
    ticker = message["data"]
    mapping = mappings.get(ticker["s"])
    if mapping is None:
        return ()
    values = (parse_decimal(ticker[key]) for key in ("c", "o", "h", "l", "q"))
    return (Ticker(mapping.symbol, int(ticker["E"]), *values),)
