"""What each exchange's module provides to the client and the stream."""

from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from decimal import Decimal
from typing import Any, Protocol

import orjson

from tidemark.core.intervals import Interval
from tidemark.core.trading import Market
from tidemark.sources.exchange.listings import Listing, SymbolMapping
from tidemark.sources.exchange.session import CcxtSession
from tidemark.sources.exchange.types import (
    Candle,
    ExchangeError,
    Fill,
    Funding,
    Liquidation,
    LongShortRatio,
    OpenInterest,
    RequestPriority,
    StreamKind,
    Ticker,
)

Record = Fill | Liquidation | Candle | Ticker | OpenInterest
Mappings = Mapping[str, SymbolMapping]
# Converts the payload of one data frame. Markets that are not in the mappings are skipped.
Parser = Callable[[Any, Mappings], Sequence[Record]]
# Open time, open, high, low, close and volume in base units, as the exchange wrote them.
CandleRow = Sequence[Any]


@dataclass(frozen=True, slots=True)
class Channel:
    """One kind of record, streamed on a connection of its own. Data frames have a `data` key."""

    kind: StreamKind
    url: str
    # Takes market ids, and True to subscribe or False to unsubscribe.
    build_requests: Callable[[Sequence[str], bool], list[dict[str, Any]]]
    parse_message: Parser
    # Takes a frame without data, and tells whether it refuses a request.
    is_error: Callable[[Any], bool]
    request_interval_seconds: float = 0
    # Returns the mapping that `parse_message` or `is_error` takes.
    decode_frame: Callable[[str | bytes], Any] = orjson.loads


@dataclass(frozen=True, slots=True)
class Page:
    """The `row_count` periods from `start_time` up to, but excluding, `end_time`."""

    start_time: int
    end_time: int
    row_count: int


class Venue(Protocol):
    session: CcxtSession
    candle_page_size: int
    open_interest_page_size: int
    connection_interval_seconds: float

    def build_channels(self, market: Market) -> list[Channel]: ...

    async def fetch_listings(self, market: Market) -> list[Listing]: ...

    async def fetch_tickers(self, symbols_by_market_id: Mapping[str, str]) -> list[Ticker]: ...

    async def fetch_candle_rows(
        self, listing: Listing, interval: Interval, page: Page, priority: RequestPriority
    ) -> list[CandleRow]: ...

    async def fetch_open_interest(self, listing: Listing) -> OpenInterest: ...

    async def fetch_open_interest_page(
        self, listing: Listing, page: Page
    ) -> list[OpenInterest]: ...

    async def fetch_funding(self, listing: Listing) -> Funding: ...

    async def fetch_long_short_ratio(self, listing: Listing) -> LongShortRatio | None: ...


def parse_decimal(text: str) -> Decimal:
    value = Decimal(text)
    if not value.is_finite():
        raise ValueError(f"expected a finite decimal, got {text!r}")
    return value


def build_candle(symbol: str, interval: Interval, row: CandleRow, is_closed: bool) -> Candle:
    open_, high, low, close, volume = map(parse_decimal, row[1:6])
    return Candle(symbol, interval, int(row[0]), open_, high, low, close, volume, is_closed)


def split_batches(market_ids: Sequence[str], batch_size: int) -> list[Sequence[str]]:
    return [
        market_ids[index : index + batch_size] for index in range(0, len(market_ids), batch_size)
    ]


@contextmanager
def translate_parse_errors() -> Iterator[None]:
    """Raise `ExchangeError` for a response that lacks the documented shape."""
    try:
        yield
    except (LookupError, TypeError, ValueError, ArithmeticError, AttributeError) as error:
        raise ExchangeError(f"malformed exchange response: {error!r}") from error
