from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.support.files import build_workbook, list_issues, upload_file
from tests.support.master_data import encode_image

HEADER = "Stok Kodu;Stok Adı;Birim;Miktar\n"


@pytest.mark.parametrize(
    ("line", "column", "code", "value"),
    [
        ("A;Sac;kg;1.250", "D", "ambiguous_number", "1.250"),
        ("A;Sac;kg;1,250", "D", "ambiguous_number", "1,250"),
        ("A;Sac;kg;1.2.3", "D", "invalid_number", "1.2.3"),
        ("A;Sac;kg;NaN", "D", "invalid_number", "NaN"),
        ("A;Sac;kg;$5", "D", "invalid_number", "$5"),
        ("A;Sac;kg;1,23E+08", "D", "scientific_notation", "1,23E+08"),
        ("A;Sac;kg;-5", "D", "negative", "-5"),
        ("A;Sac;kg;0,0001", "D", "too_many_decimals", "0,0001"),
        ("A;Sac;kg;1000000000", "D", "too_large", "1000000000"),
        ("A;Sac;Koli;5", "C", "unknown_unit", "Koli"),
        (";Sac;kg;5", "A", "required", None),
        ("A;;kg;5", "B", "required", None),
        ("8,69E+12;Sac;kg;5", "A", "scientific_notation", "8,69E+12"),
        (f"{'A' * 41};Sac;kg;5", "A", "too_long", "A" * 41),
    ],
)
def test_invalid_cell_is_reported_with_its_row_and_column(api, line, column, code, value):
    (error,) = upload_file(api, "products", f"Başlık\n\n{HEADER}{line}", dry_run=True)["errors"]

    assert (error["row"], error["column"], error["code"], error["value"]) == (
        4,
        column,
        code,
        value,
    )


def test_repeated_code_names_its_first_row(api):
    report = upload_file(api, "products", f"{HEADER}ısı-1;A;kg;1\nISI-1;B;kg;2", dry_run=True)

    (error,) = report["errors"]
    assert (error["row"], error["code"], error["detail"]) == (3, "repeated", "2")


@pytest.mark.parametrize(("separator", "expected_qty"), [("comma", "1250"), ("point", "1.25")])
def test_decimal_separator_decides_an_ambiguous_number(api, separator, expected_qty):
    upload_file(api, "products", f"{HEADER}A;Sac;kg;1.250", decimalSeparator=separator)

    assert api.get("/products")["items"][0]["totalQty"] == expected_qty


def test_unquoted_decimal_comma_in_a_comma_file_is_an_error(api):
    content = "Stok Kodu,Stok Adı,Birim,Miktar\nA,Sac,kg,13,75"

    assert list_issues(api, "products", content) == [(2, None, "extra_cells")]


@pytest.mark.parametrize(
    ("value", "code"), [(date(2027, 5, 1), "date_cell"), ("#DIV/0!", "formula_error")]
)
def test_workbook_cell_that_holds_no_number_is_an_error(api, value, code):
    content = build_workbook([HEADER.strip().split(";"), ["A", "Sac", "kg", value]])

    assert list_issues(api, "products", content) == [(2, "D", code)]


@pytest.mark.parametrize("remark", ["(USD)", "(€)", "(KDV DAHİL)"])
def test_price_column_with_another_currency_or_vat_is_not_mapped(api, remark):
    report = upload_file(api, "products", f"Stok Kodu;Satış Fiyatı {remark}\nA;5", dry_run=True)

    assert [column["field"] for column in report["columns"]] == ["code", None]


def test_missing_column_is_reported_once(api):
    content = "Stok Kodu;Stok Adı\nA;Sac\nB;Boru"

    assert list_issues(api, "products", content) == [(None, None, "missing_column")]


def test_preview_lists_the_first_hundred_errors_and_counts_all(api):
    lines = "".join(f"A{index};Sac;Koli;1\n" for index in range(150))

    report = upload_file(api, "products", HEADER + lines, dry_run=True)

    assert (len(report["errors"]), report["errorCount"]) == (100, 150)


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (b"", "import_empty"),
        (HEADER.encode(), "import_empty"),
        (encode_image(), "import_unreadable"),
        (build_workbook([["A"]])[:-100], "import_unreadable"),
        (f'{HEADER}A;"Sac;kg;1\nB;Boru;m;2\n'.encode(), "import_malformed_csv"),
    ],
    ids=["empty", "header only", "image", "truncated workbook", "unclosed quote"],
)
def test_unusable_file_is_refused(api, content, code):
    assert upload_file(api, "products", content, status=422)["code"] == code


def test_file_over_10_mb_is_refused(api):
    content = b"A" * (10 * 1024 * 1024 + 1)

    assert upload_file(api, "products", content, status=413)["code"] == "import_too_large"


def build_archive(worksheet_xml):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", worksheet_xml)
    return output.getvalue()


def test_workbook_over_100_mb_unpacked_is_refused(api):
    content = build_archive(b" " * (100 * 1024 * 1024 + 1))

    assert upload_file(api, "products", content, status=413)["code"] == "import_unpacked_too_large"


def test_workbook_with_too_many_rows_is_refused_before_it_is_parsed(api):
    content = build_archive(b"<row><c><v>1</v></c></row>" * 60_000)

    assert upload_file(api, "products", content, status=413)["code"] == "import_too_many_rows"


def test_csv_with_50001_rows_is_refused(api):
    content = HEADER + "A\n" * 50_001

    assert upload_file(api, "products", content, status=413)["code"] == "import_too_many_rows"


@pytest.mark.parametrize("mapping", ["code,colour", "code,code"])
def test_mapping_with_an_unknown_or_repeated_field_is_refused(api, mapping):
    error = upload_file(api, "products", f"{HEADER}A;Sac;kg;1", mapping=mapping, status=422)

    assert error["details"]["fields"] == {"mapping": "invalid"}
