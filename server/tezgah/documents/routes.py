from flask_smorest import Blueprint

blueprint = Blueprint("documents", __name__)
