"""Each job meets a patient whose row it cannot process, and must still process another's."""

from datetime import timedelta

import pytest
from sqlalchemy import select

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.follow_up import FollowUp, FollowUpKind, FollowUpState
from ringwell.models.manager_chat import ManagerThread
from ringwell.models.prescription import Prescription
from ringwell.services import follow_ups, manager_threads
from ringwell.services.medications import notices
from tests.factories.accounts import ProfileFactory
from tests.factories.consult import PrescriptionFactory
from tests.support.jobs import run_job

DAY = timedelta(days=1)


@pytest.fixture
def user_ids(patient):
    """The patient whose row fails, then the one whose row must be processed."""
    return [ProfileFactory().id, patient.id]


@pytest.fixture
def fail_for_first_user(user_ids, monkeypatch, suppressed_errors):
    def raise_for_first_user(user_id, *_args, **_kwargs):
        if user_id == user_ids[0]:
            raise ValueError("Corrupt row")

    yield lambda module, name: monkeypatch.setattr(module, name, raise_for_first_user)
    assert suppressed_errors.pop().args == ("job_row_failed",)


def list_user_ids(model, condition):
    return db.session.scalars(select(model.user_id).where(condition)).all()


def test_failing_chat_does_not_block_another_overdue_chat(user_ids, fail_for_first_user):
    for user_id in user_ids:
        manager_threads.request_staff_reply(manager_threads.lock_thread(user_id), get_now())
    db.session.commit()
    fail_for_first_user(manager_threads, "notify_care_team")

    run_job("escalate_manager_chats", get_now() + 5 * DAY)

    is_reported = ManagerThread.overdue_notified_at.is_not(None)
    assert list_user_ids(ManagerThread, is_reported) == user_ids[1:]


def test_failing_prescription_does_not_block_another_expiry_notice(user_ids, fail_for_first_user):
    for user_id in user_ids:
        PrescriptionFactory(user_id=user_id)
    fail_for_first_user(notices, "notify_user")

    run_job("notify_expiring_prescriptions", get_now() + 2.5 * DAY)

    is_notified = Prescription.expiry_notified_at.is_not(None)
    assert list_user_ids(Prescription, is_notified) == user_ids[1:]


def test_failing_follow_up_does_not_block_another_missed_one(user_ids, fail_for_first_user):
    for user_id in user_ids:
        follow_ups.plan_follow_up(
            FollowUp(user_id=user_id),
            kind=FollowUpKind.CALL,
            due_at=get_now(),
            title="Call",
            body="",
        )
    fail_for_first_user(follow_ups, "emit_to_user")

    run_job("mark_missed_follow_ups", get_now() + DAY)

    assert list_user_ids(FollowUp, FollowUp.state == FollowUpState.MISSED) == user_ids[1:]
