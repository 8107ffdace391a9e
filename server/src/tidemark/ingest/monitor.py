"""Records how fresh each exchange source is, and which periods were missed."""

import asyncio
from collections.abc import Mapping
from dataclasses import dataclass

from tidemark.core.clock import Clock
from tidemark.ingest.writers import SourceGap, SourceSuccess, Writers
from tidemark.markets.thresholds import OPEN_INTEREST_TOLERANCE_MS
from tidemark.sources.exchange.types import StreamKind

_REPORT_INTERVAL_SECONDS = 1
_STREAM_SOURCE_IDS = {
    StreamKind.TICKERS: "prices",
    StreamKind.FUTURES_FILLS: "futuresTrades",
    StreamKind.LIQUIDATIONS: "futuresTrades",
    StreamKind.SPOT_FILLS: "spotTrades",
}


@dataclass
class _OpenGap:
    start_time: int
    interrupted_kinds: set[StreamKind]


class SourceMonitor:
    def __init__(self, clock: Clock, writers: Writers, success_times: Mapping[str, int]) -> None:
        """`success_times` are those of the previous active process: a gap starts at each."""
        self._clock = clock
        self._writers = writers
        self._record_times: dict[str, int] = {}
        self._open_interest_time = success_times.get("openInterest")
        self._open_gaps: dict[str, _OpenGap] = {}
        for kind, source_id in _STREAM_SOURCE_IDS.items():
            if source_id in success_times:
                self.open_gap(kind, success_times[source_id])

    def observe_record(self, source_id: str, time: int) -> None:
        if time > self._record_times.get(source_id, 0):
            self._record_times[source_id] = time

    def observe_open_interest(self, time: int) -> None:
        previous_time = self._open_interest_time or time
        if time - previous_time > 2 * OPEN_INTEREST_TOLERANCE_MS:
            self._report_gap("openInterest", previous_time, time)
        self._open_interest_time = max(previous_time, time)
        self.observe_record("openInterest", time)

    def open_gap(self, kind: StreamKind, start_time: int) -> None:
        if source_id := _STREAM_SOURCE_IDS.get(kind):
            gap = self._open_gaps.setdefault(source_id, _OpenGap(start_time, set()))
            gap.interrupted_kinds.add(kind)

    def close_gap(self, kind: StreamKind) -> None:
        source_id = _STREAM_SOURCE_IDS.get(kind)
        if source_id is None or source_id not in self._open_gaps:
            return
        gap = self._open_gaps[source_id]
        gap.interrupted_kinds.discard(kind)
        if not gap.interrupted_kinds:
            self._report_gap(source_id, gap.start_time, self._clock.get_time_ms())
            del self._open_gaps[source_id]

    def report_status(self) -> None:
        now_ms = self._clock.get_time_ms()
        for source_id, time in self._record_times.items():
            self._writers.successes.put(source_id, SourceSuccess(source_id, min(time, now_ms)))
        for source_id, gap in self._open_gaps.items():
            self._report_gap(source_id, gap.start_time, now_ms)
        if fill_time := self._record_times.get("futuresTrades"):
            self._writers.lag.put(None, max(now_ms - fill_time, 0))

    async def run(self) -> None:
        try:
            while True:
                await asyncio.sleep(_REPORT_INTERVAL_SECONDS)
                self.report_status()
        finally:
            self.report_status()

    def _report_gap(self, source_id: str, start_time: int, end_time: int) -> None:
        if start_time < end_time:
            gap = SourceGap(source_id, start_time, end_time)
            self._writers.gaps.put((source_id, start_time), gap)
