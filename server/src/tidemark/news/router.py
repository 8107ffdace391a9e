from fastapi import APIRouter

from tidemark.core.pagination import DEFAULT_PAGE_SIZE, PageSize
from tidemark.core.schemas import Page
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
    raise NotImplementedError
