"""Sends the live candle of each subscribed chart to this API process's clients."""

import asyncio
from collections.abc import Sequence

import structlog
from redis.exceptions import RedisError
from sqlalchemy.exc import SQLAlchemyError

from tidemark.charts import on_demand
from tidemark.charts.live_chart import LiveChart
from tidemark.charts.recent_minutes import read_recent_minutes
from tidemark.charts.schemas import CandleUpdate
from tidemark.charts.series import DEFAULT_PAGE_SIZE, SeriesQuery, read_series
from tidemark.charts.spans import Span, get_stored_until
from tidemark.core.intervals import get_open_time
from tidemark.markets import repository as markets
from tidemark.realtime.broadcaster import Broadcaster
from tidemark.realtime.publisher import encode_event
from tidemark.realtime.schemas import ChartSubscription
from tidemark.runtime import Runtime

UPDATE_INTERVAL_SECONDS = 0.5

_MAX_CONCURRENT_LOADS = 2
_MAX_RETRY_DELAY_SECONDS = 8

logger = structlog.get_logger(__name__)


async def run_candle_feed(
    runtime: Runtime, broadcaster: Broadcaster, interval_seconds: float = UPDATE_INTERVAL_SECONDS
) -> None:
    """Run until cancelled. Redis is polled, so its restart needs no resubscription."""
    async with asyncio.TaskGroup() as group:
        feed = _CandleFeed(runtime, broadcaster, group, interval_seconds)
        while True:
            try:
                await feed.update_charts()
            except RedisError as error:
                logger.warning("live candles unavailable", error_type=type(error).__name__)
            await asyncio.sleep(interval_seconds)


class _CandleFeed:
    """Holds, for each subscription, either its chart or the task that loads it."""

    def __init__(
        self,
        runtime: Runtime,
        broadcaster: Broadcaster,
        task_group: asyncio.TaskGroup,
        retry_delay_seconds: float,
    ) -> None:
        self._runtime = runtime
        self._broadcaster = broadcaster
        self._task_group = task_group
        self._retry_delay_seconds = retry_delay_seconds
        self._charts: dict[ChartSubscription, LiveChart] = {}
        self._loads: dict[ChartSubscription, asyncio.Task[None]] = {}
        self._load_semaphore = asyncio.Semaphore(_MAX_CONCURRENT_LOADS)

    async def update_charts(self) -> None:
        stored_until = get_stored_until(self._runtime.clock.get_time_ms())
        self._synchronise_subscriptions(stored_until)
        charts = dict(self._charts)
        if not charts:
            return
        symbols = {subscription.symbol for subscription in charts}
        minutes_by_symbol = await read_recent_minutes(self._runtime.redis, symbols)
        for subscription, chart in charts.items():
            minutes = minutes_by_symbol[subscription.symbol]
            await self._send_updates(subscription, chart.apply_minutes(minutes))
            if chart.has_gap(minutes, stored_until):
                self._start_load(subscription, self._charts.pop(subscription).next_minute_time)

    def _synchronise_subscriptions(self, stored_until: int) -> None:
        subscriptions = self._broadcaster.get_chart_subscriptions()
        for subscription in self._charts.keys() - subscriptions:
            del self._charts[subscription]
        for subscription in self._loads.keys() - subscriptions:
            self._loads.pop(subscription).cancel()
        for subscription in subscriptions - self._charts.keys() - self._loads.keys():
            self._start_load(subscription, stored_until)

    def _start_load(self, subscription: ChartSubscription, resume_time: int) -> None:
        self._loads[subscription] = self._task_group.create_task(
            self._load_until_complete(subscription, resume_time)
        )

    async def _load_until_complete(self, subscription: ChartSubscription, resume_time: int) -> None:
        delay_seconds = self._retry_delay_seconds
        while True:
            try:
                async with self._load_semaphore:
                    chart = await self._load_chart(subscription, resume_time)
                if chart is not None:
                    break
            except (SQLAlchemyError, RedisError) as error:
                logger.warning("live chart was not loaded", error_type=type(error).__name__)
            await asyncio.sleep(delay_seconds)
            delay_seconds = min(delay_seconds * 1.5, _MAX_RETRY_DELAY_SECONDS)
        del self._loads[subscription]
        self._charts[subscription] = chart

    async def _load_chart(
        self, subscription: ChartSubscription, resume_time: int
    ) -> LiveChart | None:
        """Send the candles that closed after `resume_time`. Return None while one is missing."""
        symbol, interval = subscription.symbol, subscription.interval
        stored_until = get_stored_until(self._runtime.clock.get_time_ms())
        unsent_span = Span(
            interval, get_open_time(interval, resume_time), get_open_time(interval, stored_until)
        )
        page_size = min(unsent_span.count_periods(), DEFAULT_PAGE_SIZE)
        query = SeriesQuery(symbol, interval, page_size, stored_until)
        async with self._runtime.sessions() as session:
            instrument = await markets.get_instrument(session, symbol)
            if instrument is None:
                return None
            series = await read_series(session, instrument, query)
        if series is None:
            await on_demand.submit_request(self._runtime, on_demand.build_candle_request(query))
            return None

        candles = series.closed_candles
        unsent_candles = [
            candle
            for candle in candles[max(0, len(candles) - page_size) :]
            if candle.open_time >= unsent_span.start_time
        ]
        earlier_candles = candles[: len(candles) - len(unsent_candles)]
        chart = LiveChart(earlier_candles, series.builder, instrument.price_precision)
        await self._send_updates(subscription, chart.append_closed_candles(unsent_candles))
        return chart

    async def _send_updates(
        self, subscription: ChartSubscription, updates: Sequence[CandleUpdate]
    ) -> None:
        for update in updates:
            await self._broadcaster.broadcast(subscription, encode_event("candle", update))
