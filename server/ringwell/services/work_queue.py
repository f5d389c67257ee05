"""The health managers' shared work queue, derived from the state of chats, alerts and records."""

from datetime import datetime
from typing import Any, cast

from sqlalchemy import DateTime, Integer, Select, case, literal, null, select, union_all
from sqlalchemy.orm import Bundle

from ringwell.models.alert import Alert, AlertState
from ringwell.models.care_team_notice import NoticeReason
from ringwell.models.manager_chat import ManagerThread
from ringwell.models.medical_record import MedicalRecord
from ringwell.models.profile import Profile
from ringwell.pagination import Page, PageQuery, paginate
from ringwell.schemas.work_queue import WorkKind

PRIORITIES = {kind: priority for priority, kind in enumerate(WorkKind)}


def _select_chats(now: datetime) -> Select[*tuple[Any, ...]]:
    priority = case(
        (ManagerThread.urgent_reason == NoticeReason.URGENT_CHAT, PRIORITIES[WorkKind.URGENT_CHAT]),
        (ManagerThread.urgent_reason.is_not(None), PRIORITIES[WorkKind.URGENT_COMPLAINT]),
        (ManagerThread.reply_due_at < now, PRIORITIES[WorkKind.OVERDUE_REPLY]),
        else_=PRIORITIES[WorkKind.PENDING_REPLY],
    )
    return select(
        priority.label("priority"),
        ManagerThread.user_id.label("patient_id"),
        ManagerThread.user_id.label("resource_id"),
        ManagerThread.waiting_since.label("since"),
        ManagerThread.reply_due_at.label("due_at"),
    ).where(ManagerThread.reply_due_at.is_not(None))


def list_work_items(query: dict[str, Any], now: datetime) -> Page[dict[str, Any]]:
    """Return a page of work, by priority and then oldest first."""
    no_deadline = null().cast(DateTime(timezone=True))
    work = union_all(
        _select_chats(now),
        select(
            literal(PRIORITIES[WorkKind.OPEN_ALERT], Integer),
            Alert.user_id,
            Alert.id,
            Alert.notified_at,
            no_deadline,
        ).where(Alert.state != AlertState.HANDLED),
        select(
            literal(PRIORITIES[WorkKind.UNSUMMARIZED_RECORD], Integer),
            MedicalRecord.user_id,
            MedicalRecord.id,
            MedicalRecord.created_at,
            no_deadline,
        ).where(MedicalRecord.summarized_at.is_(None)),
    ).subquery()

    item: Bundle[Any] = Bundle("item", *work.c, Profile.name.label("patient_name"))
    statement = select(item).join_from(work, Profile, Profile.id == work.c.patient_id)
    if query["kind"] is not None:
        statement = statement.where(work.c.priority == PRIORITIES[query["kind"]])
    if query["patient_id"] is not None:
        statement = statement.where(work.c.patient_id == query["patient_id"])

    sort_columns: Any = (work.c.priority, work.c.since, work.c.resource_id)
    page = paginate(statement, cast(PageQuery, query), sort_columns, is_descending=False)
    kinds = list(WorkKind)
    items = [{**row._asdict(), "kind": kinds[row.priority]} for row in page.items]
    return Page(items, page.next_cursor)
