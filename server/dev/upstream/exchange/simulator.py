"""The state of the stand-in exchange, and the orders that it publishes."""

from collections import Counter, deque
from dataclasses import dataclass, field
from decimal import ROUND_UP, Decimal

from dev.upstream.control import InvalidRequestError
from dev.upstream.exchange.candles import apportion_total
from dev.upstream.exchange.derivatives import Derivatives
from dev.upstream.exchange.instruments import Instrument, load_instruments
from dev.upstream.exchange.payloads import format_liquidation_event, format_trade_event
from dev.upstream.exchange.price_history import PriceHistory
from dev.upstream.exchange.schemas import LiquidationRequest, OrderRequest, SentOrder, TradeRequest
from dev.upstream.exchange.streams import StreamHub
from dev.upstream.exchange.weights import WeightWindow
from tidemark.core.clock import MINUTE_MS, Clock
from tidemark.core.trading import Market

_MAX_LOGGED_ORDER_COUNT = 200_000


@dataclass(frozen=True)
class ExchangeOptions:
    symbol_count: int = 100
    seed: int = 1
    has_ambient_events: bool = True
    """Whether whale trades and liquidations occur on their own. Small trades always do."""
    weight_limit: int = 2_400


@dataclass
class Contract:
    instrument: Instrument
    history: PriceHistory
    derivatives: Derivatives
    is_delisted: bool = False
    trade_counts: Counter[Market] = field(default_factory=Counter)
    last_order_time: int = 0


def get_whale_threshold(instrument: Instrument) -> int:
    return 1_000_000 if instrument.base in ("BTC", "ETH") else 250_000


class ExchangeSimulator:
    def __init__(self, clock: Clock, options: ExchangeOptions) -> None:
        self.clock = clock
        self.options = options
        self.hub = StreamHub()
        self.contracts = {
            instrument.symbol: Contract(
                instrument,
                PriceHistory(instrument, options.seed),
                Derivatives(instrument, options.seed),
            )
            for instrument in load_instruments(options.symbol_count)
        }
        # Derived from the time so that trade ids keep increasing across a restart.
        self._first_trade_id = clock.get_time_ms() * 100
        self.reset()

    def reset(self) -> None:
        """Clear faults, overrides, statistics and logs. Price moves are history and remain."""
        self.is_down = False
        self.rate_limited_until = 0
        self.refusal_count = 0
        self.request_counts: Counter[str] = Counter()
        self.weight_windows = {
            "futures": WeightWindow(self.options.weight_limit, MINUTE_MS),
            "futuresData": WeightWindow(1_000, 5 * MINUTE_MS),
            "spot": WeightWindow(6_000, MINUTE_MS),
        }
        self.sent_whale_trades: deque[SentOrder] = deque(maxlen=_MAX_LOGGED_ORDER_COUNT)
        self.sent_liquidations: deque[SentOrder] = deque(maxlen=_MAX_LOGGED_ORDER_COUNT)
        self.hub.silenced_kinds.clear()
        for contract in self.contracts.values():
            contract.is_delisted = False
            contract.derivatives.clear_overrides()

    def get_contract(self, symbol: str, market: Market = "futures") -> Contract:
        """Return the contract of the perpetual `symbol`, which must trade on `market`."""
        contract = self.contracts.get(symbol)
        if contract is None or (market == "spot" and contract.instrument.spot_base is None):
            raise InvalidRequestError(f"symbol {symbol!r} is not listed on the {market} market")
        return contract

    def list_active_contracts(self) -> list[Contract]:
        return [contract for contract in self.contracts.values() if not contract.is_delisted]

    def get_last_price(self, symbol: str) -> Decimal:
        contract = self.get_contract(symbol)
        return contract.history.get_price(self.clock.get_time_ms()) * contract.instrument.tick_size

    def get_open_interest(self, symbol: str, time_ms: int) -> Decimal | None:
        """Return the open interest in base units at any time, or None if it is withheld."""
        return self.get_contract(symbol).derivatives.get_open_interest(time_ms)

    def send_trade(self, request: TradeRequest) -> SentOrder:
        """Publish one taker order as `fill_count` fills that share a timestamp and a price."""
        market = request.market
        contract = self.get_contract(request.symbol, market)
        instrument = contract.instrument
        price, quantity, trade_time = self._resolve_order(contract, market, request)
        step_count, remainder = divmod(quantity, instrument.step_size)
        if remainder or step_count < request.fill_count:
            raise InvalidRequestError(
                f"quantity {quantity} does not split into {request.fill_count} fills "
                f"of step size {instrument.step_size}"
            )
        market_symbol = instrument.get_market_symbol(market)
        now = self.clock.get_time_ms()
        for fill_steps in apportion_total(int(step_count), [1] * request.fill_count):
            contract.trade_counts[market] += 1
            trade_id = self._first_trade_id + contract.trade_counts[market]
            fill_quantity = fill_steps * instrument.step_size
            event = format_trade_event(
                market, market_symbol, trade_id, request.side, price, fill_quantity, trade_time, now
            )
            subscriber_count = self.hub.publish_event(
                market, f"{market_symbol.lower()}@aggTrade", event
            )
        order = SentOrder(
            market=market,
            symbol=instrument.symbol,
            side=request.side,
            price=price,
            quantity=quantity,
            notional_usd=float(price * quantity),
            time=trade_time,
            subscriber_count=subscriber_count,
        )
        if order.notional_usd >= get_whale_threshold(instrument):
            self.sent_whale_trades.append(order)
        return order

    def send_liquidation(self, request: LiquidationRequest) -> SentOrder:
        contract = self.get_contract(request.symbol)
        price, quantity, time_ms = self._resolve_order(contract, "futures", request)
        event = format_liquidation_event(
            contract.instrument, request.side, price, quantity, time_ms
        )
        streams = ("!forceOrder@arr", f"{request.symbol.lower()}@forceOrder")
        order = SentOrder(
            market="futures",
            symbol=request.symbol,
            side=request.side,
            price=price,
            quantity=quantity,
            notional_usd=float(price * quantity),
            time=time_ms,
            subscriber_count=sum(self.hub.publish_event("futures", s, event) for s in streams),
        )
        self.sent_liquidations.append(order)
        return order

    def _resolve_order(
        self, contract: Contract, market: Market, request: OrderRequest
    ) -> tuple[Decimal, Decimal, int]:
        """Return the price, quantity and time of `request`, with its defaults applied."""
        instrument = contract.instrument
        now = self.clock.get_time_ms()
        time_ms = request.time
        if time_ms is None:
            # Distinct timestamps keep clients from merging separate orders.
            time_ms = contract.last_order_time = max(now, contract.last_order_time + 1)
        price = request.price or (
            contract.history.get_price(min(time_ms, now))
            * instrument.tick_size
            / instrument.get_unit_scale(market)
        )
        if request.quantity is not None:
            return price, request.quantity, time_ms
        assert request.notional_usd is not None
        quantity = (request.notional_usd / price).quantize(instrument.step_size, ROUND_UP)
        return price, quantity, time_ms
