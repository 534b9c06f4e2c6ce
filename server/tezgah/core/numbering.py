"""Gapless document numbers per company, prefix and business year."""

from enum import StrEnum

from sqlalchemy import PrimaryKeyConstraint
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from tezgah.core.bulk import get_table
from tezgah.core.clock import get_business_date
from tezgah.core.models import CompanyScoped, enum_type
from tezgah.extensions import Base, db


class DocumentPrefix(StrEnum):
    ORDER = "SP"
    WORK_ORDER = "IE"
    PURCHASE = "SA"
    DELIVERY = "MK"
    SUBCONTRACT = "FS"
    SALES_RECEIPT = "SF"
    TRANSFER = "TR"
    ADJUSTMENT = "SY"
    MONEY_IN = "TH"
    MONEY_OUT = "OD"
    MAINTENANCE = "BK"


class DocumentCounter(CompanyScoped, Base):
    __tablename__ = "document_counters"
    __table_args__ = (PrimaryKeyConstraint("company_id", "prefix", "year"),)

    prefix: Mapped[DocumentPrefix] = mapped_column(enum_type(DocumentPrefix))
    year: Mapped[int]
    last_number: Mapped[int]


_INCREMENT_COUNTER = (
    insert(get_table(DocumentCounter))
    .values(last_number=1)
    .on_conflict_do_update(
        constraint="pk_document_counters", set_={"last_number": DocumentCounter.last_number + 1}
    )
    .returning(get_table(DocumentCounter).c.last_number)
)


def allocate_document_number(prefix: DocumentPrefix) -> str:
    """Return the next number. The counter stays locked until commit, and a rollback frees it."""
    year = get_business_date().year
    number = db.session.scalar(_INCREMENT_COUNTER, {"prefix": prefix, "year": year})
    return f"{prefix}-{year}-{number:04d}"
