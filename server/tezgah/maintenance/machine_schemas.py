from marshmallow import fields

from tezgah.core.fields import Choice, Quantity
from tezgah.core.schemas import ApiSchema, build_page_schema
from tezgah.machines.models import MachineStatus
from tezgah.maintenance.schemas import MaintenanceRecordSchema
from tezgah.products.schemas import ProductSummarySchema
from tezgah.shifts.schemas import ShiftAssignmentSchema


class MachineCardSchema(ApiSchema):
    id = fields.UUID()
    name = fields.String()
    work_order_no = fields.String(attribute="work_order.no")
    product = fields.Nested(ProductSummarySchema, attribute="work_order.product")
    target_qty = Quantity()
    good_qty = Quantity()
    pending_qty = Quantity()


class MachineSchema(ApiSchema):
    """downtimeRecords are the unresolved faults, then the planned maintenance in progress."""

    id = fields.UUID(attribute="machine.id")
    code = fields.String(attribute="machine.code")
    name = fields.String(attribute="machine.name")
    model = fields.String(attribute="machine.model", allow_none=True)
    location = fields.String(attribute="machine.location", allow_none=True)
    active = fields.Boolean(attribute="machine.active")
    qr_value = fields.String(attribute="machine.qr_value")
    status = Choice(MachineStatus)
    active_cards = fields.Nested(MachineCardSchema, many=True)
    queued_card_count = fields.Integer()
    downtime_records = fields.Nested(MaintenanceRecordSchema, many=True)


class MachineDetailSchema(MachineSchema):
    unresolved_records = fields.Nested(MaintenanceRecordSchema, many=True)
    queued_cards = fields.Nested(MachineCardSchema, many=True)
    shifts = fields.Nested(ShiftAssignmentSchema, many=True)


class FactorySchema(ApiSchema):
    machines = fields.Nested(MachineSchema, many=True)


MachinePageSchema = build_page_schema(MachineSchema)
