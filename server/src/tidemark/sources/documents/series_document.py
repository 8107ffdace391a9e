"""Reads every vintage of a time series from JSON."""

from datetime import date
from decimal import Decimal
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field, TypeAdapter

from tidemark.sources.documents.json_document import JsonDocument

_MISSING_VALUES = (".", "")


def _convert_missing_value(value: object) -> object:
    return None if value in _MISSING_VALUES else value


class Observation(BaseModel, frozen=True):
    """The value that the series held for `period` from `vintage_date` on."""

    vintage_date: date
    period: date
    value: Annotated[Decimal | None, BeforeValidator(_convert_missing_value)]


_OBSERVATIONS: TypeAdapter[list[Observation]] = TypeAdapter(
    Annotated[list[Observation], Field(min_length=1)]
)


def read_observations(body: bytes, expression: str) -> list[Observation]:
    return JsonDocument(body).select(expression, _OBSERVATIONS)
