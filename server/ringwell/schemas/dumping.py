"""A faster `Schema.dump`, without which the medicine and report lists miss their speed target."""

from collections.abc import Callable
from functools import cached_property
from operator import attrgetter, methodcaller
from typing import Any

from marshmallow import Schema, fields, missing

Converter = Callable[[Any], Any]

SCALAR_CONVERTERS: dict[type, Converter] = {
    fields.String: str,
    fields.UUID: str,
    fields.Integer: int,
    fields.Float: float,
    fields.Boolean: bool,
}


def find_converter(field: fields.Field[Any]) -> Converter | None:
    """Return the function that serializes a simple `field`, or None to leave it to marshmallow."""
    if isinstance(field, fields.Enum):
        return attrgetter("value") if field.by_value is True else None
    if isinstance(field, fields.Time) and "%" in str(field.format):
        return methodcaller("strftime", field.format)
    if isinstance(field, fields.DateTime | fields.Date):
        return methodcaller("isoformat") if field.format == "iso" else None
    return None if getattr(field, "as_string", False) else SCALAR_CONVERTERS.get(type(field))


class FastDumpSchema(Schema):
    """Converts simple fields in one call, not six. It runs no `pre_dump` or `post_dump` hook."""

    @cached_property
    def dump_steps(self) -> list[tuple[str, str, fields.Field[Any], Converter | None]]:
        """The output key, source attribute, field and converter of each dumped field."""
        return [
            (field.data_key or name, field.attribute or name, field, find_converter(field))
            for name, field in self.dump_fields.items()
        ]

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        is_many = self.many if many is None else many
        return [self.dump_object(item) for item in obj] if is_many else self.dump_object(obj)

    def dump_object(self, source: Any) -> dict[str, Any]:
        get_value: Callable[..., Any] = dict.get if isinstance(source, dict) else getattr
        result = {}
        for key, attribute, field, convert in self.dump_steps:
            if convert and (value := get_value(source, attribute, missing)) is not missing:
                result[key] = None if value is None else convert(value)
            elif (value := field.serialize(attribute, source)) is not missing:
                result[key] = value
        return result
