import random

import pytest

from tests.support.alerts import (
    ALL_TYPES,
    build_event,
    build_indicator_alert,
    build_settings,
    build_token,
)
from tests.support.fakes import START_TIME_MS, ManualClock
from tidemark.alerts.delivery import deliver_pushes
from tidemark.alerts.dispatch import dispatch_alerts
from tidemark.core.clock import HOUR_MS, MINUTE_MS, SECOND_MS
from tidemark.events.log import EVENT_RETENTION_MS, append_events
from tidemark.push.sender import PushOutcome, PushResult

UNGROUPED = build_settings(grouping_minutes=0)
SYMBOLS = ["BTCUSDT", "ETHUSDT", "SOLUSDT", "XRPUSDT"]
CLOCK_STEPS_MS = [0, 0, 1, SECOND_MS, MINUTE_MS, 5 * MINUTE_MS, 15 * MINUTE_MS, 50 * MINUTE_MS]


def generate_settings(rng, grouping_minutes):
    return build_settings(
        rng.sample(ALL_TYPES, rng.randint(6, 11)),
        symbols=rng.choice([None, rng.sample(SYMBOLS, 3)]),
        min_notional_usd=rng.choice([0, 1_000_000]),
        quiet_hours=rng.choice([None, {"start_minute": 13 * 60, "end_minute": 60}]),
        language=rng.choice(["en", "ko"]),
        grouping_minutes=grouping_minutes,
        indicator_alerts=[build_indicator_alert("cpi", rng.sample([0, 15, 60, 1440], 3))],
    )


def generate_event(rng, now):
    """Some events are too late for the log."""
    return build_event(
        rng.choice([*ALL_TYPES, "indicatorReminder", "indicatorResult"]),
        time=now - rng.randrange(12 * MINUTE_MS),
        symbol=rng.choice(SYMBOLS),
        notional_usd=rng.choice([300_000, 1_000_000, 5_000_000]),
    )


def index_by_id(alerts):
    return {alert["id"]: alert for alert in alerts}


@pytest.mark.parametrize("seed", range(3))
async def test_delivered_pushes_equal_the_matches(driver, runtime, sender, clock, seed):
    rng = random.Random(seed)
    settings_by_token = {
        build_token(minutes): generate_settings(rng, minutes) for minutes in (0, 15, 60, 240)
    }
    registration_steps = {token: rng.randrange(10) for token in settings_by_token}
    effective_times, events = {}, []
    for step in range(40):
        for token, settings in settings_by_token.items():
            if registration_steps[token] == step:
                effective_times[token] = (await driver.save_device(token, settings))["updatedAt"]
        clock.advance(rng.choice(CLOCK_STEPS_MS))
        events += [generate_event(rng, clock.time_ms) for _ in range(rng.randint(1, 10))]
        skewed_clock = ManualClock(clock.time_ms + rng.choice([-5 * SECOND_MS, 0, 0, SECOND_MS]))
        async with runtime.sessions.begin() as session:
            # The last 12 events include some that were appended before.
            await append_events(session, events[-12:], skewed_clock)
        sender.results = {rng.choice([*settings_by_token]): PushResult(PushOutcome.UNAVAILABLE)}
        for task in rng.choices([dispatch_alerts, deliver_pushes], k=rng.randrange(4)):
            await task(runtime)
    sender.results = {}
    clock.advance(5 * HOUR_MS)
    await driver.run_tasks()

    for token, settings in settings_by_token.items():
        since = effective_times[token]
        matches = await driver.fetch_matches(settings, since, effective_at=since)
        delivered = sender.list_alerts(token)
        assert len(delivered) == matches["totalCount"] > 0
        assert index_by_id(delivered) == index_by_id(matches["items"])


async def test_syncs_from_each_until_recover_every_push(driver, sender, clock):
    rng = random.Random(0)
    settings = generate_settings(rng, grouping_minutes=15)
    since = effective_at = (await driver.save_device(build_token(), settings))["updatedAt"]
    recovered = []
    for _ in range(20):
        await driver.append_events(*(generate_event(rng, clock.time_ms) for _ in range(8)))
        clock.advance(rng.choice(CLOCK_STEPS_MS))
        await driver.run_tasks()
        matches = await driver.fetch_matches(settings, since, effective_at=effective_at)
        recovered += reversed(matches["items"])
        since = matches["until"]

    assert len(recovered) == len(sender.sent)
    assert index_by_id(recovered) == index_by_id(sender.list_alerts())


async def test_limit_keeps_the_newest_and_the_total_count(driver, clock):
    for symbol in SYMBOLS:
        await driver.append_event(symbol=symbol)
        clock.advance(3 * HOUR_MS)

    matches = await driver.fetch_matches(UNGROUPED, START_TIME_MS, limit=2)

    assert [alert["symbol"] for alert in matches["items"]] == ["XRPUSDT", "SOLUSDT"]
    assert matches["totalCount"] == 4


async def test_matches_reach_back_no_further_than_the_retention_period(driver, clock):
    await driver.append_event()
    clock.advance(EVENT_RETENTION_MS)
    assert (await driver.fetch_matches(UNGROUPED, since=0))["totalCount"] == 1

    clock.advance(1)
    assert (await driver.fetch_matches(UNGROUPED, since=0))["totalCount"] == 0


async def test_future_since_matches_nothing(driver):
    await driver.append_event()
    since = START_TIME_MS + EVENT_RETENTION_MS

    matches = await driver.fetch_matches(UNGROUPED, since)

    assert matches == {"items": [], "totalCount": 0, "until": since}


async def test_conditions_state_the_thresholds(client):
    assert (await client.get("/v1/alert-conditions")).json() == {
        "majorSymbols": ["BTCUSDT", "ETHUSDT"],
        "whaleNotionalUsd": {"major": 1_000_000, "other": 250_000},
        "openInterestChangePct": 0.1,
        "openInterestWindowMinutes": 5,
        "priceMovePct": {"major": 3, "other": 5},
        "priceMoveWindowMinutes": 5,
        "priceMoveCooldownMinutes": 30,
        "liquidationNotionalUsd": 1_000_000,
        "groupingBypassNotionalUsd": 5_000_000,
    }
