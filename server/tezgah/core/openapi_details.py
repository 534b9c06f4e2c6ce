"""Adds what flask-smorest omits from OpenAPI: errors, required response fields, form fields."""

import json
import re
from typing import Any

from apispec import APISpec, BasePlugin
from flask import Flask

from tezgah.core.fields import OPTIONAL_KEY
from tezgah.core.schemas import ErrorSchema

# Status: (component name, description)
ERROR_RESPONSES = {
    401: ("Unauthorized", "The token or the sign-in code is not valid."),
    403: ("Forbidden", "The membership, a module or a permission is missing."),
    404: ("NotFound", "A record is unknown, or belongs to another company."),
    409: ("Conflict", "A duplicate, or a record in the wrong state."),
    413: ("TooLarge", "The body or the image exceeds its limit."),
    422: ("InvalidInput", "details.fields maps each refused field to its error code."),
    429: ("RateLimited", "The request rate exceeds its limit."),
    503: ("Unavailable", "Repeat the request, with the same Idempotency-Key."),
}

_SCHEMA_REFERENCE_PATTERN = re.compile(r'"#/components/schemas/(\w+)"')


class ErrorResponsePlugin(BasePlugin):
    """Lists the error statuses that follow from an operation's access rule and input."""

    def __init__(self, app: Flask) -> None:
        self.app = app

    def operation_helper(
        self, path: str | None = None, operations: dict[str, Any] | None = None, **kwargs: Any
    ) -> None:
        access_rule = vars(self.app.view_functions[kwargs["rule"].endpoint])["access_rule"]
        for method, operation in (operations or {}).items():
            statuses = {429, 503}
            if access_rule.needs_user:
                statuses |= {401, 404}
            if access_rule.needs_member:
                statuses |= {403, 422}
            if method != "get":
                statuses |= {401, 409, 413, 422}
            for status in sorted(statuses):
                operation["responses"][str(status)] = ERROR_RESPONSES[status][0]


class FormFieldPlugin(BasePlugin):
    """Moves an upload's form fields into its body; flask-smorest lists them as in OpenAPI 2."""

    def operation_helper(
        self, path: str | None = None, operations: dict[str, Any] | None = None, **kwargs: Any
    ) -> None:
        for operation in (operations or {}).values():
            parameters = operation.get("parameters", [])
            form_fields = [parameter for parameter in parameters if parameter["in"] == "formData"]
            if form_fields:
                operation["parameters"] = [item for item in parameters if item not in form_fields]
                body = operation["requestBody"]["content"]["multipart/form-data"]
                properties = {field["name"]: field["schema"] for field in form_fields}
                body["schema"] = {"allOf": [body["schema"], {"properties": properties}]}


def register_error_responses(spec: APISpec) -> None:
    for name, description in ERROR_RESPONSES.values():
        content = {"application/json": {"schema": ErrorSchema}}
        spec.components.response(name, {"description": description, "content": content})


def mark_required_response_fields(spec: APISpec) -> None:
    """Require each field that a response always has, which marshmallow cannot express.

    In a schema that requests use too, only the read-only fields can be marked.
    """
    request_bodies = [
        operation["requestBody"]
        for path_item in spec.to_dict()["paths"].values()
        for operation in path_item.values()
        if "requestBody" in operation
    ]
    request_schema_names = _collect_schema_names(spec, request_bodies)
    for schema_name, schema in spec.components.schemas.items():
        names = [
            name
            for name, field in schema["properties"].items()
            if not field.get(OPTIONAL_KEY) and not field.get("writeOnly")
        ]
        if schema_name in request_schema_names:
            read_only_names = [name for name in names if schema["properties"][name].get("readOnly")]
            names = [*schema.get("required", []), *read_only_names]
        if names:
            schema["required"] = sorted(names)


def _collect_schema_names(spec: APISpec, document: object) -> set[str]:
    """Return the names of the schemas that document references, directly or not."""
    names = set(_SCHEMA_REFERENCE_PATTERN.findall(json.dumps(document)))
    return names.union(
        *(_collect_schema_names(spec, spec.components.schemas[name]) for name in names)
    )
