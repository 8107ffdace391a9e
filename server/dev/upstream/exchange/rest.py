"""Binance's public REST endpoints, with request weights and error bodies."""

import math
from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

import orjson
from aiohttp import web

from dev.upstream.exchange import payloads
from dev.upstream.exchange.queries import (
    BinanceError,
    Query,
    list_period_times,
    parse_contract,
    parse_interval,
    parse_kline_limit,
    parse_time_range,
)
from dev.upstream.exchange.simulator import Contract, ExchangeSimulator
from dev.upstream.exchange.weights import get_klines_weight
from tidemark.core.clock import SECOND_MS
from tidemark.core.intervals import shift_open_time


def _get_server_time(simulator: ExchangeSimulator, query: Query, now: int) -> object:
    return {"serverTime": now}


def _format_exchange_info(symbols: list[payloads.Payload], limit: int, now: int) -> object:
    rate_limit = {"rateLimitType": "REQUEST_WEIGHT", "interval": "MINUTE", "intervalNum": 1}
    return {
        "timezone": "UTC",
        "serverTime": now,
        "rateLimits": [{**rate_limit, "limit": limit}],
        "exchangeFilters": [],
        "symbols": symbols,
    }


def _get_futures_info(simulator: ExchangeSimulator, query: Query, now: int) -> object:
    symbols = [
        payloads.format_futures_symbol(contract.instrument, contract.is_delisted)
        for contract in simulator.contracts.values()
    ]
    return _format_exchange_info(symbols, simulator.weight_windows["futures"].limit, now)


def _get_spot_info(simulator: ExchangeSimulator, query: Query, now: int) -> object:
    symbols = [
        payloads.format_spot_symbol(contract.instrument, contract.is_delisted)
        for contract in simulator.contracts.values()
        if contract.instrument.spot_base
    ]
    return _format_exchange_info(symbols, simulator.weight_windows["spot"].limit, now)


def _get_klines(simulator: ExchangeSimulator, query: Query, now: int) -> object:
    contract = parse_contract(simulator, query)
    interval = parse_interval(query, "interval")
    start, end = parse_time_range(
        query, interval, parse_kline_limit(query), now, contract.instrument.listing_time
    )
    return [
        payloads.format_kline_row(
            contract.instrument, candle, shift_open_time(interval, candle.open_time, 1) - 1
        )
        for candle in contract.history.list_candles(interval, start, end, now)
    ]


def _format_one_or_all(
    format_contract: Callable[[Contract, int], object],
    simulator: ExchangeSimulator,
    query: Query,
    now: int,
) -> object:
    if "symbol" in query:
        return format_contract(parse_contract(simulator, query), now)
    return [format_contract(contract, now) for contract in simulator.list_active_contracts()]


def _format_ticker(contract: Contract, now: int) -> object:
    return payloads.format_ticker(contract.instrument, contract.history.get_rolling_day(now), now)


def _format_premium_index(contract: Contract, now: int) -> object:
    price = f"{contract.history.get_price(now) * contract.instrument.tick_size:f}"
    return {
        "symbol": contract.instrument.symbol,
        "markPrice": price,
        "indexPrice": price,
        "estimatedSettlePrice": price,
        "lastFundingRate": f"{contract.derivatives.get_funding_rate(now):.8f}",
        "interestRate": "0.00010000",
        "nextFundingTime": contract.derivatives.get_next_funding_time(now),
        "time": now,
    }


def _get_funding_info(simulator: ExchangeSimulator, query: Query, now: int) -> object:
    return [
        {
            "symbol": contract.instrument.symbol,
            "adjustedFundingRateCap": "0.02000000",
            "adjustedFundingRateFloor": "-0.02000000",
            "fundingIntervalHours": contract.instrument.funding_interval_hours,
            "disclaimer": False,
        }
        for contract in simulator.list_active_contracts()
    ]


def _get_open_interest(simulator: ExchangeSimulator, query: Query, now: int) -> object:
    contract = parse_contract(simulator, query)
    value = contract.derivatives.get_open_interest(now)
    if value is None:
        raise BinanceError(-4108, "Symbol is on delivering or delivered or settling or closed.")
    return {"symbol": contract.instrument.symbol, "openInterest": f"{value:f}", "time": now}


