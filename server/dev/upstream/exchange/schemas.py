"""Bodies of the control API. Fields are camelCase on the wire; symbols are the perpetual's."""

from decimal import Decimal
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from dev.upstream.control import ControlModel
from dev.upstream.exchange.streams import MAX_REPEATED_FRAME_COUNT
from tidemark.core.trading import Market, PositionSide, TradeSide

PositiveDecimal = Annotated[Decimal, Field(gt=0)]


class SymbolRequest(ControlModel):
    symbol: str


class OrderRequest(SymbolRequest):
    """`price` (default: the last price) and `quantity` are in the units of the target market."""

    notional_usd: PositiveDecimal | None = None
    quantity: PositiveDecimal | None = None
    price: PositiveDecimal | None = None
    time: int | None = None

    @model_validator(mode="after")
    def check_size(self) -> Self:
        if (self.notional_usd is None) == (self.quantity is None):
            raise ValueError("exactly one of notionalUsd and quantity is required")
        return self


class TradeRequest(OrderRequest):
    market: Market = "futures"
    side: TradeSide
    fill_count: int = Field(default=1, ge=1, le=1_000)


class LiquidationRequest(OrderRequest):
    side: PositionSide


class BurstRequest(ControlModel):
    market: Market = "futures"
    symbols: list[str] = Field(min_length=1)
    trade_count: int = Field(ge=1, le=200_000)
    notional_usd: PositiveDecimal = Decimal(100)


class OpenInterestRequest(SymbolRequest):
    value: PositiveDecimal | None = None
    change_pct: Decimal | None = Field(default=None, gt=-100)
    is_withheld: bool = False
    time: int | None = None

    @model_validator(mode="after")
    def check_mode(self) -> Self:
        if (self.value is not None) + (self.change_pct is not None) + self.is_withheld != 1:
            raise ValueError("exactly one of value, changePct and isWithheld is required")
        return self


class PriceMoveRequest(ControlModel):
    symbols: list[str] | None = None
    change_pct: float = Field(ge=-90, le=900)
    duration_seconds: int = Field(default=1, ge=1, le=3_600)


class SilenceRequest(ControlModel):
    kinds: set[Literal["aggTrade", "kline_1m", "ticker", "forceOrder"]]


class MalformedFrameRequest(ControlModel):
    text: str = '{"e":"aggTrade","s":"BTCUSDT","p":'


class RepeatRequest(ControlModel):
    frame_count: int = Field(default=100, ge=1, le=MAX_REPEATED_FRAME_COUNT)


class RateLimitRequest(ControlModel):
    duration_seconds: int = Field(ge=0)


class OutageRequest(ControlModel):
    is_down: bool


class SentOrder(ControlModel):
    """A trade, with its fills merged, or a liquidation. No client got it at `subscriberCount` 0."""

    market: Market
    symbol: str
    side: TradeSide | PositionSide
    price: Decimal
    quantity: Decimal
    notional_usd: float
    time: int
    subscriber_count: int
