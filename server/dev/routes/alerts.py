"""Puts one patient's ring and alerts into states that would otherwise take hours to reach."""

import uuid
from datetime import timedelta
from typing import Any

from flask import Blueprint, request
from sqlalchemy import func, update

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.alert import Alert
from ringwell.models.device import Device
from ringwell.services.alert_escalation import escalate_alerts
from ringwell.services.no_data_alerts import raise_no_data_alerts

blueprint = Blueprint("alerts", __name__)

OUTAGE_DURATION = timedelta(hours=26)


@blueprint.post("/ring-outage")
def simulate_ring_outage() -> dict[str, Any]:
    """Backdate the last data from the ring of `{userId}`, and raise its `no_data` alert."""
    now = get_now()
    outage_start = now - OUTAGE_DURATION
    db.session.execute(
        update(Device)
        .filter_by(user_id=uuid.UUID(request.get_json()["userId"]))
        .values(
            paired_at=func.least(Device.paired_at, outage_start),
            last_sync_at=outage_start,
            last_reading_at=outage_start,
        )
    )
    db.session.commit()
    raise_no_data_alerts(now)
    return {}


@blueprint.post("/alert-escalation")
def escalate_alerts_now() -> dict[str, Any]:
    """Skip the ten-minute wait before the alerts of `{userId}` go by SMS."""
    now = get_now()
    db.session.execute(
        update(Alert)
        .where(Alert.user_id == uuid.UUID(request.get_json()["userId"]), Alert.sms_due_at > now)
        .values(sms_due_at=now)
    )
    db.session.commit()
    escalate_alerts(now)
    return {}
