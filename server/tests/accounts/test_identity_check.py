from datetime import timedelta

import pytest

from ringwell.clock import get_now
from ringwell.models.share_grant import GrantState
from tests.factories.accounts import ProfileFactory, ShareGrantFactory, StaffMemberFactory
from tests.support.clients import create_client
from tests.support.jobs import run_concurrently

PHONE = "+12025550170"
CORRECT_ANSWERS = {"firstName": "Ruth", "birthYear": 1951}
WRONG_ANSWERS = {"firstName": "Ruth", "birthYear": 1952}


def create_inactive_profile(day_count=91, **fields):
    last_active_at = get_now() - timedelta(days=day_count)
    return ProfileFactory(phone=PHONE, last_active_at=last_active_at, **fields)


@pytest.fixture
def dormant_patient(app):
    return create_inactive_profile()


@pytest.fixture
def request_code(anonymous_client, gateways):
    def request_and_read_code(phone=PHONE):
        anonymous_client.post("/auth/code", json={"phone": phone})
        return gateways.sms.list_texts(phone)[-1][:6]

    return request_and_read_code


def verify_code(code, **fields):
    return create_client().post("/auth/verify", json={"phone": PHONE, "code": code, **fields})


def fetch_with_session(sign_in_response, path):
    headers = {"Authorization": f"Bearer {sign_in_response.json['token']}"}
    return create_client().get(path, headers=headers)


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["accounts", *arguments])


def test_code_alone_does_not_open_a_dormant_account(dormant_patient, request_code):
    response = verify_code(request_code())

    assert (response.status_code, response.json["code"]) == (403, "identity_check_required")
    assert response.json["details"] == {"needsBirthYear": True}


@pytest.mark.parametrize("fields", [{"day_count": 89}, {"name": None}])
def test_code_alone_opens_a_recently_used_or_empty_account(app, request_code, fields):
    create_inactive_profile(**fields)

    assert verify_code(request_code()).status_code == 200


def test_token_renewal_counts_as_activity(dormant_patient, request_code):
    create_client(dormant_patient).post("/auth/renew")

    assert verify_code(request_code()).status_code == 200


def test_answers_need_the_correct_code(dormant_patient):
    assert verify_code("123456", **CORRECT_ANSWERS).json["code"] == "wrong_code"


def test_code_stays_usable_until_the_answers_match(dormant_patient, request_code):
    code = request_code()
    attempts = [{}, WRONG_ANSWERS, CORRECT_ANSWERS, CORRECT_ANSWERS]

    error_codes = [verify_code(code, **answers).json.get("code") for answers in attempts]

    assert error_codes == ["identity_check_required", "wrong_identity", None, "wrong_code"]


def test_check_is_not_repeated_at_the_next_sign_in(dormant_patient, request_code):
    verify_code(request_code(), **CORRECT_ANSWERS)

    assert verify_code(request_code()).status_code == 200


@pytest.mark.parametrize("fields", [CORRECT_ANSWERS, {"isNewHolder": True}])
def test_older_sessions_end(dormant_patient, request_code, fields):
    old_client = create_client(dormant_patient)

    verify_code(request_code(), **fields)

    assert old_client.get("/me").status_code == 401


@pytest.mark.parametrize(
    ("name", "first_name", "expected_status"),
    [
        ("Ruth Adler", " RUTH adler", 200),
        ("Mrs. Ruth Adler", "Ruth", 200),
        ("Zoë-Marie D’Arcy", "zoe", 200),
        ("王芳", "王芳", 200),
        ("Mrs. Ruth Adler", "Mrs", 400),
        ("Ruth Adler", "Anna Ruth", 400),
        ("Ruth Adler", ".", 400),
    ],
)
def test_account_without_a_birth_year_is_checked_by_name(
    app, request_code, name, first_name, expected_status
):
    create_inactive_profile(name=name, birth_year=None)

    assert verify_code(request_code(), firstName=first_name).status_code == expected_status


def test_name_alone_is_refused_when_the_account_has_a_birth_year(dormant_patient, request_code):
    assert verify_code(request_code(), firstName="Ruth").json["code"] == "wrong_identity"


