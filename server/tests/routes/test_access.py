"""Calls every operation of the OpenAPI file as each kind of caller."""

import pytest

from tests.routes.expectations import EXPECTATIONS, Access
from tests.routes.operations import OPENAPI, OPERATIONS
from tests.routes.samples import create_sample
from tests.support.pools import create_pool


def list_id_names(operation):
    """Return the names of the ids in the request, the one that selects the pool first."""
    text = f"{operation.path} {operation.expectation.body}"
    names = ["poolId", "entryId", "gameId", "playerId", "userId", "adjustmentId"]
    return [name for name in names if f"{{{name}}}" in text]


NESTED_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if operation.id in EXPECTATIONS and len(list_id_names(operation)) > 1
]


def test_openapi_file_lists_every_route(server):
    assert server.client.app.openapi()["paths"] == OPENAPI["paths"]


def test_every_operation_has_an_expectation():
    assert {operation.id for operation in OPERATIONS} == set(EXPECTATIONS)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.id)
def test_each_caller_gets_the_declared_status(server, league, commissioner, member, operation):
    expectation = operation.expectation
    sample = create_sample(commissioner, member, is_box=expectation.is_box)
    other_commissioner = create_pool(league, server.sign_in("Priya")).commissioner
    signed_out_status, non_member_status, member_status = expectation.access.value
    callers = {
        "signed out": (None, signed_out_status),
        "non-member": (server.sign_in("Ray").token, non_member_status),
        "other commissioner": (other_commissioner.token, non_member_status),
        "member": (member.token, member_status),
    }
    if member_status is not None:
        # A success shows that the refusals were not for a fault in the request.
        authorized_caller = server.feed if expectation.access is Access.FEED else commissioner
        callers["authorized"] = (authorized_caller.token, None)

    statuses = {}
    for name, (token, _) in callers.items():
        expectation.prepare(sample)
        statuses[name] = (
            operation.build_request(sample.values).send(server.client, token).status_code
        )

    assert statuses == {
        name: status or operation.success_status for name, (_, status) in callers.items()
    }


@pytest.mark.parametrize("operation", NESTED_OPERATIONS, ids=lambda operation: operation.id)
def test_id_from_another_pool_is_refused(server, commissioner, member, operation):
    is_box = operation.expectation.is_box
    own_sample = create_sample(commissioner, member, is_box=is_box)
    other_sample = create_sample(server.sign_in("Priya"), server.sign_in("Ray"), is_box=is_box)
    foreign_ids = {name: other_sample.values[name] for name in list_id_names(operation)[1:]}

    request = operation.build_request(own_sample.values | foreign_ids)
    code = request.send(server.client, commissioner.token).json()["code"]

    assert code.endswith("_not_found") or code == "game_not_in_week"
