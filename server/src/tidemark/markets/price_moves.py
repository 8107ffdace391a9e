"""Detects surges and drops."""

from collections import defaultdict, deque
from collections.abc import Mapping
from decimal import Decimal

from tidemark.core.clock import SECOND_MS
from tidemark.core.trading import compute_change_pct
from tidemark.events.schemas import PriceMoveEvent
from tidemark.markets.thresholds import (
    PRICE_MOVE_COOLDOWN_MS,
    PRICE_MOVE_WINDOW_MS,
    get_price_move_threshold_pct,
)


class PriceMoveDetector:
    """Compares a price with the oldest one of the rolling window, once per symbol and second."""

    def __init__(self, cooldown_start_times: Mapping[str, int]) -> None:
        self._cooldown_start_times = dict(cooldown_start_times)
        self._windows: defaultdict[str, deque[tuple[int, Decimal]]] = defaultdict(deque)

    def clear_windows(self) -> None:
        """Call at a data gap, so that no window spans it."""
        self._windows.clear()

    def add_price(self, symbol: str, time: int, price: Decimal) -> PriceMoveEvent | None:
        window = self._windows[symbol]
        if (window and time // SECOND_MS <= window[-1][0] // SECOND_MS) or price <= 0:
            return None
        window.append((time, price))
        while window[0][0] < time - PRICE_MOVE_WINDOW_MS:
            window.popleft()

        change_pct = compute_change_pct(window[0][1], price)
        if change_pct is None or abs(change_pct) < get_price_move_threshold_pct(symbol):
            return None
        cooldown_start_time = self._cooldown_start_times.get(symbol)
        if cooldown_start_time is not None and time - cooldown_start_time < PRICE_MOVE_COOLDOWN_MS:
            return None
        self._cooldown_start_times[symbol] = time
        return PriceMoveEvent(
            key=f"priceMove:{symbol}:{time}",
            time=time,
            type="priceSurge" if change_pct > 0 else "priceDrop",
            symbol=symbol,
            change_pct=float(round(change_pct, 2)),
            price=price,
        )
