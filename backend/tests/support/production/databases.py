"""A private PostgreSQL cluster and a private Redis, each on a free loopback port."""

import os
import shutil
import signal
import tempfile
from pathlib import Path
from typing import LiteralString

import psycopg
import redis

from tests.support.polling import wait_until
from tests.support.ports import LOOPBACK_HOST, reserve_port
from tests.support.production.processes import ServerProcess, run_command
from tests.support.production.release import get_service_command


class PostgresServer(ServerProcess):
    def __init__(self, log_directory: Path) -> None:
        # PostgreSQL refuses to run as root, and another user cannot enter pytest's directories.
        user = "nobody" if os.geteuid() == 0 else None
        self._data_directory = Path(tempfile.mkdtemp(prefix="rispondo-postgres-"))
        if user:
            shutil.chown(self._data_directory, user)

        binary_directory = Path(run_command(["pg_config", "--bindir"], log_directory).strip())
        initdb_options = "-D . --username rispondo --auth trust --locale C.UTF-8 --no-sync"
        run_command(
            [binary_directory / "initdb", *initdb_options.split()], self._data_directory, user=user
        )

        port = reserve_port()
        self.url = f"postgresql://rispondo@{LOOPBACK_HOST}:{port}/postgres"
        options = f"-D . -h {LOOPBACK_HOST} -p {port} -c unix_socket_directories="
        super().__init__(
            [binary_directory / "postgres", *options.split()],
            ready_text="ready to accept connections",
            log_path=log_directory / "postgres.log",
            working_directory=self._data_directory,
            user=user,
        )

    def __exit__(self, *exception: object) -> None:
        super().__exit__(*exception)
        shutil.rmtree(self._data_directory)

    def kill(self) -> None:
        """Abort without a checkpoint. Unlike SIGKILL, SIGQUIT frees the shared memory."""
        self.process.send_signal(signal.SIGQUIT)
        self.process.wait()

    def fetch_rows(self, query: LiteralString, *parameters: object) -> list[tuple[object, ...]]:
        with psycopg.connect(self.url) as connection:
            return connection.execute(query, parameters).fetchall()

    def wait_for_condition(self, condition: LiteralString, timeout_s: float = 120) -> None:
        """Wait until the SQL expression `condition` is true."""
        with psycopg.connect(self.url, autocommit=True) as connection:
            wait_until(lambda: connection.execute(f"SELECT WHERE {condition}").rowcount, timeout_s)


class RedisServer(ServerProcess):
    def __init__(self, directory: Path) -> None:
        port = reserve_port()
        self.url = f"redis://{LOOPBACK_HOST}:{port}/0"
        super().__init__(
            [*get_service_command("redis"), "--bind", LOOPBACK_HOST, "--port", str(port)],
            ready_text="Ready to accept connections",
            log_path=directory / "redis.log",
            working_directory=directory,
        )

    def connect(self) -> redis.Redis:
        return redis.Redis.from_url(self.url, decode_responses=True)
