"""The application factory."""

from pathlib import Path
from typing import Any, Literal

from flask import Flask, Response
from werkzeug.middleware.proxy_fix import ProxyFix

from ringwell import cli, models, routes, tasks
from ringwell.access import enforce_route_policy
from ringwell.config import Settings
from ringwell.discovery import import_submodules
from ringwell.errors import register_error_handlers
from ringwell.extensions import db, jwt, limiter, mail, migrate, socketio
from ringwell.gateways import Gateways
from ringwell.jobs import create_celery
from ringwell.logs import register_request_logging
from ringwell.openapi import OPENAPI_CONFIG, Api
from ringwell.sockets import register_socket_handlers

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
# Upload routes raise this limit for themselves.
MAX_BODY_BYTES = 256 * 1024
REDIS_TIMEOUT_SECONDS = 1
CLOCK_SKEW_SECONDS = 60


def build_flask_config(config: Settings) -> dict[str, Any]:
    mail_config = {name.upper(): value for name, value in config if name.startswith("mail_")}
    return {
        **OPENAPI_CONFIG,
        **mail_config,
        "SECRET_KEY": config.secret_key,
        # A token from a host whose clock runs ahead must not sign the app out.
        "JWT_DECODE_LEEWAY": CLOCK_SKEW_SECONDS,
        "MAX_CONTENT_LENGTH": MAX_BODY_BYTES,
        "SQLALCHEMY_DATABASE_URI": config.database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": config.database_pool_size,
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {"options": "-c timezone=UTC", "connect_timeout": 5},
        },
        "RATELIMIT_STORAGE_URI": config.redis_url or "memory://",
        "RATELIMIT_STORAGE_OPTIONS": {
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        # A Redis outage must not stop uploads. The limits per phone live in PostgreSQL.
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
    }


def add_privacy_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def create_app(
    config: Settings,
    gateways: Gateways,
    async_mode: Literal["threading", "gevent"] = "threading",
) -> Flask:
    app = Flask("ringwell", static_folder=None)
    app.config.update(build_flask_config(config))
    app.extensions["settings"] = config
    app.extensions["gateways"] = gateways
    proxy_count = config.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]

    register_request_logging(app)
    app.after_request(add_privacy_headers)
    # Registered before the limiter, which counts requests per signed-in account.
    app.before_request(enforce_route_policy)

    import_submodules(models)
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    mail.init_app(app)
    limiter.init_app(app)

    api = Api(app)
    app.extensions["api"] = api
    for module in import_submodules(routes):
        api.register_blueprint(module.blueprint)
    register_error_handlers(app)

    for module in import_submodules(cli):
        app.cli.add_command(module.command_group)

    import_submodules(tasks)
    app.extensions["celery"] = create_celery(app, config.redis_url or "memory://localhost")

    # Sockets authenticate with a token, never a cookie, so any origin is safe.
    socketio.init_app(
        app,
        async_mode=async_mode,
        message_queue=config.redis_url,
        transports=["websocket"],
        cors_allowed_origins="*",
        manage_session=False,
    )
    register_socket_handlers()
    return app
