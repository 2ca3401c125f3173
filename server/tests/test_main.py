"""Runs the production entry point under uvicorn, with a local SMTP server."""

import json
import subprocess
import sys
from contextlib import contextmanager

import httpx2
import pytest
from sqlmodel import select

from dev.databases import SERVER_DIRECTORY
from dev.production_server import PRODUCTION_ENTRY, build_environment, run_production_server
from hashmark.core.hashing import compute_keyed_hash
from hashmark.core.models import RateLimitAttempt
from tests.support.sign_in import EMAIL, request_code, verify_code


@pytest.fixture
def environment(server, database_url, smtp_server):
    secret_key = server.runtime.settings.secret_key.get_secret_value()
    return build_environment(database_url, SECRET_KEY=secret_key, SMTP_PORT=str(smtp_server.port))


@contextmanager
def open_production_client(environment, log_path):
    with (
        run_production_server(environment, log_path, worker_count=1) as production_server,
        httpx2.Client(base_url=production_server.url, timeout=60, trust_env=False) as client,
    ):
        yield client


def test_sign_in_over_smtp_leaves_a_json_log_without_secrets(environment, smtp_server, tmp_path):
    with open_production_client(environment, tmp_path / "log") as client:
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
    with open_production_client(environment, tmp_path / "log") as client:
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
        [sys.executable, "-m", "uvicorn", PRODUCTION_ENTRY, "--port", "0", "--workers", "2"],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=120,
    )

    assert f"Invalid setting {variable_name}: Field required" in result.stderr
