"""Notifies about a low supply and an expiring prescription. Neither text names a medicine."""

import uuid
from datetime import datetime, timedelta

from sqlalchemy import exists, select, update

from ringwell.extensions import db
from ringwell.jobs import process_rows
from ringwell.models.medication import Medication
from ringwell.models.notification import NotificationChannel
from ringwell.models.order import Order
from ringwell.models.prescription import Prescription
from ringwell.models.profile import Profile
from ringwell.services.medications.renewals import find_open_order
from ringwell.services.medications.supply import LOW_SUPPLY_PERIOD
from ringwell.services.notifications import notify_user

FIRST_LOCAL_HOUR = 9
LAST_LOCAL_HOUR = 19
EXPIRY_LEAD_TIME = timedelta(days=1)


def notify_low_supplies(now: datetime) -> None:
    """Notify once per low supply, in the daytime, unless a refill is already ordered."""
    user_ids = db.session.scalars(
        select(Medication.user_id)
        .where(
            Medication.low_supply_notified_at.is_(None),
            # No time zone is more than a day ahead of UTC.
            Medication.runs_out_on <= now.date() + LOW_SUPPLY_PERIOD + timedelta(days=1),
        )
        .distinct()
    )
    process_rows(user_ids, lambda user_id: _notify_low_supply(user_id, now))


def _notify_low_supply(user_id: uuid.UUID, now: datetime) -> None:
    local_now = now.astimezone(db.session.get_one(Profile, user_id).zone)
    if not FIRST_LOCAL_HOUR <= local_now.hour <= LAST_LOCAL_HOUR:
        return
    medications = db.session.scalars(
        select(Medication)
        .filter_by(user_id=user_id, low_supply_notified_at=None)
        .where(Medication.runs_out_on <= local_now.date() + LOW_SUPPLY_PERIOD)
        .with_for_update(of=Medication, key_share=True, skip_locked=True)
    ).all()
    unordered = [medication for medication in medications if not find_open_order(medication)]
    for medication in unordered:
        medication.low_supply_notified_at = now
    if unordered:
        notify_user(
            user_id,
            kind="low_supply",
            title="A medicine is running low",
            body="You have a week or less left. Tap to renew it.",
            channel=NotificationChannel.REMINDERS,
        )


def notify_expiring_prescriptions(now: datetime) -> None:
    """Notify once about each prescription that is unused on its last day."""
    is_due = (
        Prescription.expires_at.between(now, now + EXPIRY_LEAD_TIME)
        & Prescription.revoked_at.is_(None)
        & Prescription.expiry_notified_at.is_(None)
        & ~exists().where(Order.prescription_id == Prescription.id, Order.is_reserved)
    )

    def notify_expiry(prescription_id: uuid.UUID) -> None:
        user_id = db.session.scalar(
            update(Prescription)
            .where(Prescription.id == prescription_id, is_due)
            .values(expiry_notified_at=now)
            .returning(Prescription.user_id)
        )
        if user_id is not None:
            notify_user(
                user_id,
                kind="prescription_expiry",
                title="Your prescription expires within a day",
                body="You have not ordered from it yet. Tap to order.",
                data={"prescriptionId": str(prescription_id)},
                channel=NotificationChannel.REMINDERS,
            )

    process_rows(db.session.scalars(select(Prescription.id).where(is_due)), notify_expiry)
