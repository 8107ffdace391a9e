import pytest

from tidemark.core.retry import Backoff, parse_retry_after_ms


def test_delay_doubles_up_to_the_maximum():
    backoff = Backoff(first_delay_ms=15, max_delay_ms=3_600)

    delays_ms = [backoff.compute_delay_ms(failure_count) for failure_count in (0, 1, 2, 500)]

    assert delays_ms == [15, 30, 60, 3_600]


@pytest.mark.parametrize(
    ("header", "expected_ms"),
    [("30", 30_000), ("Thu, 01 Jan 1970 00:01:00 GMT", 60_000), ("later", 0), ("-5", 0)],
)
def test_retry_after_is_read_as_seconds_or_a_date(header, expected_ms):
    assert parse_retry_after_ms(header, now_ms=0) == expected_ms
