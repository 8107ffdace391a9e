"""Create the markets tables."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "instruments",
        sa.Column("symbol", sa.Text, primary_key=True),
        sa.Column("base_asset", sa.Text, nullable=False),
        sa.Column("coin", sa.Text, nullable=False),
        sa.Column("multiplier", sa.BigInteger, nullable=False, server_default="1"),
        sa.Column("price_precision", sa.BigInteger, nullable=False),
        sa.Column("listed_at", sa.BigInteger),
        sa.Column("volume_rank", sa.BigInteger, nullable=False, server_default="0"),
        sa.Column("name", sa.Text),
        sa.Column("market_cap_usd", sa.Double),
        sa.Column("sparkline", sa.ARRAY(sa.Double), nullable=False, server_default="{}"),
    )
    op.create_table(
        "tickers",
        sa.Column("symbol", sa.Text, primary_key=True),
        sa.Column("last_price", sa.Numeric, nullable=False),
        sa.Column("change_24h_pct", sa.Double, nullable=False),
        sa.Column("high_24h", sa.Numeric, nullable=False),
        sa.Column("low_24h", sa.Numeric, nullable=False),
        sa.Column("volume_24h_usd", sa.Double, nullable=False),
        sa.Column("updated_at", sa.BigInteger, nullable=False),
    )
    op.create_table(
        "open_interest_samples",
        sa.Column("symbol", sa.Text, primary_key=True),
        sa.Column("time", sa.BigInteger, primary_key=True, index=True),
        sa.Column("open_interest", sa.Numeric, nullable=False),
    )
    op.create_table(
        "price_move_cooldowns",
        sa.Column("symbol", sa.Text, primary_key=True),
        sa.Column("started_at", sa.BigInteger, nullable=False),
    )
