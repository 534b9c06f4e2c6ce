"""Flask extensions, bound to an application by create_app."""

import hashlib

from flask import current_app, request
from flask_jwt_extended import JWTManager
from flask_limiter import ApplicationLimit, Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import MetaData
from sqlalchemy.orm import DeclarativeBase


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )


def _get_session_key() -> str:
    """Identify the caller by token, since a whole factory shares one IP address."""
    authorization = request.headers.get("Authorization")
    if not authorization:
        return get_remote_address()
    return hashlib.sha256(authorization.encode()).hexdigest()


_session_limit = ApplicationLimit(
    lambda: current_app.config["REQUEST_LIMIT_PER_SESSION"], key_function=_get_session_key
)

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
jwt = JWTManager()
limiter = Limiter(get_remote_address, application_limits=[_session_limit])
mail = Mail()
