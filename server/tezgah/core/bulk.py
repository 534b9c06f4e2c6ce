"""Writes any number of rows in one statement.

The rows travel as one JSON parameter, so the SQL is the same for any row count and is built once.
"""

from collections.abc import Iterable, Mapping, Sequence
from functools import cache
from typing import Any

import orjson
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    CursorResult,
    Executable,
    Insert,
    Table,
    TableValuedAlias,
    Text,
    Update,
    Uuid,
    any_,
    bindparam,
    column,
    func,
    insert,
    literal,
    select,
    update,
)
from sqlalchemy.orm import InstrumentedAttribute, lazyload

from tezgah.core.clock import get_current_time
from tezgah.core.context import get_company_id
from tezgah.core.ids import create_id
from tezgah.core.models import CompanyRecord, RecordT
from tezgah.extensions import Base, db

Rows = Sequence[Mapping[str, Any]]


def get_table(model: type[Base]) -> Table:
    return db.metadata.tables[model.__tablename__]


def match_any(
    key: ColumnElement[Any] | InstrumentedAttribute[Any], values: Iterable[Any]
) -> ColumnElement[bool]:
    """Like key.in_(values), with one array parameter instead of one for each of thousands."""
    return key == any_(literal(list(values), ARRAY(key.type)))


def build_row_source(table: Table, column_names: Iterable[str]) -> TableValuedAlias:
    """Return a FROM clause of the rows that execute_with_rows passes, typed as table's columns."""
    columns = [column(name, table.c[name].type) for name in column_names]
    rows = func.json_to_recordset(bindparam("rows", type_=Text)).table_valued(*columns)
    return rows.render_derived(name="source", with_types=True)


def build_row_update(table: Table, source: TableValuedAlias) -> Update:
    """Return an UPDATE, without values, of the current company's rows with source's ids."""
    company_id = bindparam("current_company_id", callable_=get_company_id, type_=Uuid)
    return update(table).where(table.c.id == source.c.id, table.c.company_id == company_id)


def execute_with_rows(statement: Executable, rows: Rows) -> CursorResult[*tuple[Any, ...]]:
    """Execute a statement that reads build_row_source. It does not flush the session."""
    return db.session.connection().execute(statement, _encode_rows(rows))


def insert_in_bulk(model: type[CompanyRecord], rows: Rows) -> None:
    """Insert rows that all have the same keys; other columns get their default."""
    if rows := _add_identities(rows):
        execute_with_rows(_build_insert(get_table(model), tuple(rows[0])), rows)


def create_in_bulk(model: type[RecordT], rows: Rows) -> Sequence[RecordT]:
    """Insert one or more rows as insert_in_bulk does, and return their records in that order."""
    rows = _add_identities(rows)
    statement = _build_returning_insert(model, tuple(rows[0]))
    records = {record.id: record for record in db.session.scalars(statement, _encode_rows(rows))}
    return [records[row["id"]] for row in rows]


def update_in_bulk(model: type[CompanyRecord], rows: Rows) -> None:
    """Set the values of rows, which all have the same keys, on the records with their ids."""
    execute_with_rows(_build_update(get_table(model), tuple(rows[0])), rows)


def _add_identities(rows: Rows) -> Rows:
    return [{"id": create_id(), "created_at": get_current_time(), **row} for row in rows]


def _encode_rows(rows: Rows) -> dict[str, str]:
    return {"rows": orjson.dumps(rows, default=str).decode()}


@cache
def _build_insert(table: Table, column_names: tuple[str, ...]) -> Insert:
    return insert(table).from_select(column_names, select(build_row_source(table, column_names)))


@cache
def _build_returning_insert(
    model: type[CompanyRecord], column_names: tuple[str, ...]
) -> Executable:
    table = get_table(model)
    statement = _build_insert(table, column_names).returning(table)
    return select(model).options(lazyload("*")).from_statement(statement)


@cache
def _build_update(table: Table, column_names: tuple[str, ...]) -> Update:
    source = build_row_source(table, column_names)
    values = {name: source.c[name] for name in column_names if name != "id"}
    return build_row_update(table, source).values(values)
