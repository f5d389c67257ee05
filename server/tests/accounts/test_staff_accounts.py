import pytest

from tests.factories.accounts import StaffMemberFactory
from tests.support.clients import create_client

PHONE = "+12025550170"


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["staff", *arguments])


def test_created_account_signs_in_by_code(run_command, anonymous_client, gateways):
    run_command("create", "(202) 555-0170", "--name", "Sam Reyes", "--role", "pharmacist")
    anonymous_client.post("/staff/auth/code", json={"phone": PHONE})
    code = gateways.sms.list_texts(PHONE)[0][:6]

    response = anonymous_client.post("/staff/auth/verify", json={"phone": PHONE, "code": code})

    assert response.json["staffMember"]["role"] == "pharmacist"


def test_creating_a_second_account_for_a_phone_fails(run_command):
    StaffMemberFactory(phone=PHONE)

    result = run_command("create", PHONE, "--name", "Sam Reyes", "--role", "doctor")

    assert (result.exit_code, "already exists" in result.output) == (1, True)


def test_disabling_ends_the_sessions(run_command):
    client = create_client(StaffMemberFactory(phone=PHONE))

    run_command("disable", PHONE)

    assert client.get("/staff/me").status_code == 401


def test_unknown_phone_gets_the_usual_answer_and_no_code(anonymous_client, gateways):
    response = anonymous_client.post("/staff/auth/code", json={"phone": PHONE})

    assert (response.status_code, gateways.sms.messages) == (200, [])


def test_app_code_does_not_sign_in_staff(anonymous_client, gateways):
    StaffMemberFactory(phone=PHONE)
    anonymous_client.post("/auth/code", json={"phone": PHONE})
    code = gateways.sms.list_texts(PHONE)[0][:6]

    response = anonymous_client.post("/staff/auth/verify", json={"phone": PHONE, "code": code})

    assert response.status_code == 400
