from marshmallow import fields

from tezgah.core.fields import OPTIONAL, Choice, Quantity
from tezgah.core.references import RefType
from tezgah.core.schemas import ApiSchema
from tezgah.production.schemas import CardRowSchema
from tezgah.products.models import Unit


class HomeCountsSchema(ApiSchema):
    """A count is omitted unless the member may open its list."""

    critical_stock = fields.Integer(metadata=OPTIONAL)
    pending_approvals = fields.Integer(metadata=OPTIONAL)
    open_faults = fields.Integer(metadata=OPTIONAL)


class DueDocumentSchema(ApiSchema):
    """remaining_qty and unit are present when one line remains, since units may differ."""

    id = fields.UUID()
    no = fields.String()
    account_name = fields.String()
    due_date = fields.Date()
    remaining_line_count = fields.Integer()
    remaining_qty = Quantity(metadata=OPTIONAL)
    unit = Choice(Unit, metadata=OPTIONAL)


class DueGroupSchema(ApiSchema):
    ref_type = Choice(RefType)
    total_count = fields.Integer()
    documents = fields.Nested(DueDocumentSchema, many=True)


class SetupStepsSchema(ApiSchema):
    products = fields.Boolean()
    stock = fields.Boolean()
    recipe = fields.Boolean()
    team = fields.Boolean()


class ShiftCrewSchema(ApiSchema):
    name = fields.String()
    date = fields.Date()
    starts_at = fields.DateTime()
    ends_at = fields.DateTime()
    person_names = fields.List(fields.String())


class HomeSchema(ApiSchema):
    """openCards and shiftCrews are omitted for an admin, and without their module."""

    counts = fields.Nested(HomeCountsSchema)
    unread_count = fields.Integer()
    due_groups = fields.Nested(DueGroupSchema, many=True)
    setup_steps = fields.Nested(SetupStepsSchema, allow_none=True)
    open_cards = fields.Nested(CardRowSchema, many=True, metadata=OPTIONAL)
    shift_crews = fields.Nested(ShiftCrewSchema, many=True, metadata=OPTIONAL)
