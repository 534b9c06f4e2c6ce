"""The product detail, which the products, stock and production modules share."""

from typing import Any
from uuid import UUID

from tezgah.core.context import get_member
from tezgah.core.modules import Module
from tezgah.core.pagination import PageRequest
from tezgah.core.records import get_record
from tezgah.products.models import Product
from tezgah.stock.queries import list_movements, list_warehouse_balances

RECENT_MOVEMENT_COUNT = 5


def get_product_overview(product_id: UUID) -> dict[str, Any]:
    overview: dict[str, Any] = {
        "product": get_record(Product, product_id),
        "warehouses": list_warehouse_balances(product_id),
    }
    if get_member().has_module(Module.STOCK):
        movements = list_movements(PageRequest(RECENT_MOVEMENT_COUNT), product_id=product_id)
        overview["recent_movements"] = movements.items
    return overview
