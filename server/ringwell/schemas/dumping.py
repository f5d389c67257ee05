"""Dumps a schema's fields as marshmallow does, with the per-field dispatch resolved once.

marshmallow makes about six calls per value, which is most of the cost of a list page.
"""

from collections.abc import Callable, Mapping
from operator import attrgetter, methodcaller
from typing import Any

from marshmallow import fields, missing
from marshmallow.utils import get_value

Converter = Callable[[Any], Any]

SCALAR_CONVERTERS: dict[type, Converter] = {
    fields.String: str,
    fields.UUID: str,
    fields.Integer: int,
    fields.Float: float,
    fields.Boolean: lambda value: value,
}


def create_converter(field: fields.Field[Any]) -> Converter:
    """Return the function that serializes a value of `field` other than None."""
    field_type = type(field)
    if field_type in SCALAR_CONVERTERS and not getattr(field, "as_string", False):
        return SCALAR_CONVERTERS[field_type]
    if field_type in (fields.DateTime, fields.Date) and getattr(field, "format", None) == "iso":
        return methodcaller("isoformat")
    if isinstance(field, fields.Enum) and field.by_value is True:
        return attrgetter("value")
    if type(field) is fields.Nested:
        return lambda value: field.schema.dump(value, many=field.schema.many or field.many)
    if type(field) is fields.List:
        convert = create_converter(field.inner)
        return lambda values: [None if value is None else convert(value) for value in values]
    return lambda value: field.serialize("", value, accessor=lambda *_: value)


def create_dumper(dump_fields: Mapping[str, fields.Field[Any]]) -> Converter:
    """Return the function that dumps one object, or one dict, with `dump_fields`."""
    steps = []
    for name, field in dump_fields.items():
        path = field.attribute or name
        steps.append((field.data_key or name, path, "." in path, field, create_converter(field)))

    def dump_object(source: Any) -> dict[str, Any]:
        get_attribute: Callable[..., Any] = dict.get if isinstance(source, dict) else getattr
        result = {}
        for key, path, is_dotted, field, convert in steps:
            value = (get_value if is_dotted else get_attribute)(source, path, missing)
            if value is missing:
                value = field.dump_default
            if value is not missing:
                result[key] = None if value is None else convert(value)
        return result

    return dump_object
