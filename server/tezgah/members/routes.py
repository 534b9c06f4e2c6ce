from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tezgah.companies.schemas import InviteSchema, MemberSchema, MembershipSchema
from tezgah.core.access import require_admin, require_member, require_user
from tezgah.core.context import get_company_id
from tezgah.core.identity import Invite, Member
from tezgah.core.pagination import Page
from tezgah.core.records import get_record
from tezgah.extensions import limiter
from tezgah.members import deletion, invites, services, unconfirmed_saves
from tezgah.members.schemas import (
    InviteAcceptanceSchema,
    InviteCreationSchema,
    InvitePageSchema,
    InviteQuerySchema,
    MemberDetailSchema,
    MemberNameSchema,
    MemberPageSchema,
    MemberQuerySchema,
    MemberUpdateSchema,
    SaveKeySchema,
    SaveOutcomeSchema,
)

INVITE_LIMIT_PER_COMPANY = "200/day"

blueprint = Blueprint("members", __name__)


@blueprint.get("/members")
@require_admin
@blueprint.arguments(MemberQuerySchema(), location="query")
@blueprint.response(200, MemberPageSchema)
def list_members(query: dict[str, Any]) -> Page[Member]:
    return services.list_members(**query)


@blueprint.get("/members/<uuid:member_id>")
@require_admin
@blueprint.response(200, MemberDetailSchema)
def get_member(member_id: UUID) -> Member:
    return get_record(Member, member_id)


@blueprint.patch("/members/<uuid:member_id>")
@require_admin
@blueprint.arguments(MemberUpdateSchema())
@blueprint.response(200, MemberSchema)
def update_member(values: dict[str, Any], member_id: UUID) -> Member:
    return services.update_member(member_id, **values)


@blueprint.patch("/me")
@require_member
@blueprint.arguments(MemberNameSchema())
@blueprint.response(200, MemberSchema)
def rename_current_member(values: dict[str, Any]) -> Member:
    return services.rename_current_member(**values)


@blueprint.delete("/me")
@require_user
@blueprint.response(204)
def delete_current_user() -> None:
    deletion.delete_current_user()


@blueprint.post("/me/saves/resolve")
@require_member
@blueprint.arguments(SaveKeySchema())
@blueprint.response(200, SaveOutcomeSchema)
def resolve_save(values: dict[str, Any]) -> dict[str, Any]:
    return unconfirmed_saves.resolve_save(**values)


@blueprint.get("/invites")
@require_admin
@blueprint.arguments(InviteQuerySchema(), location="query")
@blueprint.response(200, InvitePageSchema)
def list_invites(query: dict[str, Any]) -> Page[Invite]:
    return invites.list_invites(**query)


@blueprint.post("/invites")
@require_admin
@blueprint.arguments(InviteCreationSchema())
@blueprint.response(201, InviteSchema)
def create_invite(values: dict[str, Any]) -> Invite:
    with limiter.limit(INVITE_LIMIT_PER_COMPANY, key_func=lambda: str(get_company_id())):
        return invites.create_invite(**values)


@blueprint.post("/invites/<uuid:invite_id>/revoke")
@require_admin
@blueprint.response(200, InviteSchema)
def revoke_invite(invite_id: UUID) -> Invite:
    return invites.revoke_invite(invite_id)


@blueprint.post("/invites/<uuid:invite_id>/accept")
@require_user
@blueprint.arguments(InviteAcceptanceSchema())
@blueprint.response(200, MembershipSchema)
def accept_invite(values: dict[str, Any], invite_id: UUID) -> Member:
    return invites.accept_invite(invite_id, **values)


@blueprint.post("/invites/<uuid:invite_id>/decline")
@require_user
@blueprint.response(200, InviteSchema)
def decline_invite(invite_id: UUID) -> Invite:
    return invites.decline_invite(invite_id)
