"""Simulated doctors. Their replies and prescriptions are sample text, not medical advice."""

import uuid
from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any

from sqlalchemy import select

from dev.simulation import StaffClient, care_team_action
from ringwell.extensions import db
from ringwell.models.consultation import OPEN_STATES, Consultation
from ringwell.models.doctor import Doctor

FIRST_REPLY = (
    "Hello, and thank you for writing. I have read your message. How have you been feeling this "
    "week, and have you noticed any side effects?"
)
FINAL_REPLY = "Thank you. Please carry on as before. I have written your prescription."

# The first word found in the complaint selects the search query and the dose.
SAMPLE_PRESCRIPTIONS = {
    "metformin": ("metformin 500 mg", "One tablet twice a day, with meals"),
    "lisinopril": ("lisinopril 10 mg", "One tablet each morning"),
    "amlodipine": ("amlodipine 5 mg", "One tablet each morning"),
}


@dataclass(frozen=True)
class QueueEntry:
    doctor: Doctor
    client: StaffClient
    item: dict[str, Any]

    def send_request(self, method: str, subpath: str = "", body: object = None) -> Any:
        path = f"/staff/consultations/{self.item['id']}{subpath}"
        return self.client.send_request(method, path, body)


def list_queue_entries(user_id: uuid.UUID | None) -> Iterator[QueueEntry]:
    busy_doctor_ids = select(Consultation.doctor_id).where(Consultation.state.in_(OPEN_STATES))
    for doctor in db.session.scalars(select(Doctor).where(Doctor.id.in_(busy_doctor_ids))).all():
        client = StaffClient(doctor.staff_member)
        for item in client.send_request("GET", "/staff/consultations?limit=100")["items"]:
            if user_id is None or item["patientId"] == str(user_id):
                yield QueueEntry(doctor, client, item)


def send_first_reply(entry: QueueEntry) -> None:
    entry.send_request("POST", "/messages", {"text": FIRST_REPLY})


def finish_consultation(entry: QueueEntry) -> None:
    complaint = entry.send_request("GET")["complaint"].lower()
    name = next((name for name in SAMPLE_PRESCRIPTIONS if name in complaint), "amlodipine")
    query, dose = SAMPLE_PRESCRIPTIONS[name]
    drug = entry.client.send_request("GET", f"/staff/drugs?q={query}")["items"][0]
    entry.send_request("POST", "/messages", {"text": FINAL_REPLY})
    items = [{"drugId": drug["id"], "dose": dose, "qty": 1}]
    entry.send_request("POST", "/prescriptions", {"items": items})
    entry.send_request("POST", "/close")


@care_team_action(is_automatic=True)
def advance_consultations(user_id: uuid.UUID | None) -> None:
    """Online doctors ask one question, and prescribe once the patient has answered."""
    for entry in list_queue_entries(user_id):
        if entry.doctor.online and entry.item["needsReply"]:
            run_step = send_first_reply if entry.item["state"] == "waiting" else finish_consultation
            run_step(entry)


@care_team_action(is_automatic=False)
def reply_as_doctor(user_id: uuid.UUID | None) -> None:
    for entry in list_queue_entries(user_id):
        send_first_reply(entry)


@care_team_action(is_automatic=False)
def prescribe_and_close(user_id: uuid.UUID | None) -> None:
    for entry in list_queue_entries(user_id):
        finish_consultation(entry)


@care_team_action(is_automatic=False)
def lower_oxygen_limit(user_id: uuid.UUID | None) -> None:
    for entry in list_queue_entries(user_id):
        if entry.item["state"] == "active":
            entry.send_request("PUT", "/alert-limits", {"spo2Low": 88, "hrHigh": 120, "hrLow": 45})
