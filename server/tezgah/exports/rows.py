"""Reads the rows of an export."""

from collections import namedtuple
from collections.abc import Iterable, Iterator
from typing import Any

from sqlalchemy import Select, func, select

from tezgah.core.errors import InvalidInputError
from tezgah.extensions import db

# The worker's other requests wait while one batch is written.
BATCH_SIZE = 100
# Fits a worksheet's 1,048,576 rows, and is ready within the app's download timeout of 10 min.
MAX_EXPORT_ROW_COUNT = 1_000_000

AnySelect = Select[*tuple[Any, ...]]


def stream_rows(statement: AnySelect) -> Iterator[Any]:
    """Yield records if statement selects one entity, else rows, from one server-side cursor.

    Each batch is a FETCH with its own statement timeout, during which other requests run.
    """
    with db.session.execute(statement.execution_options(yield_per=BATCH_SIZE)) as result:
        if len(result.keys()) == 1:
            yield from result.scalars()
        else:
            # Reading an attribute of a Row takes several times as long as of a named tuple.
            row_class = namedtuple("row_class", result.keys())  # type: ignore[misc]
            yield from map(row_class._make, result)


def check_row_count(statements: Iterable[AnySelect], error_code: str = "export_too_large") -> None:
    """Raise error_code if statements together select more than MAX_EXPORT_ROW_COUNT rows."""
    remaining_count = MAX_EXPORT_ROW_COUNT
    for statement in statements:
        rows = statement.limit(remaining_count + 1).subquery()
        remaining_count -= db.session.scalars(select(func.count()).select_from(rows)).one()
        if remaining_count < 0:
            raise InvalidInputError(error_code, f"export exceeds {MAX_EXPORT_ROW_COUNT} rows")
