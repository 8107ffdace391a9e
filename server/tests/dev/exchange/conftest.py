import pytest
from aiohttp import web
from aiohttp.test_utils import TestClient, TestServer

from dev.upstream.exchange import ExchangeOptions, add_exchange


class ManualClock:
    # 2027-01-05 13:47:21.500 UTC
    time_ms = 1_799_156_841_500

    def get_time_ms(self):
        return self.time_ms


@pytest.fixture
def exchange_clock():
    return ManualClock()


@pytest.fixture
async def exchange(exchange_clock):
    """An HTTP client of a stand-in exchange that has no ambient whale trades or liquidations."""
    app = web.Application()
    add_exchange(app, exchange_clock, ExchangeOptions(has_ambient_events=False))
    async with TestClient(TestServer(app)) as client:
        yield client
