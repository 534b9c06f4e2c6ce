from enum import StrEnum

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tezgah.core.models import (
    TURKISH_TEXT,
    CompanyRecord,
    code_key_column,
    company_key,
    search_column,
)
from tezgah.core.references import RefType, build_qr_value


class MachineStatus(StrEnum):
    """Never stored: tezgah.maintenance.machine_states derives it."""

    RUNNING = "running"
    IDLE = "idle"
    MAINTENANCE = "maintenance"
    FAULT = "fault"


class Machine(CompanyRecord):
    __tablename__ = "machines"
    __table_args__ = (company_key(), UniqueConstraint("company_id", "code_key"))

    code: Mapped[str] = mapped_column(TURKISH_TEXT)
    name: Mapped[str] = mapped_column(TURKISH_TEXT)
    model: Mapped[str | None]
    location: Mapped[str | None] = mapped_column(TURKISH_TEXT)
    active: Mapped[bool] = mapped_column(default=True)
    # Derived from the maintenance records, under the row's lock. A card cannot start while set.
    has_open_fault: Mapped[bool] = mapped_column(default=False)
    code_key: Mapped[str] = code_key_column()
    search_text: Mapped[str] = search_column("code", "name", "model", "location")

    @property
    def qr_value(self) -> str:
        return build_qr_value(RefType.MACHINE, self.id)
