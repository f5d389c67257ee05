"""Builds the production application from environment variables, with the real gateways."""

from typing import Literal

from flask import Flask
from pydantic import ValidationError

from ringwell.app import create_app
from ringwell.config import ProductionSettings
from ringwell.gateways import Gateways
from ringwell.gateways.ai import AiGateway
from ringwell.gateways.chat_completions import ChatCompletionsAiGateway
from ringwell.gateways.hyperswitch import HyperswitchGateway
from ringwell.gateways.kannel import KannelSmsGateway
from ringwell.gateways.rule_based_ai import RuleBasedAiGateway
from ringwell.gateways.storage import LocalDiskStorageGateway
from ringwell.logs import configure_json_logging


def load_production_settings() -> ProductionSettings:
    """Return the settings, or exit with one line per missing or invalid variable."""
    try:
        return ProductionSettings()  # type: ignore[call-arg]
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("Invalid settings:\n" + "\n".join(lines)) from None


def create_ai_gateway(settings: ProductionSettings) -> AiGateway:
    if settings.ai_base_url is None:
        return RuleBasedAiGateway()
    return ChatCompletionsAiGateway(
        settings.ai_base_url, settings.ai_model, settings.ai_api_key, settings.ai_timeout_seconds
    )


def create_production_gateways(settings: ProductionSettings) -> Gateways:
    return Gateways(
        storage=LocalDiskStorageGateway(settings.storage_directory),
        ai=create_ai_gateway(settings),
        sms=KannelSmsGateway(
            settings.kannel_url,
            settings.kannel_username,
            settings.kannel_password,
            settings.kannel_sender,
        ),
        payment=HyperswitchGateway(
            settings.hyperswitch_url,
            settings.hyperswitch_api_key,
            settings.hyperswitch_webhook_key,
            return_url=f"{settings.public_url}/payment-return",
            profile_id=settings.hyperswitch_profile_id,
        ),
    )


def create_production_app(async_mode: Literal["threading", "gevent"]) -> Flask:
    settings = load_production_settings()
    configure_json_logging(settings.log_level)
    return create_app(settings, create_production_gateways(settings), async_mode)
