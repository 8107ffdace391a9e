"""Decides which alerts a device gets. Delivery, history recovery and the preview all use it."""

import hashlib
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from tidemark.alerts.schemas import AlertSettings
from tidemark.core.clock import MINUTE_MS
from tidemark.events.reader import LoggedEvent, find_event_index
from tidemark.events.schemas import (
    AlertableEvent,
    IndicatorReminderEvent,
    IndicatorResultEvent,
    LiquidationEvent,
    PriceMoveEvent,
    WhaleTradeEvent,
)
from tidemark.markets.thresholds import MAJOR_SYMBOLS

GROUPING_BYPASS_NOTIONAL_USD = 5_000_000
SHORTEST_WINDOW_MS = 15 * MINUTE_MS
"""Every grouping window starts at a multiple of this, and lies within one log segment."""

MarketEvent = WhaleTradeEvent | LiquidationEvent | PriceMoveEvent


@dataclass(frozen=True, slots=True)
class EventAlert:
    time: int
    event: AlertableEvent

    @property
    def id(self) -> str:
        return _derive_id(self.event.key)


@dataclass(frozen=True, slots=True)
class SummaryAlert:
    """The events that were held back in the window from `window_start` to `time`."""

    time: int
    window_start: int
    events: Sequence[MarketEvent]

    @property
    def id(self) -> str:
        # The first event tells apart the summaries before and after a change of settings.
        return _derive_id(f"summary:{self.time}:{self.events[0].key}")


SelectedAlert = EventAlert | SummaryAlert


def select_alerts(
    events: Sequence[LoggedEvent], settings: AlertSettings, now: int, since: int = 0
) -> list[SelectedAlert]:
    """Return, oldest first, the alerts for the period from `since` to `now`.

    Those are the alerts for events appended at or after `since`, and the summaries of windows
    that close after `since` and not after `now`. `events` is in log order and reaches back to
    the start of the window that holds `since`.
    """
    window_ms = settings.grouping_minutes * MINUTE_MS
    read_start = since - since % window_ms if window_ms else since
    windows: defaultdict[int, _Window] = defaultdict(_Window)
    alerts: list[SelectedAlert] = []
    for time, event in _filter_events(events[find_event_index(events, read_start) :], settings):
        is_immediate = (
            not window_ms
            or event.type == "indicatorReminder"
            or event.type == "indicatorResult"
            or windows[time - time % window_ms].admit_or_hold(event)
        )
        if is_immediate and time >= since:
            alerts.append(EventAlert(time, event))
    summaries = [
        SummaryAlert(start + window_ms, start, window.held_events)
        for start, window in windows.items()
        if window.held_events and start + window_ms <= now
    ]
    return sorted([*summaries, *alerts], key=lambda alert: alert.time)


def get_notional_usd(event: MarketEvent) -> float | None:
    if event.type == "priceSurge" or event.type == "priceDrop":
        return None
    return event.notional_usd


class _Window:
    """The grouping state of one clock-aligned window."""

    def __init__(self) -> None:
        self.held_events: list[MarketEvent] = []
        self._seen_types: set[str] = set()
        self._bypassed_types: set[str] = set()

    def admit_or_hold(self, event: MarketEvent) -> bool:
        """Return whether `event` is pushed at once; otherwise hold it for the summary."""
        if event.type not in self._seen_types:
            self._seen_types.add(event.type)
            return True
        notional_usd = get_notional_usd(event)
        if notional_usd is None:
            if event.symbol in MAJOR_SYMBOLS:
                return True
        elif (
            notional_usd >= GROUPING_BYPASS_NOTIONAL_USD and event.type not in self._bypassed_types
        ):
            self._bypassed_types.add(event.type)
            return True
        self.held_events.append(event)
        return False


def _filter_events(
    events: Sequence[LoggedEvent], settings: AlertSettings
) -> Iterator[tuple[int, AlertableEvent]]:
    """Yield the append time and the event for each event that `settings` match."""
    enabled_types = {name for name, is_enabled in settings.types.model_dump().items() if is_enabled}
    symbols = None if settings.symbols is None else set(settings.symbols)
    for logged in events:
        event = logged.event
        if event.type == "indicatorReminder" or event.type == "indicatorResult":
            if calendar_event := _match_calendar_event(event, settings):
                yield logged.appended_at, calendar_event
        elif event.type in enabled_types and (symbols is None or event.symbol in symbols):
            notional_usd = get_notional_usd(event)
            if notional_usd is None or notional_usd >= settings.min_notional_usd:
                yield logged.appended_at, event


def _match_calendar_event(
    event: IndicatorReminderEvent | IndicatorResultEvent, settings: AlertSettings
) -> AlertableEvent | None:
    """Return `event` reduced to the indicators that the device follows, if any."""
    leads_by_code: dict[str, Sequence[int]] = {
        alert.indicator_code: alert.leads for alert in settings.indicator_alerts if alert.enabled
    }
    if event.type == "indicatorResult":
        return event if event.indicator_code in leads_by_code else None
    codes = [
        code for code in event.indicator_codes if event.lead_minutes in leads_by_code.get(code, ())
    ]
    return event.model_copy(update={"indicator_codes": codes}) if codes else None


def _derive_id(key: str) -> str:
    """Fit `key`, of any length and alphabet, into an APNs collapse id."""
    return hashlib.sha256(key.encode()).hexdigest()[:32]
