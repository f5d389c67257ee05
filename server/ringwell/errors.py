"""The one error shape of the API: `{code, message, details?}`, with `message` for the patient."""

from collections.abc import Iterator
from typing import Any, TypeVar

import structlog
from flask import Flask, Response, jsonify
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

Resource = TypeVar("Resource")

logger = structlog.get_logger()

HTTP_ERRORS = {
    400: ("bad_request", "We could not read that request. Please try again."),
    401: ("unauthorized", "Please sign in again."),
    403: ("forbidden", "You do not have access to this."),
    404: ("not_found", "We could not find that."),
    405: ("method_not_allowed", "That action is not available here."),
    413: ("too_large", "That is too large to send."),
    429: ("rate_limited", "That was too many tries. Please wait a while and try again."),
    500: ("server_error", "Something went wrong on our side. Please try again."),
    503: ("unavailable", "Ringwell is busy right now. Please try again in a moment."),
}


class ApiError(Exception):
    """A refusal that reaches the client. The request's open transaction is rolled back."""

    def __init__(
        self, status: int, code: str, message: str, details: dict[str, Any] | None = None
    ) -> None:
        super().__init__(code)
        self.status = status
        self.code = code
        self.message = message
        self.details = details


class StatusError(ApiError):
    """The standard refusal for an HTTP status."""

    def __init__(self, status: int) -> None:
        super().__init__(status, *HTTP_ERRORS.get(status, HTTP_ERRORS[400]))


class NotFoundError(StatusError):
    """The resource does not exist, or belongs to another person."""

    def __init__(self) -> None:
        super().__init__(404)


class InvalidInputError(ApiError):
    """A 422. `field_messages` maps each camelCase field path to its message."""

    def __init__(self, field_messages: dict[str, str]) -> None:
        first_message = next(iter(field_messages.values()))
        super().__init__(422, "invalid_input", first_message, {"fields": field_messages})


def require_found(resource: Resource | None) -> Resource:
    """Return the result of a lookup, or raise `NotFoundError` if it is None."""
    if resource is None:
        raise NotFoundError
    return resource


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield `(dotted path, first message)` for each field in marshmallow's nested `messages`."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from flatten_messages(nested_messages, (*path, str(key)))
    elif isinstance(messages, list):
        yield from flatten_messages(messages[0], path)
    else:
        yield ".".join(path), str(messages)


def create_error_response(error: ApiError) -> Response:
    body: dict[str, Any] = {"code": error.code, "message": error.message}
    if error.details is not None:
        body["details"] = error.details
    response = jsonify(body)
    response.status_code = error.status
    return response


def handle_http_exception(error: HTTPException) -> Response:
    if error.code == 422:
        # webargs groups the messages by location: json, query, form, files or headers.
        messages_by_location = error.data["messages"]  # type: ignore[attr-defined]
        messages = next(iter(messages_by_location.values()))
        return create_error_response(InvalidInputError(dict(flatten_messages(messages))))
    response = create_error_response(StatusError(error.code or 500))
    response.headers.extend(header for header in error.get_headers() if header[0] == "Allow")
    return response


def handle_database_outage(error: Exception) -> Response:
    logger.error("database_unavailable", exc_info=error)
    return create_error_response(StatusError(503))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, create_error_response)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
