"""The events that can cause an alert. None of them names a device."""

from typing import Annotated, Literal

from pydantic import Field

from tidemark.core.schemas import ApiModel, DecimalString, EpochMs

WhaleAlertType = Literal[
    "whaleLongEntry",
    "whaleShortEntry",
    "whaleLongExit",
    "whaleShortExit",
    "largeTrade",
    "spotBuy",
    "spotSell",
]
LiquidationAlertType = Literal["longLiquidation", "shortLiquidation"]
PriceMoveAlertType = Literal["priceSurge", "priceDrop"]
MarketAlertType = Literal[WhaleAlertType, LiquidationAlertType, PriceMoveAlertType]
LeadMinutes = Literal[0, 15, 60, 1440]


class BaseEvent(ApiModel):
    key: str
    """Deterministic and unique, so that appending an event twice stores it once."""
    time: EpochMs


class WhaleTradeEvent(BaseEvent):
    type: WhaleAlertType
    symbol: str
    notional_usd: float
    price: DecimalString
    oi_delta: float | None


class LiquidationEvent(BaseEvent):
    type: LiquidationAlertType
    symbol: str
    notional_usd: float
    price: DecimalString


class PriceMoveEvent(BaseEvent):
    type: PriceMoveAlertType
    symbol: str
    change_pct: float
    price: DecimalString


class IndicatorReminderEvent(BaseEvent):
    """One per release time and lead, for all indicators that are released together."""

    type: Literal["indicatorReminder"]
    indicator_codes: list[str]
    release_at: EpochMs
    lead_minutes: LeadMinutes


class IndicatorResultEvent(BaseEvent):
    """`time` is when the value was first seen."""

    type: Literal["indicatorResult"]
    indicator_code: str
    release_at: EpochMs
    value: DecimalString


AlertableEvent = Annotated[
    WhaleTradeEvent
    | LiquidationEvent
    | PriceMoveEvent
    | IndicatorReminderEvent
    | IndicatorResultEvent,
    Field(discriminator="type"),
]
