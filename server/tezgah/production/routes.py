from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tezgah.core.access import require_approver, require_module
from tezgah.core.modules import Module
from tezgah.core.pagination import Page
from tezgah.core.schemas import ReasonSchema
from tezgah.orders.models import OrderLine
from tezgah.production import (
    approvals,
    availability,
    cards,
    effects,
    entries,
    entry_list,
    order_links,
    schemas,
    work_orders,
)
from tezgah.production.models import OperationCard, ProductionEntry, WorkOrder

blueprint = Blueprint("production", __name__)


@blueprint.get("/work-orders")
@require_module(Module.PRODUCTION, Module.ORDERS)
@blueprint.arguments(schemas.WorkOrderQuerySchema(), location="query")
@blueprint.response(200, schemas.WorkOrderPageSchema)
def list_work_orders(query: dict[str, Any]) -> Page[Any]:
    return work_orders.list_work_orders(**query)


@blueprint.post("/work-orders")
@require_approver
@blueprint.arguments(schemas.WorkOrderInputSchema())
@blueprint.response(201, schemas.WorkOrderDetailSchema)
def create_work_order(values: dict[str, Any]) -> WorkOrder:
    return work_orders.create_work_order(**values)


@blueprint.get("/work-orders/availability")
@require_module(Module.PRODUCTION)
@blueprint.arguments(schemas.AvailabilityQuerySchema(), location="query")
@blueprint.response(200, schemas.AvailabilitySchema)
def get_availability(query: dict[str, Any]) -> availability.Availability:
    return availability.get_recipe_availability(**query)


@blueprint.get("/work-orders/order-lines")
@require_approver
@blueprint.arguments(schemas.LinkableLineQuerySchema(), location="query")
@blueprint.response(200, schemas.LinkableLinePageSchema)
def list_linkable_lines(query: dict[str, Any]) -> Page[OrderLine]:
    return order_links.list_linkable_lines(**query)


@blueprint.get("/work-orders/<uuid:work_order_id>")
@require_module(Module.PRODUCTION)
@blueprint.response(200, schemas.WorkOrderDetailSchema)
def get_work_order(work_order_id: UUID) -> WorkOrder:
    return work_orders.get_work_order(work_order_id)


@blueprint.patch("/work-orders/<uuid:work_order_id>")
@require_approver
@blueprint.arguments(schemas.WorkOrderInputSchema(partial=True))
@blueprint.response(200, schemas.WorkOrderDetailSchema)
def update_work_order(values: dict[str, Any], work_order_id: UUID) -> WorkOrder:
    return work_orders.update_work_order(work_order_id, **values)


@blueprint.post("/work-orders/<uuid:work_order_id>/close")
@require_approver
@blueprint.arguments(ReasonSchema())
@blueprint.response(200, schemas.WorkOrderDetailSchema)
def close_work_order(values: dict[str, Any], work_order_id: UUID) -> WorkOrder:
    return work_orders.close_work_order(work_order_id, **values)


@blueprint.post("/work-orders/<uuid:work_order_id>/cancel")
@require_approver
@blueprint.arguments(schemas.WorkOrderCancellationSchema())
@blueprint.response(200, schemas.WorkOrderDetailSchema)
def cancel_work_order(values: dict[str, Any], work_order_id: UUID) -> WorkOrder:
    return work_orders.cancel_work_order(work_order_id, **values)


@blueprint.get("/operation-cards")
@require_module(Module.PRODUCTION)
@blueprint.arguments(schemas.CardQuerySchema(), location="query")
@blueprint.response(200, schemas.CardPageSchema)
def list_cards(query: dict[str, Any]) -> Page[Any]:
    return cards.list_cards(**query)


@blueprint.get("/operation-cards/<uuid:card_id>")
@require_module(Module.PRODUCTION)
@blueprint.response(200, schemas.CardDetailSchema)
def get_card(card_id: UUID) -> OperationCard:
    return cards.get_card(card_id)


