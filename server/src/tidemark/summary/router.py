from fastapi import APIRouter

from tidemark.runtime import RuntimeDependency
from tidemark.summary.schemas import MarketSummary
from tidemark.summary.service import load_summary

router = APIRouter(tags=["summary"])


@router.get("/summary")
async def get_summary(runtime: RuntimeDependency) -> MarketSummary:
    return await load_summary(runtime)
