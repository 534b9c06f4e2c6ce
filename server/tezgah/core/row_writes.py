"""Executes the statements of core.bulk, alone or several in one round trip."""

from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from functools import cache
from typing import Any

import orjson
from sqlalchemy import CursorResult, Executable, Insert, Update, select

from tezgah.extensions import db

Rows = Sequence[Mapping[str, Any]]
RowStatement = Insert | Update

_PENDING_WRITES_KEY = "pending_writes"


def get_rows_parameter_name(table: Any) -> str:
    return f"{table.name}_rows"


def execute_with_rows(statement: RowStatement, rows: Rows) -> CursorResult[*tuple[Any, ...]]:
    """Execute a statement that reads build_row_source, now. It does not flush the session."""
    return db.session.connection().execute(statement, _encode_rows(statement, rows))


def write_rows(statement: RowStatement, rows: Rows) -> None:
    """Execute statement as execute_with_rows does, but inside combine_writes at its end."""
    pending_writes = db.session.info.get(_PENDING_WRITES_KEY)
    if pending_writes is None:
        execute_with_rows(statement, rows)
    elif any(other.table is statement.table for other, _ in pending_writes):
        raise RuntimeError(f"combine_writes already holds a write of {statement.table}")
    else:
        pending_writes.append((statement, _encode_rows(statement, rows)))


@contextmanager
def combine_writes() -> Iterator[None]:
    """Send the block's bulk writes as one statement, at the end of the outermost such block.

    They run in no defined order, so they may wait for at most one lock. The block may write each
    table once, and its queries do not see these writes.
    """
    if _PENDING_WRITES_KEY in db.session.info:
        yield
        return
    pending_writes = db.session.info[_PENDING_WRITES_KEY] = []
    try:
        yield
    finally:
        del db.session.info[_PENDING_WRITES_KEY]
    if pending_writes:
        statement = _combine_statements(*(statement for statement, _ in pending_writes))
        parameters = {name: rows for _, values in pending_writes for name, rows in values.items()}
        db.session.connection().execute(statement, parameters)


@cache
def _combine_statements(*statements: RowStatement) -> Executable:
    return select(1).add_cte(*(statement.cte() for statement in statements))


def _encode_rows(statement: RowStatement, rows: Rows) -> dict[str, str]:
    return {get_rows_parameter_name(statement.table): orjson.dumps(rows, default=str).decode()}
