"""Errors that are reported to a client or to the operator."""

from collections.abc import Iterable, Mapping
from http import HTTPStatus
from typing import Any


class ApiError(Exception):
    """A refused request. The client receives `code` and `message`."""

    def __init__(self, status: HTTPStatus, code: str, message: str) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message


class UnknownSymbolError(ApiError):
    def __init__(self, symbol: str) -> None:
        super().__init__(
            HTTPStatus.NOT_FOUND, "unknown_symbol", f"symbol {symbol!r} is not tracked"
        )


class ConfigurationError(Exception):
    """A wrong setting. The command line prints the message without a traceback."""


def describe_validation_errors(details: Iterable[Mapping[str, Any]]) -> str:
    """Name each invalid field and the cause, without its value, which may be a secret."""
    return "; ".join(f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in details)
