from tidemark.core.schemas import ApiModel, DecimalString, EpochMs


class TickerUpdate(ApiModel):
    """The fields of a ticker that change with every trade."""

    symbol: str
    last_price: DecimalString
    change_24h_pct: float
    high_24h: DecimalString
    low_24h: DecimalString
    volume_24h_usd: float
    updated_at: EpochMs


class Ticker(TickerUpdate):
    base_asset: str
    """The base as the exchange lists it, such as `1000PEPE`."""
    coin: str
    """The base without its multiplier, such as `PEPE`."""
    name: str | None
    price_precision: int
    market_cap_usd: float | None
    sparkline: list[float]
    """Closes of the last 24 h, oldest first; empty until candles are stored."""


class OpenInterestPoint(ApiModel):
    time: EpochMs
    open_interest: DecimalString
