"""Search by words, in columns that hold folded text (search_column)."""

import re
from collections import defaultdict
from collections.abc import Iterable, Mapping
from itertools import product
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Index,
    ScalarSelect,
    SQLColumnExpression,
    Text,
    Uuid,
    and_,
    any_,
    cast,
    false,
    func,
    literal,
    or_,
    select,
    true,
)

from tezgah.extensions import db

TRIGRAM_LENGTH = 3
MAX_RESOLVED_WORD_COUNT = 4
MAX_RESOLVED_ID_COUNT = 500
NO_IDS = "{}"

# Maps each searched model, which has a search_text, to the column of the listed rows with its id.
SearchSources = Mapping[Any, SQLColumnExpression[Any]]


def search_index() -> Index:
    """A trigram index of search_text. Its pending list is small, since each search reads it."""
    return Index(
        None,
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 128},
    )


def match_search(search: str | None, *columns: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Require each word of search in one of columns."""
    return and_(
        true(),
        *(
            or_(*(column.like(_build_pattern(word)) for column in columns))
            for word in (search or "").split()
        ),
    )


def match_joined_search(search: str | None, sources: SearchSources) -> ColumnElement[bool]:
    """Require each word of search in one of the models of sources, which the caller joins.

    No index serves an OR across tables, so the longest words are first resolved to ids.
    """
    words = sorted(dict.fromkeys((search or "").split()), key=len, reverse=True)
    resolved_words = [word for word in words if len(word) >= TRIGRAM_LENGTH]
    del resolved_words[MAX_RESOLVED_WORD_COUNT:]
    columns = [model.search_text for model in sources]
    return and_(
        match_search(" ".join(words[len(resolved_words) :]), *columns),
        *_resolve_words(resolved_words, sources),
    )


def _resolve_words(words: list[str], sources: SearchSources) -> list[ColumnElement[bool]]:
    """A word that is common in a model keeps its LIKE there, since a page fills soon."""
    matches = _find_ids(product(words, sources))
    conditions = []
    common_words = defaultdict(list)
    for word in words:
        found = [(model, ids) for model in sources if (ids := matches[word, model]) != NO_IDS]
        alternatives = (
            match_search(word, model.search_text)
            if ids is None
            else _match_ids(sources[model], ids)
            for model, ids in found
        )
        conditions.append(or_(false(), *alternatives))
        match found:
            case [(model, None)]:
                common_words[model].append(word)

    # Words that are each common in one model can still be rare together.
    joint_matches = _find_ids(
        (" ".join(group), model) for model, group in common_words.items() if len(group) > 1
    )
    for (_, model), ids in joint_matches.items():
        if ids is not None:
            conditions.append(_match_ids(sources[model], ids))
    return conditions


def _find_ids(searches: Iterable[tuple[str, Any]]) -> dict[tuple[str, Any], str | None]:
    """Return the ids that each (search, model) matches, or None if they are too many to list.

    The ids stay in PostgreSQL's array syntax, since they only go into the next statement.
    """
    id_arrays = {(search, model): _select_id_array(search, model) for search, model in searches}
    values = db.session.execute(select(*id_arrays.values())).one() if id_arrays else ()
    return dict(zip(id_arrays, values, strict=True))


def _select_id_array(search: str, model: Any) -> ScalarSelect[str | None]:
    statement = select(model.id).where(match_search(search, model.search_text))
    matches = statement.limit(MAX_RESOLVED_ID_COUNT + 1).subquery()
    ids = func.coalesce(cast(func.array_agg(matches.c.id), Text), NO_IDS)
    return select(ids).having(func.count() <= MAX_RESOLVED_ID_COUNT).scalar_subquery()


def _match_ids(key: SQLColumnExpression[Any], ids: str) -> ColumnElement[bool]:
    return key == any_(cast(literal(ids, Text), ARRAY(Uuid)))


def _build_pattern(word: str) -> ColumnElement[str]:
    """LIKE, unlike strpos, can use a trigram index, and the planner can estimate its matches."""
    escaped_word = re.sub(r"[\\%_]", r"\\\g<0>", word)
    return func.fold_search(f"%{escaped_word}%")
