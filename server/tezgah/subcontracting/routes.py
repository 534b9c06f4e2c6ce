from flask_smorest import Blueprint

blueprint = Blueprint("subcontracting", __name__)
