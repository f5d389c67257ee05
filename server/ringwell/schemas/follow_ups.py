import re

from marshmallow import ValidationError, fields

from ringwell.models.follow_up import FollowUpKind, FollowUpState
from ringwell.schemas.base import PageQuerySchema, RequestSchema, ResponseSchema
from ringwell.schemas.fields import CleanText

# The app renders none of these. Refusing them tells the author before a patient sees the result.
MARKDOWN_RULES = {
    r"</?[a-z][a-z0-9-]*(\s[^<>]*)?/?>|<!--": "Articles cannot contain HTML.",
    r"!\[": "Articles cannot contain images.",
    r"(\]\(|^ {0,3}\[[^\]\n]+\]:)\s*+<?+(?!https://)|<(?!https://)[a-z][a-z0-9+.-]+:": (
        "Links must start with https://."
    ),
}


def validate_markdown(markdown: str) -> None:
    for pattern, message in MARKDOWN_RULES.items():
        if re.search(pattern, markdown, re.IGNORECASE | re.MULTILINE):
            raise ValidationError(message)


class FollowUpSummarySchema(ResponseSchema):
    id = fields.UUID()
    kind = fields.Enum(FollowUpKind, by_value=True)
    state = fields.Enum(FollowUpState, by_value=True)
    due_at = fields.DateTime()
    title = fields.String()


class FollowUpSchema(FollowUpSummarySchema):
    body = fields.String(metadata={"description": "Markdown"})
    outcome = fields.String(allow_none=True)
    completed_at = fields.DateTime(allow_none=True)


class FollowUpQuerySchema(PageQuerySchema):
    is_planned = fields.Boolean(
        load_default=None,
        metadata={"description": "True lists planned items, soonest first; false lists the rest"},
    )


class FollowUpInputSchema(RequestSchema):
    kind = fields.Enum(FollowUpKind, by_value=True, required=True)
    due_at = fields.AwareDateTime(required=True)
    title = CleanText(max_length=120, required=True)
    body = CleanText(
        max_length=20_000,
        allow_empty=True,
        is_multiline=True,
        load_default="",
        validate=validate_markdown,
    )


class FollowUpCompletionSchema(RequestSchema):
    outcome = CleanText(max_length=2000, is_multiline=True, load_default=None)
