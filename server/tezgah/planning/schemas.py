from marshmallow import fields

from tezgah.core.fields import OPTIONAL, Choice, Money, Percentage, Quantity
from tezgah.core.references import RefType
from tezgah.core.schemas import ApiSchema, build_page_schema
from tezgah.planning.netting import SupplyMethod
from tezgah.products.schemas import ProductSummarySchema


class RequirementQuerySchema(ApiSchema):
    method = Choice(SupplyMethod)


class FlowSchema(ApiSchema):
    qty = Quantity()
    ref_type = Choice(RefType)
    ref_id = fields.UUID()
    ref_no = fields.String()


class LastPurchaseSchema(ApiSchema):
    account_id = fields.UUID()
    account_name = fields.String()
    warehouse_id = fields.UUID()
    unit_price = Money()


class LastSubcontractSchema(ApiSchema):
    account_id = fields.UUID()
    account_name = fields.String(attribute="account.name")
    sent_product = fields.Nested(ProductSummarySchema)
    warehouse_id = fields.UUID()
    return_warehouse_id = fields.UUID()
    unit_fee = Money(allow_none=True)
    vat_rate = Percentage()


class RequirementSchema(ApiSchema):
    product_id = fields.UUID()
    product = fields.Nested(ProductSummarySchema)
    is_active = fields.Boolean()
    method = Choice(SupplyMethod)
    shortage_qty = Quantity()
    suggested_qty = Quantity(metadata={"description": "shortageQty, in whole pieces for pcs."})
    stock_qty = Quantity()
    critical_level = Quantity()
    flows = fields.Nested(FlowSchema, many=True)
    order_line_id = fields.UUID(
        allow_none=True, metadata={"description": "Set when one order line needs the product."}
    )
    last_purchase = fields.Nested(LastPurchaseSchema, allow_none=True)
    last_subcontract = fields.Nested(LastSubcontractSchema, metadata=OPTIONAL)
    sent_qty = Quantity(metadata=OPTIONAL)


class ProjectionSchema(ApiSchema):
    on_order_qty = Quantity()
    in_production_qty = Quantity()
    expected_return_qty = Quantity()
    work_order_need_qty = Quantity()
    unshipped_qty = Quantity()
    unsent_qty = Quantity()
    projected_qty = Quantity()


class ComponentCostSchema(ApiSchema):
    component_id = fields.UUID()
    cost = Money(allow_none=True)


class RecipeCostSchema(ApiSchema):
    material_cost = Money(allow_none=True)
    sales_price = Money(allow_none=True)
    margin = Money(allow_none=True)
    margin_rate = Quantity(allow_none=True)
    lines = fields.Nested(ComponentCostSchema, many=True)


RequirementPageSchema = build_page_schema(RequirementSchema)
