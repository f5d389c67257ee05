"""Follow-ups: planned and completed by a health manager, shown to the patient as a timeline."""

import uuid
from datetime import UTC, datetime, timedelta
from typing import Any, cast

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import load_only

from ringwell.clock import get_now
from ringwell.errors import ApiError, InvalidInputError
from ringwell.extensions import db
from ringwell.jobs import process_rows
from ringwell.models.follow_up import FollowUp, FollowUpKind, FollowUpState
from ringwell.pagination import Page, PageQuery, fetch_page
from ringwell.services.events import emit_to_user
from ringwell.services.notifications import notify_user

# A call that is under way, or a few minutes late, is not missed.
GRACE_PERIOD = timedelta(hours=1)
MAX_PLANNING_HORIZON = timedelta(days=2 * 365)

SELECT_NEXT_FOLLOW_UP = (
    select(FollowUp)
    .options(load_only(FollowUp.kind, FollowUp.state, FollowUp.due_at, FollowUp.title))
    .where(
        FollowUp.user_id == bindparam("user_id"),
        FollowUp.state == FollowUpState.PLANNED,
        FollowUp.due_at > bindparam("earliest_due_at"),
    )
    .order_by(FollowUp.due_at)
    .limit(1)
)


def find_next_follow_up(user_id: uuid.UUID, now: datetime) -> FollowUp | None:
    parameters = {"user_id": user_id, "earliest_due_at": now - GRACE_PERIOD}
    return db.session.scalar(SELECT_NEXT_FOLLOW_UP, parameters)


def list_follow_ups(user_id: uuid.UUID, query: dict[str, Any]) -> Page[FollowUp]:
    """Return a page, latest first; with `query["is_planned"]`, planned items, soonest first."""
    statement = select(FollowUp).filter_by(user_id=user_id)
    if query["is_planned"] is not None:
        is_planned = FollowUp.state == FollowUpState.PLANNED
        statement = statement.where(is_planned if query["is_planned"] else ~is_planned)
    return fetch_page(
        statement,
        cast(PageQuery, query),
        (FollowUp.due_at, FollowUp.id),
        is_descending=not query["is_planned"],
    )


def _emit_change(user_id: uuid.UUID) -> None:
    emit_to_user(user_id, "follow-up:update", {})


def _require_unfinished(follow_up: FollowUp) -> None:
    if follow_up.state is FollowUpState.DONE:
        raise ApiError(409, "follow_up_done", "This follow-up is already done.")


def plan_follow_up(
    follow_up: FollowUp, *, kind: FollowUpKind, due_at: datetime, title: str, body: str
) -> FollowUp:
    """Plan a new `follow_up`, or replace the plan of a planned or missed one."""
    _require_unfinished(follow_up)
    now = get_now()
    if not now - GRACE_PERIOD < due_at < now + MAX_PLANNING_HORIZON:
        raise InvalidInputError({"dueAt": "Please choose a time within the next two years."})
    if kind is FollowUpKind.EDUCATION and not body:
        raise InvalidInputError({"body": "Please write the article."})

    is_time_new = follow_up.due_at != due_at
    follow_up.kind, follow_up.title, follow_up.body = kind, title, body
    follow_up.due_at = due_at.astimezone(UTC)
    follow_up.state = FollowUpState.PLANNED
    db.session.add(follow_up)
    db.session.flush()
    _emit_change(follow_up.user_id)
    if is_time_new:
        is_article = kind is FollowUpKind.EDUCATION
        notify_user(
            follow_up.user_id,
            kind="follow_up",
            title="A new article for you" if is_article else "A follow-up has been planned",
            body="Your health manager added it to your follow-ups.",
            data={"followUpId": str(follow_up.id)},
        )
    db.session.commit()
    return follow_up


def complete_follow_up(follow_up: FollowUp, outcome: str | None = None) -> FollowUp:
    """Mark a planned or missed `follow_up` done. A repeat changes only the outcome, if given."""
    follow_up.state = FollowUpState.DONE
    follow_up.completed_at = follow_up.completed_at or get_now()
    follow_up.outcome = outcome or follow_up.outcome
    _emit_change(follow_up.user_id)
    db.session.commit()
    return follow_up


def mark_article_read(follow_up: FollowUp) -> FollowUp:
    if follow_up.kind is not FollowUpKind.EDUCATION:
        raise ApiError(409, "not_an_article", "Your health manager will mark this one as done.")
    return complete_follow_up(follow_up)


def cancel_follow_up(follow_up: FollowUp) -> None:
    _require_unfinished(follow_up)
    db.session.delete(follow_up)
    _emit_change(follow_up.user_id)
    db.session.commit()


def mark_missed_follow_ups(now: datetime) -> None:
    is_missed = (FollowUp.state == FollowUpState.PLANNED) & (FollowUp.due_at <= now - GRACE_PERIOD)

    def mark_follow_up(follow_up_id: uuid.UUID) -> None:
        user_id = db.session.scalar(
            update(FollowUp)
            .where(FollowUp.id == follow_up_id, is_missed)
            .values(state=FollowUpState.MISSED)
            .returning(FollowUp.user_id)
        )
        if user_id is not None:
            _emit_change(user_id)

    process_rows(db.session.scalars(select(FollowUp.id).where(is_missed)), mark_follow_up)
