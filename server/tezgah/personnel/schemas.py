from marshmallow import fields

from tezgah.core.fields import Text
from tezgah.core.schemas import ApiSchema, SearchQuerySchema, build_page_schema


class PersonLookupSchema(ApiSchema):
    id = fields.UUID()
    member_id = fields.UUID(allow_none=True)
    name = fields.String()


class PersonSchema(ApiSchema):
    id = fields.UUID(dump_only=True)
    member_id = fields.UUID(dump_only=True, allow_none=True)
    name = Text(required=True)
    role = Text(allow_none=True)
    active = fields.Boolean()


class PersonQuerySchema(SearchQuerySchema):
    active = fields.Boolean()


PersonPageSchema = build_page_schema(PersonSchema)
PersonLookupPageSchema = build_page_schema(PersonLookupSchema)
