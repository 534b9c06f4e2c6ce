from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from tezgah.accounts import services
from tezgah.accounts.models import Account
from tezgah.accounts.schemas import AccountLookupPageSchema, AccountLookupQuerySchema, AccountSchema
from tezgah.core.access import require_module
from tezgah.core.modules import Module
from tezgah.core.pagination import Page
from tezgah.core.records import get_record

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
@blueprint.arguments(AccountLookupQuerySchema, location="query")
@blueprint.response(200, AccountLookupPageSchema)
def list_selectable_accounts(query: dict[str, Any]) -> Page[Account]:
    return services.list_selectable_accounts(**query)


@blueprint.post("/accounts")
@require_module(*ACCOUNT_PICKER_MODULES)
@blueprint.arguments(AccountSchema)
@blueprint.response(201, AccountSchema)
def create_account(values: dict[str, Any]) -> Account:
    return services.create_account(**values)


@blueprint.get("/accounts/<uuid:account_id>")
@require_module(Module.ACCOUNTS)
@blueprint.response(200, AccountSchema)
def get_account(account_id: UUID) -> Account:
    return get_record(Account, account_id)
