import os
from collections.abc import Sequence
from pathlib import Path
from shutil import copyfileobj
from tempfile import NamedTemporaryFile
from typing import IO
from uuid import UUID

from flask import current_app
from sqlalchemy import update

from tezgah.core.errors import InvalidInputError
from tezgah.core.processes import run_in_process
from tezgah.core.records import add_record, check_all_found
from tezgah.extensions import db
from tezgah.media.models import Photo

MAX_PHOTO_COUNT = 10


def store_photo(upload: IO[bytes]) -> Photo:
    jpeg = _convert_upload(upload)
    photo = add_record(Photo())
    path = get_photo_path(photo)
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(jpeg)
        file.flush()
        os.fsync(file.fileno())  # The photo must be on disk before its key is acknowledged.
    return photo


def get_photo_path(photo: Photo) -> Path:
    return Path(current_app.config["MEDIA_DIRECTORY"], str(photo.company_id), f"{photo.id}.jpg")


def attach_photos(photo_keys: Sequence[UUID]) -> list[UUID]:
    """Mark a record's complete list of photos as kept, and return it without repeats."""
    unique_keys = list(dict.fromkeys(photo_keys))
    if len(unique_keys) > MAX_PHOTO_COUNT:
        raise InvalidInputError(
            "too_many_photos", f"expected at most {MAX_PHOTO_COUNT} photos", field="photoKeys"
        )
    if unique_keys:
        statement = update(Photo).where(Photo.id.in_(unique_keys)).values(is_attached=True)
        check_all_found(Photo, unique_keys, db.session.scalars(statement.returning(Photo.id)).all())
    return unique_keys


def _convert_upload(upload: IO[bytes]) -> bytes:
    """A decoded image can take hundreds of megabytes, so a child process converts it."""
    with NamedTemporaryFile() as upload_file, NamedTemporaryFile() as jpeg_file:
        copyfileobj(upload, upload_file)
        upload_file.flush()
        run_in_process("tezgah.media.images:convert_to_jpeg", upload_file.name, jpeg_file.name)
        return jpeg_file.read()
