"""Races, rate limits and a mail outage, with each contender on a different production worker."""

import socket
from dataclasses import replace
from functools import partial

import pytest

from dev.production_server import wait_until
from tests.faults.deployment import run_deployment
from tests.support.administration import create_box_pool
from tests.support.pools import create_pool
from tests.support.races import run_overlapping
from tests.support.sign_in import request_code, verify_code
from tests.support.smtp_server import run_smtp_server

HOST_INDEXES = (0, 1)


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    with run_deployment(tmp_path_factory.mktemp("logs"), host_count=2) as deployment:
        yield deployment


@pytest.fixture
def league(deployment):
    return deployment.create_league()


@pytest.fixture
def commissioner(deployment):
    return deployment.sign_in("Dana", host_index=0)


@pytest.fixture
def member(deployment):
    return deployment.sign_in("Wen", host_index=1)


@pytest.fixture
def smtp_server(deployment):
    with run_smtp_server(port=deployment.smtp_port) as server:
        yield server


def post_to_both_workers(deployment, table, user, path, **body):
    users = [deployment.connect_user(user, index) for index in HOST_INDEXES]
    requests = [partial(user.post, path, json=body) for user in users]
    return run_overlapping(deployment.server, table, *requests)


def test_one_of_two_claims_on_a_square_succeeds(deployment, league, commissioner, member):
    pool = create_box_pool(league, commissioner)
    entries = [pool.commissioner_entry, pool.join(member)]
    path = f"{pool.path}/box/squares/3/7"
    claims = [partial(entry.user.put, path, json={"entryId": entry.id}) for entry in entries]

    first, second = run_overlapping(deployment.server, "box_squares", *claims)

    assert (first.status_code, second.json()["code"]) == (200, "square_taken")
    assert member.read(f"{pool.path}/box")["squares"][0]["entryId"] == entries[0].id


def test_one_of_two_draws_succeeds(deployment, league, commissioner):
    pool = create_box_pool(league, commissioner)
    commissioner.post(f"{pool.path}/box/lock", expect=200)

    first, second = post_to_both_workers(
        deployment, "box_grids", commissioner, f"{pool.path}/box/draw"
    )

    assert second.json()["code"] == "digits_already_drawn"
    assert commissioner.read(f"{pool.path}/box")["rowDigits"] == first.json()["rowDigits"]


def test_survivor_team_is_saved_in_one_of_two_weeks(deployment, league, commissioner):
    entry = create_pool(league, commissioner, "survivor").commissioner_entry
    other_device = replace(entry, user=deployment.connect_user(commissioner, 1))

    _, error = run_overlapping(
        deployment.server,
        "picks",
        lambda: entry.pick_teams("KC", week=1),
        lambda: other_device.pick_teams("KC", week=2, expect=422),
    )

    assert (error["code"], entry.read_teams(week=2)) == ("team_already_used", [])


def test_one_of_two_entries_fits_under_max_entries(deployment, league, commissioner):
    pool = create_pool(league, commissioner, maxEntries=2)

    first, second = post_to_both_workers(
        deployment, "entries", commissioner, f"{pool.path}/entries"
    )

    assert (first.status_code, second.json()["code"]) == (201, "max_entries_reached")


def test_sign_in_code_works_for_one_of_two_uses(deployment, smtp_server):
    request_code(deployment.clients[0], "twice@example.com")
    code = smtp_server.messages[0]["Subject"][:6]
    uses = [
        partial(verify_code, client, "twice@example.com", code) for client in deployment.clients
    ]

    responses = run_overlapping(deployment.server, "sign_in_codes", *uses)

    assert sorted(response.status_code for response in responses) == [200, 401]


def test_pick_just_before_a_result_is_scored(deployment, league, commissioner, member):
    entry = create_pool(league, commissioner).join(member)

    run_overlapping(
        deployment.server,
        "picks",
        lambda: entry.pick_teams("KC"),
        lambda: entry.pool.put_result("KC", homeScore=20, awayScore=10),
    )

    assert entry.read_standing()["points"] == 1


