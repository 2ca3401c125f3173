from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

from hashmark.auth import code_delivery
from tests.support.sign_in import WRONG_CODE, request_code, verify_code


def submit_wrong_codes(server, count):
    for _ in range(count):
        assert verify_code(server.client, code=WRONG_CODE).status_code == 401


def test_code_works_after_four_wrong_attempts(server):
    request_code(server.client)
    submit_wrong_codes(server, 4)

    assert verify_code(server.client).status_code == 200


def test_code_is_invalid_after_five_wrong_attempts(server):
    request_code(server.client)
    submit_wrong_codes(server, 5)

    assert verify_code(server.client).status_code == 401


def test_new_code_does_not_reset_the_daily_limit_on_wrong_codes(server):
    submit_wrong_codes(server, 30)
    request_code(server.client)

    response = verify_code(server.client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "86400")
    assert response.json()["message"] == "Too many wrong codes. Try again in 24 hours."


def test_sixth_code_is_refused_until_the_first_is_15_minutes_old(server):
    for _ in range(5):
        request_code(server.client)
        server.clock.advance(minutes=1)

    response = request_code(server.client)
    server.clock.advance(minutes=10)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "600")
    assert [request_code(server.client).status_code for _ in range(2)] == [204, 429]


def test_simultaneous_requests_send_five_codes(server):
    with ThreadPoolExecutor(15) as executor:
        responses = list(executor.map(request_code, [server.client] * 15))

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 10
    assert len(server.mailer.messages) == 5


def test_addresses_share_the_limit_of_their_ip_address(server, monkeypatch):
    limit = replace(code_delivery.IP_ADDRESS_LIMIT, max_attempts=2)
    monkeypatch.setattr(code_delivery, "IP_ADDRESS_LIMIT", limit)

    responses = [request_code(server.client, f"{name}@example.com") for name in "abc"]

    assert [response.status_code for response in responses] == [204, 204, 429]
