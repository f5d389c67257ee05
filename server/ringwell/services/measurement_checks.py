"""Plausibility checks and safety thresholds for manual readings.

The app repeats them so that they work offline. Both are tested against test/measurementCases.json.
"""

from typing import Any

from ringwell.errors import ApiError, InvalidInputError
from ringwell.models.alert import AlertKind
from ringwell.models.measurement import GlucoseUnit, Measurement

# Inclusive ranges.
SYSTOLIC_RANGE = (50, 300)
DIASTOLIC_RANGE = (25, 200)
GLUCOSE_RANGES = {GlucoseUnit.MG_DL: (10, 900), GlucoseUnit.MMOL_L: (0.6, 33.3)}

SYSTOLIC_ALERT_LIMIT = 180
DIASTOLIC_ALERT_LIMIT = 120
GLUCOSE_LOW_LIMIT_MG_DL = 54
GLUCOSE_HIGH_LIMIT_MG_DL = 400


class MeasurementQuestionError(ApiError):
    """A probable input mistake. `suggestion` holds the request fields that would correct it."""

    def __init__(self, question: str, suggestion: dict[str, Any], *, can_confirm: bool = False):
        details = {"suggestion": suggestion, "canConfirm": can_confirm}
        super().__init__(422, "measurement_question", question, details)


def check_blood_pressure(systolic: int, diastolic: int) -> None:
    is_plausible_when_swapped = _is_within(diastolic, SYSTOLIC_RANGE) and _is_within(
        systolic, DIASTOLIC_RANGE
    )
    if systolic < diastolic and is_plausible_when_swapped:
        raise MeasurementQuestionError(
            f"The top number is always the larger one. Did you mean {diastolic} over {systolic}?",
            {"systolic": diastolic, "diastolic": systolic},
        )
    if not _is_within(systolic, SYSTOLIC_RANGE):
        raise InvalidInputError({"systolic": _describe_range("The top number", SYSTOLIC_RANGE)})
    if not _is_within(diastolic, DIASTOLIC_RANGE):
        message = _describe_range("The bottom number", DIASTOLIC_RANGE)
        raise InvalidInputError({"diastolic": message})
    if systolic <= diastolic:
        raise InvalidInputError({"diastolic": "The bottom number should be the smaller one."})


def check_glucose(glucose: float, unit: GlucoseUnit, *, is_confirmed: bool) -> None:
    """Raise unless `glucose` is plausible for `unit`.

    The ranges overlap from 10 to 33.3, which is dangerously low in mg/dL and high in mmol/L. A
    meter rarely shows that in mg/dL, so only that unit asks for confirmation.
    """
    other_unit = GlucoseUnit.MMOL_L if unit == GlucoseUnit.MG_DL else GlucoseUnit.MG_DL
    fits_unit = _is_within(glucose, GLUCOSE_RANGES[unit])
    fits_other_unit = _is_within(glucose, GLUCOSE_RANGES[other_unit])
    if not fits_unit and not fits_other_unit:
        raise InvalidInputError({"glucose": _describe_range(f"In {unit} it", GLUCOSE_RANGES[unit])})
    is_ambiguous = fits_other_unit and unit == GlucoseUnit.MG_DL and not is_confirmed
    if not fits_unit or is_ambiguous:
        raise MeasurementQuestionError(
            f"{glucose:g} would be very unusual in {unit}. Does your meter show {other_unit}?",
            {"glucoseUnit": other_unit},
            can_confirm=fits_unit,
        )


def get_alert_kind(measurement: Measurement) -> AlertKind | None:
    value, diastolic = measurement.get_values(GlucoseUnit.MG_DL)
    if diastolic is not None:
        is_high = value >= SYSTOLIC_ALERT_LIMIT or diastolic >= DIASTOLIC_ALERT_LIMIT
        return AlertKind.BP_HIGH if is_high else None
    if value < GLUCOSE_LOW_LIMIT_MG_DL:
        return AlertKind.GLUCOSE_LOW
    return AlertKind.GLUCOSE_HIGH if value > GLUCOSE_HIGH_LIMIT_MG_DL else None


def _is_within(value: float, bounds: tuple[float, float]) -> bool:
    return bounds[0] <= value <= bounds[1]


def _describe_range(subject: str, bounds: tuple[float, float]) -> str:
    return f"{subject} should be from {bounds[0]} to {bounds[1]}. Could you check it again?"
