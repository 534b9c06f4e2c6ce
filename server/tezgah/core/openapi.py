"""The flask-smorest API, with this server's error format, headers and decimal fields."""

from apispec.ext.marshmallow import MarshmallowPlugin, resolver
from flask import Flask
from flask_smorest import Api
from marshmallow import Schema

from tezgah.core.fields import DecimalString
from tezgah.core.openapi_details import (
    ErrorResponsePlugin,
    FormFieldPlugin,
    register_error_responses,
)
from tezgah.core.schemas import ErrorSchema

DESCRIPTION = (
    "`X-Company-Id` selects the company, and may be omitted with one active membership. "
    "A POST with an `Idempotency-Key` header is safe to repeat."
)


class TezgahApi(Api):
    ERROR_SCHEMA = ErrorSchema


def create_api(app: Flask) -> Api:
    spec_options = {
        "info": {"description": DESCRIPTION},
        "security": [{"bearer": []}],
        "extra_plugins": [ErrorResponsePlugin(app), FormFieldPlugin()],
        "marshmallow_plugin": MarshmallowPlugin(schema_name_resolver=_resolve_schema_name),
    }
    api = TezgahApi(app, spec_kwargs=spec_options)
    api.spec.components.security_scheme("bearer", {"type": "http", "scheme": "bearer"})
    api.register_field(DecimalString, "string", "decimal")
    register_error_responses(api.spec)
    return api


def _resolve_schema_name(schema: type[Schema]) -> str:
    """Name the partial schema of a PATCH body apart from the full one."""
    name: str = resolver(schema)
    return f"{name}Update" if getattr(schema, "partial", False) else name
