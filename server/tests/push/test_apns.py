import asyncio
from dataclasses import replace

import pytest

from dev.push.apns_server import STATUS_BY_REASON, ApnsServer
from dev.push.tls_server import serve_http2
from tests.support.alerts import build_token
from tidemark.core.clock import MINUTE_MS
from tidemark.push.apns import PROVIDER_TOKEN_LIFETIME_MS, ApnsSender
from tidemark.push.http2 import Http2Client
from tidemark.push.sender import PushOutcome, PushResult

TOKEN = build_token()
REASONS_BY_OUTCOME = {
    PushOutcome.UNREGISTERED: "ExpiredToken Unregistered",
    PushOutcome.BAD_TOKEN: "BadDeviceToken",
    PushOutcome.REJECTED: (
        "BadCollapseId BadExpirationDate BadMessageId BadPriority DuplicateHeaders "
        "InvalidPushType MissingDeviceToken PayloadEmpty PayloadTooLarge"
    ),
    PushOutcome.UNAVAILABLE: (
        "IdleTimeout TooManyProviderTokenUpdates TooManyRequests InternalServerError "
        "ServiceUnavailable Shutdown"
    ),
    PushOutcome.MISCONFIGURED: (
        "BadTopic DeviceTokenNotForTopic MissingTopic TopicDisallowed BadCertificate "
        "BadCertificateEnvironment ExpiredProviderToken Forbidden InvalidProviderToken "
        "MissingProviderToken BadPath MethodNotAllowed"
    ),
}


@pytest.fixture
def server(clock):
    return ApnsServer(clock)


@pytest.fixture
def create_sender(exit_stack, server, redis, clock):
    async def connect(credentials=server.credentials, timeout_seconds=20, **server_options):
        endpoint = await exit_stack.enter_async_context(serve_http2(server.app, **server_options))
        http = Http2Client(endpoint.create_ssl_context(), timeout_seconds)
        exit_stack.push_async_callback(http.close)
        return ApnsSender(endpoint.url, credentials, http, redis, clock)

    return connect


def list_provider_tokens(server):
    return {request.headers["authorization"] for request in server.accepted}


async def test_push_carries_the_alert_its_id_and_its_expiry(create_sender, server, message, clock):
    result = await (await create_sender()).send(TOKEN, message)

    [request] = server.accepted
    assert result == PushResult(PushOutcome.SENT)
    assert request.token == TOKEN
    assert request.payload == {
        "aps": {"alert": {"title": message.title, "body": message.body}, "sound": "default"},
        "body": message.data,
    }
    assert request.headers["apns-collapse-id"] == message.id
    assert request.headers["apns-priority"] == "10"
    assert int(request.headers["apns-expiration"]) == clock.get_time_ms() // 1_000 + 3_600


async def test_silent_push_is_passive_and_has_no_sound(create_sender, server, message):
    await (await create_sender()).send(TOKEN, replace(message, is_silent=True))

    aps = server.accepted[0].payload["aps"]
    assert aps["interruption-level"] == "passive"
    assert "sound" not in aps


async def test_each_documented_error_has_its_outcome(create_sender, server, message):
    sender = await create_sender()
    outcomes = {}
    for reason in STATUS_BY_REASON:
        server.reasons_by_token[TOKEN] = reason
        result = await sender.send(TOKEN, message)
        outcomes[result.reason] = result.outcome

    assert outcomes == {
        reason: outcome
        for outcome, reasons in REASONS_BY_OUTCOME.items()
        for reason in reasons.split()
    }


async def test_unregistered_result_has_the_platforms_time(create_sender, server, message, clock):
    server.reasons_by_token[TOKEN] = "Unregistered"

    result = await (await create_sender()).send(TOKEN, message)

    assert result.unregistered_at == clock.get_time_ms()


async def test_another_signing_key_is_an_operator_error(create_sender, message, clock):
    sender = await create_sender(ApnsServer(clock).credentials)

    result = await sender.send(TOKEN, message)

    assert result == PushResult(PushOutcome.MISCONFIGURED, "InvalidProviderToken")


async def test_workers_share_one_provider_token(create_sender, server, message, clock):
    await (await create_sender()).send(TOKEN, message)
    clock.advance(20 * MINUTE_MS)
    await (await create_sender()).send(TOKEN, message)

    assert server.accepted_count == 2
    assert len(list_provider_tokens(server)) == 1


async def test_provider_token_is_replaced_after_its_lifetime(
    create_sender, server, message, clock, redis
):
    sender = await create_sender()
    await sender.send(TOKEN, message)
    [key] = await redis.client.keys(redis.build_key("*"))
    assert 0 < await redis.client.pttl(key) <= PROVIDER_TOKEN_LIFETIME_MS
    await redis.client.delete(key)
    clock.advance(PROVIDER_TOKEN_LIFETIME_MS)
    await sender.send(TOKEN, message)

    assert len(list_provider_tokens(server)) == 2


async def test_sends_in_flight_survive_goaway(create_sender, message):
    sender = await create_sender(max_requests_per_connection=80)

    results = await asyncio.gather(*(sender.send(TOKEN, message) for _ in range(100)))

    assert set(results) == {PushResult(PushOutcome.SENT)}


async def test_timeout_is_temporary(create_sender, server, message):
    server.delay_seconds = 60
    sender = await create_sender(timeout_seconds=0.2)

    result = await sender.send(TOKEN, message)

    assert result.outcome is PushOutcome.UNAVAILABLE
    assert result.reason.endswith("Timeout")


async def test_untrusted_certificate_gets_no_request(exit_stack, server, message, redis, clock):
    endpoint = await exit_stack.enter_async_context(serve_http2(server.app))
    sender = ApnsSender(endpoint.url, server.credentials, Http2Client(), redis, clock)
    exit_stack.push_async_callback(sender.close)

    assert await sender.send(TOKEN, message) == PushResult(PushOutcome.UNAVAILABLE, "ConnectError")
