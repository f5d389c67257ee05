"""Adding, editing, pausing and stopping a medicine. The profile's lock serialises changes."""

import uuid
from collections.abc import Sequence
from datetime import date, datetime
from typing import Any

from msgspec.structs import replace

from ringwell.access import get_owned
from ringwell.errors import ApiError, InvalidInputError
from ringwell.extensions import db
from ringwell.local_time import get_local_date
from ringwell.models.drug import Drug
from ringwell.models.medication import (
    MAX_INTERVAL_DAY_COUNT,
    MAX_MEDICATION_COUNT,
    Medication,
    MedicationState,
    Recurrence,
    Schedule,
)
from ringwell.models.profile import Profile
from ringwell.services.catalog.drugs import get_drug
from ringwell.services.events import emit_to_user
from ringwell.services.idempotency import create_once
from ringwell.services.medications.deliveries import mark_counted_deliveries
from ringwell.services.medications.doses import count_predecessor_doses
from ringwell.services.medications.drafts import get_prescription
from ringwell.services.medications.matching import find_ingredients, is_same_product
from ringwell.services.medications.queries import (
    MedicationView,
    build_view,
    list_current_medications,
)
from ringwell.services.medications.schedules import (
    append_schedule,
    build_dose_times,
    get_first_date,
    get_wall_clock,
)
from ringwell.services.medications.supply import compute_supply, set_supply
from ringwell.services.profiles import lock_profile


def create_medication(
    profile: Profile, body: dict[str, Any], idempotency_key: str | None, now: datetime
) -> MedicationView:
    medication = create_once(
        Medication,
        profile.id,
        idempotency_key,
        # A resend after a 409 question may come without its answer.
        body | {"same_ingredient_action": None, "includes_delivery": None},
        create=lambda: _build_medication(profile, body, now),
    )
    return _commit_change(profile, medication, now)


def _build_medication(profile: Profile, body: dict[str, Any], now: datetime) -> Medication:
    medication = Medication(
        id=uuid.uuid4(),
        user_id=profile.id,
        unit=body["unit"],
        state=MedicationState.ACTIVE,
        schedule_history=[],
        created_at=now,
    )
    if body["drug_id"] is not None:
        _link_drug(medication, get_drug(body["drug_id"]), body["prescription_id"])
    _apply_texts(medication, body)
    replaced = _resolve_same_ingredients(profile, medication, body["same_ingredient_action"], now)
    if len(list_current_medications(profile.id)) >= MAX_MEDICATION_COUNT:
        message = f"Your list holds up to {MAX_MEDICATION_COUNT} medicines. Please stop one first."
        raise ApiError(409, "too_many_medications", message)

    _apply_schedule(profile, medication, body, now)
    supply_units = body["supply_units"]
    if supply_units:
        mark_counted_deliveries(medication, body["includes_delivery"])
    elif supply_units is None:
        supply_units = _find_inherited_supply(medication, replaced)
    set_supply(medication, supply_units, profile.time_zone, now)
    return medication


def update_medication(
    profile: Profile, medication_id: uuid.UUID, body: dict[str, Any], now: datetime
) -> MedicationView:
    medication = _lock_current_medication(profile, medication_id)
    previous_ingredients = medication.active_ingredients
    _apply_texts(medication, body)
    if medication.active_ingredients != previous_ingredients:
        _resolve_same_ingredients(profile, medication, body["same_ingredient_action"], now)

    # A count of tablets says nothing about a supply of millilitres.
    is_same_unit = body["unit"] is medication.unit
    supply_units = compute_supply(medication, profile.time_zone, now) if is_same_unit else None
    medication.unit = body["unit"]
    medication.needs_review = False
    _apply_schedule(profile, medication, body, now)
    set_supply(medication, supply_units, profile.time_zone, now)
    return _commit_change(profile, medication, now)


def change_state(
    profile: Profile, medication_id: uuid.UUID, state: MedicationState, now: datetime
) -> MedicationView:
    """Pause, resume or stop a medicine. Stopping is final, and a repeat changes nothing."""
    lock_profile(profile.id)
    medication = get_owned(Medication, medication_id)
    if medication.state is not state:
        _refuse_stopped(medication)
        _apply_state(medication, state, profile.time_zone, now)
    return _commit_change(profile, medication, now)


def correct_supply(
    profile: Profile,
    medication_id: uuid.UUID,
    now: datetime,
    *,
    supply_units: float | None,
    includes_delivery: bool | None,
) -> MedicationView:
    medication = _lock_current_medication(profile, medication_id)
    if supply_units:
        mark_counted_deliveries(medication, includes_delivery)
    set_supply(medication, supply_units, profile.time_zone, now)
    return _commit_change(profile, medication, now)


