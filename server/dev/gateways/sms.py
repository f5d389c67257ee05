"""An SMS gateway that keeps its messages in memory."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from ringwell.clock import get_now
from ringwell.gateways.sms import SmsUnavailableError


@dataclass(frozen=True)
class SentSms:
    phone: str
    text: str
    at: datetime


class FakeSmsGateway:
    def __init__(self) -> None:
        self.messages: list[SentSms] = []
        self.is_available = True

    def send_message(self, phone: str, text: str, validity: timedelta) -> None:
        if not self.is_available:
            raise SmsUnavailableError("FakeSmsGateway.is_available is False")
        self.messages.append(SentSms(phone, text, get_now()))

    def list_texts(self, phone: str) -> list[str]:
        """Return the texts sent to `phone`, oldest first."""
        return [message.text for message in self.messages if message.phone == phone]
