"""Create the whales tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"

_TOTAL_COLUMN_NAMES = (
    "new_long",
    "short_closed",
    "new_short",
    "long_closed",
    "large",
    "spot_buy",
    "spot_sell",
    "long_liquidations",
    "short_liquidations",
)


def upgrade() -> None:
    op.create_table(
        "whale_trades",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("symbol", sa.Text, nullable=False),
        sa.Column("market", sa.Text, nullable=False),
        sa.Column("side", sa.Text, nullable=False),
        sa.Column("time", sa.BigInteger, nullable=False),
        sa.Column("notional_usd", sa.Double, nullable=False),
        sa.Column("price", sa.Numeric, nullable=False),
        sa.Column("quantity", sa.Numeric, nullable=False),
        sa.Column("fill_count", sa.BigInteger, nullable=False),
        sa.Column("label", sa.Text, nullable=False),
        sa.Column("is_pending", sa.Boolean, nullable=False),
        sa.Column("oi_delta", sa.Double),
        sa.Column("due_at", sa.BigInteger),
        sa.Column("open_interest_before", sa.Numeric),
        sa.Column("open_interest_after", sa.Numeric),
        sa.Column("open_interest_samples", JSONB, nullable=False, server_default="[]"),
        sa.Index("ix_whale_trades_time_id", "time", "id"),
        sa.Index("ix_whale_trades_market_time_id", "market", "time", "id"),
        sa.Index("ix_whale_trades_symbol_time_id", "symbol", "time", "id"),
        sa.Index("ix_whale_trades_symbol_market_time_id", "symbol", "market", "time", "id"),
        sa.Index(
            "ix_whale_trades_due_at", "due_at", postgresql_where=sa.text("due_at IS NOT NULL")
        ),
    )
    is_large = sa.text("is_large")
    op.create_table(
        "liquidations",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("symbol", sa.Text, nullable=False),
        sa.Column("side", sa.Text, nullable=False),
        sa.Column("time", sa.BigInteger, nullable=False),
        sa.Column("notional_usd", sa.Double, nullable=False),
        sa.Column("price", sa.Numeric, nullable=False),
        sa.Column("is_large", sa.Boolean, nullable=False),
        sa.Index("ix_liquidations_time_id", "time", "id"),
        sa.Index("ix_liquidations_symbol_time_id", "symbol", "time", "id"),
        sa.Index("ix_liquidations_large", "time", "id", postgresql_where=is_large),
        sa.Index("ix_liquidations_large_symbol", "symbol", "time", "id", postgresql_where=is_large),
    )
    op.create_table(
        "minute_totals",
        sa.Column("symbol", sa.Text, primary_key=True),
        sa.Column("time", sa.BigInteger, primary_key=True, index=True),
        *(
            sa.Column(name, sa.Double, nullable=False, server_default="0")
            for name in _TOTAL_COLUMN_NAMES
        ),
    )
