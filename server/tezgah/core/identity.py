"""Who is calling: users, their sessions, companies, memberships and invites."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import TYPE_CHECKING, Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tezgah.core.decimals import ZERO
from tezgah.core.models import (
    PERCENTAGE,
    TIMESTAMP,
    TURKISH_TEXT,
    CompanyRecord,
    Record,
    company_key,
    enum_type,
)
from tezgah.core.modules import Module


class User(Record):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)


class UserSession(Record):
    """A signed-in device. Its id is the token's subject; deleting the row revokes the token."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(TIMESTAMP)

    user: Mapped[User] = relationship()


class Company(Record):
    __tablename__ = "companies"

    name: Mapped[str] = mapped_column(TURKISH_TEXT)
    allow_negative_stock: Mapped[bool] = mapped_column(default=False)
    default_vat_rate: Mapped[Decimal] = mapped_column(PERCENTAGE, default=ZERO)
    is_setup_dismissed: Mapped[bool] = mapped_column(default=False)
    closed_at: Mapped[datetime | None] = mapped_column(TIMESTAMP)


class PermissionChecks:
    """Shared by Member and the lighter Recipient, which define the attributes."""

    if TYPE_CHECKING:
        modules: Any
        is_admin: Any
        can_approve: Any

    def has_module(self, *modules: Module) -> bool:
        """Whether the member holds at least one of modules."""
        return self.is_admin or any(module in self.modules for module in modules)

    @property
    def is_approver(self) -> bool:
        return self.is_admin or (self.can_approve and self.has_module(Module.PRODUCTION))


class Member(PermissionChecks, CompanyRecord):
    """A user's membership of a company. History refers to it, so it outlives the user."""

    __tablename__ = "members"
    __table_args__ = (company_key(), UniqueConstraint("user_id", "company_id"))

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str] = mapped_column(TURKISH_TEXT)
    email: Mapped[str | None]
    modules: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    is_admin: Mapped[bool] = mapped_column(default=False)
    can_approve: Mapped[bool] = mapped_column(default=False)
    active: Mapped[bool] = mapped_column(default=True)

    company: Mapped[Company] = relationship()


class InviteStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REVOKED = "revoked"


class Invite(CompanyRecord):
    """The permissions that the owner of an e-mail address receives on joining."""

    __tablename__ = "invites"
    __table_args__ = (
        Index(
            "uq_invites_pending",
            "company_id",
            "email",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        Index(None, "company_id", "created_at", "id"),
    )

    email: Mapped[str] = mapped_column(index=True)
    modules: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    is_admin: Mapped[bool] = mapped_column(default=False)
    can_approve: Mapped[bool] = mapped_column(default=False)
    status: Mapped[InviteStatus] = mapped_column(
        enum_type(InviteStatus), default=InviteStatus.PENDING
    )

    company: Mapped[Company] = relationship()
