"""Trading terms shared by the exchange adapter and the features."""

from decimal import Decimal
from typing import Literal

Market = Literal["spot", "futures"]
TradeSide = Literal["buy", "sell"]
PositionSide = Literal["long", "short"]


def compute_change_pct(before: Decimal | None, after: Decimal | None) -> Decimal | None:
    """Return None if a value is missing or `before` is 0."""
    if not before or after is None:
        return None
    return (after - before) * 100 / before
