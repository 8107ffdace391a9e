"""Create the device, dispatch and delivery tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0008"
down_revision = "0007"


def _build_device_id_column() -> sa.Column[int]:
    foreign_key = sa.ForeignKey("devices.id", ondelete="CASCADE")
    return sa.Column("device_id", sa.BigInteger, foreign_key, nullable=False, index=True)


def upgrade() -> None:
    op.create_table(
        "event_log_seal",
        sa.Column("id", sa.BigInteger, primary_key=True, autoincrement=False),
        sa.Column("sealed_until", sa.BigInteger, nullable=False),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("token", sa.Text, nullable=False, unique=True),
        sa.Column("platform", sa.Text, nullable=False),
        sa.Column("registered_at", sa.BigInteger, nullable=False),
        sa.Column("tested_at", sa.BigInteger),
    )
    op.create_table(
        "alert_subscriptions",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        _build_device_id_column(),
        sa.Column("settings", JSONB, nullable=False),
        sa.Column("start_at", sa.BigInteger, nullable=False),
        sa.Column("end_at", sa.BigInteger),
        sa.Index(
            "ix_alert_subscriptions_end_at",
            "end_at",
            postgresql_where=sa.text("end_at IS NOT NULL"),
        ),
    )
    op.create_table(
        "alert_dispatch_cursor",
        sa.Column("id", sa.BigInteger, primary_key=True, autoincrement=False),
        sa.Column("start_at", sa.BigInteger, nullable=False),
        sa.Column("end_at", sa.BigInteger, nullable=False),
        sa.Column("last_subscription_id", sa.BigInteger, nullable=False),
    )
    op.create_table(
        "push_deliveries",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        _build_device_id_column(),
        sa.Column("platform", sa.Text, nullable=False),
        sa.Column("alert_json", sa.Text, nullable=False),
        sa.Column("due_at", sa.BigInteger, nullable=False),
        sa.Column("failure_count", sa.BigInteger, nullable=False, server_default="0"),
        sa.Index("ix_push_deliveries_platform_due_at", "platform", "due_at"),
    )
