from decimal import Decimal
from typing import Any

from sqlalchemy import Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.database import Base
from tidemark.core.trading import Market, PositionSide, TradeSide
from tidemark.whales.schemas import WhaleLabel

ALL_SYMBOLS = ""
"""The `symbol` of the totals over every symbol."""


class WhaleTradeRow(Base):
    __tablename__ = "whale_trades"
    # One index for each combination of filters, so that a page never scans other rows.
    __table_args__ = (
        Index(None, "time", "id"),
        Index(None, "market", "time", "id"),
        Index(None, "symbol", "time", "id"),
        Index(None, "symbol", "market", "time", "id"),
        Index(None, "due_at", postgresql_where=text("due_at IS NOT NULL")),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    symbol: Mapped[str]
    market: Mapped[Market] = mapped_column(Text)
    side: Mapped[TradeSide] = mapped_column(Text)
    time: Mapped[int]
    notional_usd: Mapped[float]
    price: Mapped[Decimal]
    quantity: Mapped[Decimal]
    fill_count: Mapped[int]
    label: Mapped[WhaleLabel] = mapped_column(Text)
    is_pending: Mapped[bool]
    oi_delta: Mapped[float | None]
    due_at: Mapped[int | None]
    """When the trade is to be finalized; null once it is."""
    open_interest_before: Mapped[Decimal | None]
    open_interest_after: Mapped[Decimal | None]
    open_interest_samples: Mapped[list[dict[str, Any]]] = mapped_column(
        JSONB, server_default="[]", deferred=True
    )
    """A copy made at classification, because the trade is kept for longer than the samples."""


class LiquidationRow(Base):
    __tablename__ = "liquidations"
    __table_args__ = (
        Index(None, "time", "id"),
        Index(None, "symbol", "time", "id"),
        Index("ix_liquidations_large", "time", "id", postgresql_where=text("is_large")),
        Index(
            "ix_liquidations_large_symbol",
            "symbol",
            "time",
            "id",
            postgresql_where=text("is_large"),
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    symbol: Mapped[str]
    side: Mapped[PositionSide] = mapped_column(Text)
    time: Mapped[int]
    notional_usd: Mapped[float]
    price: Mapped[Decimal]
    is_large: Mapped[bool]
    """Whether the notional reaches the symbol's whale threshold."""


class MinuteTotalsRow(Base):
    """Notional in USD for one minute, so that the cost of a window does not follow its volume."""

    __tablename__ = "minute_totals"

    symbol: Mapped[str] = mapped_column(primary_key=True)
    time: Mapped[int] = mapped_column(primary_key=True, index=True)
    new_long: Mapped[float] = mapped_column(server_default="0")
    short_closed: Mapped[float] = mapped_column(server_default="0")
    new_short: Mapped[float] = mapped_column(server_default="0")
    long_closed: Mapped[float] = mapped_column(server_default="0")
    large: Mapped[float] = mapped_column(server_default="0")
    spot_buy: Mapped[float] = mapped_column(server_default="0")
    spot_sell: Mapped[float] = mapped_column(server_default="0")
    long_liquidations: Mapped[float] = mapped_column(server_default="0")
    short_liquidations: Mapped[float] = mapped_column(server_default="0")
