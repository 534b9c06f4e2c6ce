"""The printed work order, with a QR code for each operation card."""

from uuid import UUID

from tezgah.core.decimals import round_quantity
from tezgah.documents import blocks
from tezgah.documents.blocks import TableColumn, Text, TextStyle
from tezgah.documents.formats import format_date
from tezgah.documents.rendering import render_document
from tezgah.exports.files import GeneratedFile
from tezgah.exports.labels import VALUE_LABELS
from tezgah.production.models import OperationCard, WorkOrder, WorkOrderComponent
from tezgah.production.work_orders import get_work_order
from tezgah.products.units import format_unit_quantity

# The last three are filled in by hand.
_CARD_COLUMNS = (
    TableColumn("Okutun", blocks.QR_SIZE_MM + 3.5),
    TableColumn("Operasyon"),
    TableColumn("Hedef", 30, is_numeric=True),
    TableColumn("Sağlam", 18),
    TableColumn("Fire", 16),
    TableColumn("Operatör", 26),
)
_COMPONENT_COLUMNS = (
    TableColumn("Bileşen"),
    TableColumn("Operasyon", 42),
    TableColumn("Birim başına", 32, is_numeric=True),
    TableColumn("Gereken", 38, is_numeric=True),
)


def render_work_order(work_order_id: UUID) -> GeneratedFile:
    order = get_work_order(work_order_id)
    facts = [
        (f"Ürün · {order.product.code}", order.product.name),
        ("Miktar", format_unit_quantity(order.qty, order.product.unit)),
        ("Tarih", format_date(order.created_at)),
        ("Termin", format_date(order.due_date)),
        ("Malzeme deposu", order.warehouse.name),
        ("Ürün deposu", order.output_warehouse.name),
        ("Sipariş", order.order_no),
        ("Durum", None if order.is_open else VALUE_LABELS[order.status]),
    ]
    card_rows = [_build_card_row(order, card) for card in order.cards]
    content: list[blocks.Block] = [
        blocks.Facts(facts, order.qr_value),
        blocks.Note("Not", order.note),
        blocks.Heading("Operasyon kartları"),
        blocks.Table(_CARD_COLUMNS, card_rows, has_grid=True),
    ]
    if order.components:
        rows = [_build_component_row(order, component) for component in order.components]
        content += [blocks.Heading("Malzemeler"), blocks.Table(_COMPONENT_COLUMNS, rows)]
    return render_document("İş Emri", order.no, content)


def _build_card_row(order: WorkOrder, card: OperationCard) -> list[blocks.Cell]:
    machine = f"{card.machine.code} · {card.machine.name}" if card.machine else None
    return [
        blocks.QrCode(card.qr_value),
        [Text(f"{card.seq}. {card.name}", TextStyle.VALUE), Text(machine, TextStyle.CAPTION)],
        format_unit_quantity(card.target_qty, order.product.unit),
        *[None] * 3,
    ]


def _build_component_row(order: WorkOrder, component: WorkOrderComponent) -> list[blocks.Cell]:
    product = component.product
    return [
        blocks.build_named_cell(product.name, product.code),
        order.cards[component.step_seq - 1].name,
        format_unit_quantity(component.qty_per_unit, product.unit),
        format_unit_quantity(round_quantity(component.qty_per_unit * order.qty), product.unit),
    ]
