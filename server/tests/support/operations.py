"""Builds a valid request for every operation in openapi.json, from a sample company's ids."""

import json
import re
from dataclasses import dataclass
from pathlib import Path

from tests.support.shifts import MONDAY, NEXT_MONDAY

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
DOCUMENT = json.loads(OPENAPI_PATH.read_text("utf-8"))

# Optional in the schema, but required by a rule that spans several fields.
CONDITIONAL_FIELDS = ("goodQty", "note")
VALUES_BY_FORMAT = {"decimal": "1", "date": NEXT_MONDAY}
VALUES_BY_NAME = {
    "email": "member@example.com",
    "start": "08:00",
    "end": "16:00",
    "groupBy": "product",
    ("/accounts/{account_id}/entries", "type"): "manual",
    "fromWeekStart": MONDAY,
    ("/reports/machines", "groupBy"): "machine",
    ("/stock/movements", "type"): "transfer",
}


def to_camel_case(name):
    return re.sub(r"_(\w)", lambda match: match[1].upper(), name)


@dataclass(frozen=True)
class Operation:
    method: str
    path: str

    def __str__(self):
        return f"{self.method} {self.path}"

    def get_id(self, ids, name):
        """A KeyError means that create_sample_company needs a record for a new field."""
        name = to_camel_case(name)
        return ids.get((self.path, name)) or ids[name]

    def list_id_fields(self, ids):
        """Return the (location, name) of every id that a request can carry."""
        id_fields = []

        def record_id_field(location, name):
            id_fields.append((location, name))
            return self.get_id(ids, name)

        self.build_request(record_id_field)
        return list(dict.fromkeys(id_fields))

    def send(self, api, ids, replacements=None, **options):
        """Send the request as api. replacements maps (location, name) to another id."""

        def get_field_id(location, name):
            return (replacements or {}).get((location, name)) or self.get_id(ids, name)

        path, query, body = self.build_request(get_field_id)
        return api.send(self.method, path, query_string=query, json=body, **options)

    def build_request(self, get_field_id):
        """Return path, query and body, with every required field and every id."""
        definition = DOCUMENT["paths"][self.path][self.method.lower()]
        path = re.sub(r"{(\w+)}", lambda match: get_field_id("path", match[1]), self.path)
        parameters = definition.get("parameters", [])
        query_schema = {
            "properties": {parameter["name"]: parameter["schema"] for parameter in parameters},
            "required": [parameter["name"] for parameter in parameters if parameter["required"]],
        }
        query = self._build_value(query_schema, None, lambda name: get_field_id("query", name))
        content = definition.get("requestBody", {}).get("content", {}).get("application/json")
        body = content and self._build_value(
            content["schema"], None, lambda name: get_field_id("body", name)
        )
        return path, query, body

    def _build_value(self, schema, name, get_field_id):
        schema = _resolve_schema(schema)
        if "properties" in schema:
            return {
                key: self._build_value(field, key, get_field_id)
                for key, field in schema["properties"].items()
                if not field.get("readOnly")
                and (
                    key in (*schema.get("required", []), *CONDITIONAL_FIELDS) or _contains_id(field)
                )
            }
        if "items" in schema:
            return [self._build_value(schema["items"], name, get_field_id)]
        if schema.get("format") == "uuid":
            return get_field_id(name)
        return (
            VALUES_BY_NAME.get((self.path, name))
            or VALUES_BY_NAME.get(name)
            or VALUES_BY_FORMAT.get(schema.get("format"))
            or schema.get("enum", ["Örnek"])[0]
        )


def _resolve_schema(schema):
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


def _contains_id(schema):
    schema = _resolve_schema(schema)
    if "items" in schema:
        return _contains_id(schema["items"])
    fields = schema.get("properties", {}).values()
    return schema.get("format") == "uuid" or any(_contains_id(field) for field in fields)


OPERATIONS = [
    Operation(method.upper(), path)
    for path, path_item in DOCUMENT["paths"].items()
    for method in path_item
    if method != "parameters"
]
