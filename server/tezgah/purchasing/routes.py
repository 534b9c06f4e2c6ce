from decimal import Decimal
from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tezgah.core.access import require_module
from tezgah.core.modules import Module
from tezgah.core.pagination import Page
from tezgah.core.records import get_record
from tezgah.core.schemas import ReasonSchema
from tezgah.purchasing import queries, receiving, services
from tezgah.purchasing.models import PurchaseOrder
from tezgah.purchasing.schemas import (
    LastPriceQuerySchema,
    LastPriceSchema,
    PurchasePageSchema,
    PurchaseQuerySchema,
    PurchaseReceiptSchema,
    PurchaseSchema,
    PurchaseUpdateSchema,
)

blueprint = Blueprint("purchasing", __name__)


@blueprint.get("/purchases")
@require_module(Module.PURCHASING)
@blueprint.arguments(PurchaseQuerySchema(), location="query")
@blueprint.response(200, PurchasePageSchema)
def list_purchases(query: dict[str, Any]) -> Page[PurchaseOrder]:
    return queries.list_purchases(**query)


@blueprint.get("/lookups/last-purchase-price")
@require_module(Module.PURCHASING)
@blueprint.arguments(LastPriceQuerySchema(), location="query")
@blueprint.response(200, LastPriceSchema)
def get_last_price(query: dict[str, Any]) -> dict[str, Decimal | None]:
    return {"unit_price": queries.find_last_price(**query)}


@blueprint.post("/purchases")
@require_module(Module.PURCHASING)
@blueprint.arguments(PurchaseSchema())
@blueprint.response(201, PurchaseSchema)
def create_purchase(values: dict[str, Any]) -> PurchaseOrder:
    return services.create_purchase(**values)


@blueprint.get("/purchases/<uuid:purchase_id>")
@require_module(Module.PURCHASING)
@blueprint.response(200, PurchaseSchema)
def get_purchase(purchase_id: UUID) -> PurchaseOrder:
    return get_record(PurchaseOrder, purchase_id)


@blueprint.patch("/purchases/<uuid:purchase_id>")
@require_module(Module.PURCHASING)
@blueprint.arguments(PurchaseUpdateSchema())
@blueprint.response(200, PurchaseSchema)
def update_purchase(values: dict[str, Any], purchase_id: UUID) -> PurchaseOrder:
    return services.update_purchase(purchase_id, **values)


@blueprint.post("/purchases/<uuid:purchase_id>/receive")
@require_module(Module.PURCHASING)
@blueprint.arguments(PurchaseReceiptSchema())
@blueprint.response(200, PurchaseSchema)
def receive_purchase(values: dict[str, Any], purchase_id: UUID) -> PurchaseOrder:
    return receiving.receive_purchase(purchase_id, **values)


@blueprint.post("/purchases/<uuid:purchase_id>/close")
@require_module(Module.PURCHASING)
@blueprint.arguments(ReasonSchema())
@blueprint.response(200, PurchaseSchema)
def close_purchase(values: dict[str, Any], purchase_id: UUID) -> PurchaseOrder:
    return services.close_purchase(purchase_id, **values)


@blueprint.post("/purchases/<uuid:purchase_id>/cancel")
@require_module(Module.PURCHASING)
@blueprint.arguments(ReasonSchema())
@blueprint.response(200, PurchaseSchema)
def cancel_purchase(values: dict[str, Any], purchase_id: UUID) -> PurchaseOrder:
    return services.cancel_purchase(purchase_id, **values)


@blueprint.post("/purchases/<uuid:purchase_id>/reopen")
@require_module(Module.PURCHASING)
@blueprint.response(200, PurchaseSchema)
def reopen_purchase(purchase_id: UUID) -> PurchaseOrder:
    return services.reopen_purchase(purchase_id)
