"""Sample doctors, and a patient's past consultations."""

import uuid
from datetime import datetime, timedelta

from flask import current_app
from sqlalchemy import select

from dev.demo_catalog import get_demo_drug
from dev.seeding import patient_seed, shared_seed
from dev.settings import ACCOUNTS
from ringwell.clock import get_now
from ringwell.config import get_settings
from ringwell.extensions import db
from ringwell.models.consultation import (
    Consultation,
    ConsultationState,
    ConsultMessage,
    ConsultSender,
)
from ringwell.models.doctor import Doctor
from ringwell.models.payment import Payment, PaymentState, Refund
from ringwell.models.prescription import Prescription, PrescriptionItem
from ringwell.models.profile import Profile
from ringwell.models.staff import StaffMember
from ringwell.services.prescriptions import PRESCRIPTION_VALIDITY

# Title, fee in cents and areas, as `flask doctors set` takes them.
LISTINGS = {
    "Dr. Ada Okafor": ("Cardiologist", 1800, ["heart", "blood_pressure"]),
    "Dr. Luis Moreno": (
        "Internal medicine",
        1200,
        ["heart", "blood_pressure", "diabetes", "lungs"],
    ),
    "Dr. Mei Tanaka": ("Endocrinologist", 1600, ["diabetes"]),
    "Dr. Peter Lindqvist": ("Pulmonologist", 1700, ["lungs"]),
    "Dr. Priya Raman": ("Rheumatologist", 1500, ["joints", "general"]),
    "Dr. Hannah Brooks": ("Family doctor", 100, ["general"]),
}
OFFLINE_DOCTOR_NAME = "Dr. Luis Moreno"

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


def get_doctor(name: str) -> Doctor:
    statement = select(Doctor).join(Doctor.staff_member).where(StaffMember.name == name)
    return db.session.scalars(statement).one()


@shared_seed(order=20)
def seed_doctors() -> None:
    phones = {account["name"]: account["phone"] for account in ACCOUNTS["staff"]}
    runner = current_app.test_cli_runner()
    for name, (title, fee, areas) in LISTINGS.items():
        options = [f"--title={title}", f"--fee={fee}", *(f"--area={area}" for area in areas)]
        runner.invoke(args=["doctors", "set", phones[name], *options], catch_exceptions=False)
        get_doctor(name).online = name != OFFLINE_DOCTOR_NAME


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
        payment_id=uuid.uuid4(),
        state=state,
        needs_reply=False,
        opened_at=paid_at,
        paid_at=paid_at,
        closed_at=paid_at + timedelta(hours=24 if is_refunded else 1),
    )
    payment = Payment(
        id=consultation.payment_id,
        user_id=profile.id,
        consultation=consultation,
        state=PaymentState.REFUNDED if is_refunded else PaymentState.SUCCEEDED,
        amount=doctor.fee,
        credits_used=0,
        currency=get_settings().currency,
        created_at=paid_at,
        expires_at=paid_at,
        paid_at=paid_at,
        is_reconciled=True,
    )
    db.session.add(payment)
    db.session.flush()
    if is_refunded:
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
