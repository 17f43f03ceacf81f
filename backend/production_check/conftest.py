from contextlib import ExitStack
from mailbox import Maildir

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox

from testing import processes
from testing.remote_device import RemoteDevice


class Deployment:
    """Two Daphne processes, a worker, beat, Redis and an SMTP sink on the loopback interface."""

    def __init__(self, exit_stack, directory):
        self.exit_stack = exit_stack
        self.directory = directory
        self.log_path = directory / "deployment.log"

        smtp_port = self.start_smtp_sink()
        self.start_redis()
        self.environment = processes.build_production_environment(
            media_root=directory / "media", redis_port=self.redis.port, smtp_port=smtp_port
        )
        self.start_process(processes.run_celery, "worker", "--concurrency", "2")
        self.start_process(processes.run_celery, "beat", "--schedule", directory / "schedule")
        self.servers = [self.start_process(processes.run_daphne) for _ in range(2)]

    def start_smtp_sink(self):
        self.mailbox = Maildir(self.directory / "mail")
        controller = Controller(
            Mailbox(self.directory / "mail"), processes.HOST, processes.find_free_port()
        )
        controller.start()
        self.exit_stack.callback(controller.stop)
        return controller.port

    def start_redis(self, port=None):
        redis = processes.run_redis(log_path=self.directory / "redis.log", port=port)
        self.redis = self.exit_stack.enter_context(redis)

    def start_process(self, run_process, *arguments):
        process = run_process(*arguments, environment=self.environment, log_path=self.log_path)
        return self.exit_stack.enter_context(process)


@pytest.fixture(scope="session")
def deployment(django_db_setup, tmp_path_factory):
    with ExitStack() as exit_stack:
        yield Deployment(exit_stack, tmp_path_factory.mktemp("deployment"))


@pytest.fixture(autouse=True)
def print_deployment_log(committed_db, deployment):
    """pytest shows this output when a test fails."""
    start_offset = len(deployment.log_path.read_text())
    yield
    print(deployment.log_path.read_text()[start_offset:])


@pytest.fixture
def device(deployment):
    return RemoteDevice(deployment.servers[0]).sign_up()


@pytest.fixture
def second_device(deployment, device):
    """A device of the same account that is connected to the other Daphne process."""
    return RemoteDevice(deployment.servers[1], device.session)
