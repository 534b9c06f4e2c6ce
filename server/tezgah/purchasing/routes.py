from flask_smorest import Blueprint

blueprint = Blueprint("purchasing", __name__)
