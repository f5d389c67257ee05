"""One side holds its transaction open until the other has ended or waits for it."""

import uuid
from functools import partial

from ringwell.extensions import db
from ringwell.models.alert import Alert
from ringwell.models.reading import ReadingKind
from ringwell.schemas.readings import UploadedReading
from ringwell.services.alert_limits import get_alert_limits
from ringwell.services.alert_rules import apply_alert_rules
from ringwell.services.alerts import mark_alert_handled
from ringwell.services.readings import insert_readings
from tests.support.database import count_rows
from tests.support.jobs import run_before_commit, run_job
from tests.support.readings import HOUR, MINUTE, NOW, RingClient


def test_an_episode_split_across_two_open_uploads_raises_an_alert(client, patient, ring):
    other_ring = RingClient(client, "ring-2")
    readings = [UploadedReading(ReadingKind.SPO2, 88, NOW - MINUTE, NOW - MINUTE)]
    insert_readings(patient.id, uuid.UUID(ring.device_id), readings)
    apply_alert_rules(patient.id, get_alert_limits(patient.id), readings, NOW)

    run_before_commit(partial(other_ring.upload_series, "spo2", [88, 88]))

    assert count_rows(Alert) == 1


def test_an_alert_handled_during_the_escalation_job_sends_no_sms(
    patient, low_oxygen_alert, gateways
):
    mark_alert_handled(db.session.get_one(Alert, uuid.UUID(low_oxygen_alert["id"])), None)

    run_before_commit(partial(run_job, "escalate_alerts", NOW + HOUR))

    assert gateways.sms.list_texts(patient.phone) == []
