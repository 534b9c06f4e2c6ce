from marshmallow import fields

from tezgah.core.fields import Text
from tezgah.core.schemas import ApiSchema, SearchQuerySchema, build_page_schema
from tezgah.warehouses.services import has_stock


class WarehouseSchema(ApiSchema):
    id = fields.UUID(dump_only=True)
    name = Text(required=True)
    active = fields.Boolean()


class WarehouseDetailSchema(WarehouseSchema):
    has_stock = fields.Function(has_stock, metadata={"type": "boolean"})


class WarehouseQuerySchema(SearchQuerySchema):
    active = fields.Boolean()


WarehousePageSchema = build_page_schema(WarehouseSchema)
