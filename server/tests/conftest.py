"""Fixtures. Tests commit for real, on a database that the migrations built."""

import flask_migrate
import pytest
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from structlog.testing import CapturingLogger

from dev.databases import create_temporary_database
from dev.gateways import create_fake_gateways
from dev.settings import create_dev_settings
from ringwell import after_commit, jobs
from ringwell.app import create_app
from ringwell.extensions import db, limiter
from tests.factories.accounts import ProfileFactory
from tests.support.clients import ApiClient, create_client
from tests.support.database import delete_all_rows, disable_synchronous_commit

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def migrated_app():
    with create_temporary_database("ringwell_test") as database_url:
        disable_synchronous_commit(database_url)
        settings = create_dev_settings(database_url=database_url, database_pool_size=25)
        app = create_app(settings, create_fake_gateways(settings))
        app.testing = True
        app.test_client_class = ApiClient
        app.extensions["celery"].conf.task_always_eager = True
        with app.app_context():
            flask_migrate.upgrade()
        yield app
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def suppressed_errors(monkeypatch):
    """Errors that jobs and after-commit callbacks logged and skipped. Any left is a failure."""
    logger = CapturingLogger()
    for module in (after_commit, jobs):
        monkeypatch.setattr(module, "logger", logger)
    yield logger.calls
    assert logger.calls == []


@pytest.fixture
def app(migrated_app, tmp_path, monkeypatch, suppressed_errors):
    """The application inside an application context, with empty tables and new fake gateways."""
    extensions = migrated_app.extensions
    settings = extensions["settings"].model_copy(update={"storage_directory": tmp_path / "files"})
    monkeypatch.setitem(extensions, "settings", settings)
    monkeypatch.setitem(extensions, "gateways", create_fake_gateways(settings))
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        delete_all_rows()
        limiter.reset()


@pytest.fixture
def settings(app):
    """This test's own copy of the settings, which it may change."""
    return app.extensions["settings"]


@pytest.fixture
def gateways(app):
    return app.extensions["gateways"]


@pytest.fixture
def patient(app):
    return ProfileFactory()


@pytest.fixture
def client(patient):
    """A client that is signed in as `patient`."""
    return create_client(patient)


@pytest.fixture
def anonymous_client(app):
    return create_client()
