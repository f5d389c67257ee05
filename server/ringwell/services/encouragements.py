"""Encouragement from a viewer to the patient."""

import uuid
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from ringwell.errors import ApiError
from ringwell.extensions import db
from ringwell.models.encouragement import Encouragement
from ringwell.models.profile import Profile
from ringwell.pagination import Page, PageQuery, fetch_page
from ringwell.services.events import emit_to_user
from ringwell.services.notifications import notify_user

HOME_DISPLAY_PERIOD = timedelta(days=7)


def send_encouragement(
    sender: Profile, owner_id: uuid.UUID, text: str, encouragement_id: uuid.UUID
) -> Encouragement:
    """Store and announce the message. A repeated `encouragement_id` returns the first one."""
    inserted_id = db.session.scalar(
        insert(Encouragement)
        .values(id=encouragement_id, user_id=owner_id, sender_id=sender.id, text=text)
        .on_conflict_do_nothing()
        .returning(Encouragement.id)
    )
    encouragement = db.session.get_one(Encouragement, encouragement_id)
    if (encouragement.user_id, encouragement.sender_id) != (owner_id, sender.id):
        raise ApiError(409, "id_in_use", "We could not send that. Please try again.")
    if inserted_id is not None:
        emit_to_user(owner_id, "encouragement:new", {"id": str(encouragement_id)})
        # The text stays off the lock screen, since it may mention the patient's health.
        notify_user(
            owner_id,
            kind="encouragement",
            title=f"A message from {sender.display_name}",
            body="Open Ringwell to read it.",
            subject_id=sender.id,
        )
    db.session.commit()
    return encouragement


def list_encouragements(profile: Profile, query: PageQuery) -> Page[Encouragement]:
    statement = select(Encouragement).filter_by(user_id=profile.id)
    return fetch_page(statement, query, (Encouragement.at, Encouragement.id))


def find_recent_encouragement(user_id: uuid.UUID, now: datetime) -> Encouragement | None:
    return db.session.scalar(
        select(Encouragement)
        .where(Encouragement.user_id == user_id, Encouragement.at > now - HOME_DISPLAY_PERIOD)
        .order_by(Encouragement.at.desc())
        .limit(1)
    )
