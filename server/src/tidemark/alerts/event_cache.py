"""The `EventReader` of each process."""

from weakref import WeakKeyDictionary

from tidemark.events.reader import EventReader
from tidemark.runtime import Runtime

_READERS: WeakKeyDictionary[Runtime, EventReader] = WeakKeyDictionary()


def get_event_reader(runtime: Runtime) -> EventReader:
    return _READERS.setdefault(runtime, EventReader())
