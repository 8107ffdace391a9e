"""Seeded normal variates with random access: the same key always gives the same values."""

import math
import random
import zlib

_OFFSET_COUNT = 65_521
_MAX_SAMPLE_COUNT = 256

# Slicing a table is several times faster than seeding a generator for each key.
_table_generator = random.Random(0)
_NORMAL_TABLE = [_table_generator.gauss() for _ in range(_OFFSET_COUNT + _MAX_SAMPLE_COUNT)]


class Noise:
    """Standard normal variates with the given `correlation` to a factor common to one `seed`."""

    def __init__(self, seed: int, name: str, correlation: float = 0.0) -> None:
        self._seed = seed
        self._name_hash = zlib.crc32(name.encode())
        self._common_weight = correlation
        self._own_weight = math.sqrt(1 - correlation**2)

    def get_samples(self, channel: int, index: int, sample_count: int) -> list[float]:
        # Unlike the hash of a string, the hash of a tuple of integers is equal in every process.
        common_offset = hash((index, channel, self._seed)) % _OFFSET_COUNT
        own_offset = hash((index, channel, self._seed, self._name_hash)) % _OFFSET_COUNT
        common_weight, own_weight = self._common_weight, self._own_weight
        return [
            common_weight * common + own_weight * own
            for common, own in zip(
                _NORMAL_TABLE[common_offset : common_offset + sample_count],
                _NORMAL_TABLE[own_offset : own_offset + sample_count],
                strict=True,
            )
        ]

    def interpolate_samples(self, period: int, position: int) -> float:
        """Return a continuous function of `position` with one independent sample per `period`."""
        index, remainder = divmod(position, period)
        (start,) = self.get_samples(period, index, 1)
        (end,) = self.get_samples(period, index + 1, 1)
        return start + (end - start) * remainder / period
