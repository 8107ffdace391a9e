"""The repository of devices and their settings."""

from collections.abc import Mapping

from sqlalchemy import delete, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.alerts.models import DeviceRow, SubscriptionRow
from tidemark.alerts.schemas import AlertSettings, DeviceRecord
from tidemark.core.clock import SECOND_MS, Clock
from tidemark.events.log import has_events_since, seal_event_log
from tidemark.push.sender import Platform

TEST_INTERVAL_MS = 10 * SECOND_MS


async def save_device(session: AsyncSession, token: str, platform: Platform, now: int) -> int:
    """Create or renew the device, lock its row and return its id."""
    values = {"platform": platform, "registered_at": now}
    result = await session.execute(
        insert(DeviceRow)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=[DeviceRow.token], set_=values)
        .returning(DeviceRow.id)
    )
    return result.scalar_one()


async def lock_device(session: AsyncSession, token: str) -> int | None:
    """Return the id of the device, which no other request can change until the commit."""
    return await session.scalar(
        select(DeviceRow.id).where(DeviceRow.token == token).with_for_update(key_share=True)
    )


async def get_device_record(session: AsyncSession, token: str) -> DeviceRecord | None:
    result = await session.execute(
        select(
            DeviceRow.platform,
            DeviceRow.registered_at,
            DeviceRow.tested_at,
            SubscriptionRow.settings,
            SubscriptionRow.start_at.label("updated_at"),
        )
        .join(SubscriptionRow)
        .where(DeviceRow.token == token, SubscriptionRow.end_at.is_(None))
    )
    row = result.mappings().one_or_none()
    return None if row is None else DeviceRecord.model_validate(dict(row))


async def replace_settings(
    session: AsyncSession, device_id: int, settings: AlertSettings, clock: Clock
) -> None:
    """Apply `settings` to future events only; earlier events keep the settings of their time.

    The seal stays locked until the commit, so a dispatch past it always sees the change.
    """
    settings_json = settings.model_dump(mode="json")
    current = await session.scalar(
        select(SubscriptionRow).where(
            SubscriptionRow.device_id == device_id, SubscriptionRow.end_at.is_(None)
        )
    )
    if current is not None and current.settings == settings_json:
        return
    changed_at = await seal_event_log(session, clock)
    if current is not None:
        if await has_events_since(session, current.start_at):
            current.end_at = changed_at
        else:
            await session.delete(current)
    session.add(SubscriptionRow(device_id=device_id, settings=settings_json, start_at=changed_at))
    await session.flush()


async def claim_test_notification(session: AsyncSession, device_id: int, now: int) -> bool:
    """Return False if the device had a test notification within `TEST_INTERVAL_MS`."""
    is_allowed = or_(DeviceRow.tested_at.is_(None), DeviceRow.tested_at <= now - TEST_INTERVAL_MS)
    claimed_id = await session.scalar(
        update(DeviceRow)
        .where(DeviceRow.id == device_id, is_allowed)
        .values(tested_at=now)
        .returning(DeviceRow.id)
    )
    return claimed_id is not None


async def delete_device(session: AsyncSession, token: str) -> None:
    """The foreign keys cascade to its settings and its queued pushes."""
    await session.execute(delete(DeviceRow).where(DeviceRow.token == token))


async def delete_invalid_devices(
    session: AsyncSession, invalid_at_by_device_id: Mapping[int, int]
) -> None:
    """Keep a device that registered again after its token became invalid."""
    for device_id, invalid_at in sorted(invalid_at_by_device_id.items()):
        await session.execute(
            delete(DeviceRow).where(
                DeviceRow.id == device_id, DeviceRow.registered_at <= invalid_at
            )
        )
