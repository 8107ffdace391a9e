"""Sends the queued pushes, at least once each.

A batch's rows stay locked while it is sent and are deleted in the same transaction. After a
crash another worker sends them again under the same ids, which the phone collapses.
"""

import asyncio
import time
from collections import Counter
from collections.abc import Sequence
from functools import lru_cache

import structlog

from tidemark.alerts import devices, outbox
from tidemark.alerts.outbox import DELIVER_TASK_NAME, Delivery
from tidemark.alerts.retry_policy import SendAttempt, resolve_batch
from tidemark.alerts.schemas import Alert
from tidemark.core.clock import SECOND_MS
from tidemark.push.http2 import DEFAULT_TIMEOUT_SECONDS, MAX_CONCURRENT_REQUESTS
from tidemark.push.sender import Platform, PushMessage, PushOutcome, PushResult, PushSender
from tidemark.runtime import WorkerRuntime

logger = structlog.get_logger(__name__)

RESULTS_KEY_PARTS = ("push", "results")
"""A Redis hash that counts sends by `<platform>:<outcome>`."""

BATCH_SIZE = 250
STALL_PAUSE_MS = 30 * SECOND_MS
# While one batch waits for PostgreSQL, the other keeps the platform's connection busy.
_CONCURRENT_BATCH_COUNT = 2
_MAX_RUN_SECONDS = 10
# Just under the senders' timeout, so that a batch starts no send after its first timeouts.
_MAX_BATCH_MS = int(DEFAULT_TIMEOUT_SECONDS * SECOND_MS) - 500


async def deliver_pushes(runtime: WorkerRuntime) -> None:
    async with runtime.sessions() as session:
        platforms = await outbox.list_due_platforms(session, runtime.clock.get_time_ms())
    run = _DeliveryRun(runtime)
    # A failed batch must not cancel the others in the middle of a request.
    results = await asyncio.gather(
        *(run.drain_platform(platform) for platform in platforms * _CONCURRENT_BATCH_COUNT),
        return_exceptions=True,
    )
    for result in results:
        if isinstance(result, BaseException):
            raise result


class _DeliveryRun:
    def __init__(self, runtime: WorkerRuntime) -> None:
        self._runtime = runtime
        self._deadline = time.monotonic() + _MAX_RUN_SECONDS
        self._has_requested_next_run = False

    async def drain_platform(self, platform: Platform) -> None:
        while time.monotonic() < self._deadline and not await self._is_paused(platform):
            if not await self._deliver_batch(platform):
                return

    async def _deliver_batch(self, platform: Platform) -> bool:
        """Return whether a push was due."""
        runtime = self._runtime
        started_at = runtime.clock.get_time_ms()
        async with runtime.sessions.begin() as session:
            deliveries = await outbox.claim_deliveries(session, platform, started_at, BATCH_SIZE)
            if not deliveries:
                return False
            if len(deliveries) == BATCH_SIZE:
                await self._request_next_run()
            attempts = await self._send_batch(platform, deliveries)
            now = runtime.clock.get_time_ms()
            resolution = resolve_batch(attempts, started_at, now)
            await outbox.delete_deliveries(session, resolution.finished_ids)
            await outbox.postpone_deliveries(session, resolution.retry_ids_by_due_at)
        # Deleting a device waits for other workers' batches, so it must hold no batch itself.
        async with runtime.sessions.begin() as session:
            await devices.delete_invalid_devices(session, resolution.invalid_at_by_device_id)

        if now - started_at >= _MAX_BATCH_MS and not resolution.result_counts[PushOutcome.SENT]:
            await self._pause(platform, now + STALL_PAUSE_MS)
        await self._count_results(platform, resolution.result_counts)
        _log_failures(platform, attempts)
        return True

    async def _send_batch(
        self, platform: Platform, deliveries: Sequence[Delivery]
    ) -> list[SendAttempt]:
        """Omit the deliveries that were not started within `_MAX_BATCH_MS`; they stay due."""
        sender = self._runtime.push_senders.get(platform)
        clock = self._runtime.clock
        deadline = clock.get_time_ms() + _MAX_BATCH_MS
        pending = iter(deliveries)
        attempts: list[SendAttempt] = []

        async def send_pending() -> None:
            for delivery in pending:
                attempts.append((delivery, await _send_delivery(sender, delivery)))
                if clock.get_time_ms() >= deadline:
                    return

        await asyncio.gather(*(send_pending() for _ in range(MAX_CONCURRENT_REQUESTS)))
        return attempts

    async def _request_next_run(self) -> None:
        """Enqueue a run for an idle worker, or for the backlog after this run's deadline."""
        if not self._has_requested_next_run:
            self._has_requested_next_run = True
            await self._runtime.task_queue.enqueue(DELIVER_TASK_NAME)

    async def _pause(self, platform: Platform, resume_at: int) -> None:
        """Keep a platform that does not answer from occupying the workers."""
        key = self._build_pause_key(platform)
        await self._runtime.redis.client.set(key, resume_at, px=STALL_PAUSE_MS)

    async def _is_paused(self, platform: Platform) -> bool:
        resume_at = await self._runtime.redis.client.get(self._build_pause_key(platform))
        return int(resume_at or 0) > self._runtime.clock.get_time_ms()

    def _build_pause_key(self, platform: Platform) -> str:
        return self._runtime.redis.build_key("push", "paused-until", platform)

    async def _count_results(self, platform: Platform, result_counts: Counter[str]) -> None:
        redis = self._runtime.redis
        async with redis.client.pipeline() as pipeline:
            for name, count in result_counts.items():
                pipeline.hincrby(redis.build_key(*RESULTS_KEY_PARTS), f"{platform}:{name}", count)
            await pipeline.execute()


async def _send_delivery(sender: PushSender | None, delivery: Delivery) -> PushResult:
    if sender is None:
        return PushResult(PushOutcome.MISCONFIGURED, "no credentials")
    try:
        return await sender.send(delivery.token, _build_message(delivery.alert_json))
    except Exception as error:
        # One send must not roll back its batch. The error's text could hold the token.
        return PushResult(PushOutcome.UNAVAILABLE, type(error).__name__)


@lru_cache(maxsize=BATCH_SIZE)
def _build_message(alert_json: str) -> PushMessage:
    alert = Alert.model_validate_json(alert_json)
    data = alert.model_dump(mode="json")
    return PushMessage(alert.id, alert.title, alert.body, alert.is_silent, data)


def _log_failures(platform: Platform, attempts: Sequence[SendAttempt]) -> None:
    reason_counts = Counter(
        f"{result.outcome}: {result.reason}"
        for _, result in attempts
        if result.outcome not in (PushOutcome.SENT, PushOutcome.UNREGISTERED)
    )
    if reason_counts:
        logger.warning("pushes failed", platform=platform, reason_counts=dict(reason_counts))
