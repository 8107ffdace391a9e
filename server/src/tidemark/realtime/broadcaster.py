"""The interface through which a feature reaches the chart subscribers of this API process."""

from collections.abc import Set
from typing import Protocol

from tidemark.realtime.schemas import ChartSubscription, Subscription


class Broadcaster(Protocol):
    def get_chart_subscriptions(self) -> Set[ChartSubscription]:
        """Return the charts that have at least one subscriber."""

    async def broadcast(self, subscription: Subscription, packet: bytes) -> None:
        """Send `packet`, a result of `encode_event`, to the subscribers of `subscription`."""
