"""Writes any number of rows in one statement.

The rows travel as one JSON parameter, so the SQL is the same for any row count and is built once.
"""

from collections.abc import Iterable, Mapping
from functools import cache
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnDefault,
    ColumnElement,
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
from sqlalchemy.orm import InstrumentedAttribute

from tezgah.core.context import get_company_id
from tezgah.core.models import CompanyRecord
from tezgah.core.row_writes import Rows, get_rows_parameter_name, write_rows
from tezgah.extensions import Base, db


def get_table(model: type[Base]) -> Table:
    return db.metadata.tables[model.__tablename__]


def match_any(
    key: ColumnElement[Any] | InstrumentedAttribute[Any], values: Iterable[Any]
) -> ColumnElement[bool]:
    """Like key.in_(values), with one array parameter instead of one for each of thousands."""
    return key == any_(literal(list(values), ARRAY(key.type)))


def build_row_source(table: Table, column_names: Iterable[str]) -> TableValuedAlias:
    """Return a FROM clause of the rows that write_rows passes, typed as table's columns."""
    columns = [column(name, table.c[name].type) for name in column_names]
    rows = func.json_to_recordset(
        bindparam(get_rows_parameter_name(table), type_=Text)
    ).table_valued(*columns)
    return rows.render_derived(name="source", with_types=True)


def build_row_update(table: Table, source: TableValuedAlias) -> Update:
    """Return an UPDATE, without values, of the current company's rows with source's ids."""
    company_id = bindparam("current_company_id", callable_=get_company_id, type_=Uuid)
    return update(table).where(table.c.id == source.c.id, table.c.company_id == company_id)


def insert_in_bulk(model: type[CompanyRecord], rows: Rows) -> Rows:
    """Insert rows that all have the same keys, and return them with the other columns' defaults."""
    if not rows:
        return rows
    table = get_table(model)
    defaults = {
        name: column.default
        for name, column in table.c.items()
        if isinstance(column.default, ColumnDefault) and name not in rows[0]
    }
    rows = [{**_compute_defaults(defaults), **row} for row in rows]
    write_rows(_build_insert(table, tuple(rows[0])), rows)
    return rows


def update_in_bulk(model: type[CompanyRecord], rows: Rows) -> None:
    """Set the values of rows, which all have the same keys, on the records with their ids."""
    write_rows(_build_update(get_table(model), tuple(rows[0])), rows)


def _compute_defaults(defaults: Mapping[str, ColumnDefault]) -> dict[str, Any]:
    """SQLAlchemy's own defaults would have one value for all rows, and cannot be combined."""
    return {
        name: default.arg(None) if default.is_callable else default.arg
        for name, default in defaults.items()
    }


@cache
def _build_insert(table: Table, column_names: tuple[str, ...]) -> Insert:
    return insert(table).from_select(column_names, select(build_row_source(table, column_names)))


@cache
def _build_update(table: Table, column_names: tuple[str, ...]) -> Update:
    source = build_row_source(table, column_names)
    values = {name: source.c[name] for name in column_names if name != "id"}
    return build_row_update(table, source).values(values)
