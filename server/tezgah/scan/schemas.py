from marshmallow import fields

from tezgah.core.fields import Choice, Text
from tezgah.core.references import RefType
from tezgah.core.schemas import ApiSchema
from tezgah.products.schemas import ProductLookupSchema


class ScanQuerySchema(ApiSchema):
    value = Text(required=True)
    preferred_types = fields.List(Choice(RefType), data_key="refType")
    is_lookup = fields.Boolean(data_key="lookup")


class ScanResultSchema(ApiSchema):
    ref_type = Choice(RefType)
    ref_id = fields.UUID()
    product = fields.Nested(ProductLookupSchema, allow_none=True)
