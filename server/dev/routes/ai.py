"""Makes the AI gateway fail or recover."""

from typing import cast

from flask import Blueprint, request

from dev.gateways.ai import FakeAiGateway
from ringwell.gateways import get_gateways

blueprint = Blueprint("ai", __name__)


@blueprint.get("/ai")
def get_ai_state() -> dict[str, bool]:
    gateway = cast(FakeAiGateway, get_gateways().ai)
    return {"isFailing": gateway.is_failing, "isReportFailing": gateway.is_report_failing}


@blueprint.post("/ai")
def update_ai_state() -> dict[str, bool]:
    """Set `isFailing`, `isReportFailing` or both."""
    gateway = cast(FakeAiGateway, get_gateways().ai)
    state = get_ai_state() | request.get_json()
    gateway.is_failing, gateway.is_report_failing = state["isFailing"], state["isReportFailing"]
    return get_ai_state()
