from marshmallow import fields, validate

from tezgah.core.fields import MAX_NOTE_LENGTH, OPTIONAL, Choice, Date, Text
from tezgah.core.schemas import ApiSchema, SearchQuerySchema, build_page_schema
from tezgah.machines.schemas import MachineLookupSchema
from tezgah.maintenance.models import MaintenanceKind, MaintenanceStatus

MAX_REPEAT_DAYS = 3650


class MaintenanceEditSchema(ApiSchema):
    """dueDate and repeatDays are for planned maintenance only."""

    description = Text(MAX_NOTE_LENGTH, allow_none=True)
    due_date = Date()
    repeat_days = fields.Integer(
        allow_none=True,
        strict=True,
        validate=validate.Range(1, MAX_REPEAT_DAYS, error="out_of_range: expected {min} to {max}"),
    )


class MaintenanceInputSchema(MaintenanceEditSchema):
    machine_id = fields.UUID(required=True)
    kind = Choice(MaintenanceKind, required=True)
    photo_keys = fields.List(fields.UUID())


class ResolutionSchema(ApiSchema):
    resolution = Text(MAX_NOTE_LENGTH, allow_none=True)


class MaintenanceRecordSchema(MaintenanceInputSchema, ResolutionSchema):
    id = fields.UUID()
    no = fields.String()
    status = Choice(MaintenanceStatus)
    machine = fields.Nested(MachineLookupSchema)
    due_date = Date(allow_none=True)
    created_at = fields.DateTime()
    started_at = fields.DateTime(allow_none=True)
    resolved_at = fields.DateTime(allow_none=True)
    member_name = fields.String(attribute="member.name")
    resolved_by_name = fields.String(attribute="resolved_by.name", metadata=OPTIONAL)


class MaintenanceQuerySchema(SearchQuerySchema):
    machine_id = fields.UUID()
    kind = Choice(MaintenanceKind)
    statuses = fields.List(Choice(MaintenanceStatus), data_key="status")


MaintenanceRecordPageSchema = build_page_schema(MaintenanceRecordSchema)
