"""Settings, read from environment variables and validated at start-up."""

from pathlib import Path
from typing import Annotated, cast
from zoneinfo import ZoneInfo

import phonenumbers
from cryptography.fernet import Fernet
from flask import current_app
from limits import parse_many
from pydantic import AfterValidator, Field, FilePath, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")


def select_psycopg_driver(database_url: str) -> str:
    """Return `database_url` with the psycopg 3 driver, so that a plain URL works."""
    if not database_url.startswith(("postgresql", "postgres://")):
        raise ValueError("DATABASE_URL must start with postgresql://")
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return url.render_as_string(hide_password=False)


def validate_rate_limit(rate_limit: str) -> str:
    parse_many(rate_limit)
    return rate_limit


def validate_phone_region(region: str) -> str:
    if region not in phonenumbers.SUPPORTED_REGIONS:
        raise ValueError(f"{region!r} is not an ISO 3166 region code such as 'US'")
    return region


DatabaseUrl = Annotated[str, AfterValidator(select_psycopg_driver)]
RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
DialNumber = Annotated[str, Field(pattern=r"^\+?[0-9]{2,15}$")]
E164Number = Annotated[str, Field(pattern=r"^\+[0-9]{7,15}$")]
BaseUrl = Annotated[
    str, Field(pattern=r"^https?://\S+$"), AfterValidator(lambda url: url.rstrip("/"))
]


class Settings(BaseSettings):
    """What every entry point needs. No secret and no phone number has a default."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: DatabaseUrl
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str | None = None
    public_url: BaseUrl
    trusted_proxy_count: int = Field(default=0, ge=0)
    log_level: str = Field(default="INFO", pattern="^(DEBUG|INFO|WARNING|ERROR)$")

    secret_key: str = Field(min_length=32, repr=False)
    # Comma-separated Fernet keys. The first encrypts; all of them decrypt.
    encryption_keys: Annotated[list[str], NoDecode] = Field(min_length=1, repr=False)
    storage_directory: Path
    # A TrueType font for the scripts that Roboto lacks, in the health summary PDF.
    pdf_fallback_font: FilePath | None = None

    currency: str = Field(default="USD", pattern="^[A-Z]{3}$")
    default_phone_region: Annotated[str, AfterValidator(validate_phone_region)] = "US"
    emergency_number: DialNumber
    support_number: DialNumber
    on_call_number: E164Number

    care_team_email: str = Field(pattern=r"^\S+@\S+$")
    care_team_time_zone: ZoneInfo = ZoneInfo("America/New_York")
    care_team_start_hour: int = Field(default=8, ge=0, le=23)
    care_team_end_hour: int = Field(default=20, ge=1, le=24)
    # ISO weekday numbers (Monday is 1), as a JSON list.
    care_team_weekdays: frozenset[Annotated[int, Field(ge=1, le=7)]] = Field(
        default=frozenset({1, 2, 3, 4, 5}), min_length=1
    )

    mail_server: str = "localhost"
    mail_port: int = 25
    mail_use_tls: bool | None = None
    # The authorities that may sign the mail server's certificate, in place of the system's.
    mail_ca_file: FilePath | None = None
    mail_username: str | None = None
    mail_password: str | None = Field(default=None, repr=False)
    mail_default_sender: str
    mail_suppress_send: bool = False

    ai_base_url: BaseUrl | None = None
    ai_api_key: str | None = Field(default=None, repr=False)
    ai_model: str = "default"
    ai_timeout_seconds: float = Field(default=20, gt=0)

    codes_per_phone_per_hour: int = Field(default=5, ge=1)
    code_rate_limit_per_address: RateLimit = "100 per hour"
    default_rate_limit: RateLimit = "600 per minute"
    invite_rate_limit: RateLimit = "10 per day"
    encouragement_rate_limit: RateLimit = "20 per hour"
    upload_rate_limit: RateLimit = "120 per hour"
    export_rate_limit: RateLimit = "10 per hour"

    @property
    def is_mail_tls_required(self) -> bool:
        if self.mail_use_tls is None:
            return self.mail_server not in LOOPBACK_HOSTS
        return self.mail_use_tls

    @field_validator("care_team_end_hour")
    @classmethod
    def validate_end_hour(cls, end_hour: int, info: ValidationInfo) -> int:
        if end_hour <= info.data.get("care_team_start_hour", 0):
            raise ValueError("must be greater than CARE_TEAM_START_HOUR")
        return end_hour

    @field_validator("encryption_keys", mode="before")
    @classmethod
    def parse_encryption_keys(cls, value: str | list[str]) -> list[str]:
        keys = [key.strip() for key in value.split(",")] if isinstance(value, str) else value
        for key in keys:
            Fernet(key)
        return keys


class ProductionSettings(Settings):
    """Adds the services that the development entry replaces with stand-ins."""

    redis_url: str = Field(pattern=r"^rediss?://")

    kannel_url: BaseUrl
    kannel_username: str
    kannel_password: str = Field(repr=False)
    kannel_sender: str | None = None

    hyperswitch_url: BaseUrl
    hyperswitch_api_key: str = Field(repr=False)
    hyperswitch_webhook_key: str = Field(repr=False)
    hyperswitch_profile_id: str | None = None


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
