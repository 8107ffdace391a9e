"""Stand-in news outlets: RSS and Atom feeds that gain an item on a timer, and their articles."""

from dataclasses import dataclass
from datetime import UTC, datetime
from email.utils import format_datetime
from html import escape
from zoneinfo import ZoneInfo

from aiohttp import web

from dev.upstream.news_stories import ENGLISH_COINS, ENGLISH_STORIES, KOREAN_COINS, KOREAN_STORIES
from tidemark.core.clock import MINUTE_MS, SECOND_MS, Clock
from tidemark.sources.documents.config import NewsRegion

_ITEMS_PER_FEED = 50
_KOREA = ZoneInfo("Asia/Seoul")


@dataclass(frozen=True)
class Outlet:
    name: str
    region: NewsRegion
    item_interval_minutes: int
    is_atom: bool = False


@dataclass(frozen=True)
class Article:
    title: str
    summary: str
    url: str
    published_at: datetime


_OUTLETS = {
    "wire": Outlet("Demo Wire", "foreign", 37),
    "markets": Outlet("Demo Markets", "foreign", 53, is_atom=True),
    "daily": Outlet("데모 데일리", "domestic", 47),
}


def _build_article(request: web.Request, number: int) -> Article:
    slug = request.match_info["outlet"]
    outlet = _OUTLETS[slug]
    is_korean = outlet.region == "domestic"
    stories = KOREAN_STORIES if is_korean else ENGLISH_STORIES
    coins = KOREAN_COINS if is_korean else ENGLISH_COINS
    title, summary = stories[number % len(stories)]
    values = {"coin": coins[number % len(coins)], "count": 2 + number % 11}
    published_ms = number * outlet.item_interval_minutes * MINUTE_MS
    return Article(
        title.format(**values),
        summary.format(**values),
        f"{request.url.origin()}/news/{slug}/articles/{number}",
        datetime.fromtimestamp(published_ms // SECOND_MS, UTC),
    )


def _render_rss(outlet: Outlet, articles: list[Article]) -> str:
    def format_date(moment: datetime) -> str:
        # Some Korean outlets publish local time without a zone.
        is_zoneless = outlet.region == "domestic"
        return f"{moment.astimezone(_KOREA):%F %T}" if is_zoneless else format_datetime(moment)

    items = "".join(
        f"<item><title><![CDATA[{article.title}]]></title>"
        f"<link>{article.url}?utm_source=rss</link>"
        f"<description><![CDATA[<p>{article.summary}</p>]]></description>"
        f"<pubDate>{format_date(article.published_at)}</pubDate></item>"
        for article in articles
    )
    return f'<rss version="2.0"><channel><title>{outlet.name}</title>{items}</channel></rss>'


def _render_atom(outlet: Outlet, articles: list[Article]) -> str:
    entries = "".join(
        f'<entry><title>{escape(article.title)}</title><link href="{article.url}"/>'
        f"<id>{article.url}</id><summary>{escape(article.summary)}</summary>"
        f"<updated>{article.published_at.isoformat()}</updated></entry>"
        for article in articles
    )
    return f'<feed xmlns="http://www.w3.org/2005/Atom"><title>{outlet.name}</title>{entries}</feed>'


async def _get_article_page(request: web.Request) -> web.Response:
    article = _build_article(request, int(request.match_info["number"]))
    page = (
        '<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">'
        f"<title>{escape(article.title)}</title>"
        '<body style="font: 17px/1.5 sans-serif; margin: 24px; background: #fff"><main>'
        f"<h1>{escape(article.title)}</h1><p>{escape(article.summary)}</p>"
        "<p>This article is demo data.</p></main>"
    )
    return web.Response(text=page, content_type="text/html")


def add_news_routes(app: web.Application, clock: Clock) -> None:
    async def get_feed(request: web.Request) -> web.Response:
        outlet = _OUTLETS[request.match_info["outlet"]]
        newest = clock.get_time_ms() // (outlet.item_interval_minutes * MINUTE_MS)
        etag = f'"{newest}"'
        if request.headers.get("If-None-Match") == etag:
            return web.Response(status=304)
        articles = [_build_article(request, newest - index) for index in range(_ITEMS_PER_FEED)]
        text = (_render_atom if outlet.is_atom else _render_rss)(outlet, articles)
        return web.Response(text=text, content_type="application/xml", headers={"ETag": etag})

    outlet_path = f"/news/{{outlet:{'|'.join(_OUTLETS)}}}"
    app.router.add_get(f"{outlet_path}/feed", get_feed)
    app.router.add_get(outlet_path + r"/articles/{number:\d{1,7}}", _get_article_page)


def build_news_toml(base_url: str) -> str:
    return "".join(
        f"""
[[news]]
name = "{outlet.name}"
region = "{outlet.region}"
url = "{base_url}/news/{slug}/feed"
timezone = "Asia/Seoul"
refresh_seconds = 60
"""
        for slug, outlet in _OUTLETS.items()
    )
