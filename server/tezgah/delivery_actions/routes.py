from flask_smorest import Blueprint

blueprint = Blueprint("deliveries", __name__)
