"""Loading, locking and saving records of the current company."""

from collections.abc import Collection, Iterator, Mapping, Sequence
from contextlib import contextmanager
from functools import cache
from typing import Any
from uuid import UUID

from psycopg2.errors import ExclusionViolation, ForeignKeyViolation, UniqueViolation
from sqlalchemy import ColumnElement, Select, bindparam, exists, inspect, or_, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm.attributes import set_committed_value
from sqlalchemy.sql.base import ExecutableOption

from tezgah.core.bulk import update_in_bulk
from tezgah.core.errors import ApiError, NotFoundError
from tezgah.core.models import CompanyRecord, RecordT
from tezgah.extensions import db


def get_record(model: type[RecordT], record_id: UUID, *options: ExecutableOption) -> RecordT:
    """Read a record from the database, replacing any copy that the session holds."""
    statement = _build_record_query(model)
    record: RecordT | None = db.session.scalar(
        statement.options(*options), {"record_id": record_id}
    )
    if record is None:
        raise _build_not_found_error(model, record_id)
    return record


def get_records(model: type[RecordT], record_ids: Collection[UUID]) -> dict[UUID, RecordT]:
    statement = select(model).where(model.id.in_(record_ids))
    records = {record.id: record for record in db.session.scalars(statement)}
    check_all_found(model, record_ids, records)
    return records


def lock_record(model: type[RecordT], record_id: UUID, *options: ExecutableOption) -> RecordT:
    """Lock a record until commit, then read it as it is under the lock."""
    db.session.execute(_build_record_lock(model), {"record_id": record_id})
    return get_record(model, record_id, *options)


def lock_rows(model: type[CompanyRecord], condition: ColumnElement[bool]) -> None:
    """Lock the matching rows in id order, so that concurrent callers cannot deadlock."""
    db.session.execute(_build_lock(model, condition))


def _build_lock(model: type[CompanyRecord], condition: ColumnElement[bool]) -> Select[UUID]:
    return select(model.id).where(condition).order_by(model.id).with_for_update(key_share=True)


@cache
def _build_record_lock(model: type[CompanyRecord]) -> Select[UUID]:
    return _build_lock(model, model.id == bindparam("record_id"))


@cache
def _build_record_query(model: type[CompanyRecord]) -> Select[Any]:
    statement = select(model).where(model.id == bindparam("record_id"))
    return statement.execution_options(populate_existing=True)


def check_all_found(
    model: type[CompanyRecord], record_ids: Collection[UUID], found_ids: Collection[UUID]
) -> None:
    for record_id in record_ids:
        if record_id not in found_ids:
            raise _build_not_found_error(model, record_id)


def match_referenced(model: type[CompanyRecord]) -> ColumnElement[bool]:
    """Match the records that a row references, unless that row is deleted with them."""
    references = [
        exists().where(key.parent == model.id, table.c.company_id == model.company_id)
        for table in db.metadata.tables.values()
        for key in table.foreign_keys
        if key.target_fullname == f"{model.__tablename__}.id" and key.ondelete != "CASCADE"
    ]
    return or_(*references)


def add_record(record: RecordT) -> RecordT:
    db.session.add(record)
    db.session.flush()
    return record


def update_record(record: RecordT, values: Mapping[str, Any]) -> RecordT:
    for name, value in values.items():
        setattr(record, name, value)
    db.session.flush()
    return record


def build_record(model: type[RecordT], **values: Any) -> RecordT:
    """Return a read-only copy, outside the session, of a row that insert_in_bulk stored."""
    record = model()
    set_for_bulk_flush(record, **values)
    return record


def set_for_bulk_flush(record: CompanyRecord, **values: Any) -> None:
    """Set values that only flush_in_bulk writes, unseen by the session's slower flush."""
    for name, value in values.items():
        set_committed_value(record, name, value)


def flush_in_bulk(records: Sequence[CompanyRecord], column_names: Sequence[str]) -> None:
    """Write column_names of records in one UPDATE, where a flush would send one per record.

    Call it before any query, since a query flushes the changed records one by one.
    """
    if not records:
        return
    names = ["id", *column_names]
    rows = [{name: getattr(record, name) for name in names} for record in records]
    update_in_bulk(type(records[0]), rows)
    for record, row in zip(records, rows, strict=True):
        if inspect(record).modified:
            set_for_bulk_flush(record, **{name: row[name] for name in column_names})


@contextmanager
def translate_violation(error: ApiError) -> Iterator[None]:
    """Raise error when the block violates a unique, exclusion or foreign key constraint."""
    try:
        yield
    except IntegrityError as violation:
        if isinstance(violation.orig, UniqueViolation | ExclusionViolation | ForeignKeyViolation):
            raise error from violation
        raise


def _build_not_found_error(model: type[CompanyRecord], record_id: UUID) -> NotFoundError:
    return NotFoundError("not_found", f"{model.__name__} with id {record_id} does not exist")
