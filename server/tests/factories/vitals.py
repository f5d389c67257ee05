import factory

from ringwell.clock import get_now
from ringwell.models.alert import Alert, AlertKind
from ringwell.models.device import Device
from ringwell.models.reading import Reading, ReadingKind
from tests.factories.base import BaseFactory


class DeviceFactory(BaseFactory):
    """A paired ring. Pass `user_id`."""

    class Meta:
        model = Device

    ble_id = factory.Sequence(lambda index: f"ring-{index}")
    model = "Colmi R02"


class ReadingFactory(BaseFactory):
    """A spot sample that bypasses the alert rules. Pass `device`."""

    class Meta:
        model = Reading
        exclude = ("device",)

    device_id = factory.SelfAttribute("device.id")
    user_id = factory.SelfAttribute("device.user_id")
    kind = ReadingKind.HR
    value = 72
    start_at = factory.LazyFunction(get_now)
    end_at = factory.SelfAttribute("start_at")


class AlertFactory(BaseFactory):
    """An open low-oxygen alert that has notified nobody. Pass `user_id`."""

    class Meta:
        model = Alert

    kind = AlertKind.SPO2_LOW
    value = 87
    limit = 90
    at = factory.LazyFunction(get_now)
    end_at = factory.SelfAttribute("at")
