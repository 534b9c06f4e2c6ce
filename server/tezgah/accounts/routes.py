from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tezgah.accounts import ledger, payments, services
from tezgah.accounts.models import Account, Payment
from tezgah.accounts.schemas import (
    AccountDetailSchema,
    AccountLookupPageSchema,
    AccountLookupQuerySchema,
    AccountPageSchema,
    AccountQuerySchema,
    AccountSchema,
    AccountTotalsSchema,
    LedgerEntryCreationSchema,
    LedgerPageSchema,
    LedgerQuerySchema,
    PaymentCreationSchema,
    PaymentSchema,
    TaxNoCheckSchema,
)
from tezgah.core.access import require_module
from tezgah.core.modules import Module
from tezgah.core.pagination import Page
from tezgah.core.records import get_record
from tezgah.core.schemas import ReasonSchema

blueprint = Blueprint("accounts", __name__)

# The modules whose forms pick an account, and can create a missing one.
ACCOUNT_PICKER_MODULES = (
    Module.ACCOUNTS,
    Module.PURCHASING,
    Module.SUBCONTRACTING,
    Module.ORDERS,
    Module.SALES,
)


@blueprint.get("/lookups/accounts")
@require_module(*ACCOUNT_PICKER_MODULES)
@blueprint.arguments(AccountLookupQuerySchema(), location="query")
@blueprint.response(200, AccountLookupPageSchema)
def list_selectable_accounts(query: dict[str, Any]) -> Page[Account]:
    return services.list_selectable_accounts(**query)


@blueprint.get("/accounts")
@require_module(Module.ACCOUNTS)
@blueprint.arguments(AccountQuerySchema(), location="query")
@blueprint.response(200, AccountPageSchema)
def list_accounts(query: dict[str, Any]) -> Page[Account]:
    return services.list_accounts(**query)


@blueprint.get("/account-totals")
@require_module(Module.ACCOUNTS)
@blueprint.response(200, AccountTotalsSchema)
def get_account_totals() -> dict[str, Any]:
    return services.get_account_totals()


@blueprint.get("/tax-number-check")
@require_module(Module.ACCOUNTS)
@blueprint.arguments(TaxNoCheckSchema(), location="query")
@blueprint.response(200, TaxNoCheckSchema)
def check_tax_no(query: dict[str, Any]) -> dict[str, bool]:
    return {"is_valid": services.is_valid_tax_no(**query)}


@blueprint.post("/accounts")
@require_module(*ACCOUNT_PICKER_MODULES)
@blueprint.arguments(AccountSchema())
@blueprint.response(201, AccountSchema)
def create_account(values: dict[str, Any]) -> Account:
    return services.create_account(**values)


@blueprint.get("/accounts/<uuid:account_id>")
@require_module(Module.ACCOUNTS)
@blueprint.response(200, AccountDetailSchema)
def get_account(account_id: UUID) -> Account:
    return get_record(Account, account_id)


@blueprint.patch("/accounts/<uuid:account_id>")
@require_module(Module.ACCOUNTS)
@blueprint.arguments(AccountSchema(partial=True))
@blueprint.response(200, AccountSchema)
def update_account(values: dict[str, Any], account_id: UUID) -> Account:
    return services.update_account(account_id, **values)


@blueprint.get("/accounts/<uuid:account_id>/ledger")
@require_module(Module.ACCOUNTS)
@blueprint.arguments(LedgerQuerySchema(), location="query")
@blueprint.response(200, LedgerPageSchema)
def list_ledger(query: dict[str, Any], account_id: UUID) -> ledger.LedgerPage:
    return ledger.list_ledger(account_id, **query)


@blueprint.post("/accounts/<uuid:account_id>/payments")
@require_module(Module.ACCOUNTS)
@blueprint.arguments(PaymentCreationSchema())
@blueprint.response(201, PaymentSchema)
def record_payment(values: dict[str, Any], account_id: UUID) -> Payment:
    return payments.record_payment(account_id, **values)


@blueprint.post("/accounts/<uuid:account_id>/entries")
@require_module(Module.ACCOUNTS)
@blueprint.arguments(LedgerEntryCreationSchema())
@blueprint.response(201, PaymentSchema)
def record_entry(values: dict[str, Any], account_id: UUID) -> Payment:
    """Post an opening balance or a manual entry."""
    return payments.record_entry(account_id, **values)


@blueprint.get("/payments/<uuid:payment_id>")
@require_module(Module.ACCOUNTS)
@blueprint.response(200, PaymentSchema)
def get_payment(payment_id: UUID) -> Payment:
    return get_record(Payment, payment_id)


@blueprint.post("/payments/<uuid:payment_id>/reverse")
@require_module(Module.ACCOUNTS)
@blueprint.arguments(ReasonSchema())
@blueprint.response(200, PaymentSchema)
def reverse_payment(values: dict[str, Any], payment_id: UUID) -> Payment:
    return payments.reverse_payment(payment_id, **values)
