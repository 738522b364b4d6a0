import os
import shutil
import signal
import subprocess
from pathlib import Path

from tests.stack.service import Service


def find_program_directory():
    if initdb_path := shutil.which("initdb"):
        return Path(initdb_path).resolve().parent
    # Debian keeps the server programs out of PATH.
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())


def create_postgresql(directory, port):
    """Initialise a cluster under `directory`, with the superuser `seenthere`."""
    programs = find_program_directory()
    data_directory = directory / "postgresql"
    data_directory.mkdir()
    options = {"cwd": data_directory, "env": {**os.environ, "LC_ALL": "C"}}
    # PostgreSQL refuses to run as root.
    if os.geteuid() == 0:
        options["user"] = "nobody"
        directory.chmod(0o711)
        shutil.chown(data_directory, "nobody")

    initdb_options = ["--username=seenthere", "--auth=trust", "--encoding=UTF8", "--no-sync"]
    subprocess.run([programs / "initdb", *initdb_options, data_directory], check=True, **options)
    ready_command = [programs / "pg_isready", "--quiet", "--host=127.0.0.1", f"--port={port}"]
    return Service(
        [programs / "postgres", "-D", data_directory, "-h", "127.0.0.1", "-p", port, "-k", ""],
        log_path=directory / "postgresql.log",
        is_ready=lambda: subprocess.call(ready_command) == 0,
        # An immediate shutdown: the next start recovers from the write-ahead log.
        stop_signal=signal.SIGQUIT,
        **options,
    )
