"""Populates a manager chat, to try paging and to measure the list."""

import uuid
from datetime import timedelta
from typing import Any

from flask import Blueprint, request
from sqlalchemy import func, insert, select

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.manager_chat import ManagerMessage, ManagerSender

blueprint = Blueprint("care", __name__)


@blueprint.post("/manager-messages")
def add_older_messages() -> dict[str, Any]:
    """Insert `{count}` messages before the oldest one of `{userId}`. Number 1 is the oldest."""
    body = request.get_json()
    user_id, count = uuid.UUID(body["userId"]), int(body["count"])
    oldest_at = db.session.scalar(select(func.min(ManagerMessage.at)).filter_by(user_id=user_id))
    rows = [
        {
            "user_id": user_id,
            "sender": ManagerSender.PATIENT,
            "text": f"Earlier message {index + 1}",
            "at": (oldest_at or get_now()) - timedelta(hours=count - index),
        }
        for index in range(count)
    ]
    db.session.execute(insert(ManagerMessage), rows)
    db.session.commit()
    return {}
