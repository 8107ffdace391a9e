"""Turns feed entries into news items."""

import hashlib
from urllib.parse import urlsplit

from tidemark.news.schemas import NewsItem
from tidemark.sources.documents.config import NewsSource
from tidemark.sources.documents.feed import FeedEntry

MAX_TITLE_LENGTH = 300
MAX_SUMMARY_LENGTH = 400

_TRACKING_PREFIXES = ("utm_", "mc_cid=", "mc_eid=", "fbclid=", "gclid=", "igshid=", "msclkid=")


def remove_tracking_parameters(url: str) -> str:
    parts = urlsplit(url)
    parameters = [
        parameter
        for parameter in parts.query.split("&")
        if not parameter.lower().startswith(_TRACKING_PREFIXES)
    ]
    return parts._replace(query="&".join(parameters)).geturl()


def build_item_id(url: str) -> str:
    """Equal for links that differ only in scheme, host case, trailing slash or parameter order."""
    parts = urlsplit(url)
    identity = (parts.netloc.lower(), parts.path.rstrip("/"), *sorted(parts.query.split("&")))
    return hashlib.sha256("\n".join(identity).encode()).hexdigest()[:24]


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[: max_length - 1].rstrip() + "…"


def build_news_item(entry: FeedEntry, source: NewsSource, now_ms: int) -> NewsItem:
    url = remove_tracking_parameters(entry.url)
    published_at = entry.published_at
    summary = "" if entry.summary == entry.title else entry.summary
    return NewsItem(
        id=build_item_id(url),
        title=truncate_text(entry.title, MAX_TITLE_LENGTH),
        summary=truncate_text(summary, MAX_SUMMARY_LENGTH),
        source=source.name,
        region=source.region,
        url=url,
        published_at=published_at if published_at and 0 < published_at < now_ms else now_ms,
    )
