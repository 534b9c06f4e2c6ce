from flask_smorest.fields import Upload
from marshmallow import fields

from tezgah.core.schemas import ApiSchema


class PhotoUploadSchema(ApiSchema):
    file = Upload(required=True)


class PhotoSchema(ApiSchema):
    key = fields.UUID(attribute="id")


class PhotoKeysSchema(ApiSchema):
    photo_keys = fields.List(fields.UUID(), required=True)
