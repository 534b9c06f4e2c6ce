from datetime import date as calendar_date
from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tezgah.core.clock import BUSINESS_TIME_ZONE
from tezgah.core.models import (
    TIMESTAMP,
    TURKISH_TEXT,
    CompanyRecord,
    company_foreign_key,
    company_key,
    many_to_one,
    search_column,
)
from tezgah.machines.models import Machine
from tezgah.personnel.models import Person


class ShiftTemplate(CompanyRecord):
    __tablename__ = "shift_templates"
    __table_args__ = (company_key(), UniqueConstraint("company_id", "search_text"))

    name: Mapped[str] = mapped_column(TURKISH_TEXT)
    start: Mapped[time]
    end: Mapped[time]
    active: Mapped[bool] = mapped_column(default=True)
    search_text: Mapped[str] = search_column("name")

    def compute_interval(self, day: calendar_date) -> tuple[datetime, datetime]:
        """Return the shift's start on day, and its end: the next day if end is before start."""
        end_day = day + timedelta(days=1) if self.end < self.start else day
        return (
            datetime.combine(day, self.start, BUSINESS_TIME_ZONE),
            datetime.combine(end_day, self.end, BUSINESS_TIME_ZONE),
        )


class ShiftAssignment(CompanyRecord):
    """A person's shift. It stores its own times, so editing the template keeps history."""

    __tablename__ = "shift_assignments"
    __table_args__ = (
        company_foreign_key("person_id", "persons"),
        company_foreign_key("template_id", "shift_templates"),
        company_foreign_key("machine_id", "machines"),
        Index(None, "company_id", "date"),
        Index(None, "person_id", "date"),
        Index(None, "machine_id", "date"),
        CheckConstraint("starts_at < ends_at", name="positive_duration"),
        # tstzrange is half-open, so one shift may start when another ends.
        ExcludeConstraint(
            ("person_id", "="),
            (text("tstzrange(starts_at, ends_at)"), "&&"),
            name="ex_shift_assignments_overlap",
        ),
    )

    person_id: Mapped[UUID]
    template_id: Mapped[UUID]
    machine_id: Mapped[UUID | None]
    date: Mapped[calendar_date]
    starts_at: Mapped[datetime] = mapped_column(TIMESTAMP)
    ends_at: Mapped[datetime] = mapped_column(TIMESTAMP)

    person: Mapped[Person] = many_to_one("ShiftAssignment.person_id", "Person")
    template: Mapped[ShiftTemplate] = many_to_one("ShiftAssignment.template_id", "ShiftTemplate")
    machine: Mapped[Machine | None] = many_to_one("ShiftAssignment.machine_id", "Machine")

    @property
    def minute_count(self) -> int:
        return (self.ends_at - self.starts_at) // timedelta(minutes=1)
