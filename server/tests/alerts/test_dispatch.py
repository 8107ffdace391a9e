import asyncio

import pytest
from sqlalchemy import func, select, text

from tests.support.alerts import (
    ALL_TYPES,
    build_event,
    build_indicator_alert,
    build_settings,
    build_token,
)
from tests.support.devices import insert_devices
from tests.support.fakes import ManualClock
from tidemark.alerts.delivery import deliver_pushes
from tidemark.alerts.dispatch import (
    LOOKBACK_EVENT_COUNT,
    MAX_BACKLOG_MS,
    PAGE_SIZE,
    dispatch_alerts,
)
from tidemark.alerts.models import SubscriptionRow
from tidemark.alerts.outbox import DELIVER_TASK_NAME
from tidemark.alerts.tasks import delete_expired_rows
from tidemark.core.clock import HOUR_MS, MINUTE_MS
from tidemark.events.log import append_events

TOKEN = build_token()


def list_types(sender):
    return [alert["type"] for alert in sender.list_alerts()]


async def count_subscriptions(runtime):
    async with runtime.sessions() as session:
        return await session.scalar(select(func.count()).select_from(SubscriptionRow))


async def test_event_reaches_a_registered_device(driver, sender):
    await driver.save_device(TOKEN)
    await driver.append_event(oi_delta=0.5)
    await driver.run_tasks()

    [alert] = sender.list_alerts(TOKEN)
    assert alert["title"] == "BTC whale long entry"
    assert alert["body"] == "$2.00M bought at 12:00, open interest up 0.50%"


async def test_devices_with_different_settings_get_their_own_texts(driver, sender):
    await driver.save_device(build_token(1))
    await driver.save_device(build_token(2), build_settings(language="ko"))
    await driver.append_event()
    await driver.run_tasks()

    assert {token: alert["title"] for token, alert in sender.sent} == {
        build_token(1): "BTC whale long entry",
        build_token(2): "BTC 고래 롱 진입",
    }


async def test_concurrent_dispatch_runs_queue_an_alert_once(driver, sender, runtime):
    await driver.save_device(TOKEN)
    await driver.append_event()
    await asyncio.gather(*(dispatch_alerts(runtime) for _ in range(3)))
    await driver.run_tasks()

    assert len(sender.sent) == 1


async def test_summary_is_sent_when_its_window_closes(driver, sender, clock):
    await driver.save_device(TOKEN)
    await driver.append_events(build_event(), build_event())
    clock.advance(HOUR_MS - 1)
    await driver.run_tasks()
    assert list_types(sender) == ["whaleLongEntry"]

    clock.advance(1)
    await driver.run_tasks()
    assert list_types(sender) == ["whaleLongEntry", "summary"]


@pytest.mark.parametrize(("first_symbol", "expected_count"), [("SOLUSDT", 0), ("XRPUSDT", 1)])
async def test_grouping_reads_the_whole_window_behind_a_new_event(
    driver, sender, first_symbol, expected_count
):
    await driver.save_device(TOKEN, build_settings(symbols=["SOLUSDT"]))
    other_events = [build_event() for _ in range(2 * LOOKBACK_EVENT_COUNT)]
    await driver.append_events(build_event(symbol=first_symbol), *other_events)
    await driver.run_tasks()
    sender.sent.clear()
    await driver.append_event(symbol="SOLUSDT")
    await driver.run_tasks()

    assert len(sender.sent) == expected_count


async def test_selected_lead_and_result_each_send_one_push(driver, sender, clock):
    settings = build_settings(indicator_alerts=[build_indicator_alert("cpi", [15])])
    await driver.save_device(TOKEN, settings)
    for alert_type, fields in [
        ("indicatorReminder", {"lead_minutes": 15}),
        ("indicatorReminder", {"lead_minutes": 0}),
        ("indicatorResult", {}),
    ]:
        await driver.append_event(alert_type, **fields)
        await driver.run_tasks()
        clock.advance(15 * MINUTE_MS)

    assert [alert["title"] for alert in sender.list_alerts()] == ["CPI in 15 min", "CPI released"]


async def test_registration_sends_nothing_about_earlier_events(driver, sender, clock):
    await driver.append_events(build_event(), build_event())
    await driver.save_device(TOKEN)
    clock.advance(HOUR_MS)
    await driver.run_tasks()

    assert sender.sent == []


