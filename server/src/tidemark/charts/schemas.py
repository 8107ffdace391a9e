from tidemark.core.intervals import Interval
from tidemark.core.schemas import ApiModel, DecimalString, EpochMs
from tidemark.markets.schemas import OpenInterestPoint


class Candle(ApiModel):
    symbol: str
    interval: Interval
    open_time: EpochMs
    open: DecimalString
    high: DecimalString
    low: DecimalString
    close: DecimalString
    volume: DecimalString
    is_closed: bool


class OverlayValues(ApiModel):
    sma20: DecimalString | None
    ema20: DecimalString | None
    ema50: DecimalString | None
    ema200: DecimalString | None
    rsi14: DecimalString | None


class CandleUpdate(Candle):
    overlays: OverlayValues


class Level(ApiModel):
    symbol: str
    interval: Interval
    price: DecimalString
    price_low: DecimalString
    price_high: DecimalString
    touches: int
    touch_times: list[EpochMs]
    last_touch_at: EpochMs


class Chart(ApiModel):
    candles: list[Candle]
    """Oldest first."""
    overlays: list[OverlayValues]
    """One entry per candle, at the same index."""
    levels: list[Level]
    has_older: bool
    """Whether a request with `before` set to the first open time can return candles."""


class Technicals(ApiModel):
    rsi14: DecimalString | None
    ema20: DecimalString | None
    ema50: DecimalString | None
    ema200: DecimalString | None
    atr14: DecimalString | None
    volume_multiple: DecimalString | None


class DerivStats(ApiModel):
    symbol: str
    open_interest: DecimalString | None
    """In base units."""
    open_interest_usd: float | None
    open_interest_change_24h_pct: float | None
    open_interest_history: list[OpenInterestPoint]
    funding_rate: float | None
    """A fraction per funding interval: 0.0001 is 0.01%."""
    funding_interval_hours: int | None
    next_funding_at: EpochMs | None
    long_short_ratio: float | None
    fetched_at: EpochMs


class SymbolStats(ApiModel):
    technicals: Technicals
    deriv_stats: DerivStats | None
