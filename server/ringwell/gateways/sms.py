"""The interface for sending text messages."""

from datetime import timedelta
from typing import Protocol


class SmsUnavailableError(Exception):
    """The gateway did not take the message; a later attempt may succeed."""


class SmsRejectedError(Exception):
    """The gateway refuses this message, so a later attempt would fail too."""


class SmsGateway(Protocol):
    def send_message(self, phone: str, text: str, validity: timedelta) -> None:
        """Send `text` to the E.164 number `phone`; the carrier may discard it after `validity`."""
