from typing import Any

from ringwell.access import allow_anonymous, get_current_session, require_session
from ringwell.extensions import limit_codes_per_address
from ringwell.models.auth import CodePurpose
from ringwell.openapi import Blueprint
from ringwell.schemas.auth import (
    CodeRequestSchema,
    CodeSentSchema,
    SignInRequestSchema,
    SignInSchema,
    TokenSchema,
)
from ringwell.services import codes, sessions, sign_in

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/code")
@allow_anonymous
@limit_codes_per_address
@blueprint.arguments(CodeRequestSchema)
@blueprint.response(200, CodeSentSchema)
def request_code(body: dict[str, str]) -> dict[str, str]:
    """Text a sign-in code. The answer is the same whether or not the account exists."""
    codes.issue_code(body["phone"], CodePurpose.SIGN_IN)
    return body


@blueprint.post("/verify")
@allow_anonymous
@blueprint.arguments(SignInRequestSchema)
@blueprint.response(200, SignInSchema)
def verify_code(body: dict[str, Any]) -> sign_in.SignIn:
    """Exchange a code for a token. A wrong code is a 400.

    A dormant account answers 403 `identity_check_required`. Repeat the request with `firstName`
    and, if `details.needsBirthYear`, `birthYear`; or with `isNewHolder` to start a new account.
    """
    return sign_in.sign_in_patient(**body)


@blueprint.post("/renew")
@require_session
@blueprint.response(200, TokenSchema)
def renew_token() -> dict[str, str]:
    """Extend the session by 30 days, and return a token for that time."""
    return {"token": sessions.renew_session(get_current_session())}


@blueprint.post("/sign-out")
@require_session
@blueprint.response(204)
def sign_out() -> None:
    """Revoke the session and close its sockets."""
    sessions.end_session(get_current_session())
