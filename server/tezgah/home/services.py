"""Everything that Home shows. Each query reads only open records, through an index."""

from typing import Any

from sqlalchemy import exists, func, select

from tezgah.core.context import get_member
from tezgah.core.identity import Invite, InviteStatus, Member
from tezgah.core.modules import Module
from tezgah.extensions import db
from tezgah.home.agenda import get_agenda
from tezgah.home.due_documents import list_due_groups
from tezgah.maintenance.models import UNRESOLVED_STATUSES, MaintenanceKind, MaintenanceRecord
from tezgah.notifications.inbox import count_unread
from tezgah.production.entries import count_pending_entries
from tezgah.products.models import Product, RecipeLine
from tezgah.stock.models import StockBalance
from tezgah.stock.queries import count_critical_products


def get_home() -> dict[str, Any]:
    member = get_member()
    return {
        "counts": _get_counts(member),
        "unread_count": count_unread(),
        "due_groups": list_due_groups(member),
        "setup_steps": _get_setup_steps(member),
        **get_agenda(member),
    }


def _get_counts(member: Member) -> dict[str, int]:
    counts = {}
    if member.has_module(Module.STOCK):
        counts["critical_stock"] = count_critical_products()
    if member.is_approver:
        counts["pending_approvals"] = count_pending_entries()
    if member.has_module(Module.MACHINES, Module.PRODUCTION):
        counts["open_faults"] = _count_open_faults()
    return counts


def _count_open_faults() -> int:
    statement = select(func.count(MaintenanceRecord.id)).where(
        MaintenanceRecord.kind == MaintenanceKind.FAULT,
        MaintenanceRecord.status.in_(UNRESOLVED_STATUSES),
    )
    return db.session.scalars(statement).one()


def _get_setup_steps(member: Member) -> dict[str, bool] | None:
    """Return whether each first-run step is done, or None when there is no checklist to show."""
    if not member.is_admin or member.company.is_setup_dismissed:
        return None
    company_id = member.company_id
    has_other_member = exists().where(Member.company_id == company_id, Member.id != member.id)
    has_invite = exists().where(
        Invite.company_id == company_id, Invite.status == InviteStatus.PENDING
    )
    conditions = {
        "products": exists().where(Product.company_id == company_id),
        "stock": exists().where(StockBalance.company_id == company_id),
        "recipe": exists().where(RecipeLine.company_id == company_id),
        "team": has_other_member | has_invite,
    }
    results = db.session.execute(select(*conditions.values())).one()
    return None if all(results) else dict(zip(conditions, results, strict=True))
