"""The app's lists as workbooks, with the filters and the order of the list."""

from collections.abc import Iterable, Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import select

from tezgah.accounts.services import list_accounts
from tezgah.core.clock import get_business_date
from tezgah.core.decimals import ZERO
from tezgah.exports.files import GeneratedFile
from tezgah.exports.labels import VALUE_LABELS
from tezgah.exports.workbook import CellType, SheetColumn, SheetData, iterate_pages, write_workbook
from tezgah.extensions import db
from tezgah.products.services import list_products
from tezgah.purchasing.queries import list_purchases
from tezgah.stock.queries import list_movements, list_stock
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


def export_list(name: str, columns: Sequence[SheetColumn], rows: Iterable[Any]) -> GeneratedFile:
    """Write a workbook of one sheet, in a file called name and today's date."""
    title = f"{name} {get_business_date():%d.%m.%Y}"
    return write_workbook(title, [SheetData(name, columns, rows)])


def export_products(**filters: Any) -> GeneratedFile:
    return export_list("Ürünler", PRODUCT_COLUMNS, iterate_pages(list_products, **filters))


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
    return export_list("Stok Durumu", columns, iterate_pages(list_stock, **filters))


def export_movements(**filters: Any) -> GeneratedFile:
    movements = iterate_pages(list_movements, **filters)
    return export_list("Stok Hareketleri", MOVEMENT_COLUMNS, movements)


def export_accounts(**filters: Any) -> GeneratedFile:
    return export_list("Cari Hesaplar", ACCOUNT_COLUMNS, iterate_pages(list_accounts, **filters))


def export_purchases(**filters: Any) -> GeneratedFile:
    return export_list("Satın Alma", PURCHASE_COLUMNS, iterate_pages(list_purchases, **filters))


def _build_warehouse_column(warehouse_id: UUID, name: str) -> SheetColumn:
    def get_qty(item: Any) -> Decimal:
        qtys = (row["qty"] for row in item.warehouses if row["warehouse_id"] == str(warehouse_id))
        return Decimal(next(qtys, ZERO))

    return SheetColumn(f"Depo: {name}", get_qty, CellType.QUANTITY, width=22)
