"""Settings, read from the environment."""

import logging
from datetime import timedelta
from typing import Any

import orjson
from environs import Env, ValidationError, validate
from sqlalchemy import make_url

MAX_JSON_BYTES = 1024 * 1024
MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 12
REDIS_TIMEOUTS = {"socket_timeout": 0.25, "socket_connect_timeout": 0.25}
BROKER_TIMEOUTS = {"socket_timeout": 0.5, "socket_connect_timeout": 0.5}
DATABASE_CONNECT_TIMEOUT_SECONDS = 3
DATABASE_POOL_TIMEOUT_SECONDS = 5
# SQLAlchemy keeps up to 1.5 times this many compiled statements, of about 130 kB each.
COMPILED_STATEMENT_COUNT = 80
# Frees the locks of an API host that vanished in mid-transaction.
IDLE_TRANSACTION_TIMEOUT_SECONDS = 120


def load_config() -> dict[str, Any]:
    env = Env()
    redis_url = env.str("REDIS_URL")
    redis_prefix = env.str("REDIS_PREFIX", "tezgah")
    database_timeout = env.int("DATABASE_TIMEOUT_SECONDS", 10, validate=validate.Range(min=0))
    return {
        "SECRET_KEY": env.str("SECRET_KEY", validate=_validate_secret_key),
        "REQUIRE_HTTPS": env.bool("REQUIRE_HTTPS", True),
        "TRUSTED_PROXY_COUNT": env.int("TRUSTED_PROXY_COUNT", 0, validate=validate.Range(min=0)),
        "LOG_LEVEL": env.log_level("LOG_LEVEL", logging.INFO),
        "DATABASE_TIMEOUT_SECONDS": database_timeout,
        "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
        "MEDIA_DIRECTORY": env.path("MEDIA_DIRECTORY").resolve(),
        # SQLAlchemy reads a plain postgresql:// scheme as psycopg 3.
        "SQLALCHEMY_DATABASE_URI": make_url(env.str("DATABASE_URL")).set(
            drivername="postgresql+psycopg2"
        ),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "hide_parameters": True,
            "query_cache_size": COMPILED_STATEMENT_COUNT,
            "json_deserializer": orjson.loads,
            "pool_timeout": DATABASE_POOL_TIMEOUT_SECONDS,
            "connect_args": {
                "connect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS,
                "options": (
                    # The defaults assume hard disks, little memory and queries that repay JIT.
                    "-c jit=off -c random_page_cost=1.1 -c work_mem=16MB "
                    f"-c timezone=UTC -c statement_timeout={database_timeout}s "
                    f"-c idle_in_transaction_session_timeout={IDLE_TRANSACTION_TIMEOUT_SECONDS}s"
                ),
            },
        },
        "REDIS_URL": redis_url,
        "REDIS_PREFIX": redis_prefix,
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(days=90),
        "RATELIMIT_STORAGE_URI": redis_url,
        "RATELIMIT_STORAGE_OPTIONS": REDIS_TIMEOUTS,
        "RATELIMIT_KEY_PREFIX": redis_prefix,
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        # Only the first request that finds Redis down falls back; those beside it would fail.
        "RATELIMIT_SWALLOW_ERRORS": True,
        "REQUEST_LIMIT_PER_SESSION": env.str("REQUEST_LIMIT_PER_SESSION", "1200/minute"),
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
                **BROKER_TIMEOUTS,
                "global_keyprefix": f"{redis_prefix}:",
                "max_retries": 1,
            },
            "broker_connection_max_retries": None,
            "task_ignore_result": True,
            "task_publish_retry": False,
            "timezone": "Europe/Istanbul",
        },
        "API_TITLE": "Tezgah",
        "API_VERSION": "1",
        "OPENAPI_VERSION": "3.1.0",
    }


def _validate_secret_key(secret_key: str) -> None:
    if (
        len(secret_key) < MIN_SECRET_KEY_LENGTH
        or len(set(secret_key)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
    ):
        raise ValidationError(
            f"expected at least {MIN_SECRET_KEY_LENGTH} random characters, "
            f"{MIN_SECRET_KEY_DISTINCT_CHARACTERS} of them distinct; use: openssl rand -hex 32"
        )
