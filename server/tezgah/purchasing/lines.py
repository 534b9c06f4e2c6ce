"""Editing a purchase order's lines from a request."""

from typing import Any

from sqlalchemy import delete

from tezgah.core.errors import ConflictError, InvalidInputError
from tezgah.core.records import (
    check_all_found,
    flush_in_bulk,
)
from tezgah.deliveries.orders import check_unchanged
from tezgah.extensions import db
from tezgah.products.services import get_active_products
from tezgah.purchasing.models import PurchaseLine, PurchaseOrder

EDITABLE_LINE_COLUMNS = ("position", "product_id", "qty", "unit_price")


def replace_lines(order: PurchaseOrder, lines: list[dict[str, Any]]) -> None:
    """Keep the lines that lines names by id, add those without an id, and drop the rest."""
    _check_line_changes(order, lines)
    removed_lines = {line.id: line for line in order.lines}
    kept_lines, new_lines = [], []
    for position, values in enumerate(lines):
        if "id" in values:
            line = removed_lines.pop(values["id"])
            line.position, line.product_id = position, values["product_id"]
            line.qty, line.unit_price = values["qty"], values["unit_price"]
            kept_lines.append(line)
        else:
            new_lines.append(PurchaseLine(**values, purchase_id=order.id, position=position))
    flush_in_bulk(kept_lines, EDITABLE_LINE_COLUMNS)
    db.session.execute(delete(PurchaseLine).where(PurchaseLine.id.in_(list(removed_lines))))
    db.session.add_all(new_lines)


def _check_line_changes(order: PurchaseOrder, lines: list[dict[str, Any]]) -> None:
    current_lines = {line.id: line for line in order.lines}
    kept_ids = [values["id"] for values in lines if "id" in values]
    check_all_found(PurchaseLine, kept_ids, current_lines)
    get_active_products(
        [values["product_id"] for values in lines],
        already_selected_ids={line.product_id for line in order.lines},
    )
    delivered_ids = {line.line_id for delivery in order.deliveries for line in delivery.lines}
    if not delivered_ids.issubset(kept_ids):
        raise ConflictError(
            "delivered_line_removed", "lines omits a line that has a delivery", field="lines"
        )
    for index, values in enumerate(lines):
        if values.get("id") in delivered_ids:
            _check_delivered_line(current_lines[values["id"]], values, f"lines.{index}")


def _check_delivered_line(line: PurchaseLine, values: dict[str, Any], path: str) -> None:
    check_unchanged(line, values, {"product_id": f"{path}.productId"}, "locked_by_delivery")
    if line.received_qty:
        check_unchanged(line, values, {"unit_price": f"{path}.unitPrice"}, "price_locked")
    if values["qty"] < line.received_qty:
        raise InvalidInputError(
            "below_delivered_qty",
            f"qty {values['qty']} is below receivedQty {line.received_qty}",
            field=f"{path}.qty",
        )
