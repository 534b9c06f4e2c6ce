from flask_smorest import Blueprint
from marshmallow import fields
from sqlalchemy import select

from tezgah.core.access import allow_anonymous
from tezgah.core.schemas import ApiSchema
from tezgah.extensions import db

blueprint = Blueprint("health", __name__)


class HealthSchema(ApiSchema):
    status = fields.String(required=True)


@blueprint.get("/health")
@allow_anonymous
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    db.session.execute(select(1))
    return {"status": "ok"}
