"""Celery set-up, tasks enqueued after a commit, and periodic jobs."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, cast

from celery import Celery, Task, shared_task
from flask import Flask, current_app

from ringwell.after_commit import run_after_commit
from ringwell.clock import get_now

TASK_TIME_LIMIT_SECONDS = 300
BROKER_TIMEOUT_SECONDS = 2

JobFunction = Callable[[datetime], None]


@dataclass(frozen=True)
class PeriodicJob:
    function: JobFunction
    interval: timedelta


periodic_jobs: dict[str, PeriodicJob] = {}


def periodic_job(interval: timedelta) -> Callable[[JobFunction], JobFunction]:
    """Register an idempotent `function(now)` that beat runs every `interval`, under its name."""

    def register_job(function: JobFunction) -> JobFunction:
        periodic_jobs[function.__name__] = PeriodicJob(function, interval)
        return function

    return register_job


@shared_task(name="run_periodic_job")
def run_periodic_job(job_name: str) -> None:
    periodic_jobs[job_name].function(get_now())


def get_celery() -> Celery:
    return cast(Celery, current_app.extensions["celery"])


def enqueue_task(task_name: str, *arguments: object) -> None:
    """Enqueue the task after the commit. Pass ids, since `arguments` are stored in the broker."""
    task = get_celery().tasks[task_name]
    run_after_commit(lambda: task.apply_async(arguments, retry=False))


def create_celery(app: Flask, broker_url: str) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery("ringwell", task_cls=AppContextTask, broker=broker_url)
    celery.conf.update(
        task_ignore_result=True,
        task_soft_time_limit=TASK_TIME_LIMIT_SECONDS,
        task_time_limit=TASK_TIME_LIMIT_SECONDS + 30,
        worker_hijack_root_logger=False,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={"socket_connect_timeout": BROKER_TIMEOUT_SECONDS},
        beat_schedule={
            name: {
                "task": "run_periodic_job",
                "args": (name,),
                "schedule": job.interval,
                # After a worker outage, run the job once rather than once per missed interval.
                "options": {"expires": job.interval.total_seconds()},
            }
            for name, job in periodic_jobs.items()
        },
    )
    celery.set_default()
    return celery
