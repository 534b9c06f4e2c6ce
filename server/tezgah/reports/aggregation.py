"""Sums a report's facts by group, and lists the records behind a group."""

from collections import defaultdict
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any

from sqlalchemy import Select, Subquery, Text, cast, func, null, select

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
    no and title of each record that a ref_id names.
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


def list_groups(report: Report, query: ReportQuery) -> list[Figures]:
    """Return days in their order, and any other groups from the largest to the smallest."""
    grouping = report.get_grouping(query.group_by)
    facts = _select_facts(report, query)
    keys = [facts.c[grouping.column].label("key"), *([facts.c.unit] if grouping.has_unit else [])]
    groups = select(*keys, *_sum_measures(report, facts, grouping)).group_by(*keys).subquery()

    name = grouping.model.name if grouping.model else null()
    key = func.coalesce(cast(groups.c.key, Text), NO_KEY)
    figures = [column for column in groups.c if column is not groups.c.key]
    statement = select(key.label("key"), *figures, name.label("name")).select_from(groups)
    if grouping.model:
        statement = statement.outerjoin(grouping.model, grouping.model.id == groups.c.key)
    if query.group_by != "day":
        statement = statement.order_by(groups.c[report.measures[0]].desc().nulls_last())
    return [row._asdict() for row in db.session.execute(statement.order_by(groups.c.key))]


def sum_groups(report: Report, groups: Sequence[Figures]) -> list[Figures]:
    """Return one total, or one per unit. A measure that is null in every group stays null."""
    groups_by_unit = defaultdict(list)
    for group in groups:
        groups_by_unit[group["unit"] if report.has_unit_totals else None].append(group)
    measures = [name for name in report.measures if report.has_unit_totals or name != "qty"]
    return [
        {"unit": unit, **{name: _sum_known(unit_groups, name) for name in measures}}
        for unit, unit_groups in groups_by_unit.items()
    ]


def list_records(report: Report, query: ReportQuery, key: str, page: PageRequest) -> Page[Figures]:
    """List the records that make up the group with key, newest first, each with its share."""
    grouping = report.get_grouping(query.group_by)
    facts = _select_facts(report, query)
    keys = [facts.c.ref_id, *([facts.c.unit] if grouping.has_unit else [])]
    shares = (
        select(*keys, func.max(facts.c.day).label("date"), *_sum_measures(report, facts, grouping))
        .where(_match_key(facts, grouping, key))
        .group_by(*keys)
        .subquery()
    )
    records = report.select_records().subquery()
    statement = select(shares, records.c.no, records.c.title).join(
        records, records.c.id == shares.c.ref_id
    )
    rows = paginate(statement, page, [shares.c.date, records.c.no], descending=True)
    items = [{**row._asdict(), "ref_type": report.ref_type} for row in rows.items]
    return Page(items, rows.next_cursor)


def _select_facts(report: Report, query: ReportQuery) -> Subquery:
    statement = report.select_facts(query.from_date, query.to_date)
    if query.unit and report.has_unit_totals:
        statement = statement.where(statement.selected_columns.unit == query.unit)
    return statement.subquery()


def _sum_measures(report: Report, facts: Subquery, grouping: Grouping) -> list[Any]:
    names = [name for name in report.measures if grouping.has_unit or name != "qty"]
    return [func.sum(facts.c[name]).label(name) for name in names]


def _match_key(facts: Subquery, grouping: Grouping, key: str) -> Any:
    column = facts.c[grouping.column]
    return column.is_(None) if key == NO_KEY else cast(column, Text) == key


def _sum_known(groups: Sequence[Figures], measure: str) -> Any:
    values = [group[measure] for group in groups if group[measure] is not None]
    return sum(values) if values else None
