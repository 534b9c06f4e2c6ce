"""Errors that services raise. The app maps each stable code to Turkish text."""

from typing import Any


class ApiError(Exception):
    status: int

    def __init__(
        self, code: str, message: str, *, field: str | None = None, **details: Any
    ) -> None:
        """field is the dotted camelCase path of the request field at fault, such as lines.0.qty.

        details are sent as given, so their keys are camelCase.
        """
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = {**details, "fields": {field: code}} if field else details


class AuthenticationError(ApiError):
    status = 401


class ForbiddenError(ApiError):
    status = 403


class NotFoundError(ApiError):
    status = 404


class ConflictError(ApiError):
    """A duplicate, or a record in the wrong state."""

    status = 409


class TooLargeError(ApiError):
    status = 413


class InvalidInputError(ApiError):
    status = 422


class UnavailableError(ApiError):
    status = 503
