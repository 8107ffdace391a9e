"""Trading terms shared by the exchange adapter and the features."""

from typing import Literal

Market = Literal["spot", "futures"]
TradeSide = Literal["buy", "sell"]
PositionSide = Literal["long", "short"]
