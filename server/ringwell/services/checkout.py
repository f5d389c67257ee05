"""Previews a cart and turns it into an unpaid order."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import select

from ringwell.errors import ApiError, InvalidInputError, require_found
from ringwell.extensions import db
from ringwell.models.address import ADDRESS_FIELD_NAMES, Address
from ringwell.models.drug import Drug
from ringwell.models.order import MAX_SUBTOTAL, Order, OrderAddress, OrderItem
from ringwell.models.prescription import Prescription
from ringwell.models.profile import Profile
from ringwell.services.allergy_matches import AllergyMatch, find_allergy_matches
from ringwell.services.cart_rules import Block, CartLine, CartReview, review_cart
from ringwell.services.catalog.drugs import load_drugs
from ringwell.services.idempotency import create_once
from ringwell.services.prescription_usage import compute_balances
from ringwell.services.shared_ingredients import (
    SharedIngredient,
    find_shared_ingredients,
    list_current_medicines,
)

# Enough for every valid prescription, and for the expired ones that explain a block.
RECENT_PRESCRIPTION_COUNT = 50


@dataclass(frozen=True)
class PreviewLine:
    drug: Drug
    qty: int
    previous_price: int | None
    is_prescribed: bool


@dataclass(frozen=True)
class CheckoutPreview:
    items: list[PreviewLine]
    blocks: list[Block]
    allergy_matches: list[AllergyMatch]
    shared_ingredients: list[SharedIngredient]
    prescription: Prescription | None
    subtotal: int


def preview_checkout(profile: Profile, request: dict[str, Any], now: datetime) -> CheckoutPreview:
    review = _review_request(profile.id, request, now)
    drugs = [line.drug for line in review.lines]
    seen_prices = {item["drug_id"]: item.get("seen_price") for item in request["items"]}
    balance = review.prescription

    def build_line(line: CartLine) -> PreviewLine:
        seen_price = seen_prices[line.drug.id]
        return PreviewLine(
            line.drug,
            line.qty,
            previous_price=None if line.drug.price in (None, seen_price) else seen_price,
            is_prescribed=balance is not None and balance.get_remaining_qty(line.drug.id) > 0,
        )

    return CheckoutPreview(
        items=[build_line(line) for line in review.lines],
        blocks=review.blocks,
        allergy_matches=find_allergy_matches(drugs, profile.allergies),
        shared_ingredients=find_shared_ingredients(drugs, list_current_medicines(profile.id)),
        prescription=balance.prescription if balance else None,
        subtotal=review.subtotal,
    )


def create_order(
    user_id: uuid.UUID, request: dict[str, Any], idempotency_key: str | None, now: datetime
) -> Order:
    """Create an unpaid order. It holds no stock until its payment starts."""
    order = create_once(
        Order, user_id, idempotency_key, request, lambda: _build_order(user_id, request, now)
    )
    db.session.commit()
    return order


def _build_order(user_id: uuid.UUID, request: dict[str, Any], now: datetime) -> Order:
    address = require_found(
        db.session.scalar(select(Address).filter_by(id=request["address_id"], user_id=user_id))
    )
    review = _review_request(user_id, request, now)
    review.raise_if_blocked()
    if request.get("expected_subtotal", review.subtotal) != review.subtotal:
        raise ApiError(409, "price_changed", "A price has changed. Please check the new total.")
    return Order(
        user_id=user_id,
        prescription_id=review.prescription_id,
        address_id=address.id,
        address=OrderAddress(**{name: getattr(address, name) for name in ADDRESS_FIELD_NAMES}),
        items=[
            OrderItem(drug=line.drug, line_index=index, qty=line.qty, price=line.drug.price)
            for index, line in enumerate(review.lines)
        ],
        subtotal=review.subtotal,
        total=review.subtotal,
        created_at=now,
    )


def _review_request(user_id: uuid.UUID, request: dict[str, Any], now: datetime) -> CartReview:
    drugs = load_drugs([item["drug_id"] for item in request["items"]])
    if len(drugs) < len(request["items"]):
        raise InvalidInputError({"items": "A medicine in your cart is not in our catalogue."})
    lines = [CartLine(drugs[item["drug_id"]], item["qty"]) for item in request["items"]]
    prescriptions = _load_prescriptions(user_id, request.get("prescription_id"))
    review = review_cart(lines, compute_balances(prescriptions), now)
    if review.subtotal > MAX_SUBTOTAL and not review.blocks:
        raise InvalidInputError({"items": "That is too much for one order. Please order less."})
    return review


def _load_prescriptions(
    user_id: uuid.UUID, prescription_id: uuid.UUID | None
) -> Sequence[Prescription]:
    """Return the prescription that the client named, or else the recent ones, newest first."""
    statement = select(Prescription).filter_by(user_id=user_id)
    if prescription_id is None:
        newest_first = statement.order_by(Prescription.issued_at.desc())
        return db.session.scalars(newest_first.limit(RECENT_PRESCRIPTION_COUNT)).all()
    prescription = require_found(db.session.scalar(statement.filter_by(id=prescription_id)))
    return [prescription]
