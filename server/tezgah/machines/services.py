from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select

from tezgah.core.errors import ConflictError, InvalidInputError
from tezgah.core.events import Resource
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.records import add_record, get_record, translate_violation, update_record
from tezgah.core.search import match_search
from tezgah.core.transaction import mark_changed
from tezgah.extensions import db
from tezgah.machines.models import Machine


def list_machines(
    page: PageRequest, search: str | None = None, active: bool | None = None
) -> Page[Machine]:
    statement = select(Machine).where(match_search(search, Machine.search_text))
    if active is not None:
        statement = statement.where(Machine.active == active)
    return paginate(statement, page, [Machine.code, Machine.id])


def list_locations() -> Sequence[str | None]:
    statement = select(Machine.location).where(Machine.location.is_not(None)).distinct()
    return db.session.scalars(statement.order_by(Machine.location)).all()


def get_active_machine(machine_id: UUID) -> Machine:
    machine = get_record(Machine, machine_id)
    check_machine_active(machine)
    return machine


def check_machine_active(machine: Machine) -> None:
    if not machine.active:
        raise InvalidInputError(
            "machine_inactive", f"machine {machine.id} is inactive", field="machineId"
        )


def create_machine(**values: Any) -> Machine:
    mark_changed(Resource.MACHINES)
    with translate_violation(_build_duplicate_error(values["code"])):
        return add_record(Machine(**values))


def update_machine(machine: Machine, **values: Any) -> Machine:
    mark_changed(Resource.MACHINES)
    with translate_violation(_build_duplicate_error(values.get("code"))):
        return update_record(machine, values)


def _build_duplicate_error(code: str | None) -> ConflictError:
    return ConflictError("duplicate_code", f"machine code {code!r} is in use", field="code")
