import re
from collections.abc import Collection
from uuid import UUID

from flask import json
from sqlalchemy import func, update

from tezgah.core.idempotency import IdempotencyRecord
from tezgah.extensions import db


def replace_in_stored_responses(
    company_ids: Collection[UUID], old_value: str, new_value: str
) -> None:
    """Replace a JSON string value in place: deleting its record would let a retry post again."""
    body = IdempotencyRecord.response_body
    old_json = json.dumps(old_value)
    pattern = rf"(?<!\\){re.escape(old_json)}(?!:)"  # An object key is followed by a colon.
    replacement = json.dumps(new_value).replace("\\", "\\\\")
    db.session.execute(
        update(IdempotencyRecord)
        .where(IdempotencyRecord.company_id.in_(company_ids), func.strpos(body, old_json) > 0)
        .values(response_body=body.regexp_replace(pattern, replacement, flags="g"))
    )
