"""Reads typed values from a JSON document with JMESPath expressions."""

import json
from typing import Any, TypeVar

import jmespath
from jmespath.exceptions import JMESPathError
from pydantic import TypeAdapter, ValidationError

from tidemark.sources.documents.errors import SourceError

ValueT = TypeVar("ValueT")


class JsonDocument:
    def __init__(self, body: bytes) -> None:
        try:
            self._root: Any = json.loads(body)
        except (ValueError, RecursionError) as error:
            raise SourceError(f"response is not JSON: {error}") from None

    def select(self, expression: str, adapter: TypeAdapter[ValueT]) -> ValueT:
        """Return the result of `expression`, validated by `adapter`, or raise SourceError."""
        try:
            return adapter.validate_python(jmespath.search(expression, self._root))
        except JMESPathError as error:
            raise SourceError(f"expression {expression!r} failed: {error}") from None
        except ValidationError as error:
            detail = error.errors()[0]
            location = "".join(f"[{part!r}]" for part in detail["loc"])
            raise SourceError(
                f"expression {expression!r}{location} selected {detail['input']!r:.60}: "
                f"{detail['msg']}"
            ) from None
