from marshmallow import fields

from tezgah.core.fields import MAX_CODE_LENGTH, MAX_NOTE_LENGTH, Choice, Text
from tezgah.core.schemas import ApiSchema, SearchQuerySchema, build_page_schema
from tezgah.machines.models import MachineStatus


class MachineLookupSchema(ApiSchema):
    id = fields.UUID()
    code = fields.String()
    name = fields.String()


class MachineInputSchema(ApiSchema):
    """status opens or resolves maintenance records, and statusNote is written on them."""

    code = Text(MAX_CODE_LENGTH, required=True)
    name = Text(required=True)
    model = Text(allow_none=True)
    location = Text(allow_none=True)
    active = fields.Boolean()
    status = Choice(MachineStatus)
    status_note = Text(MAX_NOTE_LENGTH, allow_none=True)


class MachineQuerySchema(SearchQuerySchema):
    active = fields.Boolean()


class LocationListSchema(ApiSchema):
    locations = fields.List(fields.String())


MachineLookupPageSchema = build_page_schema(MachineLookupSchema)
