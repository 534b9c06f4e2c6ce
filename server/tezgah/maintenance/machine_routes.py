"""The machine routes that return a status, which depends on records and operation cards."""

from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tezgah.core.access import require_module
from tezgah.core.modules import Module
from tezgah.core.pagination import Page
from tezgah.machines.schemas import MachineInputSchema, MachineQuerySchema
from tezgah.maintenance import machine_form, machine_states
from tezgah.maintenance.machine_schemas import FactorySchema, MachineDetailSchema, MachinePageSchema
from tezgah.maintenance.machine_states import MachineDetail, MachineState

blueprint = Blueprint("machine_states", __name__)


@blueprint.get("/machines")
@require_module(Module.MACHINES, Module.PRODUCTION)
@blueprint.arguments(MachineQuerySchema(), location="query")
@blueprint.response(200, MachinePageSchema)
def list_machines(query: dict[str, Any]) -> Page[MachineState]:
    return machine_states.list_machine_states(**query)


@blueprint.get("/factory")
@require_module(Module.MACHINES, Module.PRODUCTION)
@blueprint.response(200, FactorySchema)
def get_factory() -> dict[str, Any]:
    """The factory twin: every active machine, ordered by location."""
    return {"machines": machine_states.list_factory_states()}


@blueprint.post("/machines")
@require_module(Module.MACHINES)
@blueprint.arguments(MachineInputSchema())
@blueprint.response(201, MachineDetailSchema)
def create_machine(values: dict[str, Any]) -> MachineDetail:
    return machine_form.create_machine(**values)


@blueprint.get("/machines/<uuid:machine_id>")
@require_module(Module.MACHINES, Module.PRODUCTION)
@blueprint.response(200, MachineDetailSchema)
def get_machine(machine_id: UUID) -> MachineDetail:
    return machine_states.get_machine_detail(machine_id)


@blueprint.patch("/machines/<uuid:machine_id>")
@require_module(Module.MACHINES)
@blueprint.arguments(MachineInputSchema(partial=True))
@blueprint.response(200, MachineDetailSchema)
def update_machine(values: dict[str, Any], machine_id: UUID) -> MachineDetail:
    return machine_form.update_machine(machine_id, **values)
