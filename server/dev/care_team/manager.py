"""A simulated health manager, who works through the queue with canned texts."""

import uuid
from datetime import datetime, timedelta
from typing import Any

from dev.articles import ARTICLE_NAMES, read_article
from dev.simulation import StaffClient, care_team_action, create_staff_client
from ringwell.clock import get_now
from ringwell.models.staff import StaffRole

# The automatic manager leaves work this long, so that the waiting states can be seen.
AUTOMATIC_DELAY = timedelta(seconds=10)

CHAT_KINDS = ["urgent_chat", "urgent_complaint", "health_concern", "overdue_reply", "pending_reply"]

URGENT_REPLY = "I have seen your message and I am calling you now. Please keep your phone close."
ALERT_REPLY = (
    "I have looked at the readings around this alert. How were you feeling at the time, "
    "and how do you feel now?"
)
PHOTO_REPLY = "Thank you for the photo. I can see it clearly. Is there anything you want to add?"
GENERAL_REPLY = (
    "Thank you for telling me. I have added it to your notes, and we can go through it together "
    "at your next follow-up."
)
SUMMARIES = {
    "lab": "I have filed your lab results. We will go through them at your next follow-up.",
    "imaging": "I have filed your scan report, so that you can attach it to a consultation.",
    "discharge": "I have filed your hospital letter and noted the follow-up that it asks for.",
    "prescription": "I have filed this prescription with your other records.",
    "other": "I have read this document and filed it with your other records.",
}


def list_work(client: StaffClient, kinds: list[str], user_id: uuid.UUID | None) -> list[Any]:
    """Return the queue's items of `kinds`: all of one patient's, or everyone's older ones."""
    patient_filter = f"&patientId={user_id}" if user_id else ""
    latest_since = get_now() - (timedelta() if user_id else AUTOMATIC_DELAY)
    return [
        item
        for kind in kinds
        for item in client.send_request("GET", f"/staff/work-queue?kind={kind}{patient_filter}")[
            "items"
        ]
        if datetime.fromisoformat(item["since"]) <= latest_since
    ]


def choose_reply(work_kind: str, messages: list[Any]) -> str:
    if work_kind.startswith("urgent"):
        return URGENT_REPLY
    message = next(message for message in messages if message["sender"] == "patient")
    if message["alert"]:
        return ALERT_REPLY
    return PHOTO_REPLY if message["image"] else GENERAL_REPLY


@care_team_action(is_automatic=True)
def reply_to_chats(user_id: uuid.UUID | None) -> None:
    client = create_staff_client(StaffRole.MANAGER)
    for item in list_work(client, CHAT_KINDS, user_id):
        path = f"/staff/patients/{item['patientId']}/messages"
        messages = client.send_request("GET", path)["items"]
        reply = {
            "text": choose_reply(item["kind"], messages),
            "lastReadMessageId": messages[0]["id"] if messages else None,
        }
        client.send_request("POST", path, reply)


@care_team_action(is_automatic=True)
def summarize_records(user_id: uuid.UUID | None) -> None:
    client = create_staff_client(StaffRole.MANAGER)
    for item in list_work(client, ["unsummarized_record"], user_id):
        path = f"/staff/records/{item['resourceId']}"
        record = client.send_request("GET", path)
        client.send_request("PUT", f"{path}/summary", {"summary": SUMMARIES[record["type"]]})


@care_team_action(is_automatic=False)
def handle_alerts(user_id: uuid.UUID | None) -> None:
    client = create_staff_client(StaffRole.MANAGER)
    for item in list_work(client, ["open_alert"], user_id):
        client.send_request("POST", f"/staff/alerts/{item['resourceId']}/handle")


def list_follow_up_paths(client: StaffClient, user_id: uuid.UUID | None) -> list[str]:
    patients = (
        [{"id": user_id}] if user_id else client.send_request("GET", "/staff/patients")["items"]
    )
    return [f"/staff/patients/{patient['id']}/follow-ups" for patient in patients]


@care_team_action(is_automatic=False)
def plan_call(user_id: uuid.UUID | None) -> None:
    client = create_staff_client(StaffRole.MANAGER)
    due_at = (get_now() + timedelta(hours=3)).replace(minute=0, second=0, microsecond=0)
    call = {
        "kind": "call",
        "dueAt": due_at.isoformat(),
        "title": "Check-in call",
        "body": "I will call to hear how your week has been. It takes about **10 minutes**.",
    }
    for path in list_follow_up_paths(client, user_id):
        client.send_request("POST", path, call)


@care_team_action(is_automatic=False)
def send_article(user_id: uuid.UUID | None) -> None:
    client = create_staff_client(StaffRole.MANAGER)
    due_at = (get_now() + timedelta(days=3)).replace(minute=0, second=0, microsecond=0)
    for path in list_follow_up_paths(client, user_id):
        item_count = len(client.send_request("GET", path)["items"])
        article = read_article(ARTICLE_NAMES[item_count % len(ARTICLE_NAMES)])
        client.send_request(
            "POST", path, {"kind": "education", "dueAt": due_at.isoformat(), **article}
        )


@care_team_action(is_automatic=False)
def complete_next_follow_up(user_id: uuid.UUID | None) -> None:
    client = create_staff_client(StaffRole.MANAGER)
    for path in list_follow_up_paths(client, user_id):
        for follow_up in client.send_request("GET", f"{path}?isPlanned=true&limit=1")["items"]:
            outcome = {"outcome": "We went through this together. Nothing needs to change."}
            client.send_request("POST", f"/staff/follow-ups/{follow_up['id']}/complete", outcome)
