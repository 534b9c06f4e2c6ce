"""Renders every error as {code, message, details}."""

import json
from collections.abc import Iterator
from typing import Any

from flask import Flask, Response, current_app
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from tezgah.core.errors import ApiError, InvalidInputError, UnavailableError

HTTP_ERROR_CODES = {
    404: "not_found",
    405: "method_not_allowed",
    413: "request_too_large",
    429: "rate_limited",
    500: "internal_error",
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _render_api_error)
    app.register_error_handler(HTTPException, _render_http_error)
    app.register_error_handler(DBAPIError, _render_database_error)
    app.register_error_handler(PoolTimeoutError, _render_database_error)


def build_error_response(
    status: int, code: str, message: str | None, details: dict[str, Any]
) -> Response:
    """Unlike orjson, json can encode the lone surrogates of an input that the error quotes."""
    body = json.dumps({"code": code, "message": message, "details": details}, default=str)
    return Response(body, status, mimetype="application/json")


def _render_api_error(error: ApiError) -> Response:
    return build_error_response(error.status, error.code, error.message, error.details)


def _render_database_error(error: DBAPIError | PoolTimeoutError) -> Response:
    """Render a lost connection, a timeout or a deadlock as 503. Any other error is a bug."""
    is_transient = (
        isinstance(error, OperationalError | PoolTimeoutError) or error.connection_invalidated
    )
    if not is_transient:
        raise error
    current_app.logger.warning("database unavailable: %r", getattr(error, "orig", error))
    message = "the database did not answer; repeat the request with the same Idempotency-Key"
    return _render_api_error(UnavailableError("database_unavailable", message))


def _render_http_error(error: HTTPException) -> Response:
    status = error.code or 500
    messages_by_location = getattr(error, "data", {}).get("messages")
    if status == 422 and messages_by_location:
        return _render_api_error(_build_validation_error(messages_by_location))
    code = HTTP_ERROR_CODES.get(status, "bad_request")
    return build_error_response(status, code, error.description, {})


def _build_validation_error(messages_by_location: dict[str, Any]) -> InvalidInputError:
    messages = {
        path: message
        for location_messages in messages_by_location.values()
        for path, message in _flatten_messages(location_messages, ())
    }
    return InvalidInputError(
        "validation_failed",
        "; ".join(f"{path}: {message}" for path, message in messages.items()),
        fields={path: _get_field_code(message) for path, message in messages.items()},
    )


def _flatten_messages(messages: Any, path: tuple[str, ...]) -> Iterator[tuple[str, str]]:
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from _flatten_messages(nested_messages, (*path, str(key)))
    else:
        yield ".".join(path), messages[0]


def _get_field_code(message: str) -> str:
    """Our validators write "<code>: <explanation>"; marshmallow's own messages have no code."""
    code, _, explanation = message.partition(": ")
    return code if explanation and code.isidentifier() else "invalid"
