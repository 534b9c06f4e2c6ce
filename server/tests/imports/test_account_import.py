import pytest

from tests.support.api import create_member
from tests.support.database import count_statements
from tests.support.files import build_workbook, list_issues, upload_file
from tests.support.master_data import create_account

TAX_NO = "4540536920"
CUSTOMER = "Cari Adı;Bakiye\nÖrnek Elektrik A.Ş.;10.000,00"


def list_balances(api):
    return {account["name"]: account["balance"] for account in api.get("/accounts")["items"]}


@pytest.mark.parametrize(
    "content",
    [
        "Cari Adı;Borç;Alacak\nA;1.250,50;\nB;;400",
        "UNVAN;BORÇ;ALACAK;BAKİYE\nA;2.000,50;750;1.250,50\nB;100;500;400",
        "Firma Adı;Açılış Bakiyesi\nA;₺1.250,50\nB;-400,00 TL",
        "Cari Ünvanı;Bakiye\nA;1.250,50 (B)\nB;400 A",
        "Cari Adı;Bakiye\nA;1250.5\nB;(400,00)",
        "Cari Adı;Bakiye;B/A\nA;1250,5;Borç\nB;400;A\nToplam;850,5;B",
    ],
)
def test_balance_form_gives_the_signed_balances(api, content):
    upload_file(api, "accounts", content)

    assert list_balances(api) == {"A": "1250.50", "B": "-400.00"}


def test_preview_totals_each_side(api):
    report = upload_file(api, "accounts", "Cari Adı;Bakiye\nA;10\nB;-4\nC;5", dry_run=True)

    assert (report["receivableTotal"], report["payableTotal"]) == ("15.00", "4.00")


def test_importing_again_does_not_double_the_balance(api):
    upload_file(api, "accounts", CUSTOMER)

    upload_file(api, "accounts", "Cari Adı;Bakiye\nÖRNEK ELEKTRİK AŞ;10.000,00")

    assert list_balances(api) == {"ÖRNEK ELEKTRİK AŞ": "10000.00"}


def test_account_with_entries_keeps_its_balance_and_warns(api):
    account = create_account(api, name="Örnek Elektrik A.Ş.")
    api.post(f"/accounts/{account['id']}/payments", {"direction": "out", "amount": "500"})

    report = upload_file(api, "accounts", CUSTOMER)

    assert [warning["code"] for warning in report["warnings"]] == ["balance_exists"]
    assert list_balances(api) == {"Örnek Elektrik A.Ş.": "500.00"}


def test_tax_number_finds_an_account_under_another_name(api):
    create_account(api, name="Örnek", taxNo=TAX_NO)

    upload_file(api, "accounts", f"Cari Adı;Vergi No\nÖrnek Ticaret Ltd.;{TAX_NO}")

    assert list(list_balances(api)) == ["Örnek Ticaret Ltd."]


def test_placeholder_tax_number_matches_no_account(api):
    create_account(api, name="A", taxNo="11111111111")

    upload_file(api, "accounts", "Cari Adı;Vergi No\nB;11111111111")

    assert list(list_balances(api)) == ["A", "B"]


def test_numeric_tax_number_regains_its_leading_zero(api):
    upload_file(api, "accounts", build_workbook([["Cari Adı", "VKN"], ["A", 123456789]]))

    assert api.get("/accounts")["items"][0]["taxNo"] == "0123456789"


def test_name_that_matches_two_accounts_is_an_error(api):
    create_account(api, name="Örnek Elektrik A.Ş.")
    create_account(api, name="Örnek Elektrik A.Ş.")

    assert list_issues(api, "accounts", CUSTOMER) == [(2, "A", "several_accounts")]


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        ("Cari Adı;Bakiye\nA;1\na;2", (3, "A", "repeated")),
        ("Cari Adı;Tür\nA;Banka", (2, "B", "unknown_kind")),
        ("Cari Adı;Borç;Bakiye\nA;10;7", (2, "C", "balance_mismatch")),
        ("Cari Adı;Bakiye\nA;-10 (B)", (2, "B", "negative_debit")),
    ],
)
def test_invalid_row_is_reported(api, content, expected_error):
    assert list_issues(api, "accounts", content) == [expected_error]


def test_unsigned_balance_of_a_supplier_warns(api):
    content = "Cari Adı;Tür;Bakiye\nA;Tedarikçi;400"

    assert list_issues(api, "accounts", content, "warnings") == [(2, "C", "supplier_debit")]


def test_import_needs_the_accounts_module(api):
    error = upload_file(create_member(api, "sales"), "accounts", CUSTOMER, status=403)

    assert error["code"] == "module_required"


def test_statement_count_does_not_grow_with_rows(api):
    def count_import_statements(prefix, row_count):
        content = "Cari Adı;Bakiye\n" + "".join(f"{prefix}{row};5\n" for row in range(row_count))
        return count_statements(api.app, lambda: upload_file(api, "accounts", content))

    assert count_import_statements("A", 2) == count_import_statements("B", 1001)
