import pytest

KILOBYTE = 1024
MEGABYTE = 1024 * 1024


def post_json(server, *, size, is_chunked):
    content = b'{"email": "ana@example.com"}'.ljust(size)
    return server.client.post(
        "/auth/code",
        content=iter([content]) if is_chunked else content,
        headers={"Content-Type": "application/json"},
    )


@pytest.mark.parametrize("is_chunked", [False, True])
def test_json_body_of_64_kb_is_accepted(server, is_chunked):
    assert post_json(server, size=64 * KILOBYTE, is_chunked=is_chunked).status_code == 204


@pytest.mark.parametrize("is_chunked", [False, True])
def test_json_body_over_64_kb_is_refused(server, is_chunked):
    response = post_json(server, size=64 * KILOBYTE + 1, is_chunked=is_chunked)

    assert (response.status_code, response.json()["code"]) == (413, "content_too_large")


def test_declared_length_is_refused_without_reading_the_body(server):
    response = server.client.post("/auth/code", headers={"Content-Length": str(MEGABYTE)})

    assert response.status_code == 413


def test_file_of_5_mb_is_accepted(probe_client):
    response = probe_client.post("/probe/upload", files={"file": bytes(5 * MEGABYTE)})

    assert response.json() == 5 * MEGABYTE


def test_chunked_upload_of_6_mb_is_refused(probe_client):
    part_header = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n'

    response = probe_client.post(
        "/probe/upload",
        content=iter([part_header, bytes(6 * MEGABYTE)]),
        headers={"Content-Type": "multipart/form-data; boundary=x"},
    )

    assert (response.status_code, response.json()["message"]) == (413, "That file is over 5 MB")


@pytest.mark.parametrize(("path", "encoding"), [("/openapi.json", "gzip"), ("/health", None)])
def test_only_large_responses_are_compressed(server, path, encoding):
    assert server.client.get(path).headers.get("Content-Encoding") == encoding
