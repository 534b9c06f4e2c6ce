from flask_smorest import Blueprint

blueprint = Blueprint("production", __name__)
