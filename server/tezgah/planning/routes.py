from flask_smorest import Blueprint

blueprint = Blueprint("planning", __name__)
