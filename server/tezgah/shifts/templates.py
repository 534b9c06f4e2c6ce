from typing import Any
from uuid import UUID

from sqlalchemy import select

from tezgah.core.errors import ConflictError, InvalidInputError
from tezgah.core.events import Resource
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.records import (
    add_record,
    get_record,
    lock_record,
    translate_violation,
    update_record,
)
from tezgah.core.transaction import mark_changed
from tezgah.shifts.models import ShiftTemplate


def list_templates(page: PageRequest) -> Page[ShiftTemplate]:
    return paginate(select(ShiftTemplate), page, [ShiftTemplate.created_at, ShiftTemplate.id])


def get_active_template(template_id: UUID) -> ShiftTemplate:
    template = get_record(ShiftTemplate, template_id)
    if not template.active:
        raise InvalidInputError(
            "template_inactive", f"shift template {template_id} is inactive", field="templateId"
        )
    return template


def create_template(**values: Any) -> ShiftTemplate:
    template = ShiftTemplate(**values)
    _check_duration(template)
    mark_changed(Resource.PERSONNEL)
    with translate_violation(_build_duplicate_error(template.name)):
        return add_record(template)


def update_template(template_id: UUID, **values: Any) -> ShiftTemplate:
    template = lock_record(ShiftTemplate, template_id)
    with translate_violation(_build_duplicate_error(values.get("name"))):
        update_record(template, values)
    _check_duration(template)
    mark_changed(Resource.PERSONNEL)
    return template


def _check_duration(template: ShiftTemplate) -> None:
    if template.start == template.end:
        raise InvalidInputError(
            "empty_shift", f"start and end are both {template.start:%H:%M}", field="end"
        )


def _build_duplicate_error(name: str | None) -> ConflictError:
    return ConflictError("duplicate_name", f"shift template name {name!r} is in use", field="name")
