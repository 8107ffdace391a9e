"""The REST client: symbol look-up and paging on top of a venue."""

import asyncio
from collections.abc import Iterator

from tidemark.core.clock import HOUR_MS, MINUTE_MS, SECOND_MS, Clock
from tidemark.core.intervals import Interval, shift_open_time
from tidemark.sources.exchange.listings import Listing, build_instrument
from tidemark.sources.exchange.paging import split_pages
from tidemark.sources.exchange.types import (
    Candle,
    Funding,
    Instrument,
    LongShortRatio,
    OpenInterest,
    RequestPriority,
    Ticker,
    UnknownSymbolError,
)
from tidemark.sources.exchange.venue import Page, Venue, build_candle, translate_parse_errors

_LISTINGS_TTL_MS = HOUR_MS
# An unknown symbol may be a new listing, but must not cost a request each time.
_UNKNOWN_SYMBOL_TTL_MS = MINUTE_MS
# Allows for clock skew, and for the exchange's delay in finalizing a candle.
_CANDLE_CLOSE_DELAY_MS = 2 * SECOND_MS


class CcxtExchangeClient:
    """Implements `ExchangeClient`."""

    def __init__(self, venue: Venue, clock: Clock) -> None:
        self._venue = venue
        self._clock = clock
        self._listings: dict[str, Listing] = {}
        self._listings_loaded_at: int | None = None
        self._listings_lock = asyncio.Lock()

    async def fetch_instruments(self) -> list[Instrument]:
        listings = await self._load_listings(max_age_ms=0)
        return [build_instrument(listing) for listing in listings.values()]

    async def fetch_tickers(self) -> list[Ticker]:
        listings = await self._load_listings(_LISTINGS_TTL_MS)
        symbols = {listing.market_id: symbol for symbol, listing in listings.items()}
        with translate_parse_errors():
            tickers = await self._venue.fetch_tickers(symbols)
        return [ticker for ticker in tickers if ticker.last_price > 0]

    async def fetch_candles(
        self,
        symbol: str,
        interval: Interval,
        start_time: int,
        end_time: int,
        priority: RequestPriority = RequestPriority.NORMAL,
    ) -> list[Candle]:
        listing = await self._find_listing(symbol)
        # Read before the requests: a candle that closes during one may have been sent unfinished.
        closed_until = self._clock.get_time_ms() - _CANDLE_CLOSE_DELAY_MS
        page_size = self._venue.candle_page_size
        candles: dict[int, Candle] = {}
        for page in self._split_pages(listing, interval, start_time, end_time, page_size):
            with translate_parse_errors():
                rows = await self._venue.fetch_candle_rows(listing, interval, page, priority)
                rows_by_time = {int(row[0]): row for row in rows}
                latest_open_time = max(rows_by_time, default=0)
                for open_time, row in rows_by_time.items():
                    close_time = shift_open_time(interval, open_time, 1)
                    is_closed = close_time <= max(closed_until, latest_open_time)
                    candles[open_time] = build_candle(symbol, interval, row, is_closed)
        return [candles[time] for time in sorted(candles) if start_time <= time < end_time]

    async def fetch_open_interest(self, symbol: str) -> OpenInterest:
        listing = await self._find_listing(symbol)
        with translate_parse_errors():
            return await self._venue.fetch_open_interest(listing)

    async def fetch_open_interest_history(
        self, symbol: str, start_time: int, end_time: int
    ) -> list[OpenInterest]:
        listing = await self._find_listing(symbol)
        page_size = self._venue.open_interest_page_size
        samples: dict[int, OpenInterest] = {}
        for page in self._split_pages(listing, Interval.MINUTE_5, start_time, end_time, page_size):
            with translate_parse_errors():
                page_samples = await self._venue.fetch_open_interest_page(listing, page)
            samples.update((sample.time, sample) for sample in page_samples)
        return [samples[time] for time in sorted(samples) if start_time <= time < end_time]

    async def fetch_funding(self, symbol: str) -> Funding:
        listing = await self._find_listing(symbol)
        with translate_parse_errors():
            return await self._venue.fetch_funding(listing)

    async def fetch_long_short_ratio(self, symbol: str) -> LongShortRatio | None:
        listing = await self._find_listing(symbol)
        with translate_parse_errors():
            return await self._venue.fetch_long_short_ratio(listing)

    async def close(self) -> None:
        await self._venue.session.close()

    def _split_pages(
        self, listing: Listing, interval: Interval, start_time: int, end_time: int, page_size: int
    ) -> Iterator[Page]:
        """Yield pages from the present at the latest, back to the one with the listing time."""
        end_time = min(end_time, self._clock.get_time_ms() + 1)
        for page in split_pages(interval, start_time, end_time, page_size):
            yield page
            if page.start_time <= (listing.listed_at or 0):
                return

    async def _find_listing(self, symbol: str) -> Listing:
        if symbol not in self._listings:
            await self._load_listings(_UNKNOWN_SYMBOL_TTL_MS)
        if symbol not in self._listings:
            raise UnknownSymbolError(symbol)
        return self._listings[symbol]

    async def _load_listings(self, max_age_ms: int) -> dict[str, Listing]:
        async with self._listings_lock:
            now = self._clock.get_time_ms()
            loaded_at = self._listings_loaded_at
            if loaded_at is None or abs(now - loaded_at) >= max_age_ms:
                with translate_parse_errors():
                    listings = await self._venue.fetch_listings("futures")
                self._listings = {listing.symbol: listing for listing in listings}
                self._listings_loaded_at = now
            return self._listings
