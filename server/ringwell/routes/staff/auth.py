from typing import Any

from ringwell.access import allow_anonymous, get_current_staff, require_staff
from ringwell.extensions import limit_codes_per_address
from ringwell.models.staff import StaffMember, StaffRole
from ringwell.openapi import Blueprint
from ringwell.schemas.auth import (
    CodeRequestSchema,
    CodeSentSchema,
    CodeVerificationSchema,
    StaffMemberSchema,
    StaffSignInSchema,
)
from ringwell.services import staff_accounts

blueprint = Blueprint("staff_auth", __name__, url_prefix="/staff")


@blueprint.post("/auth/code")
@allow_anonymous
@limit_codes_per_address
@blueprint.arguments(CodeRequestSchema)
@blueprint.response(200, CodeSentSchema)
def request_staff_code(body: dict[str, str]) -> dict[str, str]:
    """Text a sign-in code. The answer is the same whether or not the account exists."""
    staff_accounts.issue_staff_code(body["phone"])
    return body


@blueprint.post("/auth/verify")
@allow_anonymous
@blueprint.arguments(CodeVerificationSchema)
@blueprint.response(200, StaffSignInSchema)
def verify_staff_code(body: dict[str, Any]) -> staff_accounts.StaffSignIn:
    """Exchange a code for a staff token."""
    return staff_accounts.sign_in_staff(**body)


@blueprint.get("/me")
@require_staff(*StaffRole)
@blueprint.response(200, StaffMemberSchema)
def get_staff_member() -> StaffMember:
    """Return the signed-in staff member."""
    return get_current_staff()
