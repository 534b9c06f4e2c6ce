"""Sums a report's facts by group, and lists the records behind a group."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import date
from typing import Any

from sqlalchemy import (
    Exists,
    FromClause,
    Select,
    Subquery,
    Text,
    cast,
    exists,
    func,
    null,
    select,
    union_all,
)

from tezgah.core.errors import InvalidInputError
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.references import RefType
from tezgah.extensions import db
from tezgah.products.models import Unit

Figures = dict[str, Any]
# The key of a group whose column is null, such as output without a machine.
NO_KEY = "none"


@dataclass(frozen=True)
class Grouping:
    """column is the facts' key column; model, if given, is the table that names each key."""

    column: str
    model: Any = None
    # Whether groups are split by unit. Quantities are summed only if they are.
    has_unit: bool = False


@dataclass(frozen=True)
class Report:
    """select_facts gives rows of day, unit, ref_id, the groupings' columns and the measures.

    Every measure is additive, and the first one ranks the groups. select_records gives the id,
    no and title of each record that a ref_id names, and a sort_key where no has no index.
    """

    select_facts: Callable[[date, date], Select[*tuple[Any, ...]]]
    measures: Sequence[str]
    groupings: Mapping[str, Grouping]
    ref_type: RefType
    select_records: Callable[[], Select[*tuple[Any, ...]]]
    # Whether the measures are quantities, which have one total per unit.
    has_unit_totals: bool = False

    def get_grouping(self, group_by: str) -> Grouping:
        if group_by not in self.groupings:
            message = f"groupBy is {group_by!r}, expected one of {', '.join(self.groupings)}"
            raise InvalidInputError("invalid", message, field="groupBy")
        return self.groupings[group_by]


@dataclass(frozen=True)
class ReportQuery:
    group_by: str
    from_date: date
    to_date: date
    unit: Unit | None = None


@dataclass(frozen=True)
class Summary:
    """totals holds one total, or one per unit. It and group_count cover the omitted groups too."""

    groups: list[Figures]
    totals: list[Figures]
    group_count: int


def select_groups(report: Report, query: ReportQuery) -> Select[*tuple[Any, ...]]:
    """Select days in their order, and any other groups from the largest to the smallest."""
    groups = _select_sums(report, query, report.get_grouping(query.group_by))
    return _select_named_groups(report, query, groups.subquery())


def summarize_groups(report: Report, query: ReportQuery, limit: int | None) -> Summary:
    """Return the first limit groups of select_groups, and the totals."""
    grouping = report.get_grouping(query.group_by)
    if report.has_unit_totals or not grouping.has_unit:
        return _rank_groups(report, query, grouping, limit)
    # Neither the ranking nor the total needs quantities, so only the first groups get theirs.
    summary = _rank_groups(report, query, replace(grouping, has_unit=False), limit)
    statement = _select_sums(report, query, grouping)
    keys = [group["key"] for group in summary.groups]
    groups = statement.where(statement.selected_columns.key.in_(keys)).subquery()
    return replace(summary, groups=_fetch_figures(_select_named_groups(report, query, groups)))


def list_records(report: Report, query: ReportQuery, key: str, page: PageRequest) -> Page[Figures]:
    """List the records that make up the group with key, newest first, each with its share.

    A page is found from the facts' last days, so that only its own records are summed.
    """
    facts = _select_group_facts(report, query, key)
    records = report.select_records().subquery()
    sort_keys = [facts.c.day, records.c.get("sort_key", records.c.no)]
    statement = (
        select(facts.c.ref_id, facts.c.day.label("date"), records.c.no, records.c.title)
        .join(records, records.c.id == facts.c.ref_id)
        .group_by(*sort_keys, facts.c.ref_id, records.c.no, records.c.title)
    )
    if query.group_by != "day":
        statement = statement.having(~_match_later_fact(report, query, key, facts))
    rows = paginate(statement, page, sort_keys, descending=True)

    grouping = report.get_grouping(query.group_by)
    keys = [facts.c.ref_id, *([facts.c.unit] if grouping.has_unit else [])]
    shares = db.session.execute(
        select(*keys, *_sum_measures(report, facts, grouping))
        .where(facts.c.ref_id.in_([row.ref_id for row in rows.items]))
        .group_by(*keys)
    )
    figures = {share.ref_id: share._asdict() for share in shares}
    items = [
        {**row._asdict(), **figures[row.ref_id], "ref_type": report.ref_type}
        for row in rows.items
        # A reversal can remove a record from the group between the two statements.
        if row.ref_id in figures
    ]
    return Page(items, rows.next_cursor)


