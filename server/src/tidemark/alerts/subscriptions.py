"""The repository of what dispatch reads: the subscriptions, and its cursor over them."""

from typing import NamedTuple

from sqlalchemy import Text, cast, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.alerts.models import DispatchCursorRow, SubscriptionRow

_CURSOR_ID = 1


class Subscription(NamedTuple):
    id: int
    device_id: int
    settings_json: str
    start_at: int
    end_at: int | None


async def get_cursor(session: AsyncSession) -> DispatchCursorRow | None:
    return await session.get(DispatchCursorRow, _CURSOR_ID)


async def lock_cursor(session: AsyncSession) -> DispatchCursorRow:
    await session.execute(
        insert(DispatchCursorRow)
        .values(id=_CURSOR_ID, start_at=0, end_at=0, last_subscription_id=0)
        .on_conflict_do_nothing()
    )
    return await session.get_one(DispatchCursorRow, _CURSOR_ID, with_for_update=True)


async def list_subscriptions(
    session: AsyncSession, after_id: int, limit: int
) -> list[Subscription]:
    result = await session.execute(
        select(
            SubscriptionRow.id,
            SubscriptionRow.device_id,
            cast(SubscriptionRow.settings, Text),
            SubscriptionRow.start_at,
            SubscriptionRow.end_at,
        )
        .where(SubscriptionRow.id > after_id)
        .order_by(SubscriptionRow.id)
        .limit(limit)
    )
    return [Subscription(*row) for row in result]


async def delete_ended_subscriptions(session: AsyncSession, end_at: int) -> None:
    await session.execute(delete(SubscriptionRow).where(SubscriptionRow.end_at <= end_at))
