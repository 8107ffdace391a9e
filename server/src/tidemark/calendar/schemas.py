from typing import Literal

from tidemark.core.schemas import ApiModel, DecimalString, EpochMs
from tidemark.sources.documents.calendar_config import IndicatorCode as IndicatorCode

IndicatorUnit = Literal["percent", "thousands", "millions"]
IndicatorBasis = Literal["yearOnYear", "monthOnMonth", "annualised", "change", "level"]


class Indicator(ApiModel):
    code: IndicatorCode
    name: str
    unit: IndicatorUnit
    basis: IndicatorBasis
    next_release_at: EpochMs | None
    pending_release_at: EpochMs | None
    """The time of a past release whose value has not arrived."""
    latest_value: DecimalString | None
    """In `unit`: 22 with `thousands` is 22K."""
    latest_released_at: EpochMs | None
    impact_score: float | None
    """Null, like `stars`, until a BTC move has been measured."""
    stars: int | None


class PricePathPoint(ApiModel):
    offset_minutes: int
    change_pct: float
    """BTC's price relative to its price at the release."""


class ReleaseRecord(ApiModel):
    indicator_code: IndicatorCode
    released_at: EpochMs
    value: DecimalString
    reference_period: str | None
    """`2026-08`, `2026-Q2` or, for a week, its last day as `2026-08-29`."""
    btc_pre_60_pct: float | None
    btc_post_60_pct: float | None
    btc_day_close_pct: float | None
    btc_path: list[PricePathPoint]
    """From 60 minutes before the release to 60 minutes after it."""
