from typing import Any

from marshmallow import ValidationError, fields, validates

from tezgah.core.fields import NON_NEGATIVE, POSITIVE, Choice, Lines, Money, Quantity
from tezgah.core.schemas import ApiSchema, PageQuerySchema, build_page_schema
from tezgah.deliveries.schemas import (
    DeliveryAttachmentsSchema,
    DeliverySchema,
    LineQuantities,
    SupplyOrderFilterSchema,
    SupplyOrderSchema,
)
from tezgah.products.schemas import ProductSummarySchema
from tezgah.purchasing.models import PurchaseStatus
from tezgah.stock.schemas import LineQuantitySchema


class PurchaseLineSchema(ApiSchema):
    id = fields.UUID(dump_only=True)
    product_id = fields.UUID(required=True)
    product = fields.Nested(ProductSummarySchema, dump_only=True)
    qty = Quantity(required=True, validate=POSITIVE)
    unit_price = Money(required=True, validate=NON_NEGATIVE)
    received_qty = Quantity(dump_only=True)
    remaining_qty = Quantity(dump_only=True)


class PurchaseSummarySchema(SupplyOrderSchema):
    status = Choice(PurchaseStatus, dump_only=True)
    line_count = fields.Integer(dump_only=True)
    pending_line_count = fields.Integer(dump_only=True)
    received_percent = fields.Integer(dump_only=True)


class PurchaseSchema(PurchaseSummarySchema):
    qr_value = fields.String(dump_only=True)
    lines = Lines(PurchaseLineSchema, required=True)
    deliveries = fields.Nested(DeliverySchema, many=True, dump_only=True)


class PurchaseLineUpdateSchema(PurchaseLineSchema):
    id = fields.UUID(metadata={"description": "The line to edit; omitted for a new line."})


class PurchaseUpdateSchema(SupplyOrderSchema):
    """Not a partial schema, which would make the fields of each line optional too."""

    account_id = fields.UUID()
    warehouse_id = fields.UUID()
    lines = Lines(PurchaseLineUpdateSchema)

    @validates("lines")
    def validate_line_ids(self, lines: list[dict[str, Any]], **kwargs: Any) -> None:
        line_ids = [line["id"] for line in lines if "id" in line]
        if len(set(line_ids)) < len(line_ids):
            raise ValidationError("duplicate_product: expected each line id once")


class PurchaseReceiptLineSchema(LineQuantitySchema):
    ordered_qty = Quantity(
        validate=POSITIVE, metadata={"description": "Raises the line's qty before the receipt."}
    )


class PurchaseReceiptSchema(DeliveryAttachmentsSchema):
    lines = LineQuantities(PurchaseReceiptLineSchema, required=True)


class PurchaseFilterSchema(SupplyOrderFilterSchema):
    statuses = fields.List(Choice(PurchaseStatus), data_key="status")


class PurchaseQuerySchema(PurchaseFilterSchema, PageQuerySchema):
    pass


class LastPriceQuerySchema(ApiSchema):
    product_id = fields.UUID(required=True)
    account_id = fields.UUID()


class LastPriceSchema(ApiSchema):
    unit_price = Money(allow_none=True)


PurchasePageSchema = build_page_schema(PurchaseSummarySchema)
