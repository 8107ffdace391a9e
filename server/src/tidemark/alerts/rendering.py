"""Writes a selected alert in the device's language and time zone."""

from datetime import datetime
from zoneinfo import ZoneInfo

from tidemark.alerts.formatting import format_date_time, format_price, format_time, format_usd
from tidemark.alerts.schemas import Alert, AlertSettings, AlertType
from tidemark.alerts.selection import MarketEvent, SelectedAlert, SummaryAlert, get_notional_usd
from tidemark.alerts.texts import TEXTS
from tidemark.calendar.catalog import INDICATORS, format_indicator_value
from tidemark.core.clock import SECOND_MS
from tidemark.events.schemas import (
    IndicatorReminderEvent,
    IndicatorResultEvent,
    LiquidationEvent,
    PriceMoveEvent,
    WhaleTradeEvent,
)

_BUY_TYPES = ("whaleLongEntry", "whaleShortExit", "spotBuy")


def render_alert(selected: SelectedAlert, settings: AlertSettings) -> Alert:
    if isinstance(selected, SummaryAlert):
        title, body = _describe_summary(selected, settings)
        return _build_alert(selected.id, "summary", title, body, selected.time, is_silent=True)

    event = selected.event
    subject: dict[str, object]
    if isinstance(event, IndicatorReminderEvent):
        title, body = _describe_reminder(event, settings)
        subject = {"indicator_code": event.indicator_codes[0]}
    elif isinstance(event, IndicatorResultEvent):
        title, body = _describe_result(event, settings)
        subject = {"indicator_code": event.indicator_code}
    else:
        title, body = _describe_market_event(event, settings)
        subject = {"symbol": event.symbol, "event_time": event.time}
    is_silent = is_quiet_time(selected.time, settings)
    alert = _build_alert(selected.id, event.type, title, body, selected.time, is_silent=is_silent)
    return alert.model_copy(update=subject)


def render_test_alert(settings: AlertSettings, now: int) -> Alert:
    texts = TEXTS[settings.language]
    body = texts.test_body.format(time=format_time(_get_local_time(now, settings)))
    is_silent = is_quiet_time(now, settings)
    return _build_alert(f"test-{now}", "test", texts.test_title, body, now, is_silent=is_silent)


def is_quiet_time(time: int, settings: AlertSettings) -> bool:
    """Quiet hours include their start, exclude their end, and may span midnight."""
    if settings.quiet_hours is None:
        return False
    start, end = settings.quiet_hours.start_minute, settings.quiet_hours.end_minute
    local_time = _get_local_time(time, settings)
    minute = local_time.hour * 60 + local_time.minute
    return start <= minute < end if start <= end else not end <= minute < start


def _build_alert(
    alert_id: str, alert_type: AlertType, title: str, body: str, time: int, *, is_silent: bool
) -> Alert:
    return Alert(
        id=alert_id,
        type=alert_type,
        title=title,
        body=body,
        time=time,
        event_time=None,
        symbol=None,
        indicator_code=None,
        is_silent=is_silent,
    )


def _get_local_time(time: int, settings: AlertSettings) -> datetime:
    return datetime.fromtimestamp(time // SECOND_MS, ZoneInfo(settings.time_zone))


def _describe_market_event(event: MarketEvent, settings: AlertSettings) -> tuple[str, str]:
    texts = TEXTS[settings.language]
    time = format_time(_get_local_time(event.time, settings))
    price = format_price(event.price)
    if isinstance(event, PriceMoveEvent):
        template = texts.surge_body if event.type == "priceSurge" else texts.drop_body
        body = template.format(percent=f"{abs(event.change_pct):.2f}%", price=price, time=time)
    elif isinstance(event, LiquidationEvent):
        amount = format_usd(event.notional_usd, settings.language)
        body = texts.liquidation_body.format(amount=amount, price=price, time=time)
    else:
        body = _describe_trade(event, time, settings)
    return f"{event.symbol.removesuffix('USDT')} {texts.type_names[event.type]}", body


def _describe_trade(event: WhaleTradeEvent, time: str, settings: AlertSettings) -> str:
    texts = TEXTS[settings.language]
    amount = format_usd(event.notional_usd, settings.language)
    if event.type == "largeTrade":
        return texts.large_trade_body.format(amount=amount, time=time)
    template = texts.buy_body if event.type in _BUY_TYPES else texts.sell_body
    body = template.format(amount=amount, time=time)
    if event.oi_delta is None:
        return body
    suffix = texts.open_interest_up if event.oi_delta > 0 else texts.open_interest_down
    return body + suffix.format(percent=f"{abs(event.oi_delta):.2f}%")


def _describe_reminder(event: IndicatorReminderEvent, settings: AlertSettings) -> tuple[str, str]:
    language, texts = settings.language, TEXTS[settings.language]
    names = ", ".join(INDICATORS[code].get_name(language) for code in event.indicator_codes)
    date_time = format_date_time(_get_local_time(event.release_at, settings), language)
    return (
        texts.reminder_titles[event.lead_minutes].format(names=names),
        texts.reminder_body.format(date_time=date_time),
    )


def _describe_result(event: IndicatorResultEvent, settings: AlertSettings) -> tuple[str, str]:
    language, texts = settings.language, TEXTS[settings.language]
    value = format_indicator_value(event.indicator_code, event.value, language)
    date_time = format_date_time(_get_local_time(event.release_at, settings), language)
    return (
        texts.result_title.format(name=INDICATORS[event.indicator_code].get_name(language)),
        texts.result_body.format(value=value, date_time=date_time),
    )


def _describe_summary(summary: SummaryAlert, settings: AlertSettings) -> tuple[str, str]:
    texts = TEXTS[settings.language]
    amounts_by_type: dict[str, list[float]] = {alert_type: [] for alert_type in texts.type_names}
    for event in summary.events:
        amounts_by_type[event.type].append(get_notional_usd(event) or 0)
    parts = []
    for alert_type, name in texts.type_names.items():
        if amounts := amounts_by_type[alert_type]:
            template = texts.summary_count_and_total if any(amounts) else texts.summary_count
            total = format_usd(sum(amounts), settings.language)
            parts.append(template.format(name=name.capitalize(), count=len(amounts), total=total))
    event_count = len(summary.events)
    title = texts.summary_title_singular if event_count == 1 else texts.summary_title_plural
    start = format_time(_get_local_time(summary.window_start, settings))
    end = format_time(_get_local_time(summary.time, settings))
    return title.format(count=event_count, start=start, end=end), " · ".join(parts)