def test_pick_just_after_a_result_is_refused(deployment, league, commissioner, member):
    entry = create_pool(league, commissioner).join(member)

    _, error = run_overlapping(
        deployment.server,
        "game_overrides",
        lambda: entry.pool.put_result("KC", homeScore=20, awayScore=10),
        lambda: entry.pick_teams("KC", expect=409),
    )

    assert (error["code"], entry.read_teams()) == ("picks_locked", [])


def test_simultaneous_finals_all_count(deployment, league, commissioner, member):
    pool = create_pool(league, commissioner)
    pool.commissioner_entry.pick_teams("KC", "GB", "PIT", "NYJ")
    pool.join(member).pick_teams("BAL", "PHI", "ATL", "SF")
    other_device = replace(pool, commissioner=deployment.connect_user(commissioner, 1))

    run_overlapping(
        deployment.server,
        "week_totals",
        lambda: pool.put_result("KC", homeScore=20, awayScore=10),
        lambda: other_device.put_result("PHI", homeScore=20, awayScore=10),
        lambda: deployment.post_final(league, "ATL", host_index=0),
        lambda: deployment.post_final(league, "SF", host_index=1),
    )
    wait_until(deployment.is_scoring_done, "the finals are scored")

    records = [(row["rank"], row["wins"], row["losses"]) for row in pool.read_standings()]
    assert records == [(1, 3, 1), (2, 1, 3)]


def test_workers_share_the_limit_on_codes(deployment, smtp_server):
    responses = [request_code(client, "often@example.com") for client in deployment.clients * 3]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_workers_share_the_limit_on_wrong_codes(deployment):
    responses = [verify_code(client, "wrong@example.com") for client in deployment.clients * 16]

    assert [response.status_code for response in responses] == [401] * 30 + [429] * 2


def test_workers_share_the_limit_on_unknown_invite_codes(deployment, member):
    users = [deployment.connect_user(member, index) for index in HOST_INDEXES * 11]

    responses = [user.post("/invites/preview", json={"code": "000000"}) for user in users]

    assert [response.status_code for response in responses] == [404] * 20 + [429] * 2


@pytest.mark.load
def test_limit_on_an_ip_address_counts_the_client_that_the_proxy_saw(deployment, smtp_server):
    def request_through_proxy(index, forwarded_for):
        body, headers = {"email": f"office{index}@example.com"}, {"X-Forwarded-For": forwarded_for}
        return deployment.clients[index % 2].post("/auth/code", json=body, headers=headers)

    # A proxy appends the address that it saw to whatever the client claims.
    statuses = [
        request_through_proxy(index, f"198.51.100.{index % 250}, 192.0.2.7").status_code
        for index in range(301)
    ]

    assert statuses == [204] * 300 + [429]
    assert request_through_proxy(301, "192.0.2.8").status_code == 204


@pytest.mark.parametrize(
    ("content_type", "size"), [("application/json", 65_537), ("multipart/form-data", 6_000_000)]
)
def test_oversized_body_is_refused_before_any_of_it_is_sent(deployment, content_type, size):
    headers = f"Host: localhost\r\nContent-Type: {content_type}\r\nContent-Length: {size}"

    with socket.create_connection(("127.0.0.1", deployment.hosts[0].port), 60) as connection:
        connection.sendall(f"POST /auth/code HTTP/1.1\r\n{headers}\r\n\r\n".encode())
        assert connection.recv(12) == b"HTTP/1.1 413"


def test_mail_outage_is_retryable_and_uses_no_allowance(deployment):
    responses = [request_code(client, "outage@example.com") for client in deployment.clients * 3]
    with run_smtp_server(port=deployment.smtp_port) as smtp_server:
        request_code(deployment.clients[0], "outage@example.com")

    errors = {(r.status_code, r.json()["code"], r.headers["Retry-After"]) for r in responses}
    assert errors == {(503, "mail_unavailable", "30")}
    code = smtp_server.messages[0]["Subject"][:6]
    assert verify_code(deployment.clients[1], "outage@example.com", code).status_code == 200
