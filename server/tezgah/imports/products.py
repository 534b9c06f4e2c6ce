"""Creates and updates products by code."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import select

from tezgah.core.bulk import insert_in_bulk, match_any
from tezgah.core.errors import ConflictError
from tezgah.core.events import Resource
from tezgah.core.ids import create_id
from tezgah.core.records import flush_in_bulk, translate_violation
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db
from tezgah.imports.cells import fold_code
from tezgah.imports.opening_stock import lock_adjustment_numbers, plan_opening_stock
from tezgah.imports.outcome import Outcome
from tezgah.imports.records import assign_values
from tezgah.imports.table import Entry, Table
from tezgah.products.critical_level import refresh_critical_flag, send_critical_alerts
from tezgah.products.models import UNIT_LABELS, Product, ProductType
from tezgah.products.services import list_product_ids_in_use, list_product_ids_with_recipe
from tezgah.stock.documents import create_stock_document, post_document_lines
from tezgah.stock.models import StockDocumentType

_UPDATED_FIELDS = ("name", "unit", "type", "category", "critical_level", "sales_price", "active")


def import_products(table: Table, is_dry_run: bool, warehouse_id: UUID | None = None) -> Outcome:
    entries_by_key = table.index_entries("code", lambda entry: fold_code(entry.values["code"]))
    if not is_dry_run:
        lock_adjustment_numbers()
    products_by_key = find_products(entries_by_key, should_lock=not is_dry_run)
    updates = [(product, entries_by_key[key]) for key, product in products_by_key.items()]
    new_entries = {
        create_id(): entry for key, entry in entries_by_key.items() if key not in products_by_key
    }
    for entry in new_entries.values():
        table.require_value(entry, "name")
        table.require_value(entry, "unit")
    _check_unit_changes(table, updates)
    _check_type_changes(table, updates)
    entries_by_id = new_entries | {product.id: entry for product, entry in updates}
    opening = plan_opening_stock(table, entries_by_id, warehouse_id, is_dry_run)

    outcome = Outcome(len(new_entries), len(updates))
    if opening:
        outcome.opening_count = opening.product_count
        outcome.warehouse_name = opening.warehouse.name
    if is_dry_run or table.errors:
        return outcome

    # Another member may create one of the new codes meanwhile.
    with translate_violation(ConflictError("duplicate_code", "a new product code is in use")):
        insert_in_bulk(Product, [_build_row(*item) for item in new_entries.items()])
    products_with_new_level = _update_products(updates)
    if opening:
        document = create_stock_document(
            StockDocumentType.ADJUSTMENT, opening.warehouse, opening.reason
        )
        post_document_lines(document, opening.lines)
        outcome.document_no = document.no
    send_critical_alerts(products_with_new_level)
    flush_in_bulk(products_with_new_level, ["is_alert_sent"])
    mark_changed(Resource.PRODUCTS, Resource.STOCK)
    return outcome


def find_products(code_keys: Collection[str], should_lock: bool) -> dict[str, Product]:
    """Return the products that exist, by folded code."""
    statement = select(Product.code_key, Product).where(match_any(Product.code_key, code_keys))
    if should_lock:
        statement = statement.order_by(Product.id).with_for_update(key_share=True)
    return dict(db.session.execute(statement).all())


def _check_unit_changes(table: Table, updates: list[tuple[Product, Entry]]) -> None:
    changes = [
        (product, entry)
        for product, entry in updates
        if entry.values.get("unit", product.unit) != product.unit
    ]
    ids_in_use = list_product_ids_in_use([product.id for product, _ in changes])
    for product, entry in changes:
        if product.id in ids_in_use:
            table.add_error(entry, "unit", "unit_locked", UNIT_LABELS[product.unit])


def _check_type_changes(table: Table, updates: list[tuple[Product, Entry]]) -> None:
    new_raw_entries = {
        product.id: entry
        for product, entry in updates
        if entry.values.get("type") == ProductType.RAW != product.type
    }
    for product_id in list_product_ids_with_recipe(list(new_raw_entries)):
        table.add_error(new_raw_entries[product_id], "type", "has_recipe")


def _build_row(product_id: UUID, entry: Entry) -> dict[str, Any]:
    values = {"type": ProductType.RAW, "active": True, **entry.values}
    row = {name: values.get(name) for name in ("code", *_UPDATED_FIELDS)}
    # A new product has no stock yet, so it is at or under any critical level.
    is_critical = row["active"] and row["critical_level"] is not None
    return {**row, "id": product_id, "is_critical": is_critical}


def _update_products(updates: list[tuple[Product, Entry]]) -> list[Product]:
    """Return the products whose critical level has changed."""
    changed_products, products_with_new_level = [], []
    for product, entry in updates:
        if entry.values.get("critical_level", product.critical_level) != product.critical_level:
            products_with_new_level.append(product)
        if assign_values(product, entry.values, _UPDATED_FIELDS):
            refresh_critical_flag(product)
            changed_products.append(product)
    flush_in_bulk(changed_products, [*_UPDATED_FIELDS, "is_critical", "is_alert_sent"])
    return products_with_new_level
