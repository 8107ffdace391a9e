"""Binance's wire formats for contracts, candles, tickers, trades and liquidations."""

from decimal import Decimal
from typing import Any

from dev.upstream.exchange.candles import Candle
from dev.upstream.exchange.instruments import QUOTE_ASSET, Instrument
from tidemark.core.clock import MINUTE_MS
from tidemark.core.trading import Market, PositionSide, TradeSide

Payload = dict[str, Any]

_PERPETUAL_DELIVERY_TIME = 4_133_404_800_000
_MEAN_TRADE_NOTIONAL_USD = 2_500

# Stream field to `/ticker/24hr` field.
_MINI_TICKER_FIELDS = {
    "s": "symbol",
    "c": "lastPrice",
    "o": "openPrice",
    "h": "highPrice",
    "l": "lowPrice",
    "v": "volume",
    "q": "quoteVolume",
}
_TICKER_FIELDS = {
    **_MINI_TICKER_FIELDS,
    "p": "priceChange",
    "P": "priceChangePercent",
    "w": "weightedAvgPrice",
    "Q": "lastQty",
    "O": "openTime",
    "C": "closeTime",
    "F": "firstId",
    "L": "lastId",
    "n": "count",
}


def format_futures_symbol(instrument: Instrument, is_delisted: bool) -> Payload:
    return {
        "symbol": instrument.symbol,
        "pair": instrument.symbol,
        "contractType": instrument.contract_type,
        "deliveryDate": _PERPETUAL_DELIVERY_TIME,
        "onboardDate": instrument.listing_time,
        "status": "SETTLING" if is_delisted else "TRADING",
        "baseAsset": instrument.base,
        "quoteAsset": QUOTE_ASSET,
        "marginAsset": QUOTE_ASSET,
        "pricePrecision": -instrument.tick_size.adjusted(),
        "quantityPrecision": -instrument.step_size.adjusted(),
        "baseAssetPrecision": 8,
        "quotePrecision": 8,
        "underlyingType": "COIN" if instrument.contract_type == "PERPETUAL" else "COMMODITY",
        "filters": _format_filters(instrument.tick_size, instrument.step_size),
        "orderTypes": ["LIMIT", "MARKET"],
        "timeInForce": ["GTC", "IOC", "FOK"],
    }


def format_spot_symbol(instrument: Instrument, is_delisted: bool) -> Payload:
    scale = instrument.get_unit_scale("spot")
    return {
        "symbol": instrument.get_market_symbol("spot"),
        "status": "BREAK" if is_delisted else "TRADING",
        "baseAsset": instrument.spot_base,
        "baseAssetPrecision": 8,
        "quoteAsset": QUOTE_ASSET,
        "quotePrecision": 8,
        "quoteAssetPrecision": 8,
        "orderTypes": ["LIMIT", "MARKET"],
        "isSpotTradingAllowed": True,
        "isMarginTradingAllowed": False,
        "filters": _format_filters(instrument.tick_size / scale, instrument.step_size),
        "permissions": [],
        "permissionSets": [["SPOT"]],
    }


def _format_filters(tick_size: Decimal, step_size: Decimal) -> list[Payload]:
    tick, step = f"{tick_size:f}", f"{step_size:f}"
    return [
        {"filterType": "PRICE_FILTER", "minPrice": tick, "maxPrice": "4000000", "tickSize": tick},
        {"filterType": "LOT_SIZE", "minQty": step, "maxQty": "90000000000", "stepSize": step},
    ]


def format_kline_row(instrument: Instrument, candle: Candle, close_time: int) -> list[Any]:
    """Return a `/klines` row. The fields after the close time are estimates and not additive."""
    tick_size, step_size = instrument.tick_size, instrument.step_size
    volume = candle.volume * step_size
    quote_volume = (candle.high + candle.low) // 2 * tick_size * volume
    taker_share = 0.55 if candle.close >= candle.open else 0.45
    return [
        candle.open_time,
        f"{candle.open * tick_size:f}",
        f"{candle.high * tick_size:f}",
        f"{candle.low * tick_size:f}",
        f"{candle.close * tick_size:f}",
        f"{volume:f}",
        close_time,
        f"{quote_volume:f}",
        int(quote_volume) // _MEAN_TRADE_NOTIONAL_USD + 1,
        f"{int(candle.volume * taker_share) * step_size:f}",
        f"{float(quote_volume) * taker_share:.4f}",
        "0",
    ]


