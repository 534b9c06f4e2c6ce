from typing import Any

from flask_smorest import Blueprint

from tezgah.core.access import require_module
from tezgah.core.modules import Module
from tezgah.machines.models import Machine
from tezgah.machines.schemas import MachineInputSchema, MachineLookupSchema
from tezgah.machines.services import create_machine
from tezgah.maintenance import models  # noqa: F401

blueprint = Blueprint("maintenance", __name__)


@blueprint.post("/machines")
@require_module(Module.MACHINES)
@blueprint.arguments(MachineInputSchema(exclude=["status", "status_note"]))
@blueprint.response(201, MachineLookupSchema)
def post_machine(values: dict[str, Any]) -> Machine:
    return create_machine(**values)
