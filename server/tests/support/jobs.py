"""Runs periodic jobs and concurrent work in tests."""

import threading
from concurrent.futures import ThreadPoolExecutor, wait

from flask import current_app
from sqlalchemy import text

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.jobs import periodic_jobs


def run_job(name, now=None):
    """Run a periodic job in its own database session, as a worker does."""
    with current_app.app_context():
        periodic_jobs[name].function(now or get_now())
    db.session.expire_all()


def run_concurrently(functions):
    """Start `functions` together, each on its own thread and connection; return their results."""
    app = current_app._get_current_object()
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        with app.app_context():
            barrier.wait()
            return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        results = list(executor.map(run_function, functions))
    db.session.expire_all()
    return results


def run_before_commit(function):
    """Start `function` on another connection; commit once it has ended or waits for our locks."""
    app = current_app._get_current_object()
    is_blocking = text(
        "SELECT EXISTS (SELECT FROM pg_locks "
        "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
    )

    def run_function():
        with app.app_context():
            return function()

    db.session.flush()
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(run_function)
        while not (future.done() or db.session.scalar(is_blocking)):
            wait([future], timeout=0.01)
        db.session.commit()
    db.session.expire_all()
    return future.result()
