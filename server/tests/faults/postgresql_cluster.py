"""A PostgreSQL cluster in a temporary directory, which a test may stop."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.production_server import find_free_port

# PostgreSQL refuses to run as root.
CLUSTER_USER = "postgres" if os.geteuid() == 0 else None


def find_program(name):
    """Debian keeps the server's programs off PATH."""
    debian_paths = sorted(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"))
    return debian_paths[-1] if debian_paths else name


@dataclass(frozen=True)
class Cluster:
    directory: str
    port: int

    @property
    def url(self):
        return f"postgresql://postgres@127.0.0.1:{self.port}/postgres"

    def run_program(self, name, *arguments, check=True):
        command = [find_program(name), "--pgdata", "data", *arguments]
        subprocess.run(command, cwd=self.directory, user=CLUSTER_USER, check=check)

    def start(self):
        options = f"-h 127.0.0.1 -p {self.port} -k {self.directory}"
        self.run_program("pg_ctl", "start", "--log", "server.log", "--options", options)

    def crash(self, check=True):
        """Stop without a checkpoint, so that the next start recovers from the write-ahead log."""
        self.run_program("pg_ctl", "stop", "--mode", "immediate", check=check)


@contextmanager
def run_cluster():
    with TemporaryDirectory(prefix="hashmark-postgresql.") as directory:
        if CLUSTER_USER:
            shutil.chown(directory, CLUSTER_USER)
        cluster = Cluster(directory, find_free_port())
        cluster.run_program(
            "initdb",
            "--username=postgres",
            "--auth=trust",
            "--encoding=UTF8",
            "--no-locale",
            "--no-sync",
        )
        cluster.start()
        try:
            yield cluster
        finally:
            cluster.crash(check=False)
