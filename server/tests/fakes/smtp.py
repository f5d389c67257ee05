"""An SMTP server on loopback that records the commands it receives, with optional STARTTLS."""

import socketserver
import ssl
from contextlib import contextmanager, suppress
from datetime import timedelta

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from ringwell.clock import get_now
from tests.fakes.serving import run_server

REPLIES = {b"AUTH": b"235 OK", b"DATA": b"354 Continue", b"QUIT": b"221 Bye"}


def write_certificate(path, host_name):
    """Write a self-signed certificate for `host_name`, and its key, to the PEM file `path`."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string(f"CN={host_name}")
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(get_now() - timedelta(days=1))
        .not_valid_after(get_now() + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.DNSName(host_name)]), critical=False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_pem = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path.write_bytes(key_pem + certificate.public_bytes(pem))
    return path


class SmtpHandler(socketserver.BaseRequestHandler):
    def handle(self):
        # A client that refuses the certificate aborts the handshake.
        with suppress(OSError):
            self.request.sendall(b"220 Ready\r\n")
            if self.answer_commands(self.request):
                with self.server.tls_context.wrap_socket(self.request, server_side=True) as secured:
                    self.answer_commands(secured)

    def answer_commands(self, connection):
        """Answer until the client disconnects, or return True once it has asked for TLS."""
        extensions = b"250-STARTTLS\r\n" if self.server.tls_context else b""
        replies = REPLIES | {
            b"EHLO": b"250-localhost\r\n" + extensions + b"250 AUTH PLAIN",
            b"STARTTLS": b"220 Ready",
        }
        with connection.makefile("rb") as lines:
            for line in lines:
                command = line.split()[0].upper()
                self.server.commands.append(command.decode())
                connection.sendall(replies.get(command, b"250 OK") + b"\r\n")
                if command == b"STARTTLS":
                    return True
                if command == b"DATA":
                    self.server.messages.append(b"".join(iter(lines.readline, b".\r\n")).decode())
                    connection.sendall(b"250 OK\r\n")
        return False


@contextmanager
def serve_smtp(certificate_path=None):
    """Yield a running server with `commands` and `messages`. A certificate enables STARTTLS."""
    with socketserver.TCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        server.commands, server.messages, server.tls_context = [], [], None
        if certificate_path:
            server.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
            server.tls_context.load_cert_chain(certificate_path)
        with run_server(server):
            yield server
