from fastapi import APIRouter

from tidemark.alerts.schemas import (
    AlertConditions,
    AlertMatches,
    AlertMatchRequest,
    DeviceRecord,
    DeviceRegistration,
)
from tidemark.runtime import RuntimeDependency

router = APIRouter(tags=["alerts"])


@router.get("/alert-conditions")
async def get_alert_conditions() -> AlertConditions:
    raise NotImplementedError


@router.post("/alert-matches")
async def list_alert_matches(runtime: RuntimeDependency, body: AlertMatchRequest) -> AlertMatches:
    """The alerts that `settings` select since a time. Stores nothing."""
    raise NotImplementedError


@router.post("/device")
async def register_device(runtime: RuntimeDependency, body: DeviceRegistration) -> DeviceRecord:
    """Create or replace the record of the push token in `Authorization: Bearer`."""
    raise NotImplementedError


@router.put("/device")
async def update_device(runtime: RuntimeDependency, body: DeviceRegistration) -> DeviceRecord:
    """Replace an existing record; 404 with code `unknown_device` if there is none."""
    raise NotImplementedError


@router.get("/device")
async def get_device(runtime: RuntimeDependency) -> DeviceRecord:
    """404 with code `unknown_device` if there is no record."""
    raise NotImplementedError


@router.delete("/device", status_code=204)
async def delete_device(runtime: RuntimeDependency) -> None:
    raise NotImplementedError


@router.post("/device/test-notification", status_code=202)
async def send_test_notification(runtime: RuntimeDependency) -> None:
    raise NotImplementedError
