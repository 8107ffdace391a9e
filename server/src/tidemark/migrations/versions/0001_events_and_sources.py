"""Create the event log and the source freshness tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "alertable_events",
        sa.Column("sequence", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("key", sa.Text, nullable=False, unique=True),
        sa.Column("appended_at", sa.BigInteger, nullable=False, index=True),
        sa.Column("payload", JSONB, nullable=False),
    )
    op.create_table(
        "source_statuses",
        sa.Column("source_id", sa.Text, primary_key=True),
        sa.Column("succeeded_at", sa.BigInteger),
        sa.Column("failure_count", sa.BigInteger, nullable=False, server_default="0"),
        sa.Column("attempted_at", sa.BigInteger, nullable=False, server_default="0"),
        sa.Column("retry_at", sa.BigInteger, nullable=False, server_default="0"),
    )
    op.create_table(
        "source_gaps",
        sa.Column("source_id", sa.Text, primary_key=True),
        sa.Column("start_time", sa.BigInteger, primary_key=True),
        sa.Column("end_time", sa.BigInteger, nullable=False),
    )
