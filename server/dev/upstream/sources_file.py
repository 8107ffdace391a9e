"""The sources file that points the production adapters at the stand-ins."""

from dev.upstream.calendar import build_calendar_toml
from dev.upstream.news import build_news_toml
from dev.upstream.summary import build_summary_toml


def build_sources_toml(base_url: str, symbol_count: int) -> str:
    websocket_url = base_url.replace("http", "ws", 1)
    venue = f'{{ id = "binance", rest_url = "{base_url}", websocket_url = "{websocket_url}" }}'
    return f"""is_demo = true

[exchange]
name = "Demo Exchange"
symbol_limit = {symbol_count}
futures = {venue}
spot = {venue}

[market_caps]
name = "Demo Caps"
url = "{base_url}/coins/markets?per_page=250&page={{page}}"
page_count = 2
coins = "[].{{symbol: symbol, name: name, market_cap: market_cap, price: current_price}}"
{build_summary_toml(base_url)}{build_news_toml(base_url)}
{build_calendar_toml(base_url)}"""
