from typing import Any
from uuid import UUID

from flask import Response
from flask_smorest import Blueprint

from tezgah.accounts.schemas import AccountQuerySchema
from tezgah.core.access import require_admin, require_module
from tezgah.core.modules import Module
from tezgah.core.schemas import DateRangeQuerySchema
from tezgah.exports import company, ledger, lists
from tezgah.exports.files import FILE_SCHEMA, XLSX_TYPE, send_generated_file
from tezgah.products.schemas import ProductQuerySchema
from tezgah.purchasing.schemas import PurchaseFilterSchema
from tezgah.stock.schemas import MovementQuerySchema, StockQuerySchema

blueprint = Blueprint(
    "exports", __name__, description="A list's export takes its filters, and has every page."
)

respond_with_workbook = blueprint.response(200, FILE_SCHEMA, content_type=XLSX_TYPE)


@blueprint.get("/exports/products")
@require_module(Module.PRODUCTS)
@blueprint.arguments(ProductQuerySchema(), location="query")
@respond_with_workbook
def export_products(query: dict[str, Any]) -> Response:
    return send_generated_file(lists.export_products(**_get_filters(query)))


@blueprint.get("/exports/stock")
@require_module(Module.STOCK)
@blueprint.arguments(StockQuerySchema(), location="query")
@respond_with_workbook
def export_stock(query: dict[str, Any]) -> Response:
    return send_generated_file(lists.export_stock(**_get_filters(query)))


@blueprint.get("/exports/movements")
@require_module(Module.STOCK)
@blueprint.arguments(MovementQuerySchema(), location="query")
@respond_with_workbook
def export_movements(query: dict[str, Any]) -> Response:
    return send_generated_file(lists.export_movements(**_get_filters(query)))


@blueprint.get("/exports/accounts")
@require_module(Module.ACCOUNTS)
@blueprint.arguments(AccountQuerySchema(), location="query")
@respond_with_workbook
def export_accounts(query: dict[str, Any]) -> Response:
    return send_generated_file(lists.export_accounts(**_get_filters(query)))


@blueprint.get("/exports/accounts/<uuid:account_id>/ledger")
@require_module(Module.ACCOUNTS)
@blueprint.arguments(DateRangeQuerySchema(), location="query")
@respond_with_workbook
def export_ledger(query: dict[str, Any], account_id: UUID) -> Response:
    return send_generated_file(ledger.export_ledger(account_id, **query))


@blueprint.get("/exports/purchases")
@require_module(Module.PURCHASING)
@blueprint.arguments(PurchaseFilterSchema(), location="query")
@respond_with_workbook
def export_purchases(query: dict[str, Any]) -> Response:
    return send_generated_file(lists.export_purchases(**query))


@blueprint.get("/exports/company")
@require_admin
@respond_with_workbook
def export_company() -> Response:
    return send_generated_file(company.export_company())


def _get_filters(list_query: dict[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in list_query.items() if name != "page"}
