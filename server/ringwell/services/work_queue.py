"""The health managers' shared work queue, derived from the state of chats, alerts and records."""

from datetime import datetime
from typing import Any, cast

from sqlalchemy import DateTime, Integer, bindparam, case, literal, null, select, union_all
from sqlalchemy.orm import Bundle

from ringwell.models.alert import Alert, AlertState
from ringwell.models.care_team_notice import NoticeReason
from ringwell.models.manager_chat import ManagerThread
from ringwell.models.medical_record import MedicalRecord
from ringwell.models.profile import Profile
from ringwell.pagination import Page, PageQuery, fetch_page
from ringwell.schemas.work_queue import WorkKind

PRIORITIES = {kind: priority for priority, kind in enumerate(WorkKind)}

_chat_priority = case(
    (ManagerThread.urgent_reason == NoticeReason.URGENT_CHAT, PRIORITIES[WorkKind.URGENT_CHAT]),
    (ManagerThread.urgent_reason.is_not(None), PRIORITIES[WorkKind.URGENT_COMPLAINT]),
    (ManagerThread.has_health_concern, PRIORITIES[WorkKind.HEALTH_CONCERN]),
    (ManagerThread.reply_due_at < bindparam("now"), PRIORITIES[WorkKind.OVERDUE_REPLY]),
    else_=PRIORITIES[WorkKind.PENDING_REPLY],
)
_no_deadline = null().cast(DateTime(timezone=True))
_work = union_all(
    select(
        _chat_priority.label("priority"),
        ManagerThread.user_id.label("patient_id"),
        ManagerThread.user_id.label("resource_id"),
        ManagerThread.waiting_since.label("since"),
        ManagerThread.reply_due_at.label("due_at"),
    ).where(ManagerThread.reply_due_at.is_not(None)),
    select(
        literal(PRIORITIES[WorkKind.OPEN_ALERT], Integer),
        Alert.user_id,
        Alert.id,
        Alert.notified_at,
        _no_deadline,
    ).where(Alert.state != AlertState.HANDLED),
    select(
        literal(PRIORITIES[WorkKind.UNSUMMARIZED_RECORD], Integer),
        MedicalRecord.user_id,
        MedicalRecord.id,
        MedicalRecord.created_at,
        _no_deadline,
    ).where(MedicalRecord.summarized_at.is_(None)),
).subquery()
# As a subquery, the name is read for the rows of the page only.
_patient_name = select(Profile.name).where(Profile.id == _work.c.patient_id).scalar_subquery()
_item: Bundle[Any] = Bundle("item", *_work.c, _patient_name.label("patient_name"))
SELECT_WORK_ITEMS = select(_item)


def list_work_items(query: dict[str, Any], now: datetime) -> Page[dict[str, Any]]:
    """Return a page of work, by priority and then oldest first."""
    statement = SELECT_WORK_ITEMS.params(now=now)
    if query["kind"] is not None:
        statement = statement.where(_work.c.priority == PRIORITIES[query["kind"]])
    if query["patient_id"] is not None:
        statement = statement.where(_work.c.patient_id == query["patient_id"])

    sort_columns: Any = (_work.c.priority, _work.c.since, _work.c.resource_id)
    page = fetch_page(statement, cast(PageQuery, query), sort_columns, is_descending=False)
    kinds = list(WorkKind)
    items = [{**row._asdict(), "kind": kinds[row.priority]} for row in page.items]
    return Page(items, page.next_cursor)
