from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tezgah.core.access import require_module
from tezgah.core.modules import Module
from tezgah.core.pagination import Page
from tezgah.core.records import get_record
from tezgah.orders import services
from tezgah.orders.models import CustomerOrder
from tezgah.orders.schemas import (
    ORDER_UPDATE_FIELDS,
    OrderClosingSchema,
    OrderDetailSchema,
    OrderPageSchema,
    OrderQuerySchema,
    OrderSchema,
)

blueprint = Blueprint("orders", __name__)


@blueprint.get("/orders")
@require_module(Module.ORDERS)
@blueprint.arguments(OrderQuerySchema(), location="query")
@blueprint.response(200, OrderPageSchema)
def list_orders(query: dict[str, Any]) -> Page[Any]:
    return services.list_orders(**query)


@blueprint.post("/orders")
@require_module(Module.ORDERS)
@blueprint.arguments(OrderSchema())
@blueprint.response(201, OrderSchema)
def create_order(values: dict[str, Any]) -> CustomerOrder:
    return services.create_order(**values)


@blueprint.get("/orders/<uuid:order_id>")
@require_module(Module.ORDERS)
@blueprint.response(200, OrderDetailSchema)
def get_order(order_id: UUID) -> CustomerOrder:
    return get_record(CustomerOrder, order_id)


@blueprint.patch("/orders/<uuid:order_id>")
@require_module(Module.ORDERS)
@blueprint.arguments(OrderSchema(partial=ORDER_UPDATE_FIELDS))
@blueprint.response(200, OrderSchema)
def update_order(values: dict[str, Any], order_id: UUID) -> CustomerOrder:
    return services.update_order(order_id, **values)


@blueprint.post("/orders/<uuid:order_id>/close")
@require_module(Module.ORDERS)
@blueprint.arguments(OrderClosingSchema())
@blueprint.response(200, OrderSchema)
def close_order(values: dict[str, Any], order_id: UUID) -> CustomerOrder:
    return services.close_order(order_id, **values)


@blueprint.post("/orders/<uuid:order_id>/reopen")
@require_module(Module.ORDERS)
@blueprint.response(200, OrderSchema)
def reopen_order(order_id: UUID) -> CustomerOrder:
    return services.reopen_order(order_id)


@blueprint.post("/orders/<uuid:order_id>/cancel")
@require_module(Module.ORDERS)
@blueprint.arguments(OrderClosingSchema())
@blueprint.response(200, OrderSchema)
def cancel_order(values: dict[str, Any], order_id: UUID) -> CustomerOrder:
    return services.cancel_order(order_id, **values)
