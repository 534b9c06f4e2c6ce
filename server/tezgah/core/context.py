"""The company and member on whose behalf the current request or task runs."""

from typing import TYPE_CHECKING, cast
from uuid import UUID

from flask import g

if TYPE_CHECKING:
    from tezgah.core.identity import Member, UserSession


def set_company_id(company_id: UUID) -> None:
    g.company_id = company_id


def find_company_id() -> UUID | None:
    return cast(UUID | None, g.get("company_id"))


def get_company_id() -> UUID:
    return cast(UUID, g.company_id)


def set_member(member: "Member") -> None:
    g.member = member
    set_company_id(member.company_id)


def get_member() -> "Member":
    return cast("Member", g.member)


def set_user_session(user_session: "UserSession") -> None:
    g.user_session = user_session


def get_user_session() -> "UserSession":
    return cast("UserSession", g.user_session)
