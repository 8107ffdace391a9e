from tests.support.api_server import open_client
from tidemark.api.limits import MAX_BODY_BYTES
from tidemark.core.clock import MINUTE_MS


async def get_statuses_for_two_forwarded_addresses(client):
    return [
        (await client.get("/v1/summary", headers={"X-Forwarded-For": address})).status_code
        for address in ("192.0.2.1", "192.0.2.2")
    ]


async def test_oversized_body_is_refused(client):
    response = await client.post("/v1/alert-matches", content=bytes(MAX_BODY_BYTES + 1))
    assert (response.status_code, response.json()["message"]) == (
        413,
        f"request body exceeds {MAX_BODY_BYTES} bytes",
    )


async def test_request_past_the_rate_limit_is_refused(runtime):
    async with open_client(runtime, requests_per_minute=1) as client:
        await client.get("/v1/summary")
        response = await client.get("/v1/summary")
    assert (response.json()["code"], response.headers["Retry-After"]) == ("rate_limited", "60")


async def test_rate_limit_resets_after_a_minute(runtime, clock):
    async with open_client(runtime, requests_per_minute=1) as client:
        statuses = []
        for elapsed_ms in (0, MINUTE_MS - 1, 1):
            clock.advance(elapsed_ms)
            statuses.append((await client.get("/v1/summary")).status_code)
    assert statuses == [200, 429, 200]


async def test_device_requests_have_their_own_limit(runtime):
    async with open_client(runtime, device_requests_per_minute=1) as client:
        await client.get("/v1/device")
        statuses = [(await client.get(path)).status_code for path in ("/v1/device", "/v1/summary")]
    assert statuses == [429, 200]


async def test_forwarded_address_is_ignored_by_default(runtime):
    async with open_client(runtime, requests_per_minute=1) as client:
        assert await get_statuses_for_two_forwarded_addresses(client) == [200, 429]


async def test_forwarded_address_of_a_trusted_proxy_is_used(runtime):
    async with open_client(runtime, requests_per_minute=1, trusted_proxies=["127.0.0.1"]) as client:
        assert await get_statuses_for_two_forwarded_addresses(client) == [200, 200]


async def test_cors_is_closed_by_default(runtime):
    async with open_client(runtime) as client:
        response = await client.get("/v1/summary", headers={"Origin": "https://example.com"})
    assert "access-control-allow-origin" not in response.headers


async def test_unknown_path_has_the_common_error_shape(client):
    assert (await client.get("/v1/nothing")).json() == {"code": "not_found", "message": "Not Found"}
