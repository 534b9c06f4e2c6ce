import json
from datetime import UTC, date, datetime
from decimal import Decimal
from types import SimpleNamespace
from uuid import uuid4

import pytest
from marshmallow import Schema, fields

from tezgah.core.fields import Choice, Money, Quantity
from tezgah.core.schemas import ApiSchema
from tezgah.products.models import Unit


class LineSchema(ApiSchema):
    unit = Choice(Unit)
    qty = Quantity()


class DocumentSchema(ApiSchema):
    id = fields.UUID()
    note = fields.String(dump_default="-")
    account_name = fields.String(attribute="account.name")
    is_posted = fields.Boolean()
    total = Money()
    due_date = fields.Date()
    created_at = fields.DateTime()
    lines = fields.Nested(LineSchema, many=True)


VALUES = {
    "id": uuid4(),
    "note": "Çelik",
    "account": SimpleNamespace(name="Örnek Metal"),
    "is_posted": False,
    "total": Decimal(0),
    "due_date": date(2027, 1, 10),
    "created_at": datetime(2027, 1, 10, 8, 30, 0, 120, UTC),
    "lines": [{"unit": Unit.KILOGRAM, "qty": Decimal("12.500")}],
}


@pytest.mark.parametrize(
    "record",
    [VALUES, SimpleNamespace(**VALUES), dict.fromkeys(VALUES), {}],
    ids=["dict", "object", "null_values", "missing_values"],
)
def test_dump_gives_the_same_json_as_marshmallow(app, record):
    schema = DocumentSchema()

    actual_json = app.json.dumps(schema.dump(record))

    assert json.loads(actual_json) == json.loads(app.json.dumps(Schema.dump(schema, record)))
