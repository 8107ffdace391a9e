"""OKX's public channels. Swap sizes are in contracts."""

from collections.abc import Sequence
from functools import partial
from typing import Any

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
from tidemark.sources.exchange.venue import (
    CandleRow,
    Channel,
    Mappings,
    Parser,
    build_candle,
    parse_decimal,
    split_batches,
)

_ARGUMENTS_PER_REQUEST = 200
_LIQUIDATION_CHANNEL = "liquidation-orders"
_TAKER_SIDES: dict[str, TradeSide] = {"buy": "buy", "sell": "sell"}
# By the order's side, because `posSide` is "net" for accounts in one-way mode.
_LIQUIDATED_SIDES: dict[str, PositionSide] = {"sell": "long", "buy": "short"}


def build_channels(exchange: Any, market: Market) -> list[Channel]:
    channels: list[tuple[StreamKind, str, Parser]]
    if market == "spot":
        channels = [(StreamKind.SPOT_FILLS, "trades", partial(parse_fills, "spot"))]
    else:
        channels = [
            (StreamKind.FUTURES_FILLS, "trades", partial(parse_fills, "futures")),
            (StreamKind.LIQUIDATIONS, _LIQUIDATION_CHANNEL, parse_liquidations),
            (StreamKind.CANDLES, "candle1m", parse_candles),
            (StreamKind.TICKERS, "tickers", parse_tickers),
            (StreamKind.OPEN_INTEREST, "open-interest", parse_open_interest),
        ]
    return [
        Channel(kind, exchange.get_url(name), partial(_build_requests, name), parser, _is_error)
        for kind, name, parser in channels
    ]


def _build_requests(
    channel_name: str, market_ids: Sequence[str], is_subscription: bool
) -> list[dict[str, Any]]:
    if channel_name == _LIQUIDATION_CHANNEL:
        # One subscription covers every swap, and repeating it has no effect.
        request = {"op": "subscribe", "args": [{"channel": channel_name, "instType": "SWAP"}]}
        return [request] if is_subscription and market_ids else []
    return [
        {
            "op": "subscribe" if is_subscription else "unsubscribe",
            "args": [{"channel": channel_name, "instId": market_id} for market_id in batch],
        }
        for batch in split_batches(market_ids, _ARGUMENTS_PER_REQUEST)
    ]


def _is_error(message: Any) -> bool:
    return bool(message.get("event") == "error")


def select_candle_row(row: Any) -> CandleRow:
    """Replace the volume in contracts with the volume in base units that follows it."""
    return [*row[:5], row[6]]


def build_ticker(symbol: str, row: Any) -> Ticker:
    last_price = parse_decimal(row["last"])
    return Ticker(
        symbol=symbol,
        time=int(row["ts"]),
        last_price=last_price,
        open_price=parse_decimal(row["open24h"]),
        high_price=parse_decimal(row["high24h"]),
        low_price=parse_decimal(row["low24h"]),
        # An estimate: OKX publishes a swap's 24-hour volume only in contracts and base units.
        quote_volume=parse_decimal(row["volCcy24h"]) * last_price,
    )


def build_open_interest(symbol: str, row: Any) -> OpenInterest:
    return OpenInterest(symbol, int(row["ts"]), parse_decimal(row["oiCcy"]))


def parse_fills(market: Market, message: Any, mappings: Mappings) -> Sequence[Fill]:
    return [
        Fill(
            market,
            mapping.symbol,
            int(trade["tradeId"]),
            int(trade["ts"]),
            _TAKER_SIDES[trade["side"]],
            parse_decimal(trade["px"]) * mapping.price_factor,
            parse_decimal(trade["sz"]) * mapping.quantity_factor,
        )
        for trade in message["data"]
        if (mapping := mappings.get(trade["instId"]))
    ]


def parse_liquidations(message: Any, mappings: Mappings) -> Sequence[Liquidation]:
    return [
        Liquidation(
            symbol=mapping.symbol,
            time=int(order["ts"]),
            side=_LIQUIDATED_SIDES[order["side"]],
            price=parse_decimal(order["bkPx"]),
            quantity=parse_decimal(order["sz"]) * mapping.quantity_factor,
        )
        for row in message["data"]
        if (mapping := mappings.get(row["instId"]))
        for order in row["details"]
    ]


def parse_candles(message: Any, mappings: Mappings) -> Sequence[Candle]:
    mapping = mappings.get(message["arg"]["instId"])
    if mapping is None:
        return ()
    return [
        build_candle(mapping.symbol, Interval.MINUTE_1, select_candle_row(row), row[8] == "1")
        for row in message["data"]
    ]


def parse_tickers(message: Any, mappings: Mappings) -> Sequence[Ticker]:
    return [
        build_ticker(mapping.symbol, row)
        for row in message["data"]
        if (mapping := mappings.get(row["instId"]))
    ]


def parse_open_interest(message: Any, mappings: Mappings) -> Sequence[OpenInterest]:
    return [
        build_open_interest(mapping.symbol, row)
        for row in message["data"]
        if (mapping := mappings.get(row["instId"]))
    ]
