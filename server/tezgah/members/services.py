from collections.abc import Collection
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import func, select, update

from tezgah.companies.services import lock_company
from tezgah.core.context import get_member
from tezgah.core.errors import ConflictError
from tezgah.core.events import Resource, publish_profile_change
from tezgah.core.identity import Company, Member
from tezgah.core.modules import Module
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.records import get_record, update_record
from tezgah.core.search import match_search
from tezgah.core.transaction import mark_changed, run_after_commit
from tezgah.extensions import db
from tezgah.members.stored_responses import replace_in_stored_responses
from tezgah.personnel.models import Person


def list_members(
    page: PageRequest, search: str | None = None, active: bool | None = None
) -> Page[Member]:
    statement = select(Member).where(
        Member.user_id.is_not(None),
        match_search(search, func.fold_search(Member.name), func.fold_search(Member.email)),
    )
    if active is not None:
        statement = statement.where(Member.active == active)
    return paginate(statement, page, [Member.name, Member.id])


def update_member(
    member_id: UUID,
    granted_modules: Collection[Module] = (),
    revoked_modules: Collection[Module] = (),
    **values: Any,
) -> Member:
    company = lock_company()
    member = get_record(Member, member_id)
    if member.user_id is None:
        raise ConflictError("member_deleted", f"the user of member {member_id} was deleted")
    if granted_modules or revoked_modules:
        modules = {*values.get("modules", member.modules), *granted_modules}
        values["modules"] = modules.difference(revoked_modules)
    update_record(member, normalize_permissions(values, member.modules))
    check_has_admin(company)
    mark_changed(Resource.MEMBERS)
    run_after_commit(partial(publish_profile_change, member.user_id))
    return member


def rename_current_member(name: str) -> Member:
    member = get_member()
    # A later deletion searches only for the current name.
    replace_in_stored_responses([member.company_id], member.name, name)
    update_record(member, {"name": name})
    db.session.execute(update(Person).where(Person.member_id == member.id).values(name=name))
    mark_changed(Resource.MEMBERS, Resource.PERSONNEL)
    return member


def normalize_permissions(
    values: dict[str, Any], previous_modules: Collection[str] = ()
) -> dict[str, Any]:
    """Sort and deduplicate modules. can_approve defaults to true when production is granted."""
    if "modules" not in values:
        return values
    modules = [module.value for module in Module if module in values["modules"]]
    if Module.PRODUCTION not in modules:
        return values | {"modules": modules, "can_approve": False}
    defaults = {} if Module.PRODUCTION in previous_modules else {"can_approve": True}
    return defaults | values | {"modules": modules}


def is_last_admin(member: Member) -> bool:
    return _list_admin_ids(member.company_id) == [member.id]


def check_has_admin(company: Company) -> None:
    """Refuse a change that left the locked company without an active admin."""
    if not _list_admin_ids(company.id):
        raise ConflictError(
            "last_admin",
            f"company {company.id} would have no active admin",
            companyName=company.name,
        )


def _list_admin_ids(company_id: UUID) -> list[UUID]:
    is_active_admin = (Member.company_id == company_id) & Member.active & Member.is_admin
    return list(db.session.scalars(select(Member.id).where(is_active_admin)))
