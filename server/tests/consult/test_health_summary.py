import re
from datetime import UTC, datetime, timedelta

import pytest

from ringwell.extensions import db
from ringwell.models.alert import AlertState
from ringwell.models.audit import AuditEntry
from ringwell.models.measurement import GlucoseUnit, Measurement, MeasurementKind
from ringwell.services.health_summary.builder import build_health_summary
from ringwell.services.health_summary.pdf import SummaryPdf
from tests.factories.accounts import ProfileFactory
from tests.factories.vitals import AlertFactory, DeviceFactory, ReadingFactory
from tests.support.clients import create_client
from tests.support.database import count_rows

NOW = datetime(2026, 3, 30, 12, tzinfo=UTC)

pytestmark = pytest.mark.time_machine(NOW)


def list_entries(client, section_key):
    sections = client.get("/health-summary").json["sections"]
    (section,) = [section for section in sections if section["key"] == section_key]
    return [(entry["label"], entry["value"], entry["detail"]) for entry in section["entries"]]


def add_measurement(patient, kind, days_ago, **values):
    measured_at = NOW - timedelta(days=days_ago)
    db.session.add(Measurement(user_id=patient.id, kind=kind, measured_at=measured_at, **values))
    db.session.commit()


def test_new_patient_has_only_empty_sections(client):
    sections = client.get("/health-summary").json["sections"]

    assert {len(section["entries"]) for section in sections} == {0}


def test_allergies_are_listed(app):
    client = create_client(ProfileFactory(allergies=["Penicillin"]))

    assert list_entries(client, "allergies") == [("Penicillin", None, None)]


def test_ring_readings_cover_30_days(client, patient):
    device = DeviceFactory(user_id=patient.id)
    for days_ago, value in [(0, 60), (29, 81), (30, 150)]:
        ReadingFactory(device=device, value=value, start_at=NOW - timedelta(days=days_ago))

    assert list_entries(client, "ring") == [
        ("Heart rate", "Average 71 bpm", "60 bpm to 81 bpm, over 2 days")
    ]


def test_alerts_are_counted_with_their_most_extreme_value(client, patient):
    for days_ago, value in [(2, 88), (10, 84), (45, 75)]:
        at = NOW - timedelta(days=days_ago)
        AlertFactory(user_id=patient.id, value=value, at=at, state=AlertState.HANDLED)

    assert list_entries(client, "alerts") == [
        ("Low blood oxygen", "2 episodes", "Lowest 84%. Last on 28 March 2026")
    ]


def test_blood_pressure_has_its_average_range_and_latest(client, patient):
    add_measurement(patient, MeasurementKind.BLOOD_PRESSURE, 5, systolic=140, diastolic=80)
    add_measurement(patient, MeasurementKind.BLOOD_PRESSURE, 1, systolic=120, diastolic=90)

    detail = "120–140 over 80–90, in 2 readings\nLatest 120/90 mmHg, on 29 March 2026"
    assert list_entries(client, "measurements") == [
        ("Blood pressure", "Average 130/85 mmHg", detail)
    ]


def test_old_glucose_reading_is_dated_and_keeps_its_unit(client, patient):
    add_measurement(
        patient, MeasurementKind.GLUCOSE, 58, glucose=6.4, glucose_unit=GlucoseUnit.MMOL_L
    )

    assert list_entries(client, "measurements") == [
        ("Blood glucose", "None in these 30 days", "Latest 6.4 mmol/L, on 31 January 2026")
    ]


def test_doctor_receives_what_the_patient_previews(client, doctor_client, create_consultation):
    path = f"/staff/consultations/{create_consultation('waiting').id}/health-summary"

    assert doctor_client.get(path).json == client.get("/health-summary").json
    assert count_rows(AuditEntry) == 1


@pytest.mark.parametrize(("state", "is_included"), [("active", False), ("closed", True)])
def test_doctor_has_no_summary_when_turned_off_or_closed(
    doctor_client, create_consultation, state, is_included
):
    consultation = create_consultation(state, include_health_summary=is_included)

    response = doctor_client.get(f"/staff/consultations/{consultation.id}/health-summary")

    assert response.json["code"] == "summary_not_shared"


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "王秀英 Ольга فاطمة 😀 {nb}"},
        {"conditions": ["A long condition name " * 4] * 30, "allergies": ["x" * 80] * 30},
    ],
    ids=["non-Latin name", "long lists"],
)
def test_pdf_has_one_page(app, fields):
    response = create_client(ProfileFactory(**fields)).get("/health-summary/pdf")

    assert response.mimetype == "application/pdf"
    assert len(re.findall(rb"/Type /Page\b", response.data)) == 1


@pytest.mark.parametrize(("allergy", "expected"), [("Пенициллин", False), ("青霉素", True)])
def test_pdf_notes_characters_that_it_cannot_print(app, allergy, expected):
    pdf = SummaryPdf(base_size=10)

    pdf.add_summary(build_health_summary(ProfileFactory(allergies=[allergy]), NOW))

    assert pdf.has_missing_glyphs is expected
