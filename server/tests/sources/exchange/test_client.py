"""Behaviour of the REST client that is common to all exchanges, in Binance's format."""

from decimal import Decimal

import pytest
from aiohttp import web

from tests.sources.exchange.support import find_queries, list_binance_markets, set_json
from tidemark.core.clock import MINUTE_MS
from tidemark.core.intervals import Interval
from tidemark.sources.exchange.types import (
    ExchangeError,
    RateLimitedError,
    RequestPriority,
    TemporaryExchangeError,
    UnknownSymbolError,
)

KLINES_PATH = "/fapi/v1/klines"
OPEN_INTEREST_PATH = "/fapi/v1/openInterest"


def serve_minute_klines(request):
    times = range(int(request.query["startTime"]), int(request.query["endTime"]) + 1, MINUTE_MS)
    rows = [[time, "1", "2", "0.00000071", "1.5", "12345678901234567.891"] for time in times]
    return web.json_response(rows[: int(request.query["limit"])])


@pytest.fixture
def binance(server, create_client):
    list_binance_markets(server, "BTC")
    server.handlers[KLINES_PATH] = serve_minute_klines
    set_json(server, OPEN_INTEREST_PATH, {"openInterest": "5", "time": 1})
    return create_client("binance")


async def fetch_minutes(client, clock, minute_count, priority=RequestPriority.NORMAL):
    start_time = clock.time_ms - minute_count * MINUTE_MS
    return await client.fetch_candles("BTCUSDT", Interval.MINUTE_1, start_time, 2**62, priority)


async def test_long_candle_range_is_paged_without_gaps(binance, server, clock):
    candles = await fetch_minutes(binance, clock, 2_499)

    first_time = clock.time_ms - 2_499 * MINUTE_MS
    expected_times = list(range(first_time, clock.time_ms + 1, MINUTE_MS))
    assert [candle.open_time for candle in candles] == expected_times
    assert [query["limit"] for query in find_queries(server, KLINES_PATH)] == [
        "1000",
        "1000",
        "500",
    ]


async def test_candle_values_are_exact(binance, clock):
    candle = (await fetch_minutes(binance, clock, 1))[0]

    assert (candle.low, candle.volume) == (Decimal("0.00000071"), Decimal("12345678901234567.891"))


async def test_only_the_candle_in_progress_is_open(binance, clock):
    candles = await fetch_minutes(binance, clock, 2)

    assert [candle.is_closed for candle in candles] == [True, True, False]


async def test_paging_stops_at_the_listing_time(binance, server, clock):
    clock.time_ms = 1_600_000_000_000 + 10 * MINUTE_MS

    await binance.fetch_candles("BTCUSDT", Interval.MINUTE_1, 0, clock.time_ms)

    assert len(find_queries(server, KLINES_PATH)) == 1


async def test_on_demand_history_is_refused_at_a_fifth_of_the_weight(binance, server, clock):
    set_json(server, KLINES_PATH, [])

    with pytest.raises(RateLimitedError):
        await fetch_minutes(binance, clock, 200_000, RequestPriority.ON_DEMAND)

    assert len(find_queries(server, KLINES_PATH)) * 5 == 2_400 / 5


async def test_unknown_symbols_do_not_reload_the_listings_each_time(binance, server):
    for symbol in ("AUSDT", "BUSDT"):
        with pytest.raises(UnknownSymbolError):
            await binance.fetch_open_interest(symbol)

    assert len(server.requests) == 1


async def test_new_listing_is_found_a_minute_later(binance, server, clock):
    await binance.fetch_instruments()
    list_binance_markets(server, "BTC", "NEW")
    clock.advance(MINUTE_MS)

    assert (await binance.fetch_open_interest("NEWUSDT")).symbol == "NEWUSDT"


async def test_symbol_that_the_exchange_has_delisted_is_unknown(binance, server):
    body = {"code": -1121, "msg": "Invalid symbol."}
    server.handlers[OPEN_INTEREST_PATH] = lambda _: web.json_response(body, status=400)

    with pytest.raises(UnknownSymbolError, match="BTCUSDT"):
        await binance.fetch_open_interest("BTCUSDT")


@pytest.mark.parametrize("status", [418, 429])
async def test_retry_after_pauses_other_clients(binance, server, create_client, status):
    headers = {"Retry-After": "3600"}
    server.handlers[OPEN_INTEREST_PATH] = lambda _: web.Response(status=status, headers=headers)
    with pytest.raises(RateLimitedError) as refusal:
        await binance.fetch_open_interest("BTCUSDT")
    server.requests.clear()

    with pytest.raises(RateLimitedError):
        await create_client("binanceusdm").fetch_instruments()

    assert refusal.value.retry_after_seconds == 3_600
    assert server.requests == []


async def test_429_without_retry_after_pauses_for_one_window(binance, server):
    server.handlers[OPEN_INTEREST_PATH] = lambda _: web.Response(status=429)

    with pytest.raises(RateLimitedError) as refusal:
        await binance.fetch_open_interest("BTCUSDT")

    assert refusal.value.retry_after_seconds == 60


async def test_outage_is_a_temporary_error_and_the_next_call_succeeds(binance, server):
    server.is_available = False
    with pytest.raises(TemporaryExchangeError):
        await binance.fetch_instruments()
    server.is_available = True

    assert len(await binance.fetch_instruments()) == 1


@pytest.mark.parametrize("body", [b"<html>", b"{}", b'{"openInterest": "NaN", "time": 1}'])
async def test_malformed_response_is_an_exchange_error(binance, server, body):
    server.set_response(OPEN_INTEREST_PATH, body)

    with pytest.raises(ExchangeError, match="malformed"):
        await binance.fetch_open_interest("BTCUSDT")
