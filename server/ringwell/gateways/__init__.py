"""External services. Each is a Protocol, and the entry point injects the implementations."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from ringwell.gateways.ai import AiGateway
from ringwell.gateways.payment import PaymentGateway
from ringwell.gateways.sms import SmsGateway
from ringwell.gateways.storage import StorageGateway


@dataclass(frozen=True)
class Gateways:
    sms: SmsGateway
    payment: PaymentGateway
    storage: StorageGateway
    ai: AiGateway


def get_gateways() -> Gateways:
    return cast(Gateways, current_app.extensions["gateways"])
