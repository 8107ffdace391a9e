"""Bybit's REST endpoints."""

from collections.abc import Mapping
from decimal import Decimal
from http import HTTPStatus
from typing import Any

from tidemark.core.clock import Clock
from tidemark.core.intervals import Interval
from tidemark.core.trading import Market
from tidemark.sources.exchange.bybit.channels import build_channels, build_ticker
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

_BUDGET = Budget("public", 600, 5)
# An IP address that exceeds the budget gets status 403 for at least this long.
_BAN_SECONDS = 600
# The other types are stocks, ETFs and commodities.
_CRYPTO_SYMBOL_TYPES = ("", "innovation")
_RATIO_PRECISION = Decimal("0.0001")
_INTERVAL_CODES = {
    Interval.MINUTE_1: "1",
    Interval.MINUTE_3: "3",
    Interval.MINUTE_5: "5",
    Interval.MINUTE_15: "15",
    Interval.MINUTE_30: "30",
    Interval.HOUR_1: "60",
    Interval.HOUR_4: "240",
    Interval.DAY_1: "D",
    Interval.WEEK_1: "W",
    Interval.MONTH_1: "M",
}


class BybitVenue:
    candle_page_size = 1_000
    open_interest_page_size = 200
    connection_interval_seconds = 0.0

    def __init__(self, session: CcxtSession, clock: Clock) -> None:
        self.session = session
        session.register_ban_status(HTTPStatus.FORBIDDEN, _BAN_SECONDS)

    def build_channels(self, market: Market) -> list[Channel]:
        return build_channels(self.session.exchange, market)

    async def fetch_listings(self, market: Market) -> list[Listing]:
        parameters: dict[str, str | int] = (
            {"category": "spot"} if market == "spot" else {"limit": 1_000}
        )
        rows = []
        while True:
            result = (await self._request("instruments_info", parameters))["result"]
            rows += result["list"]
            if not result["list"] or not result.get("nextPageCursor"):
                break
            parameters["cursor"] = result["nextPageCursor"]
        return [
            Listing(
                market_id=row["symbol"],
                base=row["baseCoin"],
                tick_size=parse_decimal(row["priceFilter"]["tickSize"]),
                listed_at=int(row.get("launchTime") or 0) or None,
            )
            for row in rows
            if row["status"] == "Trading"
            and row["quoteCoin"] == QUOTE_ASSET
            and row.get("symbolType", "") in _CRYPTO_SYMBOL_TYPES
            and (market == "spot" or row["contractType"] == "LinearPerpetual")
        ]

    async def fetch_tickers(self, symbols_by_market_id: Mapping[str, str]) -> list[Ticker]:
        response = await self._request("tickers", {})
        return [
            build_ticker(symbol, int(response["time"]), row)
            for row in response["result"]["list"]
            if (symbol := symbols_by_market_id.get(row["symbol"])) and row["lastPrice"]
        ]

    async def fetch_candle_rows(
        self, listing: Listing, interval: Interval, page: Page, priority: RequestPriority
    ) -> list[CandleRow]:
        parameters: dict[str, str | int] = {
            "symbol": listing.market_id,
            "interval": _INTERVAL_CODES[interval],
            "start": page.start_time,
            "end": page.end_time - 1,
            "limit": page.row_count,
        }
        return list((await self._request("kline", parameters, priority))["result"]["list"])

    async def fetch_open_interest(self, listing: Listing) -> OpenInterest:
        # The open-interest endpoint serves only history; the ticker has the current value.
        response = await self._request(
            "tickers", {"symbol": listing.market_id}, RequestPriority.OPEN_INTEREST
        )
        quantity = parse_decimal(response["result"]["list"][0]["openInterest"])
        return OpenInterest(listing.symbol, int(response["time"]), quantity)

    async def fetch_open_interest_page(self, listing: Listing, page: Page) -> list[OpenInterest]:
        parameters: dict[str, str | int] = {
            "symbol": listing.market_id,
            "intervalTime": "5min",
            "startTime": page.start_time,
            "endTime": page.end_time - 1,
            "limit": page.row_count,
        }
        response = await self._request("open_interest", parameters, RequestPriority.NORMAL)
        return [
            OpenInterest(listing.symbol, int(row["timestamp"]), parse_decimal(row["openInterest"]))
            for row in response["result"]["list"]
        ]

    async def fetch_funding(self, listing: Listing) -> Funding:
        row = (await self._request("tickers", {"symbol": listing.market_id}))["result"]["list"][0]
        return Funding(
            symbol=listing.symbol,
            rate=parse_decimal(row["fundingRate"]),
            interval_hours=int(row["fundingIntervalHour"]),
            next_funding_time=int(row["nextFundingTime"]),
        )

    async def fetch_long_short_ratio(self, listing: Listing) -> LongShortRatio | None:
        response = await self._request(
            "account_ratio", {"symbol": listing.market_id, "period": "5min", "limit": 1}
        )
        rows = response["result"]["list"]
        if not rows or not (short_share := parse_decimal(rows[0]["sellRatio"])):
            return None
        ratio = (parse_decimal(rows[0]["buyRatio"]) / short_share).quantize(_RATIO_PRECISION)
        return LongShortRatio(listing.symbol, int(rows[0]["timestamp"]), ratio)

    async def _request(
        self,
        endpoint: str,
        parameters: Mapping[str, str | int],
        priority: RequestPriority = RequestPriority.SNAPSHOT,
    ) -> Any:
        return await self.session.request(
            f"public_get_v5_market_{endpoint}",
            {"category": "linear", **parameters},
            _BUDGET,
            priority,
        )
