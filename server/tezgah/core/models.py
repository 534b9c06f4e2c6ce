"""Base classes and column types that every table shares."""

from datetime import datetime
from enum import StrEnum
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import (
    Computed,
    DateTime,
    Enum,
    ForeignKey,
    ForeignKeyConstraint,
    Numeric,
    Text,
    UniqueConstraint,
    Uuid,
    bindparam,
    event,
)
from sqlalchemy.orm import (
    Mapped,
    MappedColumn,
    ORMExecuteState,
    Relationship,
    Session,
    mapped_column,
    relationship,
    with_loader_criteria,
)

from tezgah.core.clock import get_current_time
from tezgah.core.context import find_company_id, get_company_id
from tezgah.core.decimals import COST_PLACES, MONEY_PLACES, QUANTITY_PLACES, RECIPE_QUANTITY_PLACES
from tezgah.core.ids import create_id
from tezgah.extensions import Base

QUANTITY = Numeric(38, QUANTITY_PLACES)
RECIPE_QUANTITY = Numeric(38, RECIPE_QUANTITY_PLACES)
MONEY = Numeric(38, MONEY_PLACES)
COST = Numeric(48, COST_PLACES)
PERCENTAGE = Numeric(5, 2)
TIMESTAMP = DateTime(timezone=True)
TURKISH_TEXT = Text(collation="tr-TR-x-icu")

# Table options that leave room in each page, so that a posting's update writes no index entry.
FREQUENT_UPDATES = {"postgresql_with": {"fillfactor": 70}}


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=create_id, sort_order=-3)
    created_at: Mapped[datetime] = mapped_column(TIMESTAMP, default=get_current_time, sort_order=-1)


class CompanyScoped:
    """A row of one company. ORM queries see only the current company's rows."""

    company_id: Mapped[UUID] = mapped_column(
        ForeignKey("companies.id"), default=get_company_id, sort_order=-2
    )


class CompanyRecord(CompanyScoped, Record):
    __abstract__ = True


RecordT = TypeVar("RecordT", bound=CompanyRecord)

_CURRENT_COMPANY_ID = bindparam("scope_company_id", callable_=find_company_id, type_=Uuid)
_COMPANY_SCOPE = with_loader_criteria(
    CompanyScoped,
    lambda model: model.company_id == _CURRENT_COMPANY_ID,
    include_aliases=True,
    # A relationship cannot lead to another company's row, so its loader needs no filter.
    propagate_to_loaders=False,
)


@event.listens_for(Session, "do_orm_execute")
def _apply_company_scope(state: ORMExecuteState) -> None:
    """Filter by the current company; with no current company, no row matches.

    The execution option all_companies=True lifts the filter.
    """
    if state.is_insert or state.is_column_load or state.is_relationship_load:
        return
    if state.execution_options.get("all_companies"):
        return
    state.statement = state.statement.options(_COMPANY_SCOPE)


def company_key() -> UniqueConstraint:
    """The key that company_foreign_key references."""
    return UniqueConstraint("company_id", "id")


def company_foreign_key(column_name: str, table_name: str, **options: Any) -> ForeignKeyConstraint:
    """A foreign key that cannot reference another company's row."""
    return ForeignKeyConstraint(
        ["company_id", column_name], [f"{table_name}.company_id", f"{table_name}.id"], **options
    )


def many_to_one(column: str, target: str, **options: Any) -> Relationship[Any]:
    """A joined relationship over column ("Model.column_id") to the model named target."""
    return relationship(
        target, primaryjoin=f"foreign({column}) == {target}.id", **{"lazy": "joined", **options}
    )


def one_to_many(owner: str, column: str, **options: Any) -> Relationship[Any]:
    """The child rows whose column ("Child.owner_id") references the model named owner."""
    return relationship(
        column.partition(".")[0], primaryjoin=f"{owner}.id == foreign({column})", **options
    )


def enum_type(enum_class: type[StrEnum]) -> Enum:
    """Stores the enum's values as text, so that adding one needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def search_column(*column_names: str) -> MappedColumn[str]:
    """A generated column of the folded text of column_names, for match_search."""
    joined_columns = " || ' ' || ".join(f"coalesce({name}, '')" for name in column_names)
    return mapped_column(
        Text, Computed(f"fold_search({joined_columns})", persisted=True), deferred=True
    )


def code_key_column() -> MappedColumn[str]:
    """A generated column of the code column without letter case, for uniqueness."""
    return mapped_column(Text, Computed("fold_code(code)", persisted=True), deferred=True)
