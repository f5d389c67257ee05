"""Runs periodic jobs and the simulated care team on request."""

import uuid
from datetime import datetime
from typing import Any

from flask import Blueprint, request

from dev.simulation import actions, simulation_state
from ringwell.clock import get_now
from ringwell.errors import NotFoundError
from ringwell.jobs import periodic_jobs

blueprint = Blueprint("jobs", __name__)


@blueprint.get("/jobs")
def list_jobs() -> dict[str, Any]:
    return {"items": sorted(periodic_jobs)}


@blueprint.post("/jobs/<name>")
def run_job(name: str) -> dict[str, Any]:
    """Run one periodic job, at the optional ISO 8601 time `{now}`."""
    if name not in periodic_jobs:
        raise NotFoundError
    now = (request.get_json(silent=True) or {}).get("now")
    periodic_jobs[name].function(datetime.fromisoformat(now) if now else get_now())
    return {}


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
