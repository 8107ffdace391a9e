"""Keep the releases that a schedule has cancelled."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column(
        "scheduled_releases",
        sa.Column("is_cancelled", sa.Boolean, nullable=False, server_default="false"),
    )
