"""Parsing of REST query parameters, with Binance's defaults and error codes."""

from collections.abc import Mapping

from dev.upstream.exchange.simulator import Contract, ExchangeSimulator
from tidemark.core.intervals import Interval, get_open_time, shift_open_time

Query = Mapping[str, str]

_DEFAULT_KLINE_LIMIT = 500
_MAX_KLINE_LIMIT = 1_500
_MAX_TIME_MS = 10**13


class BinanceError(Exception):
    def __init__(self, code: int, message: str, status: int = 400) -> None:
        super().__init__(message)
        self.code = code
        self.status = status


def _parse_integer(query: Query, name: str, default: int, minimum: int, maximum: int) -> int:
    text = query.get(name, str(default))
    if not text.isdecimal() or not minimum <= int(text) <= maximum:
        raise BinanceError(-1130, f"Data sent for parameter '{name}' is not valid.")
    return int(text)


def parse_interval(query: Query, name: str) -> Interval:
    try:
        return Interval(query.get(name, ""))
    except ValueError:
        raise BinanceError(-1120, "Invalid interval.") from None


def parse_kline_limit(query: Query) -> int:
    return _parse_integer(query, "limit", _DEFAULT_KLINE_LIMIT, 1, _MAX_KLINE_LIMIT)


def parse_contract(simulator: ExchangeSimulator, query: Query) -> Contract:
    contract = simulator.contracts.get(query.get("symbol", ""))
    if contract is None:
        raise BinanceError(-1121, "Invalid symbol.")
    if contract.is_delisted:
        raise BinanceError(-1122, "Invalid symbol status.")
    return contract


def parse_time_range(
    query: Query, interval: Interval, limit: int, now: int, first_time: int = 0
) -> tuple[int, int]:
    """Return the inclusive range of the first `limit` periods from `startTime`, else the last."""
    end = min(now, _parse_integer(query, "endTime", now, 0, _MAX_TIME_MS))
    if "startTime" not in query:
        return shift_open_time(interval, get_open_time(interval, end), 1 - limit), end
    start = _parse_integer(query, "startTime", 0, 0, _MAX_TIME_MS)
    previous = get_open_time(interval, max(start, get_open_time(interval, first_time)) - 1)
    return shift_open_time(interval, previous, 1), min(
        end, shift_open_time(interval, previous, limit)
    )


def list_period_times(query: Query, now: int) -> list[int]:
    period = parse_interval(query, "period")
    limit = _parse_integer(query, "limit", 30, 1, 500)
    start, end = parse_time_range(query, period, limit, now)
    times = (shift_open_time(period, start, index) for index in range(limit))
    return [time_ms for time_ms in times if time_ms <= end]
