"""Acts as one of a patient's family viewers."""

import uuid
from typing import Any

from flask import Blueprint, request
from sqlalchemy import select

from ringwell.errors import ApiError
from ringwell.extensions import db
from ringwell.models.share_grant import GrantState, ShareGrant
from ringwell.services.encouragements import send_encouragement

blueprint = Blueprint("family", __name__)


@blueprint.post("/encouragements")
def send_sample_encouragement() -> dict[str, Any]:
    """Send a message to the patient `{userId}`."""
    owner_id = uuid.UUID(request.get_json()["userId"])
    grant = db.session.scalar(
        select(ShareGrant).filter_by(owner_id=owner_id, state=GrantState.ACCEPTED).limit(1)
    )
    if grant is None or grant.viewer is None:
        raise ApiError(409, "no_viewer", "This account shares with nobody.")
    send_encouragement(grant.viewer, owner_id, "Thinking of you", uuid.uuid4())
    return {}
