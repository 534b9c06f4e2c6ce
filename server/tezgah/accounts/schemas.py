from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from tezgah.accounts.models import AccountKind, LedgerEntryType
from tezgah.accounts.payments import EntrySide, PaymentDirection, list_opening_balances
from tezgah.accounts.services import BalanceSide
from tezgah.core.fields import MAX_CODE_LENGTH, MAX_NOTE_LENGTH, POSITIVE, Choice, Date, Money, Text
from tezgah.core.modules import Module
from tezgah.core.references import RefType
from tezgah.core.schemas import (
    ApiSchema,
    DateRangeQuerySchema,
    PageQuerySchema,
    SearchQuerySchema,
    build_page_schema,
)


class AccountLookupSchema(ApiSchema):
    id = fields.UUID(dump_only=True)
    name = Text(required=True)
    kind = Choice(AccountKind, required=True)


class AccountSchema(AccountLookupSchema):
    tax_no = Text(MAX_CODE_LENGTH, allow_none=True)
    phone = Text(MAX_CODE_LENGTH, allow_none=True)
    balance = Money(dump_only=True, visible_to=[Module.ACCOUNTS])


class AccountDetailSchema(AccountSchema):
    debit_total = Money()
    credit_total = Money()
    has_opening_balance = fields.Function(
        lambda account: bool(list_opening_balances([account.id])), metadata={"type": "boolean"}
    )


class AccountLookupQuerySchema(SearchQuerySchema):
    kind = Choice(AccountKind)


class AccountQuerySchema(AccountLookupQuerySchema):
    side = Choice(BalanceSide)


class AccountTotalsSchema(ApiSchema):
    receivable_total = Money()
    payable_total = Money()


class TaxNoCheckSchema(ApiSchema):
    tax_no = Text(MAX_CODE_LENGTH, required=True, load_only=True)
    is_valid = fields.Boolean(dump_only=True)


class LedgerAmountSchema(ApiSchema):
    amount = Money(required=True, validate=POSITIVE)
    date = Date(load_default=None)
    note = Text(MAX_NOTE_LENGTH, load_default=None)


class PaymentCreationSchema(LedgerAmountSchema):
    direction = Choice(PaymentDirection, required=True)


class LedgerEntryCreationSchema(LedgerAmountSchema):
    type = Choice(
        LedgerEntryType,
        required=True,
        validate=validate.OneOf([LedgerEntryType.OPENING_BALANCE, LedgerEntryType.MANUAL]),
    )
    side = Choice(EntrySide, required=True)

    @validates_schema
    def validate_note(self, values: dict[str, Any], **kwargs: Any) -> None:
        if values["type"] == LedgerEntryType.MANUAL and not values["note"]:
            raise ValidationError("required: a manual entry needs a note", "note")


class PaymentSchema(ApiSchema):
    id = fields.UUID()
    no = fields.String(allow_none=True)
    type = Choice(LedgerEntryType)
    account_id = fields.UUID()
    account = fields.Nested(AccountSchema)
    amount = Money()
    date = fields.Date()
    note = fields.String(allow_none=True)
    reversal_reason = fields.String(allow_none=True)
    user_name = fields.String(attribute="member.name")
    created_at = fields.DateTime()


class LedgerQuerySchema(PageQuerySchema, DateRangeQuerySchema):
    pass


class LedgerRowSchema(ApiSchema):
    id = fields.UUID(attribute="entry.id")
    account_id = fields.UUID(attribute="entry.account_id")
    amount = Money(attribute="entry.amount")
    type = Choice(LedgerEntryType, attribute="entry.type")
    date = fields.Date(attribute="entry.date")
    note = fields.String(attribute="entry.note", allow_none=True)
    ref_type = Choice(RefType, attribute="entry.ref_type")
    ref_id = fields.UUID(attribute="entry.ref_id")
    ref_no = fields.String(attribute="entry.ref_no", allow_none=True)
    is_reversal = fields.Boolean(attribute="entry.is_reversal")
    is_reversed = fields.Boolean()
    balance = Money()


class LedgerPageSchema(ApiSchema):
    items = fields.Nested(LedgerRowSchema, many=True, required=True)
    next_cursor = fields.String(required=True, allow_none=True)
    brought_forward = Money(allow_none=True)


AccountPageSchema = build_page_schema(AccountSchema)
AccountLookupPageSchema = build_page_schema(AccountLookupSchema)
