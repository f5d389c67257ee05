"""Controls the simulated care team."""

import uuid
from typing import Any

from flask import Blueprint, request

from dev.simulation import actions, simulation_state
from ringwell.errors import NotFoundError

blueprint = Blueprint("care_team", __name__)


@blueprint.get("/care-team")
def get_care_team() -> dict[str, Any]:
    return {"isAutomatic": simulation_state.is_automatic, "actions": sorted(actions)}


@blueprint.put("/care-team")
def update_care_team() -> dict[str, Any]:
    simulation_state.is_automatic = request.get_json()["isAutomatic"]
    return get_care_team()


@blueprint.post("/care-team/<name>")
def run_care_team_action(name: str) -> dict[str, Any]:
    """Run one action, for the optional patient `{userId}`."""
    if name not in actions:
        raise NotFoundError
    user_id = (request.get_json(silent=True) or {}).get("userId")
    actions[name](uuid.UUID(user_id) if user_id else None)
    return {}
