"""Writes any number of records in one statement."""

from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import insert, select

from tezgah.core.models import CompanyRecord
from tezgah.core.records import unnest_rows
from tezgah.extensions import db


def insert_in_bulk(model: type[CompanyRecord], rows: Sequence[Mapping[str, Any]]) -> None:
    """Insert rows that all have the same keys, id among them; other columns get their default."""
    if not rows:
        return
    table = db.metadata.tables[model.__tablename__]
    names = list(rows[0])
    source = unnest_rows(table, {name: [row[name] for row in rows] for name in names})
    db.session.connection().execute(insert(table).from_select(names, select(source)))


def assign_values(record: CompanyRecord, values: Mapping[str, Any], names: Sequence[str]) -> None:
    """Set those of names that values has, so that a blank cell keeps the stored value."""
    for name in values.keys() & names:
        setattr(record, name, values[name])
