from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from ringwell.models.drug import MAX_PRICE, MAX_STOCK, Availability
from ringwell.pagination import INVALID_CURSOR
from ringwell.schemas.base import PageQuerySchema, RequestSchema, ResponseSchema
from ringwell.schemas.fields import CleanText

MAX_QUERY_LENGTH = 200


class DrugSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    display_name = fields.String(metadata={"description": "The name with the strength"})
    generic_name = fields.String()
    strength = fields.String()
    dosage_form = fields.String()
    pack = fields.String()
    pack_label = fields.String(metadata={"description": "The pack with the form"})
    price = fields.Integer(allow_none=True)
    rx_only = fields.Boolean()
    category = fields.String()
    label_set_id = fields.String(allow_none=True)
    stock = fields.Integer()
    availability = fields.Enum(Availability, by_value=True)


class DrugDetailSchema(DrugSchema):
    sku = fields.String()
    brand_name = fields.String(allow_none=True)
    active_ingredients = fields.List(fields.String())
    label_summary = fields.String()
    labeler = fields.String()


class DrugWithPacksSchema(ResponseSchema):
    drug = fields.Nested(DrugDetailSchema)
    packs = fields.Nested(
        DrugSchema, many=True, metadata={"description": "The packs of the product, with this one"}
    )


class DrugSearchQuerySchema(PageQuerySchema):
    q = CleanText(max_length=MAX_QUERY_LENGTH, allow_empty=True, load_default="")
    category = CleanText(max_length=300, allow_empty=True, load_default="")
    cursor = fields.String(
        load_default=None,
        validate=validate.Regexp(r"[0-9]{0,7}\Z", error=INVALID_CURSOR["cursor"]),
    )

    @post_load
    def convert_cursor(self, query: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        return {
            "query": query["q"],
            "category": query["category"] or None,
            "offset": int(query["cursor"] or 0),
            "limit": query["limit"],
        }


class DrugSearchPageSchema(ResponseSchema):
    items = fields.Nested(DrugSchema, many=True)
    next_cursor = fields.String(allow_none=True)
    corrected_query = fields.String(
        allow_none=True, metadata={"description": "What was searched for, if `q` was misspelt"}
    )
    is_partial_match = fields.Boolean(metadata={"description": "No item matches every word"})


class DrugCategorySchema(ResponseSchema):
    name = fields.String()
    product_count = fields.Integer()


class DrugUpdateSchema(RequestSchema):
    price = fields.Integer(
        strict=True,
        allow_none=True,
        validate=validate.Range(1, MAX_PRICE),
        metadata={"description": "null lists the item as unavailable"},
    )
    stock = fields.Integer(strict=True, validate=validate.Range(0, MAX_STOCK))
    stock_delta = fields.Integer(
        strict=True,
        validate=validate.Range(-MAX_STOCK, MAX_STOCK),
        metadata={"description": "Added to the stock, so that concurrent sales are kept"},
    )

    @validates_schema
    def validate_stock_fields(self, changes: dict[str, Any], **kwargs: Any) -> None:
        if "stock" in changes and "stock_delta" in changes:
            raise ValidationError("Send stock or stockDelta, not both.", "stockDelta")
