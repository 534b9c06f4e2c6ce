"""Dumps a record as marshmallow does, without its six calls for each simple field."""

from collections.abc import Callable
from functools import partial
from typing import Any

from marshmallow import Schema, fields, missing
from sqlalchemy import Row

from tezgah.core.fields import Choice, DecimalString, Text

# OrjsonProvider encodes the values of these fields as they are.
NATIVE_FIELD_TYPES = (fields.String, Text, fields.UUID, fields.Boolean, fields.DateTime, Choice)


class RecordDumper:
    def __init__(self, schema: Schema) -> None:
        self._attribute_names: dict[str, str] = {}
        self._formatters: dict[str, Callable[[Any], Any]] = {}
        # Any other field serializes itself.
        self._serializers: dict[str, Callable[[Any], Any]] = {}
        for name, field in schema.dump_fields.items():
            key = field.data_key or name
            is_attribute = not field.attribute and field.dump_default is missing
            if is_attribute and type(field) in NATIVE_FIELD_TYPES:
                self._attribute_names[key] = name
            elif is_attribute and (formatter := _find_formatter(field)):
                self._attribute_names[key] = name
                self._formatters[key] = formatter
            else:
                self._serializers[key] = partial(
                    field.serialize, name, accessor=schema.get_attribute
                )

    def dump(self, record: Any) -> dict[str, Any]:
        if isinstance(record, Row):
            # A Row finds each attribute only after a failed lookup.
            record = dict(zip(record._fields, record, strict=True))
        get_value = record.get if isinstance(record, dict) else partial(getattr, record)
        values = {
            key: value
            for key, name in self._attribute_names.items()
            if (value := get_value(name, missing)) is not missing
        }
        for key, format_value in self._formatters.items():
            if (value := values.get(key)) is not None:
                values[key] = format_value(value)
        for key, serialize in self._serializers.items():
            if (value := serialize(record)) is not missing:
                values[key] = value
        return values


def _find_formatter(field: fields.Field[Any]) -> Callable[[Any], Any] | None:
    if isinstance(field, DecimalString) and not field.visible_to:
        return field.format_value
    if type(field) is fields.Nested:
        return field.schema.dump
    return None