def _rank_groups(
    report: Report, query: ReportQuery, grouping: Grouping, limit: int | None
) -> Summary:
    """One statement sums the facts once, and returns the first groups and a row for each total."""
    groups = _select_sums(report, query, grouping).cte()
    first_groups = (
        select(groups, null().label("group_count"))
        .order_by(*_build_group_order(report, query, groups))
        .limit(limit)
    )
    units = {"unit": groups.c.unit} if report.has_unit_totals else {}
    sums = {name: func.sum(groups.c[name]) for name in report.measures if name in groups.c}
    total_columns = units | sums
    totals = (
        select(*(total_columns.get(column.name, null()) for column in groups.c), func.count())
        .group_by(*units.values())
        .having(func.count() > 0)
    )
    rows = _fetch_figures(
        _select_named_groups(report, query, union_all(first_groups, totals).subquery())
    )
    total_rows = [row for row in rows if row["group_count"]]
    return Summary(
        groups=[row for row in rows if not row["group_count"]],
        totals=[{name: row.get(name) for name in ("unit", *sums)} for row in total_rows],
        group_count=sum(row["group_count"] for row in total_rows),
    )


def _select_sums(
    report: Report, query: ReportQuery, grouping: Grouping
) -> Select[*tuple[Any, ...]]:
    facts = _select_facts(report, query).subquery()
    keys = [facts.c[grouping.column].label("key"), *([facts.c.unit] if grouping.has_unit else [])]
    return select(*keys, *_sum_measures(report, facts, grouping)).group_by(*keys)


def _select_named_groups(
    report: Report, query: ReportQuery, groups: Subquery
) -> Select[*tuple[Any, ...]]:
    model = report.get_grouping(query.group_by).model
    name = model.name if model else null()
    key = func.coalesce(cast(groups.c.key, Text), NO_KEY)
    figures = [column for column in groups.c if column is not groups.c.key]
    statement = select(key.label("key"), *figures, name.label("name")).select_from(groups)
    if model:
        statement = statement.outerjoin(model, model.id == groups.c.key)
    return statement.order_by(*_build_group_order(report, query, groups))


def _fetch_figures(statement: Select[*tuple[Any, ...]]) -> list[Figures]:
    return [row._asdict() for row in db.session.execute(statement)]


def _build_group_order(report: Report, query: ReportQuery, groups: FromClause) -> list[Any]:
    rank = groups.c[report.measures[0]].desc().nulls_last()
    return [groups.c.key, rank] if query.group_by == "day" else [rank, groups.c.key]


def _select_group_facts(report: Report, query: ReportQuery, key: str) -> Subquery:
    if query.group_by == "day" and (day := _parse_key(key, date)):
        query = replace(query, from_date=max(day, query.from_date), to_date=min(day, query.to_date))
    statement = _select_facts(report, query)
    column = statement.selected_columns[report.get_grouping(query.group_by).column]
    return statement.where(column == _parse_key(key, column.type.python_type)).subquery()


def _match_later_fact(report: Report, query: ReportQuery, key: str, facts: Subquery) -> Exists:
    later_facts = _select_group_facts(report, query, key).c
    return exists().where(later_facts.ref_id == facts.c.ref_id, later_facts.day > facts.c.day)


def _select_facts(report: Report, query: ReportQuery) -> Select[*tuple[Any, ...]]:
    statement = report.select_facts(query.from_date, query.to_date)
    if query.unit and report.has_unit_totals:
        return statement.where(statement.selected_columns.unit == query.unit)
    return statement


def _sum_measures(report: Report, facts: Subquery, grouping: Grouping) -> list[Any]:
    names = [name for name in report.measures if grouping.has_unit or name != "qty"]
    return [func.sum(facts.c[name]).label(name) for name in names]


def _parse_key(key: str, key_type: type[Any]) -> Any:
    """Return key as a value of its column's type, so that an index can find its facts."""
    if key == NO_KEY:
        return None
    try:
        return date.fromisoformat(key) if key_type is date else key_type(key)
    except ValueError as error:
        message = f"key is {key!r}, expected a {key_type.__name__} or {NO_KEY!r}"
        raise InvalidInputError("invalid", message, field="key") from error
