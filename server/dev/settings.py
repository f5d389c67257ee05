"""Settings of the development entry. Its keys are public, so it listens on loopback only."""

import base64
import json
from pathlib import Path
from typing import Any

from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

from ringwell.config import DatabaseUrl, Settings

REPOSITORY_ROOT = Path(__file__).parents[2]
ACCOUNTS = json.loads((REPOSITORY_ROOT / "dev" / "accounts.json").read_text("utf-8"))
RAISED_RATE_LIMIT = "1000000 per minute"


class DevEnvironment(BaseSettings):
    """The variables that a developer may set, in the environment or in `.env`."""

    model_config = SettingsConfigDict(
        env_file=REPOSITORY_ROOT / ".env", env_ignore_empty=True, extra="ignore"
    )

    database_url: DatabaseUrl = "postgresql:///ringwell_dev"
    api_port: int = 5050
    is_care_team_automatic: bool = True


def create_dev_settings(**overrides: Any) -> Settings:
    environment = DevEnvironment()
    database_url = overrides.get("database_url", environment.database_url)
    database_name = str(make_url(database_url).database)
    defaults: dict[str, Any] = {
        "database_url": database_url,
        "redis_url": None,
        "public_url": f"http://localhost:{environment.api_port}",
        "secret_key": "public-development-secret-key-0000",
        "encryption_keys": [base64.urlsafe_b64encode(b"public-development-key".ljust(32)).decode()],
        "storage_directory": REPOSITORY_ROOT / "server" / "instance" / database_name,
        "emergency_number": "911",
        "support_number": "+12025550199",
        "on_call_number": "+12025550198",
        "care_team_email": "care-team@ringwell.example",
        "mail_default_sender": "server@ringwell.example",
        "mail_suppress_send": True,
        "codes_per_phone_per_hour": 1000,
        **{name: RAISED_RATE_LIMIT for name in Settings.model_fields if "rate_limit" in name},
    }
    return Settings(**defaults | overrides)
