from marshmallow import fields

from tezgah.core.fields import Choice
from tezgah.core.references import RefType
from tezgah.core.schemas import ApiSchema, build_page_schema


class NotificationSchema(ApiSchema):
    id = fields.UUID()
    member_id = fields.UUID()
    title = fields.String()
    body = fields.String()
    ref_type = Choice(RefType)
    ref_id = fields.UUID()
    read = fields.Boolean()
    created_at = fields.DateTime()


NotificationPageSchema = build_page_schema(NotificationSchema)
