from typing import Any

from marshmallow import ValidationError, fields

from tezgah.core.fields import (
    MAX_CODE_LENGTH,
    MAX_NOTE_LENGTH,
    Choice,
    Date,
    Lines,
    Money,
    Percentage,
    Quantity,
    Text,
)
from tezgah.core.schemas import ApiSchema, ReasonSchema
from tezgah.deliveries.models import DeliveryType
from tezgah.products.schemas import ProductSummarySchema
from tezgah.stock.schemas import LineQuantitySchema


class LineQuantities(Lines):
    """Lines that each name another lineId, with at least one qty above 0."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> list[Any]:
        lines = super()._deserialize(value, *args, **kwargs)
        if len({line["line_id"] for line in lines}) < len(lines):
            raise ValidationError("duplicate_product: expected each lineId once")
        if not any(line["qty"] for line in lines):
            raise ValidationError("no_delivered_qty: expected a qty above 0")
        return lines


class DeliveryReversalRequestSchema(ReasonSchema):
    lines = LineQuantities(LineQuantitySchema, load_default=None)


class DeliveryAttachmentsSchema(ApiSchema):
    dispatch_note_no = Text(MAX_CODE_LENGTH, allow_none=True)
    photo_keys = fields.List(fields.UUID())


class DeliveryLineSchema(ApiSchema):
    line_id = fields.UUID()
    product_id = fields.UUID()
    product = fields.Nested(ProductSummarySchema)
    qty = Quantity()
    reversed_qty = Quantity()


class DeliveryReversalSchema(ApiSchema):
    id = fields.UUID()
    reason = fields.String()
    amount = Money()
    user_name = fields.String(attribute="member.name")
    created_at = fields.DateTime()


class DeliverySchema(DeliveryAttachmentsSchema):
    id = fields.UUID()
    no = fields.String()
    parent_type = Choice(DeliveryType)
    parent_id = fields.UUID()
    warehouse_id = fields.UUID()
    warehouse_name = fields.String(attribute="warehouse.name")
    is_unprocessed = fields.Boolean()
    is_reversed = fields.Boolean()
    amount = Money()
    user_name = fields.String(attribute="member.name")
    created_at = fields.DateTime()
    lines = fields.Nested(DeliveryLineSchema, many=True)
    reversals = fields.Nested(DeliveryReversalSchema, many=True)


class SupplyOrderSchema(ApiSchema):
    id = fields.UUID(dump_only=True)
    no = fields.String(dump_only=True)
    account_id = fields.UUID(required=True)
    account_name = fields.String(attribute="account.name", dump_only=True)
    warehouse_id = fields.UUID(required=True)
    warehouse_name = fields.String(attribute="warehouse.name", dump_only=True)
    due_date = Date(allow_none=True)
    note = Text(MAX_NOTE_LENGTH, allow_none=True)
    vat_rate = Percentage()
    total = Money(dump_only=True)
    total_with_vat = Money(dump_only=True)
    posted_amount = Money(dump_only=True)
    close_reason = fields.String(dump_only=True, allow_none=True)
    created_at = fields.DateTime(dump_only=True)


class SupplyOrderFilterSchema(ApiSchema):
    search = Text(allow_none=True)
    account_id = fields.UUID()
    due_by = Date()
