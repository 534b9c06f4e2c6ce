"""The columns of the account import."""

import re
from dataclasses import dataclass
from decimal import Decimal

from tezgah.accounts.models import AccountKind
from tezgah.accounts.payments import EntrySide
from tezgah.accounts.schemas import AccountSchema
from tezgah.core.fields import NON_NEGATIVE, Money
from tezgah.imports.cells import Cell, DecimalSeparator
from tezgah.imports.columns import (
    Column,
    build_choice_parser,
    build_number_parser,
    build_text_parser,
)

VKN_LENGTH = 10

_RULES = AccountSchema().fields
_KINDS = {
    AccountKind.CUSTOMER: ("Müşteri", "Alıcı", "customer"),
    AccountKind.SUPPLIER: ("Tedarikçi", "Satıcı", "supplier"),
    AccountKind.SUBCONTRACTOR: ("Fasoncu", "Fason", "subcontractor"),
}
_SIDES = {EntrySide.DEBIT: ("B", "Borç", "Borçlu"), EntrySide.CREDIT: ("A", "Alacak", "Alacaklı")}
_SIDE_SUFFIX = re.compile(r"(.+?)\(?([AB])\)?", re.IGNORECASE)

_parse_money = build_number_parser(Money())
_parse_unsigned_money = build_number_parser(Money(validate=NON_NEGATIVE))
_parse_side = build_choice_parser(_SIDES, "unknown_side")
_parse_tax_text = build_text_parser(_RULES["tax_no"])


@dataclass(frozen=True)
class Balance:
    """A balance cell, with the side that follows the amount, as in 1.250,00 (A)."""

    amount: Decimal
    side: EntrySide | None


def _parse_balance(cell: Cell, separator: DecimalSeparator | None) -> Balance | None:
    match = _SIDE_SUFFIX.fullmatch(cell.text)
    amount = _parse_money(Cell(match[1].strip()) if match else cell, separator)
    side = _parse_side(Cell(match[2]), separator) if match else None
    return None if amount is None else Balance(amount, side)


def _parse_tax_no(cell: Cell, separator: DecimalSeparator | None) -> str:
    tax_no: str = _parse_tax_text(cell, separator)
    # A numeric cell drops the zeros with which a VKN may start.
    return tax_no.zfill(VKN_LENGTH) if cell.number else tax_no


ACCOUNT_COLUMNS = (
    Column(
        "name",
        (
            *("Cari Adı", "Cari Unvanı", "Cari Unvan", "Unvan", "Unvanı", "Ticari Unvan"),
            *("Firma Adı", "Hesap Adı", "Müşteri Adı", "Tedarikçi Adı", "Firma", "Cari"),
            *("Ad", "Adı", "name"),
        ),
        build_text_parser(_RULES["name"]),
        hint="Zorunlu. Aynı adlı veya aynı vergi numaralı cari varsa güncellenir.",
        is_required=True,
    ),
    Column(
        "kind",
        ("Tür", "Türü", "Cari Türü", "Cari Tipi", "Hesap Türü", "Tip", "kind"),
        build_choice_parser(_KINDS, "unknown_kind"),
        hint="Müşteri, Tedarikçi veya Fasoncu. Boşsa yeni cari müşteri olur.",
        options=[labels[0] for labels in _KINDS.values()],
    ),
    Column(
        "tax_no",
        ("Vergi No", "Vergi Numarası", "Vergi Kimlik No", "VKN", "VKN/TCKN", "TCKN", "taxNo"),
        _parse_tax_no,
        hint="10 haneli VKN veya 11 haneli TCKN.",
    ),
    Column(
        "phone",
        ("Telefon", "Telefon No", "Tel", "Cep Telefonu", "GSM", "phone"),
        build_text_parser(_RULES["phone"]),
        hint="Alan koduyla birlikte yazın.",
    ),
    Column(
        "debit",
        ("Borç", "Borç Bakiyesi", "Borç Bakiye", "Toplam Borç", "Borç Toplamı"),
        _parse_unsigned_money,
        hint="Açılış bakiyesi: carinin size borcu. Örnek: 10000",
        is_numeric=True,
    ),
    Column(
        "credit",
        ("Alacak", "Alacak Bakiyesi", "Alacak Bakiye", "Toplam Alacak", "Alacak Toplamı"),
        _parse_unsigned_money,
        hint="Açılış bakiyesi: carinin sizden alacağı. Örnek: 4250,75",
        is_numeric=True,
    ),
    # The template has only the two columns above, which leave no doubt about the side.
    Column("balance", ("Bakiye", "Açılış Bakiyesi", "Devir", "Devir Bakiyesi"), _parse_balance),
    Column("side", ("B/A", "Borç/Alacak", "Bakiye Türü", "Bakiye Tipi", "Yön"), _parse_side),
)
