"""Real server processes on the loopback interface."""

import os
import secrets
import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection

from testing.concurrency import wait_until

HOST = "127.0.0.1"
PORTS = range(8110, 8120)


@dataclass
class Server:
    process: subprocess.Popen
    port: int


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


def find_free_port():
    for port in PORTS:
        try:
            socket.create_server((HOST, port)).close()
        except OSError:
            continue
        return port
    raise RuntimeError(f"No port from {PORTS[0]} to {PORTS[-1]} is free.")


def get_connected_database_url():
    """Return DATABASE_URL with the name of the test database to which Django is connected."""
    url = urlsplit(settings.DATABASE_URL)
    return f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


def build_test_environment():
    return {
        "DJANGO_SETTINGS_MODULE": "config.settings.test",
        "DATABASE_URL": get_connected_database_url(),
    }


def build_production_environment(*, media_root, redis_port, smtp_port=None):
    return {
        "DJANGO_SETTINGS_MODULE": "config.settings.production",
        "SECRET_KEY": secrets.token_urlsafe(48),
        "ALLOWED_HOSTS": HOST,
        "DATABASE_URL": get_connected_database_url(),
        "REDIS_URL": f"redis://{HOST}:{redis_port}/1",
        "EMAIL_URL": f"smtp://{HOST}:{smtp_port}" if smtp_port else "dummymail://",
        "DEFAULT_FROM_EMAIL": "rillbook@example.com",
        "MEDIA_ROOT": str(media_root),
    }


def run_management_command(*arguments, environment):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=settings.BASE_DIR,
        env=os.environ | environment,
        capture_output=True,
        text=True,
    )


@contextmanager
def run_process(command, *, environment, log_path):
    with log_path.open("a") as log_file:
        process = subprocess.Popen(
            command,
            cwd=settings.BASE_DIR,
            env=os.environ | environment | {"PYTHONUNBUFFERED": "1"},
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(timeout=20)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


@contextmanager
def run_server(command, *, environment, log_path, port=None):
    port = port or find_free_port()
    command = [*command, "--bind", HOST, "--port", str(port)]
    with run_process(command, environment=environment, log_path=log_path) as process:
        wait_until(lambda: process.poll() is not None or is_listening(port))
        if process.poll() is not None:
            raise RuntimeError(f"{command} exited at start-up:\n{log_path.read_text()}")
        yield Server(process, port)


def run_daphne(*, environment, log_path, port=None):
    command = [sys.executable, "-m", "daphne", "config.asgi:application"]
    return run_server(command, environment=environment, log_path=log_path, port=port)


def run_redis(*, log_path, port=None):
    return run_server(["redis-server", "--save", ""], environment={}, log_path=log_path, port=port)


def run_celery(*arguments, environment, log_path):
    command = [sys.executable, "-m", "celery", "--app", "config", *arguments, "--loglevel", "INFO"]
    return run_process(command, environment=environment, log_path=log_path)
