"""Labels a futures trade by the change of open interest around it."""

from collections.abc import Sequence
from decimal import Decimal

from tidemark.core.clock import SECOND_MS
from tidemark.core.trading import TradeSide
from tidemark.markets.schemas import OpenInterestPoint
from tidemark.markets.thresholds import (
    OPEN_INTEREST_THRESHOLD_PCT,
    OPEN_INTEREST_TOLERANCE_MS,
    OPEN_INTEREST_WINDOW_MS,
)
from tidemark.whales.schemas import WhaleLabel

# Ingest holds samples back while PostgreSQL is unreachable.
_SAMPLE_WRITE_TIMEOUT_MS = 30 * SECOND_MS


def find_open_interest(samples: Sequence[OpenInterestPoint], boundary_time: int) -> Decimal | None:
    """Return the sample nearest to `boundary_time`, or None if none is within the tolerance."""
    nearest = min(samples, key=lambda sample: abs(sample.time - boundary_time), default=None)
    if nearest is None or abs(nearest.time - boundary_time) > OPEN_INTEREST_TOLERANCE_MS:
        return None
    return nearest.open_interest


def is_sample_expected(samples: Sequence[OpenInterestPoint], trade_time: int, now_ms: int) -> bool:
    """Return whether a sample that is not stored yet could still change the trade's label."""
    boundary_time = trade_time + OPEN_INTEREST_WINDOW_MS
    return (
        find_open_interest(samples, trade_time - OPEN_INTEREST_WINDOW_MS) is not None
        and all(sample.time < boundary_time for sample in samples)
        and now_ms < boundary_time + OPEN_INTEREST_TOLERANCE_MS + _SAMPLE_WRITE_TIMEOUT_MS
    )


def classify_futures_trade(side: TradeSide, change_pct: Decimal | None) -> WhaleLabel:
    if change_pct is None or abs(change_pct) < OPEN_INTEREST_THRESHOLD_PCT:
        return "large"
    if side == "buy":
        return "newLong" if change_pct > 0 else "shortClosed"
    return "newShort" if change_pct > 0 else "longClosed"
