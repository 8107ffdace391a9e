from decimal import ROUND_DOWN, Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.core.clock import DAY_MS, HOUR_MS, SECOND_MS
from tidemark.core.trading import compute_change_pct
from tidemark.events.log import DISPATCH_TASK_NAME, append_events
from tidemark.markets.thresholds import OPEN_INTEREST_WINDOW_MS
from tidemark.runtime import Runtime, TaskDefinition
from tidemark.whales import repository, totals
from tidemark.whales.classification import (
    classify_futures_trade,
    find_open_interest,
    is_sample_expected,
)
from tidemark.whales.models import LiquidationRow, WhaleTradeRow
from tidemark.whales.records import build_whale_trade_event
from tidemark.whales.schemas import WhaleTrade
from tidemark.whales.service import list_trade_samples, publish_whale_trades

FINALIZE_TASK_NAME = "whales.finalize_due_trades"
WHALE_TRADE_RETENTION_MS = 30 * DAY_MS
LIQUIDATION_RETENTION_MS = 7 * DAY_MS

_TOTALS_RETENTION_MS = 25 * HOUR_MS
_FINALIZE_BATCH_SIZE = 200
_DELETE_BATCH_SIZE = 50_000
_SAMPLE_RETRY_DELAY_MS = 4 * SECOND_MS
_OI_DELTA_STEP = Decimal("0.0001")


async def finalize_due_trades(runtime: Runtime) -> None:
    """Give due futures trades their final label, and append the event of each final trade."""
    now_ms = runtime.clock.get_time_ms()
    async with runtime.sessions.begin() as session:
        rows = await repository.claim_due_trades(session, now_ms, _FINALIZE_BATCH_SIZE)
        for row in rows:
            # Without a flush before each query, the updates are sent as one batch.
            with session.no_autoflush:
                await _finalize_trade(session, row, now_ms)
        final_trades = [WhaleTrade.model_validate(row) for row in rows if row.due_at is None]
        classified_trades = [trade for trade in final_trades if trade.market == "futures"]
        await session.flush()
        await totals.recompute_totals(session, WhaleTradeRow, (t.time for t in classified_trades))
        events = map(build_whale_trade_event, final_trades)
        event_count = await append_events(session, events, runtime.clock)
    if classified_trades:
        await publish_whale_trades(runtime, classified_trades)
    if event_count:
        await runtime.task_queue.enqueue(DISPATCH_TASK_NAME)
    if len(rows) == _FINALIZE_BATCH_SIZE:
        await runtime.task_queue.enqueue(FINALIZE_TASK_NAME)


async def _finalize_trade(session: AsyncSession, row: WhaleTradeRow, now_ms: int) -> None:
    """Clear `row.due_at`, or postpone it while an open-interest sample is expected."""
    if row.is_pending:
        samples = await list_trade_samples(session, row)
        if is_sample_expected(samples, row.time, now_ms):
            row.due_at = now_ms + _SAMPLE_RETRY_DELAY_MS
            return
        row.open_interest_before = find_open_interest(samples, row.time - OPEN_INTEREST_WINDOW_MS)
        row.open_interest_after = find_open_interest(samples, row.time + OPEN_INTEREST_WINDOW_MS)
        row.open_interest_samples = [sample.model_dump(mode="json") for sample in samples]
        change_pct = compute_change_pct(row.open_interest_before, row.open_interest_after)
        row.label = classify_futures_trade(row.side, change_pct)
        if change_pct is not None:
            # Truncated, so that a change below the threshold is never stored as reaching it.
            row.oi_delta = float(change_pct.quantize(_OI_DELTA_STEP, ROUND_DOWN))
        row.is_pending = False
    row.due_at = None


async def delete_expired_rows(runtime: Runtime) -> None:
    now_ms = runtime.clock.get_time_ms()
    async with runtime.sessions.begin() as session:
        await repository.delete_oldest_rows(
            session, WhaleTradeRow, now_ms - WHALE_TRADE_RETENTION_MS, _DELETE_BATCH_SIZE
        )
        await repository.delete_oldest_rows(
            session, LiquidationRow, now_ms - LIQUIDATION_RETENTION_MS, _DELETE_BATCH_SIZE
        )
        await totals.delete_totals(session, now_ms - _TOTALS_RETENTION_MS)


TASKS = [
    TaskDefinition(FINALIZE_TASK_NAME, finalize_due_trades, interval_seconds=2),
    TaskDefinition("whales.delete_expired_rows", delete_expired_rows, interval_seconds=600),
]
