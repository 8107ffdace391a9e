from collections.abc import Sequence

from sqlalchemy import delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.core.pagination import Cursor
from tidemark.news.models import NewsItemRow
from tidemark.news.schemas import NewsItem
from tidemark.sources.documents.config import NewsRegion


async def save_items(session: AsyncSession, items: Sequence[NewsItem], now_ms: int) -> None:
    """A known item takes its outlet's corrected text but keeps its time, so paging is stable."""
    rows = {item.id: {**item.model_dump(by_alias=False), "first_seen_at": now_ms} for item in items}
    if not rows:
        return
    statement = insert(NewsItemRow)
    incoming = statement.excluded
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[NewsItemRow.id],
            set_={"title": incoming.title, "summary": incoming.summary},
            where=(NewsItemRow.source == incoming.source)
            & ((NewsItemRow.title != incoming.title) | (NewsItemRow.summary != incoming.summary)),
        ),
        # One lock order for feeds that share items and are stored at the same time.
        [rows[item_id] for item_id in sorted(rows)],
    )


async def list_items(
    session: AsyncSession, region: NewsRegion | None, cursor: Cursor | None, limit: int
) -> Sequence[NewsItemRow]:
    query = select(NewsItemRow).order_by(NewsItemRow.published_at.desc(), NewsItemRow.id.desc())
    if region is not None:
        query = query.where(NewsItemRow.region == region)
    if cursor is not None:
        query = query.where(tuple_(NewsItemRow.published_at, NewsItemRow.id) < tuple(cursor))
    return (await session.scalars(query.limit(limit))).all()


async def delete_items(session: AsyncSession, first_seen_before: int) -> None:
    await session.execute(delete(NewsItemRow).where(NewsItemRow.first_seen_at < first_seen_before))
