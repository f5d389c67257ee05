from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from ringwell.clock import get_now
from ringwell.extensions import db
from ringwell.models.auth import OneTimeCode
from ringwell.models.credit import CreditEntry
from ringwell.models.profile import Profile
from tests.support.clients import create_client
from tests.support.database import count_rows
from tests.support.jobs import run_concurrently

PHONE = "+447700900123"


@pytest.fixture
def request_code(anonymous_client, gateways):
    def request_and_read_code(phone=PHONE):
        anonymous_client.post("/auth/code", json={"phone": phone})
        return gateways.sms.messages[-1].text[:6]

    return request_and_read_code


def verify_code(code, phone=PHONE):
    return create_client().post("/auth/verify", json={"phone": phone, "code": code})


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_first_sign_in_grants_100_credits(request_code):
    response = verify_code(request_code())

    assert response.json["profile"]["creditBalance"] == 100


def test_second_sign_in_adds_no_ledger_entry(request_code):
    verify_code(request_code())
    verify_code(request_code())

    assert count_rows(CreditEntry) == 1


def test_every_spelling_of_a_number_is_one_account(request_code, settings):
    settings.default_phone_region = "GB"
    spellings = [
        "+44 07700 900123",
        "07700 900123",
        "＋４４７７００９００１２３",
        "+٤٤٧٧٠٠٩٠٠١٢٣",
        "\u202a+44 (7700) 900-123\u202c",
    ]

    profile_ids = {
        verify_code(request_code(phone), phone).json["profile"]["id"] for phone in spellings
    }

    assert len(profile_ids) == 1


@pytest.mark.parametrize("typed_code", ["０１２３４５", "٠١٢٣٤٥", " 012 345 ", "012-345"])
def test_code_is_accepted_as_typed_or_pasted(request_code, monkeypatch, typed_code):
    monkeypatch.setattr("secrets.randbelow", lambda _: 12345)
    request_code()

    assert verify_code(typed_code).status_code == 200


@pytest.mark.parametrize(
    ("phone", "expected_cause"),
    [
        ("202 555", "too short"),
        ("555 0101", "area code"),
        ("202 555 0101 234", "too long"),
        ("202 555 O1O1", "digits only"),
        ("202\x00", "hidden character"),
        ("", "does not look like"),
    ],
)
def test_mistyped_phone_names_the_cause(anonymous_client, phone, expected_cause):
    response = anonymous_client.post("/auth/code", json={"phone": phone})

    assert response.status_code == 422
    assert expected_cause in response.json["message"]


def test_wrong_code_is_a_400(request_code):
    assert verify_code(create_wrong_code(request_code())).status_code == 400


def test_code_is_single_use(request_code):
    code = request_code()
    verify_code(code)

    assert verify_code(code).status_code == 400


def test_concurrent_uses_of_one_code_start_one_session(request_code):
    responses = run_concurrently([partial(verify_code, request_code())] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]
    assert count_rows(Profile) == 1


def test_code_expires_after_ten_minutes(request_code, time_machine):
    code = request_code()
    time_machine.move_to(get_now() + timedelta(minutes=10, seconds=1))

    assert verify_code(code).status_code == 400


def test_code_is_not_stored_in_clear(request_code):
    code = request_code()

    assert db.session.scalar(select(OneTimeCode.code_hash)) != code


def test_new_code_does_not_reset_the_failure_count(request_code):
    wrong_code = create_wrong_code(request_code())
    for _ in range(5):
        verify_code(wrong_code)

    assert verify_code(request_code()).status_code == 429


def test_failures_stop_counting_after_15_minutes(request_code, time_machine):
    wrong_code = create_wrong_code(request_code())
    for _ in range(5):
        verify_code(wrong_code)
    time_machine.move_to(get_now() + timedelta(minutes=15, seconds=1))

    assert verify_code(request_code()).status_code == 200


def test_sending_is_limited_per_phone(anonymous_client, settings):
    settings.codes_per_phone_per_hour = 2

    responses = [anonymous_client.post("/auth/code", json={"phone": PHONE}) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


def test_sending_is_limited_per_address(anonymous_client, settings):
    settings.code_rate_limit_per_address = "2 per hour"
    phones = ["+12025550171", "+12025550172", "+12025550173"]

    responses = [anonymous_client.post("/auth/code", json={"phone": phone}) for phone in phones]

    assert [response.status_code for response in responses] == [200, 200, 429]


def test_code_request_does_not_reveal_an_account(anonymous_client, patient):
    known = anonymous_client.post("/auth/code", json={"phone": patient.phone})
    unknown = anonymous_client.post("/auth/code", json={"phone": PHONE})

    assert (known.status_code, known.json.keys()) == (unknown.status_code, unknown.json.keys())
