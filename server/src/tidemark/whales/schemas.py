from typing import Literal

from tidemark.core.schemas import ApiModel, DecimalString, EpochMs
from tidemark.core.trading import Market, PositionSide, TradeSide
from tidemark.markets.schemas import OpenInterestPoint

WhaleLabel = Literal[
    "newLong", "shortClosed", "newShort", "longClosed", "large", "spotBuy", "spotSell"
]
TotalsWindow = Literal["1h", "4h", "24h"]


class WhaleTrade(ApiModel):
    id: str
    symbol: str
    market: Market
    side: TradeSide
    notional_usd: float
    time: EpochMs
    oi_delta: float | None
    """The open-interest change in percent, from 5 minutes before to 5 minutes after."""
    label: WhaleLabel
    is_pending: bool
    price: DecimalString
    """The average fill price, with the digits of the instrument's tick size."""
    quantity: DecimalString
    fill_count: int


class WhaleTradeDetail(ApiModel):
    trade: WhaleTrade
    threshold_usd: float
    open_interest_before: DecimalString | None
    open_interest_after: DecimalString | None
    open_interest_samples: list[OpenInterestPoint]


class Liquidation(ApiModel):
    id: str
    symbol: str
    side: PositionSide
    notional_usd: float
    time: EpochMs
    price: DecimalString


class TradeTotals(ApiModel):
    """Notional in USD by label."""

    new_long: float
    short_closed: float
    new_short: float
    long_closed: float
    large: float
    spot_buy: float
    spot_sell: float


class LiquidationBucket(ApiModel):
    start_time: EpochMs
    long_usd: float
    short_usd: float


class NotionalTotals(ApiModel):
    window: TotalsWindow
    trades: TradeTotals
    long_liquidations_usd: float
    short_liquidations_usd: float
    bucket_minutes: int
    liquidation_buckets: list[LiquidationBucket]
    """Oldest first, without gaps."""
