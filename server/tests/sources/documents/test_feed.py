import html
import re
from datetime import datetime
from email.utils import parsedate_to_datetime
from xml.etree import ElementTree

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tidemark.sources.documents.config import NewsSource
from tidemark.sources.documents.errors import SourceError
from tidemark.sources.documents.feed import parse_feed
from tidemark.sources.documents.fetcher import Document

# 2026-10-04 00:00 UTC, which is 09:00 in Seoul.
MIDNIGHT_UTC_MS = 1_791_072_000_000


def build_source(**fields):
    return NewsSource(name="Example", url="https://example.com/rss", region="domestic", **fields)


def build_feed(*, title="Title", link="https://example.com/1", extra="", encoding="utf-8"):
    return (
        f'<?xml version="1.0" encoding="{encoding}"?><rss version="2.0"><channel>'
        f"<item><title>{title}</title><link>{link}</link>{extra}</item></channel></rss>"
    )


def parse_text(text, codec="utf-8", content_type="text/xml", **source_fields):
    return parse_feed(Document(text.encode(codec), content_type), build_source(**source_fields))


@pytest.mark.parametrize(
    "date",
    [
        "2026-10-04 09:00:00",
        "2026.10.04 09:00",
        "Sun, 04 Oct 2026 09:00:00 KST",
        "Sun, 04 Oct 2026 00:00:00 GMT",
        "Sat, 03 Oct 2026 20:00:00 EDT",
        "Sun, 04 Oct 2026 09:00:00 GMT+0900",
        "Sat, 03 Oct 2026 20:00:00 UTC-4",
        "Sun Oct 04 2026 09:00:00 GMT+0900 (Korean Standard Time)",
        "Sun, 04 Oct 2026 02:00:00 +0200 (CEST)",
    ],
)
def test_date_is_read_in_its_own_zone_or_that_of_the_feed(date):
    [entry] = parse_text(build_feed(extra=f"<pubDate>{date}</pubDate>"), timezone="Asia/Seoul")
    assert entry.published_at == MIDNIGHT_UTC_MS


@pytest.mark.parametrize("date", ["soon", "09:00", "10-04 09:00", "04 Oct 2026 02:00:00 CEST"])
def test_incomplete_date_or_unknown_zone_gives_no_time(date):
    [entry] = parse_text(build_feed(extra=f"<pubDate>{date}</pubDate>"))
    assert entry.published_at is None


def test_entry_without_guid_is_read():
    assert [entry.url for entry in parse_text(build_feed())] == ["https://example.com/1"]


def test_html_summary_becomes_plain_text():
    summary = "<p>One <b>bold</b>.</p><script>run()</script><p>Two &amp; three</p>"
    [entry] = parse_text(build_feed(extra=f"<description><![CDATA[{summary}]]></description>"))
    assert entry.summary == "One bold. Two & three"


def test_entities_in_a_cdata_title_are_decoded():
    [entry] = parse_text(build_feed(title="<![CDATA[S&amp;P&#8217;s &quot;high&quot;]]>"))
    assert entry.title == 'S&P’s "high"'


def test_angle_brackets_in_a_title_are_kept():
    [entry] = parse_text(build_feed(title="<![CDATA[<속보> BTC < ETH]]>"))
    assert entry.title == "<속보> BTC < ETH"


@pytest.mark.parametrize("link", ["javascript:alert(1)", "file:///etc/hosts", "http://[", ""])
def test_entry_without_a_web_link_is_dropped(link):
    assert parse_text(build_feed(link=link)) == []


def test_root_relative_link_resolves_against_the_feed():
    assert parse_text(build_feed(link="/a/1"))[0].url == "https://example.com/a/1"


def test_html_error_page_is_a_source_error():
    with pytest.raises(SourceError, match="not an RSS or Atom feed"):
        parse_text("<!doctype html><html><body>Access denied</body></html>")


def test_cp949_character_in_an_euc_kr_feed_names_the_setting():
    with pytest.raises(SourceError, match="set `encoding`"):
        parse_text(build_feed(title="똠방각하", encoding="euc-kr"), codec="cp949")


def test_configured_encoding_replaces_the_declared_one():
    feed = build_feed(title="똠방각하", encoding="euc-kr")
    assert parse_text(feed, codec="cp949", encoding="cp949")[0].title == "똠방각하"


@given(title=st.text(), link=st.text(), date=st.text())
def test_arbitrary_fields_give_web_links_or_a_source_error(title, link, date):
    feed = build_feed(title=title, link=link, extra=f"<pubDate>{date}</pubDate>")
    try:
        entries = parse_text(feed)
    except SourceError:
        return
    assert all(entry.url.lower().startswith("http") for entry in entries)


def read_expected_entries(path):
    """Read titles and times with the XML parser alone, as an independent reference."""
    text = path.read_bytes().decode("cp949" if "euc_kr" in path.name else "utf-8-sig")
    root = ElementTree.fromstring(re.sub(r"^<\?xml.*?\?>", "", text))
    for item in [*root.iterfind(".//item"), *root.iterfind(".//{*}entry")]:
        date = item.findtext("pubDate", "").replace("Sept ", "Sep ")
        moment = (
            parsedate_to_datetime(date)
            if date
            else datetime.fromisoformat(item.findtext("{*}updated"))
        )
        title = " ".join(html.unescape(item.findtext("{*}title")).split())
        yield title, int(moment.timestamp()) * 1000


@pytest.mark.parametrize(
    ("file_name", "entry_count"),
    [
        ("acnnewswire_euc_kr.xml", 8),
        ("coindesk.xml", 25),
        ("cointelegraph.xml", 30),
        ("edaily.xml", 50),
        ("federal_reserve_monetary.xml", 15),
        ("hankyung_economy.xml", 50),
        ("sec_edgar_8k.atom", 10),
        ("theblock.xml", 20),
    ],
)
def test_recorded_feed_yields_every_title_and_time(recorded_data_dir, file_name, entry_count):
    path = recorded_data_dir / "news" / file_name

    entries = parse_feed(Document(path.read_bytes(), "text/xml"), build_source())

    assert len(entries) == entry_count
    assert [(e.title, e.published_at) for e in entries] == list(read_expected_entries(path))
    assert not any(re.search(r"</?[a-z]+[ />]|&[a-z]+;", entry.summary) for entry in entries)
