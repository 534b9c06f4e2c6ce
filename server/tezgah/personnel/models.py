from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from tezgah.core.models import (
    TURKISH_TEXT,
    CompanyRecord,
    company_foreign_key,
    company_key,
    search_column,
)


class Person(CompanyRecord):
    """A worker. Most have no login; each member has one Person, linked by member_id."""

    __tablename__ = "persons"
    __table_args__ = (
        company_key(),
        company_foreign_key("member_id", "members"),
        Index(None, "company_id", "name", "id"),
    )

    name: Mapped[str] = mapped_column(TURKISH_TEXT)
    role: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)
    member_id: Mapped[UUID | None] = mapped_column(unique=True)
    search_text: Mapped[str] = search_column("name", "role")
