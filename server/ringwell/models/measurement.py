"""A blood pressure or blood glucose reading that the patient entered."""

import enum
from datetime import datetime

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped

from ringwell.extensions import Base
from ringwell.models.base import OwnedMixin

MG_DL_PER_MMOL_L = 18.016


class MeasurementKind(enum.StrEnum):
    BLOOD_PRESSURE = "blood_pressure"
    GLUCOSE = "glucose"


class GlucoseUnit(enum.StrEnum):
    MG_DL = "mg/dL"
    MMOL_L = "mmol/L"


class MealTiming(enum.StrEnum):
    BEFORE_MEAL = "before_meal"
    AFTER_MEAL = "after_meal"


def convert_glucose(value: float, source_unit: GlucoseUnit, target_unit: GlucoseUnit) -> float:
    if source_unit == target_unit:
        return value
    if target_unit == GlucoseUnit.MG_DL:
        return value * MG_DL_PER_MMOL_L
    return value / MG_DL_PER_MMOL_L


class Measurement(OwnedMixin, Base):
    """Glucose is stored as entered, with its unit, so that it is shown without rounding."""

    __tablename__ = "measurement"
    __table_args__ = (
        Index(None, "user_id", "kind", "measured_at", "id"),
        CheckConstraint(
            "CASE kind WHEN 'glucose' THEN num_nulls(glucose, glucose_unit) "
            "ELSE num_nulls(systolic, diastolic) END = 0",
            name="values_match_kind",
        ),
    )

    kind: Mapped[MeasurementKind]
    measured_at: Mapped[datetime]
    systolic: Mapped[int | None]
    diastolic: Mapped[int | None]
    glucose: Mapped[float | None]
    glucose_unit: Mapped[GlucoseUnit | None]
    meal_timing: Mapped[MealTiming | None]

    def get_values(self, glucose_unit: GlucoseUnit) -> tuple[float, float | None]:
        """Return `(systolic, diastolic)`, or `(glucose in glucose_unit, None)`."""
        if self.glucose is not None and self.glucose_unit is not None:
            return convert_glucose(self.glucose, self.glucose_unit, glucose_unit), None
        assert self.systolic is not None
        return self.systolic, self.diastolic
