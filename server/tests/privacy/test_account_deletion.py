import pytest
from sqlalchemy import select, text

from dev.gateways.payment import PaymentMode
from ringwell.extensions import db
from ringwell.models.order import OrderState
from ringwell.models.profile import Profile
from tests.factories.accounts import ShareGrantFactory
from tests.factories.consult import ConsultationFactory
from tests.factories.pharmacy import OrderFactory
from tests.support.clients import connect_socket, create_client, list_events
from tests.support.database import count_rows
from tests.support.payments import create_waiting_consultation, send_payment
from tests.support.sample_patient import create_complete_patient

# Each table that is not listed here must be empty after the deletion.
IMPERSONAL_TABLES = {
    "doctor",
    "drug",
    "drug_category",
    "drug_product",
    "drug_word",
    "heartbeat",
    "pending_image_deletion",
    "staff_member",
}
ANONYMIZED_TABLES = {"order", "order_item", "payment", "refund"}
RELATIVES_OWN_TABLES = {"consent", "credit_entry", "profile"}


@pytest.fixture
def delete_account(gateways):
    def request_code_and_delete(client):
        client.post("/me/deletion-code")
        return client.delete("/me", json={"code": gateways.sms.messages[-1].text[:6]})

    return request_code_and_delete


def read_personal_tables():
    """Return the decrypted rows of every table that can hold something about a person."""
    return {
        name: db.session.execute(select(table)).all()
        for name, table in db.metadata.tables.items()
        if name not in IMPERSONAL_TABLES
    }


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


def test_deletion_leaves_no_trace_but_anonymized_orders_and_payments(settings, delete_account):
    patient = create_complete_patient()
    identifiers = [str(patient.id), patient.phone, "Ruth", "Maple Court"]
    tables_before = read_personal_tables()
    unfilled_tables = {name for name, rows in tables_before.items() if not rows} - {"refund"}
    assert unfilled_tables == set(), "Add a row to create_complete_patient"
    assert list_files(settings.storage_directory)

    assert delete_account(create_client(patient)).status_code == 204

    tables = read_personal_tables()
    filled_tables = {name for name, rows in tables.items() if rows}
    assert filled_tables == ANONYMIZED_TABLES | RELATIVES_OWN_TABLES
    assert [identifier for identifier in identifiers if identifier in str(tables)] == []
    assert {(order.prescription_id, order.address_id) for order in tables["order"]} == {
        (None, None)
    }
    assert list_files(settings.storage_directory) == []


def test_deletion_revokes_the_token(client, delete_account):
    delete_account(client)

    assert client.get("/me").status_code == 401


def test_deletion_closes_the_sockets_of_other_phones(client, patient, delete_account):
    socket = connect_socket(create_client(patient).token)

    delete_account(client)

    assert not socket.is_connected()


def test_deletion_emits_grant_changed_to_a_connected_viewer(client, patient, delete_account):
    expected_event = {"ownerId": str(patient.id)}
    socket = connect_socket(create_client(ShareGrantFactory(owner=patient).viewer).token)

    delete_account(client)

    assert list_events(socket, "grant:changed") == [expected_event]


def test_fresh_sign_in_code_confirms_deletion(client, patient, gateways):
    client.post("/auth/code", json={"phone": patient.phone})

    response = client.delete("/me", json={"code": gateways.sms.messages[-1].text[:6]})

    assert (response.status_code, count_rows(Profile)) == (204, 0)


def test_code_that_signed_in_does_not_confirm_deletion(client, patient, gateways):
    client.post("/auth/code", json={"phone": patient.phone})
    code = gateways.sms.messages[-1].text[:6]
    client.post("/auth/verify", json={"phone": patient.phone, "code": code})

    response = client.delete("/me", json={"code": code})

    assert (response.status_code, count_rows(Profile)) == (400, 1)


def test_deletion_code_does_not_sign_in(client, patient, gateways):
    client.post("/me/deletion-code")
    body = {"phone": patient.phone, "code": gateways.sms.messages[-1].text[:6]}

    assert client.post("/auth/verify", json=body).status_code == 400


def test_waiting_consultation_is_refunded(client, patient, gateways, delete_account):
    create_waiting_consultation(client, patient)

    delete_account(client)

    assert gateways.payment.compute_net_amount() == 0


@pytest.mark.parametrize("state", [OrderState.PACKED, OrderState.SHIPPED])
def test_order_in_transit_blocks_deletion(client, patient, gateways, state):
    client.post("/me/deletion-code")
    OrderFactory(user_id=patient.id, state=state)

    response = client.delete("/me", json={"code": gateways.sms.messages[-1].text[:6]})

    assert (response.json["code"], count_rows(Profile)) == ("order_in_transit", 1)


def test_pending_payment_blocks_deletion_before_a_code_is_sent(client, patient, gateways):
    gateways.payment.mode = PaymentMode.PENDING
    send_payment(client, ConsultationFactory(user_id=patient.id))

    assert client.post("/me/deletion-code").json["code"] == "payment_pending"


def test_same_phone_signs_up_as_a_new_account(client, patient, gateways, delete_account):
    phone = patient.phone
    delete_account(client)
    client.post("/auth/code", json={"phone": phone})

    code = gateways.sms.messages[-1].text[:6]
    profile = client.post("/auth/verify", json={"phone": phone, "code": code}).json["profile"]

    assert (profile["name"], profile["creditBalance"]) == (None, 100)


def test_deletion_does_not_depend_on_the_order_of_foreign_keys(client, patient, delete_account):
    # PostgreSQL runs the actions of the keys to one table in the order of their creation.
    db.session.execute(
        text(
            "ALTER TABLE consultation DROP CONSTRAINT fk_consultation_user_id, "
            "ADD CONSTRAINT fk_consultation_user_id "
            "FOREIGN KEY (user_id) REFERENCES profile ON DELETE CASCADE"
        )
    )
    create_waiting_consultation(client, patient)

    delete_account(client)

    assert count_rows(Profile) == 0
