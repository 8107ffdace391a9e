"""Create the candle and derivative statistics tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "candles",
        sa.Column("interval", sa.String(16), primary_key=True),
        sa.Column("symbol", sa.Text, primary_key=True),
        sa.Column("open_time", sa.BigInteger, primary_key=True),
        sa.Column("open", sa.Numeric, nullable=False),
        sa.Column("high", sa.Numeric, nullable=False),
        sa.Column("low", sa.Numeric, nullable=False),
        sa.Column("close", sa.Numeric, nullable=False),
        sa.Column("volume", sa.Numeric, nullable=False),
        sa.Column("is_aggregated", sa.Boolean, nullable=False),
    )
    op.create_table(
        "empty_candle_spans",
        sa.Column("interval", sa.String(16), primary_key=True),
        sa.Column("symbol", sa.Text, primary_key=True),
        sa.Column("start_time", sa.BigInteger, primary_key=True),
        sa.Column("end_time", sa.BigInteger, primary_key=True),
    )
    op.create_table(
        "deriv_stats",
        sa.Column("symbol", sa.Text, primary_key=True),
        sa.Column("funding_rate", sa.Double),
        sa.Column("funding_interval_hours", sa.BigInteger),
        sa.Column("next_funding_at", sa.BigInteger),
        sa.Column("long_short_ratio", sa.Double),
        sa.Column("open_interest_history", JSONB, nullable=False),
        sa.Column("fetched_at", sa.BigInteger, nullable=False),
    )
