"""Builds the senders for which the operator's environment variables hold credentials."""

from pathlib import Path
from typing import Annotated

import jwt
from pydantic import Field, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from tidemark.core.clock import Clock
from tidemark.core.config import describe_environment_error
from tidemark.core.errors import ConfigurationError, describe_validation_errors
from tidemark.core.redis import NamespacedRedis
from tidemark.push.apns import ApnsCredentials, ApnsSender
from tidemark.push.fcm import FcmSender, ServiceAccount
from tidemark.push.http2 import Http2Client
from tidemark.push.sender import Platform, PushSender

HttpsOrigin = Annotated[str, Field(pattern=r"^https://[^/\s]+$")]


class PushSettings(BaseSettings):
    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True)

    apns_key_file: Path | None = None
    apns_key_id: str = ""
    apns_team_id: str = ""
    apns_topic: str = Field(default="", pattern=r"^[A-Za-z0-9.-]*$")
    apns_url: HttpsOrigin = "https://api.push.apple.com"
    fcm_service_account_file: Path | None = None
    fcm_url: HttpsOrigin = "https://fcm.googleapis.com"


def create_push_senders(redis: NamespacedRedis, clock: Clock) -> dict[Platform, PushSender]:
    """Omit a platform without credentials; raise `ConfigurationError` for unusable ones."""
    try:
        settings = PushSettings()
    except ValidationError as error:
        raise ConfigurationError(describe_environment_error(error)) from None
    credentials = _load_apns_credentials(settings)
    account = _load_service_account(settings)
    senders: dict[Platform, PushSender] = {}
    if credentials:
        senders["ios"] = ApnsSender(settings.apns_url, credentials, Http2Client(), redis, clock)
    if account:
        senders["android"] = FcmSender(settings.fcm_url, account, Http2Client(), clock)
    return senders


def _load_apns_credentials(settings: PushSettings) -> ApnsCredentials | None:
    names = ("APNS_KEY_FILE", "APNS_KEY_ID", "APNS_TEAM_ID", "APNS_TOPIC")
    missing_names = [name for name in names if not getattr(settings, name.lower())]
    if 0 < len(missing_names) < len(names):
        raise ConfigurationError(
            f"{', '.join(missing_names)}: required, since other APNS_ variables are set"
        )
    if settings.apns_key_file is None:
        return None
    private_key_pem = _read_file("APNS_KEY_FILE", settings.apns_key_file)
    _validate_private_key("APNS_KEY_FILE", private_key_pem, "ES256")
    return ApnsCredentials(
        settings.apns_team_id, settings.apns_key_id, settings.apns_topic, private_key_pem
    )


def _load_service_account(settings: PushSettings) -> ServiceAccount | None:
    if settings.fcm_service_account_file is None:
        return None
    name = "FCM_SERVICE_ACCOUNT_FILE"
    try:
        account = ServiceAccount.model_validate_json(
            _read_file(name, settings.fcm_service_account_file)
        )
    except ValidationError as error:
        details = describe_validation_errors(error.errors())
        raise ConfigurationError(f"{name}: not a service account key ({details})") from None
    _validate_private_key(name, account.private_key, "RS256")
    return account


def _read_file(variable_name: str, path: Path) -> str:
    try:
        return path.read_text(encoding="utf-8", errors="replace")
    except OSError as error:
        # The message omits the value, which may be the key itself instead of its path.
        raise ConfigurationError(f"{variable_name}: unreadable ({error.strerror})") from None


def _validate_private_key(variable_name: str, private_key_pem: str, algorithm: str) -> None:
    try:
        jwt.encode({}, jwt.Key.load(private_key_pem, algorithm))
    # Signing with a public key raises AttributeError.
    except (jwt.PyJWTError, AttributeError):
        raise ConfigurationError(
            f"{variable_name}: holds no PEM private key for {algorithm}"
        ) from None
