"""The whole ingest process against the stand-in exchange."""

import asyncio
from dataclasses import replace

import pytest
from aiohttp import web

from dev.upstream.exchange import ExchangeOptions, add_exchange
from dev.upstream.exchange.schemas import TradeRequest
from tests.support.market_data import build_fill, build_forced_order, get_items
from tests.support.waiting import wait_until
from tests.support.whales import store_fills, store_forced_orders
from tidemark.bootstrap import open_runtime
from tidemark.core.clock import SystemClock
from tidemark.ingest.leadership import LeaderLock
from tidemark.ingest.process import run_ingest
from tidemark.sources.config import SourcesConfig
from tidemark.sources.exchange.config import ExchangeConfig, VenueConfig
from tidemark.whales.service import publish_whale_trades


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture
def upstream_app():
    return web.Application()


@pytest.fixture
def simulator(upstream_app, clock):
    return add_exchange(upstream_app, clock, ExchangeOptions(3, has_ambient_events=False))


@pytest.fixture
async def sources(upstream_app, simulator, serve_app):
    url = await serve_app(upstream_app)
    venue = VenueConfig(id="binance", rest_url=url, websocket_url=url.replace("http", "ws"))
    return SourcesConfig(exchange=ExchangeConfig(name="Stand-in", symbol_limit=2, futures=venue))


@pytest.fixture
async def proxied_runtime(runtime, database_proxy, redis_proxy):
    urls = {"database_url": database_proxy.url, "redis_url": redis_proxy.url}
    async with open_runtime(runtime.settings.model_copy(update=urls), runtime.clock) as base:
        yield replace(base, sources=runtime.sources, task_queue=runtime.task_queue)


def send_trade(simulator, notional_usd=2_000_000):
    request = TradeRequest(symbol="BTCUSDT", side="buy", notional_usd=notional_usd, fill_count=2)
    return simulator.send_trade(request)


def is_subscribed(simulator):
    return send_trade(simulator, notional_usd=1_000).subscriber_count > 0


async def list_fresh_sources(client):
    return [source["id"] for source in await get_items(client, "sources") if not source["isStale"]]


async def test_new_installation_gets_tickers_trades_and_open_interest(
    runtime, client, simulator, live_events, start_task
):
    start_task(run_ingest(runtime))
    await wait_until(lambda: is_subscribed(simulator))

    order = send_trade(simulator)

    [trade] = await wait_until(lambda: get_items(client, "whale-trades"))
    assert (trade["time"], trade["isPending"]) == (order.time, True)
    await wait_until(lambda: live_events.read_payloads("ticker"))
    assert {it["symbol"] for it in await get_items(client, "tickers")} == {"BTCUSDT", "ETHUSDT"}

    async def is_every_source_fresh():
        return await list_fresh_sources(client) == ["prices", "futuresTrades", "openInterest"]

    await wait_until(is_every_source_fresh)


async def test_process_starts_while_the_exchange_is_down(runtime, simulator, start_task):
    simulator.is_down = True
    start_task(run_ingest(runtime))
    rate_limit_keys = runtime.redis.build_key("exchange-rate-limit", "*")
    await wait_until(lambda: runtime.redis.client.keys(rate_limit_keys))

    simulator.is_down = False

    assert await wait_until(lambda: is_subscribed(simulator))


async def test_trade_of_a_database_outage_is_published_only_once_stored(
    proxied_runtime, client, simulator, live_events, database_proxy, start_task
):
    start_task(run_ingest(proxied_runtime))
    await wait_until(lambda: is_subscribed(simulator))
    database_proxy.start_outage()
    order = send_trade(simulator)
    await wait_until(lambda: database_proxy.refusal_count >= 6)
    assert await live_events.read_payloads("whale") == []

    database_proxy.end_outage()

    published_trades = await wait_until(lambda: live_events.read_payloads("whale"))
    assert [trade["time"] for trade in published_trades] == [order.time]
    assert await get_items(client, "whale-trades") == published_trades


async def test_trade_of_a_redis_outage_is_stored_at_once_and_published_after_it(
    proxied_runtime, client, simulator, live_events, redis_proxy, start_task
):
    start_task(run_ingest(proxied_runtime))
    await wait_until(lambda: is_subscribed(simulator))
    redis_proxy.start_outage()
    order = send_trade(simulator)
    await wait_until(lambda: get_items(client, "whale-trades"))

    redis_proxy.end_outage()

    published_trades = await wait_until(lambda: live_events.read_payloads("whale"))
    assert published_trades[-1]["time"] == order.time


async def test_process_that_loses_the_lock_stops_streaming_and_writes_its_buffers(
    runtime, proxied_runtime, client, simulator, database_proxy, start_task
):
    start_task(run_ingest(proxied_runtime))
    await wait_until(lambda: is_subscribed(simulator))
    database_proxy.start_outage()
    order = send_trade(simulator)
    other_lock = LeaderLock(runtime.engine, check_interval_seconds=0.01)
    await other_lock.acquire()

    database_proxy.end_outage()

    await wait_until(lambda: not is_subscribed(simulator))
    [trade] = await wait_until(lambda: get_items(client, "whale-trades"))
    assert trade["time"] == order.time
    await other_lock.release()


async def test_standby_takes_over_and_reports_the_gap(runtime, client, simulator, start_task):
    active_task = start_task(run_ingest(runtime))

    async def get_trades_source():
        return (await get_items(client, "sources"))[1]

    async def has_trades():
        return (await get_trades_source())["updatedAt"]

    async def list_gaps():
        return (await get_trades_source())["gaps"]

    await wait_until(has_trades)
    start_task(run_ingest(runtime))

    active_task.cancel()
    await asyncio.wait([active_task])

    assert await wait_until(list_gaps)
    assert await wait_until(lambda: is_subscribed(simulator))


async def test_records_that_a_killed_process_stored_are_published_once(
    runtime, simulator, live_events, start_task
):
    now_ms = runtime.clock.get_time_ms()
    published_trades = await store_fills(runtime, build_fill(2_000_000, time=now_ms - 1))
    await publish_whale_trades(runtime, published_trades)
    await store_fills(runtime, build_fill(2_000_000, time=now_ms, market="spot"))
    await store_forced_orders(runtime, build_forced_order(5_000, time=now_ms))

    start_task(run_ingest(runtime))
    await wait_until(lambda: is_subscribed(simulator))

    trades = await live_events.read_payloads("whale")
    assert [trade["time"] for trade in trades] == [now_ms - 1, now_ms]
    assert len(await live_events.read_payloads("liquidation")) == 1
