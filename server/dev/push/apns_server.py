"""A stand-in for APNs that checks the provider token, the headers and the payload."""

import asyncio
import json
import re
from collections import deque
from dataclasses import dataclass
from functools import cache
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from starlette.applications import Starlette
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from dev.push.keys import encode_private_key
from tidemark.core.clock import SECOND_MS, Clock
from tidemark.push.apns import ApnsCredentials

STATUS_BY_REASON = {
    "BadCollapseId": 400,
    "BadDeviceToken": 400,
    "BadExpirationDate": 400,
    "BadMessageId": 400,
    "BadPriority": 400,
    "BadTopic": 400,
    "DeviceTokenNotForTopic": 400,
    "DuplicateHeaders": 400,
    "IdleTimeout": 400,
    "InvalidPushType": 400,
    "MissingDeviceToken": 400,
    "MissingTopic": 400,
    "PayloadEmpty": 400,
    "TopicDisallowed": 400,
    "BadCertificate": 403,
    "BadCertificateEnvironment": 403,
    "ExpiredProviderToken": 403,
    "Forbidden": 403,
    "InvalidProviderToken": 403,
    "MissingProviderToken": 403,
    "BadPath": 404,
    "MethodNotAllowed": 405,
    "ExpiredToken": 410,
    "Unregistered": 410,
    "PayloadTooLarge": 413,
    "TooManyProviderTokenUpdates": 429,
    "TooManyRequests": 429,
    "InternalServerError": 500,
    "ServiceUnavailable": 503,
    "Shutdown": 503,
}


@dataclass(frozen=True)
class ApnsRequest:
    token: str
    headers: dict[str, str]
    payload: dict[str, Any]


class ApnsServer:
    """Serve `app` with `serve_http2`, and send to it with `credentials`."""

    def __init__(self, clock: Clock, delay_seconds: float = 0) -> None:
        private_key = ec.generate_private_key(ec.SECP256R1())
        self.credentials = ApnsCredentials(
            "TEAM123456", "KEY1234567", "app.tidemark", encode_private_key(private_key)
        )
        self.app = Starlette(routes=[Route("/3/device/{token}", self._send, methods=["POST"])])
        self.reasons_by_token: dict[str, str] = {}
        self.accepted: deque[ApnsRequest] = deque(maxlen=1_000)
        self.accepted_count = 0
        self.delay_seconds = delay_seconds
        self._clock = clock
        self._public_key = jwt.Key.load(private_key.public_key(), "ES256")
        self._get_issue_time = cache(self._verify_provider_token)

    async def _send(self, request: Request) -> Response:
        token, content = request.path_params["token"], await request.body()
        await asyncio.sleep(self.delay_seconds)
        if reason := self._find_violation(request, content) or self.reasons_by_token.get(token):
            status = STATUS_BY_REASON[reason]
            timestamp = {"timestamp": self._clock.get_time_ms()} if status == 410 else {}
            return JSONResponse({"reason": reason, **timestamp}, status)
        self.accepted.append(ApnsRequest(token, dict(request.headers), json.loads(content)))
        self.accepted_count += 1
        return Response()

    def _find_violation(self, request: Request, content: bytes) -> str | None:
        headers = request.headers
        issued_at = self._get_issue_time(headers.get("authorization", "").removeprefix("bearer "))
        if issued_at is None:
            return "InvalidProviderToken"
        violations = {
            "ExpiredProviderToken": self._clock.get_time_ms() // SECOND_MS - issued_at > 3_600,
            "Forbidden": request.scope["http_version"] != "2",
            "BadDeviceToken": not re.fullmatch("[0-9a-fA-F]+", request.path_params["token"]),
            "TopicDisallowed": headers.get("apns-topic") != self.credentials.topic,
            "InvalidPushType": headers.get("apns-push-type") != "alert",
            "BadPriority": headers.get("apns-priority", "10") not in ("1", "5", "10"),
            "BadExpirationDate": not headers.get("apns-expiration", "0").isdecimal(),
            "BadCollapseId": len(headers.get("apns-collapse-id", "")) > 64,
            "PayloadEmpty": not content,
            "PayloadTooLarge": len(content) > 4_096,
        }
        return next((reason for reason, is_violated in violations.items() if is_violated), None)

    def _verify_provider_token(self, provider_token: str) -> int | None:
        """Return the `iat` claim of a valid token."""
        try:
            decoded = jwt.decode_complete(
                provider_token,
                self._public_key,
                ["ES256"],
                {"require": ["iat"], "verify_iat": False},
                issuer=self.credentials.team_id,
            )
        except jwt.PyJWTError:
            return None
        is_known_key = decoded["header"].get("kid") == self.credentials.key_id
        return decoded["payload"]["iat"] if is_known_key else None
