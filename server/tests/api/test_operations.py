from dataclasses import replace

import httpx
import pytest
from prometheus_client.parser import text_string_to_metric_families

from tests.support.api_server import open_client
from tidemark.api.http import create_http_app
from tidemark.core.celery import CeleryTaskQueue, create_celery
from tidemark.core.redis import create_redis
from tidemark.core.task_queue import QueueName
from tidemark.freshness.lag import save_ingest_lag_ms


async def read_samples(runtime, metric_name):
    async with open_client(runtime, metrics_token="token") as client:
        response = await client.get("/metrics", headers={"Authorization": "Bearer token"})
    return {
        tuple(sample.labels.values()): sample.value
        for family in text_string_to_metric_families(response.text)
        for sample in family.samples
        if sample.name == metric_name
    }


@pytest.fixture
async def client_without_redis(runtime, closed_port):
    redis = create_redis(f"redis://127.0.0.1:{closed_port}", "unused")
    transport = httpx.ASGITransport(create_http_app(replace(runtime, redis=redis)))
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        yield client


async def test_process_is_ready_with_its_services(client):
    assert (await client.get("/readyz")).status_code == 200


async def test_process_is_alive_but_not_ready_without_redis(client_without_redis):
    responses = [await client_without_redis.get(path) for path in ("/healthz", "/readyz")]
    assert [response.status_code for response in responses] == [200, 503]


async def test_metrics_are_not_public_by_default(client):
    assert (
        await client.get("/metrics", headers={"Authorization": "Bearer None"})
    ).status_code == 404


async def test_metrics_refuse_a_wrong_token(runtime):
    async with open_client(runtime, metrics_token="token") as client:
        response = await client.get("/metrics", headers={"Authorization": "Bearer other"})
    assert response.status_code == 404


async def test_queue_depth_counts_enqueued_tasks(runtime):
    with create_celery(runtime.settings, {"example": QueueName.PUSH}) as celery:
        await CeleryTaskQueue(celery).enqueue("example")
    samples = await read_samples(runtime, "tidemark_queue_depth")
    assert samples == {("push",): 1, ("default",): 0, ("fetch",): 0}


async def test_ingest_lag_is_reported_in_seconds(runtime):
    await save_ingest_lag_ms(runtime.redis, 250)
    assert await read_samples(runtime, "tidemark_ingest_lag_seconds") == {(): 0.25}
