from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, or_, true


def match_search(search: str | None, *columns: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Require each word of search in one of columns, which hold folded text (search_column)."""
    return and_(
        true(),
        *(
            or_(*(func.strpos(column, func.fold_search(word)) > 0 for column in columns))
            for word in (search or "").split()
        ),
    )
