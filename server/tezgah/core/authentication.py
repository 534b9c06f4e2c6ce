"""Resolves a bearer token to its session and membership, from the database on every call."""

from functools import lru_cache
from uuid import UUID

from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, select

from tezgah.core.clock import get_current_time
from tezgah.core.context import set_member, set_user_session
from tezgah.core.errors import AuthenticationError, ForbiddenError, InvalidInputError
from tezgah.core.identity import Member, UserSession
from tezgah.extensions import db

_SESSION_WITH_MEMBERS = (
    select(UserSession, Member)
    .outerjoin(Member, (Member.user_id == UserSession.user_id) & Member.active)
    .where(
        UserSession.id == bindparam("user_session_id"), UserSession.expires_at > bindparam("now")
    )
    .execution_options(all_companies=True)
)


def authenticate_user(token: str) -> list[Member]:
    """Make the token's session the current one, and return its user's active memberships."""
    parameters = {"user_session_id": _read_session_id(token), "now": get_current_time()}
    rows = db.session.execute(_SESSION_WITH_MEMBERS, parameters).all()
    if not rows:
        raise AuthenticationError("invalid_token", "bearer token has expired or been revoked")
    set_user_session(rows[0].UserSession)
    return [row.Member for row in rows if row.Member]


def authenticate_member(token: str, company_id: str | None) -> Member:
    """Make the user's membership of company_id, or else their only one, the current member."""
    members = [
        member
        for member in authenticate_user(token)
        if not company_id or str(member.company_id) == company_id.lower()
    ]
    if not members:
        raise ForbiddenError("not_a_member", "user has no active membership of the company")
    if len(members) > 1:
        raise InvalidInputError(
            "company_required", f"X-Company-Id is required with {len(members)} active memberships"
        )
    set_member(members[0])
    return members[0]


@lru_cache(maxsize=1024)
def _read_session_id(token: str) -> UUID:
    """Only the signature check is cached; the session's row decides expiry and revocation."""
    try:
        return UUID(decode_token(token)["sub"])
    except (PyJWTError, JWTExtendedException) as error:
        raise AuthenticationError(
            "invalid_token", "bearer token is missing, malformed or expired"
        ) from error
