import socket
import ssl
from contextlib import ExitStack

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from flask import Flask

from app.integrations.mail import Email, MailSettings, MailUnavailableError, SmtpMailer
from tests.support.smtp_server import SmtpServer

EMAIL = Email("giulia@example.com", "123456 è il tuo codice", "Se non l’hai chiesto tu…")


@pytest.fixture
def start_server():
    with ExitStack() as stack:
        yield lambda **options: stack.enter_context(SmtpServer(**options))


def create_tls_context(authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trusted_context(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return create_tls_context(authority)


def send_email(port, **settings):
    mailer = SmtpMailer(
        MailSettings(server="127.0.0.1", port=port, sender="codici@example.com", **settings)
    )
    with Flask(__name__).app_context():
        mailer.send_email(EMAIL)


def test_email_arrives_with_its_italian_text(start_server):
    server = start_server()

    send_email(server.port, security="none")

    [message] = server.messages
    assert Email(message["To"], message["Subject"], message.get_content().strip()) == EMAIL


def test_credentials_are_sent_after_starttls(start_server, trusted_context):
    def authenticate(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"rispondo", b"secret"))

    server = start_server(
        tls_context=trusted_context, auth_required=True, authenticator=authenticate
    )

    send_email(server.port, username="rispondo", password="secret")

    assert len(server.messages) == 1


def test_implicit_tls_is_supported(start_server, trusted_context):
    server = start_server(ssl_context=trusted_context)

    send_email(server.port, security="tls")

    assert len(server.messages) == 1


def test_untrusted_certificate_is_refused(start_server):
    server = start_server(tls_context=create_tls_context(trustme.CA()))

    with pytest.raises(MailUnavailableError, match="CERTIFICATE_VERIFY_FAILED"):
        send_email(server.port)


def test_silent_server_times_out():
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        pytest.raises(MailUnavailableError, match="timed out"),
    ):
        send_email(listener.getsockname()[1], timeout_s=0.2)
