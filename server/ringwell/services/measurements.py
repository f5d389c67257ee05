"""Creating, changing and listing blood pressure and glucose readings."""

import uuid
from datetime import datetime
from typing import TypedDict

from sqlalchemy import func, select, update

from ringwell.clock import get_now
from ringwell.errors import InvalidInputError, NotFoundError
from ringwell.extensions import db
from ringwell.models.measurement import GlucoseUnit, MealTiming, Measurement, MeasurementKind
from ringwell.models.report import ReportProgress
from ringwell.pagination import Page, PageQuery, fetch_page
from ringwell.services.measurement_alerts import (
    record_deleted_measurement,
    record_saved_measurement,
)
from ringwell.services.measurement_checks import check_blood_pressure, check_glucose
from ringwell.services.profiles import lock_profile


class MeasurementInput(TypedDict):
    kind: MeasurementKind
    measured_at: datetime | None
    systolic: int | None
    diastolic: int | None
    glucose: float | None
    glucose_unit: GlucoseUnit | None
    meal_timing: MealTiming | None
    is_confirmed: bool


def list_measurements(
    user_id: uuid.UUID, kind: MeasurementKind, query: PageQuery
) -> Page[Measurement]:
    statement = select(Measurement).filter_by(user_id=user_id, kind=kind)
    return fetch_page(statement, query, (Measurement.measured_at, Measurement.id))


def save_measurement(
    user_id: uuid.UUID, measurement_id: uuid.UUID | None, values: MeasurementInput
) -> Measurement:
    """Create the reading or replace the one with `measurement_id`, and update its alert."""
    _check_plausibility(values)
    lock_profile(user_id)
    measurement_id = measurement_id or uuid.uuid4()
    measurement = db.session.get(Measurement, measurement_id, populate_existing=True)
    if measurement is None:
        previous_values = None
        measurement = Measurement(
            id=measurement_id, user_id=user_id, kind=values["kind"], measured_at=get_now()
        )
    elif measurement.user_id != user_id:
        raise NotFoundError
    elif measurement.kind != values["kind"]:
        raise InvalidInputError({"kind": "The kind of a saved reading cannot change."})
    else:
        previous_values = measurement.get_values(GlucoseUnit.MG_DL)

    previous_measured_at = measurement.measured_at
    measurement.measured_at = values["measured_at"] or previous_measured_at
    measurement.systolic = values["systolic"]
    measurement.diastolic = values["diastolic"]
    measurement.glucose = values["glucose"]
    measurement.glucose_unit = values["glucose_unit"]
    measurement.meal_timing = values["meal_timing"]
    db.session.add(measurement)
    _mark_reports_stale(user_id, min(previous_measured_at, measurement.measured_at))

    # A resend, or an edit of the meal timing, leaves the alert as it is.
    is_moved = measurement.measured_at != previous_measured_at
    if is_moved or measurement.get_values(GlucoseUnit.MG_DL) != previous_values:
        record_saved_measurement(measurement)
    db.session.commit()
    return measurement


def delete_measurement(measurement: Measurement) -> None:
    """Delete the reading and take it out of its alert."""
    lock_profile(measurement.user_id)
    _mark_reports_stale(measurement.user_id, measurement.measured_at)
    record_deleted_measurement(measurement)
    db.session.delete(measurement)
    db.session.commit()


def _check_plausibility(values: MeasurementInput) -> None:
    if values["systolic"] is not None and values["diastolic"] is not None:
        check_blood_pressure(values["systolic"], values["diastolic"])
    if values["glucose"] is not None and values["glucose_unit"] is not None:
        check_glucose(
            values["glucose"], values["glucose_unit"], is_confirmed=values["is_confirmed"]
        )


def _mark_reports_stale(user_id: uuid.UUID, changed_at: datetime) -> None:
    db.session.execute(
        update(ReportProgress)
        .filter_by(user_id=user_id)
        .values(stale_from=func.least(ReportProgress.stale_from, changed_at))
    )
