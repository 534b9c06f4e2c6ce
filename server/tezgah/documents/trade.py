"""The documents that go to a supplier, a subcontractor or a customer."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from tezgah.accounts.models import Account
from tezgah.core.decimals import format_quantity
from tezgah.core.records import get_record
from tezgah.deliveries.models import DeliveryType
from tezgah.documents import blocks
from tezgah.documents.blocks import Fact, TableColumn
from tezgah.documents.formats import format_date, format_lira
from tezgah.documents.rendering import DISCLAIMER, render_document
from tezgah.exports.files import GeneratedFile
from tezgah.exports.labels import VALUE_LABELS
from tezgah.products.models import Product
from tezgah.products.units import format_unit_quantity
from tezgah.purchasing.models import PurchaseLine, PurchaseOrder
from tezgah.sales.models import SalesReceipt, SalesReceiptLine
from tezgah.subcontracting.models import SubcontractOrder

_LINE_COLUMNS = (
    TableColumn("#", 10),
    TableColumn("Ürün"),
    TableColumn("Miktar", 34, is_numeric=True),
    TableColumn("Birim fiyat", 30, is_numeric=True),
    TableColumn("Tutar", 36, is_numeric=True),
)
_GOODS_COLUMNS = (TableColumn("Ürün"), TableColumn("Miktar", 45, is_numeric=True))


def render_purchase(purchase_id: UUID) -> GeneratedFile:
    order = get_record(PurchaseOrder, purchase_id)
    facts = [
        ("Tedarikçi", order.account.name),
        ("Tarih", format_date(order.created_at)),
        ("Termin", format_date(order.due_date)),
        ("Teslim deposu", order.warehouse.name),
        ("Durum", VALUE_LABELS[order.status]),
    ]
    content: list[blocks.Block] = [
        blocks.Facts(facts, order.qr_value),
        *_build_priced_lines(order.lines, order.total, order.vat_rate, order.total_with_vat),
        blocks.Note("Not", order.note),
        blocks.Signatures("Siparişi veren", "Tedarikçi onayı"),
    ]
    return render_document("Satın Alma Siparişi", order.no, content, footnote=DISCLAIMER)


def render_subcontract(subcontract_id: UUID) -> GeneratedFile:
    order = get_record(SubcontractOrder, subcontract_id)
    dispatches = [
        delivery
        for delivery in order.deliveries
        if delivery.parent_type == DeliveryType.SUBCONTRACT_OUT and not delivery.is_reversed
    ]
    facts = [
        ("Fasoncu", order.account.name),
        ("Sevk tarihi", format_date(dispatches[-1].created_at) if dispatches else None),
        ("Termin", format_date(order.due_date)),
        ("Durum", VALUE_LABELS[order.status]),
        ("Çıkış deposu", order.warehouse.name),
        ("Dönüş deposu", order.return_warehouse.name),
        ("Birim işçilik", format_lira(order.unit_fee) if order.unit_fee else None),
    ]
    content: list[blocks.Block] = [
        blocks.Facts(facts),
        *_build_goods("Gönderilen mal", order.sent_product, order.sent_qty),
        *_build_goods("Beklenen dönüş", order.return_product, order.expected_qty),
        blocks.Note("Not", order.note),
        blocks.Signatures("Teslim eden", "Teslim alan"),
    ]
    return render_document("Fason Sevk Fişi", order.no, content, footnote=DISCLAIMER)


def render_sales_receipt(receipt_id: UUID) -> GeneratedFile:
    receipt = get_record(SalesReceipt, receipt_id)
    facts = [
        *list_account_facts("Müşteri", receipt.account),
        ("Tarih", format_date(receipt.date)),
        ("Depo", receipt.warehouse.name),
        ("Sipariş", receipt.order.no if receipt.order else None),
        ("Asıl fiş", receipt.original.no if receipt.original else None),
        ("Durum", VALUE_LABELS[receipt.status]),
    ]
    content: list[blocks.Block] = [
        blocks.Facts(facts),
        *_build_priced_lines(receipt.lines, receipt.total, receipt.vat_rate, receipt.grand_total),
        blocks.Note("Neden", receipt.reason),
        blocks.Signatures("Teslim eden", "Teslim alan"),
    ]
    title = "Satış İade Fişi" if receipt.original else "Satış Fişi"
    return render_document(title, receipt.no or "Taslak", content, footnote=DISCLAIMER)


def list_account_facts(label: str, account: Account) -> list[Fact]:
    return [(label, account.name), ("Vergi no", account.tax_no), ("Telefon", account.phone)]


def _build_priced_lines(
    lines: Sequence[PurchaseLine | SalesReceiptLine],
    total: Decimal,
    vat_rate: Decimal,
    total_with_vat: Decimal,
) -> list[blocks.Block]:
    rows: list[list[blocks.Cell]] = [
        [
            str(number),
            blocks.build_named_cell(line.product.name, line.product.code),
            format_unit_quantity(line.qty, line.product.unit),
            format_lira(line.unit_price),
            format_lira(line.amount),
        ]
        for number, line in enumerate(lines, 1)
    ]
    vat_totals = [
        ("Ara toplam", format_lira(total)),
        (f"KDV %{format_quantity(vat_rate)}", format_lira(total_with_vat - total)),
    ]
    totals = [*(vat_totals if vat_rate else []), ("Toplam", format_lira(total_with_vat))]
    return [blocks.Table(_LINE_COLUMNS, rows), blocks.Totals(totals)]


def _build_goods(title: str, product: Product, qty: Decimal) -> list[blocks.Block]:
    row: list[blocks.Cell] = [
        blocks.build_named_cell(product.name, product.code),
        format_unit_quantity(qty, product.unit),
    ]
    return [blocks.Heading(title), blocks.Table(_GOODS_COLUMNS, [row])]
