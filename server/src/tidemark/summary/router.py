from fastapi import APIRouter

from tidemark.runtime import RuntimeDependency
from tidemark.summary.schemas import MarketSummary

router = APIRouter(tags=["summary"])


@router.get("/summary")
async def get_summary(runtime: RuntimeDependency) -> MarketSummary:
    raise NotImplementedError
