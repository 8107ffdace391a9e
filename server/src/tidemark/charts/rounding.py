"""Rounds computed values to the digits that a client can use."""

from decimal import Decimal

from tidemark.charts.schemas import OverlayValues
from tidemark.charts.technicals import Overlays

# An average moves by less than one tick, and would be drawn as steps at the tick size.
_EXTRA_PRICE_DECIMALS = 2
_RATIO_DECIMALS = 2


def round_price(value: Decimal | None, price_precision: int) -> Decimal | None:
    return None if value is None else round(value, price_precision + _EXTRA_PRICE_DECIMALS)


def round_ratio(value: Decimal | None) -> Decimal | None:
    return None if value is None else round(value, _RATIO_DECIMALS)


def round_overlays(overlays: Overlays, price_precision: int) -> OverlayValues:
    return OverlayValues(
        sma20=round_price(overlays.sma20, price_precision),
        ema20=round_price(overlays.ema20, price_precision),
        ema50=round_price(overlays.ema50, price_precision),
        ema200=round_price(overlays.ema200, price_precision),
        rsi14=round_ratio(overlays.rsi14),
    )
