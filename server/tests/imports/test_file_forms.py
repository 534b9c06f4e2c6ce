"""A file as people save it gives the same products as a clean one."""

import pytest

from tests.support.files import build_workbook, upload_file

HEADER = ["Stok Kodu", "Stok Adı", "Birim", "Miktar", "Kritik Seviye", "Satış Fiyatı"]
ROWS = [
    ["001", "Çelik Şaft, İnce", "Adet", "40", "10", "1234,50"],
    ["0020", "Ilık Döküm Yağı", "Litre", "13,75", "", ""],
    ["HM-001", 'Boru 1/2"', "Metre", "1234,5", "250", "28,45"],
    ["HM-002", "Sac", "Kilo", "0,25", "", "7"],
]
NUMERIC_ROWS = [
    ["001", "Çelik Şaft, İnce", "Adet", 40, 10, 1234.5],
    ["0020", "Ilık Döküm Yağı", "Litre", 13.75],
    ["HM-001", 'Boru 1/2"', "Metre", 1234.5, 250, 28.449999999999996],
    ["HM-002", "Sac", "Kilo", 0.25, None, 7],
]
EXPECTED_PRODUCTS = {
    ("001", "Çelik Şaft, İnce", "pcs", "40", "10", "1234.50"),
    ("0020", "Ilık Döküm Yağı", "l", "13.75", None, None),
    ("HM-001", 'Boru 1/2"', "m", "1234.5", "250", "28.45"),
    ("HM-002", "Sac", "kg", "0.25", None, "7.00"),
}
TITLE_ROWS = [["Örnek Metal"], ["Stok listesi", "10.01.2027"], []]
TOTAL_ROW = ["Toplam", "", "", "1288,5", "", ""]


def build_csv(rows=(HEADER, *ROWS), delimiter=";", encoding="utf-8", newline="\r\n"):
    def quote_field(text):
        needs_quotes = delimiter in text or '"' in text
        return '"{}"'.format(text.replace('"', '""')) if needs_quotes else text

    return "".join(delimiter.join(map(quote_field, row)) + newline for row in rows).encode(encoding)


def replace_header(line):
    return build_csv([line.split(";"), *ROWS])


def replace_column(index, *values):
    rows = [
        [*row[:index], value, *row[index + 1 :]] for row, value in zip(ROWS, values, strict=True)
    ]
    return build_csv([HEADER, *rows])


def format_codes_with_zeros(worksheet):
    worksheet["A2"], worksheet["A2"].number_format = 1, "000"
    worksheet["A3"], worksheet["A3"].number_format = 20, "0000"


def add_cover_sheet(worksheet):
    worksheet.parent.create_sheet("Kapak", 0).append(["Örnek Metal", "2027"])


def format_distant_cell(worksheet):
    worksheet["Z60000"].number_format = "0.00"


