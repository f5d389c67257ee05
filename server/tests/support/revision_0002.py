"""Rows as the release at revision 0002 stored them. Add to them, but never change their format."""

import uuid
from datetime import UTC, date, datetime, time

from ringwell.encryption import encrypt_bytes

STORED_AT = datetime(2026, 3, 2, 8, 5, tzinfo=UTC)
USER_ID, DRUG_ID, ORDER_ID, MEDICATION_ID, DOSE_TIME_ID = (uuid.uuid4() for _ in range(5))
PRESSURE_ID, GLUCOSE_ID = uuid.uuid4(), uuid.uuid4()


def build_rows():
    """Return `(table_name, values)` pairs, each after the rows that it references."""
    return [
        *build_account_rows(),
        *build_measurement_rows(),
        *build_alert_rows("bp_high", 231, 85),
        *build_alert_rows("glucose_low", 2.5 * 18.016),
        # Its measurement was deleted.
        *build_alert_rows("glucose_high", 450),
        *build_medication_rows(),
        *build_order_rows(),
    ]


def build_account_rows():
    profile = {
        "id": USER_ID,
        "phone": "+12025550170",
        "name": "Ruth Adler",
        "birth_year": 1951,
        "conditions": ["Hypertension"],
        "allergies": ["Penicillin"],
        "display_mode": "large",
        "time_zone": "UTC",
        "is_viewer_only": False,
        "accepted_notice_version": 1,
        "credit_balance": 0,
        "created_at": STORED_AT,
    }
    thread = {"user_id": USER_ID, "waiting_since": STORED_AT, "reply_due_at": STORED_AT}
    idempotency_key = {
        "user_id": USER_ID,
        "key": "order-key",
        "request_hash": b"hash",
        "resource_id": ORDER_ID,
        "created_at": STORED_AT,
    }
    return [("profile", profile), ("manager_thread", thread), ("idempotency_key", idempotency_key)]


def build_measurement_rows():
    common = {"user_id": USER_ID, "measured_at": STORED_AT}
    pressure = {"id": PRESSURE_ID, "kind": "blood_pressure", "systolic": 231, "diastolic": 85}
    glucose = {"id": GLUCOSE_ID, "kind": "glucose", "glucose": 2.5, "glucose_unit": "mmol/L"}
    return [("measurement", common | pressure), ("measurement", common | glucose)]


def build_alert_rows(kind, value, secondary_value=None):
    common = {"value": value, "secondary_value": secondary_value, "end_at": STORED_AT}
    alert = {
        "id": uuid.uuid4(),
        "user_id": USER_ID,
        "kind": kind,
        "state": "open",
        "at": STORED_AT,
        "created_at": STORED_AT,
        "notified_at": STORED_AT,
        "has_deferred_notification": False,
    }
    episode = {"id": uuid.uuid4(), "alert_id": alert["id"], "start_at": STORED_AT}
    return [("alert", common | alert), ("alert_episode", common | episode)]


def build_medication_rows():
    dose_time = {
        "id": str(DOSE_TIME_ID),
        "time": "08:00:00",
        "units": 1.0,
        "first_date": "2026-03-02",
    }
    schedule = {
        "first_date": "2026-03-02",
        "is_active": True,
        "weekdays": [1, 2, 3, 4, 5, 6, 7],
        "dose_times": [dose_time],
    }
    medication = {
        "id": MEDICATION_ID,
        "user_id": USER_ID,
        "name": encrypt_bytes(b"Aspirin 81 mg"),
        "active_ingredients": ["aspirin"],
        "instructions": encrypt_bytes(b"With food"),
        "needs_review": False,
        "unit": "tablet",
        "state": "active",
        "schedule_history": [schedule],
        "counted_units": 10,
        "counted_at": STORED_AT,
        "created_at": STORED_AT,
    }
    dose_record = {
        "medication_id": MEDICATION_ID,
        "dose_time_id": DOSE_TIME_ID,
        "date": date(2026, 3, 2),
        "user_id": USER_ID,
        "time": time(8),
        "units": 1,
        "status": "taken",
        "recorded_at": STORED_AT,
    }
    return [("medication", medication), ("dose_record", dose_record)]


def build_order_rows():
    drug = {
        "id": DRUG_ID,
        "sku": "SKU-1",
        "product_key": uuid.uuid4(),
        "name": "Aspirin",
        "generic_name": "aspirin",
        "active_ingredients": ["aspirin"],
        "strength": "81 mg",
        "dosage_form": "tablet",
        "pack": "30 tablets",
        "rx_only": False,
        "is_controlled": False,
        "category": "Pain & fever",
        "price": 360,
        "stock": 5,
    }
    order = {
        "id": ORDER_ID,
        "user_id": USER_ID,
        "state": "shipped",
        "is_reserved": True,
        "subtotal": 360,
        "credits_used": 0,
        "total": 360,
        "created_at": STORED_AT,
        "paid_at": STORED_AT,
    }
    item = {"order_id": ORDER_ID, "drug_id": DRUG_ID, "line_index": 0, "qty": 1, "price": 360}
    return [("drug", drug), ("order", order), ("order_item", item)]
