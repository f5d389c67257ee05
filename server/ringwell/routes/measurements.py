import uuid

from ringwell.access import get_current_profile, get_owned, require_patient
from ringwell.models.measurement import Measurement, MeasurementKind
from ringwell.models.share_grant import Scope
from ringwell.openapi import Blueprint
from ringwell.pagination import Page, PageQuery
from ringwell.schemas.base import create_page_schema
from ringwell.schemas.measurements import (
    MeasurementInputSchema,
    MeasurementQuerySchema,
    MeasurementSchema,
    NewMeasurementSchema,
)
from ringwell.services import measurements
from ringwell.services.audit import authorize_viewer_read

blueprint = Blueprint("measurements", __name__)


class MeasurementQuery(PageQuery):
    kind: MeasurementKind


class NewMeasurement(measurements.MeasurementInput):
    id: uuid.UUID | None


@blueprint.get("/measurements")
@require_patient
@blueprint.arguments(MeasurementQuerySchema, location="query")
@blueprint.response(200, create_page_schema(MeasurementSchema))
def list_measurements(query: MeasurementQuery) -> Page[Measurement]:
    """List blood pressure or glucose readings, newest first."""
    return measurements.list_measurements(get_current_profile().id, query["kind"], query)


@blueprint.post("/measurements")
@require_patient
@blueprint.arguments(NewMeasurementSchema)
@blueprint.response(201, MeasurementSchema)
def create_measurement(body: NewMeasurement) -> Measurement:
    """Store a reading. A probable mistake is a 422 `measurement_question`, and is not stored."""
    return measurements.save_measurement(get_current_profile().id, body["id"], body)


@blueprint.put("/measurements/<uuid:measurement_id>")
@require_patient
@blueprint.arguments(MeasurementInputSchema)
@blueprint.response(200, MeasurementSchema)
def update_measurement(
    body: measurements.MeasurementInput, measurement_id: uuid.UUID
) -> Measurement:
    """Replace a reading's values, with the same checks as a new one."""
    measurement = get_owned(Measurement, measurement_id)
    return measurements.save_measurement(measurement.user_id, measurement.id, body)


@blueprint.delete("/measurements/<uuid:measurement_id>")
@require_patient
@blueprint.response(204)
def delete_measurement(measurement_id: uuid.UUID) -> None:
    """Delete a reading."""
    measurements.delete_measurement(get_owned(Measurement, measurement_id))


@blueprint.get("/shared-patients/<uuid:owner_id>/measurements")
@require_patient
@blueprint.arguments(MeasurementQuerySchema, location="query")
@blueprint.response(200, create_page_schema(MeasurementSchema))
def list_shared_measurements(query: MeasurementQuery, owner_id: uuid.UUID) -> Page[Measurement]:
    """List a relative's blood pressure or glucose readings. Needs the vitals scope."""
    authorize_viewer_read(owner_id, Scope.VITALS)
    return measurements.list_measurements(owner_id, query["kind"], query)
