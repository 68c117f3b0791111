"""Every service of the Compose file, with local servers in place of the external ones."""

import secrets
from contextlib import ExitStack
from pathlib import Path
from typing import Self

from cryptography.fernet import Fernet

from tests.support.apple_server import AppleServer
from tests.support.gateway.process import GatewayProcess
from tests.support.google_servers import FcmServer, GooglePlayServer
from tests.support.production.databases import PostgresServer, RedisServer
from tests.support.production.proxy import ProxyServer
from tests.support.production.release import (
    HttpService,
    Release,
    Service,
    WorkerService,
    get_service_command,
)
from tests.support.s3_server import S3Server
from tests.support.settings import OPERATOR_SETTINGS
from tests.support.smtp_server import SmtpServer
from tests.support.speech_model import write_speech_model


class ProductionStack:
    """A context manager. `settings` are environment variables; the logs go to `directory`."""

    def __init__(self, directory: Path, **settings: str) -> None:
        self.directory = directory
        self.telephony_secret = secrets.token_urlsafe(48)
        self._settings = settings

    def __enter__(self) -> Self:
        with ExitStack() as exit_stack:
            self._start_dependencies(exit_stack)
            self.release = Release(self.directory / "release", self._create_environment())
            self.release.run_module(*get_service_command("migrations"))
            self._start_services(exit_stack)
            self._start_public_endpoints(exit_stack)
            self._exit_stack = exit_stack.pop_all()
        return self

    def __exit__(self, *_exception: object) -> None:
        self._exit_stack.close()

    def run_operator_command(self, *arguments: str | Path) -> str:
        return self.release.run_module("flask", "--app", "app.wsgi", *arguments)

    def _start_dependencies(self, exit_stack: ExitStack) -> None:
        self.postgres = exit_stack.enter_context(PostgresServer(self.directory))
        self.postgres.wait_until_ready()
        self.redis = exit_stack.enter_context(RedisServer(self.directory))
        self.redis.wait_until_ready()
        self.s3 = exit_stack.enter_context(S3Server())
        self.smtp = exit_stack.enter_context(SmtpServer())
        self.apple = exit_stack.enter_context(AppleServer())
        self.google_play = exit_stack.enter_context(GooglePlayServer())
        self.fcm = exit_stack.enter_context(FcmServer())

    def _create_environment(self) -> dict[str, str]:
        return {
            "DATABASE_URL": self.postgres.url,
            "REDIS_URL": self.redis.url,
            "SECRET_KEY": secrets.token_urlsafe(48),
            "TELEPHONY_SECRET": self.telephony_secret,
            "TRUSTED_PROXY_COUNT": "1",
            "AUDIO_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
            "SPEECH_MODEL_DIRECTORY": str(write_speech_model(self.directory / "speech-model")),
            **{name.upper(): value for name, value in OPERATOR_SETTINGS.items()},
            **self.s3.create_environment(),
            **self.smtp.create_environment(),
            **self.apple.create_environment(self.directory),
            **self.google_play.create_environment(self.directory),
            **self.fcm.create_environment(self.directory),
            **self._settings,
        }

    def _start_services(self, exit_stack: ExitStack) -> None:
        self.api = HttpService(self.release, "api")
        self.telephony = HttpService(self.release, "telephony")
        self.realtime = HttpService(self.release, "realtime")
        self.metrics = HttpService(self.release, "metrics")
        self.transcription_worker = WorkerService(self.release, "transcription-worker")
        self.push_worker = WorkerService(self.release, "push-worker")
        self.services = [
            self.api,
            self.telephony,
            self.realtime,
            self.metrics,
            self.transcription_worker,
            self.push_worker,
            WorkerService(self.release, "maintenance-worker"),
            Service(self.release, "beat", ready_text="beat: Starting"),
        ]
        for service in self.services:
            exit_stack.enter_context(service)
        for service in self.services:
            service.wait_until_ready()

    def _start_public_endpoints(self, exit_stack: ExitStack) -> None:
        self.proxy = exit_stack.enter_context(
            ProxyServer(self.directory, self.api.address, self.realtime.address)
        )
        self.proxy.wait_until_ready()
        self.gateway = exit_stack.enter_context(
            GatewayProcess(
                self.telephony.url,
                self.telephony_secret,
                self.directory,
                # Import from the release instead of the working directory.
                PYTHONSAFEPATH=1,
                PYTHONPATH=self.release.directory,
                **self._settings,
            )
        )