def test_five_wrong_answers_block_the_check_for_a_new_code_too(dormant_patient, request_code):
    code = request_code()
    run_concurrently([lambda: verify_code(code, **WRONG_ANSWERS)] * 5)

    assert verify_code(request_code(), **CORRECT_ANSWERS).status_code == 429


def test_block_ends_after_24_hours(app, request_code):
    failed_at = get_now() - timedelta(hours=24)
    create_inactive_profile(identity_failure_count=5, last_identity_failure_at=failed_at)

    assert verify_code(request_code(), **CORRECT_ANSWERS).status_code == 200


def test_new_holder_gets_an_empty_account(dormant_patient, request_code):
    profile = verify_code(request_code(), isNewHolder=True).json["profile"]

    assert profile["id"] != str(dormant_patient.id)
    assert (profile["name"], profile["creditBalance"]) == (None, 100)


def test_new_holder_cannot_take_the_number_of_an_active_account(app, request_code):
    patient = create_inactive_profile(day_count=1)

    verify_code(request_code(), isNewHolder=True)

    assert not patient.is_phone_released


def test_new_holder_does_not_follow_the_former_holders_relatives(dormant_patient, request_code):
    grant = ShareGrantFactory(viewer=dormant_patient)
    owner_client = create_client(grant.owner)

    response = verify_code(request_code(), isNewHolder=True)

    assert fetch_with_session(response, "/shared-patients").json["items"] == []
    assert owner_client.get("/share-grants").json["items"] == []


def test_new_holder_accepts_a_pending_invite(dormant_patient, request_code):
    grant = ShareGrantFactory(viewer=None, viewer_phone=PHONE, state=GrantState.PENDING)

    response = verify_code(request_code(), isNewHolder=True)

    assert str(grant.viewer_id) == response.json["profile"]["id"]


def test_inactive_account_without_a_name_stops_following_relatives(app, request_code):
    ShareGrantFactory(viewer=create_inactive_profile(name=None))

    response = verify_code(request_code())

    assert fetch_with_session(response, "/shared-patients").json["items"] == []


def test_staff_do_not_see_a_released_number(dormant_patient, request_code):
    verify_code(request_code(), isNewHolder=True)

    response = create_client(StaffMemberFactory()).get(f"/staff/patients/{dormant_patient.id}")

    assert response.json["phone"] is None


def test_staff_search_by_phone_finds_only_the_current_holder(app):
    ProfileFactory(phone=PHONE, is_phone_released=True)
    holder = ProfileFactory(phone=PHONE)
    manager_client = create_client(StaffMemberFactory())

    page = manager_client.get("/staff/patients", query_string={"phone": PHONE}).json

    assert [patient["id"] for patient in page["items"]] == [str(holder.id)]


def test_restored_account_is_not_blocked_by_the_new_holders_wrong_answers(app, request_code):
    other_phone = "+12025550171"
    patient = create_inactive_profile(identity_failure_count=5, last_identity_failure_at=get_now())
    verify_code(request_code(), isNewHolder=True)

    run_command(app, "restore", str(patient.id), other_phone)

    response = verify_code(request_code(other_phone), phone=other_phone, **CORRECT_ANSWERS)
    assert response.status_code == 200


def test_operator_restores_a_released_account_to_another_number(app, dormant_patient, request_code):
    other_phone = "+12025550171"
    verify_code(request_code(), isNewHolder=True)
    account_id = run_command(app, "list-released").output.split()[0]

    run_command(app, "restore", account_id, other_phone)

    response = verify_code(request_code(other_phone), phone=other_phone, **CORRECT_ANSWERS)
    assert response.json["profile"]["id"] == str(dormant_patient.id)


def test_restoring_to_a_used_number_fails(app, dormant_patient, request_code):
    verify_code(request_code(), isNewHolder=True)

    result = run_command(app, "restore", str(dormant_patient.id), PHONE)

    assert (result.exit_code, "already exists" in result.output) == (1, True)
