"""Adapts deploy/nginx.conf to loopback ports, with a self-signed certificate."""

import subprocess
from pathlib import Path

from dev.settings import REPOSITORY_ROOT

TEMPORARY_PATH_KINDS = ("client_body", "proxy", "fastcgi", "uwsgi", "scgi")


def write_certificate(directory: Path) -> Path:
    certificate_path = directory / "fullchain.pem"
    command = ["openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-days", "2"]
    subject = ["-subj", "/CN=127.0.0.1", "-addext", "subjectAltName=IP:127.0.0.1"]
    outputs = ["-keyout", str(directory / "privkey.pem"), "-out", str(certificate_path)]
    subprocess.run([*command, *subject, *outputs], check=True, capture_output=True)
    return certificate_path


def write_nginx_config(directory: Path, port: int, api_port: int, realtime_port: int) -> Path:
    temporary_paths = "".join(
        f"{kind}_temp_path {directory / kind};" for kind in TEMPORARY_PATH_KINDS
    )
    replacements = {
        "api:8000": f"127.0.0.1:{api_port}",
        "realtime:8000": f"127.0.0.1:{realtime_port}",
        "listen 443": f"listen 127.0.0.1:{port}",
        "/etc/nginx/tls": str(directory),
        "events {": f"daemon off; pid {directory / 'nginx.pid'}; events {{",
        "http {": f"http {{ {temporary_paths}",
    }
    config = (REPOSITORY_ROOT / "deploy" / "nginx.conf").read_text("utf-8")
    for original, replacement in replacements.items():
        config = config.replace(original, replacement)
    config_path = directory / "nginx.conf"
    config_path.write_text(config, "utf-8")
    return config_path
