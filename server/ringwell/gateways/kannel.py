"""Text messages through the operator's Kannel server (the sendsms HTTP interface)."""

import math
from datetime import timedelta

import httpx

from ringwell.gateways.sms import SmsRejectedError, SmsUnavailableError

TIMEOUT_SECONDS = 10
CODING_7_BIT = 0
CODING_UCS_2 = 2
# Status 403 also reports wrong credentials, which an operator can still correct.
UNROUTABLE_ANSWER = "Not routable"


class KannelSmsGateway:
    def __init__(self, base_url: str, username: str, password: str, sender: str | None) -> None:
        self._client = httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS)
        self._account_parameters = {"username": username, "password": password}
        if sender:
            self._account_parameters["from"] = sender

    def send_message(self, phone: str, text: str, validity: timedelta) -> None:
        parameters = self._account_parameters | {
            "to": phone,
            "text": text,
            "charset": "UTF-8",
            "coding": str(CODING_7_BIT if text.isascii() else CODING_UCS_2),
            "validity": str(math.ceil(validity / timedelta(minutes=1))),
        }
        try:
            response = self._client.get("/cgi-bin/sendsms", params=parameters)
        except httpx.HTTPError as error:
            # Not chained: the URL in the original error holds the password and the text.
            raise SmsUnavailableError(f"Kannel request failed: {type(error).__name__}") from None
        is_unroutable = response.text.startswith(UNROUTABLE_ANSWER)
        if response.status_code == httpx.codes.BAD_REQUEST or is_unroutable:
            raise SmsRejectedError(f"Kannel answered status {response.status_code}")
        if response.status_code != httpx.codes.ACCEPTED:
            raise SmsUnavailableError(f"Kannel answered status {response.status_code}")
