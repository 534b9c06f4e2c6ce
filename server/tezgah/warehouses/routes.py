from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tezgah.core.access import require_member, require_module
from tezgah.core.modules import Module
from tezgah.core.pagination import Page
from tezgah.core.records import get_record
from tezgah.warehouses import services
from tezgah.warehouses.models import Warehouse
from tezgah.warehouses.schemas import (
    WarehouseDetailSchema,
    WarehousePageSchema,
    WarehouseQuerySchema,
    WarehouseSchema,
)

blueprint = Blueprint("warehouses", __name__)


@blueprint.get("/warehouses")
@require_module(Module.WAREHOUSES)
@blueprint.arguments(WarehouseQuerySchema(), location="query")
@blueprint.response(200, WarehousePageSchema)
def list_warehouses(query: dict[str, Any]) -> Page[Warehouse]:
    return services.list_warehouses(**query)


@blueprint.get("/lookups/warehouses")
@require_member
@blueprint.arguments(WarehouseQuerySchema(), location="query")
@blueprint.response(200, WarehousePageSchema)
def list_selectable_warehouses(query: dict[str, Any]) -> Page[Warehouse]:
    return services.list_warehouses(**{"active": True, **query})


@blueprint.post("/warehouses")
@require_module(Module.WAREHOUSES)
@blueprint.arguments(WarehouseSchema())
@blueprint.response(201, WarehouseSchema)
def create_warehouse(values: dict[str, Any]) -> Warehouse:
    return services.create_warehouse(**values)


@blueprint.get("/warehouses/<uuid:warehouse_id>")
@require_module(Module.WAREHOUSES)
@blueprint.response(200, WarehouseDetailSchema)
def get_warehouse(warehouse_id: UUID) -> Warehouse:
    return get_record(Warehouse, warehouse_id)


@blueprint.patch("/warehouses/<uuid:warehouse_id>")
@require_module(Module.WAREHOUSES)
@blueprint.arguments(WarehouseSchema(partial=True))
@blueprint.response(200, WarehouseSchema)
def update_warehouse(values: dict[str, Any], warehouse_id: UUID) -> Warehouse:
    return services.update_warehouse(warehouse_id, **values)
