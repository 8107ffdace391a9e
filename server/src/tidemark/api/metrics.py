"""Prometheus metrics. Without METRICS_TOKEN the path does not exist."""

import secrets
from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated, cast

from fastapi import APIRouter, Header, HTTPException, Request, Response
from prometheus_client import CONTENT_TYPE_LATEST, generate_latest
from prometheus_client.core import CounterMetricFamily, GaugeMetricFamily, Metric

from tidemark.alerts.delivery import RESULTS_KEY_PARTS
from tidemark.core.celery import build_queue_key
from tidemark.core.clock import SECOND_MS
from tidemark.core.task_queue import QueueName
from tidemark.freshness.lag import get_ingest_lag_ms
from tidemark.freshness.router import list_sources
from tidemark.runtime import Runtime, RuntimeDependency

router = APIRouter(include_in_schema=False)


@dataclass(frozen=True)
class _Snapshot:
    metrics: list[Metric]

    def collect(self) -> list[Metric]:
        return self.metrics


async def _read_source_metrics(runtime: Runtime) -> list[Metric]:
    stale = GaugeMetricFamily("tidemark_source_stale", "1 if a source is behind", labels=["source"])
    age = GaugeMetricFamily(
        "tidemark_source_age_seconds", "Time since a source's last success", labels=["source"]
    )
    for source in (await list_sources(runtime)).items:
        stale.add_metric([source.id], source.is_stale)
        if source.updated_at is not None:
            age_ms = runtime.clock.get_time_ms() - source.updated_at
            age.add_metric([source.id], age_ms / SECOND_MS)
    return [stale, age]


async def _read_ingest_lag(runtime: Runtime) -> Metric:
    lag_ms = await get_ingest_lag_ms(runtime.redis)
    return GaugeMetricFamily(
        "tidemark_ingest_lag_seconds",
        "Delay behind exchange time; absent while no ingest process is active",
        value=None if lag_ms is None else lag_ms / SECOND_MS,
    )


async def _read_queue_depths(runtime: Runtime) -> Metric:
    depths = GaugeMetricFamily("tidemark_queue_depth", "Waiting tasks", labels=["queue"])
    for queue in QueueName:
        key = build_queue_key(runtime.redis.namespace, queue)
        depths.add_metric([queue], await runtime.redis.client.llen(key))
    return depths


async def _read_push_results(runtime: Runtime) -> Metric:
    results = CounterMetricFamily(
        "tidemark_push_results", "Push attempts", labels=["platform", "outcome"]
    )
    key = runtime.redis.build_key(*RESULTS_KEY_PARTS)
    counts = cast(dict[bytes, bytes], await runtime.redis.client.hgetall(key))
    for field, count in counts.items():
        results.add_metric(field.decode().split(":"), int(count))
    return results


@router.get("/metrics")
async def get_metrics(
    request: Request, runtime: RuntimeDependency, authorization: Annotated[str, Header()] = ""
) -> Response:
    token = runtime.settings.metrics_token
    if not token or not secrets.compare_digest(authorization.encode(), f"Bearer {token}".encode()):
        raise HTTPException(HTTPStatus.NOT_FOUND)
    client_count = request.app.state.gateway.client_count
    metrics = [
        *await _read_source_metrics(runtime),
        await _read_ingest_lag(runtime),
        await _read_queue_depths(runtime),
        await _read_push_results(runtime),
        GaugeMetricFamily("tidemark_socket_clients", "Clients of this process", client_count),
    ]
    return Response(generate_latest(_Snapshot(metrics)), media_type=CONTENT_TYPE_LATEST)
