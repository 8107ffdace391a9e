"""Binance's combined streams."""

from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal
from functools import partial
from itertools import count
from typing import Any, TypedDict

import msgspec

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


class _Trade(msgspec.Struct, gc=False):
    market_id: str = msgspec.field(name="s")
    id: int = msgspec.field(name="a")
    time: int = msgspec.field(name="T")
    is_buyer_maker: bool = msgspec.field(name="m")
    price: Decimal = msgspec.field(name="p")
    quantity: Decimal = msgspec.field(name="q")


class _TradeMessage(TypedDict, total=False):
    data: _Trade
    error: Any
    code: Any


# Trades are most of the traffic. A typed decoder skips their unused fields and builds no dict.
_decode_trade_frame = msgspec.json.Decoder(_TradeMessage).decode


def build_channels(exchange: Any, market: Market) -> list[Channel]:
    raw_stream_url = exchange.get_ws_url("spot" if market == "spot" else "linear", "market")
    url = raw_stream_url.removesuffix("/ws") + "/stream"

    def build_channel(kind: StreamKind, stream_name: str, parser: Parser) -> Channel:
        build_requests = partial(_build_requests, stream_name)
        return Channel(kind, url, build_requests, parser, _is_error, _REQUEST_INTERVAL_SECONDS)

    fill_kind = StreamKind.SPOT_FILLS if market == "spot" else StreamKind.FUTURES_FILLS
    fills = replace(
        build_channel(fill_kind, "aggTrade", partial(parse_fills, market)),
        decode_frame=_decode_trade_frame,
    )
    if market == "spot":
        return [fills]
    return [
        fills,
        build_channel(StreamKind.LIQUIDATIONS, "forceOrder", parse_liquidations),
        build_channel(StreamKind.CANDLES, "kline_1m", parse_candles),
        build_channel(StreamKind.TICKERS, "miniTicker", parse_tickers),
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


def parse_fills(market: Market, message: _TradeMessage, mappings: Mappings) -> Sequence[Fill]:
    trade = message["data"]
    mapping = mappings.get(trade.market_id)
    if mapping is None:
        return ()
    if not (trade.price.is_finite() and trade.quantity.is_finite()):
        raise ValueError(f"expected a finite price and quantity, got {trade!r}")
    fill = Fill(
        market,
        mapping.symbol,
        trade.id,
        trade.time,
        "sell" if trade.is_buyer_maker else "buy",
        trade.price * mapping.price_factor,
        trade.quantity * mapping.quantity_factor,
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
