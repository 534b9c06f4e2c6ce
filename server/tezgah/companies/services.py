from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from tezgah.core.context import get_user_session, set_company_id, set_member
from tezgah.core.identity import Company, Member, User
from tezgah.core.records import add_record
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
    member = add_member(user, member_name or user.email.partition("@")[0], is_admin=True)
    set_member(member)
    create_warehouse(name=warehouse_name)
    return company


def add_member(user: User, name: str, **permissions: Any) -> Member:
    """Add user to the current company, with the Person that production entries name."""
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
    return {"email": user.email, "members": members}
