from collections.abc import Hashable, Sequence
from functools import cache
from typing import Annotated, Literal, Self
from zoneinfo import available_timezones

from pydantic import Field, field_validator, model_validator

from tidemark.calendar.schemas import IndicatorCode
from tidemark.core.schemas import ApiModel, EpochMs, Symbol
from tidemark.events.schemas import LeadMinutes, MarketAlertType
from tidemark.push.sender import Platform

AlertType = MarketAlertType | Literal["indicatorReminder", "indicatorResult", "summary", "test"]
Language = Literal["en", "ko"]
GroupingMinutes = Literal[0, 15, 60, 240]
MinuteOfDay = Annotated[int, Field(ge=0, lt=24 * 60)]

_get_time_zone_names = cache(available_timezones)


def _reject_duplicates(field_name: str, values: Sequence[Hashable]) -> None:
    if len(set(values)) < len(values):
        raise ValueError(f"{field_name} holds a duplicate")


class AlertTypeToggles(ApiModel):
    whale_long_entry: bool
    whale_short_entry: bool
    long_liquidation: bool
    short_liquidation: bool
    price_surge: bool
    price_drop: bool
    whale_long_exit: bool
    whale_short_exit: bool
    large_trade: bool
    spot_buy: bool
    spot_sell: bool


class QuietHours(ApiModel):
    start_minute: MinuteOfDay
    end_minute: MinuteOfDay


class IndicatorAlert(ApiModel):
    indicator_code: IndicatorCode
    enabled: bool
    leads: list[LeadMinutes] = Field(max_length=4)


class AlertSettings(ApiModel):
    types: AlertTypeToggles
    symbols: Annotated[list[Symbol], Field(max_length=500)] | None
    """Null selects every coin."""
    min_notional_usd: int = Field(ge=0, le=1_000_000_000)
    quiet_hours: QuietHours | None
    time_zone: str = Field(max_length=64)
    """An IANA name, for quiet hours and the times in a push."""
    language: Language
    grouping_minutes: GroupingMinutes
    """0 turns grouping off."""
    indicator_alerts: list[IndicatorAlert] = Field(max_length=15)

    @field_validator("time_zone")
    @classmethod
    def _validate_time_zone(cls, name: str) -> str:
        if name not in _get_time_zone_names():
            raise ValueError("not an IANA time zone name")
        return name

    @model_validator(mode="after")
    def _validate_uniqueness(self) -> Self:
        _reject_duplicates("symbols", self.symbols or [])
        _reject_duplicates(
            "indicatorAlerts", [alert.indicator_code for alert in self.indicator_alerts]
        )
        for alert in self.indicator_alerts:
            _reject_duplicates("leads", alert.leads)
        return self


class DeviceRegistration(ApiModel):
    platform: Platform
    settings: AlertSettings


class DeviceRecord(DeviceRegistration):
    """Everything that the server stores about a device, besides its token."""

    registered_at: EpochMs
    tested_at: EpochMs | None
    """The time of the last test notification."""
    updated_at: EpochMs
    """When `settings` last changed."""


class Alert(ApiModel):
    """One notification. A push carries this object as its custom data."""

    id: str
    type: AlertType
    title: str
    body: str
    time: EpochMs
    """When the alert became due."""
    event_time: EpochMs | None
    """When the reported trade, liquidation or price move happened."""
    symbol: str | None
    indicator_code: IndicatorCode | None
    is_silent: bool


class AlertMatchRequest(ApiModel):
    settings: AlertSettings
    since: EpochMs
    effective_at: EpochMs | None = None
    """When `settings` took effect: the device record's `updatedAt`. Earlier events are ignored."""
    limit: int = Field(ge=0, le=500)
    """The most alerts to return; 0 asks only for `totalCount`."""


class AlertMatches(ApiModel):
    items: list[Alert]
    """Newest first."""
    total_count: int
    until: EpochMs
    """The `since` of the next request."""


class TieredThreshold(ApiModel):
    major: float
    other: float


class AlertConditions(ApiModel):
    major_symbols: list[str]
    whale_notional_usd: TieredThreshold
    open_interest_change_pct: float
    open_interest_window_minutes: int
    price_move_pct: TieredThreshold
    price_move_window_minutes: int
    price_move_cooldown_minutes: int
    liquidation_notional_usd: float
    grouping_bypass_notional_usd: float
