"""Flask-Mail with a verified TLS connection and a socket timeout, which it lacks by default."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Mail

from ringwell.config import get_settings

TIMEOUT_SECONDS = 10


class VerifiedConnection(Connection):
    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        host = smtplib.SMTP(settings.mail_server, settings.mail_port, timeout=TIMEOUT_SECONDS)
        try:
            if settings.is_mail_tls_required:
                host.starttls(context=ssl.create_default_context(cafile=settings.mail_ca_file))
            if settings.mail_username and settings.mail_password:
                host.login(settings.mail_username, settings.mail_password)
        except OSError:
            host.close()
            raise
        return host


class VerifiedMail(Mail):
    def connect(self) -> Connection:
        return VerifiedConnection(current_app.extensions["mail"])
