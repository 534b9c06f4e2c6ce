from uuid import UUID

from flask import Response, request, send_file
from flask_smorest import Blueprint
from werkzeug.datastructures import FileStorage

from tezgah.core.access import require_member
from tezgah.core.records import get_record
from tezgah.media import services
from tezgah.media.models import Photo
from tezgah.media.schemas import PhotoSchema, PhotoUploadSchema

blueprint = Blueprint("media", __name__)

MAX_UPLOAD_BYTES = 10 * 1024 * 1024


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_UPLOAD_BYTES


@blueprint.post("/media")
@require_member
@blueprint.arguments(PhotoUploadSchema(), location="files")
@blueprint.response(201, PhotoSchema)
def upload_photo(files: dict[str, FileStorage]) -> Photo:
    return services.store_photo(files["file"].stream)


@blueprint.get("/media/<uuid:key>")
@require_member
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def get_photo(key: UUID) -> Response:
    response = send_file(services.get_photo_path(get_record(Photo, key)), "image/jpeg")
    response.cache_control.private = True
    return response
