import asyncio
from dataclasses import replace

import pytest

from tests.support.alerts import RecordingSender, build_token
from tests.support.devices import insert_devices
from tests.support.waiting import wait_until
from tidemark.alerts.delivery import BATCH_SIZE, RESULTS_KEY_PARTS, STALL_PAUSE_MS, deliver_pushes
from tidemark.alerts.dispatch import dispatch_alerts
from tidemark.alerts.outbox import DELIVER_TASK_NAME
from tidemark.alerts.retry_policy import BACKOFF, MAX_ATTEMPT_COUNT
from tidemark.core.clock import MINUTE_MS, SECOND_MS
from tidemark.push.sender import PushOutcome, PushResult

TOKEN, OTHER_TOKEN = build_token(1), build_token(2)
UNAVAILABLE = PushResult(PushOutcome.UNAVAILABLE)


@pytest.fixture
def queue_alert(driver, runtime):
    async def queue_for_devices(ios_count=2, android_count=0):
        await insert_devices(runtime, ios_count)
        await insert_devices(runtime, android_count, "android", first_number=ios_count + 1)
        await driver.append_event()
        await dispatch_alerts(runtime)

    return queue_for_devices


async def read_result_counts(redis):
    counts = await redis.client.hgetall(redis.build_key(*RESULTS_KEY_PARTS))
    return {name.decode(): int(count) for name, count in counts.items()}


async def test_each_platform_gets_its_own_devices(queue_alert, runtime, push_senders):
    await queue_alert(ios_count=1, android_count=1)
    await deliver_pushes(runtime)

    assert push_senders["ios"].attempted_tokens == [TOKEN]
    assert push_senders["android"].attempted_tokens == [OTHER_TOKEN]


async def test_redelivered_task_sends_nothing_again(queue_alert, runtime, sender):
    await queue_alert()
    await deliver_pushes(runtime)
    await deliver_pushes(runtime)

    assert len(sender.sent) == 2


async def test_crash_during_a_batch_repeats_it_under_the_same_id(queue_alert, runtime, sender):
    await queue_alert(ios_count=3)

    async def stall_after_first_send():
        if sender.sent:
            await asyncio.Event().wait()

    sender.before_send = stall_after_first_send
    task = asyncio.create_task(deliver_pushes(runtime))
    await wait_until(lambda: len(sender.attempted_tokens) == 3)
    task.cancel()
    await asyncio.wait([task])
    sender.before_send = None
    await deliver_pushes(runtime)

    assert len(sender.sent) == 4
    assert len({token for token, _ in sender.sent}) == 3
    assert len({alert["id"] for alert in sender.list_alerts()}) == 1


async def test_second_worker_takes_the_batches_that_the_first_does_not_hold(
    queue_alert, runtime, sender
):
    await queue_alert(ios_count=3 * BATCH_SIZE)
    release = asyncio.Event()
    sender.before_send = release.wait
    first_worker = asyncio.create_task(deliver_pushes(runtime))
    await wait_until(lambda: len(sender.attempted_tokens) == 100)
    other_sender = RecordingSender()
    await deliver_pushes(replace(runtime, push_senders={"ios": other_sender}))
    release.set()
    await first_worker

    assert len(other_sender.sent) == BATCH_SIZE
    tokens = sender.attempted_tokens + other_sender.attempted_tokens
    assert len(tokens) == len(set(tokens)) == 3 * BATCH_SIZE


async def test_full_batch_requests_another_worker(queue_alert, runtime):
    await queue_alert(ios_count=BATCH_SIZE)
    runtime.task_queue.requests.clear()
    await deliver_pushes(runtime)

    assert runtime.task_queue.requests == [(DELIVER_TASK_NAME,)]


async def test_temporary_failure_is_retried_with_doubling_delays(
    queue_alert, runtime, sender, clock
):
    await queue_alert(ios_count=1)
    sender.results[TOKEN] = UNAVAILABLE
    attempt_counts = []
    for _ in range(8):
        await deliver_pushes(runtime)
        attempt_counts.append(len(sender.attempted_tokens))
        clock.advance(BACKOFF.first_delay_ms)

    assert attempt_counts == [1, 2, 2, 3, 3, 3, 3, 4]


