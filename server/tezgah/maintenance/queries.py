from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.search import SearchSources, match_joined_search
from tezgah.extensions import db
from tezgah.machines.models import Machine
from tezgah.maintenance.models import (
    UNRESOLVED_STATUSES,
    MaintenanceKind,
    MaintenanceRecord,
    MaintenanceStatus,
)


def list_records(
    page: PageRequest,
    search: str | None = None,
    machine_id: UUID | None = None,
    kind: MaintenanceKind | None = None,
    statuses: Collection[MaintenanceStatus] = (),
) -> Page[MaintenanceRecord]:
    """List newest first; only closed records by closing time, only upcoming ones by due date."""
    search_sources: SearchSources = {
        MaintenanceRecord: MaintenanceRecord.id,
        Machine: MaintenanceRecord.machine_id,
    }
    statement = (
        select(MaintenanceRecord)
        .join(MaintenanceRecord.machine)
        .options(contains_eager(MaintenanceRecord.machine))
        .where(match_joined_search(search, search_sources))
    )
    if machine_id:
        statement = statement.where(MaintenanceRecord.machine_id == machine_id)
    if kind:
        statement = statement.where(MaintenanceRecord.kind == kind)
    if statuses:
        statement = statement.where(MaintenanceRecord.status.in_(statuses))
    if kind == MaintenanceKind.PLANNED and statuses and set(statuses) <= set(UNRESOLVED_STATUSES):
        return paginate(statement, page, (MaintenanceRecord.due_date, MaintenanceRecord.no))
    is_history = bool(statuses) and set(statuses).isdisjoint(UNRESOLVED_STATUSES)
    timestamp = MaintenanceRecord.resolved_at if is_history else MaintenanceRecord.created_at
    return paginate(statement, page, (timestamp, MaintenanceRecord.id), descending=True)


def list_unresolved_records(machine_ids: Collection[UUID]) -> Sequence[MaintenanceRecord]:
    """Faults oldest first, then planned maintenance by due date."""
    return db.session.scalars(
        select(MaintenanceRecord)
        .where(
            MaintenanceRecord.machine_id.in_(machine_ids),
            MaintenanceRecord.status.in_(UNRESOLVED_STATUSES),
        )
        .order_by(MaintenanceRecord.due_date.nulls_first(), MaintenanceRecord.created_at)
    ).all()
