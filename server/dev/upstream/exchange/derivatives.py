"""Open interest, funding and positioning of one contract, as functions of time."""

from decimal import Decimal
from math import exp, tanh

from dev.upstream.exchange.instruments import Instrument
from dev.upstream.exchange.noise import Noise
from tidemark.core.clock import DAY_MS, HOUR_MS, MINUTE_MS

# Period to amplitude in log units. Most 10-minute changes exceed 0.1%, in either direction.
_OPEN_INTEREST_AMPLITUDES = {4 * MINUTE_MS: 0.002, 37 * MINUTE_MS: 0.007, 2 * DAY_MS: 0.05}
_OPEN_INTEREST_PER_DAILY_VOLUME = 0.6


class Derivatives:
    def __init__(self, instrument: Instrument, seed: int) -> None:
        self._instrument = instrument
        self._noise = Noise(seed, f"{instrument.symbol}:derivatives")
        self._overrides: list[tuple[int, Decimal | None]] = []

    def get_open_interest(self, time_ms: int) -> Decimal | None:
        """Return the open interest in base units, or None if it is withheld at `time_ms`."""
        for start, value in reversed(self._overrides):
            if start <= time_ms:
                return value
        instrument = self._instrument
        mean = _OPEN_INTEREST_PER_DAILY_VOLUME * instrument.daily_volume_usd
        drift = sum(
            amplitude * self._noise.interpolate_samples(period, time_ms)
            for period, amplitude in _OPEN_INTEREST_AMPLITUDES.items()
        )
        return Decimal(mean / instrument.reference_price * exp(drift)).quantize(
            instrument.step_size
        )

    def override_open_interest(self, start: int, value: Decimal | None) -> None:
        """Hold the open interest at `value` from `start` on; None withholds it."""
        self._overrides.append((start, value))

    def clear_overrides(self) -> None:
        self._overrides.clear()

    def get_funding_rate(self, time_ms: int) -> float:
        eight_hour_rate = 0.00006 + 0.00009 * self._noise.interpolate_samples(9 * HOUR_MS, time_ms)
        return eight_hour_rate * self._instrument.funding_interval_hours / 8

    def get_next_funding_time(self, time_ms: int) -> int:
        interval_ms = self._instrument.funding_interval_hours * HOUR_MS
        return time_ms - time_ms % interval_ms + interval_ms

    def get_long_account_share(self, time_ms: int) -> float:
        return 0.6 + 0.18 * tanh(self._noise.interpolate_samples(14 * HOUR_MS, time_ms) / 1.5)
