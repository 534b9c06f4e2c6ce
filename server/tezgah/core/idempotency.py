"""Idempotency keys: a repeated request returns the first response and writes nothing."""

import hashlib
import json
from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from flask import Response, request
from sqlalchemy import ForeignKey, Text, bindparam, update
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import Mapped, mapped_column

from tezgah.core.bulk import get_table
from tezgah.core.clock import get_current_time
from tezgah.core.context import find_company_id, get_member, get_user_session
from tezgah.core.errors import ConflictError, InvalidInputError
from tezgah.core.events import Resource
from tezgah.core.models import TIMESTAMP
from tezgah.core.modules import Module
from tezgah.core.transaction import mark_changed
from tezgah.extensions import Base, db

IDEMPOTENCY_HEADER = "Idempotency-Key"
MAX_KEY_LENGTH = 128


class IdempotencyRecord(Base):
    """Belongs to a user, since creating or joining a company is idempotent too."""

    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"))
    request_path: Mapped[str]
    request_hash: Mapped[str]
    # The member's modules, which decided the prices and costs that response_body shows.
    modules: Mapped[list[str]] = mapped_column(ARRAY(Text))
    response_status: Mapped[int | None]
    response_body: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(TIMESTAMP, default=get_current_time, index=True)


_RECORDS = get_table(IdempotencyRecord)
_INSERT_RECORD = insert(_RECORDS).on_conflict_do_nothing()
_UPDATE_RECORD = update(_RECORDS).where(
    _RECORDS.c.user_id == bindparam("record_user_id"), _RECORDS.c.key == bindparam("record_key")
)


def run_idempotently(key: str, handle_request: Callable[[], Response]) -> Response:
    """Store key and response in the request's own transaction, so a refusal frees the key.

    A concurrent request with the same key waits on the insert until the first one ends.
    """
    if len(key) > MAX_KEY_LENGTH or not key.isprintable():
        raise InvalidInputError(
            "invalid_idempotency_key",
            f"{IDEMPOTENCY_HEADER} must be at most {MAX_KEY_LENGTH} printable characters",
        )
    user_id = get_user_session().user_id
    request_hash = _hash_request()
    values = {
        "user_id": user_id,
        "key": key,
        "company_id": find_company_id(),
        "request_path": request.path,
        "request_hash": request_hash,
        "modules": _list_held_modules(),
    }
    if not db.session.connection().execute(_INSERT_RECORD, values).rowcount:
        return _replay_response(db.session.get_one(IdempotencyRecord, (user_id, key)), request_hash)

    response = handle_request()
    db.session.connection().execute(
        _UPDATE_RECORD,
        {
            "record_user_id": user_id,
            "record_key": key,
            "response_status": response.status_code,
            "response_body": response.get_data(as_text=True),
        },
    )
    return response


def _hash_request() -> str:
    """Hash what the request means; a retried upload differs in its multipart boundary."""
    digest = hashlib.sha256(f"{request.method} {request.full_path} {find_company_id()}".encode())
    digest.update(json.dumps(sorted(request.form.items(multi=True))).encode())
    for upload in request.files.values():
        digest.update(upload.read())
        upload.seek(0)
    digest.update(request.get_data())
    return digest.hexdigest()


def _list_held_modules() -> list[str]:
    if not find_company_id():
        return []
    member = get_member()
    return [module for module in Module if member.has_module(module)]


def _replay_response(record: IdempotencyRecord, request_hash: str) -> Response:
    is_same_route = record.request_path == request.path and record.company_id == find_company_id()
    if is_same_route and not set(record.modules) <= set(_list_held_modules()):
        raise ConflictError(
            "already_saved", "the request was saved, but the member has since lost a module"
        )
    if record.request_hash == request_hash:
        if record.company_id:
            # The first attempt may have died between its commit and its events.
            mark_changed(*Resource)
        return Response(record.response_body, record.response_status, mimetype="application/json")
    raise InvalidInputError(
        "idempotency_key_reused",
        f"{IDEMPOTENCY_HEADER} {record.key!r} was already used with another request",
        response=json.loads(record.response_body or "null") if is_same_route else None,
    )
