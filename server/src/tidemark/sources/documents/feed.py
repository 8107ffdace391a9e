"""Reads RSS and Atom feeds."""

import html
import io
import re
from dataclasses import dataclass
from typing import Any
from urllib.parse import urljoin

import feedparser

from tidemark.sources.documents.config import NewsSource
from tidemark.sources.documents.errors import SourceError
from tidemark.sources.documents.feed_time import parse_feed_time
from tidemark.sources.documents.fetcher import Document, DocumentFetcher
from tidemark.sources.documents.html_text import extract_text

_WEB_URL_PATTERN = re.compile(r"https?://[\w.-]+(:\d+)?([/?#][^\x00-\x1f]{0,2000})?", re.IGNORECASE)
_WHITESPACE_PATTERN = re.compile(r"[\s\x00-\x1f]+")

# feedparser's last resorts, which decode any bytes, and so garble the text.
_FALLBACK_ENCODINGS = ("windows-1252", "iso-8859-2")


@dataclass(frozen=True, slots=True)
class FeedEntry:
    title: str
    summary: str
    url: str
    published_at: int | None


async def fetch_feed(documents: DocumentFetcher, source: NewsSource) -> list[FeedEntry]:
    return parse_feed(await documents.fetch(source.url, source.headers), source)


def parse_feed(document: Document, source: NewsSource) -> list[FeedEntry]:
    """Return the entries that have a title and an http(s) link."""
    content_type = (
        f"application/xml; charset={source.encoding}" if source.encoding else document.content_type
    )
    # Given bytes that equal a file path, feedparser would open that file.
    feed = feedparser.parse(
        io.BytesIO(document.body), response_headers={"content-type": content_type}
    )
    if not feed.get("version"):
        raise SourceError("response is not an RSS or Atom feed")
    if feed.bozo and feed.encoding in _FALLBACK_ENCODINGS:
        raise SourceError(
            'feed is not in the encoding that it declares: set `encoding`, such as "cp949"'
        )
    entries = (_convert_entry(entry, source) for entry in feed.entries)
    return [entry for entry in entries if entry.title and _WEB_URL_PATTERN.fullmatch(entry.url)]


def _convert_entry(entry: Any, source: NewsSource) -> FeedEntry:
    link = entry.get("link", "").strip()
    date = entry.get("published") or dict(entry).get("updated")
    return FeedEntry(
        title=_read_text(entry, "title"),
        summary=_read_text(entry, "summary"),
        url=urljoin(source.url, link) if link.startswith("/") else link,
        published_at=parse_feed_time(date, source.timezone) if date else None,
    )


def _read_text(entry: Any, field_name: str) -> str:
    value = entry.get(field_name, "")
    is_plain_text = entry.get(f"{field_name}_detail", {}).get("type") == "text/plain"
    # Entities inside CDATA, and those that a publisher escaped twice, are still encoded here.
    text = html.unescape(value if is_plain_text else extract_text(value))
    return _WHITESPACE_PATTERN.sub(" ", text).strip()
