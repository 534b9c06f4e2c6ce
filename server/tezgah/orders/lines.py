"""Writing an order's lines from a request."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import select

from tezgah.core.decimals import ZERO
from tezgah.core.errors import ConflictError, InvalidInputError
from tezgah.core.records import check_all_found, flush_in_bulk, match_referenced
from tezgah.extensions import db
from tezgah.orders.models import CustomerOrder, OrderLine
from tezgah.products.models import Product
from tezgah.products.services import get_active_products

EDITABLE_LINE_COLUMNS = ("position", "qty", "unit_price")


def get_unit_price(values: dict[str, Any], default_price: Decimal | None, index: int) -> Decimal:
    """Return the unit_price of the request's line at index, or else default_price."""
    unit_price: Decimal | None = values.get("unit_price")
    if unit_price is not None:
        return unit_price
    if default_price is None:
        raise InvalidInputError(
            "price_required",
            f"product {values['product_id']} has no salesPrice, so unitPrice is required",
            field=f"lines.{index}.unitPrice",
        )
    return default_price


def replace_lines(order: CustomerOrder, line_values: list[dict[str, Any]]) -> None:
    """Keep the lines that line_values name by id, add those without an id, and drop the rest."""
    existing_lines = {line.id: line for line in order.lines}
    kept_ids = [values["id"] for values in line_values if values.get("id")]
    _check_kept_ids(kept_ids, existing_lines)
    products = get_active_products(
        [values["product_id"] for values in line_values],
        already_selected_ids={line.product_id for line in order.lines},
    )
    lines = [
        _update_line(existing_lines[values["id"]], values, index)
        if values.get("id")
        else _build_line(products[values["product_id"]], values, index)
        for index, values in enumerate(line_values)
    ]
    flush_in_bulk([existing_lines[line_id] for line_id in kept_ids], EDITABLE_LINE_COLUMNS)
    order.lines = lines
    order.total = sum((line.amount for line in lines), ZERO)


def list_line_ids_in_use(order: CustomerOrder) -> list[UUID]:
    """Return the lines that a receipt or work order references, even a cancelled one."""
    statement = select(OrderLine.id).where(
        OrderLine.order_id == order.id, match_referenced(OrderLine)
    )
    return list(db.session.scalars(statement))


def _check_kept_ids(kept_ids: list[UUID], existing_lines: dict[UUID, OrderLine]) -> None:
    check_all_found(OrderLine, kept_ids, existing_lines)
    if len(set(kept_ids)) < len(kept_ids):
        raise InvalidInputError("duplicate_line", "lines names one id twice", field="lines")
    for line in existing_lines.values():
        if line.id not in kept_ids and (line.shipped_qty or line.planned_qty):
            raise ConflictError(
                "order_line_in_use",
                f"order line {line.id} has shipments or work orders",
                field="lines",
            )


def _build_line(product: Product, values: dict[str, Any], index: int) -> OrderLine:
    return OrderLine(
        position=index,
        product=product,
        qty=values["qty"],
        unit_price=get_unit_price(values, product.sales_price, index),
        shipped_qty=ZERO,
        planned_qty=ZERO,
    )


def _update_line(line: OrderLine, values: dict[str, Any], index: int) -> OrderLine:
    if values["product_id"] != line.product_id:
        raise ConflictError(
            "order_line_product_locked",
            f"order line {line.id} keeps productId {line.product_id}; replace the line instead",
            field=f"lines.{index}.productId",
        )
    if values["qty"] < line.shipped_qty:
        raise InvalidInputError(
            "below_shipped_qty",
            f"qty {values['qty']} is less than shippedQty {line.shipped_qty}",
            field=f"lines.{index}.qty",
        )
    line.position = index
    line.qty = values["qty"]
    line.unit_price = get_unit_price(values, line.unit_price, index)
    return line
