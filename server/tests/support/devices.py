"""Registers many devices at once, for tests and benchmarks."""

from sqlalchemy import insert

from tests.support.alerts import build_settings, build_token
from tidemark.alerts.models import DeviceRow, SubscriptionRow

_CHUNK_SIZE = 5_000


async def insert_devices(runtime, device_count, platform="ios", settings=None, first_number=1):
    """The tokens are `build_token(first_number)` and those that follow."""
    settings_json = (settings or build_settings()).model_dump(mode="json")
    now = runtime.clock.get_time_ms()
    numbers = range(first_number, first_number + device_count)
    async with runtime.sessions.begin() as session:
        for offset in range(0, device_count, _CHUNK_SIZE):
            device_ids = await session.scalars(
                insert(DeviceRow).returning(DeviceRow.id),
                [
                    {"token": build_token(number), "platform": platform, "registered_at": now}
                    for number in numbers[offset : offset + _CHUNK_SIZE]
                ],
            )
            await session.execute(
                insert(SubscriptionRow),
                [
                    {"device_id": device_id, "settings": settings_json, "start_at": now}
                    for device_id in device_ids
                ],
            )
