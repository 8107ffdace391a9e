"""100 coins fall in five minutes, with 2,000 whale entries and 300 large liquidations."""

import random
import re
from collections import Counter
from itertools import groupby

import pytest

from tests.support.alerts import build_event, build_settings, build_token
from tests.support.fakes import START_TIME_MS
from tidemark.alerts.selection import EventAlert, select_alerts
from tidemark.alerts.texts import TEXTS
from tidemark.core.clock import HOUR_MS, MINUTE_MS, SECOND_MS
from tidemark.events.reader import LoggedEvent

MAX_PUSH_COUNT = 25
CRASH_DURATION_MS = 5 * MINUTE_MS
CLASSIFICATION_DELAY_MS = 5 * MINUTE_MS
SYMBOLS = ["BTCUSDT", "ETHUSDT", *(f"COIN{number}USDT" for number in range(98))]
UNIT_SIZES = {"K": 1e3, "M": 1e6, "B": 1e9}


@pytest.fixture(scope="module")
def crash_events():
    """Return (append offset, event) pairs in order, for a crash at `START_TIME_MS`."""
    rng = random.Random(0)

    def generate_event(alert_type, symbol, delay_ms=0):
        offset = rng.randrange(CRASH_DURATION_MS)
        amount = rng.randrange(1_000_000, 9_000_000)
        event = build_event(alert_type, START_TIME_MS + offset, symbol=symbol, notional_usd=amount)
        return offset + delay_ms, event

    entry_types = rng.choices(["whaleLongEntry", "whaleShortEntry"], k=2_000)
    liquidation_types = rng.choices(["longLiquidation", "shortLiquidation"], k=300)
    pairs = [
        *(generate_event("priceDrop", symbol) for symbol in SYMBOLS),
        *(generate_event(name, rng.choice(SYMBOLS)) for name in liquidation_types),
        *(
            generate_event(name, rng.choice(SYMBOLS), CLASSIFICATION_DELAY_MS)
            for name in entry_types
        ),
    ]
    return sorted(pairs, key=lambda pair: pair[0])


def parse_amount(text):
    match = re.search(r"\$([\d.]+)([KMB])", text)
    return float(match[1]) * UNIT_SIZES[match[2]] if match else 0


def tally_pushes(alerts):
    """Return the counts and totals by type that a user can read in the texts."""
    types_by_name = {name: alert_type for alert_type, name in TEXTS["en"].type_names.items()}
    counts, totals = Counter(), Counter()
    for alert in alerts:
        if alert["type"] != "summary":
            counts[alert["type"]] += 1
            totals[alert["type"]] += parse_amount(alert["body"])
            continue
        for part in alert["body"].split(" · "):
            name, count = re.match(r"(.+) ×([\d,]+)", part).groups()
            counts[types_by_name[name.lower()]] += int(count.replace(",", ""))
            totals[types_by_name[name.lower()]] += parse_amount(part)
    return counts, totals


def test_crash_at_any_offset_selects_few_pushes_that_cover_every_event(crash_events):
    expected_keys = sorted(event.key for _, event in crash_events)
    for start in range(START_TIME_MS, START_TIME_MS + HOUR_MS, 20 * SECOND_MS):
        events = [LoggedEvent(start + offset, event) for offset, event in crash_events]

        alerts = select_alerts(events, build_settings(), now=start + 2 * HOUR_MS)

        immediate = [alert.event for alert in alerts if isinstance(alert, EventAlert)]
        held = [event for alert in alerts for event in getattr(alert, "events", [])]
        assert len(alerts) <= MAX_PUSH_COUNT
        assert ("priceDrop", "BTCUSDT") in {(event.type, event.symbol) for event in immediate}
        assert sorted(event.key for event in immediate + held) == expected_keys


@pytest.mark.parametrize("start_minute", [0, 53, 58])
async def test_crash_delivers_few_pushes_whose_texts_account_for_every_event(
    crash_events, driver, sender, clock, start_minute
):
    await driver.save_device(build_token())
    start_offset = start_minute * MINUTE_MS
    for minute, pairs in groupby(crash_events, key=lambda pair: pair[0] // MINUTE_MS):
        clock.time_ms = START_TIME_MS + start_offset + (minute + 1) * MINUTE_MS
        batch = [event.model_copy(update={"time": event.time + start_offset}) for _, event in pairs]
        await driver.append_events(*batch)
        await driver.run_tasks()
        if any((event.type, event.symbol) == ("priceDrop", "BTCUSDT") for event in batch):
            assert "BTC price drop" in [alert["title"] for alert in sender.list_alerts()]
    clock.advance(HOUR_MS)
    await driver.run_tasks()

    expected_totals = Counter()
    for _, event in crash_events:
        expected_totals[event.type] += getattr(event, "notional_usd", 0)
    counts, totals = tally_pushes(sender.list_alerts())
    assert len(sender.sent) <= MAX_PUSH_COUNT
    assert counts == Counter(event.type for _, event in crash_events)
    # The texts round to three digits.
    assert dict(totals) == pytest.approx(dict(expected_totals), rel=0.005)
