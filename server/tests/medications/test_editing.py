from datetime import timedelta

import pytest

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.services.catalog.search_index import rebuild_search_index
from tests.factories.accounts import ProfileFactory
from tests.factories.consult import PrescriptionFactory
from tests.factories.pharmacy import DrugFactory
from tests.medications.support import list_dose_times


def add_prescribed(medicines, prescription, **fields):
    drug = prescription.items[0].drug
    return medicines.post_medication(drug, prescriptionId=str(prescription.id), **fields)


def test_doctors_dose_text_cannot_be_changed(medicines, patient):
    prescription = PrescriptionFactory(user_id=patient.id)
    medication = add_prescribed(medicines, prescription, instructions="Two a day").json

    updated = medicines.put_medication(medication, instructions="Three a day").json

    assert updated["instructions"] == "One tablet each morning"
    assert updated["doctorName"] == "Dr. Ada Okafor"


def test_resent_medicine_is_added_once(medicines, client):
    client.environ_base["HTTP_IDEMPOTENCY_KEY"] = "one-form"
    drug = DrugFactory()

    first, second = medicines.post_medication(drug), medicines.post_medication(drug)

    assert first.json["id"] == second.json["id"]


def test_another_patients_prescription_is_not_found(medicines):
    prescription = PrescriptionFactory(user_id=ProfileFactory().id)

    assert add_prescribed(medicines, prescription).status_code == 404


def test_revoked_prescription_is_refused(medicines, patient):
    prescription = PrescriptionFactory(user_id=patient.id, revoked_at=get_now())

    assert add_prescribed(medicines, prescription).json["code"] == "prescription_revoked"


@pytest.mark.parametrize(
    "fields",
    [
        {"times": ["08:00", "08:00"]},
        {"times": ["25:00"]},
        {"times": [f"0{hour}:00" for hour in range(9)]},
        {"units": 0},
        {"weekdays": []},
        {"supplyUnits": -1},
        {"name": "  "},
    ],
)
def test_invalid_medicine_is_refused(medicines, fields):
    assert medicines.post_medication(**fields).status_code == 422


@pytest.mark.parametrize(
    "name",
    [
        "amlodipine besylate 10mg",
        "NORVASC",
        "Morning amlodipine",
        "Amlodapine 5",
        "amlodipin",
        "Norvask",
        "Norvasc with aspirin",
    ],
)
def test_typed_name_with_a_listed_ingredient_asks_first(medicines, name):
    DrugFactory(name="Norvasc", brand_name="Norvasc", generic_name="amlodipine")
    DrugFactory(name="Aspirin")
    medicines.add_medication(DrugFactory())
    rebuild_search_index()
    db.session.commit()

    response = medicines.post_medication(name=name)

    assert response.json["code"] == "same_ingredient"
    assert response.json["details"] == {"medicationNames": ["Amlodipine 5 mg"]}


@pytest.mark.parametrize("name", ["Prednisolone", "pred", "Fish oil"])
def test_name_of_another_medicine_is_not_corrected_to_a_listed_one(medicines, name):
    DrugFactory(name="Prednisolone")
    medicines.add_medication(DrugFactory(name="Prednisone"))
    rebuild_search_index()
    db.session.commit()

    assert medicines.post_medication(name=name).status_code == 201


def test_renaming_to_a_listed_ingredient_asks_first(medicines):
    medicines.add_medication(DrugFactory())
    medication = medicines.add_medication(name="Fish oil")

    assert medicines.put_medication(medication, name="Amlodipine").json["code"] == "same_ingredient"


@pytest.mark.parametrize(("action", "expected_state"), [("replace", "stopped"), ("keep", "active")])
def test_answer_decides_the_state_of_the_old_medicine(medicines, action, expected_state):
    medicines.add_medication(DrugFactory())

    medicines.add_medication(DrugFactory(strength="10 mg"), sameIngredientAction=action)

    states = {item["name"]: item["state"] for item in medicines.list_medications()}
    assert states == {"Amlodipine 5 mg": expected_state, "Amlodipine 10 mg": "active"}


def test_replacement_does_not_repeat_a_dose_taken_today(medicines):
    medicines.put_dose_record(medicines.add_medication(DrugFactory()))

    replacement = medicines.add_medication(
        DrugFactory(strength="10 mg"), times=["09:00"], sameIngredientAction="replace"
    )

    assert list_dose_times(replacement)[0]["firstDate"] == "2027-03-02"


@pytest.mark.parametrize(
    ("status", "expected_date"), [(None, "2027-03-02"), ("skipped", "2027-03-01")]
)
def test_replacement_counts_a_due_dose_unless_skipped(
    medicines, time_machine, status, expected_date
):
    medication = medicines.add_medication(DrugFactory())
    time_machine.shift(timedelta(hours=3))
    if status:
        medicines.put_dose_record(medication, status)

    replacement = medicines.add_medication(times=["20:00"], sameIngredientAction="replace")

    assert list_dose_times(replacement)[0]["firstDate"] == expected_date


def test_stopping_and_adding_again_does_not_repeat_a_dose_taken_today(medicines):
    medication = medicines.add_medication()
    medicines.put_dose_record(medication)
    medicines.put_state(medication, "stopped")

    assert list_dose_times(medicines.add_medication())[0]["firstDate"] == "2027-03-02"


def test_combination_of_two_medicines_keeps_its_evening_dose(medicines):
    for name in ("Amlodipine", "Valsartan"):
        medication = medicines.add_medication(DrugFactory(name=name), times=["08:00", "20:00"])
        medicines.put_dose_record(medication)

    combination = medicines.add_medication(
        DrugFactory(name="Amlodipine / Valsartan"),
        times=["08:00", "20:00"],
        sameIngredientAction="replace",
    )

    first_dates = [dose_time["firstDate"] for dose_time in list_dose_times(combination)]
    assert first_dates == ["2027-03-02", "2027-03-01"]


def test_time_that_has_passed_starts_tomorrow(medicines):
    medication = medicines.add_medication(times=["06:00", "18:00"])

    first_dates = [dose_time["firstDate"] for dose_time in list_dose_times(medication)]
    assert first_dates == ["2027-03-02", "2027-03-01"]


def test_moved_dose_keeps_its_identity(medicines):
    medication = medicines.add_medication(times=["16:00"])

    updated = medicines.put_medication(medication, times=["08:00", "17:50"]).json

    assert list_dose_times(updated)[1] == list_dose_times(medication)[0] | {"time": "17:50"}


def test_stopped_medicine_cannot_be_resumed(medicines):
    medication = medicines.add_medication()
    medicines.put_state(medication, "stopped")

    assert medicines.put_state(medication, "active").json["code"] == "medication_stopped"


def test_stopped_medicine_leaves_the_list_after_a_week(medicines, time_machine):
    medicines.put_state(medicines.add_medication(), "stopped")

    time_machine.shift(timedelta(days=8))

    assert medicines.list_medications() == []
