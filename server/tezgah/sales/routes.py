from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tezgah.core.access import require_module
from tezgah.core.modules import Module
from tezgah.core.pagination import Page
from tezgah.sales import drafts, posting, queries, reversal
from tezgah.sales.models import SalesReceipt
from tezgah.sales.schemas import (
    DRAFT_UPDATE_FIELDS,
    SalesReceiptCreationSchema,
    SalesReceiptDetailSchema,
    SalesReceiptDraftSchema,
    SalesReceiptPageSchema,
    SalesReceiptQuerySchema,
    SalesReversalSchema,
    SellableStockSchema,
)

blueprint = Blueprint("sales", __name__)


@blueprint.get("/sales-receipts")
@require_module(Module.SALES)
@blueprint.arguments(SalesReceiptQuerySchema(), location="query")
@blueprint.response(200, SalesReceiptPageSchema)
def list_receipts(query: dict[str, Any]) -> Page[Any]:
    return queries.list_receipts(**query)


@blueprint.post("/sales-receipts")
@require_module(Module.SALES)
@blueprint.arguments(SalesReceiptCreationSchema())
@blueprint.response(201, SalesReceiptDetailSchema)
def create_receipt(values: dict[str, Any]) -> SalesReceipt:
    return posting.create_receipt(**values)


@blueprint.get("/sales-receipts/<uuid:receipt_id>")
@require_module(Module.SALES)
@blueprint.response(200, SalesReceiptDetailSchema)
def get_receipt(receipt_id: UUID) -> SalesReceipt:
    return queries.get_receipt(receipt_id)


@blueprint.patch("/sales-receipts/<uuid:receipt_id>")
@require_module(Module.SALES)
@blueprint.arguments(SalesReceiptDraftSchema(partial=DRAFT_UPDATE_FIELDS))
@blueprint.response(200, SalesReceiptDetailSchema)
def update_draft(values: dict[str, Any], receipt_id: UUID) -> SalesReceipt:
    return drafts.update_draft(receipt_id, **values)


@blueprint.delete("/sales-receipts/<uuid:receipt_id>")
@require_module(Module.SALES)
@blueprint.response(204)
def delete_draft(receipt_id: UUID) -> None:
    drafts.delete_draft(receipt_id)


@blueprint.post("/sales-receipts/<uuid:receipt_id>/post")
@require_module(Module.SALES)
@blueprint.response(200, SalesReceiptDetailSchema)
def post_receipt(receipt_id: UUID) -> SalesReceipt:
    return posting.post_receipt(receipt_id)


@blueprint.post("/sales-receipts/<uuid:receipt_id>/reverse")
@require_module(Module.SALES)
@blueprint.arguments(SalesReversalSchema())
@blueprint.response(200, SalesReceiptDetailSchema)
def reverse_receipt(values: dict[str, Any], receipt_id: UUID) -> SalesReceipt:
    """Post a reversing receipt, which is the last of the response's reversals."""
    return reversal.reverse_receipt(receipt_id, **values)


@blueprint.get("/lookups/sellable-stock")
@require_module(Module.SALES)
@blueprint.arguments(SellableStockSchema(), location="query")
@blueprint.response(200, SellableStockSchema)
def get_sellable_stock(query: dict[str, Any]) -> dict[str, Any]:
    return {"qty": queries.get_available_qty(**query)}
