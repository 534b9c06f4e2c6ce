"""Nested records for lists that select columns instead of entities."""

from collections.abc import Callable, Sequence
from typing import Any

from sqlalchemy.orm import Bundle


class RecordBundle(Bundle[Any]):
    """Gives its columns as a dict, or None if an outer join left its id column null."""

    def create_row_processor(
        self, query: Any, procs: Sequence[Callable[[Any], Any]], labels: Sequence[str]
    ) -> Callable[[Any], Any]:
        def read_record(row: Any) -> dict[str, Any] | None:
            record = {label: read(row) for label, read in zip(labels, procs, strict=True)}
            return record if record["id"] else None

        return read_record
