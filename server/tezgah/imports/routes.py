from typing import Any

from flask import Response, request
from flask_smorest import Blueprint
from werkzeug.datastructures import FileStorage

from tezgah.core.access import require_module
from tezgah.core.modules import Module
from tezgah.exports.files import FILE_SCHEMA, XLSX_TYPE, send_generated_file
from tezgah.imports.schemas import (
    ImportFileSchema,
    ImportOptionsSchema,
    ImportQuerySchema,
    ImportReportSchema,
    ProductImportOptionsSchema,
)
from tezgah.imports.services import ACCOUNT_IMPORTER, PRODUCT_IMPORTER, RECIPE_IMPORTER, run_import
from tezgah.imports.sheets import MAX_FILE_BYTES
from tezgah.imports.template import write_template

blueprint = Blueprint("imports", __name__)

MAX_FORM_BYTES = 64 * 1024

Files = dict[str, FileStorage]
Values = dict[str, Any]


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_FILE_BYTES + MAX_FORM_BYTES


@blueprint.post("/imports/products")
@require_module(Module.PRODUCTS)
@blueprint.arguments(ImportQuerySchema(), location="query")
@blueprint.arguments(ProductImportOptionsSchema(), location="form")
@blueprint.arguments(ImportFileSchema(), location="files")
@blueprint.response(200, ImportReportSchema)
def import_products(query: Values, options: Values, files: Files) -> Values:
    """Opening stock needs the stock module too."""
    return run_import(PRODUCT_IMPORTER, files["file"].read(), **query, **options)


@blueprint.post("/imports/accounts")
@require_module(Module.ACCOUNTS)
@blueprint.arguments(ImportQuerySchema(), location="query")
@blueprint.arguments(ImportOptionsSchema(), location="form")
@blueprint.arguments(ImportFileSchema(), location="files")
@blueprint.response(200, ImportReportSchema)
def import_accounts(query: Values, options: Values, files: Files) -> Values:
    return run_import(ACCOUNT_IMPORTER, files["file"].read(), **query, **options)


@blueprint.post("/imports/recipes")
@require_module(Module.PRODUCTS)
@blueprint.arguments(ImportQuerySchema(), location="query")
@blueprint.arguments(ImportOptionsSchema(), location="form")
@blueprint.arguments(ImportFileSchema(), location="files")
@blueprint.response(200, ImportReportSchema)
def import_recipes(query: Values, options: Values, files: Files) -> Values:
    return run_import(RECIPE_IMPORTER, files["file"].read(), **query, **options)


@blueprint.get("/imports/products/template")
@require_module(Module.PRODUCTS)
@blueprint.response(200, FILE_SCHEMA, content_type=XLSX_TYPE)
def get_product_template() -> Response:
    return send_generated_file(write_template(PRODUCT_IMPORTER))


@blueprint.get("/imports/accounts/template")
@require_module(Module.ACCOUNTS)
@blueprint.response(200, FILE_SCHEMA, content_type=XLSX_TYPE)
def get_account_template() -> Response:
    return send_generated_file(write_template(ACCOUNT_IMPORTER))


@blueprint.get("/imports/recipes/template")
@require_module(Module.PRODUCTS)
@blueprint.response(200, FILE_SCHEMA, content_type=XLSX_TYPE)
def get_recipe_template() -> Response:
    return send_generated_file(write_template(RECIPE_IMPORTER))