FILE_FORMS = {
    "semicolon": build_csv(),
    "comma": build_csv(delimiter=","),
    "tab": build_csv(delimiter="\t"),
    "line feed": build_csv(newline="\n"),
    "carriage return": build_csv(newline="\r"),
    "utf-8 with byte order mark": build_csv(encoding="utf-8-sig"),
    "windows-1254": build_csv(encoding="cp1254"),
    "utf-16": build_csv(delimiter="\t", encoding="utf-16"),
    "utf-16 without byte order mark": build_csv(encoding="utf-16-le"),
    "title rows": build_csv([*TITLE_ROWS, HEADER, *ROWS]),
    "empty rows": build_csv([[], HEADER, [""] * 6, *ROWS[:2], [], [" "], *ROWS[2:], []]),
    "total row": build_csv([HEADER, *ROWS, TOTAL_ROW]),
    "total row under the names": build_csv([HEADER, *ROWS, ["", "GENEL TOPLAM:", "", "1288,5"]]),
    "repeated header": build_csv([HEADER, *ROWS[:2], HEADER, *ROWS[2:]]),
    "extra columns": build_csv([["Sıra", *HEADER, "Raf"], *(["1", *row, "A3"] for row in ROWS)]),
    "reordered columns": build_csv([row[::-1] for row in (HEADER, *ROWS)]),
    "padded cells": build_csv([[f" {text}\u00a0" for text in row] for row in (HEADER, *ROWS)]),
    "no-break spaces": build_csv().replace(b" ", "\u00a0".encode()),
    "rules of dashes": build_csv([HEADER, ["-----"] * 6, *ROWS, ["====="]]),
    "upper case": replace_header("STOK KODU;STOK ADI;BİRİM;MİKTAR;KRİTİK SEVİYE;SATIŞ FİYATI"),
    "lower case": replace_header("stok kodu;stok adı;birim;miktar;kritik seviye;satış fiyatı"),
    "ascii headers": replace_header("Urun Kodu;Urun Adi;BIRIM;Miktar;Kritik Seviye;Satis Fiyati"),
    "asterisks": replace_header("Stok Kodu*;*Stok Adı;Birim (*);Miktar;Kritik Seviye;Satış Fiyatı"),
    "synonyms": replace_header("Ürün Kodu;Ürün Adı;Birim;Mevcut Stok;Min Stok;Satış Fiyatı (TL)"),
    "material code": replace_header("Malzeme Kodu;Stok Adı;Birim;Miktar;Min. Stok;Satış Fiyatı"),
    "grouped numbers": replace_column(5, "1.234,50", "", "28,45", "7,00"),
    "decimal points": replace_column(3, "40.0", "13.75", "1234.5", "0.250"),
    "english grouping": replace_column(5, "1,234.50", "-", "28.45", "7.00"),
    "lira sign": replace_column(5, "₺1.234,50", "", "₺ 28,45", "7₺"),
    "lira suffix": replace_column(5, "1.234,50 TL", "", "28,45TL", "7 tl"),
    "unit abbreviations": replace_column(2, "AD", "LT", "MT", "KG"),
    "units in other cases": replace_column(2, "ad.", "LİTRE", "metre", "KILO"),
    "codes as text formulas": replace_column(0, '="001"', '="0020"', "HM-001", "HM-002"),
    "xlsx with text cells": build_workbook([HEADER, *ROWS]),
    "xlsx with numeric cells": build_workbook([HEADER, *NUMERIC_ROWS]),
    "xlsx with title and total": build_workbook([*TITLE_ROWS, HEADER, *NUMERIC_ROWS, TOTAL_ROW]),
    "xlsx with formatted codes": build_workbook([HEADER, *NUMERIC_ROWS], format_codes_with_zeros),
    "xlsx with a cover sheet": build_workbook([HEADER, *NUMERIC_ROWS], add_cover_sheet),
    "xlsx with formatted empty cells": build_workbook([HEADER, *NUMERIC_ROWS], format_distant_cell),
}


def list_products(api):
    keys = ("code", "name", "unit", "totalQty", "criticalLevel", "salesPrice")
    return {tuple(product[key] for key in keys) for product in api.get("/products")["items"]}


@pytest.mark.parametrize("form", FILE_FORMS)
def test_file_form_gives_the_expected_products(api, form):
    upload_file(api, "products", FILE_FORMS[form])

    assert list_products(api) == EXPECTED_PRODUCTS


def test_byte_order_mark_does_not_hide_the_code_column(api):
    upload_file(api, "products", "\ufeffStok Kodu;Stok Adı;Birim;Miktar\nHM-001;Sac;kg;13,75")

    assert list_products(api) == {("HM-001", "Sac", "kg", "13.75", None, None)}


def test_utf_8_with_a_symbol_and_no_turkish_letter_keeps_the_symbol(api):
    upload_file(api, "products", "Stok Kodu;Ad;Birim\nHM-0;10€;kg\n")

    assert list_products(api) == {("HM-0", "10€", "kg", "0", None, None)}
