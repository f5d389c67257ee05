"""Side effects that must not happen unless the current transaction commits."""

from collections.abc import Callable

import structlog
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from ringwell.extensions import db

CALLBACKS_KEY = "after_commit_callbacks"

logger = structlog.get_logger()


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` after the next commit; a rollback discards it. It must not use the session.

    A failing callback is logged and skipped: the data is committed, and the periodic jobs and
    the app's refetch recover from a lost task or event.
    """
    session = db.session()
    if not session.in_transaction():
        session.begin()
    session.info.setdefault(CALLBACKS_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def run_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop(CALLBACKS_KEY, []):
        try:
            callback()
        except Exception:
            logger.exception("after_commit_callback_failed")


@event.listens_for(Session, "after_transaction_end")
def discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(CALLBACKS_KEY, None)
