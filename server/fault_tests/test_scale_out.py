"""More than one process of a kind runs."""

import signal
import time

import pytest

from fault_tests.support.outcome import Outcome, verify_outcome
from fault_tests.support.services import find_free_ports
from fault_tests.support.waiting import wait_until_passing

_MAX_TAKEOVER_SECONDS = 15
_UNDISTURBED_OUTCOME = Outcome(missed_order_count=0, repeated_push_count=0)


async def test_two_api_processes_and_workers_deliver_everything_once(deployment, idle_traffic):
    [port] = find_free_ports(1)
    await deployment.start("second-api", f"api --port {port}")
    await deployment.start("second-worker", deployment.stack.commands["worker"])
    await deployment.start("standby", "ingest")
    await idle_traffic.add_client(f"http://127.0.0.1:{port}")
    await idle_traffic.add_devices(8)
    # Slow batches overlap, so both workers send at the same time.
    await deployment.set_push_delay(1_000)

    await idle_traffic.start()
    await idle_traffic.wait_for_orders(40)

    assert await verify_outcome(idle_traffic) == _UNDISTURBED_OUTCOME
    assert [client.subscription_count for client in idle_traffic.clients] == [1, 1]


@pytest.mark.parametrize("stop_signal", [signal.SIGKILL, signal.SIGSTOP], ids=lambda it: it.name)
async def test_standby_takes_over_within_15_seconds(deployment, traffic, stop_signal, capsys):
    await deployment.start("standby", "ingest")
    await traffic.wait_for_live_events()
    processes = deployment.stack.processes
    processes["former-ingest"] = processes["ingest"]
    processes["ingest"] = processes.pop("standby")

    processes["former-ingest"].send_signal(stop_signal)
    stopped_at = time.monotonic()
    await traffic.wait_for_live_events(_MAX_TAKEOVER_SECONDS)

    with capsys.disabled():
        print(f"takeover took {time.monotonic() - stopped_at:.1f} s ", end="")
    if stop_signal is signal.SIGSTOP:
        await resume_as_standby(deployment, "former-ingest")
    deployment.kill("former-ingest")
    assert (await verify_outcome(traffic, allows_gaps=True)).repeated_push_count == 0


async def resume_as_standby(deployment, name):
    async def assert_subscribed_once():
        streams = await deployment.request_upstream("/control/exchange/subscriptions")
        assert streams["futures"].count("btcusdt@aggTrade") == 1
        deployment.stack.raise_if_exited()

    deployment.stack.processes[name].send_signal(signal.SIGCONT)
    await wait_until_passing(assert_subscribed_once)


async def test_second_scheduler_does_no_harm(deployment, traffic):
    await deployment.start("second-scheduler", "scheduler")
    await deployment.start("second-worker", "worker --concurrency 2")
    await traffic.wait_for_orders(40)
    deployment.advance_to_next_minute()

    assert await verify_outcome(traffic) == _UNDISTURBED_OUTCOME
