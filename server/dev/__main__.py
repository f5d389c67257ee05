"""Starts the API, sockets, Celery worker and beat in one process, without Redis."""

import argparse
import logging
import signal
import sys
import threading
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import celery.beat
import flask_migrate
import psycopg
import structlog
from flask import Flask

from dev.app import create_dev_app
from dev.databases import create_database_if_missing, create_temporary_database
from dev.seeding import seed_database
from dev.settings import DevEnvironment, create_dev_settings
from dev.simulation import run_care_team, simulation_state
from ringwell.config import Settings
from ringwell.extensions import socketio


def configure_console_logging() -> None:
    """Show warnings and errors only, with full tracebacks."""
    logging.basicConfig(level=logging.WARNING)
    logging.getLogger("werkzeug").setLevel(logging.ERROR)
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))


def start_background_threads(app: Flask) -> None:
    celery_app = app.extensions["celery"]
    celery_app.conf.update(
        broker_transport_options={"polling_interval": 0.05}, worker_prefetch_multiplier=0
    )
    worker = celery_app.WorkController(pool_cls="threads", concurrency=4)
    beat = celery.beat.Service(celery_app, max_interval=1, scheduler_cls=celery.beat.Scheduler)
    for target in (worker.start, beat.start, lambda: run_care_team(app)):
        threading.Thread(target=target, daemon=True).start()


def prepare_database(is_temporary: bool, exit_stack: ExitStack) -> Settings:
    if is_temporary:
        return create_dev_settings(
            database_url=exit_stack.enter_context(create_temporary_database("ringwell_e2e")),
            storage_directory=Path(exit_stack.enter_context(TemporaryDirectory())),
        )
    settings = create_dev_settings()
    create_database_if_missing(settings.database_url)
    return settings


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--temporary", action="store_true", help="use a new database, and drop it on exit"
    )
    arguments = parser.parse_args()
    environment = DevEnvironment()
    configure_console_logging()
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))

    with ExitStack() as exit_stack:
        try:
            settings = prepare_database(arguments.temporary, exit_stack)
        except psycopg.Error as error:
            cause = str(error).splitlines()[0]
            sys.exit(f"Start PostgreSQL and set DATABASE_URL to a role with CREATEDB: {cause}")
        app = create_dev_app(settings)
        with app.app_context():
            flask_migrate.upgrade()
            seed_database()
        simulation_state.is_automatic = environment.is_care_team_automatic
        start_background_threads(app)
        # Tasks that are running at exit fail when a temporary database is dropped.
        exit_stack.callback(logging.disable)
        socketio.run(app, host="127.0.0.1", port=environment.api_port, allow_unsafe_werkzeug=True)


if __name__ == "__main__":
    main()
