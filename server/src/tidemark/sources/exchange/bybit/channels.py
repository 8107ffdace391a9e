"""Bybit's public topics."""

from collections.abc import Sequence
from functools import partial
from typing import Any

from tidemark.core.clock import SECOND_MS
from tidemark.core.intervals import Interval
from tidemark.core.trading import Market, PositionSide, TradeSide
from tidemark.sources.exchange.types import (
    Candle,
    Fill,
    Liquidation,
    OpenInterest,
    StreamKind,
    Ticker,
)
from tidemark.sources.exchange.venue import Channel, Mappings, Parser, build_candle, parse_decimal

_TAKER_SIDES: dict[str, TradeSide] = {"Buy": "buy", "Sell": "sell"}
# Unlike other exchanges, Bybit reports the side of the position, not of the closing order.
_LIQUIDATED_SIDES: dict[str, PositionSide] = {"Buy": "long", "Sell": "short"}
_TICKER_FIELDS = ("lastPrice", "prevPrice24h", "highPrice24h", "lowPrice24h", "turnover24h")
_OPEN_INTEREST_REPEAT_MS = 5 * SECOND_MS


def build_channels(exchange: Any, market: Market) -> list[Channel]:
    topics: list[tuple[StreamKind, str, Parser]]
    if market == "spot":
        topics = [(StreamKind.SPOT_FILLS, "publicTrade", partial(parse_fills, "spot"))]
    else:
        topics = [
            (StreamKind.FUTURES_FILLS, "publicTrade", partial(parse_fills, "futures")),
            (StreamKind.LIQUIDATIONS, "allLiquidation", parse_liquidations),
            (StreamKind.CANDLES, "kline.1", parse_candles),
            (StreamKind.TICKERS, "tickers", partial(parse_tickers, {})),
            (StreamKind.OPEN_INTEREST, "tickers", partial(parse_open_interest, {})),
        ]
    urls = exchange.urls["api"]["ws"]["public"]
    url = exchange.implode_hostname(urls["spot" if market == "spot" else "linear"])
    return [
        Channel(kind, url, partial(_build_requests, topic), parser, _is_error)
        for kind, topic, parser in topics
    ]


def _build_requests(
    topic: str, market_ids: Sequence[str], is_subscription: bool
) -> list[dict[str, Any]]:
    # One topic per request, because one delisted symbol fails a whole request.
    operation = "subscribe" if is_subscription else "unsubscribe"
    return [{"op": operation, "args": [f"{topic}.{market_id}"]} for market_id in market_ids]


def _is_error(message: Any) -> bool:
    return message.get("success") is False


def build_ticker(symbol: str, time: int, fields: Any) -> Ticker:
    return Ticker(symbol, time, *(parse_decimal(fields[name]) for name in _TICKER_FIELDS))


def parse_fills(market: Market, message: Any, mappings: Mappings) -> Sequence[Fill]:
    return [
        Fill(
            market,
            mapping.symbol,
            str(trade["i"]),
            int(trade["T"]),
            _TAKER_SIDES[trade["S"]],
            parse_decimal(trade["p"]) * mapping.price_factor,
            parse_decimal(trade["v"]) * mapping.quantity_factor,
        )
        for trade in message["data"]
        if (mapping := mappings.get(trade["s"]))
    ]


def parse_liquidations(message: Any, mappings: Mappings) -> Sequence[Liquidation]:
    return [
        Liquidation(
            symbol=mapping.symbol,
            time=int(row["T"]),
            side=_LIQUIDATED_SIDES[row["S"]],
            price=parse_decimal(row["p"]),  # The bankruptcy price; no fill price is published.
            quantity=parse_decimal(row["v"]),
        )
        for row in message["data"]
        if (mapping := mappings.get(row["s"]))
    ]


def parse_candles(message: Any, mappings: Mappings) -> Sequence[Candle]:
    mapping = mappings.get(message["topic"].rpartition(".")[2])
    if mapping is None:
        return ()
    return [
        build_candle(
            mapping.symbol,
            Interval.MINUTE_1,
            [kline[key] for key in ("start", "open", "high", "low", "close", "volume")],
            kline["confirm"] is True,
        )
        for kline in message["data"]
    ]


def parse_tickers(
    fields_by_symbol: dict[str, dict[str, str]], message: Any, mappings: Mappings
) -> Sequence[Ticker]:
    """Merge a snapshot, or a delta of only the changed fields, into `fields_by_symbol`."""
    update = message["data"]
    mapping = mappings.get(update["symbol"])
    changes = {name: update[name] for name in _TICKER_FIELDS if name in update}
    if mapping is None or not changes:
        return ()
    fields = fields_by_symbol.get(mapping.symbol, {}) | changes
    ticker = build_ticker(mapping.symbol, int(message["ts"]), fields)
    fields_by_symbol[mapping.symbol] = fields
    return (ticker,)


def parse_open_interest(
    latest_by_symbol: dict[str, OpenInterest], message: Any, mappings: Mappings
) -> Sequence[OpenInterest]:
    """Return each change, and repeat the latest value, which a delta without the field confirms."""
    update = message["data"]
    mapping = mappings.get(update["symbol"])
    if mapping is None:
        return ()
    time = int(message["ts"])
    latest = latest_by_symbol.get(mapping.symbol)
    if "openInterest" in update:
        quantity = parse_decimal(update["openInterest"])
    elif latest is not None and time - latest.time >= _OPEN_INTEREST_REPEAT_MS:
        quantity = latest.quantity
    else:
        return ()
    sample = latest_by_symbol[mapping.symbol] = OpenInterest(mapping.symbol, time, quantity)
    return (sample,)
