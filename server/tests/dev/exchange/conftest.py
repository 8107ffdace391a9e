import pytest
from aiohttp import web
from aiohttp.test_utils import TestClient, TestServer

from dev.upstream.exchange import ExchangeOptions, add_exchange
from tests.support.fakes import ManualClock


@pytest.fixture
def clock():
    """2027-01-05 13:47:21.500 UTC, which is inside a candle of every interval."""
    return ManualClock(1_799_156_841_500)


@pytest.fixture
async def stand_in(clock):
    """An HTTP client of a stand-in exchange that has no ambient whale trades or liquidations."""
    app = web.Application()
    add_exchange(app, clock, ExchangeOptions(has_ambient_events=False))
    async with TestClient(TestServer(app)) as client:
        yield client
