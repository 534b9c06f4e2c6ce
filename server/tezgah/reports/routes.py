from typing import Any

from flask import Response
from flask_smorest import Blueprint

from tezgah.core.access import require_module
from tezgah.core.modules import Module
from tezgah.core.pagination import Page
from tezgah.exports.files import FILE_SCHEMA, XLSX_TYPE, send_generated_file
from tezgah.reports import services, workbook
from tezgah.reports.aggregation import Figures
from tezgah.reports.schemas import (
    RecordQuerySchema,
    ReportQuerySchema,
    ReportRecordPageSchema,
    ReportSchema,
    SubjectQuerySchema,
)
from tezgah.reports.services import Subject

blueprint = Blueprint("reports", __name__)


@blueprint.get("/reports/production")
@require_module(Module.REPORTS)
@blueprint.arguments(ReportQuerySchema(), location="query")
@blueprint.response(200, ReportSchema)
def get_production_report(values: dict[str, Any]) -> dict[str, Any]:
    """groupBy is day, product, machine or scrap_reason."""
    return services.compute_report(Subject.PRODUCTION, **values)


@blueprint.get("/reports/purchasing")
@require_module(Module.REPORTS)
@blueprint.arguments(ReportQuerySchema(), location="query")
@blueprint.response(200, ReportSchema)
def get_purchasing_report(values: dict[str, Any]) -> dict[str, Any]:
    """groupBy is day, supplier or product."""
    return services.compute_report(Subject.PURCHASING, **values)


@blueprint.get("/reports/sales")
@require_module(Module.REPORTS)
@blueprint.arguments(ReportQuerySchema(), location="query")
@blueprint.response(200, ReportSchema)
def get_sales_report(values: dict[str, Any]) -> dict[str, Any]:
    """groupBy is day, customer or product."""
    return services.compute_report(Subject.SALES, **values)


@blueprint.get("/reports/machines")
@require_module(Module.REPORTS)
@blueprint.arguments(ReportQuerySchema(), location="query")
@blueprint.response(200, ReportSchema)
def get_machine_report(values: dict[str, Any]) -> dict[str, Any]:
    """groupBy is day or machine."""
    return services.compute_report(Subject.MACHINES, **values)


@blueprint.get("/reports/stock")
@require_module(Module.REPORTS)
@blueprint.arguments(ReportQuerySchema(), location="query")
@blueprint.response(200, ReportSchema)
def get_stock_value_report(values: dict[str, Any]) -> dict[str, Any]:
    """groupBy is warehouse, category or product."""
    return services.compute_report(Subject.STOCK, **values)


@blueprint.get("/reports/records")
@require_module(Module.REPORTS)
@blueprint.arguments(RecordQuerySchema(), location="query")
@blueprint.response(200, ReportRecordPageSchema)
def list_records(values: dict[str, Any]) -> Page[Figures]:
    """The records behind the group with key."""
    return services.list_records(**values)


@blueprint.get("/exports/reports")
@require_module(Module.REPORTS)
@blueprint.arguments(SubjectQuerySchema(), location="query")
@blueprint.response(200, FILE_SCHEMA, content_type=XLSX_TYPE)
def export_report(values: dict[str, Any]) -> Response:
    return send_generated_file(workbook.export_report(**values))
