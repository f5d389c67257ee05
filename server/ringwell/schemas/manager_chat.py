from marshmallow import fields

from ringwell.models.manager_chat import ManagerSender, ReplyKind
from ringwell.models.staff import StaffRole
from ringwell.schemas.alerts import AlertSchema
from ringwell.schemas.base import RequestSchema, ResponseSchema
from ringwell.schemas.fields import CleanText
from ringwell.schemas.messages import MAX_MESSAGE_LENGTH, MessageInputSchema, MessageSchema


class MessageAuthorSchema(ResponseSchema):
    name = fields.String()
    role = fields.Enum(StaffRole, by_value=True)


class ManagerMessageSchema(MessageSchema):
    sender = fields.Enum(ManagerSender, by_value=True)
    staff_member = fields.Nested(MessageAuthorSchema, allow_none=True)
    reply_kind = fields.Enum(ReplyKind, by_value=True, allow_none=True)
    alert = fields.Nested(AlertSchema, allow_none=True)


class ManagerMessageInputSchema(MessageInputSchema):
    alert_id = fields.UUID(load_default=None)


class ManagerChatStatusSchema(ResponseSchema):
    unread_count = fields.Integer(metadata={"description": "At most 100"})
    is_staff_on_duty = fields.Boolean()
    reply_due_at = fields.DateTime(allow_none=True)


class ReadMarkerSchema(RequestSchema):
    message_id = fields.UUID(required=True)


class ChatResolutionSchema(RequestSchema):
    last_read_message_id = fields.UUID(
        load_default=None,
        metadata={"description": "If the patient has written since, the chat stays in the queue"},
    )


class StaffReplyInputSchema(ChatResolutionSchema):
    id = fields.UUID(load_default=None, metadata={"description": "Makes a resend harmless"})
    text = CleanText(max_length=MAX_MESSAGE_LENGTH, is_multiline=True, required=True)
