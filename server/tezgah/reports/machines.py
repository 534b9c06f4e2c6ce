"""Downtime, faults and repair time. Time that two records of a machine share counts once."""

from datetime import date, timedelta
from typing import Any

from sqlalchemy import Date, DateTime, Integer, Select, Subquery, case, cast, func, select, true

from tezgah.core.clock import get_current_time, get_day_start, to_business_time
from tezgah.core.references import RefType
from tezgah.machines.models import Machine
from tezgah.maintenance.models import MaintenanceKind, MaintenanceRecord, MaintenanceStatus
from tezgah.reports.aggregation import Grouping, Report

ONE_DAY = timedelta(days=1)


def _select_outages(from_date: date, to_date: date) -> Subquery:
    """Return the records that kept a machine down in the range, in business time."""
    is_fault = MaintenanceRecord.kind == MaintenanceKind.FAULT
    start = case((is_fault, MaintenanceRecord.created_at), else_=MaintenanceRecord.started_at)
    end = func.coalesce(MaintenanceRecord.resolved_at, get_current_time())
    end_of_earlier_records = func.max(end).over(
        partition_by=MaintenanceRecord.machine_id,
        order_by=(start, MaintenanceRecord.id),
        rows=(None, -1),
    )
    return (
        select(
            MaintenanceRecord.id,
            MaintenanceRecord.machine_id,
            is_fault.label("is_fault"),
            MaintenanceRecord.resolved_at.is_not(None).label("is_resolved"),
            to_business_time(start).label("start"),
            to_business_time(func.greatest(start, end_of_earlier_records)).label("own_start"),
            to_business_time(end).label("end"),
        )
        .where(
            MaintenanceRecord.status != MaintenanceStatus.CANCELLED,
            start < get_day_start(to_date + ONE_DAY),
            MaintenanceRecord.resolved_at.is_(None)
            | (MaintenanceRecord.resolved_at >= get_day_start(from_date)),
        )
        .subquery()
    )


def _select_outage_days(from_date: date, to_date: date) -> Select[*tuple[Any, ...]]:
    """A fault and its repair time count on the day of the report."""
    outages = _select_outages(from_date, to_date)
    outage = outages.c
    first_day = cast(func.greatest(func.date(outage.start), from_date), DateTime)
    last_day = cast(func.least(func.date(outage.end), to_date), DateTime)
    days = func.generate_series(first_day, last_day, ONE_DAY).table_valued("start").render_derived()
    day_start = days.c.start
    downtime = func.least(outage.end, day_start + ONE_DAY) - func.greatest(
        outage.own_start, day_start
    )
    is_new_fault = outage.is_fault & (outage.start >= day_start)
    is_repair = is_new_fault & outage.is_resolved
    return select(
        func.date(day_start, type_=Date).label("day"),
        outage.id.label("ref_id"),
        outage.machine_id,
        func.greatest(_to_minutes(downtime), 0).label("downtime_minutes"),
        cast(is_new_fault, Integer).label("fault_count"),
        cast(is_repair, Integer).label("repair_count"),
        case((is_repair, _to_minutes(outage.end - outage.start))).label("repair_minutes"),
    ).join_from(outages, days, true())


def _to_minutes(interval: Any) -> Any:
    return func.extract("epoch", interval) / 60


def _select_records() -> Select[*tuple[Any, ...]]:
    title = func.coalesce(MaintenanceRecord.description, Machine.name)
    statement = select(MaintenanceRecord.id, MaintenanceRecord.no, title.label("title"))
    return statement.join(MaintenanceRecord.machine)


MACHINE_REPORT = Report(
    select_facts=_select_outage_days,
    measures=("downtime_minutes", "fault_count", "repair_count", "repair_minutes"),
    groupings={"day": Grouping("day"), "machine": Grouping("machine_id", Machine)},
    ref_type=RefType.MAINTENANCE_RECORD,
    select_records=_select_records,
)
