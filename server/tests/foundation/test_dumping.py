import uuid
from datetime import UTC, date, datetime, time
from types import SimpleNamespace

import pytest
from marshmallow import Schema, fields

from ringwell.models.profile import Sex
from ringwell.schemas.dumping import create_dumper


class ChildSchema(Schema):
    count = fields.Integer()


class ParentSchema(Schema):
    id = fields.UUID()
    text = fields.String(data_key="renamedText")
    ratio = fields.Float()
    price = fields.Integer(as_string=True)
    is_active = fields.Boolean()
    at = fields.DateTime()
    day = fields.Date()
    clock_time = fields.Time("%H:%M")
    sex = fields.Enum(Sex, by_value=True)
    sex_name = fields.Enum(Sex, attribute="sex", dump_only=True)
    points = fields.List(fields.Float())
    data = fields.Dict(keys=fields.String(), values=fields.String())
    child = fields.Nested(ChildSchema)
    children = fields.Nested(ChildSchema, many=True)
    child_count = fields.Integer(attribute="child.count", dump_default=None)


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
def test_dumper_equals_marshmallow(source):
    schema = ParentSchema()

    assert repr(create_dumper(schema.dump_fields)(source)) == repr(schema.dump(source))
