"""Sends to Android phones through Firebase Cloud Messaging's HTTP v1 API."""

import asyncio
from http import HTTPStatus
from urllib.parse import urlencode

import httpx
import jwt
import orjson
from pydantic import BaseModel, Field

from tidemark.core.clock import MINUTE_MS, SECOND_MS, Clock
from tidemark.core.retry import parse_retry_after_ms
from tidemark.push.http2 import Http2Client, parse_json_object
from tidemark.push.sender import TIME_TO_LIVE_SECONDS, PushMessage, PushOutcome, PushResult

# The app creates both notification channels.
ALERT_CHANNEL_ID = "alerts"
SILENT_CHANNEL_ID = "silent"

OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
_ASSERTION_LIFETIME_SECONDS = 3_600
_REFRESH_MARGIN_MS = 5 * MINUTE_MS
_MIN_EXCHANGE_INTERVAL_MS = 5 * SECOND_MS
_DEFAULT_QUOTA_RETRY_MS = MINUTE_MS

_OUTCOMES_BY_ERROR_CODE = {
    "UNREGISTERED": PushOutcome.UNREGISTERED,
    "INVALID_ARGUMENT": PushOutcome.BAD_TOKEN,
}


class ServiceAccount(BaseModel):
    """The fields that FCM needs from a service account's JSON key file."""

    project_id: str
    client_email: str
    private_key_id: str
    private_key: str = Field(repr=False)
    token_uri: str = Field(pattern=r"^https://")


def build_fcm_payload(token: str, message: PushMessage) -> bytes:
    # expo-notifications displays a data-only message from these keys.
    data = {
        "title": message.title,
        "message": message.body,
        "channelId": SILENT_CHANNEL_ID if message.is_silent else ALERT_CHANNEL_ID,
        "tag": message.id,
        "body": orjson.dumps(message.data).decode(),
    }
    android = {"priority": "HIGH", "ttl": f"{TIME_TO_LIVE_SECONDS}s"}
    return orjson.dumps({"message": {"token": token, "data": data, "android": android}})


def classify_fcm_response(response: httpx.Response, now_ms: int) -> PushResult:
    if response.status_code == HTTPStatus.OK:
        return PushResult(PushOutcome.SENT)
    error = parse_json_object(response).get("error", {})
    # An unregistered token and a wrong project both give 404, and differ in the FcmError detail.
    reason = next(
        (detail["errorCode"] for detail in error.get("details", []) if "errorCode" in detail),
        error.get("status", f"HTTP {response.status_code}"),
    )
    retry_after_ms = parse_retry_after_ms(response.headers.get("retry-after", ""), now_ms)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        retry_after_ms = retry_after_ms or _DEFAULT_QUOTA_RETRY_MS
    outcome = _OUTCOMES_BY_ERROR_CODE.get(reason, _classify_failure_status(response))
    return PushResult(outcome, reason, retry_after_ms)


def _classify_failure_status(response: httpx.Response) -> PushOutcome:
    is_temporary = response.is_server_error or response.status_code == HTTPStatus.TOO_MANY_REQUESTS
    return PushOutcome.UNAVAILABLE if is_temporary else PushOutcome.MISCONFIGURED


class FcmSender:
    def __init__(self, url: str, account: ServiceAccount, http: Http2Client, clock: Clock) -> None:
        self._send_url = f"{url}/v1/projects/{account.project_id}/messages:send"
        self._account = account
        self._signing_key = jwt.Key.load(account.private_key, "RS256")
        self._http = http
        self._clock = clock
        self._refresh_lock = asyncio.Lock()
        # The access token, or the failure of the last attempt to get one.
        self._authorization: str | PushResult = ""
        self._exchanged_at = 0
        self._refresh_at = 0

    async def send(self, token: str, message: PushMessage) -> PushResult:
        authorization = await self._get_authorization()
        if isinstance(authorization, PushResult):
            return authorization
        headers = {"authorization": f"Bearer {authorization}", "content-type": "application/json"}
        try:
            response = await self._http.post(
                self._send_url, headers, build_fcm_payload(token, message)
            )
        except httpx.RequestError as error:
            return PushResult(PushOutcome.UNAVAILABLE, type(error).__name__)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self._refresh_at = 0
        return classify_fcm_response(response, self._clock.get_time_ms())

    async def close(self) -> None:
        await self._http.close()

    async def _get_authorization(self) -> str | PushResult:
        async with self._refresh_lock:
            next_exchange_at = max(self._refresh_at, self._exchanged_at + _MIN_EXCHANGE_INTERVAL_MS)
            if self._clock.get_time_ms() >= next_exchange_at:
                self._authorization = await self._exchange_assertion()
                self._exchanged_at = self._clock.get_time_ms()
            return self._authorization

    async def _exchange_assertion(self) -> str | PushResult:
        now = self._clock.get_time_ms()
        form = {"grant_type": OAUTH_GRANT_TYPE, "assertion": self._sign_assertion(now)}
        try:
            response = await self._http.post(
                self._account.token_uri,
                {"content-type": "application/x-www-form-urlencoded"},
                urlencode(form).encode(),
            )
        except httpx.RequestError as error:
            return PushResult(PushOutcome.UNAVAILABLE, type(error).__name__)
        body = parse_json_object(response)
        if "access_token" not in body:
            reason = str(body.get("error", f"HTTP {response.status_code}"))
            return PushResult(_classify_failure_status(response), reason)
        self._refresh_at = now + body["expires_in"] * SECOND_MS - _REFRESH_MARGIN_MS
        return str(body["access_token"])

    def _sign_assertion(self, now: int) -> str:
        account = self._account
        claims = {
            "iss": account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": account.token_uri,
            "iat": now // SECOND_MS,
            "exp": now // SECOND_MS + _ASSERTION_LIFETIME_SECONDS,
        }
        return jwt.encode(claims, self._signing_key, headers={"kid": account.private_key_id})