def format_kline_event(instrument: Instrument, candle: Candle, now: int) -> Payload:
    close_time = candle.open_time + MINUTE_MS - 1
    kline = dict(zip("tohlcvTqnVQB", format_kline_row(instrument, candle, close_time), strict=True))
    kline.update(s=instrument.symbol, i="1m", f=1, L=kline["n"], x=now > close_time)
    return {"e": "kline", "E": now, "s": instrument.symbol, "k": kline}


def format_ticker(instrument: Instrument, day: Candle, now: int) -> Payload:
    row = format_kline_row(instrument, day, now)
    open_price, high, low, close, volume, _, quote_volume, trade_count = row[1:9]
    return {
        "symbol": instrument.symbol,
        "priceChange": f"{(day.close - day.open) * instrument.tick_size:f}",
        "priceChangePercent": f"{100 * (day.close / day.open - 1):.3f}",
        "weightedAvgPrice": f"{(day.high + day.low) // 2 * instrument.tick_size:f}",
        "lastPrice": close,
        "lastQty": f"{instrument.step_size:f}",
        "openPrice": open_price,
        "highPrice": high,
        "lowPrice": low,
        "volume": volume,
        "quoteVolume": quote_volume,
        "openTime": day.open_time,
        "closeTime": now,
        "firstId": 1,
        "lastId": trade_count,
        "count": trade_count,
    }


def format_ticker_event(ticker: Payload, channel: str) -> Payload:
    """Convert a result of `format_ticker` to an event of `channel`: `ticker` or `miniTicker`."""
    event_type, fields = (
        ("24hrTicker", _TICKER_FIELDS)
        if channel == "ticker"
        else ("24hrMiniTicker", _MINI_TICKER_FIELDS)
    )
    values = {key: ticker[name] for key, name in fields.items()}
    return {"e": event_type, "E": ticker["closeTime"], **values}


def format_trade_event(
    market: Market,
    market_symbol: str,
    trade_id: int,
    side: TradeSide,
    price: Decimal,
    quantity: Decimal,
    trade_time: int,
    now: int,
) -> Payload:
    market_fields = {"M": True} if market == "spot" else {"nq": f"{quantity:f}", "st": 1}
    return {
        "e": "aggTrade",
        "E": max(now, trade_time),
        "a": trade_id,
        "s": market_symbol,
        "p": f"{price:f}",
        "q": f"{quantity:f}",
        "f": trade_id,
        "l": trade_id,
        "T": trade_time,
        "m": side == "sell",
        **market_fields,
    }


def format_liquidation_event(
    instrument: Instrument, side: PositionSide, price: Decimal, quantity: Decimal, time_ms: int
) -> Payload:
    # As on Binance, the limit price differs from the average price and `l` is only the last fill.
    limit_price = price * Decimal("0.995" if side == "long" else "1.005")
    last_fill = max(instrument.step_size, (quantity / 4).quantize(instrument.step_size))
    order = {
        "s": instrument.symbol,
        "S": "SELL" if side == "long" else "BUY",
        "o": "LIMIT",
        "f": "IOC",
        "q": f"{quantity:f}",
        "p": f"{limit_price.quantize(instrument.tick_size):f}",
        "ap": f"{price:f}",
        "X": "FILLED",
        "l": f"{last_fill:f}",
        "z": f"{quantity:f}",
        "T": time_ms,
        "ps": instrument.symbol,
        "st": 1,
    }
    return {"e": "forceOrder", "E": time_ms, "o": order}
