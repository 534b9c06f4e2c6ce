from decimal import Decimal
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from tezgah.core.context import (
    get_company_id,
    get_member,
    get_user_session,
    set_company_id,
    set_member,
)
from tezgah.core.events import Resource
from tezgah.core.identity import Company, Invite, InviteStatus, Member, User
from tezgah.core.records import add_record
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db
from tezgah.personnel.models import Person
from tezgah.warehouses.services import create_warehouse


def create_company(name: str, warehouse_name: str, member_name: str | None) -> Company:
    """Create a company with its first warehouse, and the caller as its admin."""
    user = get_user_session().user
    company = Company(name=name)
    db.session.add(company)
    db.session.flush()
    set_company_id(company.id)
    member = add_member(user, member_name, is_admin=True)
    set_member(member)
    create_warehouse(name=warehouse_name)
    return company


def lock_company() -> Company:
    """Lock the current company until commit. Member changes, recipe edits and imports take it."""
    return db.session.get_one(
        Company, get_company_id(), with_for_update={"key_share": True}, populate_existing=True
    )


def update_company(**values: Any) -> Company:
    company = lock_company()
    for name, value in values.items():
        setattr(company, name, value)
    mark_changed(Resource.COMPANY)
    return company


def resolve_vat_rate(vat_rate: Decimal | None) -> Decimal:
    """Return a document's vat_rate, or else the company's default."""
    return get_member().company.default_vat_rate if vat_rate is None else vat_rate


def add_member(user: User, name: str | None, **permissions: Any) -> Member:
    """Add user to the current company, with the Person that production entries name."""
    name = name or user.email.partition("@")[0]
    member = add_record(Member(user_id=user.id, email=user.email, name=name, **permissions))
    add_record(Person(name=name, member_id=member.id))
    return member


def get_profile(user: User) -> dict[str, Any]:
    members = db.session.scalars(
        select(Member)
        .where(Member.user_id == user.id, Member.active)
        .options(joinedload(Member.company))
        .order_by(Member.created_at)
        .execution_options(all_companies=True)
    ).all()
    invites = db.session.scalars(
        select(Invite)
        .where(Invite.email == user.email, Invite.status == InviteStatus.PENDING)
        .options(joinedload(Invite.company))
        .order_by(Invite.created_at)
        .execution_options(all_companies=True)
    ).all()
    return {"email": user.email, "members": members, "invites": invites}
