"""The `[calendar]` table of the sources file."""

from tidemark.sources.descriptor import SourceDescriptor
from tidemark.sources.documents.config import ConfigModel


class CalendarSources(ConfigModel):
    def list_descriptors(self) -> list[SourceDescriptor]:
        return []
