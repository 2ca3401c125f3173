"""Commissioner actions and their records, through the HTTP API."""

from tests.support.pools import ApiEntry, create_pool


def add_entry(pool, user, name):
    body = user.post(f"{pool.path}/entries", json={"name": name}, expect=201)
    return ApiEntry(pool, user, body["id"])


def remove_member(pool, user, expect=204):
    return pool.commissioner.delete(f"{pool.path}/members/{user.id}", expect=expect)


def restore_member(pool, user, expect=204):
    return pool.commissioner.post(f"{pool.path}/members/{user.id}/restore", expect=expect)


def remove_entry(entry):
    entry.pool.commissioner.delete(f"/entries/{entry.id}", expect=204)


def restore_entry(entry, expect=204):
    path = f"{entry.pool.path}/entries/{entry.id}/restore"
    return entry.pool.commissioner.post(path, expect=expect)


def mark_entry(entry, state):
    entry.pool.commissioner.post(f"/entries/{entry.id}/mark-{state}", expect=204)


def update_pool(pool, expect=200, **settings):
    return pool.commissioner.patch(pool.path, json=settings, expect=expect)


def create_box_pool(league, commissioner, **settings):
    return create_pool(league, commissioner, "box", boxGameId=league.get_game_id("KC"), **settings)


def claim_squares(entry, *cols):
    for col in cols:
        path = f"{entry.pool.path}/box/squares/0/{col}"
        assert entry.user.put(path, json={"entryId": entry.id}).is_success


def read_claimed_cols(pool):
    return [square["col"] for square in pool.commissioner.read(f"{pool.path}/box")["squares"]]


def read_entry_names(pool):
    return [row["entryName"] for row in pool.read_standings()]


def read_activity(pool, **query):
    return pool.commissioner.read(f"{pool.path}/activity", **query)["items"]


def read_last_summary(pool):
    event = read_activity(pool)[0]
    return f"{event['actorName']} {event['summary']}"


def read_last_change(pool):
    event = read_activity(pool)[0]
    return event["subject"], event["oldValue"], event["newValue"]
