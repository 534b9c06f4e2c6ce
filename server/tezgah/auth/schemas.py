from marshmallow import fields

from tezgah.companies.schemas import ProfileSchema
from tezgah.core.fields import Email, Text
from tezgah.core.schemas import ApiSchema


class CodeRequestSchema(ApiSchema):
    email = Email(required=True)


class CodeVerificationSchema(CodeRequestSchema):
    code = Text(max_length=6, required=True)


class SessionSchema(ProfileSchema):
    token = fields.String(required=True)
