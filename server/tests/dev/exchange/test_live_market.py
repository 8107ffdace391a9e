from dev.upstream.exchange import ExchangeOptions, ExchangeSimulator
from dev.upstream.exchange.live_market import LiveMarket
from tidemark.core.clock import SECOND_MS


def run_for_five_minutes(clock, options):
    simulator = ExchangeSimulator(clock, options)
    live_market = LiveMarket(simulator)
    for _ in range(300):
        clock.advance(SECOND_MS)
        live_market.publish_tick()
    return simulator


def test_ambient_events_include_whale_trades_and_liquidations(clock):
    simulator = run_for_five_minutes(clock, ExchangeOptions())
    assert 15 <= len(simulator.sent_whale_trades) <= 30
    assert {liquidation.side for liquidation in simulator.sent_liquidations} == {"long", "short"}


def test_no_whale_trade_or_liquidation_occurs_without_ambient_events(clock):
    simulator = run_for_five_minutes(clock, ExchangeOptions(has_ambient_events=False))
    assert not simulator.sent_whale_trades
    assert not simulator.sent_liquidations
