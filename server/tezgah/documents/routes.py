from typing import Any
from uuid import UUID

from flask import Response
from flask_smorest import Blueprint
from marshmallow import fields

from tezgah.core.access import require_module
from tezgah.core.modules import Module
from tezgah.core.schemas import ApiSchema, DateRangeQuerySchema
from tezgah.documents import label_sheets, shift_plan, statement, trade, work_order
from tezgah.exports.files import FILE_SCHEMA, PDF_TYPE, send_generated_file
from tezgah.machines.models import Machine
from tezgah.products.models import Product
from tezgah.shifts.schemas import ShiftPlanQuerySchema

blueprint = Blueprint("documents", __name__)

respond_with_pdf = blueprint.response(200, FILE_SCHEMA, content_type=PDF_TYPE)

# The modules that define, store, receive or make products.
PRODUCT_LABEL_MODULES = (
    Module.PRODUCTS,
    Module.STOCK,
    Module.PURCHASING,
    Module.SUBCONTRACTING,
    Module.PRODUCTION,
)


class ProductLabelQuerySchema(ApiSchema):
    ids = fields.List(fields.UUID(), data_key="productId", load_default=list)


class MachineLabelQuerySchema(ApiSchema):
    ids = fields.List(fields.UUID(), data_key="machineId", load_default=list)


@blueprint.get("/documents/work-orders/<uuid:work_order_id>")
@require_module(Module.PRODUCTION)
@respond_with_pdf
def print_work_order(work_order_id: UUID) -> Response:
    return send_generated_file(work_order.render_work_order(work_order_id))


@blueprint.get("/documents/product-labels")
@require_module(*PRODUCT_LABEL_MODULES)
@blueprint.arguments(ProductLabelQuerySchema(), location="query")
@respond_with_pdf
def print_product_labels(query: dict[str, Any]) -> Response:
    """Without productId, every active product."""
    return send_generated_file(label_sheets.render_labels("Ürün Etiketleri", Product, **query))


@blueprint.get("/documents/machine-labels")
@require_module(Module.MACHINES, Module.PRODUCTION)
@blueprint.arguments(MachineLabelQuerySchema(), location="query")
@respond_with_pdf
def print_machine_labels(query: dict[str, Any]) -> Response:
    """Without machineId, every active machine."""
    return send_generated_file(label_sheets.render_labels("Makine Etiketleri", Machine, **query))


@blueprint.get("/documents/purchases/<uuid:purchase_id>")
@require_module(Module.PURCHASING)
@respond_with_pdf
def print_purchase(purchase_id: UUID) -> Response:
    return send_generated_file(trade.render_purchase(purchase_id))


@blueprint.get("/documents/subcontracts/<uuid:subcontract_id>")
@require_module(Module.SUBCONTRACTING)
@respond_with_pdf
def print_subcontract(subcontract_id: UUID) -> Response:
    return send_generated_file(trade.render_subcontract(subcontract_id))


@blueprint.get("/documents/sales-receipts/<uuid:receipt_id>")
@require_module(Module.SALES)
@respond_with_pdf
def print_sales_receipt(receipt_id: UUID) -> Response:
    return send_generated_file(trade.render_sales_receipt(receipt_id))


@blueprint.get("/documents/accounts/<uuid:account_id>/statement")
@require_module(Module.ACCOUNTS)
@blueprint.arguments(DateRangeQuerySchema(), location="query")
@respond_with_pdf
def print_statement(query: dict[str, Any], account_id: UUID) -> Response:
    return send_generated_file(statement.render_statement(account_id, **query))


@blueprint.get("/documents/shift-plan")
@require_module(Module.PERSONNEL)
@blueprint.arguments(ShiftPlanQuerySchema(), location="query")
@respond_with_pdf
def print_shift_plan(query: dict[str, Any]) -> Response:
    return send_generated_file(shift_plan.render_shift_plan(query["week_start"]))
