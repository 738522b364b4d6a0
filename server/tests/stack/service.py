import signal
import socket
import subprocess
import time
from contextlib import contextmanager

TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"{predicate} was false for {TIMEOUT_SECONDS} seconds"
        time.sleep(0.1)


class Service:
    """A child process that a test can stop and start again."""

    def __init__(self, command, *, log_path, is_ready, stop_signal=signal.SIGKILL, **popen_options):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.is_ready = is_ready
        self.stop_signal = stop_signal
        self.popen_options = popen_options
        self.process = None

    def start(self):
        with self.log_path.open("a") as log:
            self.process = subprocess.Popen(
                self.command, stdout=log, stderr=log, **self.popen_options
            )

    def wait_until_ready(self):
        wait_until(lambda: self.process.poll() is not None or self.is_ready())
        assert self.process.poll() is None, self.read_log()

    def stop(self):
        if self.process:
            self.process.send_signal(self.stop_signal)
            self.process.wait()

    def read_log(self):
        return self.log_path.read_text()

    @contextmanager
    def simulate_crash(self):
        """Stop the process without a clean shutdown, and start it again on exit."""
        self.stop()
        try:
            yield
        finally:
            self.start()
            self.wait_until_ready()

    @contextmanager
    def simulate_hang(self):
        """Suspend the process, so that connections to it open and get no reply."""
        self.process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self.process.send_signal(signal.SIGCONT)
