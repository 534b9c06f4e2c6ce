"""Notifications of faults and of due maintenance."""

from celery import shared_task
from sqlalchemy import ColumnElement, select

from tezgah.core.clock import get_business_date
from tezgah.core.context import set_company_id
from tezgah.core.modules import Module
from tezgah.core.recipients import Recipient
from tezgah.core.references import RefType
from tezgah.core.transaction import commit_transaction
from tezgah.extensions import db
from tezgah.machines.models import Machine
from tezgah.maintenance.models import MaintenanceRecord, MaintenanceStatus
from tezgah.notifications.services import NotificationContent, notify_members


def send_fault_alert(fault: MaintenanceRecord) -> None:
    notify_members(_is_recipient, _build_alert("Arıza", fault))


@shared_task
def send_due_alerts() -> None:
    """Notify once of each planned maintenance that is due, with one transaction per company."""
    company_ids = db.session.scalars(
        select(MaintenanceRecord.company_id)
        .where(*_match_unannounced())
        .distinct()
        .execution_options(all_companies=True)
    ).all()
    for company_id in company_ids:
        set_company_id(company_id)
        # A record that another transaction holds is left to that one, or to the next run.
        records = db.session.scalars(
            select(MaintenanceRecord)
            .where(*_match_unannounced())
            .with_for_update(of=MaintenanceRecord, skip_locked=True)
        ).all()
        for record in records:
            record.is_due_notified = True
        notify_members(_is_recipient, *(_build_alert("Bakım zamanı", item) for item in records))
        commit_transaction()


def _match_unannounced() -> list[ColumnElement[bool]]:
    return [
        MaintenanceRecord.status == MaintenanceStatus.OPEN,
        ~MaintenanceRecord.is_due_notified,
        MaintenanceRecord.due_date <= get_business_date(),
        MaintenanceRecord.machine_id.in_(select(Machine.id).where(Machine.active)),
    ]


def _is_recipient(member: Recipient) -> bool:
    return member.has_module(Module.MACHINES) or member.is_approver


def _build_alert(subject: str, record: MaintenanceRecord) -> NotificationContent:
    return NotificationContent(
        title=f"{subject}: {record.machine.name}",
        body=f"{record.machine.code} · {record.description or record.no}",
        ref_type=RefType.MAINTENANCE_RECORD,
        ref_id=record.id,
    )
