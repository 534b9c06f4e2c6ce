from flask_smorest import Blueprint

blueprint = Blueprint("notifications", __name__)
