from flask_smorest import Blueprint

blueprint = Blueprint("exports", __name__)
