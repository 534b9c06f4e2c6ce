from collections.abc import Callable
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate, validates_schema

from tezgah.core.decimals import ZERO
from tezgah.core.fields import (
    MAX_NOTE_LENGTH,
    NON_NEGATIVE,
    OPTIONAL,
    POSITIVE,
    Choice,
    Date,
    Quantity,
    RecipeQuantity,
    Text,
)
from tezgah.core.schemas import ApiSchema, PageQuerySchema, SearchQuerySchema, build_page_schema
from tezgah.machines.schemas import MachineLookupSchema
from tezgah.personnel.schemas import PersonLookupSchema
from tezgah.production.availability import compute_availability
from tezgah.production.effects import list_posted_effects, preview_next_posting
from tezgah.production.entries import find_default_operator
from tezgah.production.models import CardStatus, EntryStatus, ScrapReason, WorkOrderStatus
from tezgah.products.schemas import ProductSummarySchema

MAX_APPROVAL_COUNT = 50


class ComputedNested(fields.Nested):
    """A nested value that compute derives from the dumped record."""

    def __init__(self, schema: type[Schema], compute: Callable[[Any], Any], **options: Any) -> None:
        super().__init__(schema, **options)
        self.compute = compute

    def get_value(self, obj: Any, *args: Any, **kwargs: Any) -> Any:
        return self.compute(obj)


class AvailabilityQuerySchema(ApiSchema):
    product_id = fields.UUID(required=True)
    qty = Quantity(load_default=lambda: ZERO, validate=NON_NEGATIVE)
    warehouse_id = fields.UUID(required=True)


class ComponentAvailabilitySchema(ApiSchema):
    product_id = fields.UUID(attribute="product.id")
    product = fields.Nested(ProductSummarySchema)
    qty_per_unit = RecipeQuantity()
    required_qty = Quantity()
    consumed_qty = Quantity()
    available_qty = Quantity()
    short_qty = Quantity()


class AvailabilitySchema(ApiSchema):
    components = fields.Nested(ComponentAvailabilitySchema, many=True)
    makeable_qty = Quantity(allow_none=True)


class CardSummarySchema(ApiSchema):
    id = fields.UUID()
    work_order_id = fields.UUID()
    seq = fields.Integer()
    name = fields.String()
    machine_id = fields.UUID(allow_none=True)
    machine = fields.Nested(MachineLookupSchema, allow_none=True)
    status = Choice(CardStatus)
    started_at = fields.DateTime(allow_none=True)
    target_qty = Quantity()
    good_qty = Quantity()
    scrap_qty = Quantity()
    pending_qty = Quantity()
    qr_value = fields.String()


class CardRowSchema(ApiSchema):
    id = fields.UUID()
    name = fields.String()
    status = Choice(CardStatus)
    work_order_no = fields.String()
    product = fields.Nested(ProductSummarySchema)
    machine = fields.Nested(MachineLookupSchema, allow_none=True)
    target_qty = Quantity()
    good_qty = Quantity()
    pending_qty = Quantity()


class CardDetailSchema(CardSummarySchema):
    work_order_no = fields.String(attribute="work_order.no")
    work_order_status = Choice(WorkOrderStatus, attribute="work_order.status")
    product = fields.Nested(ProductSummarySchema, attribute="work_order.product")
    previous_card = fields.Nested(CardSummarySchema, allow_none=True)
    has_machine_fault = fields.Boolean(attribute="machine.has_open_fault", dump_default=False)
    default_operator = ComputedNested(
        PersonLookupSchema, lambda card: find_default_operator(), allow_none=True
    )


class CardMachineSchema(ApiSchema):
    machine_id = fields.UUID(required=True, allow_none=True)


class CardQuerySchema(SearchQuerySchema):
    statuses = fields.List(Choice(CardStatus), data_key="status")
    machine_id = fields.UUID()


class WorkOrderInputSchema(ApiSchema):
    product_id = fields.UUID(required=True)
    qty = Quantity(required=True, validate=POSITIVE)
    warehouse_id = fields.UUID(required=True)
    output_warehouse_id = fields.UUID(allow_none=True)
    machine_id = fields.UUID(allow_none=True)
    order_line_id = fields.UUID(allow_none=True)
    due_date = Date(allow_none=True)
    note = Text(MAX_NOTE_LENGTH, allow_none=True)


class WorkOrderRowSchema(ApiSchema):
    id = fields.UUID()
    no = fields.String()
    order_no = fields.String(allow_none=True)
    status = Choice(WorkOrderStatus)
    product = fields.Nested(ProductSummarySchema)
    warehouse_id = fields.UUID()
    output_warehouse_id = fields.UUID()
    qty = Quantity()
    produced_qty = Quantity()
    pending_qty = Quantity()
    due_date = Date(allow_none=True)
    created_at = fields.DateTime()


