"""A stand-in for FCM HTTP v1 and its OAuth endpoint that checks assertions and messages."""

import asyncio
import json
import re
from collections import deque
from typing import Any
from urllib.parse import parse_qsl
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from starlette.applications import Starlette
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from dev.push.keys import encode_private_key
from tidemark.core.clock import HOUR_MS, SECOND_MS, Clock
from tidemark.push.fcm import ServiceAccount

STATUS_BY_ERROR_CODE = {
    "INVALID_ARGUMENT": (400, "INVALID_ARGUMENT"),
    "THIRD_PARTY_AUTH_ERROR": (401, "UNAUTHENTICATED"),
    "SENDER_ID_MISMATCH": (403, "PERMISSION_DENIED"),
    "UNREGISTERED": (404, "NOT_FOUND"),
    "QUOTA_EXCEEDED": (429, "RESOURCE_EXHAUSTED"),
    "INTERNAL": (500, "INTERNAL"),
    "UNAVAILABLE": (503, "UNAVAILABLE"),
}
_PROJECT_ID = "tidemark-dev"
_CLIENT_EMAIL = "sender@tidemark-dev.invalid"
_RESERVED_DATA_KEY = re.compile(r"from$|message_type$|google\.|gcm\.")


class FcmServer:
    """Serve `app` with `serve_http2`, and send to it with `build_service_account(url)`."""

    def __init__(self, clock: Clock, delay_seconds: float = 0) -> None:
        self.app = Starlette(
            routes=[
                Route("/token", self._issue_access_token, methods=["POST"]),
                Route("/v1/projects/{project_id}/messages:send", self._send, methods=["POST"]),
            ]
        )
        self.error_codes_by_token: dict[str, str] = {}
        self.error_headers: dict[str, str] = {}
        self.expiry_by_access_token: dict[str, int] = {}
        self.exchange_count = 0
        self.accepted: deque[dict[str, Any]] = deque(maxlen=1_000)
        self.accepted_count = 0
        self.delay_seconds = delay_seconds
        self._clock = clock
        self._private_key = rsa.generate_private_key(public_exponent=65_537, key_size=2_048)

    def build_service_account(self, url: str) -> ServiceAccount:
        return ServiceAccount(
            project_id=_PROJECT_ID,
            client_email=_CLIENT_EMAIL,
            private_key_id="key-1",
            private_key=encode_private_key(self._private_key),
            token_uri=f"{url}/token",
        )

    async def _issue_access_token(self, request: Request) -> Response:
        self.exchange_count += 1
        form = dict(parse_qsl((await request.body()).decode()))
        if form.get("grant_type") != "urn:ietf:params:oauth:grant-type:jwt-bearer":
            return JSONResponse({"error": "unsupported_grant_type"}, 400)
        if not self._is_valid_assertion(form.get("assertion", ""), str(request.url)):
            return JSONResponse({"error": "invalid_grant"}, 400)
        access_token = uuid4().hex
        self.expiry_by_access_token[access_token] = self._clock.get_time_ms() + HOUR_MS
        return JSONResponse({"access_token": access_token, "expires_in": 3_600})

    def _is_valid_assertion(self, assertion: str, token_uri: str) -> bool:
        try:
            claims = jwt.decode(
                assertion,
                jwt.Key.load(self._private_key.public_key(), "RS256"),
                ["RS256"],
                {"require": ["iat", "exp", "scope"], "verify_iat": False, "verify_exp": False},
                audience=token_uri,
                issuer=_CLIENT_EMAIL,
            )
        except jwt.PyJWTError:
            return False
        now = self._clock.get_time_ms() // SECOND_MS
        return bool(
            claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"
            and claims["iat"] <= now < claims["exp"] <= claims["iat"] + 3_600
        )

    async def _send(self, request: Request) -> Response:
        message = (await request.json())["message"]
        await asyncio.sleep(self.delay_seconds)
        access_token = request.headers.get("authorization", "").removeprefix("Bearer ")
        if self.expiry_by_access_token.get(access_token, 0) <= self._clock.get_time_ms():
            return self._build_error(401, "UNAUTHENTICATED")
        if request.path_params["project_id"] != _PROJECT_ID:
            return self._build_error(404, "NOT_FOUND")
        error_code = self.error_codes_by_token.get(message["token"])
        if request.headers.get("content-type") != "application/json" or not _is_valid(message):
            error_code = "INVALID_ARGUMENT"
        if error_code:
            return self._build_error(*STATUS_BY_ERROR_CODE[error_code], error_code)
        self.accepted.append(message)
        self.accepted_count += 1
        return JSONResponse({"name": f"projects/{_PROJECT_ID}/messages/{self.accepted_count}"})

    def _build_error(self, code: int, status: str, error_code: str | None = None) -> Response:
        error: dict[str, object] = {"code": code, "message": "Refused.", "status": status}
        if error_code:
            detail_type = "type.googleapis.com/google.firebase.fcm.v1.FcmError"
            error["details"] = [{"@type": detail_type, "errorCode": error_code}]
        return JSONResponse({"error": error}, code, self.error_headers)


def _is_valid(message: dict[str, Any]) -> bool:
    data, android = message.get("data", {}), message.get("android", {})
    return bool(
        all(isinstance(value, str) for value in data.values())
        and not any(_RESERVED_DATA_KEY.match(key) for key in data)
        and len(json.dumps(data, ensure_ascii=False).encode()) <= 4_096
        and android.get("priority", "NORMAL") in ("NORMAL", "HIGH")
        and re.fullmatch(r"\d+s", android.get("ttl", "0s"))
    )
