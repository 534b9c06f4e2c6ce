from io import BytesIO

from PIL import ExifTags, Image

from tests.support.master_data import encode_image, upload_photo


def store_and_open(api, content):
    key = upload_photo(api, content)["key"]
    return Image.open(BytesIO(api.send("GET", f"/media/{key}").data))


def encode_rotated_photo():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    return encode_image((40, 30), exif=exif)


def test_large_image_becomes_a_jpeg_of_1600_pixels(api):
    photo = store_and_open(api, encode_image((3200, 1000), "PNG"))

    assert (photo.format, photo.size) == ("JPEG", (1600, 500))


def test_photo_is_stored_upright(api):
    assert store_and_open(api, encode_rotated_photo()).size == (30, 40)


def test_photo_loses_its_exif_data(api):
    assert dict(store_and_open(api, encode_rotated_photo()).getexif()) == {}


def test_file_that_is_not_an_image_is_refused(api):
    assert upload_photo(api, b"plain text", status=422)["code"] == "invalid_image"


def test_another_company_cannot_read_the_photo(api, other_api):
    key = upload_photo(api)["key"]

    assert other_api.get(f"/media/{key}", status=404)["code"] == "not_found"
