"""Re-encodes an upload as a JPEG without metadata. It runs in a child process."""

from PIL import Image, ImageOps

from tezgah.core.errors import InvalidInputError, TooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
MAX_SIDE_PIXELS = 1600
JPEG_QUALITY = 82


def convert_to_jpeg(upload_path: str, jpeg_path: str) -> None:
    too_large_error = TooLargeError("image_too_large", f"image exceeds {MAX_PIXEL_COUNT} pixels")
    try:
        with Image.open(upload_path, formats=ACCEPTED_FORMATS) as upload:
            if upload.width * upload.height > MAX_PIXEL_COUNT:
                raise too_large_error
            upload.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
            upright_image = ImageOps.exif_transpose(upload).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            "invalid_image", f"file is not a complete image of {', '.join(ACCEPTED_FORMATS)}"
        ) from error

    # A new image carries none of the upload's EXIF data.
    photo = Image.new("RGB", upright_image.size, "white")
    photo.paste(upright_image, mask=upright_image)
    photo.save(jpeg_path, "JPEG", quality=JPEG_QUALITY)
