import asyncio
import logging

import pytest
from sqlalchemy import text
from structlog.testing import capture_logs

from tests.support.alerts import build_headers, build_indicator_alert, build_settings, build_token
from tidemark.alerts.devices import TEST_INTERVAL_MS
from tidemark.alerts.dispatch import dispatch_alerts
from tidemark.core.clock import HOUR_MS, MINUTE_MS
from tidemark.tables import metadata

TOKEN = build_token()
HEADERS = build_headers(TOKEN)
TEST_PATH = "/v1/device/test-notification"


def build_body(platform="ios", **settings):
    return {"platform": platform, "settings": build_settings().model_dump() | settings}


async def dump_tables(runtime):
    async with runtime.sessions() as session:
        return {
            name: list(await session.scalars(text(f'SELECT entry::text FROM "{name}" AS entry')))
            for name in metadata.tables
        }


async def dump_redis(redis):
    readers = {b"string": redis.client.get, b"hash": redis.client.hgetall}
    return {
        key: await readers[await redis.client.type(key)](key)
        for key in await redis.client.keys(redis.build_key("*"))
    }


async def test_record_shows_what_was_registered(driver, client, clock):
    settings = build_settings(indicator_alerts=[build_indicator_alert("cpi", [0, 15])])
    await driver.save_device(TOKEN, settings)

    assert (await client.get("/v1/device", headers=HEADERS)).json() == {
        "platform": "ios",
        "settings": settings.model_dump(),
        "registeredAt": clock.get_time_ms(),
        "testedAt": None,
        "updatedAt": clock.get_time_ms(),
    }


async def test_update_replaces_the_settings(driver, clock):
    registered = await driver.save_device(TOKEN)
    clock.advance(MINUTE_MS)

    record = await driver.save_device(TOKEN, build_settings(language="ko"), method="PUT")

    assert record["settings"]["language"] == "ko"
    assert record["updatedAt"] == clock.get_time_ms()
    assert record["registeredAt"] == registered["registeredAt"]


@pytest.mark.parametrize("method", ["POST", "PUT"])
async def test_unchanged_settings_keep_their_time(driver, clock, method):
    registered = await driver.save_device(TOKEN)
    clock.advance(MINUTE_MS)

    assert (await driver.save_device(TOKEN, method=method))["updatedAt"] == registered["updatedAt"]


async def test_concurrent_registrations_leave_one_record(driver, runtime):
    await asyncio.gather(
        *(driver.save_device(TOKEN, build_settings(min_notional_usd=amount)) for amount in range(5))
    )

    tables = await dump_tables(runtime)
    assert len(tables["devices"]) == len(tables["alert_subscriptions"]) == 1


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/v1/device"), ("PUT", "/v1/device"), ("POST", TEST_PATH)]
)
async def test_only_registration_creates_a_record(client, driver, method, path):
    await driver.save_device(build_token(2))

    response = await client.request(method, path, json=build_body(), headers=HEADERS)

    assert (response.status_code, response.json()["code"]) == (404, "unknown_device")
    assert not await driver.has_device(TOKEN)


async def test_deleting_an_unknown_device_succeeds(client):
    assert (await client.delete("/v1/device", headers=HEADERS)).status_code == 204


async def test_malformed_authorization_is_refused(client):
    tokens = ["short", "a" * 1_025, "a" * 40 + "/../x", "z" * 64]
    for headers in [{}, {"Authorization": f"Basic {TOKEN}"}, *map(build_headers, tokens)]:
        response = await client.post("/v1/device", json=build_body(), headers=headers)

        assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


async def test_fcm_token_is_accepted_for_android(driver):
    record = await driver.save_device("dQw4_9-x:APA91b" + "Z" * 140, platform="android")

    assert record["platform"] == "android"


@pytest.mark.parametrize(
    "fields",
    [
        {"timeZone": "Mars/Olympus"},
        {"timeZone": "../zoneinfo/UTC"},
        {"symbols": ["BTCUSDT", "BTCUSDT"]},
        {"indicatorAlerts": [build_indicator_alert("cpi"), build_indicator_alert("cpi")]},
        {"indicatorAlerts": [build_indicator_alert("cpi", [15, 15])]},
        {"indicatorAlerts": [build_indicator_alert("cpi", [30])]},
    ],
)
async def test_invalid_settings_are_refused_and_change_nothing(driver, client, fields):
    record = await driver.save_device(TOKEN)

    response = await client.put("/v1/device", json=build_body(**fields), headers=HEADERS)

    assert response.status_code == 422
    assert (await client.get("/v1/device", headers=HEADERS)).json() == record


async def test_test_notification_reaches_only_its_device(driver, client, sender):
    await driver.save_device(TOKEN, build_settings(language="ko"))
    await driver.save_device(build_token(2))

    await client.post(TEST_PATH, headers=HEADERS)
    await driver.run_tasks()

    [(token, alert)] = sender.sent
    assert (token, alert["type"], alert["title"]) == (TOKEN, "test", "테스트 알림")


async def test_test_notifications_are_limited_per_device(driver, client, clock):
    await driver.save_device(TOKEN)
    statuses = []
    for duration_ms in (0, TEST_INTERVAL_MS - 1, 1):
        clock.advance(duration_ms)
        statuses.append((await client.post(TEST_PATH, headers=HEADERS)).status_code)

    assert statuses == [202, 429, 202]


async def test_deletion_cancels_queued_pushes(driver, client, runtime, sender):
    await driver.save_device(TOKEN)
    await driver.append_event()
    await dispatch_alerts(runtime)

    await client.delete("/v1/device", headers=HEADERS)
    await driver.run_tasks()

    assert sender.attempted_tokens == []


async def test_deletion_leaves_no_trace_of_the_token(
    driver, client, runtime, sender, clock, caplog
):
    caplog.set_level(logging.DEBUG)
    with capture_logs() as log_entries:
        await driver.save_device(TOKEN)
        await driver.append_event()
        await driver.run_tasks()
        sender.results[TOKEN] = ConnectionError(f"POST /3/device/{TOKEN} failed")
        await driver.save_device(TOKEN, build_settings(language="ko"), method="PUT")
        await client.post(TEST_PATH, headers=HEADERS)
        clock.advance(HOUR_MS)
        await driver.run_tasks()
        tables_before = await dump_tables(runtime)
        await client.delete("/v1/device", headers=HEADERS)

    tables, redis_values = await dump_tables(runtime), await dump_redis(runtime.redis)
    assert TOKEN in str(tables_before)
    assert all([tables_before["push_deliveries"], redis_values, log_entries])
    assert tables["devices"] == tables["alert_subscriptions"] == tables["push_deliveries"] == []
    traces = (tables, redis_values, runtime.task_queue.requests, log_entries, caplog.text)
    assert TOKEN not in str(traces)
