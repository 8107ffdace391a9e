"""Converts the exchange's tickers to the API's."""

from decimal import Decimal

from tidemark.core.trading import compute_change_pct
from tidemark.markets.schemas import TickerUpdate
from tidemark.sources.exchange.types import Ticker


def build_ticker_update(ticker: Ticker) -> TickerUpdate:
    change_pct = compute_change_pct(ticker.open_price, ticker.last_price) or Decimal(0)
    return TickerUpdate(
        symbol=ticker.symbol,
        last_price=ticker.last_price,
        change_24h_pct=float(round(change_pct, 2)),
        high_24h=ticker.high_price,
        low_24h=ticker.low_price,
        volume_24h_usd=round(ticker.quote_volume),
        updated_at=ticker.time,
    )


def is_ticker_changed(previous: Ticker, ticker: Ticker) -> bool:
    """Return whether `ticker` differs from `previous` in more than its time, and is not older."""
    return ticker.time >= previous.time and (
        ticker.last_price != previous.last_price
        or ticker.open_price != previous.open_price
        or ticker.high_price != previous.high_price
        or ticker.low_price != previous.low_price
        or ticker.quote_volume != previous.quote_volume
    )
