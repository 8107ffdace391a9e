from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.database import Base


class NewsItemRow(Base):
    __tablename__ = "news_items"
    __table_args__ = (
        Index(None, "published_at", "id"),
        Index(None, "region", "published_at", "id"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    summary: Mapped[str]
    source: Mapped[str]
    region: Mapped[str]
    url: Mapped[str]
    published_at: Mapped[int]
    first_seen_at: Mapped[int]
