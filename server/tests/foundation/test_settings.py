import pytest

from dev.settings import create_dev_settings
from ringwell.production import load_production_settings


@pytest.mark.parametrize(
    "variable",
    ["SECRET_KEY", "ENCRYPTION_KEYS", "EMERGENCY_NUMBER", "SUPPORT_NUMBER", "ON_CALL_NUMBER"],
)
def test_production_names_a_missing_variable(monkeypatch, variable):
    monkeypatch.delenv(variable, raising=False)

    with pytest.raises(SystemExit, match=f"{variable}: Field required"):
        load_production_settings()


def test_production_refuses_a_malformed_encryption_key(monkeypatch):
    monkeypatch.setenv("ENCRYPTION_KEYS", "not-a-key")

    with pytest.raises(SystemExit, match="ENCRYPTION_KEYS: Value error"):
        load_production_settings()


def test_plain_database_url_selects_psycopg():
    settings = create_dev_settings(database_url="postgresql://user:secret@db/ringwell")

    assert settings.database_url == "postgresql+psycopg://user:secret@db/ringwell"
