"""Binance's request limits: weight counted in clock-aligned windows."""

from dataclasses import dataclass


@dataclass
class WeightWindow:
    limit: int
    duration_ms: int
    used_weight: int = 0
    peak_weight: int = 0
    _window_index: int = 0

    def add_weight(self, weight: int, now: int) -> bool:
        """Count `weight`, as Binance does for a refused request too; return whether it fits."""
        if now // self.duration_ms != self._window_index:
            self._window_index = now // self.duration_ms
            self.used_weight = 0
        self.used_weight += weight
        self.peak_weight = max(self.peak_weight, self.used_weight)
        return self.used_weight <= self.limit

    def get_end_time(self) -> int:
        return (self._window_index + 1) * self.duration_ms


def get_klines_weight(limit: int) -> int:
    if limit < 100:
        return 1
    if limit < 500:
        return 2
    return 5 if limit <= 1_000 else 10
