from flask_smorest import Blueprint

from tezgah.sales import models  # noqa: F401

blueprint = Blueprint("sales", __name__)
