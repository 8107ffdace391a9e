"""The wording of alerts, as `str.format` templates."""

from collections.abc import Mapping
from dataclasses import dataclass

from tidemark.alerts.schemas import Language
from tidemark.events.schemas import LeadMinutes, MarketAlertType


@dataclass(frozen=True)
class AlertTexts:
    type_names: Mapping[MarketAlertType, str]
    """In the order of a summary's lines."""
    buy_body: str
    sell_body: str
    large_trade_body: str
    open_interest_up: str
    open_interest_down: str
    liquidation_body: str
    surge_body: str
    drop_body: str
    reminder_titles: Mapping[LeadMinutes, str]
    reminder_body: str
    result_title: str
    result_body: str
    summary_title_singular: str
    summary_title_plural: str
    summary_count: str
    summary_count_and_total: str
    test_title: str
    test_body: str


TEXTS: dict[Language, AlertTexts] = {
    "en": AlertTexts(
        type_names={
            "priceSurge": "price surge",
            "priceDrop": "price drop",
            "longLiquidation": "long liquidation",
            "shortLiquidation": "short liquidation",
            "whaleLongEntry": "whale long entry",
            "whaleShortEntry": "whale short entry",
            "whaleLongExit": "whale long exit",
            "whaleShortExit": "whale short exit",
            "largeTrade": "large trade",
            "spotBuy": "large spot buy",
            "spotSell": "large spot sell",
        },
        buy_body="{amount} bought at {time}",
        sell_body="{amount} sold at {time}",
        large_trade_body="{amount} traded at {time}, direction not confirmed",
        open_interest_up=", open interest up {percent}",
        open_interest_down=", open interest down {percent}",
        liquidation_body="{amount} liquidated at {time}, price {price}",
        surge_body="Up {percent} in 5 min, to {price} at {time}",
        drop_body="Down {percent} in 5 min, to {price} at {time}",
        reminder_titles={
            0: "{names} due now",
            15: "{names} in 15 min",
            60: "{names} in 1 h",
            1440: "{names} in 24 h",
        },
        reminder_body="Scheduled for {date_time}",
        result_title="{name} released",
        result_body="Published value {value} · {date_time}",
        summary_title_singular="1 more event, {start}–{end}",
        summary_title_plural="{count:,} more events, {start}–{end}",
        summary_count="{name} ×{count:,}",
        summary_count_and_total="{name} ×{count:,} ({total})",
        test_title="Test notification",
        test_body="Alerts reach this phone. Sent at {time}.",
    ),
    "ko": AlertTexts(
        type_names={
            "priceSurge": "가격 급등",
            "priceDrop": "가격 급락",
            "longLiquidation": "롱 청산",
            "shortLiquidation": "숏 청산",
            "whaleLongEntry": "고래 롱 진입",
            "whaleShortEntry": "고래 숏 진입",
            "whaleLongExit": "고래 롱 종료",
            "whaleShortExit": "고래 숏 종료",
            "largeTrade": "대량 체결",
            "spotBuy": "현물 대량 매수",
            "spotSell": "현물 대량 매도",
        },
        buy_body="{time}에 {amount} 매수",
        sell_body="{time}에 {amount} 매도",
        large_trade_body="{time}에 {amount} 체결, 방향 미확인",
        open_interest_up=", 미결제약정 {percent} 증가",
        open_interest_down=", 미결제약정 {percent} 감소",
        liquidation_body="{time}에 {amount} 강제 청산, 체결가 {price}",
        surge_body="5분 새 {percent} 상승, {time} 기준 {price}",
        drop_body="5분 새 {percent} 하락, {time} 기준 {price}",
        reminder_titles={
            0: "{names} 발표 시각",
            15: "{names} 발표 15분 전",
            60: "{names} 발표 1시간 전",
            1440: "{names} 발표 24시간 전",
        },
        reminder_body="{date_time} 발표 예정",
        result_title="{name} 발표",
        result_body="발표치 {value} · {date_time}",
        summary_title_singular="{start}~{end} 그 외 1건",
        summary_title_plural="{start}~{end} 그 외 {count:,}건",
        summary_count="{name} {count:,}건",
        summary_count_and_total="{name} {count:,}건({total})",
        test_title="테스트 알림",
        test_body="알림이 정상적으로 도착했습니다. ({time} 발송)",
    ),
}
