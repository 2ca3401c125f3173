"""Runs the production entry under uvicorn on loopback, for tests and benchmarks."""

import os
import re
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

from dev.configuration import DEV_FEED_TOKEN, DEV_SECRET_KEY
from dev.databases import SERVER_DIRECTORY

PRODUCTION_ENTRY = "hashmark.main:app"
WAIT_TIMEOUT_SECONDS = 180
SHUTDOWN_TIMEOUT_SECONDS = 30
HEALTH_CHECK_TIMEOUT_SECONDS = 30
"""uvicorn takes this long to replace a worker that dies during its check."""

ResultT = TypeVar("ResultT")


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(get_result: Callable[[], ResultT], description: str) -> ResultT:
    """Poll `get_result`, and return its first true value."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {WAIT_TIMEOUT_SECONDS} seconds until {description}")
        time.sleep(0.05)
    return result


def build_environment(database_url: str, **overrides: str) -> dict[str, str]:
    """Return the server's variables. It inherits none, so no real credential can reach it.

    Nothing listens on SMTP_PORT unless it is overridden.
    """
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": DEV_SECRET_KEY,
        "FEED_TOKEN": DEV_FEED_TOKEN,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "codes@example.com",
        **overrides,
    }


@dataclass(frozen=True)
class ProductionServer:
    port: int
    process: subprocess.Popen[bytes]
    log_path: Path

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    def read_log(self) -> str:
        return self.log_path.read_text()

    def list_worker_pids(self) -> list[int]:
        """Return the process id of each worker started so far, including any that has died."""
        return [int(pid) for pid in re.findall(r"Started server process \[(\d+)]", self.read_log())]

    def wait_for_workers(self, started_count: int) -> None:
        """Wait until `started_count` workers, including any that has died, have started."""

        def have_workers_started() -> bool:
            if self.process.poll() is not None:
                raise RuntimeError(f"uvicorn exited during start-up:\n{self.read_log()}")
            if self.read_log().count("Application startup complete") < started_count:
                return False
            with socket.socket() as connection:
                return connection.connect_ex(("127.0.0.1", self.port)) == 0

        wait_until(have_workers_started, f"started_count={started_count} workers have started")


@contextmanager
def run_production_server(
    environment: Mapping[str, str],
    log_path: Path,
    *,
    worker_count: int = 2,
    entry: str = PRODUCTION_ENTRY,
) -> Iterator[ProductionServer]:
    """Yield a server whose workers all accept requests."""
    port = find_free_port()
    command = [
        *(sys.executable, "-m", "uvicorn", entry),
        *("--port", str(port), "--workers", str(worker_count)),
        # On a saturated machine, uvicorn's 5-second defaults would restart a worker that is still
        # importing, and close an idle connection just as its client reuses it.
        *("--timeout-worker-healthcheck", str(HEALTH_CHECK_TIMEOUT_SECONDS)),
        *("--timeout-keep-alive", str(WAIT_TIMEOUT_SECONDS)),
    ]
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            command,
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=log_file,
            stderr=log_file,
            start_new_session=True,
        )
    try:
        server = ProductionServer(port, process, log_path)
        server.wait_for_workers(worker_count)
        yield server
    finally:
        process.terminate()
        with suppress(subprocess.TimeoutExpired):
            process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()
