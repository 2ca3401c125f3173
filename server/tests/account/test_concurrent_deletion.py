"""Writes that race with the deletion of the caller's own account."""

import pytest

from tests.support.races import run_overlapping


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/me", {"displayName": "Wendy"}),
        ("POST", "/pools", {"name": "Office Pool", "format": "pickem"}),
    ],
)
def test_write_during_the_deletion_is_a_conflict(server, member, method, path, body):
    _, response = run_overlapping(
        server,
        "users",
        lambda: member.delete("/me", expect=204),
        lambda: member.request(method, path, json=body),
    )

    assert (response.status_code, response.json()["code"]) == (409, "concurrent_change")
