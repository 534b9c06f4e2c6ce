from typing import Any

from flask_smorest.fields import Upload
from marshmallow import ValidationError, fields, post_load
from webargs.fields import DelimitedList

from tezgah.core.fields import Choice, Money
from tezgah.core.schemas import ApiSchema
from tezgah.imports.cells import DecimalSeparator


class ImportQuerySchema(ApiSchema):
    is_dry_run = fields.Boolean(data_key="dryRun", load_default=False)


class ImportFileSchema(ApiSchema):
    file = Upload(required=True)


class ImportOptionsSchema(ApiSchema):
    mapping = DelimitedList(
        fields.String(),
        metadata={"description": "The field of each column, blank to skip it: code,,name"},
    )
    decimal_separator = Choice(
        DecimalSeparator, metadata={"description": "Decides ambiguous numbers such as 1.250"}
    )

    @post_load
    def index_mapping(self, values: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        if "mapping" not in values:
            return values
        names = values["mapping"]
        mapping = {name: index for index, name in enumerate(names) if name}
        if len(mapping) < len(names) - names.count(""):
            raise ValidationError("invalid: a field is mapped twice", "mapping")
        return {**values, "mapping": mapping}


class ProductImportOptionsSchema(ImportOptionsSchema):
    warehouse_id = fields.UUID(metadata={"description": "Optional with one active warehouse"})


class IssueSchema(ApiSchema):
    code = fields.String()
    row = fields.Integer(allow_none=True)
    column = fields.String(allow_none=True)
    field = fields.String(allow_none=True)
    value = fields.String(allow_none=True)
    detail = fields.String(allow_none=True)


class ImportColumnSchema(ApiSchema):
    index = fields.Integer()
    letter = fields.String()
    header = fields.String(allow_none=True)
    sample = fields.String(allow_none=True)
    field = fields.String(allow_none=True)


class ImportReportSchema(ApiSchema):
    sheet_name = fields.String(allow_none=True)
    header_row = fields.Integer()
    row_count = fields.Integer()
    field_names = fields.List(fields.String())
    columns = fields.Nested(ImportColumnSchema, many=True)
    created_count = fields.Integer()
    updated_count = fields.Integer()
    opening_count = fields.Integer()
    warehouse_name = fields.String(allow_none=True)
    document_no = fields.String(allow_none=True)
    receivable_total = Money()
    payable_total = Money()
    error_count = fields.Integer()
    errors = fields.Nested(IssueSchema, many=True)
    warning_count = fields.Integer()
    warnings = fields.Nested(IssueSchema, many=True)
    ambiguous_number = fields.String(allow_none=True)
