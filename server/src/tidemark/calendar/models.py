from datetime import date
from decimal import Decimal

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.database import Base


class ScheduledReleaseRow(Base):
    """A release time as one schedule document lists it."""

    __tablename__ = "scheduled_releases"

    source_id: Mapped[str] = mapped_column(primary_key=True)
    indicator_code: Mapped[str] = mapped_column(primary_key=True)
    release_at: Mapped[int] = mapped_column(primary_key=True)
    listed_at: Mapped[int]
    is_cancelled: Mapped[bool] = mapped_column(server_default="false")
    """The document no longer lists this time. A fallback schedule must not restore it."""


class ReleaseRow(Base):
    """A value as first published. It is null if the release yielded no figure."""

    __tablename__ = "releases"

    indicator_code: Mapped[str] = mapped_column(primary_key=True)
    released_at: Mapped[int] = mapped_column(primary_key=True)
    period: Mapped[date | None]
    value: Mapped[Decimal | None]


class ReactionRow(Base):
    """BTC's moves around one release time, shared by the indicators that are released at it."""

    __tablename__ = "release_reactions"

    released_at: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    pre_60_pct: Mapped[float | None]
    post_60_pct: Mapped[float | None]
    day_close_pct: Mapped[float | None]
    path: Mapped[list[float | None]] = mapped_column(JSONB, server_default="[]")
    due_at: Mapped[int | None]
    """The time of the next measurement; null once the row is final."""
