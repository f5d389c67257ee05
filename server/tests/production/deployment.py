"""Uses the running stack from outside, through nginx, as phones and consoles do."""

import itertools
import uuid

import httpx
import psycopg
import socketio
from sqlalchemy import make_url

from dev.production_stack.polling import wait_until

DOCTOR_PHONE = "+12025550120"
PHARMACIST_PHONE = "+12025550111"


def convert_to_libpq_url(database_url):
    return make_url(database_url).set(drivername="postgresql").render_as_string(False)


class Caller:
    """A client that resends a request until the server answers it, as the app does."""

    def __init__(self, stack, token=None, phone=None):
        self.token = token
        self.phone = phone
        self._client = stack.create_client(token)

    def send_request(self, method, path, **options):
        def try_request():
            try:
                response = self._client.request(method, path, **options)
            except httpx.TransportError:
                return None
            return None if response.is_server_error else response

        response = wait_until(try_request, f"an answer to {method} {path}")
        assert response.is_success, f"{method} {path}: {response.text}"
        return response.json() if response.content else None

    def get(self, path):
        return self.send_request("GET", path)

    def post(self, path, body=None):
        return self.send_request(
            "POST", path, json=body, headers={"Idempotency-Key": str(uuid.uuid4())}
        )


class Deployment:
    def __init__(self, stack, kannel, hyperswitch):
        self.stack = stack
        self.kannel = kannel
        self.hyperswitch = hyperswitch
        self.anonymous = Caller(stack)
        self.database_url = convert_to_libpq_url(stack.environment["DATABASE_URL"])
        self._phones = (f"+1415{number}" for number in itertools.count(2_000_000))

    def sign_in(self, phone, path_prefix=""):
        text_count = len(self.kannel.list_texts(phone))
        self.anonymous.post(f"{path_prefix}/auth/code", {"phone": phone})
        [text] = wait_until(lambda: self.kannel.list_texts(phone)[text_count:], "the code's SMS")
        body = {"phone": phone, "code": text[:6]}
        token = self.anonymous.post(f"{path_prefix}/auth/verify", body)["token"]
        return Caller(self.stack, token, phone)

    def create_patient(self):
        patient = self.sign_in(next(self._phones))
        patient.send_request("PATCH", "/me", json={"name": "Ruth Adler"})
        return patient

    def connect_socket(self, caller):
        """Return a reconnecting client, whose `events` collects the names that it receives."""
        socket = socketio.Client(
            handle_sigint=False,
            reconnection_delay=0.2,
            websocket_extra_options={"sslopt": {"ca_certs": str(self.stack.certificate_path)}},
        )
        socket.events = []
        socket.on("*", lambda name, *_: socket.events.append(name))
        socket.on("connect", lambda: socket.events.append("connect"))
        socket.connect(
            self.stack.url, auth={"token": caller.token}, transports=["websocket"], wait_timeout=30
        )
        return socket

    def complete_payment(self, patient, payable):
        """Pay on the checkout page, deliver the webhook, and return the payment."""
        payment = patient.post("/payments", payable | {"applyCredits": True})
        # The request that was to open the checkout page may have been cut short.
        if payment.get("checkoutUrl") is None:
            return patient.post(f"/payments/{payment['id']}/cancel")
        body, headers = self.hyperswitch.complete_checkout(payment["checkoutUrl"])
        self.anonymous.send_request("POST", "/payment-webhook", content=body, headers=headers)
        return patient.get(f"/payments/{payment['id']}")

    def create_consultation(self, patient):
        [doctor] = patient.get("/doctors")["items"]
        body = {"doctorId": doctor["id"], "complaint": "I need my tablets again.", "recordIds": []}
        return patient.post("/consultations", body)["id"]

    def query_database(self, statement):
        with psycopg.connect(self.database_url) as connection:
            return connection.execute(statement).fetchall()
