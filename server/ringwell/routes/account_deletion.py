from ringwell.access import (
    get_current_profile,
    require_patient,
)
from ringwell.openapi import Blueprint
from ringwell.schemas.privacy import (
    AccountDeletionSchema,
)
from ringwell.services import account_deletion

blueprint = Blueprint("account_deletion", __name__)


@blueprint.post("/me/deletion-code")
@require_patient
@blueprint.response(204)
def request_deletion_code() -> None:
    """Text the code that confirms deletion. A 409 names what blocks the deletion."""
    account_deletion.issue_deletion_code(get_current_profile())


@blueprint.delete("/me")
@require_patient
@blueprint.arguments(AccountDeletionSchema)
@blueprint.response(204)
def delete_account(body: dict[str, str]) -> None:
    """Refund what is refundable, then delete everything about the account."""
    account_deletion.delete_account(get_current_profile(), body["code"])
