"""The `EventReader` of each process."""

from tidemark.events.reader import EventReader
from tidemark.runtime import Runtime, cache_per_runtime


@cache_per_runtime
def get_event_reader(_: Runtime) -> EventReader:
    return EventReader()
