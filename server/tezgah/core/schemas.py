"""Base schemas. Python names are snake_case and JSON names camelCase."""

from functools import cached_property
from typing import Any, Self

from marshmallow import Schema, ValidationError, fields, post_load, validate, validates_schema

from tezgah.core.dumping import RecordDumper
from tezgah.core.fields import MAX_DATE, MAX_NOTE_LENGTH, MIN_DATE, Date, Text
from tezgah.core.pagination import PageRequest

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200


class ApiSchema(Schema):
    def __deepcopy__(self, memo: dict[int, Any]) -> Self:
        """No schema changes once built, but each of flask-smorest's decorators would copy it."""
        return self

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = field_name.split("_")
        field_obj.data_key = field_obj.data_key or first_word + "".join(map(str.title, other_words))
        field_obj.error_messages = {
            **field_obj.error_messages,
            "required": "required: the field is missing",
            "null": "required: the field may not be null",
        }

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        """Runs no dump hook. Ids, enums and timestamps stay objects, for OrjsonProvider."""
        if self.many if many is None else many:
            return list(map(self._dumper.dump, obj))
        return self._dumper.dump(obj)

    @cached_property
    def _dumper(self) -> RecordDumper:
        return RecordDumper(self)


class ErrorSchema(ApiSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    details = fields.Dict(required=True)


class ReasonSchema(ApiSchema):
    reason = Text(MAX_NOTE_LENGTH, required=True)


class PageQuerySchema(ApiSchema):
    """Loads limit and cursor as one PageRequest named page."""

    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE)
    )
    cursor = fields.String(load_default=None)

    @post_load
    def build_page_request(self, values: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        page = PageRequest(values.pop("limit"), values.pop("cursor"))
        return {**values, "page": page}


class SearchQuerySchema(PageQuerySchema):
    search = Text(allow_none=True)


class DateRangeQuerySchema(ApiSchema):
    from_date = Date(data_key="from")
    to_date = Date(data_key="to")

    @validates_schema
    def validate_date_order(self, values: dict[str, Any], **kwargs: Any) -> None:
        if values.get("from_date", MIN_DATE) > values.get("to_date", MAX_DATE):
            raise ValidationError("invalid_date_range: expected a date from 'from' on", "to")


def build_page_schema(item_schema: type[Schema]) -> type[Schema]:
    return ApiSchema.from_dict(
        {
            "items": fields.Nested(item_schema, many=True, required=True),
            "next_cursor": fields.String(required=True, allow_none=True),
        },
        name=item_schema.__name__.replace("Schema", "PageSchema"),
    )
