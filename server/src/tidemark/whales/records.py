"""Builds the stored records and their events. Ids derive from content, so a replay adds nothing."""

from hashlib import blake2b

from tidemark.events.schemas import LiquidationEvent, WhaleAlertType, WhaleTradeEvent
from tidemark.sources.exchange import types as exchange
from tidemark.whales.merging import MergedTrade
from tidemark.whales.schemas import Liquidation, WhaleLabel, WhaleTrade

_SPOT_LABELS: dict[str, WhaleLabel] = {"buy": "spotBuy", "sell": "spotSell"}
_ALERT_TYPES: dict[WhaleLabel, WhaleAlertType] = {
    "newLong": "whaleLongEntry",
    "newShort": "whaleShortEntry",
    "longClosed": "whaleLongExit",
    "shortClosed": "whaleShortExit",
    "large": "largeTrade",
    "spotBuy": "spotBuy",
    "spotSell": "spotSell",
}


def _derive_id(*parts: object) -> str:
    return blake2b(":".join(map(str, parts)).encode(), digest_size=12).hexdigest()


def build_whale_trade(trade: MergedTrade, price_precision: int) -> WhaleTrade:
    is_futures = trade.market == "futures"
    return WhaleTrade(
        id=_derive_id(trade.market, trade.symbol, trade.side, trade.time),
        symbol=trade.symbol,
        market=trade.market,
        side=trade.side,
        notional_usd=float(trade.notional),
        time=trade.time,
        oi_delta=None,
        label="large" if is_futures else _SPOT_LABELS[trade.side],
        is_pending=is_futures,
        price=round(trade.notional / trade.quantity, price_precision),
        quantity=trade.quantity.normalize(),
        fill_count=trade.fill_count,
    )


def build_liquidation(record: exchange.Liquidation) -> Liquidation:
    price, quantity = record.price.normalize(), record.quantity.normalize()
    return Liquidation(
        id=_derive_id(record.symbol, record.side, record.time, price, quantity),
        symbol=record.symbol,
        side=record.side,
        notional_usd=float(price * quantity),
        time=record.time,
        price=record.price,
    )


def build_whale_trade_event(trade: WhaleTrade) -> WhaleTradeEvent:
    return WhaleTradeEvent(
        key=f"whale:{trade.id}",
        time=trade.time,
        type=_ALERT_TYPES[trade.label],
        symbol=trade.symbol,
        notional_usd=trade.notional_usd,
        price=trade.price,
        oi_delta=trade.oi_delta,
    )


def build_liquidation_event(liquidation: Liquidation) -> LiquidationEvent:
    return LiquidationEvent(
        key=f"liquidation:{liquidation.id}",
        time=liquidation.time,
        type="longLiquidation" if liquidation.side == "long" else "shortLiquidation",
        symbol=liquidation.symbol,
        notional_usd=liquidation.notional_usd,
        price=liquidation.price,
    )
