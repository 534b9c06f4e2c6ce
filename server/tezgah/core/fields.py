"""marshmallow fields with the API's limits. A message starts with the code that the app maps."""

import unicodedata
from collections.abc import Collection, Mapping
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Any, ClassVar

from marshmallow import Schema, ValidationError, fields, missing, validate

from tezgah.core.context import get_member
from tezgah.core.decimals import MONEY_PLACES, QUANTITY_PLACES, RECIPE_QUANTITY_PLACES, round_money
from tezgah.core.modules import Module

MAX_INTEGER_DIGITS = 9
MAX_LINE_COUNT = 200
MAX_CODE_LENGTH = 40
MAX_NAME_LENGTH = 120
MAX_NOTE_LENGTH = 500
MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2100, 12, 31)

# Metadata of a field that a response may omit. OpenAPI describes every other one as required.
OPTIONAL_KEY = "x-optional"
OPTIONAL = {OPTIONAL_KEY: True}

POSITIVE = validate.Range(min=0, min_inclusive=False, error="not_positive: expected more than 0")
NON_NEGATIVE = validate.Range(min=0, error="negative: expected 0 or more")
NON_ZERO = validate.NoneOf([0], error="zero: expected a value other than 0")


class Text(fields.String):
    """Trimmed, NFC-normalised text. Blank text is None with allow_none, else refused."""

    def __init__(self, max_length: int = MAX_NAME_LENGTH, **options: Any) -> None:
        super().__init__(metadata={"maxLength": max_length}, **options)
        self.max_length = max_length

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        text = unicodedata.normalize("NFC", super()._deserialize(value, *args, **kwargs)).strip()
        if len(text) > self.max_length:
            raise ValidationError(f"too_long: expected at most {self.max_length} characters")
        if any(_is_forbidden_character(character) for character in text):
            raise ValidationError("invalid: control characters are not allowed")
        if not text and not self.allow_none:
            raise ValidationError("required: expected text that is not blank")
        return text or None


def _is_forbidden_character(character: str) -> bool:
    return unicodedata.category(character) in ("Cc", "Cs") and character not in "\t\n\r"


class Email(Text):
    """An e-mail address, lower-cased without Turkish rules."""

    def __init__(self, **options: Any) -> None:
        validator = validate.Email(error="invalid_email: expected an e-mail address")
        super().__init__(max_length=254, validate=validator, **options)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        address = super()._deserialize(value, *args, **kwargs)
        return address and normalize_email(address)


def normalize_email(address: str) -> str:
    # A Turkish keyboard capitalises a leading i to İ, which lower() would turn into two characters.
    return address.strip().replace("İ", "i").lower()


class DecimalString(fields.Field[Decimal]):
    """A decimal sent as a string. Too many decimal places are refused, never rounded.

    With visible_to, a response omits the field unless the member holds one of those modules.
    """

    places: ClassVar[int]

    def __init__(self, *, visible_to: Collection[Module] = (), **options: Any) -> None:
        super().__init__(**options)
        self.visible_to = visible_to
        if visible_to:
            self.metadata = {**self.metadata, **OPTIONAL}

    def serialize(self, *args: Any, **kwargs: Any) -> Any:
        if self.visible_to and not get_member().has_module(*self.visible_to):
            return missing
        return super().serialize(*args, **kwargs)

    def _serialize(self, value: Decimal | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else self.format_value(value)

    def format_value(self, value: Decimal | str) -> str:
        return format_plain_decimal(Decimal(value))

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> Decimal:
        number: Decimal = _DECIMAL_PARSER.deserialize(value)
        if number.copy_abs() >= 10**MAX_INTEGER_DIGITS:
            raise ValidationError(f"too_large: expected at most {MAX_INTEGER_DIGITS} digits")
        rounded_number = round(number, self.places)
        if number != rounded_number:
            raise ValidationError(f"too_many_decimals: expected at most {self.places} places")
        return rounded_number


_DECIMAL_PARSER = fields.Decimal(error_messages={"invalid": "invalid_number: expected a decimal"})


def format_plain_decimal(value: Decimal) -> str:
    """Format value without exponent, trailing zeros or a negative zero: 12.5."""
    return f"{value.normalize():zf}"


class Quantity(DecimalString):
    places = QUANTITY_PLACES


class RecipeQuantity(DecimalString):
    places = RECIPE_QUANTITY_PLACES


class Money(DecimalString):
    places = MONEY_PLACES

    def format_value(self, value: Decimal | str) -> str:
        return f"{round_money(Decimal(value)):zf}"


class Percentage(DecimalString):
    places = 2

    def __init__(self, **options: Any) -> None:
        validator = validate.Range(0, 100, error="out_of_range: expected 0 to 100")
        super().__init__(validate=validator, **options)


class Date(fields.Date):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> date:
        day = super()._deserialize(value, *args, **kwargs)
        if not MIN_DATE <= day <= MAX_DATE:
            raise ValidationError(f"out_of_range: expected {MIN_DATE} to {MAX_DATE}")
        return day


class Choice(fields.Enum[Any]):
    def __init__(self, enum_class: type[StrEnum], **options: Any) -> None:
        super().__init__(enum_class, by_value=fields.String, **options)


class Lines(fields.List[Any]):
    """The lines of a request: min_count to MAX_LINE_COUNT, counted before any is parsed."""

    def __init__(self, line_schema: type[Schema], min_count: int = 1, **options: Any) -> None:
        validator = validate.Length(min=min_count, error="no_lines: expected {min} or more lines")
        super().__init__(fields.Nested(line_schema), validate=validator, **options)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list) and len(value) > MAX_LINE_COUNT:
            raise ValidationError(f"too_many_lines: expected at most {MAX_LINE_COUNT} lines")
        return super()._deserialize(value, *args, **kwargs)
