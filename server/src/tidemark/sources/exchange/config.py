"""The `[exchange]` table of the sources file."""

from typing import Annotated, Self

from pydantic import Field, field_validator, model_validator

from tidemark.sources.config_model import ConfigModel, HttpUrl

SUPPORTED_EXCHANGE_IDS = ("binance", "binanceusdm", "bybit", "okx")

_WebSocketUrl = Annotated[str, Field(pattern=r"^wss?://[^\s/]+\S*$")]


class VenueConfig(ConfigModel):
    """One market of an exchange, by ccxt id.

    `rest_url` and `websocket_url` replace the scheme and host of every URL that ccxt knows for the
    exchange; the exchange's own paths are appended.
    """

    id: str
    rest_url: HttpUrl | None = None
    websocket_url: _WebSocketUrl | None = None

    @field_validator("id")
    @classmethod
    def _validate_id(cls, exchange_id: str) -> str:
        if exchange_id not in SUPPORTED_EXCHANGE_IDS:
            raise ValueError(
                f"unsupported exchange id {exchange_id!r}; "
                f"supported ids: {', '.join(SUPPORTED_EXCHANGE_IDS)}"
            )
        return exchange_id

    @model_validator(mode="after")
    def _validate_urls(self) -> Self:
        if (self.rest_url is None) != (self.websocket_url is None):
            raise ValueError("rest_url and websocket_url must be set together")
        return self


class ExchangeConfig(ConfigModel):
    name: str = Field(min_length=1)
    credit_url: HttpUrl | None = None
    symbol_limit: int = Field(default=100, ge=1, le=1_000)
    futures: VenueConfig
    spot: VenueConfig | None = None
