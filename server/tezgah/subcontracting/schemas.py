from marshmallow import fields

from tezgah.core.fields import NON_NEGATIVE, POSITIVE, Choice, Money, Quantity
from tezgah.core.schemas import PageQuerySchema, ReasonSchema, build_page_schema
from tezgah.deliveries.schemas import (
    DeliveryAttachmentsSchema,
    DeliverySchema,
    SupplyOrderFilterSchema,
    SupplyOrderSchema,
)
from tezgah.products.schemas import ProductSummarySchema
from tezgah.subcontracting.models import SubcontractStatus


class SubcontractSummarySchema(SupplyOrderSchema):
    status = Choice(SubcontractStatus, dump_only=True)
    sent_product_id = fields.UUID(required=True)
    sent_qty = Quantity(required=True, validate=POSITIVE)
    return_product_id = fields.UUID(required=True)
    return_product = fields.Nested(ProductSummarySchema, dump_only=True)
    return_warehouse_id = fields.UUID()
    expected_qty = Quantity(required=True, validate=POSITIVE)
    unit_fee = Money(allow_none=True, validate=NON_NEGATIVE)
    is_sent = fields.Boolean(dump_only=True)
    returned_qty = Quantity(dump_only=True)


class SubcontractSchema(SubcontractSummarySchema):
    sent_product = fields.Nested(ProductSummarySchema, dump_only=True)
    return_warehouse_name = fields.String(attribute="return_warehouse.name", dump_only=True)
    remaining_qty = Quantity(dump_only=True)
    at_subcontractor_qty = Quantity(dump_only=True)
    unprocessed_qty = Quantity(dump_only=True)
    loss_qty = Quantity(dump_only=True)
    deliveries = fields.Nested(DeliverySchema, many=True, dump_only=True)


class SubcontractReturnSchema(DeliveryAttachmentsSchema):
    qty = Quantity(required=True, validate=POSITIVE)


class SubcontractClosureSchema(ReasonSchema):
    unprocessed_qty = Quantity(allow_none=True, validate=NON_NEGATIVE)


class SubcontractQuerySchema(SupplyOrderFilterSchema, PageQuerySchema):
    statuses = fields.List(Choice(SubcontractStatus), data_key="status")
    sent_product_id = fields.UUID()


SubcontractPageSchema = build_page_schema(SubcontractSummarySchema)
