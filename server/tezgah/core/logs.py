"""One log line per request, with an id and without codes, tokens or e-mail addresses."""

import logging
import re
import time
from logging.config import dictConfig
from uuid import uuid4

from flask import Flask, Response, g, has_request_context, request

from tezgah.core.context import find_company_id

REQUEST_ID_HEADER = "X-Request-Id"

_REQUEST_ID_PATTERN = re.compile(r"[0-9a-f-]{32,36}")
_ADDRESS_OR_TOKEN_PATTERN = re.compile(r"[^\s@]{1,64}@[^\s@]+|eyJ[\w-]+\.[\w.-]+")

logger = logging.getLogger(__name__)


class RedactingFormatter(logging.Formatter):
    """Adds request_id, and redacts the values that a database error quotes in a traceback."""

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = g.get("request_id", "-") if has_request_context() else "-"
        return _ADDRESS_OR_TOKEN_PATTERN.sub("[redacted]", super().format(record))


def init_logging(app: Flask) -> None:
    """Call it before any extension that can refuse a request, so that refusals get an id."""
    line_format = "%(asctime)s %(levelname)s request_id=%(request_id)s %(message)s"
    handler = {
        "class": "logging.StreamHandler",
        "stream": "ext://flask.logging.wsgi_errors_stream",
        "formatter": "redacting",
    }
    app_logger = {"level": app.config["LOG_LEVEL"], "handlers": ["errors"], "propagate": False}
    dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"redacting": {"()": RedactingFormatter, "fmt": line_format}},
            "handlers": {"errors": handler},
            "loggers": {app.name: app_logger},
        }
    )
    app.before_request(_start_request)
    app.after_request(_log_request)


def _start_request() -> None:
    proxy_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = proxy_id if _REQUEST_ID_PATTERN.fullmatch(proxy_id) else uuid4().hex
    g.request_started_at = time.perf_counter()


def _log_request(response: Response) -> Response:
    # The route's pattern, since a path or a query string may hold what a user typed.
    logger.info(
        "method=%s route=%s status=%d duration_ms=%.1f company_id=%s",
        request.method,
        request.url_rule or "-",
        response.status_code,
        (time.perf_counter() - g.request_started_at) * 1000,
        find_company_id() or "-",
    )
    response.headers[REQUEST_ID_HEADER] = g.request_id
    return response
