"""When to repeat a failed request."""

from dataclasses import dataclass
from email.utils import parsedate_to_datetime

from tidemark.core.clock import DAY_MS, SECOND_MS


@dataclass(frozen=True, slots=True)
class Backoff:
    """A delay that doubles after each consecutive failure."""

    first_delay_ms: int
    max_delay_ms: int

    def compute_delay_ms(self, previous_failure_count: int, retry_after_ms: int = 0) -> int:
        backoff_ms = min(self.first_delay_ms << previous_failure_count, self.max_delay_ms)
        return max(backoff_ms, retry_after_ms)


def parse_retry_after_ms(header: str, now_ms: int) -> int:
    """Read a `Retry-After` header, in seconds or as a date: at most one day, and 0 if invalid."""
    try:
        if header.isdecimal():
            delay_ms = int(header) * SECOND_MS
        else:
            delay_ms = int(parsedate_to_datetime(header).timestamp() * SECOND_MS) - now_ms
    except ValueError:
        return 0
    return min(max(delay_ms, 0), DAY_MS)
