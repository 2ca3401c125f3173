import re

import pytest

PAGE_PATHS = ["/join/K7PM4Q", "/join/K7", "/delete-account", "/privacy"]


@pytest.mark.parametrize("code", ["K7PM4Q", "k7p-m4q"])
def test_invite_page_links_to_the_app(server, code):
    assert 'href="hashmark://join/K7PM4Q"' in server.client.get(f"/join/{code}").text


def test_malformed_invite_code_is_not_repeated_in_the_page(server):
    response = server.client.get("/join/<marquee>")

    assert response.status_code == 404
    assert "marquee" not in response.text.lower()


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_page_has_a_strict_content_security_policy(server, path):
    policy = server.client.get(path).headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none'")
    assert "unsafe" not in policy


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_server_has_every_asset_of_the_page(server, path):
    asset_paths = re.findall(r'(?:src|href)="(?!hashmark:)([^"]+)"', server.client.get(path).text)

    assert {server.client.get(asset_path).status_code for asset_path in asset_paths} == {200}
