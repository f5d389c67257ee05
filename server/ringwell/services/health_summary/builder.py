"""Assembles the summary of the last 30 days."""

from collections.abc import Callable
from datetime import date, datetime, timedelta

from ringwell.errors import ApiError
from ringwell.local_time import get_local_date
from ringwell.models.consultation import Consultation
from ringwell.models.profile import Profile
from ringwell.services.health_summary import medicines, readings
from ringwell.services.health_summary.document import Entry, HealthSummary, Section
from ringwell.services.measurement_series import SUMMARY_DAY_COUNT

# Takes the profile, the first local date of the period, and the current time.
SectionBuilder = Callable[[Profile, date, datetime], Section]


def build_conditions_section(profile: Profile, first_date: date, now: datetime) -> Section:
    entries = [Entry(condition) for condition in profile.conditions]
    return Section("conditions", "Conditions", entries, "None recorded")


def build_allergies_section(profile: Profile, first_date: date, now: datetime) -> Section:
    entries = [Entry(allergy) for allergy in profile.allergies]
    return Section("allergies", "Allergies", entries, "None recorded")


SECTION_BUILDERS: list[SectionBuilder] = [
    build_conditions_section,
    build_allergies_section,
    medicines.build_medicines_section,
    readings.build_ring_section,
    readings.build_measurements_section,
    readings.build_alerts_section,
]


def build_health_summary(profile: Profile, now: datetime) -> HealthSummary:
    last_date = get_local_date(now, profile.time_zone)
    first_date = last_date - timedelta(days=SUMMARY_DAY_COUNT - 1)
    details = [
        profile.sex.capitalize() if profile.sex else None,
        f"Born {profile.birth_year}" if profile.birth_year else None,
    ]
    return HealthSummary(
        patient_name=profile.display_name,
        patient_details=" · ".join(filter(None, details)),
        first_date=first_date,
        last_date=last_date,
        sections=[build_section(profile, first_date, now) for build_section in SECTION_BUILDERS],
    )


def build_consultation_summary(consultation: Consultation, now: datetime) -> HealthSummary:
    """Return the current summary, which the doctor may read until the consultation closes."""
    if not (consultation.include_health_summary and consultation.is_open):
        raise ApiError(403, "summary_not_shared", "The patient is not sharing a health summary.")
    return build_health_summary(consultation.patient, now)
