from flask_smorest import Blueprint

blueprint = Blueprint("orders", __name__)
