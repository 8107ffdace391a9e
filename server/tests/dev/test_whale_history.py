import pytest

from dev.upstream.exchange import ExchangeOptions, ExchangeSimulator
from dev.whale_history import seed_whale_history
from tests.support.market_data import get_items
from tidemark.core.clock import MINUTE_MS
from tidemark.whales.tasks import finalize_due_trades


@pytest.fixture
def simulator(clock):
    return ExchangeSimulator(clock, ExchangeOptions())


async def test_classifier_gives_the_history_every_label(runtime, client, simulator):
    await seed_whale_history(runtime, simulator)
    runtime.clock.advance(MINUTE_MS)

    await finalize_due_trades(runtime)

    day_totals = (await get_items(client, "notional-totals"))[-1]
    assert all(total > 0 for total in day_totals["trades"].values())


async def test_second_start_adds_no_duplicate(runtime, client, simulator):
    await seed_whale_history(runtime, simulator)
    liquidations = await get_items(client, "liquidations")

    await seed_whale_history(runtime, simulator)

    assert await get_items(client, "liquidations") == liquidations
