from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tezgah.core.identity import Member
from tezgah.core.models import (
    TIMESTAMP,
    CompanyRecord,
    company_foreign_key,
    enum_type,
    many_to_one,
    search_column,
)
from tezgah.core.search import search_index
from tezgah.machines.models import Machine


class MaintenanceKind(StrEnum):
    PLANNED = "planned"
    FAULT = "fault"


class MaintenanceStatus(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "in_progress"
    RESOLVED = "resolved"
    CANCELLED = "cancelled"  # Planned maintenance only.


UNRESOLVED_STATUSES = (MaintenanceStatus.OPEN, MaintenanceStatus.IN_PROGRESS)


class MaintenanceRecord(CompanyRecord):
    """A fault or a planned maintenance. Every change happens under its machine's lock.

    The machine is down until resolved_at: from created_at for a fault, else from started_at.
    """

    __tablename__ = "maintenance_records"
    __table_args__ = (
        company_foreign_key("machine_id", "machines"),
        company_foreign_key("member_id", "members"),
        company_foreign_key("resolved_by_id", "members"),
        UniqueConstraint("company_id", "no"),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "company_id", "kind", "created_at", "id"),
        Index(None, "company_id", "status", "machine_id"),
        Index(None, "company_id", "kind", "resolved_at", "id"),
        Index(None, "machine_id", "created_at", "id"),
        Index(None, "machine_id", "resolved_at", "id"),
        search_index(),
        Index(
            "ix_maintenance_records_due",
            "due_date",
            postgresql_where=text("status = 'open' AND NOT is_due_notified"),
        ),
    )

    no: Mapped[str]
    machine_id: Mapped[UUID]
    kind: Mapped[MaintenanceKind] = mapped_column(enum_type(MaintenanceKind))
    status: Mapped[MaintenanceStatus] = mapped_column(
        enum_type(MaintenanceStatus), default=MaintenanceStatus.OPEN
    )
    description: Mapped[str | None]
    photo_keys: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # Every planned record has a due_date, and no fault has one.
    due_date: Mapped[date | None]
    repeat_days: Mapped[int | None]
    is_due_notified: Mapped[bool] = mapped_column(default=False)
    member_id: Mapped[UUID]
    started_at: Mapped[datetime | None] = mapped_column(TIMESTAMP)
    resolved_at: Mapped[datetime | None] = mapped_column(TIMESTAMP)
    resolved_by_id: Mapped[UUID | None]
    # What was done, or why the record was cancelled.
    resolution: Mapped[str | None]
    search_text: Mapped[str] = search_column("no", "description", "resolution")

    machine: Mapped[Machine] = many_to_one("MaintenanceRecord.machine_id", "Machine")
    member: Mapped[Member] = many_to_one("MaintenanceRecord.member_id", "Member")
    resolved_by: Mapped[Member | None] = many_to_one("MaintenanceRecord.resolved_by_id", "Member")
