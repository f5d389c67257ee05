"""The address book. While it has an address, exactly one is the default."""

import uuid
from collections.abc import Sequence
from typing import Any

from sqlalchemy import select

from ringwell.errors import ApiError, NotFoundError
from ringwell.extensions import db
from ringwell.models.address import Address
from ringwell.services.profiles import lock_profile

IDENTIFYING_FIELDS = ("recipient", "phone", "line", "city")
MAX_ADDRESS_COUNT = 20


def list_addresses(user_id: uuid.UUID) -> Sequence[Address]:
    """Return the default address, then the others, newest first."""
    return db.session.scalars(
        select(Address)
        .filter_by(user_id=user_id)
        .order_by(Address.is_default.desc(), Address.created_at.desc())
        .execution_options(populate_existing=True)
    ).all()


def create_address(user_id: uuid.UUID, values: dict[str, Any]) -> Address:
    """Add the address. One that is already in the book, as after a resend, is updated instead."""
    addresses = _lock_address_book(user_id)
    for address in addresses:
        if all(getattr(address, name) == values[name] for name in IDENTIFYING_FIELDS):
            return _save_address(_pop_address(addresses, address.id), values, addresses)
    if len(addresses) >= MAX_ADDRESS_COUNT:
        message = f"You can keep up to {MAX_ADDRESS_COUNT} addresses. Please delete one first."
        raise ApiError(409, "address_limit", message)
    return _save_address(Address(user_id=user_id), values, addresses)


def update_address(user_id: uuid.UUID, address_id: uuid.UUID, values: dict[str, Any]) -> Address:
    addresses = _lock_address_book(user_id)
    return _save_address(_pop_address(addresses, address_id), values, addresses)


def delete_address(user_id: uuid.UUID, address_id: uuid.UUID) -> None:
    addresses = _lock_address_book(user_id)
    db.session.delete(_pop_address(addresses, address_id))
    db.session.flush()
    if addresses:
        addresses[0].is_default = True
    db.session.commit()


def _lock_address_book(user_id: uuid.UUID) -> list[Address]:
    lock_profile(user_id)
    return list(list_addresses(user_id))


def _pop_address(addresses: list[Address], address_id: uuid.UUID) -> Address:
    for address in addresses:
        if address.id == address_id:
            addresses.remove(address)
            return address
    raise NotFoundError


def _save_address(address: Address, values: dict[str, Any], others: list[Address]) -> Address:
    is_default = values.get("is_default", bool(address.is_default)) or not others
    # The unique index allows one default at any moment, so the old one is cleared first.
    for row in (address, *others):
        row.is_default = False
    db.session.flush()

    for name, value in values.items():
        setattr(address, name, value)
    address.is_default = is_default
    if not is_default:
        others[0].is_default = True
    db.session.add(address)
    db.session.commit()
    return address
