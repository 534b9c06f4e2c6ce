from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID


class RefType(StrEnum):
    """A kind of record that a movement, ledger entry, notification or QR code points to."""

    PRODUCT = "product"
    STOCK_DOCUMENT = "stock_document"
    PURCHASE = "purchase"
    SUBCONTRACT = "subcontract"
    WORK_ORDER = "work_order"
    OPERATION_CARD = "operation_card"
    PRODUCTION_ENTRY = "production_entry"
    ORDER = "order"
    SALES_RECEIPT = "sales_receipt"
    ACCOUNT = "account"
    PAYMENT = "payment"
    MACHINE = "machine"
    MAINTENANCE_RECORD = "maintenance_record"


@dataclass(frozen=True)
class DocumentReference:
    """The document behind a posting: the record that a tap opens, and the number shown."""

    type: RefType
    id: UUID
    no: str | None


def build_qr_value(ref_type: RefType, ref_id: UUID) -> str:
    return f"tezgah:{ref_type}:{ref_id}"
