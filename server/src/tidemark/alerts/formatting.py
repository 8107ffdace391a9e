"""Numbers and times as the app writes them."""

from datetime import datetime
from decimal import ROUND_HALF_UP, Context, Decimal

from tidemark.alerts.schemas import Language

_COMPACT_UNITS: dict[Language, tuple[tuple[int, str], ...]] = {
    "en": ((10**12, "T"), (10**9, "B"), (10**6, "M"), (10**3, "K")),
    "ko": ((10**12, "조"), (10**8, "억"), (10**4, "만")),
}
_MAX_PRICE_DIGITS = 8


def format_usd(amount: float, language: Language) -> str:
    """Return about three digits: `$4.82M`, or `$482만` in Korean, whose units span four."""
    value = Decimal(amount)
    magnitude = _round_to_digits(value, 4 if language == "ko" else 3)
    size, suffix = next(
        (unit for unit in _COMPACT_UNITS[language] if magnitude >= unit[0]), (1, "")
    )
    scaled = value / size
    decimal_places = max(0, 2 - _round_to_digits(scaled, 3).adjusted())
    return f"${scaled.quantize(Decimal(10) ** -decimal_places, ROUND_HALF_UP):,f}{suffix}"


def format_price(price: Decimal) -> str:
    return f"${_round_to_digits(price, _MAX_PRICE_DIGITS):,f}"


def format_time(moment: datetime) -> str:
    return f"{moment:%H:%M}"


def format_date_time(moment: datetime, language: Language) -> str:
    if language == "ko":
        return f"{moment.month}월 {moment.day}일 {format_time(moment)}"
    return f"{moment:%b} {moment.day} at {format_time(moment)}"


def _round_to_digits(value: Decimal, digit_count: int) -> Decimal:
    return Context(prec=digit_count, rounding=ROUND_HALF_UP).plus(value)
