"""How a configured source is identified and credited."""

from dataclasses import dataclass
from typing import Literal

SourceKind = Literal[
    "prices",
    "futuresTrades",
    "spotTrades",
    "openInterest",
    "marketCaps",
    "fearGreed",
    "dominance",
    "krwRate",
    "calendar",
    "news",
]


@dataclass(frozen=True, slots=True)
class SourceDescriptor:
    id: str
    kind: SourceKind
    name: str
    credit_url: str | None
    max_age_ms: int
    """The source is stale when its last success is older than this."""
    notice: str | None = None
    """Text that the source's terms require to be shown."""
    fallback_ids: frozenset[str] = frozenset()
    """The sources that together can supply all of this source's data."""
