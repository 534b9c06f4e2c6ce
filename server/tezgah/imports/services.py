"""Previews or saves an import: every row, or none."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import asdict, dataclass
from typing import Any

from tezgah.companies.services import lock_company
from tezgah.core.errors import InvalidInputError
from tezgah.core.threads import run_in_thread
from tezgah.imports.account_columns import ACCOUNT_COLUMNS
from tezgah.imports.accounts import import_accounts
from tezgah.imports.cells import DecimalSeparator
from tezgah.imports.columns import Column
from tezgah.imports.outcome import Outcome
from tezgah.imports.product_columns import PRODUCT_COLUMNS, RECIPE_COLUMNS
from tezgah.imports.products import import_products
from tezgah.imports.recipes import import_recipes
from tezgah.imports.schemas import IssueSchema
from tezgah.imports.table import Issue, read_table

MAX_LISTED_ISSUE_COUNT = 100


@dataclass(frozen=True)
class Importer:
    title: str
    columns: Sequence[Column]
    import_table: Callable[..., Outcome]


PRODUCT_IMPORTER = Importer("Ürünler", PRODUCT_COLUMNS, import_products)
ACCOUNT_IMPORTER = Importer("Cari Hesaplar", ACCOUNT_COLUMNS, import_accounts)
RECIPE_IMPORTER = Importer("Reçeteler", RECIPE_COLUMNS, import_recipes)


def run_import(
    importer: Importer,
    content: bytes,
    is_dry_run: bool,
    mapping: Mapping[str, int] | None = None,
    decimal_separator: DecimalSeparator | None = None,
    **options: Any,
) -> dict[str, Any]:
    """Return the report of the import. Unless is_dry_run, any error raises import_invalid."""
    field_names = [column.field for column in importer.columns]
    if unknown_names := sorted(set(mapping or ()) - set(field_names)):
        raise InvalidInputError("invalid", f"unknown fields: {unknown_names}", field="mapping")
    table = run_in_thread(lambda: read_table(content, importer.columns, mapping, decimal_separator))
    if not is_dry_run:
        # Serialises imports with each other and with recipe edits.
        lock_company()
    outcome = importer.import_table(table, is_dry_run, **options)

    errors = _list_first_issues(table.errors)
    if errors and not is_dry_run:
        raise InvalidInputError(
            "import_invalid",
            f"file has {len(table.errors)} errors, of which the first is {errors[0]}",
            errorCount=len(table.errors),
            errors=IssueSchema(many=True).dump(errors),
        )
    return {
        **asdict(outcome),
        "sheet_name": table.sheet_name,
        "header_row": table.header.number,
        "row_count": len(table.entries),
        "field_names": field_names,
        "columns": table.describe_columns(),
        "error_count": len(table.errors),
        "errors": errors,
        "warning_count": len(table.warnings),
        "warnings": _list_first_issues(table.warnings),
        "ambiguous_number": next(
            (issue.value for issue in table.errors if issue.code == "ambiguous_number"), None
        ),
    }


def _list_first_issues(issues: list[Issue]) -> list[Issue]:
    return sorted(issues, key=lambda issue: issue.row or 0)[:MAX_LISTED_ISSUE_COUNT]
