"""Invites: an admin sends or revokes one, and the owner of the address accepts or declines it."""

from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import select

from tezgah.companies.services import add_member, lock_company
from tezgah.core.context import get_user_session, set_company_id
from tezgah.core.errors import ConflictError, NotFoundError
from tezgah.core.events import Resource, publish_profile_change
from tezgah.core.identity import Invite, InviteStatus, Member, User
from tezgah.core.mail import enqueue_mail, send_mail
from tezgah.core.pagination import Page, PageRequest, paginate
from tezgah.core.records import add_record, get_record, translate_violation, update_record
from tezgah.core.transaction import mark_changed, run_after_commit
from tezgah.extensions import db
from tezgah.members.services import normalize_permissions

INVITE_MAIL_SUBJECT = "Tezgah'ta bir firmaya davet edildiniz"
INVITE_MAIL_BODY = """Sizi Tezgah'ta ekibine davet eden firma: {company_name}

Katılmak için Tezgah uygulamasını açın ve bu adresle giriş yapın: {email}
Şifre gerekmez; giriş kodunuz e-postayla gelir.

Bu firmayı tanımıyorsanız bu iletiyi yok sayabilirsiniz.
"""


def list_invites(page: PageRequest, status: InviteStatus | None = None) -> Page[Invite]:
    statement = select(Invite).where(Invite.status == status) if status else select(Invite)
    return paginate(statement, page, [Invite.created_at, Invite.id], descending=True)


def create_invite(email: str, **permissions: Any) -> Invite:
    company = lock_company()
    member = db.session.scalar(select(Member).where(Member.email == email))
    if member:
        code = "already_member" if member.active else "already_inactive_member"
        raise ConflictError(code, f"email belongs to member {member.id}", field="email")
    duplicate_error = ConflictError("already_invited", "email has a pending invite", field="email")
    with translate_violation(duplicate_error):
        invite = add_record(Invite(email=email, **normalize_permissions(permissions)))
    _announce_change(invite)
    body = INVITE_MAIL_BODY.format(company_name=company.name, email=email)
    # Before the commit, so that an invite whose mail cannot be queued is not saved.
    enqueue_mail(send_mail, email, INVITE_MAIL_SUBJECT, body)
    return invite


def revoke_invite(invite_id: UUID) -> Invite:
    return _close_invite(invite_id, InviteStatus.REVOKED)


def decline_invite(invite_id: UUID) -> Invite:
    _select_inviting_company(invite_id)
    return _close_invite(invite_id, InviteStatus.REVOKED)


def accept_invite(invite_id: UUID, name: str | None) -> Member:
    _select_inviting_company(invite_id)
    invite = _close_invite(invite_id, InviteStatus.ACCEPTED)
    mark_changed(Resource.PERSONNEL)
    return add_member(
        get_user_session().user,
        name,
        modules=invite.modules,
        is_admin=invite.is_admin,
        can_approve=invite.can_approve,
    )


def _select_inviting_company(invite_id: UUID) -> None:
    """Make the invite's company the current one, if the invite is addressed to the caller."""
    company_id = db.session.scalar(
        select(Invite.company_id)
        .where(Invite.id == invite_id, Invite.email == get_user_session().user.email)
        .execution_options(all_companies=True)
    )
    if company_id is None:
        raise NotFoundError("not_found", f"Invite with id {invite_id} does not exist")
    set_company_id(company_id)


def _close_invite(invite_id: UUID, status: InviteStatus) -> Invite:
    lock_company()
    invite = get_record(Invite, invite_id)
    if invite.status != InviteStatus.PENDING:
        raise ConflictError("invite_not_pending", f"invite {invite_id} is {invite.status}")
    _announce_change(invite)
    return update_record(invite, {"status": status})


def _announce_change(invite: Invite) -> None:
    mark_changed(Resource.MEMBERS)
    user_id = db.session.scalar(select(User.id).where(User.email == invite.email))
    if user_id:
        run_after_commit(partial(publish_profile_change, user_id))
