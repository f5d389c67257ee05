"""A patient's address, a delivered order and one on its way."""

from collections.abc import Mapping
from datetime import datetime, timedelta

from dev.demo_catalog import get_demo_drug
from dev.seeding import patient_seed
from dev.seeds.consultations import add_past_consultation
from dev.seeds.payments import add_sample_payment
from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.address import Address
from ringwell.models.consultation import ConsultationState
from ringwell.models.drug import Drug
from ringwell.models.order import Order, OrderState
from ringwell.models.prescription import Prescription, PrescriptionItem
from ringwell.models.profile import Profile
from ringwell.services import addresses, checkout
from ringwell.services.prescriptions import PRESCRIPTION_VALIDITY

SAMPLE_DOSES = {"Metformin": "One tablet twice a day, with meals"}
DEFAULT_SAMPLE_DOSE = "One tablet each morning"


def add_sample_prescription(
    profile: Profile, quantities: Mapping[Drug, int], issued_at: datetime
) -> Prescription:
    consultation = add_past_consultation(
        profile,
        "Dr. Ada Okafor",
        "I need a repeat of my usual medicines.",
        ConsultationState.CLOSED,
        paid_at=issued_at - timedelta(hours=1),
    )
    prescription = Prescription(
        user_id=profile.id,
        consultation_id=consultation.id,
        doctor=consultation.doctor,
        issued_at=issued_at,
        expires_at=issued_at + PRESCRIPTION_VALIDITY,
        items=[
            PrescriptionItem(
                drug=drug,
                line_index=index,
                qty=qty,
                dose=SAMPLE_DOSES.get(drug.name, DEFAULT_SAMPLE_DOSE),
            )
            for index, (drug, qty) in enumerate(quantities.items())
        ],
    )
    db.session.add(prescription)
    db.session.flush()
    return prescription


def add_shipped_order(address: Address, quantities: Mapping[Drug, int], paid_at: datetime) -> Order:
    items = [{"drug_id": drug.id, "qty": qty} for drug, qty in quantities.items()]
    request = {"items": items, "address_id": address.id}
    order = checkout.create_order(address.user_id, request, None, paid_at)
    order.state = OrderState.SHIPPED
    order.is_reserved = True
    order.packed_at = paid_at + timedelta(minutes=96)
    order.shipped_at = paid_at + timedelta(minutes=261)
    add_sample_payment(order, order.total, paid_at)
    return order


@patient_seed("address", order=60)
def seed_address(profile: Profile) -> None:
    if not addresses.list_addresses(profile.id):
        addresses.create_address(
            profile.id,
            {
                "recipient": profile.name,
                "phone": profile.phone,
                "line": "14 Maple Court",
                "city": "Springfield",
                "delivery_note": "Please ring twice.",
            },
        )


@patient_seed("orders", order=61)
def seed_orders(profile: Profile) -> None:
    seed_address(profile)
    address = addresses.list_addresses(profile.id)[0]
    now = get_now()

    ordered_at = now - timedelta(days=26)
    prescribed = {
        get_demo_drug("Amlodipine", "5 mg"): 1,
        get_demo_drug("Metformin", "500 mg", "60 tablets"): 2,
    }
    add_sample_prescription(profile, prescribed, ordered_at - timedelta(hours=1))
    delivered_order = add_shipped_order(address, prescribed, ordered_at)
    delivered_order.state = OrderState.DELIVERED
    delivered_order.delivered_at = ordered_at + timedelta(hours=25)

    supplies = {get_demo_drug("Aspirin", "81 mg"): 1, get_demo_drug("Vitamin D3", "25 mcg"): 1}
    add_shipped_order(address, supplies, now - timedelta(hours=6))
