"""Makes a repeated creation request return the row that the first one created."""

import hashlib
import json
from collections.abc import Callable, Mapping
from datetime import datetime, timedelta
from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy import delete

from ringwell.errors import ApiError
from ringwell.extensions import db
from ringwell.models.idempotency_key import IdempotencyKey
from ringwell.services.profiles import lock_profile

# The app reuses a key for 24 hours after each attempt whose result it did not receive, so a key
# must outlast a series of such attempts. A repeat with a deleted key creates a second row.
KEY_RETENTION = timedelta(days=30)


class IdentifiedRow(Protocol):
    @property
    def id(self) -> UUID: ...


RowT = TypeVar("RowT", bound=IdentifiedRow)


def create_once(
    model: type[RowT],
    user_id: UUID,
    key: str | None,
    request: Mapping[str, object],
    create: Callable[[], RowT],
) -> RowT:
    """Call `create` under the profile's lock, unless `user_id` has already used `key`.

    The key is stored in the caller's transaction, so a request that fails does not consume it.
    """
    lock_profile(user_id)
    request_hash = _hash_request(model, request)
    stored_key = db.session.get(IdempotencyKey, (user_id, key)) if key else None
    if stored_key is not None:
        if stored_key.request_hash != request_hash:
            raise ApiError(
                409,
                "idempotency_key_reused",
                "This request was already sent with different details. Please start again.",
            )
        return db.session.get_one(model, stored_key.resource_id, populate_existing=True)

    row = create()
    db.session.add(row)
    db.session.flush()
    if key:
        db.session.add(
            IdempotencyKey(user_id=user_id, key=key, request_hash=request_hash, resource_id=row.id)
        )
    return row


def delete_expired_keys(now: datetime) -> None:
    is_expired = IdempotencyKey.created_at < now - KEY_RETENTION
    db.session.execute(delete(IdempotencyKey).where(is_expired))
    db.session.commit()


def _hash_request(model: type, request: Mapping[str, object]) -> bytes:
    serialized = json.dumps([model.__name__, request], sort_keys=True, default=str)
    return hashlib.sha256(serialized.encode()).digest()
