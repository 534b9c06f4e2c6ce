from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tezgah.core.access import require_module
from tezgah.core.modules import Module
from tezgah.core.pagination import Page
from tezgah.core.records import get_record
from tezgah.core.schemas import PageQuerySchema, ReasonSchema
from tezgah.stock import counts, documents, overview, queries
from tezgah.stock.models import StockDocument
from tezgah.stock.schemas import (
    MovementPageSchema,
    MovementQuerySchema,
    ProductOverviewSchema,
    StockCountCreationSchema,
    StockCountPageSchema,
    StockDocumentCreationSchema,
    StockDocumentSchema,
    StockItemPageSchema,
    StockQuerySchema,
    StockSummarySchema,
)

blueprint = Blueprint("stock", __name__)


@blueprint.get("/stock")
@require_module(Module.STOCK)
@blueprint.arguments(StockQuerySchema(), location="query")
@blueprint.response(200, StockItemPageSchema)
def list_stock(query: dict[str, Any]) -> Page[Any]:
    return queries.list_stock(**query)


@blueprint.get("/stock/summary")
@require_module(Module.STOCK)
@blueprint.response(200, StockSummarySchema)
def get_stock_summary() -> dict[str, int]:
    return {"critical_count": queries.count_critical_products()}


@blueprint.get("/products/<uuid:product_id>/overview")
@require_module(Module.PRODUCTS, Module.STOCK, Module.PRODUCTION)
@blueprint.response(200, ProductOverviewSchema)
def get_product_overview(product_id: UUID) -> dict[str, Any]:
    """The product with its balances; recentMovements needs the stock module."""
    return overview.get_product_overview(product_id)


@blueprint.get("/stock/movements")
@require_module(Module.STOCK)
@blueprint.arguments(MovementQuerySchema(), location="query")
@blueprint.response(200, MovementPageSchema)
def list_movements(query: dict[str, Any]) -> Page[Any]:
    return queries.list_movements(**query)


@blueprint.post("/stock/movements")
@require_module(Module.STOCK)
@blueprint.arguments(StockDocumentCreationSchema())
@blueprint.response(201, StockDocumentSchema)
def post_stock_document(values: dict[str, Any]) -> StockDocument:
    return documents.post_stock_document(**values)


@blueprint.get("/stock/documents/<uuid:document_id>")
@require_module(Module.STOCK)
@blueprint.response(200, StockDocumentSchema)
def get_stock_document(document_id: UUID) -> StockDocument:
    return get_record(StockDocument, document_id)


@blueprint.post("/stock/documents/<uuid:document_id>/reverse")
@require_module(Module.STOCK)
@blueprint.arguments(ReasonSchema())
@blueprint.response(200, StockDocumentSchema)
def reverse_stock_document(values: dict[str, Any], document_id: UUID) -> StockDocument:
    return documents.reverse_stock_document(document_id, **values)


@blueprint.get("/stock/counts")
@require_module(Module.STOCK)
@blueprint.arguments(PageQuerySchema(), location="query")
@blueprint.response(200, StockCountPageSchema)
def list_stock_counts(query: dict[str, Any]) -> Page[Any]:
    return counts.list_stock_counts(**query)


@blueprint.post("/stock/counts")
@require_module(Module.STOCK)
@blueprint.arguments(StockCountCreationSchema())
@blueprint.response(201, StockDocumentSchema)
def post_stock_count(values: dict[str, Any]) -> StockDocument:
    """409 balance_changed lists in details.changedLines each line whose basedOnQty is stale."""
    return counts.post_stock_count(**values)