def _get_open_interest_history(simulator: ExchangeSimulator, query: Query, now: int) -> object:
    contract = parse_contract(simulator, query)
    tick_size = contract.instrument.tick_size
    return [
        {
            "symbol": contract.instrument.symbol,
            "sumOpenInterest": f"{value:.8f}",
            "sumOpenInterestValue": f"{value * contract.history.get_price(time) * tick_size:.8f}",
            "timestamp": time,
        }
        for time in list_period_times(query, now)
        if (value := contract.derivatives.get_open_interest(time)) is not None
    ]


def _get_long_short_ratios(simulator: ExchangeSimulator, query: Query, now: int) -> object:
    contract = parse_contract(simulator, query)
    times = list_period_times(query, now)
    return [
        {
            "symbol": contract.instrument.symbol,
            "longAccount": f"{share:.4f}",
            "longShortRatio": f"{share / (1 - share):.4f}",
            "shortAccount": f"{1 - share:.4f}",
            "timestamp": time,
        }
        for time, share in zip(
            times, map(contract.derivatives.get_long_account_share, times), strict=True
        )
    ]


@dataclass(frozen=True)
class _Endpoint:
    get_body: Callable[[ExchangeSimulator, Query, int], object]
    get_weight: Callable[[Query], int] = lambda _: 1
    window_name: str = "futures"


_ENDPOINTS = {
    "/fapi/v1/time": _Endpoint(_get_server_time),
    "/fapi/v1/exchangeInfo": _Endpoint(_get_futures_info),
    "/fapi/v1/klines": _Endpoint(
        _get_klines, lambda query: get_klines_weight(parse_kline_limit(query))
    ),
    "/fapi/v1/ticker/24hr": _Endpoint(
        partial(_format_one_or_all, _format_ticker), lambda query: 1 if "symbol" in query else 40
    ),
    "/fapi/v1/premiumIndex": _Endpoint(
        partial(_format_one_or_all, _format_premium_index),
        lambda query: 1 if "symbol" in query else 10,
    ),
    "/fapi/v1/fundingInfo": _Endpoint(_get_funding_info),
    "/fapi/v1/openInterest": _Endpoint(_get_open_interest),
    "/futures/data/openInterestHist": _Endpoint(
        _get_open_interest_history, window_name="futuresData"
    ),
    "/futures/data/globalLongShortAccountRatio": _Endpoint(
        _get_long_short_ratios, window_name="futuresData"
    ),
    "/api/v3/exchangeInfo": _Endpoint(_get_spot_info, lambda _: 20, "spot"),
}


async def _serve_endpoint(
    simulator: ExchangeSimulator, endpoint: _Endpoint, request: web.Request
) -> web.Response:
    if simulator.is_down:
        raise web.HTTPServiceUnavailable
    now = simulator.clock.get_time_ms()
    window = simulator.weight_windows[endpoint.window_name]
    simulator.request_counts[request.path] += 1
    response = web.Response(content_type="application/json")
    try:
        is_within_limit = window.add_weight(endpoint.get_weight(request.query), now)
        retry_time = max(
            simulator.rate_limited_until, 0 if is_within_limit else window.get_end_time()
        )
        if now < retry_time:
            simulator.refusal_count += 1
            response.headers["Retry-After"] = str(math.ceil((retry_time - now) / SECOND_MS))
            raise BinanceError(-1003, "Too many requests.", status=429)
        response.body = orjson.dumps(endpoint.get_body(simulator, request.query, now))
    except BinanceError as error:
        response.set_status(error.status)
        response.body = orjson.dumps({"code": error.code, "msg": str(error)})
    if endpoint.window_name != "futuresData":
        response.headers["X-MBX-USED-WEIGHT-1M"] = str(window.used_weight)
    return response


def create_rest_routes(simulator: ExchangeSimulator) -> list[web.RouteDef]:
    return [
        web.get(path, partial(_serve_endpoint, simulator, endpoint))
        for path, endpoint in _ENDPOINTS.items()
    ]
