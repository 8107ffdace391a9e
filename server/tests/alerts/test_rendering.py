from decimal import Decimal

import pytest

from tests.support.alerts import ALL_TYPES, build_event, build_settings, build_token
from tests.support.fakes import START_TIME_MS
from tidemark.alerts.formatting import format_price, format_usd
from tidemark.alerts.rendering import is_quiet_time, render_alert
from tidemark.alerts.selection import EventAlert, SummaryAlert
from tidemark.calendar.catalog import INDICATORS
from tidemark.core.clock import DAY_MS, HOUR_MS, MINUTE_MS
from tidemark.push.apns import build_apns_payload
from tidemark.push.fcm import build_fcm_payload
from tidemark.push.sender import PushMessage

ENGLISH = build_settings()
KOREAN = build_settings(language="ko", time_zone="Asia/Seoul")
MIDNIGHT_UTC = START_TIME_MS - 12 * HOUR_MS


def render_event(event, settings=ENGLISH):
    return render_alert(EventAlert(event.time + 5 * MINUTE_MS, event), settings)


def render_summary(events, settings=ENGLISH):
    return render_alert(SummaryAlert(START_TIME_MS + HOUR_MS, START_TIME_MS, events), settings)


def build_quiet_settings(start_hour, end_hour, time_zone="UTC"):
    quiet_hours = {"start_minute": start_hour * 60, "end_minute": end_hour * 60}
    return build_settings(quiet_hours=quiet_hours, time_zone=time_zone)


@pytest.mark.parametrize(
    ("event", "english_text", "korean_text"),
    [
        (
            build_event("whaleShortEntry", oi_delta=0.27),
            ("BTC whale short entry", "$2.00M sold at 12:00, open interest up 0.27%"),
            ("BTC 고래 숏 진입", "21:00에 $200만 매도, 미결제약정 0.27% 증가"),
        ),
        (
            build_event("whaleShortExit", oi_delta=-0.19),
            ("BTC whale short exit", "$2.00M bought at 12:00, open interest down 0.19%"),
            ("BTC 고래 숏 종료", "21:00에 $200만 매수, 미결제약정 0.19% 감소"),
        ),
        (
            build_event("largeTrade", oi_delta=0.02),
            ("BTC large trade", "$2.00M traded at 12:00, direction not confirmed"),
            ("BTC 대량 체결", "21:00에 $200만 체결, 방향 미확인"),
        ),
        (
            build_event("spotBuy", symbol="1000PEPEUSDT"),
            ("1000PEPE large spot buy", "$2.00M bought at 12:00"),
            ("1000PEPE 현물 대량 매수", "21:00에 $200만 매수"),
        ),
        (
            build_event("shortLiquidation"),
            ("BTC short liquidation", "$1.38M liquidated at 12:00, price $107,716.8"),
            ("BTC 숏 청산", "21:00에 $138만 강제 청산, 체결가 $107,716.8"),
        ),
        (
            build_event("priceDrop"),
            ("BTC price drop", "Down 5.24% in 5 min, to $107,716.8 at 12:00"),
            ("BTC 가격 급락", "5분 새 5.24% 하락, 21:00 기준 $107,716.8"),
        ),
        (
            build_event("indicatorReminder", indicator_codes=["cpi", "coreCpi"]),
            ("CPI, Core CPI in 15 min", "Scheduled for Oct 5 at 12:15"),
            ("소비자물가지수(CPI), 근원 CPI 발표 15분 전", "10월 5일 21:15 발표 예정"),
        ),
        (
            build_event("indicatorResult", indicator_code="coreCpi"),
            ("Core CPI released", "Published value 2.9% · Oct 5 at 12:00"),
            ("근원 CPI 발표", "발표치 2.9% · 10월 5일 21:00"),
        ),
    ],
    ids=lambda value: getattr(value, "type", ""),
)
def test_text_states_the_event_its_local_time_and_its_amount(event, english_text, korean_text):
    alerts = [render_event(event, settings) for settings in (ENGLISH, KOREAN)]

    assert [(alert.title, alert.body) for alert in alerts] == [english_text, korean_text]


def test_market_alert_points_to_its_coin_and_time():
    alert = render_event(build_event())

    assert (alert.symbol, alert.event_time, alert.is_silent) == ("BTCUSDT", START_TIME_MS, False)


def test_calendar_alert_points_to_its_indicator():
    assert render_event(build_event("indicatorResult")).indicator_code == "cpi"


def test_summary_is_silent_and_gives_count_and_total_by_type():
    events = [build_event(), build_event("priceDrop"), build_event()]

    english, korean = render_summary(events), render_summary(events, KOREAN)

    assert english.is_silent
    assert english.title == "3 more events, 12:00–13:00"
    assert english.body == "Price drop ×1 · Whale long entry ×2 ($4.00M)"
    assert korean.title == "21:00~22:00 그 외 3건"
    assert korean.body == "가격 급락 1건 · 고래 롱 진입 2건($400만)"


def test_summary_of_one_event_is_singular():
    assert render_summary([build_event()]).title == "1 more event, 12:00–13:00"


@pytest.mark.parametrize("settings", [ENGLISH, KOREAN], ids=["en", "ko"])
def test_longest_alerts_fit_both_platforms_payloads(settings):
    summary = render_summary([build_event(name) for name in ALL_TYPES] * 10_000, settings)
    reminder_event = build_event("indicatorReminder", indicator_codes=list(INDICATORS))
    for alert in (summary, render_event(reminder_event, settings)):
        message = PushMessage(alert.id, alert.title, alert.body, True, alert.model_dump())

        assert len(build_apns_payload(message)) <= 4_096
        assert len(build_fcm_payload(build_token() * 16, message)) <= 4_096


def test_alert_in_quiet_hours_is_silent():
    assert render_event(build_event(), build_quiet_settings(12, 13)).is_silent


@pytest.mark.parametrize(
    ("start_hour", "end_hour", "expected_hours"),
    [(9, 12, [9, 10, 11]), (22, 2, [0, 1, 22, 23]), (5, 5, [])],
)
def test_quiet_hours_include_the_start_and_exclude_the_end(start_hour, end_hour, expected_hours):
    settings = build_quiet_settings(start_hour, end_hour)

    hours = [hour for hour in range(24) if is_quiet_time(MIDNIGHT_UTC + hour * HOUR_MS, settings)]

    assert hours == expected_hours


def test_quiet_hours_follow_daylight_saving_time():
    settings = build_quiet_settings(22, 8, "America/New_York")

    assert not is_quiet_time(START_TIME_MS, settings)
    assert is_quiet_time(START_TIME_MS + 60 * DAY_MS, settings)


@pytest.mark.parametrize(
    ("amount", "english_text", "korean_text"),
    [
        (520_000, "$520K", "$52.0만"),
        (999_999, "$1.00M", "$100만"),
        (12_400_000, "$12.4M", "$1,240만"),
        (1_234_000_000, "$1.23B", "$12.3억"),
    ],
)
def test_amount_is_compact(amount, english_text, korean_text):
    assert (format_usd(amount, "en"), format_usd(amount, "ko")) == (english_text, korean_text)


@pytest.mark.parametrize(
    ("price", "expected_text"),
    [("0.00000071", "$0.00000071"), ("3821.50", "$3,821.50"), ("107675.612345", "$107,675.61")],
)
def test_price_keeps_up_to_eight_digits(price, expected_text):
    assert format_price(Decimal(price)) == expected_text
