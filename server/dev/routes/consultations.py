"""Ages one consultation, so that the refund job can run without affecting any other."""

import uuid
from datetime import timedelta

from flask import Blueprint, request
from sqlalchemy import update

from ringwell.extensions import db
from ringwell.models.consultation import Consultation

blueprint = Blueprint("consultations", __name__)


@blueprint.post("/consultations/<uuid:consultation_id>/backdate")
def backdate_consultation(consultation_id: uuid.UUID) -> dict[str, str]:
    """Move the consultation's opening and payment `{hours}` into the past."""
    age = timedelta(hours=request.get_json()["hours"])
    db.session.execute(
        update(Consultation)
        .filter_by(id=consultation_id)
        .values(opened_at=Consultation.opened_at - age, paid_at=Consultation.paid_at - age)
    )
    db.session.commit()
    return {}
