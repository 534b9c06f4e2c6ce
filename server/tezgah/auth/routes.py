import hashlib
from typing import Any

from flask import current_app
from flask_smorest import Blueprint

from tezgah.auth import services
from tezgah.auth.schemas import CodeRequestSchema, CodeVerificationSchema, SessionSchema
from tezgah.core.access import allow_anonymous, require_user
from tezgah.extensions import limiter

blueprint = Blueprint("auth", __name__, url_prefix="/auth")

# Loose, because a whole factory shares one IP address.
limiter.limit(lambda: current_app.config["SIGN_IN_LIMIT_PER_IP"])(blueprint)


@blueprint.post("/code")
@allow_anonymous
@blueprint.doc(security=[])
@blueprint.arguments(CodeRequestSchema())
@blueprint.response(204)
def request_code(values: dict[str, Any]) -> None:
    address_hash = hashlib.sha256(values["email"].encode()).hexdigest()
    limit = current_app.config["SIGN_IN_LIMIT_PER_ADDRESS"]
    with limiter.limit(limit, key_func=lambda: address_hash):
        services.send_sign_in_code(**values)


@blueprint.post("/verify")
@allow_anonymous
@blueprint.doc(security=[])
@blueprint.arguments(CodeVerificationSchema())
@blueprint.response(200, SessionSchema)
def verify_code(values: dict[str, Any]) -> dict[str, Any]:
    return services.sign_in(**values)


@blueprint.delete("/session")
@require_user
@blueprint.response(204)
def sign_out() -> None:
    services.sign_out()
