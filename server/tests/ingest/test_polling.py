"""The loops that read the exchange's REST API."""

from decimal import Decimal

import pytest

from tests.support.fakes import START_TIME_MS
from tests.support.market_data import build_instrument, build_ticker
from tests.support.waiting import wait_until
from tidemark.core.clock import HOUR_MS, MINUTE_MS
from tidemark.ingest.instruments import InstrumentRefresher
from tidemark.ingest.open_interest import OpenInterestSampler
from tidemark.markets.repository import list_tracked_symbols
from tidemark.sources.exchange.types import (
    ExchangeError,
    OpenInterest,
    TemporaryExchangeError,
    UnknownSymbolError,
)


class FakeExchange:
    def __init__(self, clock):
        self.clock = clock
        self.bases = ["BTC", "ETH"]
        self.errors = {}

    async def fetch_instruments(self):
        return [build_instrument(base) for base in self.bases]

    async def fetch_tickers(self):
        return [build_ticker(f"{base}USDT") for base in self.bases]

    async def fetch_open_interest(self, symbol):
        if symbol in self.errors:
            raise self.errors[symbol]
        return OpenInterest(symbol, self.clock.time_ms, Decimal(1))


@pytest.fixture
def exchange(clock):
    return FakeExchange(clock)


@pytest.fixture
def samples():
    return []


@pytest.fixture
def refresh_requests():
    return []


@pytest.fixture
def sampler(exchange, clock, samples, refresh_requests):
    sampler = OpenInterestSampler(
        exchange, clock, samples.append, lambda: refresh_requests.append(1)
    )
    sampler.set_symbols(["BTCUSDT", "ETHUSDT"])
    return sampler


async def test_every_symbol_is_sampled_every_20_seconds(sampler, samples, clock, start_task):
    start_task(sampler.run())
    await wait_until(lambda: len(samples) == 2)

    clock.advance(20_000)

    await wait_until(lambda: len(samples) == 4)
    assert [sample.time - START_TIME_MS for sample in samples] == [0, 0, 20_000, 20_000]


async def test_only_a_recent_streamed_figure_replaces_the_request(sampler, samples):
    sampler.add_streamed_sample(OpenInterest("BTCUSDT", START_TIME_MS - 10_000, Decimal(7)))
    sampler.add_streamed_sample(OpenInterest("ETHUSDT", START_TIME_MS - 10_001, Decimal(7)))

    await sampler.sample_symbols()

    assert {sample.symbol: sample.quantity for sample in samples} == {"BTCUSDT": 7, "ETHUSDT": 1}


async def test_failure_of_one_symbol_does_not_affect_another(sampler, samples, exchange):
    exchange.errors["BTCUSDT"] = TemporaryExchangeError()

    await sampler.sample_symbols()

    assert [sample.symbol for sample in samples] == ["ETHUSDT"]


@pytest.mark.parametrize(
    ("error", "request_count"),
    [
        (UnknownSymbolError("ETHUSDT"), 1),
        (ExchangeError("Invalid symbol status."), 1),
        (TemporaryExchangeError(), 0),
    ],
)
async def test_only_a_refused_symbol_requests_a_refresh(
    sampler, exchange, refresh_requests, error, request_count
):
    exchange.errors["ETHUSDT"] = error

    await sampler.sample_symbols()

    assert len(refresh_requests) == request_count


@pytest.mark.parametrize(("is_requested", "delay_ms"), [(False, HOUR_MS), (True, MINUTE_MS)])
async def test_refresh_drops_a_delisted_symbol(
    runtime, exchange, clock, start_task, is_requested, delay_ms
):
    refreshes = []
    refresher = InstrumentRefresher(runtime, exchange, 100, refreshes.append)
    start_task(refresher.run())
    await wait_until(lambda: refreshes)

    exchange.bases.remove("ETH")
    if is_requested:
        refresher.request_refresh()
    clock.advance(delay_ms)

    await wait_until(lambda: len(refreshes) == 2)
    assert refreshes == [{"BTCUSDT": 2, "ETHUSDT": 2}, {"BTCUSDT": 2}]
    async with runtime.sessions() as session:
        assert await list_tracked_symbols(session) == ["BTCUSDT"]
