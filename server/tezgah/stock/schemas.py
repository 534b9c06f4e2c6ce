from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from tezgah.core.access import check_module
from tezgah.core.fields import (
    MAX_NOTE_LENGTH,
    NON_NEGATIVE,
    NON_ZERO,
    OPTIONAL,
    Choice,
    Lines,
    Money,
    Quantity,
    Text,
)
from tezgah.core.modules import Module
from tezgah.core.references import RefType
from tezgah.core.schemas import (
    ApiSchema,
    DateRangeQuerySchema,
    SearchQuerySchema,
    build_page_schema,
)
from tezgah.products.models import Unit
from tezgah.products.schemas import ProductSchema, ProductSummarySchema
from tezgah.stock.models import MovementType, StockDocumentType


class StockFilterSchema(SearchQuerySchema):
    product_id = fields.UUID()
    warehouse_id = fields.UUID()


class StockQuerySchema(StockFilterSchema):
    critical = fields.Boolean()


class MovementQuerySchema(StockFilterSchema, DateRangeQuerySchema):
    type = Choice(MovementType)


class WarehouseBalanceSchema(ApiSchema):
    warehouse_id = fields.UUID()
    warehouse_name = fields.String()
    qty = Quantity()


class ProductQuantitySchema(ApiSchema):
    product_id = fields.UUID()
    product_code = fields.String()
    product_name = fields.String()
    unit = Choice(Unit)
    qty = Quantity()


class StockItemSchema(ProductQuantitySchema):
    active = fields.Boolean()
    total_qty = Quantity()
    at_subcontractor_qty = Quantity()
    critical_level = Quantity(allow_none=True)
    is_critical = fields.Boolean()
    warehouses = fields.Nested(WarehouseBalanceSchema, many=True)


class MovementSchema(ProductQuantitySchema):
    id = fields.UUID()
    warehouse_id = fields.UUID()
    warehouse_name = fields.String()
    type = Choice(MovementType)
    ref_type = Choice(RefType)
    ref_id = fields.UUID()
    ref_no = fields.String()
    is_reversal = fields.Boolean()
    is_count = fields.Boolean(metadata={"description": "The difference that a count posted."})
    user_id = fields.UUID(allow_none=True)
    user_name = fields.String()
    created_at = fields.DateTime()


class StockSummarySchema(ApiSchema):
    critical_count = fields.Integer()


class ProductOverviewSchema(ApiSchema):
    product = fields.Nested(ProductSchema)
    at_subcontractor_qty = Quantity(attribute="product.at_subcontractor_qty")
    average_cost = Money(
        attribute="product.average_cost", allow_none=True, visible_to=(Module.REPORTS,)
    )
    warehouses = fields.Nested(WarehouseBalanceSchema, many=True)
    recent_movements = fields.Nested(MovementSchema, many=True, metadata=OPTIONAL)


class LineQuantitySchema(ApiSchema):
    """How much of a document's line to receive or reverse."""

    line_id = fields.UUID(required=True)
    qty = Quantity(required=True, validate=NON_NEGATIVE)


class StockDocumentLineSchema(ApiSchema):
    product_id = fields.UUID(required=True)
    qty = Quantity(required=True, validate=NON_ZERO)
    unit_cost = Money(load_only=True, allow_none=True, validate=NON_NEGATIVE)
    product = fields.Nested(ProductSummarySchema, dump_only=True)


class StockDocumentCreationSchema(ApiSchema):
    type = Choice(
        StockDocumentType,
        required=True,
        validate=validate.OneOf([StockDocumentType.TRANSFER, StockDocumentType.ADJUSTMENT]),
    )
    warehouse_id = fields.UUID(required=True)
    to_warehouse_id = fields.UUID(load_default=None)
    reason = Text(MAX_NOTE_LENGTH, load_default=None)
    lines = Lines(StockDocumentLineSchema, required=True)

    @validates_schema
    def validate_adjustment(self, values: dict[str, Any], **kwargs: Any) -> None:
        if values["type"] != StockDocumentType.ADJUSTMENT:
            return
        if not values["reason"]:
            raise ValidationError("required: an adjustment needs a reason", "reason")
        if values["to_warehouse_id"]:
            raise ValidationError("invalid: an adjustment has one warehouse", "toWarehouseId")
        if any(line.get("unit_cost") is not None for line in values["lines"]):
            check_module(Module.REPORTS)

    @validates_schema
    def validate_transfer(self, values: dict[str, Any], **kwargs: Any) -> None:
        if values["type"] != StockDocumentType.TRANSFER:
            return
        if not values["to_warehouse_id"]:
            raise ValidationError("required: a transfer needs a destination", "toWarehouseId")
        if values["to_warehouse_id"] == values["warehouse_id"]:
            raise ValidationError("same_warehouse: equals warehouseId", "toWarehouseId")
        for index, line in enumerate(values["lines"]):
            if line["qty"] < 0:
                raise ValidationError("not_positive: expected more than 0", f"lines.{index}.qty")


class StockCountLineSchema(ApiSchema):
    product_id = fields.UUID(required=True)
    counted_qty = Quantity(required=True, validate=NON_NEGATIVE)
    based_on_qty = Quantity(required=True)
    product = fields.Nested(ProductSummarySchema, dump_only=True)


class StockCountCreationSchema(ApiSchema):
    warehouse_id = fields.UUID(required=True)
    lines = Lines(StockCountLineSchema, required=True)

    @validates_schema
    def validate_unique_products(self, values: dict[str, Any], **kwargs: Any) -> None:
        product_ids = [line["product_id"] for line in values["lines"]]
        for index, product_id in enumerate(product_ids):
            if product_id in product_ids[:index]:
                raise ValidationError(
                    f"duplicate_product: {product_id} is counted twice", f"lines.{index}.productId"
                )


class StockCountSchema(ApiSchema):
    id = fields.UUID()
    no = fields.String()
    warehouse_id = fields.UUID()
    warehouse_name = fields.String()
    reversal_reason = fields.String(allow_none=True)
    line_count = fields.Integer()
    difference_count = fields.Integer()
    created_at = fields.DateTime()


class StockDocumentSchema(ApiSchema):
    id = fields.UUID()
    no = fields.String()
    type = Choice(StockDocumentType)
    warehouse_id = fields.UUID()
    warehouse_name = fields.String(attribute="warehouse.name")
    to_warehouse_id = fields.UUID(allow_none=True)
    to_warehouse_name = fields.String(attribute="to_warehouse.name", metadata=OPTIONAL)
    reason = fields.String(allow_none=True)
    reversal_reason = fields.String(allow_none=True)
    user_name = fields.String(attribute="member.name")
    created_at = fields.DateTime()
    lines = fields.Nested(StockDocumentLineSchema, many=True)
    count_lines = fields.Nested(StockCountLineSchema, many=True)


StockItemPageSchema = build_page_schema(StockItemSchema)
MovementPageSchema = build_page_schema(MovementSchema)
StockCountPageSchema = build_page_schema(StockCountSchema)
