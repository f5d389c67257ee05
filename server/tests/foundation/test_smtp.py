import smtplib
import ssl
from contextlib import ExitStack

import pytest

from dev.settings import create_dev_settings
from ringwell.extensions import mail
from tests.fakes.smtp import serve_smtp, write_certificate


@pytest.fixture
def start_mail_server(app, settings, monkeypatch):
    """Return a function that starts a server and directs the application's mail to it."""
    monkeypatch.setattr(app.extensions["mail"], "suppress", False)
    settings.mail_use_tls = True
    settings.mail_username, settings.mail_password = "ringwell", "secret"

    with ExitStack() as exit_stack:

        def start_server(certificate_path=None):
            server = exit_stack.enter_context(serve_smtp(certificate_path))
            settings.mail_server, settings.mail_port = "localhost", server.server_address[1]
            return server

        yield start_server


def send_mail():
    mail.send_message(subject="Urgent work", recipients=["care-team@ringwell.example"], body="Ruth")


def test_server_with_a_trusted_certificate_gets_the_password_and_mail_after_starttls(
    start_mail_server, settings, tmp_path
):
    settings.mail_ca_file = write_certificate(tmp_path / "server.pem", "localhost")
    server = start_mail_server(settings.mail_ca_file)

    send_mail()

    assert server.commands == ["EHLO", "STARTTLS", "EHLO", "AUTH", "MAIL", "RCPT", "DATA", "QUIT"]
    assert "Subject: Urgent work" in server.messages[0]


def test_untrusted_certificate_is_refused(start_mail_server, tmp_path):
    server = start_mail_server(write_certificate(tmp_path / "server.pem", "localhost"))

    with pytest.raises(ssl.SSLCertVerificationError):
        send_mail()

    assert server.commands == ["EHLO", "STARTTLS"]


def test_certificate_of_another_host_is_refused(start_mail_server, settings, tmp_path):
    settings.mail_ca_file = write_certificate(tmp_path / "server.pem", "other.example")
    start_mail_server(settings.mail_ca_file)

    with pytest.raises(ssl.SSLCertVerificationError, match="Hostname mismatch"):
        send_mail()


def test_server_without_starttls_is_refused(start_mail_server):
    server = start_mail_server()

    with pytest.raises(smtplib.SMTPNotSupportedError):
        send_mail()

    assert server.commands == ["EHLO"]


def test_local_relay_gets_the_mail_without_tls(start_mail_server, settings):
    server = start_mail_server()
    settings.mail_use_tls = False

    send_mail()

    assert len(server.messages) == 1


@pytest.mark.parametrize(("host", "expected"), [("localhost", False), ("mail.example", True)])
def test_tls_is_the_default_except_on_loopback(host, expected):
    assert create_dev_settings(mail_server=host).is_mail_tls_required is expected
