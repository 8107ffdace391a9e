from typing import Any

from sqlalchemy import Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.database import Base


class EventRow(Base):
    __tablename__ = "alertable_events"

    sequence: Mapped[int] = mapped_column(Identity(), primary_key=True)
    key: Mapped[str] = mapped_column(unique=True)
    appended_at: Mapped[int] = mapped_column(index=True)
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)


class EventLogSealRow(Base):
    """One row: the log is complete before `sealed_until`."""

    __tablename__ = "event_log_seal"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    sealed_until: Mapped[int]
