from tidemark.core.schemas import ApiModel, EpochMs
from tidemark.sources.documents.config import NewsRegion


class NewsItem(ApiModel):
    id: str
    title: str
    summary: str
    """Plain text; empty when the feed has none."""
    source: str
    region: NewsRegion
    url: str
    published_at: EpochMs
