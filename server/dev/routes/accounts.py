"""Sample patients, one-tap sign-in and the SMS inbox."""

from typing import Any, cast

from flask import Blueprint, request

from dev.gateways.sms import FakeSmsGateway
from dev.seeding import create_sample_patient, create_sample_phone, patient_seeds
from ringwell.clock import get_now
from ringwell.errors import InvalidInputError, NotFoundError
from ringwell.extensions import db
from ringwell.gateways import get_gateways
from ringwell.models.profile import Profile
from ringwell.schemas.auth import CodeRequestSchema, SignInSchema
from ringwell.schemas.profile import ProfileUpdateSchema
from ringwell.services.identity_check import DORMANCY_PERIOD
from ringwell.services.profiles import find_profile
from ringwell.services.sessions import start_session
from ringwell.services.sign_in import SignIn

blueprint = Blueprint("accounts", __name__)


def sign_in_profile(profile: Profile) -> Any:
    return SignInSchema().dump(SignIn(start_session(profile, "Browser preview"), profile))


def parse_phone(text: str) -> str:
    # An unescaped "+" in a query string arrives as a space.
    phone = "+" + text[1:] if text.startswith(" ") else text
    return str(CodeRequestSchema().load({"phone": phone})["phone"])


def get_requested_profile() -> Profile:
    profile = find_profile(parse_phone(request.get_json()["phone"]))
    if profile is None:
        raise NotFoundError
    return profile


@blueprint.get("/sms")
def list_sms() -> dict[str, Any]:
    """List the sent messages, newest first; `?phone=` selects one recipient."""
    messages = cast(FakeSmsGateway, get_gateways().sms).messages
    phone = parse_phone(request.args["phone"]) if request.args.get("phone") else None
    return {
        "items": [
            {"phone": message.phone, "text": message.text, "at": message.at.isoformat()}
            for message in reversed(messages)
            if phone in (None, message.phone)
        ]
    }


@blueprint.post("/sign-in")
def sign_in_without_code() -> Any:
    """Start a session for the existing account `{phone}`."""
    return sign_in_profile(get_requested_profile())


@blueprint.post("/dormancy")
def simulate_dormancy() -> dict[str, Any]:
    """Backdate the last activity of the account `{phone}`, so that sign-in checks its identity."""
    get_requested_profile().last_active_at = get_now() - DORMANCY_PERIOD
    db.session.commit()
    return {}


@blueprint.post("/patients")
def create_patient() -> Any:
    """Create and sign in a patient from `{seeds?: names or "all", ...fields of PATCH /me}`."""
    body = request.get_json(silent=True) or {}
    seed_names = body.pop("seeds", [])
    if seed_names == "all":
        seed_names = list(patient_seeds)
    if unknown_names := set(seed_names) - set(patient_seeds):
        raise InvalidInputError({"seeds": f"Unknown seeds: {sorted(unknown_names)}"})
    phone = create_sample_phone()
    fields = ProfileUpdateSchema().load(body)
    return sign_in_profile(create_sample_patient(phone, seed_names, **fields))
