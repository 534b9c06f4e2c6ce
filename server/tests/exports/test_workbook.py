from datetime import date
from decimal import Decimal

import pytest
from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from tezgah.exports.workbook import CellType, SheetColumn, SheetData, write_workbook


def write_column(values, header="Başlık", **options):
    """Return the worksheet of one column of values, as openpyxl reads it."""
    column = SheetColumn(header, lambda value: value, **options)
    with write_workbook("Liste", [SheetData("Sayfa", [column], values)]).content as content:
        return load_workbook(content).active


@pytest.mark.parametrize("text", ["a\x01b\r\nc", "_x0041_", "\uffff", " ]]> 😀 ", "&amp;"])
def test_text_with_special_characters_is_read_back(text):
    assert unescape(write_column([text])["A2"].value) == text


def test_header_with_markup_is_read_back():
    assert write_column([], header="Depo: <a> & 'b'")["A1"].value == "Depo: <a> & 'b'"


@pytest.mark.parametrize(
    ("value", "expected_value"), [(Decimal("0E-10"), 0), (Decimal("-1.250"), -1.25), (None, None)]
)
def test_quantity_is_a_number_or_blank(value, expected_value):
    assert write_column([value], type=CellType.QUANTITY)["A2"].value == expected_value


@pytest.mark.parametrize(
    ("cell_type", "value", "expected_format"),
    [
        (CellType.TEXT, "007", "@"),
        (CellType.MONEY, Decimal(1), "#,##0.00"),
        (CellType.DATE, date(2020, 2, 29), r"dd\.mm\.yyyy"),
    ],
)
def test_cell_has_the_format_of_its_type(cell_type, value, expected_format):
    assert write_column([value], type=cell_type)["A2"].number_format == expected_format


def test_date_is_read_back():
    cell = write_column([date(2020, 2, 29)], type=CellType.DATE)["A2"]

    assert cell.value.date() == date(2020, 2, 29)


def test_filter_covers_every_row():
    assert write_column(["a", None, "c"]).auto_filter.ref == "A1:A4"


def test_options_become_a_drop_down_list():
    (rule,) = write_column([], options=["Adet", "KG"]).data_validations.dataValidation

    assert (rule.formula1, str(rule.sqref)) == ('"Adet,KG"', "A2:A1048576")
