"""Loading, locking and saving records of the current company."""

from collections.abc import Collection, Iterator, Mapping, Sequence
from contextlib import contextmanager
from typing import Any, TypeVar
from uuid import UUID

from psycopg2.errors import ExclusionViolation, ForeignKeyViolation, UniqueViolation
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm.attributes import set_committed_value
from sqlalchemy.sql.base import ExecutableOption

from tezgah.core.bulk import update_in_bulk
from tezgah.core.errors import ApiError, NotFoundError
from tezgah.core.models import CompanyRecord
from tezgah.extensions import db

RecordT = TypeVar("RecordT", bound=CompanyRecord)


def get_record(model: type[RecordT], record_id: UUID, *options: ExecutableOption) -> RecordT:
    """Read a record from the database, replacing any copy that the session holds."""
    record = db.session.scalar(
        select(model)
        .where(model.id == record_id)
        .options(*options)
        .execution_options(populate_existing=True)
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
    db.session.execute(
        select(model.id).where(model.id == record_id).with_for_update(key_share=True)
    )
    return get_record(model, record_id, *options)


def check_all_found(
    model: type[CompanyRecord], record_ids: Collection[UUID], found_ids: Collection[UUID]
) -> None:
    for record_id in record_ids:
        if record_id not in found_ids:
            raise _build_not_found_error(model, record_id)


def add_record(record: RecordT) -> RecordT:
    db.session.add(record)
    db.session.flush()
    return record


def update_record(record: RecordT, values: Mapping[str, Any]) -> RecordT:
    for name, value in values.items():
        setattr(record, name, value)
    db.session.flush()
    return record


def flush_in_bulk(records: Sequence[CompanyRecord], column_names: Sequence[str]) -> None:
    """Write column_names of records in one UPDATE, where a flush would send one per record.

    Call it before any query, since a query flushes the changed records one by one.
    """
    if not records:
        return
    names = ["id", *column_names]
    rows = [{name: getattr(record, name) for name in names} for record in records]
    update_in_bulk(type(records[0]), rows)
    for record in records:
        for name in column_names:
            set_committed_value(record, name, getattr(record, name))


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
