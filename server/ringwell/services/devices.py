"""Pairing and unpairing. An account has at most one paired ring."""

import uuid

from sqlalchemy import bindparam, select

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.device import Device
from ringwell.services.no_data_alerts import resolve_no_data_alert
from ringwell.services.profiles import lock_profile

SELECT_PAIRED_DEVICE = select(Device).where(
    Device.user_id == bindparam("user_id"), Device.unpaired_at.is_(None)
)


def find_paired_device(user_id: uuid.UUID) -> Device | None:
    return db.session.scalars(SELECT_PAIRED_DEVICE, {"user_id": user_id}).one_or_none()


def pair_device(user_id: uuid.UUID, *, ble_id: str, model: str, name: str | None) -> Device:
    """Pair the ring in place of any other, reusing its row if the account has paired it before.

    iOS gives a ring a different `ble_id` on each phone, so the advertised `name` also matches.
    """
    # Staff do not list an account that only follows a relative, and a ring makes it a patient.
    lock_profile(user_id).is_viewer_only = False
    devices = db.session.scalars(
        select(Device).filter_by(user_id=user_id).with_for_update(key_share=True)
    ).all()
    matches = [device for device in devices if device.ble_id == ble_id]
    matches += [device for device in devices if name and device.name == name]
    device = matches[0] if matches else Device(user_id=user_id)

    for other_device in devices:
        if other_device is not device:
            _mark_unpaired(other_device)
    db.session.flush()

    if device.unpaired_at is not None:
        device.paired_at, device.unpaired_at, device.last_reading_at = get_now(), None, None
    device.ble_id, device.model, device.name = ble_id, model, name or device.name
    db.session.add(device)
    db.session.commit()
    return device


def unpair_device(device: Device) -> None:
    """Unpair the locked `device` and commit. Its readings stay."""
    _mark_unpaired(device)
    db.session.commit()


def _mark_unpaired(device: Device) -> None:
    device.unpaired_at = device.unpaired_at or get_now()
    if device.has_no_data_alert:
        resolve_no_data_alert(device.user_id, device.id)
