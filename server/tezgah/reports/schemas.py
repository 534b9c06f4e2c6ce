from typing import Any

from marshmallow import ValidationError, fields, post_load

from tezgah.core.clock import get_business_date
from tezgah.core.fields import OPTIONAL, Choice, Money, Percentage, Quantity, Text
from tezgah.core.references import RefType
from tezgah.core.schemas import ApiSchema, DateRangeQuerySchema, PageQuerySchema, build_page_schema
from tezgah.products.models import Unit
from tezgah.reports.aggregation import ReportQuery
from tezgah.reports.services import Subject

MAX_RANGE_DAYS = 1096


class ReportQuerySchema(DateRangeQuerySchema):
    """Loads its fields as one ReportQuery named query. The default range is this month."""

    group_by = Text(required=True)
    unit = Choice(Unit, load_default=None)

    @post_load
    def build_report_query(self, values: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        to_date = values.pop("to_date", get_business_date())
        from_date = values.pop("from_date", to_date.replace(day=1))
        if (to_date - from_date).days >= MAX_RANGE_DAYS:
            raise ValidationError(f"range_too_long: expected at most {MAX_RANGE_DAYS} days", "from")
        query = ReportQuery(values.pop("group_by"), from_date, to_date, values.pop("unit"))
        return {**values, "query": query}


class SubjectQuerySchema(ReportQuerySchema):
    subject = Choice(Subject, required=True)


class RecordQuerySchema(SubjectQuerySchema, PageQuerySchema):
    key = Text(required=True)


class FiguresSchema(ApiSchema):
    """Each report has its own figures. A null cost or margin is unknown."""

    unit = Choice(Unit, allow_none=True, metadata=OPTIONAL)
    qty = Quantity(metadata=OPTIONAL)
    scrap_qty = Quantity(metadata=OPTIONAL)
    scrap_rate = Percentage(allow_none=True, metadata=OPTIONAL)
    scrap_cost = Money(allow_none=True, metadata=OPTIONAL)
    amount = Money(allow_none=True, metadata=OPTIONAL)
    margin = Money(allow_none=True, metadata=OPTIONAL)
    margin_rate = Quantity(allow_none=True, metadata=OPTIONAL)
    unknown_cost_count = fields.Integer(metadata=OPTIONAL)
    downtime_minutes = fields.Integer(metadata=OPTIONAL)
    fault_count = fields.Integer(metadata=OPTIONAL)
    mean_repair_minutes = fields.Integer(allow_none=True, metadata=OPTIONAL)


class GroupSchema(FiguresSchema):
    key = fields.String()
    name = fields.String(allow_none=True)


class ReportSchema(ApiSchema):
    items = fields.Nested(GroupSchema, many=True)
    totals = fields.Nested(FiguresSchema, many=True)
    group_count = fields.Integer()


class ReportRecordSchema(FiguresSchema):
    ref_type = Choice(RefType)
    ref_id = fields.UUID()
    no = fields.String()
    title = fields.String()
    date = fields.Date()


ReportRecordPageSchema = build_page_schema(ReportRecordSchema)
