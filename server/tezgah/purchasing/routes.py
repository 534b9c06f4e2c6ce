from flask_smorest import Blueprint

from tezgah.purchasing import models  # noqa: F401

blueprint = Blueprint("purchasing", __name__)
