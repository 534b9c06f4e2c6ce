"""Decides the outcome of a request whose response never reached the app."""

import json
from typing import Any

from flask import request
from sqlalchemy.dialects.postgresql import insert

from tezgah.core.context import get_user_session
from tezgah.core.idempotency import IdempotencyRecord
from tezgah.extensions import db


def resolve_save(key: str) -> dict[str, Any]:
    """Return whether a request with the idempotency key was saved, and its document number.

    The insert waits for that request if it is running. Otherwise it reserves the key, so
    that the request is refused if it arrives later.
    """
    user_id = get_user_session().user_id
    db.session.execute(
        insert(IdempotencyRecord)
        .values(user_id=user_id, key=key, request_path=request.path, request_hash="", modules=[])
        .on_conflict_do_nothing()
    )
    record = db.session.get_one(IdempotencyRecord, (user_id, key))
    response = json.loads(record.response_body or "{}")
    return {"is_saved": record.response_status is not None, "no": response.get("no")}
