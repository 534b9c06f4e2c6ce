from flask_smorest import Blueprint

blueprint = Blueprint("scan", __name__)
