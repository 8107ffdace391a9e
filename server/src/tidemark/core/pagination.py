"""Keyset pagination, newest first, ordered by (time, id)."""

import re
from collections.abc import Callable, Sequence
from http import HTTPStatus
from typing import Annotated, NamedTuple, TypeVar

from pydantic import Field

from tidemark.core.errors import ApiError

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

PageSize = Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)]

_CURSOR_PATTERN = re.compile(r"([0-9]{1,15})_([0-9A-Za-z-]{1,64})")

RowT = TypeVar("RowT")


class Cursor(NamedTuple):
    """The position of the last row of the previous page."""

    time: int
    id: str


def parse_cursor(text: str | None) -> Cursor | None:
    if text is None:
        return None
    match = _CURSOR_PATTERN.fullmatch(text)
    if match is None:
        raise ApiError(
            HTTPStatus.BAD_REQUEST, "invalid_cursor", "cursor must be a nextCursor of this list"
        )
    return Cursor(int(match[1]), match[2])


def split_page(
    rows: Sequence[RowT], limit: int, get_cursor: Callable[[RowT], Cursor]
) -> tuple[Sequence[RowT], str | None]:
    """Return the page and its next cursor, given `rows` queried with `limit + 1`."""
    if len(rows) <= limit:
        return rows, None
    cursor = get_cursor(rows[limit - 1])
    return rows[:limit], f"{cursor.time}_{cursor.id}"
