from flask_smorest import Blueprint

blueprint = Blueprint("home", __name__)
