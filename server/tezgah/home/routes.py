from typing import Any

from flask_smorest import Blueprint

from tezgah.core.access import require_member
from tezgah.home import services
from tezgah.home.schemas import HomeSchema

blueprint = Blueprint("home", __name__)


@blueprint.get("/home")
@require_member
@blueprint.response(200, HomeSchema)
def get_home() -> dict[str, Any]:
    return services.get_home()
