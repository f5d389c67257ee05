"""Base classes for schemas: camelCase keys, errors worded for patients, and pages."""

from functools import cache

from marshmallow import Schema, fields, validate

from ringwell.schemas.dumping import FastDumpSchema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

FIELD_MESSAGES = {
    "required": "Please enter the {label}.",
    "null": "Please enter the {label}.",
    "invalid": "The {label} is not valid. Please check it.",
    "invalid_uuid": "The {label} is not valid. Please check it.",
    "unknown": "The {label} must be one of: {{choices}}.",
}


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


def is_default_message(field: fields.Field[object], key: str) -> bool:
    return any(
        getattr(field_class, "default_error_messages", {}).get(key) == field.error_messages.get(key)
        for field_class in type(field).__mro__
    )


class CamelCaseSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[object]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class RequestSchema(CamelCaseSchema):
    """A request body or query. An unknown key in a body is refused."""

    error_messages = {  # noqa: RUF012
        "unknown": "This request has a field that we do not know.",
        "type": "We could not read that request. Please try again.",
    }

    def on_bind_field(self, field_name: str, field_obj: fields.Field[object]) -> None:
        super().on_bind_field(field_name, field_obj)
        for key, template in FIELD_MESSAGES.items():
            if key in field_obj.error_messages and is_default_message(field_obj, key):
                field_obj.error_messages[key] = template.format(label=field_name.replace("_", " "))


class ResponseSchema(CamelCaseSchema, FastDumpSchema):
    """A response. Every field is always present; a nullable one declares `allow_none`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[object]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class ErrorSchema(CamelCaseSchema):
    code = fields.String(required=True)
    message = fields.String(required=True, metadata={"description": "Written for the patient"})
    details = fields.Dict(metadata={"description": "For a 422, `fields` maps paths to messages"})


class PageQuerySchema(RequestSchema):
    cursor = fields.String(load_default=None, validate=validate.Length(max=512))
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE,
        validate=validate.Range(1, MAX_PAGE_SIZE, error="The limit must be from {min} to {max}."),
    )


@cache
def create_page_schema(item_schema: type[Schema]) -> type[Schema]:
    """Return the `{items, nextCursor}` schema of `item_schema`, named `<Item>Page`."""
    page_fields = {
        "items": fields.Nested(item_schema, many=True),
        "next_cursor": fields.String(allow_none=True),
    }
    name = item_schema.__name__.removesuffix("Schema") + "PageSchema"
    return type(name, (ResponseSchema,), page_fields)
