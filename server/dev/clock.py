"""A clock that tests can advance, shared by the processes of one development stack."""

import mmap
import struct
from pathlib import Path

from tidemark.core.clock import SystemClock

_OFFSET_FORMAT = struct.Struct("q")


class AdvanceableClock(SystemClock):
    """System time plus an offset that lives in a memory-mapped file."""

    def __init__(self, offset_file: Path) -> None:
        if not offset_file.exists():
            offset_file.write_bytes(_OFFSET_FORMAT.pack(0))
        with offset_file.open("r+b") as file:
            self._memory = mmap.mmap(file.fileno(), _OFFSET_FORMAT.size)

    def get_time_ms(self) -> int:
        return super().get_time_ms() + self._get_offset_ms()

    def advance(self, duration_ms: int) -> None:
        self._memory[:] = _OFFSET_FORMAT.pack(self._get_offset_ms() + duration_ms)

    def _get_offset_ms(self) -> int:
        offset_ms: int = _OFFSET_FORMAT.unpack(self._memory)[0]
        return offset_ms
