from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tezgah.core.access import check_module, require_module
from tezgah.core.modules import Module
from tezgah.core.pagination import Page
from tezgah.core.records import get_record
from tezgah.core.schemas import ReasonSchema
from tezgah.maintenance import machine_routes, queries, records
from tezgah.maintenance.models import MaintenanceKind, MaintenanceRecord
from tezgah.maintenance.schemas import (
    MaintenanceEditSchema,
    MaintenanceInputSchema,
    MaintenanceQuerySchema,
    MaintenanceRecordPageSchema,
    MaintenanceRecordSchema,
    ResolutionSchema,
)
from tezgah.media.schemas import PhotoKeysSchema

blueprint = Blueprint("maintenance", __name__)
blueprint.register_blueprint(machine_routes.blueprint)


@blueprint.get("/maintenance-records")
@require_module(Module.MACHINES, Module.PRODUCTION)
@blueprint.arguments(MaintenanceQuerySchema(), location="query")
@blueprint.response(200, MaintenanceRecordPageSchema)
def list_records(query: dict[str, Any]) -> Page[MaintenanceRecord]:
    return queries.list_records(**query)


@blueprint.post("/maintenance-records")
@require_module(Module.MACHINES, Module.PRODUCTION)
@blueprint.arguments(MaintenanceInputSchema())
@blueprint.response(201, MaintenanceRecordSchema)
def create_record(values: dict[str, Any]) -> MaintenanceRecord:
    """Report a fault, or plan maintenance, which needs the machines module."""
    if values["kind"] == MaintenanceKind.PLANNED:
        check_module(Module.MACHINES)
    return records.create_record(**values)


@blueprint.get("/maintenance-records/<uuid:record_id>")
@require_module(Module.MACHINES, Module.PRODUCTION)
@blueprint.response(200, MaintenanceRecordSchema)
def get_maintenance_record(record_id: UUID) -> MaintenanceRecord:
    return get_record(MaintenanceRecord, record_id)


@blueprint.patch("/maintenance-records/<uuid:record_id>")
@require_module(Module.MACHINES)
@blueprint.arguments(MaintenanceEditSchema())
@blueprint.response(200, MaintenanceRecordSchema)
def edit_record(values: dict[str, Any], record_id: UUID) -> MaintenanceRecord:
    return records.edit_record(record_id, **values)


@blueprint.post("/maintenance-records/<uuid:record_id>/photos")
@require_module(Module.MACHINES, Module.PRODUCTION)
@blueprint.arguments(PhotoKeysSchema())
@blueprint.response(200, MaintenanceRecordSchema)
def add_photos(values: dict[str, Any], record_id: UUID) -> MaintenanceRecord:
    return records.add_photos(record_id, **values)


@blueprint.post("/maintenance-records/<uuid:record_id>/start")
@require_module(Module.MACHINES)
@blueprint.response(200, MaintenanceRecordSchema)
def start_record(record_id: UUID) -> MaintenanceRecord:
    return records.start_record(record_id)


@blueprint.post("/maintenance-records/<uuid:record_id>/resolve")
@require_module(Module.MACHINES)
@blueprint.arguments(ResolutionSchema(), required=False)
@blueprint.response(200, MaintenanceRecordSchema)
def resolve_record(values: dict[str, Any], record_id: UUID) -> MaintenanceRecord:
    return records.resolve_record(record_id, **values)


@blueprint.post("/maintenance-records/<uuid:record_id>/cancel")
@require_module(Module.MACHINES)
@blueprint.arguments(ReasonSchema())
@blueprint.response(200, MaintenanceRecordSchema)
def cancel_record(values: dict[str, Any], record_id: UUID) -> MaintenanceRecord:
    return records.cancel_record(record_id, **values)