async def test_retry_waits_for_retry_after(queue_alert, runtime, sender, clock):
    await queue_alert(ios_count=1)
    sender.results[TOKEN] = replace(UNAVAILABLE, retry_after_ms=MINUTE_MS)
    await deliver_pushes(runtime)
    sender.results.clear()
    clock.advance(MINUTE_MS - 1)
    await deliver_pushes(runtime)
    assert sender.sent == []

    clock.advance(1)
    await deliver_pushes(runtime)
    assert len(sender.sent) == 1


async def test_push_is_abandoned_after_its_last_attempt(queue_alert, runtime, sender, clock, redis):
    await queue_alert(ios_count=1)
    sender.results[TOKEN] = UNAVAILABLE
    for _ in range(MAX_ATTEMPT_COUNT + 1):
        await deliver_pushes(runtime)
        clock.advance(BACKOFF.max_delay_ms)

    assert await read_result_counts(redis) == {
        "ios:unavailable": MAX_ATTEMPT_COUNT,
        "ios:abandoned": 1,
    }


@pytest.mark.parametrize(
    ("result", "is_device_kept"),
    [
        (PushResult(PushOutcome.UNREGISTERED), False),
        (PushResult(PushOutcome.BAD_TOKEN), False),
        (PushResult(PushOutcome.REJECTED), True),
        (PushResult(PushOutcome.MISCONFIGURED), True),
        (UNAVAILABLE, True),
        (RuntimeError(), True),
    ],
)
async def test_one_failing_token_affects_only_its_device(
    queue_alert, driver, runtime, sender, result, is_device_kept
):
    await queue_alert()
    sender.results[TOKEN] = result
    await deliver_pushes(runtime)

    assert len(sender.list_alerts(OTHER_TOKEN)) == 1
    assert await driver.has_device(TOKEN) is is_device_kept


async def test_devices_are_kept_when_every_token_is_bad(queue_alert, driver, runtime, sender):
    await queue_alert()
    sender.results = dict.fromkeys((TOKEN, OTHER_TOKEN), PushResult(PushOutcome.BAD_TOKEN))
    await deliver_pushes(runtime)

    assert await driver.has_device(TOKEN)
    assert await driver.has_device(OTHER_TOKEN)


async def test_device_that_registered_again_survives_an_older_unregistration(
    queue_alert, driver, runtime, sender, clock
):
    await queue_alert()
    sender.results[TOKEN] = PushResult(PushOutcome.UNREGISTERED, unregistered_at=clock.time_ms)
    clock.advance(1)
    await driver.save_device(TOKEN)
    await deliver_pushes(runtime)

    assert await driver.has_device(TOKEN)


async def test_platform_without_credentials_is_counted(queue_alert, runtime, push_senders, redis):
    await queue_alert(ios_count=2, android_count=1)
    del push_senders["android"]
    await deliver_pushes(runtime)

    assert await read_result_counts(redis) == {"ios:sent": 2, "android:misconfigured": 1}


async def test_stalled_platform_does_not_delay_the_other(queue_alert, runtime, push_senders):
    await queue_alert(ios_count=1, android_count=1)
    push_senders["ios"].before_send = lambda: wait_until(lambda: push_senders["android"].sent)
    await deliver_pushes(runtime)

    assert [len(sender.sent) for sender in push_senders.values()] == [1, 1]


async def test_platform_that_times_out_is_paused_without_loss(queue_alert, runtime, sender, clock):
    await queue_alert(ios_count=100)
    timeout_at = clock.get_time_ms() + 5 * SECOND_MS

    async def raise_timeout():
        clock.time_ms = timeout_at
        raise TimeoutError

    sender.before_send = raise_timeout
    await deliver_pushes(runtime)
    sender.before_send = None
    await deliver_pushes(runtime)
    assert sender.sent == []

    clock.advance(STALL_PAUSE_MS)
    await deliver_pushes(runtime)
    assert len(sender.sent) == 100
