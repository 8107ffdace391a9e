"""Binance's REST endpoints and their weights."""

from collections.abc import Mapping
from typing import Any

from tidemark.core.clock import MINUTE_MS, Clock
from tidemark.core.intervals import Interval
from tidemark.core.trading import Market
from tidemark.sources.exchange.binance.channels import build_channels
from tidemark.sources.exchange.listings import QUOTE_ASSET, Listing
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

# Polling every 20 s puts at most four samples of a symbol in one window.
_FUTURES_BUDGET = Budget("futures", 2_400, 60, open_interest_weight_per_symbol=4)
_STATISTICS_BUDGET = Budget("statistics", 1_000, 300)
_FUNDING_INFO_BUDGET = Budget("funding-info", 500, 300)
_SPOT_BUDGET = Budget("spot", 6_000, 60)

_DEFAULT_FUNDING_INTERVAL_HOURS = 8
_FUNDING_INTERVALS_TTL_MS = 10 * MINUTE_MS
_TICKER_FIELDS = ("lastPrice", "openPrice", "highPrice", "lowPrice", "quoteVolume")


class BinanceVenue:
    candle_page_size = 1_000
    open_interest_page_size = 500
    connection_interval_seconds = 0.0

    def __init__(self, session: CcxtSession, clock: Clock) -> None:
        self.session = session
        self._clock = clock
        self._funding_intervals: dict[str, int] = {}
        self._funding_intervals_expire_at = 0

    def build_channels(self, market: Market) -> list[Channel]:
        return build_channels(self.session.exchange, market)

    async def fetch_listings(self, market: Market) -> list[Listing]:
        if market == "spot":
            # The unfiltered response exceeds 17 MB.
            filters = {"symbolStatus": "TRADING", "showPermissionSets": "false"}
            response = await self.session.request(
                "public_get_exchangeinfo", filters, _SPOT_BUDGET, weight=20
            )
        else:
            response = await self.session.request(
                "fapipublic_get_exchangeinfo", {}, _FUTURES_BUDGET
            )
        return [
            _parse_listing(row)
            for row in response["symbols"]
            if row["status"] == "TRADING"
            and row["quoteAsset"] == QUOTE_ASSET
            # Contracts on equities and commodities have the type TRADIFI_PERPETUAL.
            and (market == "spot" or row["contractType"] == "PERPETUAL")
        ]

    async def fetch_tickers(self, symbols_by_market_id: Mapping[str, str]) -> list[Ticker]:
        rows = await self.session.request(
            "fapipublic_get_ticker_24hr", {}, _FUTURES_BUDGET, weight=40
        )
        return [
            Ticker(symbol, int(row["closeTime"]), *(parse_decimal(row[k]) for k in _TICKER_FIELDS))
            for row in rows
            if (symbol := symbols_by_market_id.get(row["symbol"]))
        ]

    async def fetch_candle_rows(
        self, listing: Listing, interval: Interval, page: Page, priority: RequestPriority
    ) -> list[CandleRow]:
        parameters = {**_build_page_parameters(listing, page), "interval": interval.value}
        weight = 1 if page.row_count < 100 else 2 if page.row_count < 500 else 5
        return list(
            await self.session.request(
                "fapipublic_get_klines", parameters, _FUTURES_BUDGET, priority, weight
            )
        )

    async def fetch_open_interest(self, listing: Listing) -> OpenInterest:
        row = await self.session.request(
            "fapipublic_get_openinterest",
            {"symbol": listing.market_id},
            _FUTURES_BUDGET,
            RequestPriority.OPEN_INTEREST,
        )
        return OpenInterest(listing.symbol, int(row["time"]), parse_decimal(row["openInterest"]))

    async def fetch_open_interest_page(self, listing: Listing, page: Page) -> list[OpenInterest]:
        rows = await self.session.request(
            "fapidata_get_openinteresthist",
            {**_build_page_parameters(listing, page), "period": "5m"},
            _STATISTICS_BUDGET,
            RequestPriority.NORMAL,
        )
        return [
            OpenInterest(
                listing.symbol, int(row["timestamp"]), parse_decimal(row["sumOpenInterest"])
            )
            for row in rows
        ]

    async def fetch_funding(self, listing: Listing) -> Funding:
        intervals = await self._load_funding_intervals()
        row = await self.session.request(
            "fapipublic_get_premiumindex", {"symbol": listing.market_id}, _FUTURES_BUDGET
        )
        return Funding(
            symbol=listing.symbol,
            rate=parse_decimal(row["lastFundingRate"]),
            interval_hours=intervals.get(listing.market_id, _DEFAULT_FUNDING_INTERVAL_HOURS),
            next_funding_time=int(row["nextFundingTime"]),
        )

    async def fetch_long_short_ratio(self, listing: Listing) -> LongShortRatio | None:
        rows = await self.session.request(
            "fapidata_get_globallongshortaccountratio",
            {"symbol": listing.market_id, "period": "5m", "limit": 1},
            _STATISTICS_BUDGET,
        )
        if not rows:
            return None
        row = rows[-1]
        return LongShortRatio(
            listing.symbol, int(row["timestamp"]), parse_decimal(row["longShortRatio"])
        )

    async def _load_funding_intervals(self) -> dict[str, int]:
        """Return hours by market id. Binance lists only the contracts that it has adjusted."""
        now = self._clock.get_time_ms()
        if now >= self._funding_intervals_expire_at:
            rows = await self.session.request(
                "fapipublic_get_fundinginfo", {}, _FUNDING_INFO_BUDGET
            )
            self._funding_intervals = {
                row["symbol"]: int(row["fundingIntervalHours"]) for row in rows
            }
            self._funding_intervals_expire_at = now + _FUNDING_INTERVALS_TTL_MS
        return self._funding_intervals


def _parse_listing(row: Any) -> Listing:
    filters = {entry["filterType"]: entry for entry in row["filters"]}
    return Listing(
        market_id=row["symbol"],
        base=row["baseAsset"],
        tick_size=parse_decimal(filters["PRICE_FILTER"]["tickSize"]),
        listed_at=row.get("onboardDate"),
    )


def _build_page_parameters(listing: Listing, page: Page) -> dict[str, str | int]:
    return {
        "symbol": listing.market_id,
        "startTime": page.start_time,
        "endTime": page.end_time - 1,
        "limit": page.row_count,
    }
