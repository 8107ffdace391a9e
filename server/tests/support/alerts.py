"""Builders and a fake sender for tests of alerts."""

from decimal import Decimal
from itertools import count

from tests.support.fakes import START_TIME_MS
from tidemark.alerts.delivery import deliver_pushes
from tidemark.alerts.dispatch import dispatch_alerts
from tidemark.alerts.schemas import AlertSettings, AlertTypeToggles
from tidemark.events.log import append_events
from tidemark.events.schemas import (
    IndicatorReminderEvent,
    IndicatorResultEvent,
    LiquidationEvent,
    PriceMoveEvent,
    WhaleTradeEvent,
)
from tidemark.push.sender import PushOutcome, PushResult

ALL_TYPES = tuple(field.alias for field in AlertTypeToggles.model_fields.values())
DEFAULT_TYPES = ALL_TYPES[:6]

_key_numbers = count()


def build_token(number=1):
    return f"abcdef{number:058d}"


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


def build_settings(enabled_types=DEFAULT_TYPES, **overrides):
    """Return the app's default settings, with `overrides`."""
    defaults = {
        "types": {alert_type: alert_type in enabled_types for alert_type in ALL_TYPES},
        "symbols": None,
        "min_notional_usd": 0,
        "quiet_hours": None,
        "time_zone": "UTC",
        "language": "en",
        "grouping_minutes": 60,
        "indicator_alerts": [],
    }
    return AlertSettings(**defaults | overrides)


def build_indicator_alert(code, leads=(), enabled=True):
    return {"indicator_code": code, "enabled": enabled, "leads": list(leads)}


def build_event(alert_type="whaleLongEntry", time=START_TIME_MS, **overrides):
    market = {"symbol": "BTCUSDT", "price": Decimal("107716.8")}
    if alert_type == "indicatorReminder":
        model = IndicatorReminderEvent
        fields = {"indicator_codes": ["cpi"], "lead_minutes": 15, "release_at": time + 900_000}
    elif alert_type == "indicatorResult":
        model = IndicatorResultEvent
        fields = {"indicator_code": "cpi", "release_at": time, "value": Decimal("2.9")}
    elif alert_type.startswith("price"):
        model = PriceMoveEvent
        fields = market | {"change_pct": 5.24 if alert_type == "priceSurge" else -5.24}
    elif alert_type.endswith("Liquidation"):
        model, fields = LiquidationEvent, market | {"notional_usd": 1_380_000}
    else:
        model, fields = WhaleTradeEvent, market | {"notional_usd": 2_000_000, "oi_delta": None}
    fields |= {"key": f"event-{next(_key_numbers)}", "type": alert_type, "time": time}
    return model(**fields | overrides)


class RecordingSender:
    """Accepts every push, except for the tokens in `results`: a result or an exception."""

    def __init__(self):
        self.sent = []
        self.attempted_tokens = []
        self.results = {}
        self.before_send = None

    async def send(self, token, message):
        self.attempted_tokens.append(token)
        if self.before_send:
            await self.before_send()
        result = self.results.get(token, PushResult(PushOutcome.SENT))
        if isinstance(result, Exception):
            raise result
        if result.outcome is PushOutcome.SENT:
            self.sent.append((token, message.data))
        return result

    async def close(self):
        pass

    def list_alerts(self, token=None):
        return [alert for sent_token, alert in self.sent if token in (None, sent_token)]


class AlertDriver:
    """Calls the API as a phone does, and runs the tasks as a worker does."""

    def __init__(self, runtime, client):
        self._runtime = runtime
        self._client = client

    async def save_device(self, token, settings=None, platform="ios", method="POST"):
        body = {"platform": platform, "settings": (settings or build_settings()).model_dump()}
        response = await self._client.request(
            method, "/v1/device", json=body, headers=build_headers(token)
        )
        return response.raise_for_status().json()

    async def has_device(self, token):
        return (await self._client.get("/v1/device", headers=build_headers(token))).is_success

    async def append_events(self, *events):
        async with self._runtime.sessions.begin() as session:
            return await append_events(session, events, self._runtime.clock)

    async def append_event(self, alert_type="whaleLongEntry", **overrides):
        now = self._runtime.clock.get_time_ms()
        await self.append_events(build_event(alert_type, now, **overrides))

    async def run_tasks(self):
        await dispatch_alerts(self._runtime)
        await deliver_pushes(self._runtime)

    async def fetch_matches(self, settings, since, limit=500, effective_at=None):
        body = {"settings": settings.model_dump(), "since": since, "limit": limit}
        response = await self._client.post(
            "/v1/alert-matches", json=body | {"effectiveAt": effective_at}
        )
        return response.raise_for_status().json()
