"""`PaymentGateway` for a self-hosted Hyperswitch (v1 API), using its payment links."""

import base64
import hashlib
import hmac
import re
from collections.abc import Mapping
from typing import Any, TypeVar
from uuid import UUID

import httpx
import msgspec

from ringwell.gateways.payment import (
    Charge,
    ChargeRequest,
    GatewayStatus,
    InvalidWebhookError,
    PaymentGatewayError,
)

SIGNATURE_HEADER = "X-Webhook-Signature-512"
DEFAULT_TIMEOUT_SECONDS = 10.0
DUPLICATE_ID_CODE = "HE_01"
UNKNOWN_ID_CODE = "HE_02"
PAYMENT_REFERENCE_PATTERN = re.compile(r"pay_([a-z2-7]{26})")

# Every other status, including one that a later release adds, counts as pending.
FINAL_STATUSES = {
    "succeeded": GatewayStatus.SUCCEEDED,
    "failed": GatewayStatus.FAILED,
    "cancelled": GatewayStatus.FAILED,
    "expired": GatewayStatus.FAILED,
}

BodyT = TypeVar("BodyT")


class PaymentLink(msgspec.Struct):
    link: str


class PaymentBody(msgspec.Struct):
    status: str
    amount: int
    currency: str
    amount_received: int | None = None
    payment_link: PaymentLink | None = None


class RefundBody(msgspec.Struct):
    status: str


class ErrorDetail(msgspec.Struct):
    code: str


class ErrorBody(msgspec.Struct):
    error: ErrorDetail


class WebhookObject(msgspec.Struct):
    payment_id: str | None = None


class WebhookContent(msgspec.Struct):
    object: WebhookObject


class WebhookBody(msgspec.Struct):
    content: WebhookContent


def encode_reference(prefix: str, identifier: UUID) -> str:
    """Return a 30-character id, the only length that every Hyperswitch schema accepts."""
    return f"{prefix}_{base64.b32encode(identifier.bytes).decode().rstrip('=').lower()}"


def decode_payment_reference(reference: str) -> UUID | None:
    match = PAYMENT_REFERENCE_PATTERN.fullmatch(reference)
    return UUID(bytes=base64.b32decode(f"{match[1]}======", casefold=True)) if match else None


class HyperswitchGateway:
    def __init__(
        self,
        base_url: str,
        api_key: str,
        webhook_key: str,
        return_url: str,
        profile_id: str | None = None,
        timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
    ) -> None:
        self._client = httpx.Client(
            base_url=base_url, headers={"api-key": api_key}, timeout=timeout_seconds
        )
        self._webhook_key = webhook_key.encode()
        self._return_url = return_url
        self._profile_id = profile_id

    def create_charge(self, request: ChargeRequest) -> Charge:
        response = self._send_request(
            "POST",
            "/payments",
            json={
                "payment_id": encode_reference("pay", request.payment_id),
                "amount": request.amount,
                "currency": request.currency,
                "description": request.description,
                "payment_link": True,
                "return_url": self._return_url,
                "profile_id": self._profile_id,
                "session_expiry": request.expires_in_seconds,
            },
        )
        if _has_error_code(response, DUPLICATE_ID_CODE):
            response = self._request_payment(request.payment_id)
        return _parse_charge(response)

    def find_charge(self, payment_id: UUID) -> Charge | None:
        response = self._request_payment(payment_id)
        return None if _has_error_code(response, UNKNOWN_ID_CODE) else _parse_charge(response)

    def cancel_charge(self, payment_id: UUID) -> None:
        path = f"/payments/{encode_reference('pay', payment_id)}/cancel"
        _parse_charge(self._send_request("POST", path, json={"cancellation_reason": "abandoned"}))

    def refund_charge(self, payment_id: UUID, refund_id: UUID, amount: int) -> GatewayStatus:
        refund_reference = encode_reference("ref", refund_id)
        response = self._send_request(
            "POST",
            "/refunds",
            json={
                "payment_id": encode_reference("pay", payment_id),
                "refund_id": refund_reference,
                "amount": amount,
            },
        )
        # Hyperswitch checks the refundable amount before the id, so a repeated refund is not
        # always reported as a duplicate. Any 400 is therefore resolved by reading the refund.
        if response.status_code == httpx.codes.BAD_REQUEST:
            path = f"/refunds/{refund_reference}"
            response = self._send_request("GET", path, params={"force_sync": "true"})
            if _has_error_code(response, UNKNOWN_ID_CODE):
                return GatewayStatus.FAILED
        return FINAL_STATUSES.get(_parse_body(response, RefundBody).status, GatewayStatus.PENDING)

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> UUID | None:
        expected_signature = hmac.new(self._webhook_key, body, hashlib.sha512).hexdigest()
        signature = headers.get(SIGNATURE_HEADER, "")
        if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
            raise InvalidWebhookError(f"{SIGNATURE_HEADER} does not match the body")
        try:
            webhook = msgspec.json.decode(body, type=WebhookBody)
        except msgspec.DecodeError as error:
            raise InvalidWebhookError(f"Malformed webhook body: {error}") from error
        return decode_payment_reference(webhook.content.object.payment_id or "")

    def _request_payment(self, payment_id: UUID) -> httpx.Response:
        path = f"/payments/{encode_reference('pay', payment_id)}"
        return self._send_request("GET", path, params={"force_sync": "true"})

    def _send_request(self, method: str, path: str, **options: Any) -> httpx.Response:
        try:
            return self._client.request(method, path, **options)
        except httpx.HTTPError as error:
            raise PaymentGatewayError(f"{method} {path} raised {type(error).__name__}") from error


def _has_error_code(response: httpx.Response, code: str) -> bool:
    return response.is_client_error and _decode_body(response, ErrorBody).error.code == code


def _parse_charge(response: httpx.Response) -> Charge:
    body = _parse_body(response, PaymentBody)
    return Charge(
        status=FINAL_STATUSES.get(body.status, GatewayStatus.PENDING),
        amount=body.amount_received or body.amount,
        currency=body.currency,
        checkout_url=body.payment_link.link if body.payment_link else None,
    )


def _parse_body(response: httpx.Response, body_type: type[BodyT]) -> BodyT:
    if not response.is_success:
        raise PaymentGatewayError(f"{response.url.path} returned status {response.status_code}")
    return _decode_body(response, body_type)


def _decode_body(response: httpx.Response, body_type: type[BodyT]) -> BodyT:
    try:
        return msgspec.json.decode(response.content, type=body_type)
    except msgspec.DecodeError as error:
        raise PaymentGatewayError(
            f"{response.url.path} returned status {response.status_code} with a malformed body"
        ) from error
