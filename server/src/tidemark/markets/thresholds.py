"""The thresholds of every watched condition."""

from decimal import Decimal

from tidemark.core.clock import MINUTE_MS, SECOND_MS

MAJOR_SYMBOLS = ("BTCUSDT", "ETHUSDT")

MAJOR_WHALE_THRESHOLD_USD = 1_000_000
OTHER_WHALE_THRESHOLD_USD = 250_000

OPEN_INTEREST_WINDOW_MS = 5 * MINUTE_MS
"""Open interest is compared at this distance before and after a trade."""
OPEN_INTEREST_TOLERANCE_MS = 30 * SECOND_MS
"""A sample further than this from its boundary is missing."""
OPEN_INTEREST_THRESHOLD_PCT = Decimal("0.1")

MAJOR_PRICE_MOVE_THRESHOLD_PCT = 3
OTHER_PRICE_MOVE_THRESHOLD_PCT = 5
PRICE_MOVE_WINDOW_MS = 5 * MINUTE_MS
PRICE_MOVE_COOLDOWN_MS = 30 * MINUTE_MS

LIQUIDATION_ALERT_THRESHOLD_USD = 1_000_000


def get_whale_threshold_usd(symbol: str) -> int:
    return MAJOR_WHALE_THRESHOLD_USD if symbol in MAJOR_SYMBOLS else OTHER_WHALE_THRESHOLD_USD


def get_price_move_threshold_pct(symbol: str) -> int:
    if symbol in MAJOR_SYMBOLS:
        return MAJOR_PRICE_MOVE_THRESHOLD_PCT
    return OTHER_PRICE_MOVE_THRESHOLD_PCT
