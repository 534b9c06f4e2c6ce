"""QR labels of products and machines."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from tezgah.core.errors import InvalidInputError
from tezgah.core.records import get_records
from tezgah.documents.blocks import Label
from tezgah.documents.rendering import render_label_sheets
from tezgah.exports.files import GeneratedFile
from tezgah.extensions import db
from tezgah.machines.models import Machine
from tezgah.products.models import Product

MAX_LABEL_COUNT = 2100

LabelledT = TypeVar("LabelledT", Product, Machine)


def render_labels(title: str, model: type[LabelledT], ids: Sequence[UUID]) -> GeneratedFile:
    """One label for each of ids, which may repeat; without ids, for each active record."""
    if ids:
        records_by_id = get_records(model, ids)
        records = [records_by_id[record_id] for record_id in ids]
    else:
        statement = select(model).where(model.active).order_by(model.code)
        records = list(db.session.scalars(statement.limit(MAX_LABEL_COUNT + 1)))
    if not records:
        raise InvalidInputError("no_labels", f"company has no active {model.__name__}")
    if len(records) > MAX_LABEL_COUNT:
        raise InvalidInputError("too_many_labels", f"label count exceeds {MAX_LABEL_COUNT}")
    labels = [Label(record.qr_value, record.code, record.name) for record in records]
    return render_label_sheets(title, labels)
