"""Probes for a load balancer or an orchestrator."""

from fastapi import APIRouter
from sqlalchemy import select

from tidemark.runtime import RuntimeDependency

router = APIRouter(include_in_schema=False)


@router.get("/healthz")
async def check_liveness() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/readyz")
async def check_readiness(runtime: RuntimeDependency) -> dict[str, str]:
    """Answer 503, through the outage handler, while PostgreSQL or Redis is unreachable."""
    async with runtime.sessions() as session:
        await session.execute(select(1))
    await runtime.redis.client.ping()
    return {"status": "ok"}
