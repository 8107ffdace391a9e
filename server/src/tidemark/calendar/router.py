from fastapi import APIRouter

from tidemark.calendar import service
from tidemark.calendar.schemas import Indicator, IndicatorCode, ReleaseRecord
from tidemark.core.schemas import Page
from tidemark.runtime import RuntimeDependency

router = APIRouter(tags=["calendar"])


@router.get("/indicators")
async def list_indicators(runtime: RuntimeDependency) -> Page[Indicator]:
    """All indicators, by impact score."""
    async with runtime.sessions() as session:
        indicators = await service.list_indicators(
            session, runtime.sources.calendar, runtime.clock.get_time_ms()
        )
    return Page(items=indicators, next_cursor=None)


@router.get("/indicators/{code}/releases")
async def list_releases(runtime: RuntimeDependency, code: IndicatorCode) -> Page[ReleaseRecord]:
    """The last 12 releases, newest first."""
    async with runtime.sessions() as session:
        records = await service.list_release_records(session, code)
    return Page(items=records, next_cursor=None)
