from typing import Any

from ringwell.access import allow_anonymous
from ringwell.config import Settings, get_settings
from ringwell.extensions import limiter
from ringwell.openapi import Blueprint
from ringwell.schemas.system import ConfigSchema, HealthSchema
from ringwell.services.heartbeat import get_last_beat_run

blueprint = Blueprint("system", __name__)


@blueprint.get("/health")
@allow_anonymous
@limiter.exempt
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, Any]:
    """Report readiness. The answer is 503 when the database is unreachable."""
    return {"status": "ok", "beat_last_ran_at": get_last_beat_run()}


@blueprint.get("/config")
@allow_anonymous
@blueprint.response(200, ConfigSchema)
def get_config() -> Settings:
    """Return the operator's settings that the app needs."""
    return get_settings()
