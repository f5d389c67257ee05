"""The rules that decide whether a cart can be ordered. They read no database."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from ringwell.errors import ApiError
from ringwell.models.cart import BlockCause, BlockRemedy
from ringwell.models.drug import Drug
from ringwell.models.prescription import PrescriptionStatus
from ringwell.schemas.checkout import BlockSchema
from ringwell.services.prescription_usage import PrescriptionBalance

_CONSULT = BlockRemedy.CONSULT_DOCTOR
_EXPLANATIONS = {
    BlockCause.CONTROLLED: (
        "{name} is a controlled medicine, which we do not sell.",
        BlockRemedy.REMOVE,
    ),
    BlockCause.UNAVAILABLE: ("{name} is not available at the moment.", BlockRemedy.REMOVE),
    BlockCause.OUT_OF_STOCK: ("{name} is out of stock.", BlockRemedy.REMOVE),
    BlockCause.LOW_STOCK: ("We have only {packs} of {name} in stock.", BlockRemedy.LOWER_QTY),
    BlockCause.PRESCRIPTION_REQUIRED: ("{name} needs a prescription.", _CONSULT),
    BlockCause.PRESCRIPTION_EXPIRED: ("Your prescription for {name} has expired.", _CONSULT),
    BlockCause.PRESCRIPTION_REVOKED: (
        "Your doctor withdrew the prescription for {name}.",
        _CONSULT,
    ),
    BlockCause.PRESCRIPTION_USED: (
        "You have ordered all the {name} on your prescription.",
        _CONSULT,
    ),
    BlockCause.PRESCRIPTION_EXCEEDED: (
        "Your prescription has {packs} of {name} left.",
        BlockRemedy.LOWER_QTY,
    ),
    BlockCause.OTHER_PRESCRIPTION: (
        "{name} is on another prescription, and one order can use only one.",
        BlockRemedy.ORDER_SEPARATELY,
    ),
    BlockCause.OTHER_PACK_PRESCRIBED: (
        "Your prescription is for another pack of {name}.",
        BlockRemedy.REPLACE,
    ),
}


@dataclass(frozen=True)
class CartLine:
    drug: Drug
    qty: int


@dataclass(frozen=True)
class Block:
    drug: Drug
    cause: BlockCause
    max_qty: int = 0
    replacement: Drug | None = None

    @property
    def message(self) -> str:
        packs = "1 pack" if self.max_qty == 1 else f"{self.max_qty} packs"
        return _EXPLANATIONS[self.cause][0].format(name=self.drug.display_name, packs=packs)

    @property
    def remedy(self) -> BlockRemedy:
        return _EXPLANATIONS[self.cause][1]


@dataclass(frozen=True)
class CartReview:
    lines: Sequence[CartLine]
    blocks: list[Block]
    prescription: PrescriptionBalance | None

    @property
    def prescription_id(self) -> uuid.UUID | None:
        return self.prescription.prescription.id if self.prescription else None

    @property
    def subtotal(self) -> int:
        return sum((line.drug.price or 0) * line.qty for line in self.lines)

    def raise_if_blocked(self) -> None:
        if self.blocks:
            raise ApiError(
                409,
                "checkout_blocked",
                " ".join(block.message for block in self.blocks),
                {"blocks": BlockSchema(many=True).dump(self.blocks)},
            )


def review_cart(
    lines: Sequence[CartLine], balances: Sequence[PrescriptionBalance], now: datetime
) -> CartReview:
    """Choose one of `balances`, which are newest first, and find the lines that are blocked."""
    valid_balances = [
        balance
        for balance in balances
        if balance.prescription.get_status(now) is PrescriptionStatus.VALID
    ]
    chosen_balance = _choose_prescription(lines, valid_balances)
    blocks = []
    for line in lines:
        line_blocks = [_check_supply(line)]
        allowed_qty = chosen_balance.get_remaining_qty(line.drug.id) if chosen_balance else 0
        if line.drug.rx_only and line.qty > allowed_qty:
            line_blocks.append(
                _check_valid_prescriptions(line, allowed_qty, valid_balances)
                or Block(line.drug, _explain_missing_prescription(line.drug, balances, now))
            )
        # The stricter limit comes first, so that one correction is enough.
        if block := min(filter(None, line_blocks), key=lambda b: b.max_qty, default=None):
            blocks.append(block)
    return CartReview(lines, blocks, chosen_balance)


def _choose_prescription(
    lines: Sequence[CartLine], valid_balances: Sequence[PrescriptionBalance]
) -> PrescriptionBalance | None:
    """Prefer the prescription that covers the most lines, then the first to expire."""

    def count_covered(balance: PrescriptionBalance) -> tuple[int, int, int]:
        pairs = [(line, balance.get_remaining_qty(line.drug.id)) for line in lines]
        return (
            sum(line.drug.rx_only and line.qty <= remaining for line, remaining in pairs),
            sum(line.drug.rx_only and remaining > 0 for line, remaining in pairs),
            sum(remaining > 0 for _, remaining in pairs),
        )

    candidates = [balance for balance in valid_balances if any(count_covered(balance))]
    candidates.sort(key=lambda balance: balance.prescription.expires_at)
    return max(candidates, key=count_covered, default=None)


def _check_supply(line: CartLine) -> Block | None:
    drug = line.drug
    if drug.is_controlled:
        return Block(drug, BlockCause.CONTROLLED)
    if drug.price is None:
        return Block(drug, BlockCause.UNAVAILABLE)
    if line.qty > drug.stock:
        cause = BlockCause.LOW_STOCK if drug.stock else BlockCause.OUT_OF_STOCK
        return Block(drug, cause, drug.stock)
    return None


def _check_valid_prescriptions(
    line: CartLine, allowed_qty: int, valid_balances: Sequence[PrescriptionBalance]
) -> Block | None:
    """Return the block that the patient can clear without a doctor, if there is one."""
    drug = line.drug
    if allowed_qty:
        return Block(drug, BlockCause.PRESCRIPTION_EXCEEDED, allowed_qty)
    open_items = [item for b in valid_balances for item in b.items if item.remaining_qty]
    if any(item.drug.id == drug.id for item in open_items):
        return Block(drug, BlockCause.OTHER_PRESCRIPTION)
    for item in open_items:
        if item.drug.product_key == drug.product_key:
            return Block(drug, BlockCause.OTHER_PACK_PRESCRIBED, item.remaining_qty, item.drug)
    return None


def _explain_missing_prescription(
    drug: Drug, balances: Sequence[PrescriptionBalance], now: datetime
) -> BlockCause:
    latest_balance = next((balance for balance in balances if balance.find_item(drug.id)), None)
    if latest_balance is None:
        return BlockCause.PRESCRIPTION_REQUIRED
    return {
        PrescriptionStatus.VALID: BlockCause.PRESCRIPTION_USED,
        PrescriptionStatus.EXPIRED: BlockCause.PRESCRIPTION_EXPIRED,
        PrescriptionStatus.REVOKED: BlockCause.PRESCRIPTION_REVOKED,
    }[latest_balance.prescription.get_status(now)]
