from datetime import date
from typing import Any

from marshmallow import ValidationError, fields, validate

from tezgah.core.fields import MAX_LINE_COUNT, Choice, Date, Text
from tezgah.core.schemas import (
    ApiSchema,
    DateRangeQuerySchema,
    PageQuerySchema,
    build_page_schema,
)
from tezgah.machines.schemas import MachineLookupSchema
from tezgah.shifts.assignments import SkipReason

MAX_DATE_COUNT = 31
MONDAY = 0


def _validate_monday(day: date) -> None:
    if day.weekday() != MONDAY:
        raise ValidationError(f"invalid: expected a Monday, got {day}")


def _build_week_start_field() -> Date:
    return Date(required=True, validate=_validate_monday)


def _build_time_field() -> fields.Time:
    return fields.Time("%H:%M", required=True)


def _build_list_field(item_field: fields.Field[Any], max_count: int) -> fields.List[Any]:
    validator = validate.Length(1, max_count, error="out_of_range: expected {min} to {max} items")
    return fields.List(item_field, required=True, validate=validator)


class ShiftTemplateSchema(ApiSchema):
    """start and end are HH:MM in Europe/Istanbul; an end before the start is on the next day."""

    id = fields.UUID(dump_only=True)
    name = Text(required=True)
    start = _build_time_field()
    end = _build_time_field()
    active = fields.Boolean()


class PlannedShiftSchema(ApiSchema):
    id = fields.UUID(dump_only=True)
    template_id = fields.UUID(required=True)
    date = Date(required=True)
    starts_at = fields.DateTime(dump_only=True)
    ends_at = fields.DateTime(dump_only=True)
    template = fields.Nested(ShiftTemplateSchema, dump_only=True)
    machine = fields.Nested(MachineLookupSchema, dump_only=True, allow_none=True)


class ShiftAssignmentSchema(PlannedShiftSchema):
    person_id = fields.UUID(required=True)
    machine_id = fields.UUID(load_default=None)
    person_name = fields.String(attribute="person.name", dump_only=True)


class ShiftAssignmentQuerySchema(PageQuerySchema, DateRangeQuerySchema):
    person_id = fields.UUID()


class ShiftBatchSchema(ApiSchema):
    person_ids = _build_list_field(fields.UUID(), MAX_LINE_COUNT)
    dates = _build_list_field(Date(), MAX_DATE_COUNT)
    template_id = fields.UUID(required=True)
    machine_id = fields.UUID(load_default=None)
    skip_conflicts = fields.Boolean(load_default=False)


class WeekCopySchema(ApiSchema):
    from_week_start = _build_week_start_field()
    to_week_start = _build_week_start_field()


class ShiftConflictSchema(ApiSchema):
    person_id = fields.UUID(attribute="person.id")
    person_name = fields.String(attribute="person.name")
    template_name = fields.String(attribute="template.name")
    date = Date()
    reason = Choice(SkipReason, attribute="skip_reason")


class AssignmentResultSchema(ApiSchema):
    created_ids = fields.List(fields.UUID())
    conflicts = fields.Nested(ShiftConflictSchema, many=True)


class ShiftPlanQuerySchema(PageQuerySchema):
    week_start = _build_week_start_field()


class WeekClearQuerySchema(ApiSchema):
    week_start = _build_week_start_field()
    person_id = fields.UUID()


class ShiftPlanRowSchema(ApiSchema):
    id = fields.UUID(attribute="person.id")
    name = fields.String(attribute="person.name")
    role = fields.String(attribute="person.role", allow_none=True)
    active = fields.Boolean(attribute="person.active")
    minute_count = fields.Integer()
    assignments = fields.Nested(PlannedShiftSchema, many=True)


ShiftTemplatePageSchema = build_page_schema(ShiftTemplateSchema)
ShiftAssignmentPageSchema = build_page_schema(ShiftAssignmentSchema)
ShiftPlanRowPageSchema = build_page_schema(ShiftPlanRowSchema)
