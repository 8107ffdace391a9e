"""Base classes and field types of the API's JSON."""

from decimal import Decimal
from typing import Annotated, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, Field, PlainSerializer, WithJsonSchema

# 2200-01-01 UTC: later than any real time, and within the range of `datetime` and BIGINT.
MAX_EPOCH_MS = 7_258_118_400_000

EpochMs = Annotated[int, Field(ge=0, le=MAX_EPOCH_MS)]

# Bases can hold digits and non-Latin letters, such as `0G` or a Chinese name.
Symbol = Annotated[str, Field(min_length=1, max_length=40, pattern=r"^\w+$")]


def format_decimal(value: Decimal) -> str:
    """Return `value` in fixed notation; `str` would write 0.00000071 as 7.1E-7."""
    return format(value, "f")


DecimalString = Annotated[
    Decimal,
    PlainSerializer(format_decimal, return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "format": "decimal"}),
]


def convert_to_camel_case(field_name: str) -> str:
    """Unlike pydantic's `to_camel`, keep a letter after a digit: `change24hPct`."""
    first_word, *other_words = field_name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=convert_to_camel_case,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        frozen=True,
        use_attribute_docstrings=True,
    )


ItemT = TypeVar("ItemT")


class Page(ApiModel, Generic[ItemT]):
    # A parametrised class has no source code from which pydantic could read docstrings.
    model_config = ConfigDict(use_attribute_docstrings=False)

    items: list[ItemT]
    next_cursor: str | None


class ErrorBody(ApiModel):
    code: str
    message: str
