"""The credits ledger: the only code that changes `Profile.credit_balance`."""

import uuid

from sqlalchemy import select, update

from ringwell.extensions import db
from ringwell.models.credit import CreditEntry, CreditReason, CreditRefKind
from ringwell.models.profile import Profile
from ringwell.pagination import Page, PageQuery, fetch_page

SIGNUP_CREDITS = 100


def add_credit_entry(
    user_id: uuid.UUID,
    delta: int,
    reason: CreditReason,
    description: str,
    ref_kind: CreditRefKind | None = None,
    ref_id: uuid.UUID | None = None,
) -> None:
    """Append a non-zero `delta` and move the balance with it, in the caller's transaction."""
    db.session.execute(
        update(Profile).filter_by(id=user_id).values(credit_balance=Profile.credit_balance + delta),
        execution_options={"synchronize_session": "fetch"},
    )
    db.session.add(
        CreditEntry(
            user_id=user_id,
            delta=delta,
            reason=reason,
            description=description,
            ref_kind=ref_kind,
            ref_id=ref_id,
        )
    )


def grant_signup_credits(user_id: uuid.UUID) -> None:
    add_credit_entry(user_id, SIGNUP_CREDITS, CreditReason.SIGNUP, "Welcome credits")


def list_credit_entries(profile: Profile, query: PageQuery) -> Page[CreditEntry]:
    statement = select(CreditEntry).filter_by(user_id=profile.id)
    return fetch_page(statement, query, (CreditEntry.at, CreditEntry.id))
