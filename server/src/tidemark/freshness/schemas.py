from tidemark.core.schemas import ApiModel, EpochMs
from tidemark.sources.descriptor import SourceKind


class SourceGap(ApiModel):
    """A period whose data was missed and cannot be fetched again."""

    start_time: EpochMs
    end_time: EpochMs


class SourceStatus(ApiModel):
    id: str
    kind: SourceKind
    name: str
    credit_url: str | None
    notice: str | None
    updated_at: EpochMs | None
    """The last successful read; null before the first."""
    is_stale: bool
    gaps: list[SourceGap]
    """Of the last 24 h, newest first."""


class SourceList(ApiModel):
    items: list[SourceStatus]
    """A kind without an item is not configured."""
    next_cursor: None
    is_demo: bool
