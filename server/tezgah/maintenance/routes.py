from flask_smorest import Blueprint

blueprint = Blueprint("maintenance", __name__)
