from decimal import Decimal

import pytest

from tests.charts.fakes import SYMBOL, track_symbols
from tests.support.waiting import wait_until
from tidemark.charts.deriv_stats import (
    MAX_SYMBOLS_PER_RUN,
    compute_24h_change_pct,
    read_deriv_stats,
)
from tidemark.charts.tasks import refresh_deriv_stats
from tidemark.core.clock import DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS
from tidemark.core.intervals import Interval, get_open_time
from tidemark.markets import repository as markets
from tidemark.markets.schemas import OpenInterestPoint, TickerUpdate
from tidemark.sources.exchange.types import OpenInterest, TemporaryExchangeError


@pytest.fixture
def get_stats(client, clock, worker, tracked_symbol):
    async def try_get():
        response = await client.get(f"/v1/symbols/{SYMBOL}/stats", params={"interval": "1m"})
        if response.json().get("derivStats"):
            return response.json()
        clock.advance(SECOND_MS)
        return None

    return lambda: wait_until(try_get)


@pytest.fixture
def read_stats(runtime, tracked_symbol):
    async def read():
        async with runtime.sessions() as session:
            return await read_deriv_stats(session, SYMBOL)

    return read


@pytest.mark.parametrize(
    ("first_time", "first_value", "expected"),
    [(0, 200, 5.0), (HOUR_MS, 200, None), (0, 0, None)],
    ids=["full-day", "short-history", "zero-divisor"],
)
def test_24h_change_compares_with_the_point_a_day_earlier(first_time, first_value, expected):
    points = [
        OpenInterestPoint(time=first_time, open_interest=first_value),
        OpenInterestPoint(time=DAY_MS, open_interest=210),
    ]
    assert compute_24h_change_pct(points) == expected


async def test_first_request_fetches_the_deriv_stats(get_stats, minute_time):
    stats = (await get_stats())["derivStats"]

    assert (stats["openInterest"], stats["openInterestChange24hPct"]) == ("1000", 0)
    assert (stats["fundingRate"], stats["fundingIntervalHours"]) == (0.0001, 4)
    assert stats["nextFundingAt"] == get_open_time(Interval.HOUR_4, minute_time) + 4 * HOUR_MS
    assert stats["longShortRatio"] == 1.25
    assert len(stats["openInterestHistory"]) == 97


async def test_rsi_and_emas_include_the_live_candle_but_atr_and_volume_do_not(
    client, clock, get_stats, stream_minutes, minute_time
):
    closed_technicals = (await get_stats())["technicals"]
    await stream_minutes(minute_time, high=Decimal(900), close=Decimal(900), volume=Decimal(50))
    clock.advance(SECOND_MS)

    technicals = (await get_stats())["technicals"]

    chart = (await client.get(f"/v1/symbols/{SYMBOL}/chart", params={"interval": "1m"})).json()
    for name in ("rsi14", "ema20", "ema50", "ema200"):
        assert technicals[name] == chart["overlays"][-1][name] != closed_technicals[name]
    assert technicals["atr14"] == closed_technicals["atr14"] is not None
    assert technicals["volumeMultiple"] == "1.00"


async def test_open_interest_is_the_latest_sample_at_the_last_price(runtime, clock, read_stats):
    await refresh_deriv_stats(runtime)
    now_ms = clock.get_time_ms()
    ticker = TickerUpdate(
        symbol=SYMBOL,
        last_price=2,
        change_24h_pct=0,
        high_24h=2,
        low_24h=2,
        volume_24h_usd=0,
        updated_at=now_ms,
    )
    async with runtime.sessions.begin() as session:
        await markets.save_tickers(session, [ticker])
        sample = OpenInterest(SYMBOL, now_ms, Decimal(1_100))
        await markets.save_open_interest_samples(session, [sample])

    stats = await read_stats()

    assert (stats.open_interest, stats.open_interest_usd) == (1_100, 2_200)
    assert stats.open_interest_change_24h_pct == 10
    assert stats.open_interest_history[-1].time == now_ms


@pytest.mark.usefixtures("tracked_symbol")
async def test_refresh_fetches_only_new_history_once_per_period(runtime, clock, exchange):
    last_sample_time = get_open_time(Interval.MINUTE_5, clock.get_time_ms())
    for duration_ms in (0, MINUTE_MS, 5 * MINUTE_MS):
        clock.advance(duration_ms)
        await refresh_deriv_stats(runtime)

    assert exchange.history_requests[1:] == [(SYMBOL, last_sample_time + 1, clock.time_ms + 1)]


async def test_next_run_continues_with_the_remaining_symbols(runtime, exchange):
    symbols = [f"COIN{number}USDT" for number in range(MAX_SYMBOLS_PER_RUN + 1)]
    await track_symbols(runtime, symbols)

    await refresh_deriv_stats(runtime)
    assert {symbol for symbol, *_ in exchange.history_requests} == set(symbols[:-1])
    await refresh_deriv_stats(runtime)
    assert [symbol for symbol, *_ in exchange.history_requests[len(symbols) - 1 :]] == symbols[-1:]


async def test_refused_figure_is_null_beside_the_others(runtime, exchange, read_stats):
    exchange.has_ratio = False
    await refresh_deriv_stats(runtime)

    stats = await read_stats()
    assert (stats.long_short_ratio, stats.funding_rate) == (None, 0.0001)


async def test_outage_keeps_the_previous_figures(runtime, clock, exchange, read_stats):
    await refresh_deriv_stats(runtime)
    previous_stats = await read_stats()
    exchange.errors_by_symbol[SYMBOL] = TemporaryExchangeError("unreachable")
    clock.advance(10 * MINUTE_MS)

    await refresh_deriv_stats(runtime)

    assert await read_stats() == previous_stats is not None
