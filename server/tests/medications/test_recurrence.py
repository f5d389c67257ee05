from datetime import timedelta

import pytest


def build_recurrence(interval_days=2, start_date="2027-03-01"):
    return {"intervalDays": interval_days, "startDate": start_date}


@pytest.mark.parametrize(
    ("recurrence", "expected_date"),
    [
        (build_recurrence(), "2027-03-11"),
        (build_recurrence(start_date="2027-02-28"), "2027-03-12"),
        (build_recurrence(start_date="2027-03-10"), "2027-03-20"),
        (build_recurrence(interval_days=30), "2027-07-29"),
    ],
)
def test_supply_runs_out_at_the_first_uncovered_dose(medicines, recurrence, expected_date):
    medication = medicines.add_medication(supplyUnits=5, recurrence=recurrence)

    assert medication["runsOutOn"] == expected_date


@pytest.mark.parametrize(("day_count", "expected_units"), [(5, 30), (10, 29), (20, 24)])
def test_supply_counts_down_from_the_start_date(medicines, time_machine, day_count, expected_units):
    medicines.add_medication(supplyUnits=30, recurrence=build_recurrence(start_date="2027-03-10"))

    time_machine.shift(timedelta(days=day_count))

    assert medicines.list_medications()[0]["supplyUnits"] == expected_units


def test_largest_supply_at_the_slowest_rate_is_saved(medicines):
    response = medicines.post_medication(
        supplyUnits=9999, units=0.1, recurrence=build_recurrence(interval_days=30)
    )

    assert response.status_code == 201


@pytest.mark.parametrize(
    "recurrence", [build_recurrence(interval_days=0), build_recurrence(start_date="0001-01-01")]
)
def test_recurrence_out_of_range_is_refused(medicines, recurrence):
    assert medicines.post_medication(recurrence=recurrence).status_code == 422


def test_summary_counts_only_the_days_of_the_recurrence(medicines, client, time_machine):
    medicines.add_medication(recurrence=build_recurrence())
    time_machine.shift(timedelta(days=6))

    summary = client.get("/health-summary").text

    assert "1 tablet at 8:00 am, every 2 days" in summary
    assert "0 of 3 doses" in summary
