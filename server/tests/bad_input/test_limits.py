from io import BytesIO

import pytest
from PIL import Image

from tests.support.api import create_member, read_json
from tests.support.master_data import adjust_stock, create_product, upload_photo

MEBIBYTE = 1024 * 1024


def test_json_body_over_1_mib_is_refused(api):
    assert api.post("/warehouses", {"name": "a" * MEBIBYTE}, status=413)["code"] == (
        "request_too_large"
    )


def test_upload_over_10_mib_is_refused(api):
    assert upload_photo(api, bytes(10 * MEBIBYTE), status=413)["code"] == "request_too_large"


def test_image_over_50_megapixels_is_refused(api):
    image = BytesIO()
    Image.new("1", (8000, 6251)).save(image, "PNG")

    assert upload_photo(api, image.getvalue(), status=413)["code"] == "image_too_large"


@pytest.mark.parametrize("content", ["[" * 100_000, '{"name": ' + "9" * 5000 + "}", "{", b"\xff"])
def test_unreadable_json_is_refused(api, content):
    response = api.send("POST", "/warehouses", data=content, content_type="application/json")

    assert read_json(response, 400)["code"] == "bad_request"


def test_document_over_200_lines_is_refused(api):
    error = api.post(
        "/stock/counts", {"warehouseId": api.warehouse_id, "lines": [{}] * 201}, status=422
    )

    assert error["details"]["fields"] == {"lines": "too_many_lines"}


@pytest.mark.parametrize(("name", "code"), [("a" * 121, "too_long"), ("a\x00b", "invalid")])
def test_invalid_name_is_refused(api, name, code):
    assert api.post("/warehouses", {"name": name}, status=422)["details"]["fields"] == {
        "name": code
    }


@pytest.mark.parametrize(
    ("qty", "code"),
    [("1000000000", "too_large"), ("1e999999999", "too_large"), ("0.0001", "too_many_decimals")],
)
def test_quantity_out_of_range_is_refused(api, qty, code):
    error = adjust_stock(api, create_product(api), qty, status=422)

    assert error["details"]["fields"] == {"lines.0.qty": code}


@pytest.mark.parametrize(
    ("from_date", "code"), [("2020-01-01", "range_too_long"), ("0001-01-01", "out_of_range")]
)
def test_report_range_out_of_bounds_is_refused(api, from_date, code):
    query = {"groupBy": "day", "from": from_date, "to": "2026-01-01"}

    assert api.get("/reports/sales", status=422, **query)["details"]["fields"] == {"from": code}


def test_session_over_its_request_rate_is_refused(app, api, monkeypatch):
    monkeypatch.setitem(app.config, "REQUEST_LIMIT_PER_SESSION", "2/hour")
    api.get("/me")
    api.get("/company")

    assert api.get("/home", status=429)["code"] == "rate_limited"


def test_request_rate_is_counted_per_session(app, api, monkeypatch):
    colleague = create_member(api)
    monkeypatch.setitem(app.config, "REQUEST_LIMIT_PER_SESSION", "1/hour")
    api.get("/me")

    colleague.get("/me", status=200)
