"""Sign-in by e-mailed one-time code."""

import hmac
import secrets
from datetime import timedelta
from typing import Any

from flask import current_app
from flask_jwt_extended import create_access_token
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tezgah.auth.code_mail import send_code_mail
from tezgah.auth.models import SignInCode
from tezgah.companies.services import get_profile
from tezgah.core.clock import get_current_time
from tezgah.core.context import get_user_session
from tezgah.core.errors import AuthenticationError
from tezgah.core.identity import User, UserSession
from tezgah.core.mail import enqueue_mail
from tezgah.core.transaction import commit_transaction
from tezgah.extensions import db

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def send_sign_in_code(email: str) -> None:
    code = f"{secrets.randbelow(10**6):06d}"
    code_hash = _hash_code(email, code)
    values = {
        "code_hash": code_hash,
        "expires_at": get_current_time() + CODE_LIFETIME,
        "attempt_count": 0,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=["email"], set_=values)
    )
    commit_transaction()  # The worker sends only a code that it finds stored.
    enqueue_mail(send_code_mail, email, code, code_hash)


def sign_in(email: str, code: str) -> dict[str, Any]:
    _consume_code(email, code)
    user = get_or_create_user(email)
    return {"token": create_session_token(user), **get_profile(user)}


def sign_out() -> None:
    db.session.delete(get_user_session())


def get_or_create_user(email: str) -> User:
    db.session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return db.session.scalars(select(User).where(User.email == email)).one()


def create_session_token(user: User) -> str:
    expires_at = get_current_time() + current_app.config["JWT_ACCESS_TOKEN_EXPIRES"]
    user_session = UserSession(user_id=user.id, expires_at=expires_at)
    db.session.add(user_session)
    db.session.flush()
    token: str = create_access_token(identity=str(user_session.id))
    return token


def _consume_code(email: str, code: str) -> None:
    error = AuthenticationError("invalid_code", "code is wrong, expired or used", field="code")
    stored_code = db.session.get(SignInCode, email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise error
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(email, code)):
        stored_code.attempt_count += 1
        commit_transaction()  # The attempt must count although the request is refused.
        raise error
    db.session.delete(stored_code)


def _hash_code(email: str, code: str) -> str:
    secret_key = current_app.config["SECRET_KEY"].encode()
    return hmac.new(secret_key, f"{email}:{code}".encode(), "sha256").hexdigest()