@blueprint.patch("/operation-cards/<uuid:card_id>")
@require_module(Module.PRODUCTION)
@blueprint.arguments(schemas.CardMachineSchema())
@blueprint.response(200, schemas.CardDetailSchema)
def assign_machine(values: dict[str, Any], card_id: UUID) -> OperationCard:
    return cards.assign_machine(card_id, **values)


@blueprint.post("/operation-cards/<uuid:card_id>/start")
@require_module(Module.PRODUCTION)
@blueprint.response(200, schemas.CardDetailSchema)
def start_card(card_id: UUID) -> OperationCard:
    return cards.start_card(card_id)


@blueprint.post("/operation-cards/<uuid:card_id>/pause")
@require_module(Module.PRODUCTION)
@blueprint.response(200, schemas.CardDetailSchema)
def pause_card(card_id: UUID) -> OperationCard:
    return cards.pause_card(card_id)


@blueprint.get("/production-entries")
@require_module(Module.PRODUCTION)
@blueprint.arguments(schemas.EntryQuerySchema(), location="query")
@blueprint.response(200, schemas.ProductionEntryPageSchema)
def list_entries(query: dict[str, Any]) -> Page[Any]:
    return entry_list.list_entries(**query)


@blueprint.post("/production-entries")
@require_module(Module.PRODUCTION)
@blueprint.arguments(schemas.EntryInputSchema())
@blueprint.response(201, schemas.ProductionEntryDetailSchema)
def submit_entry(values: dict[str, Any]) -> ProductionEntry:
    return entries.submit_entry(**values)


@blueprint.get("/production-entries/pending-count")
@require_module(Module.PRODUCTION)
@blueprint.response(200, schemas.PendingCountSchema)
def count_pending_entries() -> dict[str, int]:
    return {"count": entries.count_pending_entries()}


@blueprint.get("/production-entries/approval-preview")
@require_approver
@blueprint.arguments(schemas.EntrySelectionSchema(), location="query")
@blueprint.response(200, schemas.ApprovalSchema)
def preview_approvals(query: dict[str, Any]) -> dict[str, Any]:
    return {"effects": approvals.preview_approvals(**query)}


@blueprint.post("/production-entries/approve")
@require_approver
@blueprint.arguments(schemas.EntrySelectionSchema())
@blueprint.response(200, schemas.ApprovalSchema)
def approve_entries(values: dict[str, Any]) -> dict[str, Any]:
    return {"effects": effects.list_posted_effects(approvals.approve_entries(**values))}


@blueprint.get("/production-entries/<uuid:entry_id>")
@require_module(Module.PRODUCTION)
@blueprint.response(200, schemas.ProductionEntryDetailSchema)
def get_entry(entry_id: UUID) -> ProductionEntry:
    return entries.get_entry(entry_id)


@blueprint.post("/production-entries/<uuid:entry_id>/approve")
@require_approver
@blueprint.response(200, schemas.ProductionEntryDetailSchema)
def approve_entry(entry_id: UUID) -> ProductionEntry:
    return approvals.approve_entries([entry_id])[0]


@blueprint.post("/production-entries/<uuid:entry_id>/reject")
@require_approver
@blueprint.arguments(ReasonSchema())
@blueprint.response(200, schemas.ProductionEntryDetailSchema)
def reject_entry(values: dict[str, Any], entry_id: UUID) -> ProductionEntry:
    return entries.reject_entry(entry_id, **values)


@blueprint.post("/production-entries/<uuid:entry_id>/withdraw")
@require_module(Module.PRODUCTION)
@blueprint.response(200, schemas.ProductionEntryDetailSchema)
def withdraw_entry(entry_id: UUID) -> ProductionEntry:
    return entries.withdraw_entry(entry_id)


@blueprint.post("/production-entries/<uuid:entry_id>/reverse")
@require_approver
@blueprint.arguments(ReasonSchema())
@blueprint.response(200, schemas.ProductionEntryDetailSchema)
def reverse_entry(values: dict[str, Any], entry_id: UUID) -> ProductionEntry:
    return approvals.reverse_entry(entry_id, **values)
