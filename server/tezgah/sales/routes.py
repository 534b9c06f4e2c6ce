from flask_smorest import Blueprint

blueprint = Blueprint("sales", __name__)
