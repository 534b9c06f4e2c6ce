from marshmallow import fields

from tezgah.core.fields import (
    MAX_NOTE_LENGTH,
    NON_NEGATIVE,
    POSITIVE,
    Choice,
    Date,
    Lines,
    Money,
    Quantity,
    Text,
)
from tezgah.core.schemas import ApiSchema, SearchQuerySchema, build_page_schema
from tezgah.orders.lines import list_line_ids_in_use
from tezgah.orders.models import OrderStatus
from tezgah.products.schemas import ProductSummarySchema


class PricedLineSchema(ApiSchema):
    """A line of an order or a sales receipt. A missing unitPrice takes the default price."""

    product_id = fields.UUID(required=True)
    qty = Quantity(required=True, validate=POSITIVE)
    unit_price = Money(allow_none=True, validate=NON_NEGATIVE)
    amount = Money(dump_only=True)
    product = fields.Nested(ProductSummarySchema, dump_only=True)


class OrderLineSchema(PricedLineSchema):
    """An update keeps the lines that it names by id, adds those without, and drops the rest."""

    id = fields.UUID(allow_none=True)
    shipped_qty = Quantity(dump_only=True)
    produced_qty = Quantity(dump_only=True)
    planned_qty = Quantity(dump_only=True)
    remaining_qty = Quantity(dump_only=True)
    uncovered_qty = Quantity(dump_only=True)
    can_produce = fields.Boolean(dump_only=True)
    has_live_work_order = fields.Boolean(dump_only=True)


class OrderSchema(ApiSchema):
    id = fields.UUID(dump_only=True)
    no = fields.String(dump_only=True)
    account_id = fields.UUID(required=True)
    account_name = fields.String(dump_only=True, attribute="account.name")
    due_date = Date(required=True)
    note = Text(MAX_NOTE_LENGTH, allow_none=True)
    status = Choice(OrderStatus, dump_only=True)
    is_pending = fields.Boolean(dump_only=True)
    is_overdue = fields.Boolean(dump_only=True)
    is_closed_short = fields.Boolean(dump_only=True)
    close_reason = fields.String(dump_only=True, allow_none=True)
    total = Money(dump_only=True)
    created_at = fields.DateTime(dump_only=True)
    lines = Lines(OrderLineSchema, required=True)


class FirstLineSchema(ApiSchema):
    product = fields.Nested(ProductSummarySchema)
    qty = Quantity()


class LineSummarySchema(ApiSchema):
    first_line = fields.Nested(FirstLineSchema)
    line_count = fields.Integer()


class OrderRowSchema(LineSummarySchema):
    """The ratios average the lines' shares, whose units may differ. Ready: made or shipped."""

    id = fields.UUID()
    no = fields.String()
    account_name = fields.String()
    due_date = Date()
    status = Choice(OrderStatus)
    is_pending = fields.Boolean()
    total = Money()
    shipped_ratio = fields.Float()
    ready_ratio = fields.Float()


class OrderDetailSchema(OrderSchema):
    line_ids_in_use = fields.Function(
        list_line_ids_in_use,
        metadata={"type": "array", "items": {"type": "string", "format": "uuid"}},
    )


# A tuple of names, since partial=True would also make each line's fields optional.
ORDER_UPDATE_FIELDS = ("account_id", "due_date", "lines")


class OrderClosingSchema(ApiSchema):
    reason = Text(MAX_NOTE_LENGTH, load_default=None)


class OrderQuerySchema(SearchQuerySchema):
    status = Choice(OrderStatus)
    pending = fields.Boolean()
    overdue = fields.Boolean()
    account_id = fields.UUID()


OrderPageSchema = build_page_schema(OrderRowSchema)
