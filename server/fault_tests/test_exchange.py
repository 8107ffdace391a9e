"""The exchange misbehaves."""

import pytest

from fault_tests.support.outcome import Outcome, verify_outcome
from fault_tests.support.waiting import RECOVERY_TIMEOUT_SECONDS, wait_until_passing
from tests.support.waiting import wait_until
from tidemark.core.clock import MINUTE_MS

_UNDISTURBED_OUTCOME = Outcome(missed_order_count=0, repeated_push_count=0)
_MALFORMED_FRAMES = (
    '{"e":"aggTrade","s":"BTCUSDT","p":',
    "null",
    '{"stream":"btcusdt@aggTrade","data":{"e":"aggTrade","s":"BTCUSDT","p":"NaN"}}',
)


async def wait_for_log_text(deployment, text):
    await wait_until(lambda: text in deployment.read_log(), RECOVERY_TIMEOUT_SECONDS)


async def test_dropped_connection_is_reported_and_candles_are_backfilled(deployment, traffic):
    await deployment.control_exchange("drop")
    deployment.advance_to_next_minute()

    await verify_outcome(traffic, allows_gaps=True)


async def test_acknowledged_stream_without_trades_is_reported(deployment, traffic):
    async def assert_only_trades_stale():
        sources = await deployment.get_sources()
        assert (sources["futuresTrades"]["isStale"], sources["prices"]["isStale"]) == (True, False)

    await deployment.control_exchange("silence", kinds=["aggTrade"])
    # The spot stream has the longer timeout. A shorter silence counts as a calm market.
    await wait_for_log_text(deployment, '"kind": "spot_fills", "event": "exchange_stream_stale"')
    await wait_until_passing(assert_only_trades_stale)
    await deployment.control_exchange("silence", kinds=[])

    assert (await verify_outcome(traffic, allows_gaps=True)).missed_order_count > 0


async def test_malformed_frames_are_skipped(deployment, traffic):
    for text in _MALFORMED_FRAMES:
        await deployment.control_exchange("malformed-frame", text=text)

    assert await verify_outcome(traffic) == _UNDISTURBED_OUTCOME


async def test_repeated_frames_add_nothing(deployment, traffic):
    await traffic.wait_for_push()

    await deployment.control_exchange("repeat-frames", frameCount=1_000)

    assert await verify_outcome(traffic) == _UNDISTURBED_OUTCOME


async def test_status_429_pauses_requests_but_not_streams(deployment, traffic):
    async def get_refusal_count():
        return (await deployment.request_upstream("/control/exchange/statistics"))["refusalCount"]

    async def assert_sampled_again():
        assert (await deployment.get_sources())["openInterest"]["updatedAt"] > limited_until

    duration_seconds = 25
    await deployment.control_exchange("rate-limit", durationSeconds=duration_seconds)
    limited_until = deployment.stack.clock.get_time_ms() + duration_seconds * 1_000
    await wait_until(get_refusal_count, RECOVERY_TIMEOUT_SECONDS)
    await traffic.wait_for_orders()
    refusal_count = await get_refusal_count()

    await wait_until_passing(assert_sampled_again)

    assert await get_refusal_count() == refusal_count
    assert await verify_outcome(traffic) == _UNDISTURBED_OUTCOME


async def test_delisted_symbol_is_dropped_without_disturbing_others(deployment, traffic):
    async def list_symbols():
        return [item["symbol"] for item in (await deployment.request_api("/v1/tickers"))["items"]]

    async def assert_dropped():
        assert "ADAUSDT" not in await list_symbols()
        streams = await deployment.request_upstream("/control/exchange/subscriptions")
        assert "adausdt@aggTrade" not in streams["futures"]

    assert "ADAUSDT" in await list_symbols()
    await deployment.control_exchange("delist", symbol="ADAUSDT")
    deployment.stack.clock.advance(MINUTE_MS)

    await wait_until_passing(assert_dropped)
    assert await deployment.get_status("/v1/symbols/ADAUSDT/chart?interval=1h") == 404
    assert await verify_outcome(traffic) == _UNDISTURBED_OUTCOME


@pytest.mark.parametrize("has_instruments", [True, False])
async def test_exchange_down_at_start_up_is_retried(deployment, traffic, has_instruments):
    deployment.kill("ingest")
    await deployment.control_exchange("outage", isDown=True)
    if not has_instruments:
        await deployment.execute_sql("DELETE FROM tickers; DELETE FROM instruments")
    deployment.advance_to_next_minute()

    await deployment.start("ingest")
    await wait_for_log_text(deployment, "instruments were not refreshed")
    assert await deployment.get_status("/v1/tickers") == 200
    await deployment.control_exchange("outage", isDown=False)

    assert (await verify_outcome(traffic, allows_gaps=True)).missed_order_count > 0
