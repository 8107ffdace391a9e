from typing import get_args

import pytest

from tests.support.alerts import (
    ALL_TYPES,
    DEFAULT_TYPES,
    build_event,
    build_indicator_alert,
    build_settings,
)
from tests.support.fakes import START_TIME_MS
from tidemark.alerts.schemas import GroupingMinutes
from tidemark.alerts.selection import SHORTEST_WINDOW_MS, EventAlert, SummaryAlert, select_alerts
from tidemark.core.clock import HOUR_MS, MINUTE_MS
from tidemark.events.reader import SEGMENT_MS, LoggedEvent

WINDOW_END = START_TIME_MS + HOUR_MS


def select_from(events, now=START_TIME_MS, since=0, **settings):
    logged_events = [LoggedEvent(event.time, event) for event in events]
    return select_alerts(logged_events, build_settings(**settings), now, since)


def select_events(events, **options):
    return [alert.event for alert in select_from(events, **options)]


@pytest.mark.parametrize("alert_type", ALL_TYPES)
def test_each_toggle_selects_only_its_type(alert_type):
    events = [build_event(other_type) for other_type in ALL_TYPES]

    selected = select_events(events, enabled_types=[alert_type])

    assert [event.type for event in selected] == [alert_type]


def test_coin_list_excludes_other_coins():
    events = [build_event(symbol="BTCUSDT"), build_event(symbol="SOLUSDT")]

    assert select_events(events, symbols=["SOLUSDT"]) == events[1:]


def test_empty_coin_list_selects_no_coin():
    assert select_events([build_event()], symbols=[]) == []


def test_minimum_amount_is_inclusive():
    events = [build_event(notional_usd=2_999_999), build_event(notional_usd=3_000_000)]

    assert select_events(events, min_notional_usd=3_000_000) == events[1:]


def test_minimum_amount_does_not_apply_to_price_moves():
    events = [build_event("priceDrop")]

    assert select_events(events, min_notional_usd=3_000_000) == events


def test_without_grouping_every_event_is_pushed():
    events = [build_event() for _ in range(3)]

    assert select_events(events, now=WINDOW_END, grouping_minutes=0) == events


def test_first_event_of_each_type_is_pushed_at_once():
    events = [build_event(alert_type, symbol="SOLUSDT") for alert_type in DEFAULT_TYPES * 2]

    assert select_events(events) == events[: len(DEFAULT_TYPES)]


def test_one_further_event_of_five_million_is_pushed_at_once():
    amounts = [9_000_000, 4_999_999, 5_000_000, 20_000_000]
    events = [build_event(notional_usd=amount) for amount in amounts]

    assert select_events(events) == [events[0], events[2]]


def test_every_btc_or_eth_price_move_is_pushed_at_once():
    symbols = ["SOLUSDT", "XRPUSDT", "BTCUSDT", "ETHUSDT", "BTCUSDT"]
    events = [build_event("priceDrop", symbol=symbol) for symbol in symbols]

    assert select_events(events) == [events[0], *events[2:]]


def test_held_events_become_one_summary_when_the_window_closes():
    events = [build_event() for _ in range(3)]

    assert select_from(events, now=WINDOW_END - 1) == [EventAlert(START_TIME_MS, events[0])]
    assert select_from(events, now=WINDOW_END)[1:] == [
        SummaryAlert(WINDOW_END, START_TIME_MS, events[1:])
    ]


@pytest.mark.parametrize("grouping_minutes", [15, 60, 240])
def test_windows_are_aligned_to_the_clock(grouping_minutes):
    boundary = START_TIME_MS + grouping_minutes * MINUTE_MS
    events = [build_event(time=boundary - 1), build_event(time=boundary)]

    assert select_events(events, now=boundary, grouping_minutes=grouping_minutes) == events


def test_late_event_belongs_to_the_window_of_its_append_time():
    first, late = build_event(), build_event()
    logged_events = [LoggedEvent(START_TIME_MS, first), LoggedEvent(WINDOW_END, late)]

    alerts = select_alerts(logged_events, build_settings(), WINDOW_END)

    assert alerts[1] == EventAlert(WINDOW_END, late)


def test_since_within_a_window_gives_the_same_ids():
    events = [build_event(time=START_TIME_MS + offset) for offset in range(3)]

    _, summary = select_from(events, now=WINDOW_END)
    alerts = select_from(events, now=WINDOW_END, since=START_TIME_MS + 2)

    assert [alert.id for alert in alerts] == [summary.id]


def test_summary_is_not_selected_again_from_its_own_time():
    assert select_from([build_event(), build_event()], now=WINDOW_END, since=WINDOW_END) == []


def test_id_fits_a_collapse_id_for_any_key():
    [alert] = select_from([build_event(key="币安人生USDT:" * 20)])

    assert alert.id.isascii()
    assert len(alert.id) <= 64


def test_shared_reminder_lists_only_indicators_with_that_lead():
    event = build_event("indicatorReminder", indicator_codes=["cpi", "coreCpi", "initialClaims"])
    alerts = [build_indicator_alert("cpi", [60]), build_indicator_alert("coreCpi", [15, 60])]

    [selected] = select_events([event], indicator_alerts=alerts)

    assert selected.indicator_codes == ["coreCpi"]


def test_disabled_indicator_sends_nothing():
    events = [build_event("indicatorReminder"), build_event("indicatorResult")]
    alerts = [build_indicator_alert("cpi", [15], enabled=False)]

    assert select_events(events, indicator_alerts=alerts) == []


def test_calendar_alerts_are_never_held_or_filtered_by_coin():
    events = [build_event("indicatorResult", indicator_code=code) for code in ("cpi", "coreCpi")]
    alerts = [build_indicator_alert("cpi"), build_indicator_alert("coreCpi")]

    assert select_events(events, indicator_alerts=alerts, symbols=[]) == events


@pytest.mark.parametrize("minutes", [minutes for minutes in get_args(GroupingMinutes) if minutes])
def test_every_window_fits_the_dispatch_interval_and_the_log_segments(minutes):
    assert minutes * MINUTE_MS % SHORTEST_WINDOW_MS == 0
    assert SEGMENT_MS % (minutes * MINUTE_MS) == 0
