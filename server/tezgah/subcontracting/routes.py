from flask_smorest import Blueprint

from tezgah.subcontracting import models  # noqa: F401

blueprint = Blueprint("subcontracting", __name__)
