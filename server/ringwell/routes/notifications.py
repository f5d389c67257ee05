from ringwell.access import get_current_session, require_patient
from ringwell.models.notification import Notification
from ringwell.openapi import Blueprint
from ringwell.pagination import Page, PageQuery
from ringwell.schemas.base import PageQuerySchema, create_page_schema
from ringwell.schemas.notification import NotificationSchema
from ringwell.services import notifications

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@require_patient
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, create_page_schema(NotificationSchema))
def list_notifications(query: PageQuery) -> Page[Notification]:
    """List the notifications of the last three days since this phone signed in, newest first."""
    return notifications.list_notifications(get_current_session(), query)
