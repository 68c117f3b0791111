"""Connection settings and migrations of the PostgreSQL database."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, make_url

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"

ENGINE_OPTIONS = {
    "pool_pre_ping": True,
    # One connection for each thread of gunicorn.conf.py.
    "pool_size": 8,
    # Keeps numbers and transcripts out of exception messages.
    "hide_parameters": True,
    "connect_args": {
        "connect_timeout": 3,
        # If a host disappears, the other side frees its thread or its row locks within a minute.
        "keepalives_idle": 10,
        "keepalives_interval": 5,
        "tcp_user_timeout": 30_000,
        "options": "-c timezone=UTC -c tcp_keepalives_idle=10 -c tcp_keepalives_interval=5",
        # Accounts differ greatly in size, so a prepared statement's generic plan is often slow.
        "prepare_threshold": None,
    },
}


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def upgrade_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
