"""The development application: the real server with fake gateways and the /dev routes."""

from flask import Flask

from dev import care_team, routes, seeds
from dev.gateways import create_fake_gateways
from dev.settings import create_dev_settings
from ringwell.access import allow_anonymous
from ringwell.app import create_app
from ringwell.config import Settings
from ringwell.discovery import import_submodules


def create_dev_app(settings: Settings | None = None) -> Flask:
    settings = settings or create_dev_settings()
    app = create_app(settings, create_fake_gateways(settings))

    import_submodules(seeds)
    import_submodules(care_team)
    product_endpoints = set(app.view_functions)
    for module in import_submodules(routes):
        app.register_blueprint(
            module.blueprint, url_prefix="/dev", name=f"dev_{module.blueprint.name}"
        )
    for endpoint in app.view_functions.keys() - product_endpoints:
        allow_anonymous(app.view_functions[endpoint])
    return app
