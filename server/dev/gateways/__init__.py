"""Stand-ins for outside services, used by the development entry and by the tests."""

from dev.gateways.ai import FakeAiGateway
from dev.gateways.payment import FakePaymentGateway
from dev.gateways.sms import FakeSmsGateway
from ringwell.config import Settings
from ringwell.gateways import Gateways
from ringwell.gateways.storage import LocalDiskStorageGateway


def create_fake_gateways(settings: Settings) -> Gateways:
    return Gateways(
        storage=LocalDiskStorageGateway(settings.storage_directory),
        sms=FakeSmsGateway(),
        payment=FakePaymentGateway(settings.public_url),
        ai=FakeAiGateway(),
    )
