"""The printed work order, with a QR code for each operation card."""

from typing import Any
from uuid import UUID

from reportlab.lib.units import mm

from tezgah.core.decimals import round_quantity
from tezgah.documents import blocks, styles
from tezgah.documents.blocks import TableColumn
from tezgah.documents.page import render_document
from tezgah.documents.styles import build_text, format_date
from tezgah.exports.files import GeneratedFile
from tezgah.exports.labels import VALUE_LABELS
from tezgah.production.models import OperationCard, WorkOrder, WorkOrderComponent
from tezgah.production.work_orders import get_work_order
from tezgah.products.units import format_unit_quantity

# The last three are filled in by hand.
_CARD_COLUMNS = (
    TableColumn("Okutun", blocks.QR_SIZE + 10),
    TableColumn("Operasyon"),
    TableColumn("Hedef", 30 * mm, is_numeric=True),
    TableColumn("Sağlam", 18 * mm),
    TableColumn("Fire", 16 * mm),
    TableColumn("Operatör", 26 * mm),
)
_COMPONENT_COLUMNS = (
    TableColumn("Bileşen"),
    TableColumn("Operasyon", 42 * mm),
    TableColumn("Birim başına", 32 * mm, is_numeric=True),
    TableColumn("Gereken", 38 * mm, is_numeric=True),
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
    story = [
        blocks.build_facts(facts, order.qr_value),
        *blocks.build_note("Not", order.note),
        *blocks.build_heading("Operasyon kartları"),
        blocks.build_table(_CARD_COLUMNS, card_rows, has_grid=True),
    ]
    if order.components:
        rows = [_build_component_row(order, component) for component in order.components]
        story += [*blocks.build_heading("Malzemeler"), blocks.build_table(_COMPONENT_COLUMNS, rows)]
    return render_document("İş Emri", order.no, story)


def _build_card_row(order: WorkOrder, card: OperationCard) -> list[Any]:
    machine = f"{card.machine.code} · {card.machine.name}" if card.machine else None
    return [
        blocks.build_qr_code(card.qr_value),
        [build_text(f"{card.seq}. {card.name}", styles.VALUE), build_text(machine, styles.CAPTION)],
        format_unit_quantity(card.target_qty, order.product.unit),
        *[None] * 3,
    ]


def _build_component_row(order: WorkOrder, component: WorkOrderComponent) -> list[Any]:
    product = component.product
    return [
        blocks.build_named_cell(product.name, product.code),
        order.cards[component.step_seq - 1].name,
        format_unit_quantity(component.qty_per_unit, product.unit),
        format_unit_quantity(round_quantity(component.qty_per_unit * order.qty), product.unit),
    ]
