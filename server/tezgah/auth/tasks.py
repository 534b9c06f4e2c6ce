from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from tezgah.auth.models import SignInCode
from tezgah.core.clock import get_current_time
from tezgah.core.idempotency import IdempotencyRecord
from tezgah.core.identity import UserSession
from tezgah.core.transaction import commit_transaction
from tezgah.extensions import db

IDEMPOTENCY_RECORD_LIFETIME = timedelta(days=7)


@shared_task
def delete_expired_records() -> None:
    """Delete expired sign-in codes, sessions and idempotency records."""
    now = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= now))
    db.session.execute(
        delete(IdempotencyRecord).where(
            IdempotencyRecord.created_at <= now - IDEMPOTENCY_RECORD_LIFETIME
        )
    )
    commit_transaction()
