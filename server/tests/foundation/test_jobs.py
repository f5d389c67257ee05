import shlex
import uuid
from datetime import timedelta

import pytest
from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy import select

from dev.production_stack.stack import COMPOSE
from ringwell.extensions import db
from ringwell.jobs import TASK_QUEUES, QueueName, periodic_jobs, process_rows
from ringwell.models.profile import Profile
from tests.factories.accounts import ProfileFactory

ROW_IDS = [uuid.UUID(int=1), uuid.UUID(int=2)]


def test_failing_row_is_rolled_back_and_the_others_are_committed(app, suppressed_errors):
    user_ids = [profile.id for profile in ProfileFactory.create_batch(3, name="Before")]

    def rename_profile(user_id):
        db.session.get_one(Profile, user_id).name = "After"
        if user_id == user_ids[1]:
            raise ValueError("Corrupt row")

    process_rows(user_ids, rename_profile)

    db.session.rollback()
    names = db.session.scalars(select(Profile.name).order_by(Profile.phone)).all()
    assert names == ["After", "Before", "After"]
    assert suppressed_errors.pop().kwargs == {"row_id": str(user_ids[1])}


def test_no_row_starts_after_the_time_budget_is_spent(app):
    processed_ids = []

    process_rows(ROW_IDS, processed_ids.append, time_budget=timedelta(0))

    assert processed_ids == ROW_IDS[:1]


def test_task_time_limit_ends_the_job(app):
    def exceed_time_limit(_row_id):
        raise SoftTimeLimitExceeded

    with pytest.raises(SoftTimeLimitExceeded):
        process_rows(ROW_IDS, exceed_time_limit)


def test_alerts_do_not_share_a_queue_with_payments_or_reports(app):
    slow_job_names = ("reconcile_payments", "retry_refunds", "generate_reports")

    assert periodic_jobs["escalate_alerts"].queue not in {
        periodic_jobs[name].queue for name in slow_job_names
    }


@pytest.mark.parametrize(("task_name", "queue"), [("deliver_sms", "default"), *TASK_QUEUES.items()])
def test_task_is_routed_to_its_queue(app, task_name, queue):
    celery = app.extensions["celery"]

    assert celery.amqp.router.route({}, celery.tasks[task_name].name)["queue"].name == queue


def test_deployment_has_a_worker_for_every_queue():
    commands = [
        shlex.split(COMPOSE["services"][name]["command"]) for name in ("worker", "slow-worker")
    ]

    queue_lists = [command[command.index("--queues") + 1] for command in commands]

    assert queue_lists == [QueueName.DEFAULT, ",".join(list(QueueName)[1:])]
