"""Creating and reading record ids."""

from functools import lru_cache
from typing import Any
from uuid import UUID

from psycopg2 import extensions
from uuid_utils.compat import uuid7

UUID_TYPE_OID = 2950


def create_id() -> UUID:
    """Ids ascend with time, so that new rows share a few index pages however large the table."""
    return uuid7()


# A result repeats the ids of its company, warehouses and members in every row.
_parse_id = lru_cache(maxsize=1024)(UUID)


def register_id_parser(connection: Any, connection_record: Any) -> None:
    """Listens to a pool's connect event, and replaces psycopg2's parser of uuid values."""
    id_type = extensions.new_type((UUID_TYPE_OID,), "UUID", _cast_id)
    extensions.register_type(id_type, connection)


def _cast_id(text: str | None, cursor: Any) -> UUID | None:
    return None if text is None else _parse_id(text)
