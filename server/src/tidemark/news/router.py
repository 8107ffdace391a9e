from fastapi import APIRouter

from tidemark.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize, parse_cursor, split_page
from tidemark.core.schemas import Page
from tidemark.news import repository
from tidemark.news.schemas import NewsItem
from tidemark.runtime import RuntimeDependency
from tidemark.sources.documents.config import NewsRegion

router = APIRouter(tags=["news"])


@router.get("/news")
async def list_news(
    runtime: RuntimeDependency,
    region: NewsRegion | None = None,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[NewsItem]:
    async with runtime.sessions() as session:
        rows = await repository.list_items(session, region, parse_cursor(cursor), limit + 1)
    rows, next_cursor = split_page(rows, limit, lambda row: Cursor(row.published_at, row.id))
    return Page(items=[NewsItem.model_validate(row) for row in rows], next_cursor=next_cursor)
