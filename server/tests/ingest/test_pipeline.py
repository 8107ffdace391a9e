import asyncio

import pytest

from tests.support.fakes import START_TIME_MS
from tests.support.market_data import build_fill, build_ticker, get_items, list_events
from tidemark.ingest.monitor import SourceMonitor
from tidemark.ingest.pipeline import Pipeline
from tidemark.ingest.writers import open_writers
from tidemark.markets.price_moves import PriceMoveDetector
from tidemark.sources.exchange.types import StreamKind


def build_pipeline(writers, clock):
    monitor = SourceMonitor(clock, writers, {})
    pipeline = Pipeline(writers, monitor, PriceMoveDetector({}), [].append, [].append)
    pipeline.add_price_precisions({"BTCUSDT": 2})
    return pipeline


@pytest.fixture
def pipeline(writers, clock):
    return build_pipeline(writers, clock)


async def test_repeated_fill_does_not_shrink_a_buffered_trade(pipeline, writers, live_events):
    first_fill = build_fill(1e6, 1, time=5)
    for fill in (first_fill, build_fill(1e6, 2, time=5), build_fill(1, 3, time=6), first_fill):
        pipeline.on_fill(fill)

    await writers.drain()

    assert [trade["notionalUsd"] for trade in await live_events.read_payloads("whale")] == [2e6]


async def test_repeat_of_a_stored_trade_is_not_published(pipeline, writers, live_events):
    for fill in (build_fill(1e6, 1, time=5), build_fill(1, 2, time=6), build_fill(1e6, 1, time=5)):
        pipeline.on_fill(fill)
        await writers.drain()

    assert len(await live_events.read_payloads("whale")) == 1


async def test_only_changed_tickers_are_published(pipeline, writers, live_events):
    for offset_ms, bitcoin_price in enumerate((100, 101)):
        pipeline.on_ticker(build_ticker("BTCUSDT", bitcoin_price, START_TIME_MS + offset_ms))
        pipeline.on_ticker(build_ticker("ETHUSDT", 100, START_TIME_MS + offset_ms))
        await writers.drain()

    batches = await live_events.read_payloads("ticker")
    assert [[it["symbol"] for it in batch] for batch in batches] == [
        ["BTCUSDT", "ETHUSDT"],
        ["BTCUSDT"],
    ]


@pytest.mark.parametrize(
    ("interrupted_kind", "expected_types"),
    [(StreamKind.SPOT_FILLS, ["priceDrop"]), (StreamKind.TICKERS, [])],
)
async def test_drop_is_appended_unless_it_spans_a_gap_in_prices(
    runtime, pipeline, writers, interrupted_kind, expected_types
):
    pipeline.on_ticker(build_ticker(price=100, time=START_TIME_MS - 60_000))
    pipeline.on_stream_interrupted(interrupted_kind, "disconnected", START_TIME_MS - 60_000)
    pipeline.on_ticker(build_ticker(price=92))

    await writers.drain()

    assert [event["type"] for event in await list_events(runtime)] == expected_types


async def test_cancellation_drains_the_buffers(runtime, client, clock):
    async def receive_fill_and_cancel():
        async with open_writers(runtime) as writers:
            build_pipeline(writers, clock).on_fill(build_fill(1e6))
            asyncio.current_task().cancel()
            await asyncio.Event().wait()

    task = asyncio.create_task(receive_fill_and_cancel())
    await asyncio.wait([task])

    assert task.cancelled()
    assert len(await get_items(client, "whale-trades")) == 1
