"""Celery set-up, tasks enqueued after a commit, and periodic jobs."""

import enum
import time
import uuid
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, cast

import structlog
from celery import Celery, Task, shared_task
from celery.exceptions import SoftTimeLimitExceeded
from flask import Flask, current_app

from ringwell.after_commit import run_after_commit
from ringwell.clock import get_now
from ringwell.extensions import db

TASK_TIME_LIMIT_SECONDS = 300
BROKER_TIMEOUT_SECONDS = 2

JobFunction = Callable[[datetime], None]

logger = structlog.get_logger()


class QueueName(enum.StrEnum):
    """`DEFAULT` carries alerts and SMS. It has its own workers, so slow work cannot delay them."""

    DEFAULT = "default"
    GATEWAYS = "gateways"
    REPORTS = "reports"


TASK_QUEUES = {
    "delete_image_files": QueueName.GATEWAYS,
    "generate_report_batch": QueueName.REPORTS,
    "mail_care_team": QueueName.GATEWAYS,
    "reply_to_manager_message": QueueName.GATEWAYS,
    "send_refund": QueueName.GATEWAYS,
}


@dataclass(frozen=True)
class PeriodicJob:
    function: JobFunction
    interval: timedelta
    queue: QueueName


periodic_jobs: dict[str, PeriodicJob] = {}


def periodic_job(
    interval: timedelta, queue: QueueName = QueueName.DEFAULT
) -> Callable[[JobFunction], JobFunction]:
    """Register an idempotent `function(now)` that beat runs every `interval`, under its name."""

    def register_job(function: JobFunction) -> JobFunction:
        periodic_jobs[function.__name__] = PeriodicJob(function, interval, queue)
        return function

    return register_job


@shared_task(name="run_periodic_job")
def run_periodic_job(job_name: str) -> None:
    periodic_jobs[job_name].function(get_now())


def process_rows(
    row_ids: Iterable[uuid.UUID],
    process_row: Callable[[uuid.UUID], object],
    time_budget: timedelta = timedelta.max,
) -> None:
    """Call `process_row` for each id and commit. A failure is logged and affects that row only.

    No further row starts once `time_budget` is spent; the job's next run finds the rest.
    """
    deadline = time.monotonic() + time_budget.total_seconds()
    for row_id in list(row_ids):
        try:
            process_row(row_id)
            db.session.commit()
        except SoftTimeLimitExceeded:
            raise
        except Exception:
            db.session.rollback()
            logger.exception("job_row_failed", row_id=str(row_id))
        if time.monotonic() >= deadline:
            return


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
        task_default_queue=QueueName.DEFAULT.value,
        task_queues={name.value: {"routing_key": name.value} for name in QueueName},
        task_routes={name: {"queue": queue.value} for name, queue in TASK_QUEUES.items()},
        # A prefetched task would wait behind a slow one while another process is idle.
        worker_prefetch_multiplier=1,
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
                "options": {"expires": job.interval.total_seconds(), "queue": job.queue.value},
            }
            for name, job in periodic_jobs.items()
        },
    )
    celery.set_default()
    return celery
