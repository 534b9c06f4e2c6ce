"""Settings, read from the environment."""

from datetime import timedelta
from typing import Any

from environs import Env, validate
from sqlalchemy import make_url

MAX_JSON_BYTES = 1024 * 1024
MIN_SECRET_KEY_LENGTH = 32
REDIS_TIMEOUTS = {"socket_timeout": 0.5, "socket_connect_timeout": 0.5}


def load_config() -> dict[str, Any]:
    env = Env()
    redis_url = env.str("REDIS_URL")
    redis_prefix = env.str("REDIS_PREFIX", "tezgah")
    return {
        "SECRET_KEY": env.str("SECRET_KEY", validate=validate.Length(min=MIN_SECRET_KEY_LENGTH)),
        "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
        "MEDIA_DIRECTORY": env.path("MEDIA_DIRECTORY").resolve(),
        # SQLAlchemy reads a plain postgresql:// scheme as psycopg 3.
        "SQLALCHEMY_DATABASE_URI": make_url(env.str("DATABASE_URL")).set(
            drivername="postgresql+psycopg2"
        ),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {"options": "-c timezone=UTC"},
        },
        "REDIS_URL": redis_url,
        "REDIS_PREFIX": redis_prefix,
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(days=90),
        "RATELIMIT_STORAGE_URI": redis_url,
        "RATELIMIT_STORAGE_OPTIONS": REDIS_TIMEOUTS,
        "RATELIMIT_KEY_PREFIX": redis_prefix,
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "SIGN_IN_LIMIT_PER_ADDRESS": env.str("SIGN_IN_LIMIT_PER_ADDRESS", "5/10 minutes;20/day"),
        "SIGN_IN_LIMIT_PER_IP": env.str("SIGN_IN_LIMIT_PER_IP", "600/10 minutes"),
        "MAIL_SERVER": env.str("MAIL_SERVER"),
        "MAIL_PORT": env.int("MAIL_PORT", 587),
        "MAIL_USE_TLS": env.bool("MAIL_USE_TLS", True),
        "MAIL_USERNAME": env.str("MAIL_USERNAME", None),
        "MAIL_PASSWORD": env.str("MAIL_PASSWORD", None),
        "MAIL_DEFAULT_SENDER": env.str("MAIL_SENDER"),
        "CELERY": {
            "broker_url": redis_url,
            "broker_transport_options": {
                **REDIS_TIMEOUTS,
                "global_keyprefix": f"{redis_prefix}:",
                "max_retries": 1,
            },
            "task_ignore_result": True,
            "task_publish_retry": False,
            "timezone": "Europe/Istanbul",
        },
        "API_TITLE": "Tezgah",
        "API_VERSION": "1",
        "OPENAPI_VERSION": "3.1.0",
    }
