import pytest


@pytest.mark.parametrize("path", ["/health", "/ready"])
def test_running_server_reports_ok(server, path):
    assert server.client.get(path).json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/me", "/unknown"])
def test_every_response_has_the_server_time(server, path):
    assert server.client.get(path).headers["X-Server-Time"] == "2030-09-02T12:00:00.000+00:00"


@pytest.mark.parametrize("path", ["/health", "/me", "/unknown"])
def test_every_response_forbids_http_caching(server, path):
    assert server.client.get(path).headers["Cache-Control"] == "no-store"
