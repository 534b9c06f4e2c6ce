from flask_smorest import Blueprint

blueprint = Blueprint("members", __name__)
