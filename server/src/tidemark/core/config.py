"""Process settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, PositiveInt, ValidationError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from tidemark.core.errors import ConfigurationError


def _split_on_commas(value: str | list[str]) -> list[str]:
    if isinstance(value, list):
        return value
    return [part.strip() for part in value.split(",") if part.strip()]


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(_split_on_commas)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_namespace: str = "tidemark"
    sources_file: Path | None = None
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    cors_origins: CommaSeparated = []
    trusted_proxies: CommaSeparated = []
    metrics_token: str | None = Field(default=None, repr=False)
    requests_per_minute: PositiveInt = 12_000
    device_requests_per_minute: PositiveInt = 1_200


def describe_environment_error(error: ValidationError) -> str:
    """Name each wrong environment variable without its value, which may hold a password."""
    return "; ".join(
        f"{'_'.join(map(str, detail['loc'])).upper()}: {detail['msg']}" for detail in error.errors()
    )


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        raise ConfigurationError(describe_environment_error(error)) from None
