"""Decides what the results of one batch of sends do to its rows and devices."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field

from tidemark.alerts.outbox import Delivery
from tidemark.core.clock import HOUR_MS, MINUTE_MS, SECOND_MS
from tidemark.core.retry import Backoff
from tidemark.push.sender import PushOutcome, PushResult

MAX_ATTEMPT_COUNT = 13
"""The attempts span about an hour."""
BACKOFF = Backoff(first_delay_ms=5 * SECOND_MS, max_delay_ms=10 * MINUTE_MS)
_MAX_RETRY_AFTER_MS = HOUR_MS

_RETRIED_OUTCOMES = (PushOutcome.UNAVAILABLE, PushOutcome.MISCONFIGURED, PushOutcome.BAD_TOKEN)

SendAttempt = tuple[Delivery, PushResult]


@dataclass
class BatchResolution:
    finished_ids: list[int] = field(default_factory=list)
    retry_ids_by_due_at: dict[int, list[int]] = field(default_factory=lambda: defaultdict(list))
    invalid_at_by_device_id: dict[int, int] = field(default_factory=dict)
    result_counts: Counter[str] = field(default_factory=Counter)


def resolve_batch(attempts: Sequence[SendAttempt], started_at: int, now: int) -> BatchResolution:
    resolution = BatchResolution()
    # A wrong environment or payload makes every token look bad, so a token counts as bad only
    # if the platform accepted the same alert for another device.
    accepted_alerts = {
        delivery.alert_json for delivery, result in attempts if result.outcome is PushOutcome.SENT
    }
    for delivery, result in attempts:
        resolution.result_counts[result.outcome] += 1
        is_token_invalid = result.outcome is PushOutcome.UNREGISTERED or (
            result.outcome is PushOutcome.BAD_TOKEN and delivery.alert_json in accepted_alerts
        )
        if is_token_invalid:
            invalid_at = result.unregistered_at or started_at
            resolution.invalid_at_by_device_id[delivery.device_id] = invalid_at
        if is_token_invalid or result.outcome not in _RETRIED_OUTCOMES:
            resolution.finished_ids.append(delivery.id)
        elif delivery.failure_count + 1 >= MAX_ATTEMPT_COUNT:
            resolution.finished_ids.append(delivery.id)
            resolution.result_counts["abandoned"] += 1
        else:
            retry_after_ms = min(result.retry_after_ms, _MAX_RETRY_AFTER_MS)
            due_at = now + BACKOFF.compute_delay_ms(delivery.failure_count, retry_after_ms)
            resolution.retry_ids_by_due_at[due_at].append(delivery.id)
    return resolution
