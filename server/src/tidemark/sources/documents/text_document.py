"""Reads one number from a text or HTML document with a regular expression."""

import re
from decimal import Decimal

from tidemark.sources.documents.errors import SourceError
from tidemark.sources.documents.html_text import extract_text

_TYPOGRAPHIC_HYPHEN = re.compile("[\u2010-\u2013\u2212]")
_DECIMAL = re.compile(r"-?\d{1,15}(\.\d{1,15})?")
_FRACTION = re.compile(r"(?:(\d{1,15})[- ])?(\d{1,3})/([1-9]\d{0,2})")


def parse_number(text: str) -> Decimal:
    """Parse `4`, `4.25`, `1/4` or `4-1/4`."""
    if _DECIMAL.fullmatch(text):
        return Decimal(text)
    if fraction := _FRACTION.fullmatch(text):
        whole, numerator, denominator = map(Decimal, fraction.groups(default="0"))
        return whole + numerator / denominator
    raise SourceError(f"the pattern selected {text!r:.60}, which is not a number")


def read_number(body: bytes, pattern: re.Pattern[str]) -> Decimal:
    """Return the group `value` of the first match in the text.

    The text has no tags or entities, single spaces, and `-` for every kind of hyphen.
    """
    text = extract_text(body.decode(errors="replace"))
    match = pattern.search(_TYPOGRAPHIC_HYPHEN.sub("-", " ".join(text.split())))
    if match is None:
        raise SourceError("the pattern matches nothing in the response")
    return parse_number(match["value"] or "")
