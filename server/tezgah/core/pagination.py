"""Keyset pagination: a page costs the same at any depth."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar, cast

from flask import current_app
from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, String, and_, literal, tuple_

from tezgah.core.errors import InvalidInputError
from tezgah.extensions import db

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class PageRequest:
    limit: int
    cursor: str | None = None


@dataclass
class Page(Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def paginate(
    statement: Select[*tuple[Any, ...]],
    page: PageRequest,
    sort_keys: Sequence[SQLColumnExpression[Any]],
    *,
    descending: bool = False,
) -> Page[Any]:
    """Return one page of statement: records if it selects one entity, else rows.

    sort_keys must be non-null and together unique, so end them with an id.
    """
    # The salt ties a cursor to its sort keys, so another list's cursor is refused.
    salt = ",".join(str(key) for key in sort_keys)
    serializer = URLSafeSerializer(current_app.config["SECRET_KEY"], salt=salt)
    if page.cursor:
        values = _read_cursor(serializer, page.cursor)
        statement = statement.where(_match_following_rows(sort_keys, values, descending))
    rows = db.session.execute(
        statement.add_columns(*(key.label(f"key_{index}") for index, key in enumerate(sort_keys)))
        .order_by(*(key.desc() if descending else key for key in sort_keys))
        .limit(page.limit + 1)
    ).all()

    next_cursor = None
    if len(rows) > page.limit:
        rows = rows[: page.limit]
        next_cursor = serializer.dumps([str(value) for value in rows[-1][-len(sort_keys) :]])
    return Page([row[0] if len(row) == 1 + len(sort_keys) else row for row in rows], next_cursor)


def _match_following_rows(
    sort_keys: Sequence[SQLColumnExpression[Any]], values: Sequence[str], descending: bool
) -> ColumnElement[bool]:
    """The first key's own bound lets an index scan start there when the keys span two tables."""
    # PostgreSQL reads each string literal as the type of the key it is compared with.
    literals = [literal(value, String) for value in values]
    # tuple_ adds the parentheses that a key such as NOT is_critical needs.
    first_key = tuple_(sort_keys[0])
    if descending:
        return and_(tuple_(*sort_keys) < tuple_(*literals), first_key <= tuple_(literals[0]))
    return and_(tuple_(*sort_keys) > tuple_(*literals), first_key >= tuple_(literals[0]))


def _read_cursor(serializer: URLSafeSerializer, cursor: str) -> list[str]:
    try:
        return cast(list[str], serializer.loads(cursor))
    except BadData as error:
        raise InvalidInputError(
            "invalid_cursor", "cursor was not issued by this list", field="cursor"
        ) from error
