from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.alerts import devices, outbox
from tidemark.alerts.authorization import PushToken, validate_token_platform
from tidemark.alerts.matches import find_alert_matches
from tidemark.alerts.rendering import render_test_alert
from tidemark.alerts.schemas import (
    AlertConditions,
    AlertMatches,
    AlertMatchRequest,
    DeviceRecord,
    DeviceRegistration,
    TieredThreshold,
)
from tidemark.alerts.selection import GROUPING_BYPASS_NOTIONAL_USD
from tidemark.core.clock import MINUTE_MS, SECOND_MS
from tidemark.core.errors import ApiError
from tidemark.markets import thresholds
from tidemark.runtime import RuntimeDependency

router = APIRouter(tags=["alerts"])


class UnknownDeviceError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "unknown_device", "the token has no record")


@router.get("/alert-conditions")
async def get_alert_conditions() -> AlertConditions:
    return AlertConditions(
        major_symbols=list(thresholds.MAJOR_SYMBOLS),
        whale_notional_usd=TieredThreshold(
            major=thresholds.MAJOR_WHALE_THRESHOLD_USD, other=thresholds.OTHER_WHALE_THRESHOLD_USD
        ),
        open_interest_change_pct=float(thresholds.OPEN_INTEREST_THRESHOLD_PCT),
        open_interest_window_minutes=thresholds.OPEN_INTEREST_WINDOW_MS // MINUTE_MS,
        price_move_pct=TieredThreshold(
            major=thresholds.MAJOR_PRICE_MOVE_THRESHOLD_PCT,
            other=thresholds.OTHER_PRICE_MOVE_THRESHOLD_PCT,
        ),
        price_move_window_minutes=thresholds.PRICE_MOVE_WINDOW_MS // MINUTE_MS,
        price_move_cooldown_minutes=thresholds.PRICE_MOVE_COOLDOWN_MS // MINUTE_MS,
        liquidation_notional_usd=thresholds.LIQUIDATION_ALERT_THRESHOLD_USD,
        grouping_bypass_notional_usd=GROUPING_BYPASS_NOTIONAL_USD,
    )


@router.post("/alert-matches")
async def list_alert_matches(runtime: RuntimeDependency, body: AlertMatchRequest) -> AlertMatches:
    """The alerts that `settings` select since a time. Stores nothing."""
    return await find_alert_matches(runtime, body)


@router.post("/device")
async def register_device(
    runtime: RuntimeDependency, token: PushToken, body: DeviceRegistration
) -> DeviceRecord:
    """Create or replace the record of the push token in `Authorization: Bearer`."""
    validate_token_platform(token, body.platform)
    async with runtime.sessions.begin() as session:
        now = runtime.clock.get_time_ms()
        device_id = await devices.save_device(session, token, body.platform, now)
        await devices.replace_settings(session, device_id, body.settings, runtime.clock)
        return await _require_record(session, token)


@router.put("/device")
async def update_device(
    runtime: RuntimeDependency, token: PushToken, body: DeviceRegistration
) -> DeviceRecord:
    """Replace the settings of a record; 404 with code `unknown_device` if there is none."""
    validate_token_platform(token, body.platform)
    async with runtime.sessions.begin() as session:
        device_id = await _require_locked_device(session, token)
        await devices.replace_settings(session, device_id, body.settings, runtime.clock)
        return await _require_record(session, token)


@router.get("/device")
async def get_device(runtime: RuntimeDependency, token: PushToken) -> DeviceRecord:
    """404 with code `unknown_device` if there is no record."""
    async with runtime.sessions() as session:
        return await _require_record(session, token)


@router.delete("/device", status_code=204)
async def delete_device(runtime: RuntimeDependency, token: PushToken) -> None:
    async with runtime.sessions.begin() as session:
        await devices.delete_device(session, token)


@router.post("/device/test-notification", status_code=202)
async def send_test_notification(runtime: RuntimeDependency, token: PushToken) -> None:
    now = runtime.clock.get_time_ms()
    async with runtime.sessions.begin() as session:
        device_id = await _require_locked_device(session, token)
        if not await devices.claim_test_notification(session, device_id, now):
            raise ApiError(
                HTTPStatus.TOO_MANY_REQUESTS,
                "rate_limited",
                f"one test notification is allowed per {devices.TEST_INTERVAL_MS // SECOND_MS} s",
            )
        alert = render_test_alert((await _require_record(session, token)).settings, now)
        await outbox.queue_deliveries(session, [(device_id, alert.model_dump_json())], now)
    await runtime.task_queue.enqueue(outbox.DELIVER_TASK_NAME)


async def _require_locked_device(session: AsyncSession, token: str) -> int:
    device_id = await devices.lock_device(session, token)
    if device_id is None:
        raise UnknownDeviceError
    return device_id


async def _require_record(session: AsyncSession, token: str) -> DeviceRecord:
    record = await devices.get_device_record(session, token)
    if record is None:
        raise UnknownDeviceError
    return record
