import asyncio
import json
from dataclasses import replace

import pytest

from dev.push.fcm_server import STATUS_BY_ERROR_CODE, FcmServer
from dev.push.tls_server import serve_http2
from tidemark.core.clock import HOUR_MS, MINUTE_MS
from tidemark.push.fcm import FcmSender
from tidemark.push.http2 import Http2Client
from tidemark.push.sender import PushOutcome, PushResult

TOKEN = "installation:" + "x" * 140


@pytest.fixture
def server(clock):
    return FcmServer(clock)


@pytest.fixture
async def create_sender(exit_stack, server, clock):
    endpoint = await exit_stack.enter_async_context(serve_http2(server.app))
    http = Http2Client(endpoint.create_ssl_context(), timeout_seconds=20)
    exit_stack.push_async_callback(http.close)
    account = server.build_service_account(endpoint.url)
    return lambda **fields: FcmSender(endpoint.url, account.model_copy(update=fields), http, clock)


async def test_push_is_data_only_with_the_id_as_tag(create_sender, server, message):
    result = await create_sender().send(TOKEN, message)

    [accepted] = server.accepted
    assert result == PushResult(PushOutcome.SENT)
    assert json.loads(accepted["data"].pop("body")) == message.data
    assert accepted == {
        "token": TOKEN,
        "data": {
            "title": message.title,
            "message": message.body,
            "channelId": "alerts",
            "tag": message.id,
        },
        "android": {"priority": "HIGH", "ttl": "3600s"},
    }


async def test_silent_push_uses_the_silent_channel(create_sender, server, message):
    await create_sender().send(TOKEN, replace(message, is_silent=True))

    assert server.accepted[0]["data"]["channelId"] == "silent"


async def test_each_documented_error_has_its_outcome(create_sender, server, message):
    sender = create_sender()
    outcomes = {}
    for error_code in STATUS_BY_ERROR_CODE:
        server.error_codes_by_token[TOKEN] = error_code
        result = await sender.send(TOKEN, message)
        outcomes[result.reason] = result.outcome

    assert outcomes == {
        "INVALID_ARGUMENT": PushOutcome.BAD_TOKEN,
        "THIRD_PARTY_AUTH_ERROR": PushOutcome.MISCONFIGURED,
        "SENDER_ID_MISMATCH": PushOutcome.MISCONFIGURED,
        "UNREGISTERED": PushOutcome.UNREGISTERED,
        "QUOTA_EXCEEDED": PushOutcome.UNAVAILABLE,
        "INTERNAL": PushOutcome.UNAVAILABLE,
        "UNAVAILABLE": PushOutcome.UNAVAILABLE,
    }


@pytest.mark.parametrize(
    ("headers", "expected_ms"), [({"Retry-After": "120"}, 2 * MINUTE_MS), ({}, MINUTE_MS)]
)
async def test_quota_error_states_when_to_retry(
    create_sender, server, message, headers, expected_ms
):
    server.error_codes_by_token[TOKEN] = "QUOTA_EXCEEDED"
    server.error_headers = headers

    assert (await create_sender().send(TOKEN, message)).retry_after_ms == expected_ms


async def test_unknown_project_is_not_an_unregistered_token(create_sender, message):
    result = await create_sender(project_id="other").send(TOKEN, message)

    assert result == PushResult(PushOutcome.MISCONFIGURED, "NOT_FOUND")


async def test_concurrent_sends_share_one_access_token(create_sender, server, message):
    sender = create_sender()

    await asyncio.gather(*(sender.send(TOKEN, message) for _ in range(10)))

    assert (server.accepted_count, server.exchange_count) == (10, 1)


async def test_access_token_is_replaced_before_it_expires(create_sender, server, message, clock):
    sender = create_sender()
    await sender.send(TOKEN, message)
    clock.advance(HOUR_MS - MINUTE_MS)
    await sender.send(TOKEN, message)

    assert (server.accepted_count, server.exchange_count) == (2, 2)


async def test_revoked_access_token_is_replaced(create_sender, server, message, clock):
    sender = create_sender()
    await sender.send(TOKEN, message)
    server.expiry_by_access_token.clear()
    refusal = await sender.send(TOKEN, message)
    clock.advance(MINUTE_MS)

    assert refusal == PushResult(PushOutcome.MISCONFIGURED, "UNAUTHENTICATED")
    assert await sender.send(TOKEN, message) == PushResult(PushOutcome.SENT)


async def test_another_signing_key_fails_a_batch_with_one_exchange(
    create_sender, server, message, clock
):
    sender = create_sender(
        private_key=FcmServer(clock).build_service_account("https://a").private_key
    )

    results = await asyncio.gather(*(sender.send(TOKEN, message) for _ in range(10)))

    assert set(results) == {PushResult(PushOutcome.MISCONFIGURED, "invalid_grant")}
    assert server.exchange_count == 1
