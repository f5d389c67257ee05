import uuid
from typing import Any

from ringwell.access import get_current_profile, get_owned, require_patient
from ringwell.clock import get_now
from ringwell.models.medication import DoseRecord, Medication
from ringwell.openapi import Blueprint
from ringwell.pagination import Page
from ringwell.schemas.base import create_page_schema
from ringwell.schemas.idempotency import IdempotencyHeaderSchema
from ringwell.schemas.medications import (
    DoseRecordInputSchema,
    DoseRecordSchema,
    MedicationDraftSchema,
    MedicationInputSchema,
    MedicationListSchema,
    MedicationSchema,
    MedicationStateSchema,
    MedicationSupplySchema,
    MedicationUpdateSchema,
    RenewalSchema,
)
from ringwell.services.medications import doses, drafts, editing, renewals
from ringwell.services.medications.queries import (
    MedicationList,
    MedicationView,
    build_medication_list,
)

blueprint = Blueprint("medications", __name__)


@blueprint.get("/medications")
@require_patient
@blueprint.response(200, MedicationListSchema)
def list_medications() -> MedicationList:
    """Return the medicines and the dose records of the last week."""
    return build_medication_list(get_current_profile(), get_now())


@blueprint.post("/medications")
@require_patient
@blueprint.arguments(MedicationInputSchema)
@blueprint.arguments(IdempotencyHeaderSchema, location="headers")
@blueprint.response(201, MedicationSchema)
def create_medication(body: dict[str, Any], headers: dict[str, Any]) -> MedicationView:
    """Add a medicine. 409 `same_ingredient` asks whether it replaces `details.medicationNames`."""
    return editing.create_medication(
        get_current_profile(), body, headers["idempotency_key"], get_now()
    )


@blueprint.put("/medications/<uuid:medication_id>")
@require_patient
@blueprint.arguments(MedicationUpdateSchema)
@blueprint.response(200, MedicationSchema)
def update_medication(body: dict[str, Any], medication_id: uuid.UUID) -> MedicationView:
    """Replace the schedule. A dose whose time moves keeps its id and its records."""
    return editing.update_medication(get_current_profile(), medication_id, body, get_now())


@blueprint.put("/medications/<uuid:medication_id>/state")
@require_patient
@blueprint.arguments(MedicationStateSchema)
@blueprint.response(200, MedicationSchema)
def set_medication_state(body: dict[str, Any], medication_id: uuid.UUID) -> MedicationView:
    """Pause, resume or stop a medicine. Stopping is final."""
    return editing.change_state(get_current_profile(), medication_id, body["state"], get_now())


@blueprint.put("/medications/<uuid:medication_id>/supply")
@require_patient
@blueprint.arguments(MedicationSupplySchema)
@blueprint.response(200, MedicationSchema)
def set_medication_supply(body: dict[str, Any], medication_id: uuid.UUID) -> MedicationView:
    """Set the units at home. 409 `delivery_in_transit` asks if they include a shipped order."""
    return editing.correct_supply(get_current_profile(), medication_id, get_now(), **body)


@blueprint.put("/medications/<uuid:medication_id>/dose-record")
@require_patient
@blueprint.arguments(DoseRecordInputSchema)
@blueprint.response(200, DoseRecordSchema)
def record_dose(body: dict[str, Any], medication_id: uuid.UUID) -> DoseRecord:
    """Mark a dose taken, skipped or undone. The latest `recordedAt` wins, so a repeat is safe."""
    medication = get_owned(Medication, medication_id)
    return doses.record_dose(medication, get_current_profile().time_zone, get_now(), **body)


@blueprint.get("/medications/<uuid:medication_id>/renewal")
@require_patient
@blueprint.response(200, RenewalSchema)
def get_renewal(medication_id: uuid.UUID) -> renewals.Renewal:
    """Return the next step towards a refill. Fields that its `kind` does not use are null."""
    return renewals.plan_renewal(get_owned(Medication, medication_id), get_now())


@blueprint.get("/orders/<uuid:order_id>/medication-drafts")
@require_patient
@blueprint.response(200, create_page_schema(MedicationDraftSchema))
def list_order_medication_drafts(order_id: uuid.UUID) -> Page[drafts.MedicationDraft]:
    """List an order's items as starting points for My medicines."""
    return Page(drafts.list_order_drafts(get_current_profile().id, order_id, get_now()), None)


@blueprint.get("/prescriptions/<uuid:prescription_id>/medication-drafts")
@require_patient
@blueprint.response(200, create_page_schema(MedicationDraftSchema))
def list_prescription_medication_drafts(prescription_id: uuid.UUID) -> Page[drafts.MedicationDraft]:
    """List a prescription's items as starting points for My medicines."""
    return Page(drafts.list_prescription_drafts(get_current_profile().id, prescription_id), None)
