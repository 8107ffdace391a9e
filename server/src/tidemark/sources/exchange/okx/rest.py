"""OKX's REST endpoints, each with a rate limit of its own."""

from collections.abc import Mapping
from typing import Any

from tidemark.core.clock import HOUR_MS, Clock
from tidemark.core.intervals import Interval, shift_open_time
from tidemark.core.trading import Market
from tidemark.sources.exchange.listings import QUOTE_ASSET, Listing
from tidemark.sources.exchange.okx.channels import (
    build_channels,
    build_open_interest,
    build_ticker,
    select_candle_row,
)
from tidemark.sources.exchange.rate_limit import Budget
from tidemark.sources.exchange.session import CcxtSession
from tidemark.sources.exchange.types import (
    Funding,
    LongShortRatio,
    OpenInterest,
    RequestPriority,
    Ticker,
)
from tidemark.sources.exchange.venue import CandleRow, Channel, Page, parse_decimal

_OPEN_INTEREST_HISTORY = "rubik_stat_contracts_open_interest_history"
_ACCOUNT_RATIO = "rubik_stat_contracts_long_short_account_ratio_contract"
_WINDOW_SECONDS = 2
_REQUEST_LIMITS = {
    "public_instruments": 20,
    "public_open_interest": 20,
    "public_funding_rate": 10,
    "market_tickers": 20,
    "market_candles": 40,
    "market_history_candles": 20,
    _OPEN_INTEREST_HISTORY: 10,
    _ACCOUNT_RATIO: 5,
}
_CRYPTO_CATEGORY = "1"
# The endpoint for recent candles reaches back 1,440.
_RECENT_CANDLE_COUNT = 1_400
# Without the suffix "utc", days, weeks and months start at midnight UTC+8.
_INTERVAL_CODES = {
    Interval.HOUR_1: "1H",
    Interval.HOUR_4: "4H",
    Interval.DAY_1: "1Dutc",
    Interval.WEEK_1: "1Wutc",
    Interval.MONTH_1: "1Mutc",
}


class OkxVenue:
    candle_page_size = 300
    open_interest_page_size = 100
    # OKX accepts three connections a second, and the spot venue opens one of them.
    connection_interval_seconds = 0.55

    def __init__(self, session: CcxtSession, clock: Clock) -> None:
        self.session = session
        self._clock = clock

    def build_channels(self, market: Market) -> list[Channel]:
        return build_channels(self.session.exchange, market)

    async def fetch_listings(self, market: Market) -> list[Listing]:
        instrument_type = "SPOT" if market == "spot" else "SWAP"
        rows = await self._request("public_instruments", {"instType": instrument_type})
        return [
            Listing(
                market_id=row["instId"],
                base=row["instId"].split("-")[0],
                tick_size=parse_decimal(row["tickSz"]),
                listed_at=int(row["listTime"] or 0) or None,
                contract_size=parse_decimal(row["ctVal"] or "1"),
            )
            for row in rows
            if row["state"] == "live"
            and QUOTE_ASSET in (row["settleCcy"], row["quoteCcy"])
            and (row.get("instCategory") or _CRYPTO_CATEGORY) == _CRYPTO_CATEGORY
        ]

    async def fetch_tickers(self, symbols_by_market_id: Mapping[str, str]) -> list[Ticker]:
        rows = await self._request("market_tickers", {"instType": "SWAP"})
        return [
            build_ticker(symbol, row)
            for row in rows
            if (symbol := symbols_by_market_id.get(row["instId"])) and row["last"]
        ]

    async def fetch_candle_rows(
        self, listing: Listing, interval: Interval, page: Page, priority: RequestPriority
    ) -> list[CandleRow]:
        recent_until = shift_open_time(interval, page.start_time, _RECENT_CANDLE_COUNT)
        is_recent = self._clock.get_time_ms() < recent_until
        parameters: dict[str, str | int] = {
            "instId": listing.market_id,
            "bar": _INTERVAL_CODES.get(interval, interval.value),
            # Both bounds are exclusive, and named for a newest-first listing.
            "before": max(0, page.start_time - 1),
            "after": page.end_time,
            "limit": page.row_count,
        }
        endpoint = "market_candles" if is_recent else "market_history_candles"
        rows = await self._request(endpoint, parameters, priority)
        return [select_candle_row(row) for row in rows]

    async def fetch_open_interest(self, listing: Listing) -> OpenInterest:
        rows = await self._request(
            "public_open_interest",
            {"instType": "SWAP", "instId": listing.market_id},
            RequestPriority.OPEN_INTEREST,
        )
        return build_open_interest(listing.symbol, rows[0])

    async def fetch_open_interest_page(self, listing: Listing, page: Page) -> list[OpenInterest]:
        parameters: dict[str, str | int] = {
            "instId": listing.market_id,
            "period": "5m",
            "begin": page.start_time - 1,
            "end": page.end_time - 1,
            "limit": page.row_count,
        }
        rows = await self._request(_OPEN_INTEREST_HISTORY, parameters, RequestPriority.NORMAL)
        return [OpenInterest(listing.symbol, int(row[0]), parse_decimal(row[2])) for row in rows]

    async def fetch_funding(self, listing: Listing) -> Funding:
        row = (await self._request("public_funding_rate", {"instId": listing.market_id}))[0]
        # `fundingTime` is the coming settlement, and `nextFundingTime` the one after it.
        funding_time = int(row["fundingTime"])
        return Funding(
            symbol=listing.symbol,
            rate=parse_decimal(row["fundingRate"]),
            interval_hours=round((int(row["nextFundingTime"]) - funding_time) / HOUR_MS),
            next_funding_time=funding_time,
        )

    async def fetch_long_short_ratio(self, listing: Listing) -> LongShortRatio | None:
        rows = await self._request(
            _ACCOUNT_RATIO, {"instId": listing.market_id, "period": "5m", "limit": 1}
        )
        if not rows:
            return None
        return LongShortRatio(listing.symbol, int(rows[0][0]), parse_decimal(rows[0][1]))

    async def _request(
        self,
        endpoint: str,
        parameters: Mapping[str, str | int],
        priority: RequestPriority = RequestPriority.SNAPSHOT,
    ) -> Any:
        budget = Budget(endpoint, _REQUEST_LIMITS[endpoint], _WINDOW_SECONDS)
        response = await self.session.request(
            f"public_get_{endpoint}", parameters, budget, priority
        )
        return response["data"]
