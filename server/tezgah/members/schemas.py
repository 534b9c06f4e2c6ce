from marshmallow import fields

from tezgah.companies.schemas import InviteSchema, MemberSchema
from tezgah.core.fields import Choice, Email, Text
from tezgah.core.idempotency import MAX_KEY_LENGTH
from tezgah.core.identity import InviteStatus
from tezgah.core.modules import Module
from tezgah.core.schemas import ApiSchema, PageQuerySchema, SearchQuerySchema, build_page_schema
from tezgah.members.services import is_last_admin


class MemberDetailSchema(MemberSchema):
    is_last_admin = fields.Function(is_last_admin, metadata={"type": "boolean"})


class PermissionsSchema(ApiSchema):
    modules = fields.List(Choice(Module))
    is_admin = fields.Boolean()
    can_approve = fields.Boolean()


class MemberUpdateSchema(PermissionsSchema):
    """Unlike modules, grantedModules and revokedModules leave the other modules as they are."""

    granted_modules = fields.List(Choice(Module))
    revoked_modules = fields.List(Choice(Module))
    active = fields.Boolean()


class MemberQuerySchema(SearchQuerySchema):
    active = fields.Boolean()


class MemberNameSchema(ApiSchema):
    name = Text(required=True)


class SaveKeySchema(ApiSchema):
    key = Text(MAX_KEY_LENGTH, required=True)


class SaveOutcomeSchema(ApiSchema):
    is_saved = fields.Boolean()
    no = fields.String(allow_none=True)


class InviteCreationSchema(PermissionsSchema):
    email = Email(required=True)


class InviteAcceptanceSchema(ApiSchema):
    name = Text(load_default=None)


class InviteQuerySchema(PageQuerySchema):
    status = Choice(InviteStatus)


MemberPageSchema = build_page_schema(MemberSchema)
InvitePageSchema = build_page_schema(InviteSchema)
