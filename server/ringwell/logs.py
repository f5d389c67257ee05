"""Structured logs and request ids. A log line carries ids, never personal or health data."""

import logging
import re
import sys
import time
import traceback
import uuid

import structlog
from flask import Flask, Response, g, request
from structlog.typing import EventDict, Processor, WrappedLogger

REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")
# At INFO these log full URLs, which hold gateway passwords, search text and signatures.
URL_LOGGING_LIBRARIES = ("httpx", "httpcore", "werkzeug")

logger = structlog.get_logger()


def describe_exception(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """Replace `exc_info` with its type and frames. The message can quote user data."""
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(error, BaseException):
        event["error_type"] = type(error).__qualname__
        event["frames"] = [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ]
    return event


def redact_library_error(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """Flask and Celery put the URL or the exception's message in the text of an error record."""
    if "exc_info" in event:
        event["event"] = "unhandled_exception"
    return event


def configure_json_logging(level: str) -> None:
    """Write every log record, the libraries' too, to stderr as one JSON object per line."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        describe_exception,
    ]
    structlog.configure(
        processors=[*processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[structlog.stdlib.add_logger_name, redact_library_error, *processors],
            processor=structlog.processors.JSONRenderer(),
        )
    )
    logging.basicConfig(handlers=[handler], level=level, force=True)
    for name in URL_LOGGING_LIBRARIES:
        logging.getLogger(name).setLevel(logging.WARNING)


def start_request_log() -> None:
    supplied_id = request.headers.get("X-Request-Id", "")
    g.request_id = supplied_id if REQUEST_ID_PATTERN.fullmatch(supplied_id) else uuid.uuid4().hex
    g.request_started_at = time.perf_counter()
    structlog.contextvars.clear_contextvars()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def finish_request_log(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    logger.info(
        "request",
        method=request.method,
        route=request.url_rule.rule if request.url_rule else None,
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.request_started_at) * 1000, 1),
    )
    return response


def register_request_logging(app: Flask) -> None:
    app.before_request(start_request_log)
    app.after_request(finish_request_log)
