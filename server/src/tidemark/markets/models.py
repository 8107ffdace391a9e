from decimal import Decimal

from sqlalchemy import ARRAY, Double
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.database import Base


class InstrumentRow(Base):
    """A tracked instrument. The row is deleted when the instrument is no longer tracked."""

    __tablename__ = "instruments"

    symbol: Mapped[str] = mapped_column(primary_key=True)
    base_asset: Mapped[str]
    coin: Mapped[str]
    multiplier: Mapped[int] = mapped_column(server_default="1")
    price_precision: Mapped[int]
    listed_at: Mapped[int | None]
    volume_rank: Mapped[int] = mapped_column(server_default="0")
    name: Mapped[str | None]
    market_cap_usd: Mapped[float | None]
    sparkline: Mapped[list[float]] = mapped_column(ARRAY(Double), server_default="{}")


class TickerRow(Base):
    """Separate from `instruments`, so that the write of every second never waits for a task."""

    __tablename__ = "tickers"

    symbol: Mapped[str] = mapped_column(primary_key=True)
    last_price: Mapped[Decimal]
    change_24h_pct: Mapped[float]
    high_24h: Mapped[Decimal]
    low_24h: Mapped[Decimal]
    volume_24h_usd: Mapped[float]
    updated_at: Mapped[int]


class OpenInterestRow(Base):
    __tablename__ = "open_interest_samples"

    symbol: Mapped[str] = mapped_column(primary_key=True)
    time: Mapped[int] = mapped_column(primary_key=True, index=True)
    open_interest: Mapped[Decimal]
    """In units of the base asset."""


class PriceMoveCooldownRow(Base):
    __tablename__ = "price_move_cooldowns"

    symbol: Mapped[str] = mapped_column(primary_key=True)
    started_at: Mapped[int]
