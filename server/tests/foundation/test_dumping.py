import uuid
from datetime import UTC, date, datetime, time
from types import SimpleNamespace

import pytest
from marshmallow import fields

from dev.settings import ACCOUNTS
from ringwell.clock import get_now
from ringwell.models.profile import Sex
from ringwell.schemas.dumping import FastDumpSchema
from ringwell.services.profiles import find_profile
from tests.access.operations import list_operations
from tests.factories.accounts import StaffMemberFactory
from tests.support.clients import create_client
from tests.support.sample_patient import create_complete_patient, find_resource_ids


class ChildSchema(FastDumpSchema):
    count = fields.Integer()


class ParentSchema(FastDumpSchema):
    id = fields.UUID()
    text = fields.String(data_key="renamedText")
    ratio = fields.Float()
    price = fields.Integer(as_string=True)
    is_active = fields.Boolean()
    at = fields.DateTime()
    timestamp = fields.DateTime("timestamp", attribute="at", dump_only=True)
    day = fields.Date()
    clock_time = fields.Time("%H:%M")
    sex = fields.Enum(Sex, by_value=True)
    sex_name = fields.Enum(Sex, attribute="sex", dump_only=True)
    points = fields.List(fields.Float())
    data = fields.Dict(keys=fields.String(), values=fields.String())
    child = fields.Nested(ChildSchema)
    children = fields.Nested(ChildSchema, many=True)
    child_count = fields.Integer(attribute="child.count", dump_default=None)
    source_type = fields.Function(lambda source: type(source).__name__)


VALUES = {
    "id": uuid.uuid4(),
    "text": Sex.OTHER,
    "ratio": 1,
    "price": 420,
    "is_active": False,
    "at": datetime(2026, 3, 2, 8, 0, 0, 5, tzinfo=UTC),
    "day": date(2026, 3, 2),
    "clock_time": time(8, 30),
    "sex": Sex.FEMALE,
    "points": [1, None],
    "data": {"alertId": "a"},
    "child": SimpleNamespace(count=0),
    "children": [{"count": 2.0}],
}


@pytest.mark.parametrize(
    "source",
    [VALUES, SimpleNamespace(**VALUES), dict.fromkeys(VALUES), {}],
    ids=["dict", "object", "nulls", "missing values"],
)
def test_every_field_type_is_dumped_as_marshmallow_does(source, monkeypatch):
    result = ParentSchema().dump(source)

    monkeypatch.delattr(FastDumpSchema, "dump")

    assert repr(result) == repr(ParentSchema().dump(source))


def test_every_get_response_equals_marshmallows(app, monkeypatch, time_machine):
    patient = create_complete_patient()
    resource_ids = find_resource_ids(patient) | {"patient_id": patient.id}
    clients = {
        "shared-patients": create_client(find_profile(ACCOUNTS["viewer"]["phone"])),
        "staff": create_client(StaffMemberFactory()),
    }
    patient_client = create_client(patient)
    time_machine.move_to(get_now(), tick=False)

    def collect_bodies():
        return {
            operation.id: operation.send_request(
                clients.get(operation.path.split("/")[1], patient_client), resource_ids
            ).json
            for operation in list_operations()
            # Each round of requests adds entries to the access log.
            if operation.method == "GET" and operation.id != "listAccessLog"
        }

    bodies = collect_bodies()
    monkeypatch.delattr(FastDumpSchema, "dump")

    assert bodies == collect_bodies()
