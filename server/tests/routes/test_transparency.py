"""What members can read: every commissioner action, and no e-mail address."""

import pytest

from tests.routes.expectations import Access
from tests.routes.operations import OPERATIONS
from tests.routes.samples import create_sample

OPERATIONS_BY_ID = {operation.id: operation for operation in OPERATIONS}
# In the sample these are the commissioner's own play, except deletePool, which deletes the log.
UNLOGGED_IDS = {"putPickSet", "copyPicks", "claimSquare", "releaseSquare", "deletePool"}
COMMISSIONER_ACTIONS = [
    operation
    for operation in OPERATIONS
    if operation.method != "GET"
    and operation.id not in UNLOGGED_IDS
    and operation.expectation.access is Access.COMMISSIONER
]
# An operation that reverts another changes nothing unless that one ran first.
PREREQUISITE_IDS = {
    "restoreMember": "removeMember",
    "restoreEntry": "removeEntry",
    "markEntryActive": "markEntryEliminated",
    "resetSpread": "putSpread",
    "clearResult": "putResult",
    "clearSharedResult": "putSharedResult",
    "unlockGrid": "lockGrid",
}


def send_request(operation, sample, user):
    return operation.build_request(sample.values).send(user.client, user.token)


def count_audit_events(pool):
    return pool.commissioner.read(f"{pool.path}/activity")["totalCount"]


@pytest.mark.parametrize("operation", COMMISSIONER_ACTIONS, ids=lambda operation: operation.id)
def test_commissioner_action_is_logged(commissioner, member, operation):
    sample = create_sample(commissioner, member, is_box=operation.expectation.is_box)
    operation.expectation.prepare(sample)
    if operation.id in PREREQUISITE_IDS:
        send_request(OPERATIONS_BY_ID[PREREQUISITE_IDS[operation.id]], sample, commissioner)
    event_count = count_audit_events(sample.pool)

    send_request(operation, sample, commissioner)

    assert count_audit_events(sample.pool) > event_count


@pytest.mark.parametrize("is_box", [False, True])
def test_no_response_holds_another_members_address(league, commissioner, member, is_box):
    sample = create_sample(commissioner, member, is_box=is_box)
    operations = [
        operation
        for operation in OPERATIONS
        if operation.method == "GET" and operation.expectation.is_box is is_box
    ]

    leaking_ids = [
        operation.id
        for operation in operations
        for user, other_email in [(commissioner, "wen@example.com"), (member, "dana@example.com")]
        if other_email in send_request(operation, sample, user).text
    ]

    assert leaking_ids == []
