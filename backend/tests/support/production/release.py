"""The files of the container image, run with the commands of the Compose file."""

import shlex
import shutil
import sys
from collections.abc import Mapping
from pathlib import Path

import requests
import yaml

from tests.support.gateway.process import BACKEND_DIRECTORY
from tests.support.ports import LOOPBACK_HOST, reserve_port
from tests.support.production.processes import START_TIMEOUT_S, ServerProcess, run_command

REPOSITORY_DIRECTORY = BACKEND_DIRECTORY.parent


def get_service_command(service_name: str) -> list[str]:
    compose_file = yaml.safe_load((REPOSITORY_DIRECTORY / "docker-compose.yml").read_text())
    return shlex.split(compose_file["services"][service_name]["command"])


class Release:
    """A copy of the files that .dockerignore admits, which excludes `dev` and `tests`.

    Its processes get `environment` and none of the developer's variables.
    """

    def __init__(self, directory: Path, environment: Mapping[str, str]) -> None:
        self.directory = directory
        self.environment = environment
        directory.mkdir()
        for pattern in (BACKEND_DIRECTORY / ".dockerignore").read_text().splitlines():
            if pattern.startswith("!"):
                self._copy_path(BACKEND_DIRECTORY / pattern.removeprefix("!"))

    def run_module(self, *arguments: str | Path) -> str:
        """Run `python -m` with `arguments` and return its standard output."""
        return run_command([sys.executable, "-m", *arguments], self.directory, self.environment)

    def _copy_path(self, source: Path) -> None:
        if source.is_dir():
            shutil.copytree(source, self.directory / source.name)
        else:
            shutil.copy(source, self.directory)


class Service(ServerProcess):
    """A Python service of the Compose file. Its log is written beside the release."""

    def __init__(self, release: Release, name: str, *arguments: str, ready_text: str) -> None:
        super().__init__(
            [sys.executable, "-m", *get_service_command(name), *arguments],
            ready_text=ready_text,
            log_path=release.directory.with_name(f"{name}.log"),
            working_directory=release.directory,
            environment=release.environment,
        )
        self.name = name


class WorkerService(Service):
    def __init__(self, release: Release, name: str) -> None:
        super().__init__(release, name, ready_text=" ready.")


class HttpService(Service):
    def __init__(self, release: Release, name: str) -> None:
        self.address = f"{LOOPBACK_HOST}:{reserve_port()}"
        self.url = f"http://{self.address}"
        super().__init__(release, name, "--bind", self.address, ready_text="Listening at")

    def wait_until_ready(self) -> None:
        super().wait_until_ready()
        # Gunicorn listens before its workers have loaded the application.
        requests.get(f"{self.url}/health", timeout=START_TIMEOUT_S).raise_for_status()
