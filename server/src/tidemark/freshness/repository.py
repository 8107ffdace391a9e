from collections.abc import Sequence

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.freshness.models import SourceGapRow, SourceStatusRow


async def record_success(session: AsyncSession, source_id: str, time_ms: int) -> None:
    values = {"succeeded_at": time_ms, "failure_count": 0, "retry_at": 0}
    await session.execute(
        insert(SourceStatusRow)
        .values(source_id=source_id, **values)
        .on_conflict_do_update(index_elements=[SourceStatusRow.source_id], set_=values)
    )


async def record_failure(session: AsyncSession, source_id: str, retry_at: int) -> None:
    await session.execute(
        update(SourceStatusRow)
        .where(SourceStatusRow.source_id == source_id)
        .values(failure_count=SourceStatusRow.failure_count + 1, retry_at=retry_at)
    )


async def claim_attempt(
    session: AsyncSession, source_id: str, now_ms: int, interval_ms: int
) -> int | None:
    """Return the count of consecutive failures if an attempt is due, and None otherwise."""
    is_interval_over = SourceStatusRow.attempted_at <= now_ms - interval_ms
    has_no_retry = SourceStatusRow.retry_at == 0
    is_retry_due = SourceStatusRow.retry_at.between(1, now_ms)
    return await session.scalar(
        insert(SourceStatusRow)
        .values(source_id=source_id, attempted_at=now_ms)
        .on_conflict_do_update(
            index_elements=[SourceStatusRow.source_id],
            set_={"attempted_at": now_ms, "retry_at": 0},
            where=is_retry_due | (has_no_retry & is_interval_over),
        )
        .returning(SourceStatusRow.failure_count)
    )


async def get_success_times(session: AsyncSession) -> dict[str, int | None]:
    rows = await session.execute(select(SourceStatusRow.source_id, SourceStatusRow.succeeded_at))
    return dict(rows.all())


async def record_gap(session: AsyncSession, source_id: str, start_time: int, end_time: int) -> None:
    await session.execute(
        insert(SourceGapRow)
        .values(source_id=source_id, start_time=start_time, end_time=end_time)
        .on_conflict_do_update(
            index_elements=[SourceGapRow.source_id, SourceGapRow.start_time],
            set_={"end_time": func.greatest(SourceGapRow.end_time, end_time)},
        )
    )


async def list_gaps(session: AsyncSession, since: int, limit: int) -> Sequence[SourceGapRow]:
    rows = await session.scalars(
        select(SourceGapRow)
        .where(SourceGapRow.end_time >= since)
        .order_by(SourceGapRow.start_time.desc())
        .limit(limit)
    )
    return rows.all()


async def delete_gaps(session: AsyncSession, before: int) -> None:
    await session.execute(delete(SourceGapRow).where(SourceGapRow.end_time < before))
