"""The demo patient, with a row in every table that can hold something about a person."""

import uuid

from sqlalchemy import select, update

from dev import seeds
from dev.demo_catalog import load_demo_catalog
from dev.seeding import seed_database
from dev.settings import ACCOUNTS
from ringwell.clock import get_now
from ringwell.discovery import import_submodules
from ringwell.extensions import db
from ringwell.models.alert_limits import DEFAULT_LIMITS, AlertLimits
from ringwell.models.auth import SocketConnection
from ringwell.models.care_team_notice import CareTeamNotice, NoticeReason
from ringwell.models.order import Order, OrderState
from ringwell.models.sms import PendingSms
from ringwell.services.profiles import find_profile
from tests.factories.accounts import ShareGrantFactory
from tests.support.clients import create_client

SEEDED_GENERIC_NAMES = ("amlodipine", "aspirin", "cholecalciferol", "metformin")
TABLES_BY_PARAMETER = {
    "address_id": "address",
    "alert_id": "alert",
    "consultation_id": "consultation",
    "device_id": "device",
    "follow_up_id": "follow_up",
    "grant_id": "share_grant",
    "image_id": "image",
    "measurement_id": "measurement",
    "medication_id": "medication",
    "order_id": "order",
    "payment_id": "payment",
    "prescription_id": "prescription",
    "record_id": "medical_record",
    "report_id": "report",
    "session_id": "auth_session",
}


def create_complete_patient():
    import_submodules(seeds)
    load_demo_catalog(SEEDED_GENERIC_NAMES)
    seed_database()
    patient = find_profile(ACCOUNTS["patient"]["phone"])
    client = create_client(patient)

    reading = {"kind": "blood_pressure", "systolic": 231, "diastolic": 85}
    client.delete(f"/measurements/{client.post('/measurements', json=reading).json['id']}")

    # An order on its way would block deletion.
    db.session.execute(
        update(Order).filter_by(state=OrderState.SHIPPED).values(state=OrderState.DELIVERED)
    )
    session_id = client.get("/me/sessions").json["items"][0]["id"]
    db.session.add_all(
        [
            AlertLimits(user_id=patient.id, **DEFAULT_LIMITS),
            CareTeamNotice(user_id=patient.id, reason=NoticeReason.URGENT_CHAT),
            PendingSms(user_id=patient.id, phone=patient.phone, text="Hello", expires_at=get_now()),
            SocketConnection(socket_id="sample-socket", session_id=session_id),
        ]
    )
    db.session.commit()

    consultation_request = {
        "doctorId": client.get("/doctors").json["items"][0]["id"],
        "complaint": "My ankles are swollen.",
        "recordIds": [client.get("/records").json["items"][0]["id"]],
    }
    consultation_id = client.post("/consultations", json=consultation_request).json["id"]
    client.post(
        "/payments",
        json={"consultationId": consultation_id, "applyCredits": True},
        headers={"Idempotency-Key": str(uuid.uuid4())},
    )
    alert_id = client.get("/alerts").json["items"][0]["id"]
    client.post(f"/alerts/{alert_id}/seen")
    client.post("/auth/code", json={"phone": patient.phone})
    client.post("/auth/verify", json={"phone": patient.phone, "code": "000000"})

    # She also follows her daughter, so that rows exist in both directions.
    daughter = find_profile(ACCOUNTS["viewer"]["phone"])
    ShareGrantFactory(owner=daughter, viewer=patient)
    client.get(f"/shared-patients/{daughter.id}/home")
    client.post(f"/shared-patients/{daughter.id}/encouragements", json={"text": "Love you"})
    return patient


def find_resource_ids(patient):
    """Return the id of one of her rows for each path parameter."""
    resource_ids = {"owner_id": patient.id}
    for parameter, table_name in TABLES_BY_PARAMETER.items():
        columns = db.metadata.tables[table_name].columns
        owner_column = columns.get("user_id", columns.get("owner_id"))
        statement = select(columns.id).where(owner_column == patient.id).limit(1)
        resource_ids[parameter] = db.session.scalars(statement).one()
    return resource_ids
