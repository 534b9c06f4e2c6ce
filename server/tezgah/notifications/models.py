from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tezgah.core.models import CompanyRecord, company_foreign_key, enum_type
from tezgah.core.references import RefType


class Notification(CompanyRecord):
    __tablename__ = "notifications"
    __table_args__ = (
        company_foreign_key("member_id", "members"),
        Index(None, "member_id", "created_at", "id"),
        Index("ix_notifications_unread", "member_id", postgresql_where=text("NOT read")),
    )

    member_id: Mapped[UUID]
    title: Mapped[str]
    body: Mapped[str]
    ref_type: Mapped[RefType] = mapped_column(enum_type(RefType))
    ref_id: Mapped[UUID]
    read: Mapped[bool] = mapped_column(default=False)
