"""Prepares or drops the database that DATABASE_URL names, for development and end-to-end tests."""

import argparse
import os
import sys

import redis
from flask_migrate import upgrade
from sqlalchemy import Connection, create_engine, make_url, select, text
from sqlalchemy.exc import DBAPIError

from demo_data import load_demo_data
from tezgah.app import create_app
from tezgah.core.identity import Company
from tezgah.extensions import db

DATABASE_URL = make_url(os.environ["DATABASE_URL"])


def connect_to_server() -> Connection:
    url = DATABASE_URL.set(drivername="postgresql+psycopg2", database="postgres")
    return create_engine(url, isolation_level="AUTOCOMMIT").connect()


def quote_database_name(connection: Connection) -> str:
    return connection.dialect.identifier_preparer.quote(DATABASE_URL.database or "")


def create_missing_database() -> None:
    try:
        with connect_to_server() as connection:
            query = text("SELECT 1 FROM pg_database WHERE datname = :name")
            if not connection.scalar(query, {"name": DATABASE_URL.database}):
                name = quote_database_name(connection)
                connection.exec_driver_sql(
                    f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"
                )
    except DBAPIError as error:
        sys.exit(
            f"DATABASE_URL does not work ({str(error.orig).splitlines()[0]}). Start PostgreSQL, "
            'create your role with "createuser --createdb $USER", or set DATABASE_URL.'
        )


def check_redis() -> None:
    try:
        redis.from_url(os.environ["REDIS_URL"], socket_timeout=2).ping()
    except redis.RedisError as error:
        sys.exit(f"REDIS_URL does not work ({error}). Start Redis, or set REDIS_URL.")


def prepare_database(needs_demo_data: bool) -> None:
    check_redis()
    create_missing_database()
    app = create_app()
    with app.app_context():
        upgrade()
        is_empty = db.session.scalar(select(Company.id).limit(1)) is None
    if needs_demo_data and is_empty:
        print("Loading three months of demo data…", flush=True)
        load_demo_data(app)


def drop_database() -> None:
    with connect_to_server() as connection:
        name = quote_database_name(connection)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("command", choices=["prepare", "drop"])
    parser.add_argument("--demo-data", action="store_true", help="load it into an empty database")
    arguments = parser.parse_args()
    if arguments.command == "prepare":
        prepare_database(arguments.demo_data)
    else:
        drop_database()


if __name__ == "__main__":
    main()
