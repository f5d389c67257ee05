"""Steps and checks that the payment and consultation tests share."""

from sqlalchemy import func, select

from ringwell.extensions import db
from ringwell.models.credit import CreditEntry
from ringwell.models.payment import Payment, PaymentState
from tests.factories.consult import ConsultationFactory


def send_payment(client, consultation, *, apply_credits=True, key=None):
    body = {"consultationId": str(consultation.id), "applyCredits": apply_credits}
    return client.post("/payments", json=body, headers={"Idempotency-Key": key} if key else {})


def create_waiting_consultation(client, patient, **fields):
    """Return a consultation that `patient` has paid for with credits and money."""
    consultation = ConsultationFactory(user_id=patient.id, **fields)
    assert send_payment(client, consultation).json["state"] == "succeeded"
    return consultation


def list_ledger_deltas(patient):
    statement = select(CreditEntry.delta).filter_by(user_id=patient.id).order_by(CreditEntry.at)
    return db.session.scalars(statement).all()


def sum_kept_money():
    """Return the cents that our own records say we have charged and not refunded."""
    statement = select(func.sum(Payment.amount)).filter_by(state=PaymentState.SUCCEEDED)
    return db.session.scalar(statement) or 0
