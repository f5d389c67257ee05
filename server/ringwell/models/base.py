"""Column types and mixins that models share."""

import uuid
from datetime import datetime
from typing import Annotated

from sqlalchemy import Dialect, ForeignKey, LargeBinary, TypeDecorator
from sqlalchemy.orm import Mapped, mapped_column

from ringwell.clock import get_now
from ringwell.encryption import decrypt_bytes, encrypt_bytes

UuidKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
CreatedAt = Annotated[datetime, mapped_column(default=get_now)]


def create_profile_foreign_key() -> ForeignKey:
    """Return a key to `profile.id` whose row is deleted with the account."""
    return ForeignKey("profile.id", ondelete="CASCADE")


class OwnedMixin:
    """A row that belongs to one account. Give the table an index that starts with `user_id`."""

    id: Mapped[UuidKey] = mapped_column(sort_order=-2)
    user_id: Mapped[uuid.UUID] = mapped_column(create_profile_foreign_key(), sort_order=-1)


class EncryptedText(TypeDecorator[str]):
    """Text that is encrypted at rest, so SQL cannot search, sort or compare it."""

    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> bytes | None:
        return None if value is None else encrypt_bytes(value.encode())

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> str | None:
        return None if value is None else decrypt_bytes(value).decode()
