"""Processes are killed or stopped, and started again."""

from fault_tests.support.outcome import Outcome, verify_outcome
from fault_tests.support.waiting import wait_until_passing
from tidemark.core.clock import MINUTE_MS

_PUSH_DELAY_MS = 3_000


async def test_undisturbed_run_misses_and_repeats_nothing(deployment, traffic):
    deployment.advance_to_next_minute()

    assert await verify_outcome(traffic) == Outcome(missed_order_count=0, repeated_push_count=0)


async def test_killed_ingest_reports_its_gap_and_candles_are_backfilled(deployment, traffic):
    deployment.kill("ingest")
    deployment.advance_to_next_minute()
    await traffic.wait_for_orders()
    await deployment.start("ingest")

    outcome = await verify_outcome(traffic, allows_gaps=True)
    assert outcome.missed_order_count > 0
    assert outcome.repeated_push_count == 0


async def test_pending_trades_are_labelled_after_every_process_was_killed(deployment, traffic):
    async def assert_none_pending():
        query = "SELECT id FROM whale_trades WHERE is_pending AND time < %s"
        assert await deployment.execute_sql(query, killed_at) == []

    deployment.kill_server_processes()
    killed_at = deployment.stack.clock.get_time_ms()
    deployment.stack.clock.advance(6 * MINUTE_MS)
    await deployment.start_missing_processes()

    await wait_until_passing(assert_none_pending)
    await verify_outcome(traffic, allows_gaps=True)


async def test_batch_of_a_killed_worker_is_repeated_under_the_same_ids(deployment, idle_traffic):
    await idle_traffic.add_devices(20)
    await deployment.set_push_delay(_PUSH_DELAY_MS)
    await idle_traffic.start()

    await idle_traffic.wait_for_push()
    deployment.kill("worker")
    await deployment.set_push_delay(0)
    await deployment.start("worker")

    assert (await verify_outcome(idle_traffic)).repeated_push_count > 0


async def test_killed_scheduler_only_delays_pushes(deployment, traffic):
    deployment.kill("scheduler")
    await traffic.wait_for_live_events()
    await deployment.start("scheduler")

    assert (await verify_outcome(traffic)).repeated_push_count == 0


async def test_client_of_a_killed_api_process_recovers_every_event(deployment, traffic):
    deployment.kill("api")
    await traffic.wait_for_orders()
    await deployment.start("api")

    assert (await verify_outcome(traffic)).repeated_push_count == 0


async def test_terminated_worker_finishes_its_batch(deployment, traffic):
    await deployment.set_push_delay(_PUSH_DELAY_MS)
    await traffic.wait_for_push()

    assert await deployment.terminate("worker") == 0

    await deployment.set_push_delay(0)
    await deployment.start("worker")
    assert (await verify_outcome(traffic)).repeated_push_count == 0


async def test_other_terminated_processes_exit_cleanly(deployment, traffic):
    names = ("ingest", "api", "scheduler", "fetch-worker")

    exit_codes = {name: await deployment.terminate(name) for name in names}

    assert exit_codes == dict.fromkeys(names, 0)
    assert "Traceback" not in deployment.read_log()
    assert "lost_count" not in deployment.read_log()
    await deployment.start_missing_processes()
    assert (await verify_outcome(traffic, allows_gaps=True)).repeated_push_count == 0
