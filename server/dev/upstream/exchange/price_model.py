"""The seeded price process of one instrument, generated top-down from 32-day blocks to seconds."""

from functools import lru_cache
from itertools import pairwise
from math import exp, sqrt

from dev.upstream.exchange.candles import (
    SAMPLES_PER_CANDLE,
    Candle,
    generate_path,
    subdivide_candle,
)
from dev.upstream.exchange.instruments import Instrument
from dev.upstream.exchange.noise import Noise
from tidemark.core.clock import DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS

# The candle duration at each depth. Each one divides the one before it.
DURATIONS_MS = (DAY_MS, 4 * HOUR_MS, HOUR_MS, 15 * MINUTE_MS, MINUTE_MS, SECOND_MS)

_BLOCK_DAY_COUNT = 32
_PARENT_DURATIONS_MS = (_BLOCK_DAY_COUNT * DAY_MS, *DURATIONS_MS[:-1])

# Every price equals its reference price at the start of this block, 2027-01-14.
_REFERENCE_BLOCK_INDEX = 651
_LOG_GROWTH_PER_BLOCK = 0.018
# Period in blocks to amplitude in daily deviations. The sum is stationary, so prices stay
# plausible however far the clock advances.
_TREND_AMPLITUDES = {1: 2.5, 3: 5.0, 7: 8.0, 19: 11.0}
_VOLATILITY_CYCLE_DAYS = 11

_BTC_DAILY_DEVIATION = 0.022
_BTC_MARKET_CAP_USD = 2e12
_DEFAULT_MARKET_CAP_USD = 1e8
_CORRELATIONS = {"BTC": 1.0, "ETH": 0.85}
_DEFAULT_CORRELATION = 0.65


class PriceModel:
    """A pure function of seed, instrument and time; it does not depend on the start time."""

    def __init__(self, instrument: Instrument, seed: int) -> None:
        correlation = _CORRELATIONS.get(instrument.base, _DEFAULT_CORRELATION)
        self._noise = Noise(seed, instrument.symbol, correlation)
        market_cap = instrument.market_cap_usd or _DEFAULT_MARKET_CAP_USD
        self._daily_deviation: float = (
            _BTC_DAILY_DEVIATION * (_BTC_MARKET_CAP_USD / market_cap) ** 0.11
        )
        self._reference_ticks = instrument.reference_price / float(instrument.tick_size)
        self._daily_volume = (
            instrument.daily_volume_usd / instrument.reference_price / float(instrument.step_size)
        )
        self._get_siblings = lru_cache(maxsize=32)(self._generate_siblings)

    def list_candles(self, depth: int, start: int, end: int) -> list[Candle]:
        """Return the candles in [`start`, `end`), both multiples of `DURATIONS_MS[depth]`."""
        duration, parent_duration = DURATIONS_MS[depth], _PARENT_DURATIONS_MS[depth]
        candles: list[Candle] = []
        for parent_time in range(start - start % parent_duration, end, parent_duration):
            first_index = max(0, start - parent_time) // duration
            end_index = (end - parent_time) // duration
            candles += self._get_siblings(depth, parent_time)[first_index:end_index]
        return candles

    def _generate_siblings(self, depth: int, parent_time: int) -> list[Candle]:
        duration, parent_duration = DURATIONS_MS[depth], _PARENT_DURATIONS_MS[depth]
        parent_index = parent_time // parent_duration
        sample_count = SAMPLES_PER_CANDLE * parent_duration // duration
        samples = self._noise.get_samples(duration, parent_index, sample_count)
        if depth == 0:
            return self._generate_days(parent_index, samples)
        (parent,) = self.list_candles(depth - 1, parent_time, parent_time + parent_duration)
        typical_deviation = parent.open * self._daily_deviation * sqrt(duration / DAY_MS)
        return subdivide_candle(parent, duration, typical_deviation, samples)

    def _generate_days(self, block_index: int, samples: list[float]) -> list[Candle]:
        days = range(block_index * _BLOCK_DAY_COUNT, (block_index + 1) * _BLOCK_DAY_COUNT)
        deviations = [
            self._daily_deviation
            * exp(0.1 + 0.3 * self._noise.interpolate_samples(_VOLATILITY_CYCLE_DAYS, day))
            for day in days
        ]
        reference = self._get_trend(_REFERENCE_BLOCK_INDEX)
        path = generate_path(
            self._get_trend(block_index) - reference,
            self._get_trend(block_index + 1) - reference,
            deviations,
            samples,
        )
        candles = []
        for index, (start, end) in enumerate(pairwise(path.prices)):
            padding = max(0, self._daily_deviation - abs(end - start)) / 5
            high = max(start, end) + path.upper_wicks[index] + padding
            low = min(start, end) - path.lower_wicks[index] - padding
            relative_volume = 0.3 + 0.45 * (high - low) / self._daily_deviation
            volume = self._daily_volume * relative_volume * exp(-start / 2)
            open_, high, low, close = map(self._convert_to_ticks, (start, high, low, end))
            candles.append(Candle(days[index] * DAY_MS, open_, high, low, close, round(volume)))
        return candles

    def _get_trend(self, block_index: int) -> float:
        """Return the log price at the start of a block, up to a constant."""
        cycles = sum(
            amplitude * self._noise.interpolate_samples(period, block_index)
            for period, amplitude in _TREND_AMPLITUDES.items()
        )
        growth = _LOG_GROWTH_PER_BLOCK * min(0, block_index - _REFERENCE_BLOCK_INDEX)
        return self._daily_deviation * cycles + growth

    def _convert_to_ticks(self, log_price: float) -> int:
        return max(1, round(self._reference_ticks * exp(log_price)))
