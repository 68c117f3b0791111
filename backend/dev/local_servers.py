"""The PostgreSQL and Redis servers of a developer, as the dev server and the tests use them."""

import os

import redis
from sqlalchemy import NullPool, create_engine, make_url, text
from sqlalchemy.engine import Connection
from sqlalchemy.exc import OperationalError

from app.database import parse_database_url, upgrade_database
from app.integrations.redis_options import REDIS_TIMEOUT_OPTIONS

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/rispondo_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")


def check_servers() -> None:
    """Exit with a one-line error if either server is unreachable."""
    _connect_to_server().close()
    connect_to_redis(REDIS_URL).close()


def build_database_url(database_name: str) -> str:
    """Return the address of another database on the server of DATABASE_URL."""
    return make_url(DATABASE_URL).set(database=database_name).render_as_string(hide_password=False)


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and apply the migrations."""
    name = make_url(database_url).database
    with _connect_to_server() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = _quote_database_name(connection, database_url)
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )
    upgrade_database(database_url)


def drop_database(database_url: str) -> None:
    with _connect_to_server() as connection:
        quoted_name = _quote_database_name(connection, database_url)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")


def connect_to_redis(redis_url: str) -> redis.Redis:
    client = redis.Redis.from_url(redis_url, decode_responses=True, **REDIS_TIMEOUT_OPTIONS)
    try:
        client.ping()
    except redis.RedisError as error:
        raise SystemExit(f"Cannot reach Redis; start it or set REDIS_URL. {error}") from None
    return client


def delete_redis_keys(redis_url: str, redis_key_prefix: str) -> None:
    with connect_to_redis(redis_url) as client:
        for key in client.scan_iter(f"{redis_key_prefix}*"):
            client.delete(key)


def _connect_to_server() -> Connection:
    server_url = parse_database_url(build_database_url("postgres"))
    try:
        return create_engine(server_url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(
            f"Cannot reach PostgreSQL; start it or set DATABASE_URL. {reason}"
        ) from None


def _quote_database_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(str(make_url(database_url).database))