def _lock_current_medication(profile: Profile, medication_id: uuid.UUID) -> Medication:
    lock_profile(profile.id)
    medication = get_owned(Medication, medication_id)
    _refuse_stopped(medication)
    return medication


def _refuse_stopped(medication: Medication) -> None:
    if medication.state is MedicationState.STOPPED:
        message = "You have stopped this medicine. To take it again, add it to your list."
        raise ApiError(409, "medication_stopped", message)


def _link_drug(medication: Medication, drug: Drug, prescription_id: uuid.UUID | None) -> None:
    medication.drug = drug
    medication.name = drug.display_name
    medication.active_ingredients = drug.active_ingredients
    if prescription_id is not None:
        prescription = get_prescription(prescription_id)
        item = next((item for item in prescription.items if item.drug_id == drug.id), None)
        if item is None:
            raise InvalidInputError({"drugId": "This medicine is not on that prescription."})
        medication.doctor = prescription.doctor
        medication.prescription_id = prescription.id
        medication.instructions = item.dose


def _apply_texts(medication: Medication, body: dict[str, Any]) -> None:
    if medication.drug is None and body.get("name", medication.name) != medication.name:
        medication.name = body["name"]
        medication.active_ingredients = find_ingredients(body["name"])
    if medication.doctor is None and "instructions" in body:
        medication.instructions = body["instructions"]


def _resolve_same_ingredients(
    profile: Profile, medication: Medication, action: str | None, now: datetime
) -> Sequence[Medication]:
    """Stop and return the medicines that `medication` replaces. Without `action`, ask with 409."""
    ingredients = set(medication.active_ingredients)
    others = [
        other
        for other in list_current_medications(profile.id)
        if other is not medication and ingredients.intersection(other.active_ingredients)
    ]
    if not others or action == "keep":
        return []
    if action is None:
        details = {"medicationNames": [other.name for other in others]}
        message = "A medicine with the same active ingredient is already on your list."
        raise ApiError(409, "same_ingredient", message, details)
    for other in others:
        _apply_state(other, MedicationState.STOPPED, profile.time_zone, now)
    return others


def _find_inherited_supply(medication: Medication, replaced: Sequence[Medication]) -> float | None:
    drug = medication.drug
    for other in replaced:
        if drug is not None and other.unit is medication.unit and is_same_product(other, drug):
            return other.counted_units
    return None


def _apply_schedule(
    profile: Profile, medication: Medication, body: dict[str, Any], now: datetime
) -> None:
    wall_clock = get_wall_clock(now, profile.time_zone)
    taken_count = count_predecessor_doses(medication, profile.time_zone, now)
    schedules = medication.schedules
    previous = schedules[-1].dose_times if schedules else []
    schedule = Schedule(
        first_date=wall_clock.date(),
        is_active=medication.state is MedicationState.ACTIVE,
        weekdays=sorted(set(body["weekdays"])),
        dose_times=build_dose_times(body["dose_times"], previous, wall_clock, taken_count),
        recurrence=_build_recurrence(body["recurrence"], wall_clock.date()),
    )
    medication.schedules = append_schedule(schedules, schedule)


def _build_recurrence(request: dict[str, Any] | None, today: date) -> Recurrence | None:
    if request is None:
        return None
    if abs(request["start_date"] - today).days > 2 * MAX_INTERVAL_DAY_COUNT:
        raise InvalidInputError({"startDate": "Please choose a day in the next two months."})
    return Recurrence(**request)


def _apply_state(
    medication: Medication, state: MedicationState, time_zone: str, now: datetime
) -> None:
    supply_units = compute_supply(medication, time_zone, now)
    wall_clock = get_wall_clock(now, time_zone)
    current = medication.schedules[-1]
    schedule = replace(
        current,
        first_date=get_local_date(now, time_zone),
        is_active=state is MedicationState.ACTIVE,
        dose_times=[
            replace(dose, first_date=max(dose.first_date, get_first_date(dose.time, wall_clock)))
            if state is MedicationState.ACTIVE
            else dose
            for dose in current.dose_times
        ],
    )
    medication.schedules = append_schedule(medication.schedules, schedule)
    medication.state = state
    medication.stopped_at = now if state is MedicationState.STOPPED else None
    set_supply(medication, supply_units, time_zone, now)


def _commit_change(profile: Profile, medication: Medication, now: datetime) -> MedicationView:
    emit_to_user(profile.id, "medication:update", {})
    db.session.commit()
    return build_view(medication, profile.time_zone, now)