class WorkOrderDetailSchema(WorkOrderRowSchema, WorkOrderInputSchema):
    warehouse_name = fields.String(attribute="warehouse.name")
    output_warehouse_name = fields.String(attribute="output_warehouse.name")
    order_id = fields.UUID(allow_none=True)
    scrap_qty = Quantity()
    close_reason = fields.String(allow_none=True)
    qr_value = fields.String()
    machine = fields.Nested(MachineLookupSchema, allow_none=True)
    has_entries = fields.Boolean()
    has_postings = fields.Boolean()
    has_approved_entries = fields.Boolean()
    cards = fields.Nested(CardSummarySchema, many=True)
    availability = ComputedNested(AvailabilitySchema, compute_availability)


class WorkOrderQuerySchema(SearchQuerySchema):
    statuses = fields.List(Choice(WorkOrderStatus), data_key="status")
    order_id = fields.UUID()
    product_id = fields.UUID()


class WorkOrderCancellationSchema(ApiSchema):
    reason = Text(MAX_NOTE_LENGTH, allow_none=True)


class LinkableLineQuerySchema(PageQuerySchema):
    product_id = fields.UUID(required=True)


class LinkableLineSchema(ApiSchema):
    id = fields.UUID()
    order_no = fields.String(attribute="order.no")
    due_date = fields.Date(attribute="order.due_date")
    uncovered_qty = Quantity()


class StockEffectSchema(ApiSchema):
    product_id = fields.UUID(attribute="product.id")
    product = fields.Nested(ProductSummarySchema)
    warehouse_id = fields.UUID(attribute="warehouse.id")
    warehouse_name = fields.String(attribute="warehouse.name")
    qty = Quantity()
    available_qty = Quantity(allow_none=True)


class EntryInputSchema(ApiSchema):
    card_id = fields.UUID(required=True)
    good_qty = Quantity(load_default=lambda: ZERO, validate=NON_NEGATIVE)
    scrap_qty = Quantity(load_default=lambda: ZERO, validate=NON_NEGATIVE)
    scrap_reason = Choice(ScrapReason, allow_none=True)
    operator_id = fields.UUID(allow_none=True)

    @validates_schema
    def validate_total(self, values: dict[str, Any], **kwargs: Any) -> None:
        if not values["good_qty"] + values["scrap_qty"]:
            raise ValidationError("empty_entry: expected goodQty + scrapQty above 0", "goodQty")


class ProductionEntryRowSchema(ApiSchema):
    id = fields.UUID()
    status = Choice(EntryStatus)
    work_order_no = fields.String()
    card_name = fields.String()
    is_last_card = fields.Boolean()
    product = fields.Nested(ProductSummarySchema)
    operator_name = fields.String()
    good_qty = Quantity()
    scrap_qty = Quantity()
    reject_reason = fields.String(allow_none=True)
    created_at = fields.DateTime()
    next_effects = fields.Nested(
        StockEffectSchema,
        many=True,
        metadata={**OPTIONAL, "description": "Of approving it. Present with status=pending alone."},
    )


class ProductionEntryDetailSchema(EntryInputSchema):
    id = fields.UUID()
    status = Choice(EntryStatus)
    card_name = fields.String(attribute="card.name")
    is_last_card = fields.Boolean()
    work_order_id = fields.UUID()
    work_order_no = fields.String(attribute="work_order.no")
    product_id = fields.UUID()
    product = fields.Nested(ProductSummarySchema, attribute="work_order.product")
    machine_id = fields.UUID(allow_none=True)
    machine = fields.Nested(MachineLookupSchema, allow_none=True)
    operator_name = fields.String(attribute="operator.name")
    member_id = fields.UUID()
    approved_by = fields.UUID(allow_none=True)
    reviewer_name = fields.String(attribute="reviewer.name", dump_default=None, allow_none=True)
    reviewed_at = fields.DateTime(allow_none=True)
    reject_reason = fields.String(allow_none=True)
    reversal_reason = fields.String(allow_none=True)
    created_at = fields.DateTime()
    next_effects = ComputedNested(
        StockEffectSchema,
        preview_next_posting,
        many=True,
        metadata={"description": "Of approving a pending entry, or reversing an approved one."},
    )
    posted_effects = ComputedNested(
        StockEffectSchema, lambda entry: list_posted_effects([entry]), many=True
    )


class EntryQuerySchema(PageQuerySchema):
    statuses = fields.List(Choice(EntryStatus), data_key="status")
    card_id = fields.UUID()
    work_order_id = fields.UUID()
    member_id = fields.UUID()


class EntrySelectionSchema(ApiSchema):
    entry_ids = fields.List(
        fields.UUID(),
        required=True,
        validate=validate.Length(
            1, MAX_APPROVAL_COUNT, error="out_of_range: expected {min} to {max} ids"
        ),
    )


class ApprovalSchema(ApiSchema):
    effects = fields.Nested(StockEffectSchema, many=True)


class PendingCountSchema(ApiSchema):
    count = fields.Integer()


CardPageSchema = build_page_schema(CardRowSchema)
WorkOrderPageSchema = build_page_schema(WorkOrderRowSchema)
LinkableLinePageSchema = build_page_schema(LinkableLineSchema)
ProductionEntryPageSchema = build_page_schema(ProductionEntryRowSchema)
