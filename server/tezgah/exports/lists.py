"""The app's lists as workbooks, with the filters and the order of the list."""

from collections.abc import Iterable, Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, Uuid, select

from tezgah.accounts.services import ACCOUNT_SORT_KEYS, select_accounts
from tezgah.core.clock import get_business_date
from tezgah.core.decimals import ZERO
from tezgah.exports.files import GeneratedFile
from tezgah.exports.labels import VALUE_LABELS
from tezgah.exports.rows import AnySelect, check_row_count, stream_rows
from tezgah.exports.workbook import CellType, SheetColumn, SheetData, write_workbook
from tezgah.extensions import db
from tezgah.products.services import PRODUCT_SORT_KEYS, select_products
from tezgah.purchasing.queries import PURCHASE_SORT_KEYS, select_purchases
from tezgah.stock.queries import MOVEMENT_SORT_KEYS, STOCK_SORT_KEYS, select_movements, select_stock
from tezgah.warehouses.models import Warehouse

# The product import recognises these headers, so the file imports back as it is.
PRODUCT_COLUMNS = (
    SheetColumn("Stok Kodu", "code"),
    SheetColumn("Stok Adı", "name", width=40),
    SheetColumn("Birim", "unit", width=9, labels=VALUE_LABELS),
    SheetColumn("Tür", "type", labels=VALUE_LABELS),
    SheetColumn("Kategori", "category", width=20),
    SheetColumn("Kritik Seviye", "critical_level", CellType.QUANTITY),
    SheetColumn("Satış Fiyatı", "sales_price", CellType.MONEY),
    SheetColumn("Durum", "active", width=10, labels={True: "Aktif", False: "Pasif"}),
)
PRODUCT_QUANTITY_COLUMNS = (
    SheetColumn("Stok Kodu", "product_code"),
    SheetColumn("Stok Adı", "product_name", width=40),
    SheetColumn("Miktar", "qty", CellType.QUANTITY, width=14),
    SheetColumn("Birim", "unit", width=9, labels=VALUE_LABELS),
)
STOCK_COLUMNS = (
    *PRODUCT_QUANTITY_COLUMNS,
    SheetColumn("Fasonda", "at_subcontractor_qty", CellType.QUANTITY, width=12),
    SheetColumn("Kritik Seviye", "critical_level", CellType.QUANTITY),
    SheetColumn("Kritik", "is_critical", width=9, labels=VALUE_LABELS),
)
MOVEMENT_COLUMNS = (
    SheetColumn("Tarih", "created_at", CellType.TIMESTAMP, width=17),
    SheetColumn("Belge No", "ref_no"),
    SheetColumn(
        "Hareket",
        lambda movement: "Sayım düzeltmesi" if movement.is_count else movement.type,
        width=18,
        labels=VALUE_LABELS,
    ),
    *PRODUCT_QUANTITY_COLUMNS,
    SheetColumn("Depo", "warehouse_name", width=20),
    SheetColumn("Ters Kayıt", "is_reversal", width=12, labels=VALUE_LABELS),
    SheetColumn("Kullanıcı", "user_name", width=22),
)
ACCOUNT_COLUMNS = (
    SheetColumn("Cari Adı", "name", width=40),
    SheetColumn("Tür", "kind", labels=VALUE_LABELS),
    SheetColumn("Vergi No", "tax_no"),
    SheetColumn("Telefon", "phone", width=18),
    SheetColumn("Borç", "debit_total", CellType.MONEY),
    SheetColumn("Alacak", "credit_total", CellType.MONEY),
    SheetColumn("Bakiye", "balance", CellType.MONEY),
)
PURCHASE_COLUMNS = (
    SheetColumn("Sipariş No", "no"),
    SheetColumn("Tarih", "created_at", CellType.TIMESTAMP, width=17),
    SheetColumn("Tedarikçi", "account.name", width=40),
    SheetColumn("Depo", "warehouse.name", width=20),
    SheetColumn("Termin", "due_date", CellType.DATE, width=12),
    SheetColumn("Durum", "status", labels=VALUE_LABELS),
    SheetColumn("Tutar", "total", CellType.MONEY),
    SheetColumn("KDV %", "vat_rate", CellType.QUANTITY, width=10),
    SheetColumn("KDV Dahil", "total_with_vat", CellType.MONEY),
    SheetColumn("Teslim Alınan", "posted_amount", CellType.MONEY),
)


def export_products(**filters: Any) -> GeneratedFile:
    return _export_list("Ürünler", PRODUCT_COLUMNS, select_products(**filters), PRODUCT_SORT_KEYS)


def export_stock(**filters: Any) -> GeneratedFile:
    """Each warehouse, or only the filter's, gets a column of its balances."""
    statement = select(Warehouse).order_by(Warehouse.name)
    if warehouse_id := filters.get("warehouse_id"):
        statement = statement.where(Warehouse.id == warehouse_id)
    warehouse_columns = [
        _build_warehouse_column(warehouse.id, warehouse.name)
        for warehouse in db.session.scalars(statement)
    ]
    columns = [*STOCK_COLUMNS, *warehouse_columns]
    return _export_list("Stok Durumu", columns, select_stock(**filters), STOCK_SORT_KEYS)


def export_movements(**filters: Any) -> GeneratedFile:
    order = [key.desc() for key in MOVEMENT_SORT_KEYS]
    statement = select_movements(**filters)
    # Without the list's ids, which would take as long to parse as the rest takes to write.
    columns = [column for column in statement.selected_columns if not isinstance(column.type, Uuid)]
    statement = statement.with_only_columns(*columns)
    return _export_list("Stok Hareketleri", MOVEMENT_COLUMNS, statement, order)


def export_accounts(**filters: Any) -> GeneratedFile:
    statement = select_accounts(**filters)
    return _export_list("Cari Hesaplar", ACCOUNT_COLUMNS, statement, ACCOUNT_SORT_KEYS)


def export_purchases(**filters: Any) -> GeneratedFile:
    order = [key.desc() for key in PURCHASE_SORT_KEYS]
    return _export_list("Satın Alma", PURCHASE_COLUMNS, select_purchases(**filters), order)


def _export_list(
    name: str,
    columns: Sequence[SheetColumn],
    statement: AnySelect,
    order: Iterable[SQLColumnExpression[Any]],
) -> GeneratedFile:
    """Write a workbook of one sheet, in a file called name and today's date."""
    check_row_count([statement])
    sheet = SheetData(name, columns, stream_rows(statement.order_by(*order)))
    return write_workbook(f"{name} {get_business_date():%d.%m.%Y}", [sheet])


def _build_warehouse_column(warehouse_id: UUID, name: str) -> SheetColumn:
    def get_qty(item: Any) -> Decimal:
        qtys = (row["qty"] for row in item.warehouses if row["warehouse_id"] == str(warehouse_id))
        return Decimal(next(qtys, ZERO))

    return SheetColumn(f"Depo: {name}", get_qty, CellType.QUANTITY, width=22)
