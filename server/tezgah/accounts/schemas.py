from marshmallow import fields

from tezgah.accounts.models import AccountKind
from tezgah.core.fields import MAX_CODE_LENGTH, Choice, Money, Text
from tezgah.core.modules import Module
from tezgah.core.schemas import ApiSchema, SearchQuerySchema, build_page_schema


class AccountLookupSchema(ApiSchema):
    id = fields.UUID(dump_only=True)
    name = Text(required=True)
    kind = Choice(AccountKind, required=True)


class AccountSchema(AccountLookupSchema):
    tax_no = Text(MAX_CODE_LENGTH, allow_none=True)
    phone = Text(MAX_CODE_LENGTH, allow_none=True)
    balance = Money(dump_only=True, visible_to=[Module.ACCOUNTS])


class AccountLookupQuerySchema(SearchQuerySchema):
    kind = Choice(AccountKind)


AccountLookupPageSchema = build_page_schema(AccountLookupSchema)
