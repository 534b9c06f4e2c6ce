from typing import Any
from uuid import UUID

from sqlalchemy import column, exists, select, table

from tezgah.core.errors import ConflictError, InvalidInputError
from tezgah.core.events import Resource
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.records import add_record, get_record, translate_violation, update_record
from tezgah.core.search import match_search
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db
from tezgah.warehouses.models import Warehouse

# The stock module imports this one, so its table is named here instead of imported.
_STOCK_BALANCES = table("stock_balances", column("warehouse_id"), column("qty"))


def list_warehouses(
    page: PageRequest, search: str | None = None, active: bool | None = None
) -> Page[Warehouse]:
    statement = select(Warehouse).where(match_search(search, Warehouse.search_text))
    if active is not None:
        statement = statement.where(Warehouse.active == active)
    return paginate(statement, page, [Warehouse.name, Warehouse.id])


def get_active_warehouse(warehouse_id: UUID, field: str = "warehouseId") -> Warehouse:
    """Return a warehouse that a new document may name in the request field called field."""
    warehouse = get_record(Warehouse, warehouse_id)
    if not warehouse.active:
        raise InvalidInputError(
            "warehouse_inactive", f"warehouse {warehouse_id} is inactive", field=field
        )
    return warehouse


def create_warehouse(**values: Any) -> Warehouse:
    mark_changed(Resource.WAREHOUSES)
    with translate_violation(_build_duplicate_error(values["name"])):
        return add_record(Warehouse(**values))


def update_warehouse(warehouse_id: UUID, **values: Any) -> Warehouse:
    warehouse = get_record(Warehouse, warehouse_id)
    if values.get("active") is False:
        _check_empty(warehouse)
    mark_changed(Resource.WAREHOUSES)
    with translate_violation(_build_duplicate_error(values.get("name"))):
        return update_record(warehouse, values)


def has_stock(warehouse: Warehouse) -> bool:
    balances = _STOCK_BALANCES.c
    has_balance = exists().where(balances.warehouse_id == warehouse.id, balances.qty != 0)
    return bool(db.session.scalar(select(has_balance)))


def _check_empty(warehouse: Warehouse) -> None:
    # FOR UPDATE waits for every posting whose movements reference the warehouse.
    db.session.refresh(warehouse, with_for_update=True)
    if has_stock(warehouse):
        raise ConflictError(
            "warehouse_not_empty", f"warehouse {warehouse.id} holds stock", field="active"
        )


def _build_duplicate_error(name: str | None) -> ConflictError:
    return ConflictError("duplicate_name", f"warehouse name {name!r} is in use", field="name")
