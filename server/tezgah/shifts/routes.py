from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tezgah.core.access import require_module
from tezgah.core.modules import Module
from tezgah.core.pagination import Page
from tezgah.core.records import get_record
from tezgah.core.schemas import PageQuerySchema
from tezgah.shifts import assignments, queries, schemas, templates
from tezgah.shifts.models import ShiftAssignment, ShiftTemplate

blueprint = Blueprint("shifts", __name__)


@blueprint.get("/shift-templates")
@require_module(Module.PERSONNEL)
@blueprint.arguments(PageQuerySchema(), location="query")
@blueprint.response(200, schemas.ShiftTemplatePageSchema)
def list_templates(query: dict[str, Any]) -> Page[ShiftTemplate]:
    return templates.list_templates(**query)


@blueprint.post("/shift-templates")
@require_module(Module.PERSONNEL)
@blueprint.arguments(schemas.ShiftTemplateSchema())
@blueprint.response(201, schemas.ShiftTemplateSchema)
def create_template(values: dict[str, Any]) -> ShiftTemplate:
    return templates.create_template(**values)


@blueprint.get("/shift-templates/<uuid:template_id>")
@require_module(Module.PERSONNEL)
@blueprint.response(200, schemas.ShiftTemplateSchema)
def get_template(template_id: UUID) -> ShiftTemplate:
    return get_record(ShiftTemplate, template_id)


@blueprint.patch("/shift-templates/<uuid:template_id>")
@require_module(Module.PERSONNEL)
@blueprint.arguments(schemas.ShiftTemplateSchema(partial=True))
@blueprint.response(200, schemas.ShiftTemplateSchema)
def update_template(values: dict[str, Any], template_id: UUID) -> ShiftTemplate:
    return templates.update_template(template_id, **values)


@blueprint.get("/shift-assignments")
@require_module(Module.PERSONNEL)
@blueprint.arguments(schemas.ShiftAssignmentQuerySchema(), location="query")
@blueprint.response(200, schemas.ShiftAssignmentPageSchema)
def list_assignments(query: dict[str, Any]) -> Page[ShiftAssignment]:
    return queries.list_assignments(**query)


@blueprint.post("/shift-assignments")
@require_module(Module.PERSONNEL)
@blueprint.arguments(schemas.ShiftAssignmentSchema())
@blueprint.response(201, schemas.ShiftAssignmentSchema)
def assign_shift(values: dict[str, Any]) -> ShiftAssignment:
    return assignments.assign_shift(**values)


@blueprint.post("/shift-assignments/batch")
@require_module(Module.PERSONNEL)
@blueprint.arguments(schemas.ShiftBatchSchema())
@blueprint.response(201, schemas.AssignmentResultSchema)
def assign_shifts(values: dict[str, Any]) -> assignments.AssignmentResult:
    """Assign each person on each date. An overlap is 409, unless skipConflicts is set."""
    return assignments.assign_shifts(**values)


@blueprint.delete("/shift-assignments/<uuid:assignment_id>")
@require_module(Module.PERSONNEL)
@blueprint.response(204)
def remove_assignment(assignment_id: UUID) -> None:
    assignments.remove_assignment(assignment_id)


@blueprint.get("/shift-plan")
@require_module(Module.PERSONNEL)
@blueprint.arguments(schemas.ShiftPlanQuerySchema(), location="query")
@blueprint.response(200, schemas.ShiftPlanRowPageSchema)
def list_plan_rows(query: dict[str, Any]) -> Page[queries.PlanRow]:
    return queries.list_plan_rows(**query)


@blueprint.post("/shift-plan/copy")
@require_module(Module.PERSONNEL)
@blueprint.arguments(schemas.WeekCopySchema())
@blueprint.response(200, schemas.AssignmentResultSchema)
def copy_week(values: dict[str, Any]) -> assignments.AssignmentResult:
    """Copy a week's shifts to another week, reporting those that were skipped."""
    return assignments.copy_week(**values)


@blueprint.delete("/shift-plan")
@require_module(Module.PERSONNEL)
@blueprint.arguments(schemas.WeekClearQuerySchema(), location="query")
@blueprint.response(204)
def clear_week(query: dict[str, Any]) -> None:
    """Remove a week's shifts: everyone's, or those of personId."""
    assignments.clear_week(**query)