async def test_first_event_after_registration_is_sent_at_once(driver, sender):
    await driver.append_event()
    await driver.save_device(TOKEN)
    await driver.append_event()
    await driver.run_tasks()

    assert list_types(sender) == ["whaleLongEntry"]


async def test_enabling_a_type_sends_nothing_about_earlier_events(driver, sender, clock):
    await driver.save_device(TOKEN)
    await driver.append_events(build_event("spotBuy"), build_event("spotBuy"))
    await driver.save_device(TOKEN, build_settings(ALL_TYPES), method="PUT")
    clock.advance(HOUR_MS)
    await driver.run_tasks()

    assert sender.sent == []


async def test_changing_settings_keeps_the_alerts_for_earlier_events(
    driver, sender, runtime, clock
):
    await driver.save_device(TOKEN)
    await driver.append_events(build_event(), build_event())
    await driver.save_device(TOKEN, build_settings(grouping_minutes=0), method="PUT")
    await driver.run_tasks()
    await delete_expired_rows(runtime)
    clock.advance(HOUR_MS)
    await driver.run_tasks()

    assert list_types(sender) == ["whaleLongEntry", "summary"]


async def test_replaced_settings_are_deleted_after_their_last_window(driver, runtime, clock):
    await driver.save_device(TOKEN)
    await driver.append_event()
    await driver.save_device(TOKEN, build_settings(language="ko"), method="PUT")
    clock.advance(4 * HOUR_MS)
    await driver.run_tasks()
    await delete_expired_rows(runtime)

    assert await count_subscriptions(runtime) == 1


async def test_replaced_settings_that_saw_no_event_are_deleted_at_once(driver, runtime):
    await driver.save_device(TOKEN)
    await driver.save_device(TOKEN, build_settings(language="ko"), method="PUT")

    assert await count_subscriptions(runtime) == 1


async def test_event_from_a_machine_with_a_slow_clock_is_sent(driver, sender, runtime, clock):
    await driver.save_device(TOKEN)
    slow_clock = ManualClock(clock.get_time_ms())
    clock.advance(15 * MINUTE_MS)
    await driver.run_tasks()
    async with runtime.sessions.begin() as session:
        await append_events(session, [build_event()], slow_clock)
    await driver.run_tasks()

    assert list_types(sender) == ["whaleLongEntry"]


async def test_alerts_older_than_the_backlog_limit_are_not_sent(driver, sender, clock):
    await driver.save_device(TOKEN)
    await driver.append_event("priceSurge")
    clock.advance(MAX_BACKLOG_MS)
    await driver.append_event("priceDrop")
    await driver.run_tasks()

    assert list_types(sender) == ["priceDrop"]


async def test_interrupted_pass_resumes_without_loss_or_repeat(driver, sender, runtime):
    await insert_devices(runtime, PAGE_SIZE + 10)
    await driver.append_event()
    enqueue = runtime.task_queue.enqueue

    async def crash_after_first_page(*_):
        raise ConnectionAbortedError

    runtime.task_queue.enqueue = crash_after_first_page
    with pytest.raises(ConnectionAbortedError):
        await dispatch_alerts(runtime)
    runtime.task_queue.enqueue = enqueue
    await driver.append_event("priceDrop")
    await driver.run_tasks()

    pushes = [(token, alert["id"]) for token, alert in sender.sent]
    assert len(pushes) == len(set(pushes)) == 2 * (PAGE_SIZE + 10)


async def test_invalid_stored_settings_do_not_stop_other_devices(driver, sender, runtime):
    await driver.save_device(build_token(1))
    async with runtime.sessions.begin() as session:
        await session.execute(text("UPDATE alert_subscriptions SET settings = '{}'"))
    await driver.save_device(build_token(2))
    await driver.append_event()
    await driver.run_tasks()

    assert sender.attempted_tokens == [build_token(2)]


async def test_dispatch_requests_delivery_again_until_the_queue_is_empty(driver, runtime):
    await driver.save_device(TOKEN)
    await driver.append_event()
    await dispatch_alerts(runtime)
    await dispatch_alerts(runtime)
    await deliver_pushes(runtime)
    await dispatch_alerts(runtime)

    assert runtime.task_queue.requests == [(DELIVER_TASK_NAME,)] * 2
