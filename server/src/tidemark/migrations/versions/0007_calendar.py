"""Create the calendar tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "scheduled_releases",
        sa.Column("source_id", sa.Text, primary_key=True),
        sa.Column("indicator_code", sa.Text, primary_key=True),
        sa.Column("release_at", sa.BigInteger, primary_key=True),
        sa.Column("listed_at", sa.BigInteger, nullable=False),
    )
    op.create_table(
        "releases",
        sa.Column("indicator_code", sa.Text, primary_key=True),
        sa.Column("released_at", sa.BigInteger, primary_key=True),
        sa.Column("period", sa.Date),
        sa.Column("value", sa.Numeric),
    )
    op.create_table(
        "release_reactions",
        sa.Column("released_at", sa.BigInteger, primary_key=True, autoincrement=False),
        sa.Column("pre_60_pct", sa.Double),
        sa.Column("post_60_pct", sa.Double),
        sa.Column("day_close_pct", sa.Double),
        sa.Column("path", JSONB, nullable=False, server_default="[]"),
        sa.Column("due_at", sa.BigInteger),
    )
