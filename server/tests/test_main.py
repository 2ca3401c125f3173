"""Runs the production entry point under uvicorn, with a local SMTP server."""

import json
import os
import socket
import subprocess
import sys
from contextlib import contextmanager

import httpx2
import pytest
from sqlmodel import select

from dev.databases import SERVER_DIRECTORY
from hashmark.core.hashing import compute_keyed_hash
from hashmark.core.models import RateLimitAttempt
from tests.support.sign_in import EMAIL, request_code, verify_code
from tests.support.smtp_server import run_smtp_server

UVICORN_COMMAND = [sys.executable, "-m", "uvicorn", "hashmark.main:app"]


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture
def environment(server, database_url, smtp_server):
    return {
        **os.environ,
        "DATABASE_URL": database_url,
        "SECRET_KEY": server.runtime.settings.secret_key.get_secret_value(),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "codes@example.com",
    }


@contextmanager
def run_production_server(environment, log_path):
    # uvicorn inherits a listening socket, so requests queue until it has started.
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        process = subprocess.Popen(
            [*UVICORN_COMMAND, "--fd", str(listener.fileno())],
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        )
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        try:
            with httpx2.Client(base_url=base_url, timeout=60, trust_env=False) as client:
                yield client
        finally:
            process.terminate()
            process.wait()


def test_sign_in_over_smtp_leaves_a_json_log_without_secrets(environment, smtp_server, tmp_path):
    with run_production_server(environment, tmp_path / "log") as client:
        request_code(client)
        code = smtp_server.messages[0]["Subject"][:6]
        token = verify_code(client, code=code).json()["token"]
        client.get("/join/K7PM4Q")

    log = (tmp_path / "log").read_text()
    assert "/auth/verify" in [json.loads(line).get("route") for line in log.splitlines()]
    assert [secret for secret in (EMAIL, code, token, "K7PM4Q") if secret in log] == []


@pytest.mark.parametrize(
    ("trusted_proxy", "counted_address"), [("127.0.0.1", "192.0.2.7"), ("192.0.2.1", "127.0.0.1")]
)
def test_forwarded_address_counts_only_from_a_trusted_proxy(
    server, environment, tmp_path, trusted_proxy, counted_address
):
    environment["FORWARDED_ALLOW_IPS"] = trusted_proxy
    with run_production_server(environment, tmp_path / "log") as client:
        client.headers["X-Forwarded-For"] = "192.0.2.7"
        request_code(client)

    async def select_keys(session):
        return (await session.exec(select(RateLimitAttempt.key))).all()

    settings = server.runtime.settings
    expected_key = compute_keyed_hash(settings, "sign_in_codes_per_ip_address", counted_address)
    assert expected_key in server.run_in_transaction(select_keys)


@pytest.mark.parametrize("variable_name", ["SECRET_KEY", "SMTP_HOST"])
def test_server_refuses_to_start_without_a_required_setting(environment, variable_name):
    del environment[variable_name]

    result = subprocess.run(
        [*UVICORN_COMMAND, "--port", "0", "--workers", "2"],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=120,
    )

    assert f"Invalid setting {variable_name}: Field required" in result.stderr
