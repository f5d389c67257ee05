"""Makes the AI gateway fail or recover."""

from typing import cast

from flask import Blueprint, request

from dev.gateways.ai import FakeAiGateway
from ringwell.gateways import get_gateways

blueprint = Blueprint("ai", __name__)


@blueprint.get("/ai")
def get_ai_state() -> dict[str, bool]:
    return {"isFailing": cast(FakeAiGateway, get_gateways().ai).is_failing}


@blueprint.post("/ai")
def update_ai_state() -> dict[str, bool]:
    cast(FakeAiGateway, get_gateways().ai).is_failing = request.get_json()["isFailing"]
    return get_ai_state()
