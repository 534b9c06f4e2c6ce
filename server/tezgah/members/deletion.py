"""Deletes a user's personal data. Their memberships remain, anonymized, for the history."""

import re
from functools import partial
from uuid import UUID

from sqlalchemy import delete, func, select, update

from tezgah.auth.models import SignInCode
from tezgah.companies.services import lock_company
from tezgah.core.clock import get_current_time
from tezgah.core.context import get_user_session, set_company_id
from tezgah.core.events import (
    Resource,
    list_recipient_rooms,
    publish_changes,
    publish_profile_change,
)
from tezgah.core.identity import Company, Invite, InviteStatus, Member, User
from tezgah.core.records import get_record, update_record
from tezgah.core.transaction import run_after_commit
from tezgah.extensions import db
from tezgah.members.services import check_has_admin
from tezgah.members.stored_responses import replace_in_stored_responses
from tezgah.notifications.models import Notification
from tezgah.personnel.models import Person

DELETED_USER_NAME = "Silinmiş kullanıcı"


def delete_current_user() -> None:
    user = db.session.get_one(User, get_user_session().user_id, with_for_update=True)
    memberships = db.session.execute(
        select(Member.id, Member.company_id)
        .where(Member.user_id == user.id)
        .order_by(Member.company_id)  # The lock order of concurrent deletions.
        .execution_options(all_companies=True)
    ).all()
    for member_id, company_id in memberships:
        set_company_id(company_id)
        _anonymize_member(member_id)

    inviting_company_ids = db.session.scalars(
        delete(Invite)
        .where(Invite.email == user.email)
        .returning(Invite.company_id)
        .execution_options(all_companies=True)
    ).all()
    company_ids = {*inviting_company_ids, *(row.company_id for row in memberships)}
    replace_in_stored_responses(company_ids, user.email, DELETED_USER_NAME)
    db.session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    # Cascades to the user's sessions and idempotency records.
    db.session.execute(delete(User).where(User.id == user.id))
    run_after_commit(partial(publish_profile_change, user.id))


def _anonymize_member(member_id: UUID) -> None:
    company = lock_company()
    member = get_record(Member, member_id)
    persons = db.session.scalars(select(Person).where(Person.member_id == member_id)).all()
    db.session.execute(delete(Notification).where(Notification.member_id == member_id))
    for name in {member.name, *(person.name for person in persons)}:
        _redact_notifications(name)
        replace_in_stored_responses([company.id], name, DELETED_USER_NAME)

    anonymous_values = {"name": DELETED_USER_NAME, "active": False}
    for person in persons:
        update_record(person, anonymous_values)
    update_record(member, anonymous_values | {"user_id": None, "email": None})

    if db.session.scalar(select(Member.id).where(Member.active).limit(1)):
        check_has_admin(company)
    else:
        _close_company(company)
    # mark_changed would reach only the last company, and any resource may show the name.
    run_after_commit(partial(publish_changes, list_recipient_rooms(list(Resource))))


def _close_company(company: Company) -> None:
    company.closed_at = company.closed_at or get_current_time()
    db.session.execute(
        update(Invite)
        .where(Invite.status == InviteStatus.PENDING)
        .values(status=InviteStatus.REVOKED)
    )


def _redact_notifications(name: str) -> None:
    """Replace name, as whole words, where a notification quotes text that someone typed."""
    pattern = rf"(?<!\w){re.escape(name)}(?!\w)"
    for column in (Notification.title, Notification.body):
        db.session.execute(
            update(Notification)
            .where(func.strpos(column, name) > 0)
            .values({column: column.regexp_replace(pattern, DELETED_USER_NAME, flags="g")})
        )
