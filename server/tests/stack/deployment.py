import json
import mailbox
import os
import re
import secrets
import subprocess
import sys

import kombu
import requests
from django.conf import settings
from kombu.clocks import LamportClock
from kombu.pidbox import Mailbox

from tests.stack.postgresql import create_postgresql
from tests.stack.service import Service, find_free_port, is_listening, wait_until

WEB_NAMES = ["web-0", "web-1"]
SERVICE_NAMES = ["postgresql", "redis", "smtp", "geocoder", *WEB_NAMES]
GEOCODER_FEATURE = {
    "geometry": {"type": "Point", "coordinates": [126.669, 33.543]},
    "properties": {"name": "Hamdeok Beach", "osm_key": "natural", "osm_value": "beach"},
}


class Deployment:
    """Two web processes and a worker with production settings, on services of their own."""

    def __init__(self, directory):
        self.directory = directory
        self.ports = {name: find_free_port() for name in SERVICE_NAMES}
        self.environment = {
            "PATH": os.environ["PATH"],
            "DATABASE_URL": f"postgres://seenthere@{self.get_address('postgresql')}/postgres",
            "REDIS_URL": f"redis://{self.get_address('redis')}",
            "EMAIL_URL": f"smtp://{self.get_address('smtp')}",
            "GEOCODER_URL": f"http://{self.get_address('geocoder')}",
            "PUBLIC_URL": "https://127.0.0.1",
            "SECRET_KEY": secrets.token_urlsafe(50),
            "STATIC_ROOT": str(directory / "static"),
        }
        # A file server plays Photon, whose search route is /api.
        (directory / "photon").mkdir()
        (directory / "photon/api").write_text(json.dumps({"features": [GEOCODER_FEATURE]}))

        self.postgresql = create_postgresql(directory, self.ports["postgresql"])
        self.redis = self._create_service(
            "redis", "redis-server --bind 127.0.0.1 --port {port} --dir {directory}"
        )
        self.smtp = self._create_service(
            "smtp",
            "{python} -m aiosmtpd -nl 127.0.0.1:{port}"
            " -c aiosmtpd.handlers.Mailbox {directory}/mail",
        )
        self.geocoder = self._create_service(
            "geocoder", "{python} -m http.server -b 127.0.0.1 -d {directory}/photon {port}"
        )
        self.web = [
            self._create_service(name, "{python} -m uvicorn config.asgi:application --port {port}")
            for name in WEB_NAMES
        ]
        self.worker = self._create_service(
            "worker",
            "{python} -m celery -A config worker --pool threads --loglevel info --without-mingle",
            is_ready=self.is_worker_ready,
        )
        self.backing_services = [self.postgresql, self.redis, self.smtp, self.geocoder]
        self.application_services = [*self.web, self.worker]

    def start(self):
        self._start_services(self.backing_services)
        self.run_command("migrate")
        self.run_command("collectstatic", "--no-input")
        self._start_services(self.application_services)

    def stop(self):
        for service in self.application_services + self.backing_services:
            service.stop()

    def get_address(self, name):
        return f"127.0.0.1:{self.ports[name]}"

    def run_command(self, *arguments):
        command = [sys.executable, "manage.py", *arguments]
        return subprocess.check_output(
            command, cwd=settings.BASE_DIR, env=self.environment, text=True
        )

    def read_logs(self):
        return "".join(service.read_log() for service in self.application_services)

    def read_sign_in_codes(self, email):
        return [
            re.search(r"\d{6}", message["Subject"]).group()
            for message in mailbox.Maildir(self.directory / "mail")
            if message["To"] == email
        ]

    def wait_until_healthy(self):
        urls = [f"http://{self.get_address(name)}/health" for name in WEB_NAMES]
        wait_until(lambda: all(requests.get(url).ok for url in urls) and self.is_worker_ready())

    def is_worker_ready(self):
        with kombu.Connection(self.environment["REDIS_URL"]) as connection:
            workers = Mailbox("celery", type="fanout", connection=connection, clock=LamportClock())
            return bool(workers.multi_call("ping", timeout=0.5, limit=1))

    def _create_service(self, name, command_template, is_ready=None):
        values = {
            "python": sys.executable,
            "directory": self.directory,
            "port": self.ports.get(name),
        }
        return Service(
            [argument.format(**values) for argument in command_template.split()],
            log_path=self.directory / f"{name}.log",
            is_ready=is_ready or (lambda: is_listening(self.ports[name])),
            cwd=settings.BASE_DIR,
            env=self.environment,
        )

    def _start_services(self, services):
        for service in services:
            service.start()
        for service in services:
            service.wait_until_ready()
