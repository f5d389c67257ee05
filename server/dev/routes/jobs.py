"""Runs periodic jobs on request."""

from datetime import datetime
from typing import Any

from flask import Blueprint, request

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
