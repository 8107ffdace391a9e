from fastapi import APIRouter

from tidemark.calendar.schemas import Indicator, IndicatorCode, ReleaseRecord
from tidemark.core.schemas import Page
from tidemark.runtime import RuntimeDependency

router = APIRouter(tags=["calendar"])


@router.get("/indicators")
async def list_indicators(runtime: RuntimeDependency) -> Page[Indicator]:
    """All indicators, by impact score."""
    raise NotImplementedError


@router.get("/indicators/{code}/releases")
async def list_releases(runtime: RuntimeDependency, code: IndicatorCode) -> Page[ReleaseRecord]:
    """The last 12 releases, newest first."""
    raise NotImplementedError
