from marshmallow import fields

from tezgah.core.schemas import ApiSchema, build_page_schema


class MachineLookupSchema(ApiSchema):
    id = fields.UUID()
    code = fields.String()
    name = fields.String()


MachineLookupPageSchema = build_page_schema(MachineLookupSchema)
