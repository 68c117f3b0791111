"""E-mail over SMTP."""

import smtplib
import ssl
from dataclasses import dataclass
from typing import Literal, Protocol

from flask import current_app
from flask_mail import Connection, Mail, Message
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str


class MailUnavailableError(Exception):
    """The SMTP server is unreachable or refused the e-mail."""


class Mailer(Protocol):
    def send_email(self, email: Email) -> None: ...


class MailSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="mail_")

    server: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: str
    timeout_s: float = 8


class SmtpConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify certificates."""

    def __init__(self, mail: Mail, settings: MailSettings) -> None:
        super().__init__(mail)
        self._settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self._settings
        tls_context = ssl.create_default_context()
        host: smtplib.SMTP
        if settings.security == "tls":
            host = smtplib.SMTP_SSL(
                settings.server, settings.port, timeout=settings.timeout_s, context=tls_context
            )
        else:
            host = smtplib.SMTP(settings.server, settings.port, timeout=settings.timeout_s)
        if settings.security == "starttls":
            host.starttls(context=tls_context)
        if settings.username:
            host.login(settings.username, settings.password.get_secret_value())
        return host


class SmtpMailer:
    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings

    def send_email(self, email: Email) -> None:
        mail = Mail(current_app)
        message = Message(
            email.subject, [email.recipient], email.text, sender=self._settings.sender
        )
        try:
            with SmtpConnection(mail, self._settings) as connection:
                connection.send(message)
        except OSError as error:
            raise MailUnavailableError(f"SMTP delivery failed: {error!r}") from error
