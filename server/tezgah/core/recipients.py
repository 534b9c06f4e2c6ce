"""The members whom a transaction's events and notifications can reach."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, func, select

from tezgah.core.bulk import get_table
from tezgah.core.clock import get_current_time
from tezgah.core.context import get_company_id
from tezgah.core.identity import Member, PermissionChecks, UserSession
from tezgah.extensions import db


@dataclass
class Recipient(PermissionChecks):
    id: UUID
    modules: list[str]
    is_admin: bool
    can_approve: bool
    session_ids: list[str]  # Of the sessions that have not expired.

    @property
    def rooms(self) -> list[str]:
        return [get_socket_room(self.id, session_id) for session_id in self.session_ids]


_MEMBERS = get_table(Member)
_SESSIONS = get_table(UserSession)
_SESSION_IDS = select(cast(_SESSIONS.c.id, Text)).where(
    _SESSIONS.c.user_id == _MEMBERS.c.user_id, _SESSIONS.c.expires_at > bindparam("now")
)
_ACTIVE_MEMBERS = select(
    *_MEMBERS.c["id", "modules", "is_admin", "can_approve"],
    func.array(_SESSION_IDS.scalar_subquery()).label("session_ids"),
).where(_MEMBERS.c.company_id == bindparam("company_id"), _MEMBERS.c.active)


def get_socket_room(member_id: UUID, user_session_id: UUID | str) -> str:
    return f"{member_id}:{user_session_id}"


def list_recipients() -> list[Recipient]:
    """Return the current company's active members, without flushing the session.

    Each transaction reads them once, so a revoked permission applies to the next.
    """
    company_id = get_company_id()
    cache: dict[UUID, list[Recipient]] = db.session.info.setdefault("recipients", {})
    if company_id not in cache:
        parameters = {"company_id": company_id, "now": get_current_time()}
        rows = db.session.connection().execute(_ACTIVE_MEMBERS, parameters)
        cache[company_id] = [Recipient(**row) for row in rows.mappings()]
    return cache[company_id]
