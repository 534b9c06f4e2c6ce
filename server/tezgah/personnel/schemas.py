from marshmallow import fields

from tezgah.core.schemas import ApiSchema, build_page_schema


class PersonLookupSchema(ApiSchema):
    id = fields.UUID()
    member_id = fields.UUID(allow_none=True)
    name = fields.String()


PersonLookupPageSchema = build_page_schema(PersonLookupSchema)
