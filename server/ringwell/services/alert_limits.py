"""A patient's alert limits."""

import uuid

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.alert_limits import DEFAULT_LIMITS, AlertLimits
from ringwell.models.staff import StaffMember

SELECT_LIMITS = select(AlertLimits).where(AlertLimits.user_id == bindparam("user_id"))
# The limits of `owner_id`, defaults applied, as columns, for a statement that runs anyway.
LIMIT_COLUMNS = [
    func.coalesce(
        select(getattr(AlertLimits, name))
        .where(AlertLimits.user_id == bindparam("owner_id"))
        .scalar_subquery(),
        default,
    ).label(name)
    for name, default in DEFAULT_LIMITS.items()
]


def get_alert_limits(user_id: uuid.UUID) -> AlertLimits:
    """Return the patient's limits, or an unsaved row with the defaults."""
    limits = db.session.scalars(SELECT_LIMITS, {"user_id": user_id}).one_or_none()
    return limits or AlertLimits(user_id=user_id, **DEFAULT_LIMITS)


def set_alert_limits(
    user_id: uuid.UUID, staff_member: StaffMember, *, spo2_low: int, hr_high: int, hr_low: int
) -> AlertLimits:
    """Replace the limits in the caller's transaction. They apply to readings uploaded later."""
    values = {
        "spo2_low": spo2_low,
        "hr_high": hr_high,
        "hr_low": hr_low,
        "set_by_id": staff_member.id,
        "set_at": get_now(),
    }
    return db.session.scalars(
        insert(AlertLimits)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[AlertLimits.user_id], set_=values)
        .returning(AlertLimits),
        execution_options={"populate_existing": True},
    ).one()
