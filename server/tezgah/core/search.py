import re

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, or_, true


def match_search(search: str | None, *columns: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Require each word of search in one of columns, which hold folded text (search_column)."""
    return and_(
        true(),
        *(
            or_(*(column.like(_build_pattern(word)) for column in columns))
            for word in (search or "").split()
        ),
    )


def _build_pattern(word: str) -> ColumnElement[str]:
    """LIKE, unlike strpos, can use a trigram index, and the planner can estimate its matches."""
    escaped_word = re.sub(r"[\\%_]", r"\\\g<0>", word)
    return func.fold_search(f"%{escaped_word}%")
