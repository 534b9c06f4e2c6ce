from marshmallow import fields

from tezgah.core.fields import OPTIONAL, Choice, Lines, Money, Percentage, Quantity
from tezgah.core.schemas import (
    ApiSchema,
    DateRangeQuerySchema,
    ReasonSchema,
    SearchQuerySchema,
    build_page_schema,
)
from tezgah.orders.schemas import LineSummarySchema, PricedLineSchema
from tezgah.sales.models import ReceiptStatus
from tezgah.stock.schemas import LineQuantitySchema


class SalesReceiptLineSchema(PricedLineSchema):
    id = fields.UUID(dump_only=True)
    order_line_id = fields.UUID(load_default=None)
    reversed_qty = Quantity(dump_only=True)
    reversible_qty = Quantity(dump_only=True)


class SalesReceiptDraftSchema(ApiSchema):
    account_id = fields.UUID(required=True)
    warehouse_id = fields.UUID(required=True)
    vat_rate = Percentage(allow_none=True)
    lines = Lines(SalesReceiptLineSchema, required=True)


# A tuple of names, since partial=True would also make each line's fields optional.
DRAFT_UPDATE_FIELDS = ("account_id", "warehouse_id", "lines")


class SalesReceiptCreationSchema(SalesReceiptDraftSchema):
    post_now = fields.Boolean(load_default=False)


class SalesReceiptRowSchema(LineSummarySchema):
    id = fields.UUID()
    no = fields.String(allow_none=True)
    issued_at = fields.DateTime()
    status = Choice(ReceiptStatus)
    account_name = fields.String()
    warehouse_id = fields.UUID()
    grand_total = Money()


class SalesReceiptSchema(SalesReceiptDraftSchema, SalesReceiptRowSchema):
    """A reversing receipt has negative quantities and amounts. A draft has no number or date."""

    date = fields.Date(allow_none=True)
    posted = fields.Boolean()
    account_name = fields.String(attribute="account.name")
    warehouse_name = fields.String(attribute="warehouse.name")
    user_name = fields.String(attribute="member.name")
    order_id = fields.UUID(allow_none=True)
    reverses_id = fields.UUID(allow_none=True)
    reason = fields.String(allow_none=True)
    total = Money()
    vat_amount = Money()


class SalesReceiptDetailSchema(SalesReceiptSchema):
    order_no = fields.String(attribute="order.no", metadata=OPTIONAL)
    reverses_no = fields.String(allow_none=True)
    reversals = fields.Nested(SalesReceiptSchema, many=True)


class SalesReversalSchema(ReasonSchema):
    lines = Lines(LineQuantitySchema)


class SalesReceiptQuerySchema(SearchQuerySchema, DateRangeQuerySchema):
    status = Choice(ReceiptStatus)
    account_id = fields.UUID()
    order_id = fields.UUID()


class SellableStockSchema(ApiSchema):
    product_id = fields.UUID(required=True, load_only=True)
    warehouse_id = fields.UUID(required=True, load_only=True)
    qty = Quantity(dump_only=True)


SalesReceiptPageSchema = build_page_schema(SalesReceiptRowSchema)
