"""A patient's past consultations and prescription."""

import uuid
from datetime import datetime, timedelta

from dev.demo_catalog import get_demo_drug
from dev.seeding import patient_seed
from dev.seeds.doctors import OFFLINE_DOCTOR_NAME, get_doctor
from dev.seeds.payments import add_sample_payment
from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.consultation import (
    Consultation,
    ConsultationState,
    ConsultMessage,
    ConsultSender,
)
from ringwell.models.payment import PaymentState, Refund
from ringwell.models.prescription import Prescription, PrescriptionItem
from ringwell.models.profile import Profile
from ringwell.services.prescriptions import PRESCRIPTION_VALIDITY

CONVERSATION = [
    (
        ConsultSender.DOCTOR,
        "Hello. I have looked at your readings from the last month. Have you had any dizziness "
        "or swollen ankles?",
    ),
    (ConsultSender.PATIENT, "No, nothing like that. I feel well."),
    (
        ConsultSender.DOCTOR,
        "Good. Please carry on with the same dose. I have renewed your prescription, and I would "
        "like to hear from you again in a month.",
    ),
]


def add_past_consultation(
    profile: Profile, doctor_name: str, complaint: str, state: ConsultationState, paid_at: datetime
) -> Consultation:
    doctor = get_doctor(doctor_name)
    is_refunded = state is ConsultationState.REFUNDED
    consultation = Consultation(
        user_id=profile.id,
        doctor=doctor,
        complaint=complaint,
        fee=doctor.fee,
        state=state,
        needs_reply=False,
        opened_at=paid_at,
        closed_at=paid_at + timedelta(hours=24 if is_refunded else 1),
    )
    db.session.add(consultation)
    db.session.flush()
    payment = add_sample_payment(consultation, doctor.fee, paid_at)
    if is_refunded:
        payment.state = PaymentState.REFUNDED
        times = {"next_attempt_at": paid_at, "confirmed_at": consultation.closed_at}
        db.session.add(Refund(payment_id=payment.id, amount=payment.amount, **times))
    return consultation


@patient_seed("consultations", order=50)
def seed_consultations(profile: Profile) -> None:
    now = get_now()
    add_past_consultation(
        profile,
        OFFLINE_DOCTOR_NAME,
        "A dry cough in the evenings for two weeks.",
        ConsultationState.REFUNDED,
        paid_at=now - timedelta(days=40),
    )
    consultation = add_past_consultation(
        profile,
        "Dr. Ada Okafor",
        "Blood pressure follow-up. My amlodipine is running out.",
        ConsultationState.CLOSED,
        paid_at=now - timedelta(hours=20),
    )
    at = consultation.opened_at
    for sender, text in CONVERSATION:
        at += timedelta(minutes=15)
        db.session.add(
            ConsultMessage(
                consultation_id=consultation.id, id=uuid.uuid4(), sender=sender, text=text, at=at
            )
        )
    consultation.last_reply_at = at
    item = PrescriptionItem(
        drug=get_demo_drug("Amlodipine", "5 mg"), dose="One tablet each morning", qty=2
    )
    db.session.add(
        Prescription(
            user_id=profile.id,
            consultation_id=consultation.id,
            doctor=consultation.doctor,
            issued_at=at,
            expires_at=at + PRESCRIPTION_VALIDITY,
            items=[item],
        )
    )
