"""The flask-smorest classes that give every operation its id, security and error shape."""

from collections.abc import Callable
from typing import Any

import flask_smorest
from flask import Request
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

from ringwell.access import Principal, get_policy
from ringwell.errors import StatusError
from ringwell.schemas.base import ErrorSchema, convert_to_camel_case

OPENAPI_CONFIG = {
    "API_TITLE": "Ringwell API",
    "API_VERSION": "1",
    "OPENAPI_VERSION": "3.1.0",
    "API_SPEC_OPTIONS": {
        "components": {
            "securitySchemes": {
                "bearerAuth": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
            }
        }
    },
}


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema


class ArgumentsParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            # Valid JSON syntax that Python refuses: deep nesting, or an integer of huge length.
            raise StatusError(400) from error


class Blueprint(flask_smorest.Blueprint):
    """Refuses a view without an access policy, and documents the policy as `x-access`."""

    ARGUMENTS_PARSER = ArgumentsParser()

    def add_url_rule(
        self, rule: str, endpoint: str | None, view_func: Callable[..., Any], **options: Any
    ) -> None:
        policy = get_policy(view_func)
        if policy is None:
            raise TypeError(f"View {view_func.__name__} has no access decorator")
        document_view = self.doc(
            operationId=convert_to_camel_case(view_func.__name__),
            security=[] if Principal.ANONYMOUS in policy else [{"bearerAuth": []}],
            **{"x-access": sorted(principal.value for principal in policy)},
        )
        super().add_url_rule(rule, endpoint, document_view(view_func), **options)
