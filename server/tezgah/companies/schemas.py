from marshmallow import fields

from tezgah.core.fields import Choice, Percentage, Text
from tezgah.core.identity import InviteStatus
from tezgah.core.schemas import ApiSchema


class CompanyCreationSchema(ApiSchema):
    name = Text(required=True)
    warehouse_name = Text(required=True)
    member_name = Text(load_default=None)


class CompanySchema(ApiSchema):
    id = fields.UUID(dump_only=True)
    name = Text()
    allow_negative_stock = fields.Boolean()
    default_vat_rate = Percentage()
    is_setup_dismissed = fields.Boolean()
    created_at = fields.DateTime(dump_only=True)


class MemberSchema(ApiSchema):
    id = fields.UUID()
    company_id = fields.UUID()
    user_id = fields.UUID(allow_none=True)
    name = fields.String()
    email = fields.String(allow_none=True)
    modules = fields.List(fields.String())
    is_admin = fields.Boolean()
    can_approve = fields.Boolean(attribute="is_approver")
    active = fields.Boolean()


class MembershipSchema(MemberSchema):
    company = fields.Nested(CompanySchema)


class InviteSchema(ApiSchema):
    id = fields.UUID()
    company_id = fields.UUID()
    company_name = fields.String(attribute="company.name")
    email = fields.String()
    modules = fields.List(fields.String())
    is_admin = fields.Boolean()
    can_approve = fields.Boolean()
    status = Choice(InviteStatus)
    created_at = fields.DateTime()


class ProfileSchema(ApiSchema):
    email = fields.String()
    members = fields.Nested(MembershipSchema, many=True)
    invites = fields.Nested(InviteSchema, many=True)
