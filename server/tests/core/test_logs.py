import json
import logging

import pytest

from hashmark.core.logs import JsonFormatter


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO, "hashmark")
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def test_request_is_logged_with_its_id_and_without_its_query(server, read_log):
    response = server.client.get("/me?code=secret")

    entry = read_log()[-1]
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/me", 401)
    assert entry["requestId"] == response.headers["X-Request-Id"]
    assert "secret" not in str(entry)


def test_exception_is_logged_by_type_and_stack_without_its_text(probe_client, read_log):
    probe_client.get("/probe/exception?text=secret")

    [entry] = [entry for entry in read_log() if entry["level"] == "ERROR"]
    assert entry["exceptions"][0]["type"] == "builtins.ValueError"
    assert entry["exceptions"][0]["stack"][-1].endswith("raise_exception")
    assert "secret" not in str(entry)


def test_address_and_token_in_a_message_are_redacted(member, read_log):
    logging.getLogger("library").warning("Failed for %s with %s", "a@example.com", member.token)

    assert read_log()[-1]["message"] == "Failed for [redacted] with [redacted]"
