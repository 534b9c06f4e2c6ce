"""Search by words, in columns that hold folded text (search_column)."""

import re
from collections.abc import Mapping
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Index,
    SQLColumnExpression,
    and_,
    false,
    func,
    or_,
    select,
    true,
)

from tezgah.extensions import db

TRIGRAM_LENGTH = 3
MAX_RESOLVED_WORD_COUNT = 4
MAX_RESOLVED_ID_COUNT = 500

# Maps a key column of the listed rows to the model, with a search_text, that it identifies.
SearchSources = Mapping[SQLColumnExpression[Any], Any]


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
    columns = [model.search_text for model in sources.values()]
    return and_(
        match_search(" ".join(words[len(resolved_words) :]), *columns),
        *_resolve_words(resolved_words, sources),
    )


def _resolve_words(words: list[str], sources: SearchSources) -> list[ColumnElement[bool]]:
    """Return one condition per word. A word that is common in a model keeps its LIKE there."""
    if not words:
        return []
    id_arrays = [_select_matching_ids(word, model) for word in words for model in sources.values()]
    id_lists = iter(db.session.execute(select(*id_arrays)).one())
    conditions = []
    for word in words:
        alternatives: list[ColumnElement[bool]] = []
        for key, model in sources.items():
            ids = next(id_lists)
            if len(ids) > MAX_RESOLVED_ID_COUNT:
                alternatives.append(match_search(word, model.search_text))
            elif ids:
                alternatives.append(key.in_(ids))
        conditions.append(or_(false(), *alternatives))
    return conditions


def _select_matching_ids(word: str, model: Any) -> ColumnElement[Any]:
    statement = select(model.id).where(match_search(word, model.search_text))
    return func.array(statement.limit(MAX_RESOLVED_ID_COUNT + 1).scalar_subquery())


def _build_pattern(word: str) -> ColumnElement[str]:
    """LIKE, unlike strpos, can use a trigram index, and the planner can estimate its matches."""
    escaped_word = re.sub(r"[\\%_]", r"\\\g<0>", word)
    return func.fold_search(f"%{escaped_word}%")
