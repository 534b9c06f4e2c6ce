"""Finds the record behind a QR value, a product or machine code, or a document number."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from tezgah.accounts.models import Payment
from tezgah.core.access import check_module
from tezgah.core.errors import NotFoundError
from tezgah.core.modules import Module
from tezgah.core.numbering import DocumentPrefix
from tezgah.core.records import get_record
from tezgah.core.references import RefType
from tezgah.deliveries.models import Delivery, DeliveryType
from tezgah.extensions import db
from tezgah.machines.models import Machine
from tezgah.maintenance.models import MaintenanceRecord
from tezgah.orders.models import CustomerOrder
from tezgah.production.models import OperationCard, WorkOrder
from tezgah.products.models import Product
from tezgah.purchasing.models import PurchaseOrder
from tezgah.sales.models import SalesReceipt
from tezgah.stock.models import StockDocument
from tezgah.subcontracting.models import SubcontractOrder

QR_VALUE_PATTERN = re.compile(r"tezgah:([a-z_]+):([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})")
DOCUMENT_NUMBER_PATTERN = re.compile(r"([A-Z]{2})[- ]?([0-9]{4})[- ]?([0-9]{1,9})")


@dataclass(frozen=True)
class RecordKind:
    """A table that scanning reaches, and the modules that may open its records."""

    ref_type: RefType
    model: Any
    modules: tuple[Module, ...]
    prefixes: tuple[DocumentPrefix, ...] = ()
    has_code: bool = False


@dataclass(frozen=True)
class ScanResult:
    ref_type: RefType
    ref_id: UUID
    product: Product | None


RECORD_KINDS = (
    RecordKind(
        RefType.PRODUCT, Product, (Module.PRODUCTS, Module.STOCK, Module.PRODUCTION), has_code=True
    ),
    RecordKind(RefType.MACHINE, Machine, (Module.MACHINES, Module.PRODUCTION), has_code=True),
    RecordKind(RefType.OPERATION_CARD, OperationCard, (Module.PRODUCTION,)),
    RecordKind(RefType.WORK_ORDER, WorkOrder, (Module.PRODUCTION,), (DocumentPrefix.WORK_ORDER,)),
    RecordKind(RefType.PURCHASE, PurchaseOrder, (Module.PURCHASING,), (DocumentPrefix.PURCHASE,)),
    RecordKind(RefType.ORDER, CustomerOrder, (Module.ORDERS,), (DocumentPrefix.ORDER,)),
    RecordKind(
        RefType.SUBCONTRACT,
        SubcontractOrder,
        (Module.SUBCONTRACTING,),
        (DocumentPrefix.SUBCONTRACT,),
    ),
    RecordKind(
        RefType.SALES_RECEIPT, SalesReceipt, (Module.SALES,), (DocumentPrefix.SALES_RECEIPT,)
    ),
    RecordKind(
        RefType.STOCK_DOCUMENT,
        StockDocument,
        (Module.STOCK,),
        (DocumentPrefix.TRANSFER, DocumentPrefix.ADJUSTMENT),
    ),
    RecordKind(
        RefType.PAYMENT,
        Payment,
        (Module.ACCOUNTS,),
        (DocumentPrefix.MONEY_IN, DocumentPrefix.MONEY_OUT),
    ),
    RecordKind(
        RefType.MAINTENANCE_RECORD,
        MaintenanceRecord,
        (Module.MACHINES, Module.PRODUCTION),
        (DocumentPrefix.MAINTENANCE,),
    ),
)


def resolve_code(
    value: str, preferred_types: Sequence[RefType] = (), is_lookup: bool = False
) -> ScanResult:
    """Return the record that value names, trying preferred_types first.

    With is_lookup, a product needs no module, as in the product picker.
    """
    record = _find_record(value, preferred_types) or _find_delivered_order(value)
    if record is None:
        raise NotFoundError("unknown_code", "value is no QR value, code or number of this company")
    kind, ref_id = record
    is_product = kind.ref_type == RefType.PRODUCT
    if not (is_product and is_lookup):
        check_module(*kind.modules)
    return ScanResult(kind.ref_type, ref_id, get_record(Product, ref_id) if is_product else None)


def _find_record(value: str, preferred_types: Sequence[RefType]) -> tuple[RecordKind, UUID] | None:
    for kind in sorted(RECORD_KINDS, key=lambda kind: kind.ref_type not in preferred_types):
        condition = _build_condition(kind, value)
        if condition is None:
            continue
        if ref_id := db.session.scalar(select(kind.model.id).where(condition)):
            return kind, ref_id
    return None


def _find_delivered_order(value: str) -> tuple[RecordKind, UUID] | None:
    """A delivery's number names its purchase or subcontract, whose screen lists the delivery."""
    statement = select(Delivery.parent_type, Delivery.parent_id)
    delivery = db.session.execute(statement.filter_by(no=_normalize_document_number(value))).first()
    if delivery is None:
        return None
    model = PurchaseOrder if delivery.parent_type == DeliveryType.PURCHASE else SubcontractOrder
    return next(kind for kind in RECORD_KINDS if kind.model is model), delivery.parent_id


def _build_condition(kind: RecordKind, value: str) -> ColumnElement[bool] | None:
    """Return the condition for a row of kind to be named by value, or None if none can be."""
    if qr_match := QR_VALUE_PATTERN.fullmatch(value):
        return kind.model.id == UUID(qr_match[2]) if qr_match[1] == kind.ref_type else None
    if kind.has_code:
        code_key: ColumnElement[str] = kind.model.code_key
        return code_key == func.fold_code(value)
    number = _normalize_document_number(value)
    return kind.model.no == number if number.startswith(kind.prefixes) else None


def _normalize_document_number(value: str) -> str:
    """Turn a typed number such as "ie 2027 31" into "IE-2027-0031"."""
    # A Turkish keyboard capitalises i as İ.
    if match := DOCUMENT_NUMBER_PATTERN.fullmatch(value.upper().replace("İ", "I")):
        return f"{match[1]}-{match[2]}-{int(match[3]):04d}"
    return value
