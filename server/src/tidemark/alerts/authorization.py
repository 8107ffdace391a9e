"""Reads the push token, a device's only credential, from the `Authorization` header."""

import re
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tidemark.core.errors import ApiError
from tidemark.push.sender import Platform

_TOKEN_PATTERNS: dict[Platform, re.Pattern[str]] = {
    "ios": re.compile(r"[0-9A-Fa-f]{64,200}"),
    "android": re.compile(r"[0-9A-Za-z_:.-]{32,1024}"),
}
_BEARER_SCHEME = HTTPBearer(scheme_name="pushToken", auto_error=False)


async def get_push_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_BEARER_SCHEME)],
) -> str:
    token = credentials.credentials if credentials else ""
    if not any(pattern.fullmatch(token) for pattern in _TOKEN_PATTERNS.values()):
        raise _build_token_error("Authorization must be `Bearer` and an APNs or FCM token")
    return token


def validate_token_platform(token: str, platform: Platform) -> None:
    if not _TOKEN_PATTERNS[platform].fullmatch(token):
        raise _build_token_error(f"the token is not a push token of platform {platform!r}")


def _build_token_error(message: str) -> ApiError:
    return ApiError(HTTPStatus.UNAUTHORIZED, "invalid_token", message)


PushToken = Annotated[str, Depends(get_push_token)]
