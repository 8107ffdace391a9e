from typing import Any

from sqlalchemy import ForeignKey, Identity, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.database import Base
from tidemark.push.sender import Platform


class DeviceRow(Base):
    """The only table that holds a push token."""

    __tablename__ = "devices"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[Platform] = mapped_column(Text)
    registered_at: Mapped[int]
    tested_at: Mapped[int | None]


class SubscriptionRow(Base):
    """A device's settings for the events appended from `start_at` until before `end_at`.

    The current settings have no `end_at`. Replaced ones stay until their last summary is queued.
    """

    __tablename__ = "alert_subscriptions"
    __table_args__ = (Index(None, "end_at", postgresql_where=text("end_at IS NOT NULL")),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    device_id: Mapped[int] = mapped_column(ForeignKey(DeviceRow.id, ondelete="CASCADE"), index=True)
    settings: Mapped[dict[str, Any]] = mapped_column(JSONB)
    start_at: Mapped[int]
    end_at: Mapped[int | None]


class DispatchCursorRow(Base):
    """One row: every alert due before `start_at` is queued.

    While `end_at` is later, so are those due before it for ids up to `last_subscription_id`.
    """

    __tablename__ = "alert_dispatch_cursor"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    start_at: Mapped[int]
    end_at: Mapped[int]
    last_subscription_id: Mapped[int]


class DeliveryRow(Base):
    """A push that the platform has not accepted yet."""

    __tablename__ = "push_deliveries"
    __table_args__ = (Index(None, "platform", "due_at"),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    device_id: Mapped[int] = mapped_column(ForeignKey(DeviceRow.id, ondelete="CASCADE"), index=True)
    platform: Mapped[Platform] = mapped_column(Text)
    alert_json: Mapped[str]
    due_at: Mapped[int]
    failure_count: Mapped[int] = mapped_column(server_default="0")
