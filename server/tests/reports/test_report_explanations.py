import dataclasses
from datetime import timedelta

import pytest

from ringwell.services.ai_text import DISCLAIMER
from ringwell.services.report_explanations import RETRY_DELAYS
from tests.reports.support import NOW, generate_reports, list_reports, upload_heart_rate
from tests.support.jobs import run_job


@pytest.fixture(autouse=True)
def _upload_a_day(ring):
    upload_heart_rate(ring, "2026-03-08")


@pytest.fixture
def get_weekly_report(client):
    return lambda: list_reports(client, "week")[0]


def retry_explanations(delay=timedelta()):
    run_job("retry_report_explanations", NOW + delay)


def test_the_explanation_states_the_periods_average_and_ends_with_the_disclaimer(
    get_weekly_report,
):
    generate_reports()

    assert get_weekly_report()["aiText"] == (
        f"Your heart rate averaged 70 beats a minute.\n\n{DISCLAIMER}"
    )


def test_a_gateway_failure_leaves_the_statistics_without_text(gateways, get_weekly_report):
    gateways.ai.is_failing = True

    generate_reports()

    report = get_weekly_report()
    assert (report["stats"]["hr"]["avg"], report["aiText"]) == (70, "")


def test_a_failed_explanation_is_retried(gateways, get_weekly_report):
    gateways.ai.is_failing = True
    generate_reports()
    gateways.ai.is_failing = False

    retry_explanations()

    assert get_weekly_report()["aiText"].endswith(DISCLAIMER)


def test_a_second_failure_delays_the_next_attempt(gateways, get_weekly_report):
    gateways.ai.is_failing = True
    generate_reports()
    retry_explanations()
    gateways.ai.is_failing = False

    retry_explanations(timedelta(minutes=4))
    assert get_weekly_report()["aiText"] == ""

    retry_explanations(timedelta(minutes=5))
    assert get_weekly_report()["aiText"] != ""


def test_retries_end_after_the_last_delay(gateways, get_weekly_report):
    gateways.ai.is_failing = True
    generate_reports()

    for attempt_index in range(len(RETRY_DELAYS)):
        retry_explanations(attempt_index * max(RETRY_DELAYS))

    assert get_weekly_report()["isExplanationPending"] is False


def test_text_with_a_dose_is_discarded(gateways, monkeypatch, get_weekly_report):
    monkeypatch.setattr(gateways.ai, "explain_report", lambda facts: "Take two tablets.")

    generate_reports()

    assert get_weekly_report()["aiText"] == ""


def test_a_rebuild_withdraws_text_about_the_old_statistics(gateways, ring, get_weekly_report):
    generate_reports()
    gateways.ai.is_failing = True

    upload_heart_rate(ring, "2026-03-07", value=90)
    generate_reports()

    assert get_weekly_report()["aiText"] == ""


def test_the_gateway_receives_nothing_that_identifies_the_patient(gateways, monkeypatch, patient):
    received_facts = []

    def record_facts(facts):
        received_facts.append(dataclasses.asdict(facts))
        return "Steady."

    monkeypatch.setattr(gateways.ai, "explain_report", record_facts)

    generate_reports()

    assert len(received_facts) == 2
    for identifier in (patient.name, patient.phone, str(patient.id)):
        assert identifier not in repr(received_facts)
