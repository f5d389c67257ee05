import uuid
from typing import Any

from ringwell.access import get_current_profile, get_owned, require_patient
from ringwell.models.device import Device
from ringwell.openapi import Blueprint
from ringwell.pagination import Page
from ringwell.schemas.base import create_page_schema
from ringwell.schemas.devices import DevicePairingSchema, DeviceSchema
from ringwell.services import devices

blueprint = Blueprint("devices", __name__)


@blueprint.post("/devices")
@require_patient
@blueprint.arguments(DevicePairingSchema)
@blueprint.response(201, DeviceSchema)
def pair_device(body: dict[str, Any]) -> Device:
    """Pair a ring in place of any other. A ring that was paired before keeps its id."""
    return devices.pair_device(get_current_profile().id, **body)


@blueprint.get("/devices")
@require_patient
@blueprint.response(200, create_page_schema(DeviceSchema))
def list_devices() -> Page[Device]:
    """List the paired ring, if there is one."""
    device = devices.find_paired_device(get_current_profile().id)
    return Page([device] if device else [], next_cursor=None)


@blueprint.delete("/devices/<uuid:device_id>")
@require_patient
@blueprint.response(204)
def unpair_device(device_id: uuid.UUID) -> None:
    """Unpair a ring and keep its readings."""
    devices.unpair_device(get_owned(Device, device_id, for_update=True))
