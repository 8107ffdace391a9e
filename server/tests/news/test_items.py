from dataclasses import replace

from tidemark.news.items import MAX_SUMMARY_LENGTH, build_news_item
from tidemark.sources.documents.config import NewsSource
from tidemark.sources.documents.feed import FeedEntry

NOW_MS = 2_000
SOURCE = NewsSource(name="Example", url="https://example.com/rss", region="foreign")
ENTRY = FeedEntry("Title", "Summary", "https://example.com/a?id=1", published_at=1_000)


def build_item(**fields):
    return build_news_item(replace(ENTRY, **fields), SOURCE, NOW_MS)


def test_tracking_parameters_are_removed():
    assert build_item(url="https://example.com/a?utm_source=rss&id=1&fbclid=x").url == ENTRY.url


def test_repeated_link_with_tracking_parameters_has_the_same_id():
    assert build_item(url="http://EXAMPLE.com/a/?id=1&utm_medium=feed").id == build_item().id


def test_links_with_different_article_parameters_have_different_ids():
    assert build_item(url="https://example.com/a?id=2").id != build_item().id


def test_future_date_becomes_the_first_seen_time():
    assert build_item(published_at=NOW_MS + 1).published_at == NOW_MS


def test_missing_date_becomes_the_first_seen_time():
    assert build_item(published_at=None).published_at == NOW_MS


def test_summary_that_repeats_the_title_is_empty():
    assert build_item(summary="Title").summary == ""


def test_long_summary_is_truncated():
    assert build_item(summary="a" * 1_000).summary == "a" * (MAX_SUMMARY_LENGTH - 1) + "…"
