"""A local SMTP server that keeps the e-mails that it receives."""

from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any, Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from tests.support.ports import LOOPBACK_HOST, reserve_port


class SmtpServer:
    """A context manager that listens on a free loopback port. `options` go to aiosmtpd."""

    def __init__(self, **options: Any) -> None:
        self.port = reserve_port()
        self.messages: list[EmailMessage] = []
        self._options = options

    def __enter__(self) -> Self:
        self._start_listening()
        return self

    def __exit__(self, *_exception: object) -> None:
        self._controller.stop()

    def create_environment(self) -> dict[str, str]:
        """Return the variables that select this server."""
        return {
            "MAIL_SERVER": LOOPBACK_HOST,
            "MAIL_PORT": str(self.port),
            "MAIL_SECURITY": "none",
            "MAIL_SENDER": "codici@example.com",
        }

    def get_latest_code(self, recipient: str) -> str:
        subjects = [message["Subject"] for message in self.messages if message["To"] == recipient]
        return str(subjects[-1]).split()[0]

    @contextmanager
    def simulate_outage(self) -> Iterator[None]:
        """Refuse connections."""
        self._controller.stop()
        try:
            yield
        finally:
            self._start_listening()

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return "250 OK"

    def _start_listening(self) -> None:
        # A stopped controller cannot start again.
        self._controller = Controller(
            self, LOOPBACK_HOST, self.port, ready_timeout=60, **self._options
        )
        self._controller.start()
