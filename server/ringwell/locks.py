"""PostgreSQL locks, each held until the transaction ends."""

import uuid
from typing import TypeVar

from sqlalchemy import func, select

from ringwell.errors import require_found
from ringwell.extensions import Base, db

Model = TypeVar("Model", bound=Base)


def lock_row(model: type[Model], row_id: uuid.UUID) -> Model:
    """Return the reloaded row, locked FOR NO KEY UPDATE, which lets other rows reference it."""
    lock_options = {"of": model, "key_share": True}
    return require_found(
        db.session.get(model, row_id, with_for_update=lock_options, populate_existing=True)
    )


def acquire_advisory_lock(name: str) -> None:
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))
