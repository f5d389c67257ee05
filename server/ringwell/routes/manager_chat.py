import uuid
from typing import Any

from ringwell.access import get_current_profile, require_patient
from ringwell.models.manager_chat import ManagerMessage
from ringwell.openapi import Blueprint
from ringwell.pagination import Page, PageQuery
from ringwell.schemas.base import PageQuerySchema, create_page_schema
from ringwell.schemas.manager_chat import (
    ManagerChatStatusSchema,
    ManagerMessageInputSchema,
    ManagerMessageSchema,
    ReadMarkerSchema,
)
from ringwell.services import manager_chat

blueprint = Blueprint("manager_chat", __name__)


@blueprint.get("/manager-messages")
@require_patient
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, create_page_schema(ManagerMessageSchema))
def list_manager_messages(query: PageQuery) -> Page[ManagerMessage]:
    """List the manager chat, newest first."""
    return manager_chat.list_messages(get_current_profile().id, query)


@blueprint.post("/manager-messages")
@require_patient
@blueprint.arguments(ManagerMessageInputSchema)
@blueprint.response(201, ManagerMessageSchema)
def send_manager_message(body: dict[str, Any]) -> ManagerMessage:
    """Send a message. The AI's reply arrives as `message:new`. A repeated `id` changes nothing."""
    return manager_chat.send_patient_message(get_current_profile().id, **body)


@blueprint.get("/manager-chat")
@require_patient
@blueprint.response(200, ManagerChatStatusSchema)
def get_manager_chat_status() -> dict[str, Any]:
    """Return the unread count, whether staff are on duty, and when their reply is due."""
    return manager_chat.get_chat_status(get_current_profile().id)


@blueprint.post("/manager-chat/read")
@require_patient
@blueprint.arguments(ReadMarkerSchema)
@blueprint.response(200, ManagerChatStatusSchema)
def mark_manager_messages_read(body: dict[str, uuid.UUID]) -> dict[str, Any]:
    """Mark a message and all earlier ones as read."""
    manager_chat.mark_messages_read(get_current_profile().id, body["message_id"])
    return manager_chat.get_chat_status(get_current_profile().id)
