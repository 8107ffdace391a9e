"""Sends to iPhones through the Apple Push Notification service."""

import asyncio
import hashlib
from dataclasses import dataclass, field
from http import HTTPStatus

import httpx
import jwt
import orjson

from tidemark.core.clock import MINUTE_MS, SECOND_MS, Clock
from tidemark.core.redis import NamespacedRedis
from tidemark.core.retry import parse_retry_after_ms
from tidemark.push.http2 import Http2Client, parse_json_object
from tidemark.push.sender import TIME_TO_LIVE_SECONDS, PushMessage, PushOutcome, PushResult

# APNs refuses a provider token that is over 60 minutes old or replaced within 20 minutes.
PROVIDER_TOKEN_LIFETIME_MS = 40 * MINUTE_MS

_OUTCOMES_BY_REASON = {
    "BadDeviceToken": PushOutcome.BAD_TOKEN,
    "BadTopic": PushOutcome.MISCONFIGURED,
    "DeviceTokenNotForTopic": PushOutcome.MISCONFIGURED,
    "MissingTopic": PushOutcome.MISCONFIGURED,
    "TopicDisallowed": PushOutcome.MISCONFIGURED,
    "IdleTimeout": PushOutcome.UNAVAILABLE,
}
_OUTCOMES_BY_STATUS: dict[int, PushOutcome] = {
    HTTPStatus.BAD_REQUEST: PushOutcome.REJECTED,
    HTTPStatus.FORBIDDEN: PushOutcome.MISCONFIGURED,
    HTTPStatus.NOT_FOUND: PushOutcome.MISCONFIGURED,
    HTTPStatus.METHOD_NOT_ALLOWED: PushOutcome.MISCONFIGURED,
    HTTPStatus.GONE: PushOutcome.UNREGISTERED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: PushOutcome.REJECTED,
}


@dataclass(frozen=True)
class ApnsCredentials:
    team_id: str
    key_id: str
    topic: str
    private_key_pem: str = field(repr=False)


def build_apns_payload(message: PushMessage) -> bytes:
    presentation = {"interruption-level": "passive"} if message.is_silent else {"sound": "default"}
    aps = {"alert": {"title": message.title, "body": message.body}, **presentation}
    # expo-notifications hands the top-level `body` object to the app as `content.data`.
    return orjson.dumps({"aps": aps, "body": message.data})


def classify_apns_response(response: httpx.Response, now_ms: int) -> PushResult:
    if response.status_code == HTTPStatus.OK:
        return PushResult(PushOutcome.SENT)
    body = parse_json_object(response)
    reason = body.get("reason", f"HTTP {response.status_code}")
    status_outcome = _OUTCOMES_BY_STATUS.get(response.status_code, PushOutcome.UNAVAILABLE)
    return PushResult(
        _OUTCOMES_BY_REASON.get(reason, status_outcome),
        reason,
        parse_retry_after_ms(response.headers.get("retry-after", ""), now_ms),
        unregistered_at=body.get("timestamp"),
    )


class ApnsSender:
    def __init__(
        self,
        url: str,
        credentials: ApnsCredentials,
        http: Http2Client,
        redis: NamespacedRedis,
        clock: Clock,
    ) -> None:
        self._url = url
        self._credentials = credentials
        self._http = http
        self._redis = redis
        self._clock = clock
        self._refresh_lock = asyncio.Lock()
        self._provider_token = ""
        self._refresh_at = 0

    async def send(self, token: str, message: PushMessage) -> PushResult:
        headers = {
            "authorization": f"bearer {await self._get_provider_token()}",
            "apns-topic": self._credentials.topic,
            "apns-push-type": "alert",
            "apns-priority": "5" if message.is_silent else "10",
            "apns-expiration": str(self._clock.get_time_ms() // SECOND_MS + TIME_TO_LIVE_SECONDS),
            "apns-collapse-id": message.id,
        }
        try:
            response = await self._http.post(
                f"{self._url}/3/device/{token}", headers, build_apns_payload(message)
            )
        except httpx.RequestError as error:
            return PushResult(PushOutcome.UNAVAILABLE, type(error).__name__)
        return classify_apns_response(response, self._clock.get_time_ms())

    async def close(self) -> None:
        await self._http.close()

    async def _get_provider_token(self) -> str:
        async with self._refresh_lock:
            if self._clock.get_time_ms() >= self._refresh_at:
                self._provider_token = await self._fetch_shared_provider_token()
                claims = jwt.decode(self._provider_token, options={"verify_signature": False})
                self._refresh_at = claims["iat"] * SECOND_MS + PROVIDER_TOKEN_LIFETIME_MS
            return self._provider_token

    async def _fetch_shared_provider_token(self) -> str:
        """Return the provider token in Redis, after storing a new one if there is none."""
        credentials = self._credentials
        new_token = jwt.encode(
            {"iss": credentials.team_id, "iat": self._clock.get_time_ms() // SECOND_MS},
            jwt.Key.load(credentials.private_key_pem, "ES256"),
            headers={"kid": credentials.key_id},
        )
        # Corrected credentials get another key, and so take effect at once.
        fingerprint = hashlib.sha256(orjson.dumps(credentials)).hexdigest()[:16]
        key = self._redis.build_key("push", "apns-provider-token", fingerprint)
        async with self._redis.client.pipeline() as transaction:
            transaction.set(key, new_token, nx=True, px=PROVIDER_TOKEN_LIFETIME_MS)
            transaction.get(key)
            _, shared_token = await transaction.execute()
        return str(shared_token, "ascii")
