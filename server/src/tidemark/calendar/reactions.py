"""Rules that measure BTC's moves around a release from 1-minute candles."""

from collections.abc import Iterable
from decimal import Decimal
from typing import NamedTuple

from tidemark.core.clock import DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS
from tidemark.core.intervals import Interval, get_open_time
from tidemark.core.trading import compute_change_pct
from tidemark.sources.exchange.types import Candle

WINDOW_MINUTES = 60

_WINDOW_MS = WINDOW_MINUTES * MINUTE_MS
_CANDLE_CLOSE_DELAY_MS = 5 * SECOND_MS
_MISSING_CANDLE_TIMEOUT_MS = HOUR_MS
_DECIMAL_PLACES = 4


class Reaction(NamedTuple):
    pre_60_pct: float | None
    post_60_pct: float | None
    day_close_pct: float | None
    path: list[float | None]
    """The change from the price at the release, for each minute from -60 to +60."""


def get_window_ends(released_at: int) -> tuple[int, int, int]:
    """Return the end times of the three moves, in the order of `Reaction`'s fields."""
    release_minute = get_open_time(Interval.MINUTE_1, released_at)
    day_close = get_open_time(Interval.DAY_1, released_at) + DAY_MS
    return release_minute, release_minute + _WINDOW_MS, day_close


def list_candle_ranges(released_at: int, now_ms: int) -> list[tuple[int, int]]:
    """Return the (start, end) open times of the candles that are needed and have ended."""
    release_minute, hour_end, day_close = get_window_ends(released_at)
    ranges = [
        (release_minute - _WINDOW_MS - MINUTE_MS, hour_end),
        (day_close - MINUTE_MS, day_close),
    ]
    current_minute = get_open_time(Interval.MINUTE_1, now_ms)
    return [(start, min(end, current_minute)) for start, end in ranges if start < current_minute]


def _compute_move_pct(start_price: Decimal | None, end_price: Decimal | None) -> float | None:
    change_pct = compute_change_pct(start_price, end_price)
    return None if change_pct is None else float(round(change_pct, _DECIMAL_PLACES))


def compute_reaction(released_at: int, candles: Iterable[Candle]) -> Reaction:
    prices = {candle.open_time + MINUTE_MS: candle.close for candle in candles if candle.is_closed}
    release_minute, hour_end, day_close = get_window_ends(released_at)
    hour_start = release_minute - _WINDOW_MS
    release_price = prices.get(release_minute)
    return Reaction(
        pre_60_pct=_compute_move_pct(prices.get(hour_start), release_price),
        post_60_pct=_compute_move_pct(release_price, prices.get(hour_end)),
        day_close_pct=_compute_move_pct(release_price, prices.get(day_close)),
        path=[
            _compute_move_pct(release_price, prices.get(time))
            for time in range(hour_start, hour_end + 1, MINUTE_MS)
        ],
    )


def find_next_measurement(released_at: int, reaction: Reaction, now_ms: int) -> int | None:
    """Return when a missing move can next be measured, or None if `reaction` is final."""
    changes = (reaction.pre_60_pct, reaction.post_60_pct, reaction.day_close_pct)
    due_times = []
    for window_end, change in zip(get_window_ends(released_at), changes, strict=True):
        available_at = window_end + _CANDLE_CLOSE_DELAY_MS
        if change is None and now_ms < available_at + _MISSING_CANDLE_TIMEOUT_MS:
            due_times.append(available_at if now_ms < available_at else now_ms + MINUTE_MS)
    return min(due_times, default=None)
