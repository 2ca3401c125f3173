import socket

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from hashmark.application import create_app
from hashmark.core.database import is_transient_database_error

JSON_HEADERS = {"Content-Type": "application/json"}


def summarize_error(response):
    assert set(response.json()) == {"code", "message", "detail"}
    return response.status_code, response.json()["code"]


def test_unknown_route_is_not_found(server):
    assert summarize_error(server.client.get("/unknown")) == (404, "not_found")


def test_wrong_method_names_the_allowed_one(server):
    response = server.client.put("/health")

    assert summarize_error(response) == (405, "method_not_allowed")
    assert response.headers["Allow"] == "GET"


@pytest.mark.parametrize(
    "content", [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 20_000, rb'{"email": "\ud800"}'], ids=len
)
def test_malformed_json_is_invalid_input(server, content):
    response = server.client.post("/auth/code", content=content, headers=JSON_HEADERS)

    assert summarize_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("content_type", ["multipart/form-data", "multipart/form-data; boundary=x"])
def test_malformed_multipart_is_invalid_input(probe_client, content_type):
    headers = {"Content-Type": content_type}
    response = probe_client.post("/probe/upload", content=b"text", headers=headers)

    assert summarize_error(response) == (422, "invalid_input")


@pytest.mark.parametrize(
    ("path", "body", "message"),
    [
        ("/auth/code", {}, "E-mail address is required"),
        ("/auth/code", {"email": "secret"}, "E-mail address isn't valid"),
        ("/auth/verify", {"email": "a@example.com", "code": "secret"}, "Code isn't valid"),
        ("/me", {"displayName": ""}, "Display name can't be empty"),
        ("/me", {"displayName": "secret" * 6}, "Display name can have at most 30 characters"),
    ],
)
def test_validation_message_names_the_field_but_not_its_value(member, path, body, message):
    response = member.request("PATCH" if path == "/me" else "POST", path, json=body)

    assert response.json()["message"] == message
    assert "secret" not in response.text


@pytest.mark.parametrize("url", ["/a%00b", "/health?name=%00"])
def test_nul_in_url_is_invalid_input(server, url):
    assert summarize_error(server.client.get(url)) == (422, "invalid_input")


def test_lone_surrogate_in_query_is_text_that_the_database_accepts(probe_client):
    assert probe_client.get("/probe/sql?statement=SELECT '%ED%A0%80'").status_code == 200


def test_unhandled_exception_gives_its_request_id_but_not_its_text(probe_client):
    response = probe_client.get("/probe/exception?text=secret")

    assert summarize_error(response) == (500, "internal_error")
    assert response.headers["X-Request-Id"] in response.json()["detail"]
    assert "secret" not in response.text


def test_lost_connection_is_retryable_and_the_next_request_succeeds(probe_client):
    statement = "SELECT pg_terminate_backend(pg_backend_pid())"

    response = probe_client.get("/probe/sql", params={"statement": statement})

    assert summarize_error(response) == (503, "service_unavailable")
    assert response.headers["Retry-After"] == "2"
    assert probe_client.get("/ready").status_code == 200


@pytest.mark.parametrize(
    ("condition", "status"), [("deadlock_detected", 503), ("unique_violation", 500)]
)
def test_only_transient_database_errors_are_retryable(probe_client, condition, status):
    statement = f"DO $$ BEGIN RAISE {condition}; END $$"

    assert probe_client.get("/probe/sql", params={"statement": statement}).status_code == status


def test_exhausted_connection_pool_is_transient():
    assert is_transient_database_error(PoolTimeoutError())


def test_server_without_its_database_is_healthy_but_not_ready(server):
    with socket.socket() as unconnectable_socket:
        unconnectable_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{unconnectable_socket.getsockname()[1]}/none"
        settings = server.runtime.settings.model_copy(update={"database_url": database_url})
        app = create_app(settings, server.runtime.services, should_run_jobs=False)

        with TestClient(app) as client:
            assert client.get("/health").status_code == 200
            assert summarize_error(client.get("/ready")) == (503, "service_unavailable")
