"""API, realtime, worker, beat, Redis and nginx, started with the commands of the Compose file."""

import os
import secrets
import shlex
import ssl
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import yaml
from cryptography.fernet import Fernet

from dev.production_stack.nginx import write_certificate, write_nginx_config
from dev.production_stack.polling import wait_until
from dev.production_stack.processes import ManagedProcess, find_free_port, is_listening
from dev.settings import RAISED_RATE_LIMIT, REPOSITORY_ROOT

SERVER_DIRECTORY = REPOSITORY_ROOT / "server"
COMPOSE = yaml.safe_load((REPOSITORY_ROOT / "deploy" / "compose.yaml").read_text("utf-8"))
SERVICE_NAMES = ("redis", "api", "realtime", "worker", "slow-worker", "beat", "nginx")


class ProductionStack:
    """`settings` adds to the environment; it must give the Kannel and Hyperswitch variables."""

    def __init__(self, directory: Path, database_url: str, settings: Mapping[str, str]) -> None:
        self.directory = directory
        self.ports = {name: find_free_port() for name in ("redis", "api", "realtime", "nginx")}
        self.url = f"https://127.0.0.1:{self.ports['nginx']}"
        self.certificate_path = write_certificate(directory)
        self.processes: dict[str, ManagedProcess] = {}
        search_path = [str(Path(sys.executable).parent), os.environ["PATH"], "/usr/sbin"]
        self.environment = {
            **{name: value for name, value in os.environ.items() if name.startswith("PG")},
            "PATH": os.pathsep.join(search_path),
            "FLASK_APP": "ringwell.wsgi",
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://127.0.0.1:{self.ports['redis']}",
            "PUBLIC_URL": self.url,
            "TRUSTED_PROXY_COUNT": str(COMPOSE["x-server"]["environment"]["TRUSTED_PROXY_COUNT"]),
            "SECRET_KEY": secrets.token_hex(32),
            "ENCRYPTION_KEYS": Fernet.generate_key().decode(),
            "STORAGE_DIRECTORY": str(directory / "files"),
            "EMERGENCY_NUMBER": "911",
            "SUPPORT_NUMBER": "+12025550199",
            "ON_CALL_NUMBER": "+12025550198",
            "CARE_TEAM_EMAIL": "care-team@ringwell.example",
            "MAIL_DEFAULT_SENDER": "server@ringwell.example",
            "MAIL_SUPPRESS_SEND": "true",
            "DEFAULT_RATE_LIMIT": RAISED_RATE_LIMIT,
            **settings,
        }

    def build_command(self, name: str) -> list[str]:
        if name == "nginx":
            ports = (self.ports["nginx"], self.ports["api"], self.ports["realtime"])
            return ["nginx", "-e", "stderr", "-c", str(write_nginx_config(self.directory, *ports))]
        command = shlex.split(COMPOSE["services"][name]["command"])
        if name == "redis":
            return [*command, "--bind", "127.0.0.1", "--port", str(self.ports[name])]
        if name in self.ports:
            return [*command, "--bind", f"127.0.0.1:{self.ports[name]}"]
        return command

    def start_service(self, name: str) -> None:
        log_path = self.directory / f"{name}.log"
        process = ManagedProcess(
            self.build_command(name), self.environment, SERVER_DIRECTORY, log_path
        )
        self.processes[name] = process

        def is_ready() -> bool:
            process.check_running()
            return name not in self.ports or is_listening(self.ports[name])

        wait_until(is_ready, f"{name} to listen")

    def run_flask(self, *arguments: str) -> str:
        result = subprocess.run(
            ["flask", *arguments],
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            capture_output=True,
            text=True,
        )
        if result.returncode != 0:
            raise RuntimeError(f"flask {shlex.join(arguments)} failed:\n{result.stderr}")
        return result.stdout

    def create_client(
        self, token: str | None = None, local_address: str = "127.0.0.1"
    ) -> httpx.Client:
        """Return an HTTPS client for the nginx address."""
        context = ssl.create_default_context(cafile=self.certificate_path)
        return httpx.Client(
            base_url=self.url,
            headers={"Authorization": f"Bearer {token}"} if token else {},
            transport=httpx.HTTPTransport(verify=context, local_address=local_address),
            timeout=60,
            trust_env=False,
        )


@contextmanager
def run_production_stack(
    database_url: str, settings: Mapping[str, str], service_names: tuple[str, ...] = SERVICE_NAMES
) -> Iterator[ProductionStack]:
    """Migrate the database, start the services, and kill them on exit."""
    with TemporaryDirectory(prefix="ringwell-") as directory:
        # Started by root, nginx's workers run as another user.
        Path(directory).chmod(0o711)
        stack = ProductionStack(Path(directory), database_url, settings)
        try:
            stack.run_flask(*stack.build_command("migrate")[1:])
            for name in service_names:
                stack.start_service(name)
            yield stack
        finally:
            for process in stack.processes.values():
                process.kill_group()
