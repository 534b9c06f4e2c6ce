from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tezgah.core.access import require_module
from tezgah.core.modules import Module
from tezgah.core.pagination import Page
from tezgah.core.records import get_record
from tezgah.core.schemas import ReasonSchema
from tezgah.stock import documents, queries
from tezgah.stock.models import StockDocument
from tezgah.stock.schemas import (
    MovementPageSchema,
    MovementQuerySchema,
    StockDocumentCreationSchema,
    StockDocumentSchema,
    StockItemPageSchema,
    StockQuerySchema,
)

blueprint = Blueprint("stock", __name__)


@blueprint.get("/stock")
@require_module(Module.STOCK)
@blueprint.arguments(StockQuerySchema, location="query")
@blueprint.response(200, StockItemPageSchema)
def list_stock(query: dict[str, Any]) -> Page[dict[str, Any]]:
    return queries.list_stock(**query)


@blueprint.get("/stock/movements")
@require_module(Module.STOCK)
@blueprint.arguments(MovementQuerySchema, location="query")
@blueprint.response(200, MovementPageSchema)
def list_movements(query: dict[str, Any]) -> Page[Any]:
    return queries.list_movements(**query)


@blueprint.post("/stock/movements")
@require_module(Module.STOCK)
@blueprint.arguments(StockDocumentCreationSchema)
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
@blueprint.arguments(ReasonSchema)
@blueprint.response(200, StockDocumentSchema)
def reverse_stock_document(values: dict[str, Any], document_id: UUID) -> StockDocument:
    return documents.reverse_stock_document(document_id, **values)
