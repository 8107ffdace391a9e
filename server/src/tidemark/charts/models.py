from decimal import Decimal

from sqlalchemy import Enum
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.database import Base
from tidemark.core.intervals import Interval

# Stores the member's name, because the values `1m` and `1M` differ only by case.
_INTERVAL_TYPE = Enum(Interval, native_enum=False, length=16)


class CandleRow(Base):
    """A closed candle."""

    __tablename__ = "candles"

    interval: Mapped[Interval] = mapped_column(_INTERVAL_TYPE, primary_key=True)
    symbol: Mapped[str] = mapped_column(primary_key=True)
    open_time: Mapped[int] = mapped_column(primary_key=True)
    open: Mapped[Decimal]
    high: Mapped[Decimal]
    low: Mapped[Decimal]
    close: Mapped[Decimal]
    volume: Mapped[Decimal]
    is_aggregated: Mapped[bool]
    """Merged from shorter candles, and yet to be replaced with the exchange's own candle."""


class EmptySpanRow(Base):
    """Periods for which the exchange has no candle, such as a trading halt."""

    __tablename__ = "empty_candle_spans"

    interval: Mapped[Interval] = mapped_column(_INTERVAL_TYPE, primary_key=True)
    symbol: Mapped[str] = mapped_column(primary_key=True)
    start_time: Mapped[int] = mapped_column(primary_key=True)
    end_time: Mapped[int] = mapped_column(primary_key=True)


class DerivStatsRow(Base):
    __tablename__ = "deriv_stats"

    symbol: Mapped[str] = mapped_column(primary_key=True)
    funding_rate: Mapped[float | None]
    funding_interval_hours: Mapped[int | None]
    next_funding_at: Mapped[int | None]
    long_short_ratio: Mapped[float | None]
    open_interest_history: Mapped[list[dict[str, object]]] = mapped_column(JSONB)
    """The exchange's 5-minute samples of the last day as `OpenInterestPoint`s, oldest first."""
    fetched_at: Mapped[int]
