from dataclasses import dataclass
from decimal import Decimal

from tezgah.core.decimals import ZERO


@dataclass
class Outcome:
    """What an import does, or in a preview would do."""

    created_count: int
    updated_count: int
    # The products whose opening stock, or the accounts whose opening balance, is posted.
    opening_count: int = 0
    warehouse_name: str | None = None
    document_no: str | None = None
    receivable_total: Decimal = ZERO
    payable_total: Decimal = ZERO
