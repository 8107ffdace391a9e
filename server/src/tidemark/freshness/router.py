from fastapi import APIRouter

from tidemark.core.clock import DAY_MS
from tidemark.freshness import repository
from tidemark.freshness.schemas import SourceGap, SourceList, SourceStatus
from tidemark.runtime import RuntimeDependency

_MAX_GAP_COUNT = 100

router = APIRouter(tags=["sources"])


@router.get("/sources")
async def list_sources(runtime: RuntimeDependency) -> SourceList:
    now_ms = runtime.clock.get_time_ms()
    async with runtime.sessions() as session:
        success_times = await repository.get_success_times(session)
        gaps = await repository.list_gaps(session, now_ms - DAY_MS, _MAX_GAP_COUNT)
    sources = runtime.sources.list_descriptors()
    fresh_ids = {
        source.id
        for source in sources
        if now_ms - (success_times.get(source.id) or 0) <= source.max_age_ms
    }
    items = []
    for source in sources:
        has_fresh_fallback = bool(source.fallback_ids) and source.fallback_ids <= fresh_ids
        items.append(
            SourceStatus(
                id=source.id,
                kind=source.kind,
                name=source.name,
                credit_url=source.credit_url,
                notice=source.notice,
                updated_at=success_times.get(source.id),
                is_stale=source.id not in fresh_ids and not has_fresh_fallback,
                gaps=[SourceGap.model_validate(gap) for gap in gaps if gap.source_id == source.id],
            )
        )
    return SourceList(items=items, next_cursor=None, is_demo=runtime.sources.is_demo)
