import uuid

from dev.production_stack.polling import wait_until
from tests.production.deployment import DOCTOR_PHONE, PHARMACIST_PHONE

CODES_PER_ADDRESS = 100


def test_new_deployment_goes_from_consultation_to_delivery(deployment):
    patient = deployment.create_patient()
    doctor = deployment.sign_in(DOCTOR_PHONE, "/staff")
    pharmacist = deployment.sign_in(PHARMACIST_PHONE, "/staff")

    consultation_id = deployment.create_consultation(patient)
    deployment.complete_payment(patient, {"consultationId": consultation_id})
    path = f"/staff/consultations/{consultation_id}"
    doctor.post(f"{path}/messages", {"id": str(uuid.uuid4()), "text": "Carry on as before."})
    item = {"drugId": doctor.get("/staff/drugs?q=amlodipine")["items"][0]["id"], "qty": 1}
    prescription = doctor.post(f"{path}/prescriptions", {"items": [item | {"dose": "One a day"}]})
    doctor.post(f"{path}/close")

    address = {
        "recipient": "Ruth",
        "phone": patient.phone,
        "line": "14 Maple Court",
        "city": "Troy",
    }
    order_request = {
        "items": [item],
        "addressId": patient.post("/addresses", address)["id"],
        "prescriptionId": prescription["id"],
    }
    order_id = patient.post("/orders", order_request)["id"]
    deployment.complete_payment(patient, {"orderId": order_id})
    for step in ("pack", "ship", "deliver"):
        pharmacist.post(f"/staff/orders/{order_id}/{step}")

    assert patient.get(f"/orders/{order_id}")["state"] == "delivered"


def test_health_shows_when_beat_last_ran(deployment):
    assert wait_until(lambda: deployment.anonymous.get("/health")["beatLastRanAt"], "a beat run")


def test_development_routes_are_absent(deployment):
    assert deployment.stack.create_client().get("/dev/sms").status_code == 404


def test_sign_out_closes_the_socket_in_another_process(deployment):
    patient = deployment.create_patient()
    socket = deployment.connect_socket(patient)

    patient.post("/auth/sign-out")

    assert wait_until(lambda: not socket.connected, "the socket to close")


def test_code_limit_counts_the_real_client_address(deployment):
    def request_code(client, index):
        # A refused number counts too, and sends no SMS.
        headers = {"X-Forwarded-For": f"127.0.1.{index}"}
        return client.post("/auth/code", json={"phone": "1"}, headers=headers).status_code

    client = deployment.stack.create_client(local_address="127.0.0.2")
    for index in range(CODES_PER_ADDRESS):
        request_code(client, index)

    other_client = deployment.stack.create_client(local_address="127.0.0.3")
    assert (request_code(client, 200), request_code(other_client, 200)) == (429, 422)


def test_logs_hold_no_phone_code_token_or_search_text(deployment):
    patient = deployment.create_patient()
    patient.get("/drugs?q=amlodipine")
    [text] = deployment.kannel.list_texts(patient.phone)

    logs = "".join(process.log_path.read_text() for process in deployment.stack.processes.values())

    assert '"route": "/drugs"' in logs
    secrets = [patient.phone[2:], text[:20], patient.token, "amlodipine"]
    assert [secret for secret in secrets if secret in logs] == []
