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


def assign_values(record: CompanyRecord, values: Mapping[str, Any], names: Sequence[str]) -> bool:
    """Set those of names that values has, and return whether any of them has changed."""
    changed_names = [
        name for name in values.keys() & names if values[name] != getattr(record, name)
    ]
    for name in changed_names:
        setattr(record, name, values[name])
    return bool(changed_names)
