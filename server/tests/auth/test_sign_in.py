from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import select

from hashmark.auth.codes import generate_random_code
from hashmark.auth.models import SignInCode, UserSession
from hashmark.core.models import RateLimitAttempt
from tests.support.server import ApiUser
from tests.support.sign_in import EMAIL, request_code, verify_code


def sign_in_by_code(server, email=EMAIL):
    request_code(server.client, email)
    body = verify_code(server.client, email).json()
    return ApiUser(server.client, body["token"], body["user"]["id"])


def list_rows(server, table):
    async def select_rows(session):
        return (await session.exec(select(table))).all()

    return server.run_in_transaction(select_rows)


def test_code_is_mailed_with_its_leading_zero(server):
    assert request_code(server.client).status_code == 204

    [mail] = server.mailer.messages
    assert mail["recipient"] == EMAIL
    assert "Your Hashmark code is 012345" in mail["body"]


def test_random_code_keeps_leading_zeros(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 42)

    assert generate_random_code(EMAIL) == "000042"


def test_first_sign_in_creates_account_without_display_name(server):
    account = sign_in_by_code(server).read("/me")

    assert (account["email"], account["displayName"]) == (EMAIL, None)


def test_address_is_compared_trimmed_and_case_insensitively(server, member):
    assert sign_in_by_code(server, "  WEN@Example.com ").id == member.id


@pytest.mark.parametrize(
    "email", ["", "ana", "ana@", "a@b@example.com", "ana@example.com\r\nBcc: b@example.com"]
)
def test_malformed_address_is_refused(server, email):
    assert request_code(server.client, email).status_code == 422
    assert server.mailer.messages == []


def test_code_works_just_before_ten_minutes(server):
    request_code(server.client)
    server.clock.advance(minutes=9, seconds=59)

    assert verify_code(server.client).status_code == 200


def test_code_expires_after_ten_minutes(server):
    request_code(server.client)
    server.clock.advance(minutes=10)

    response = verify_code(server.client)

    assert (response.status_code, response.json()["code"]) == (401, "code_expired")


def test_code_does_not_work_for_another_address(server):
    request_code(server.client)

    assert verify_code(server.client, "bo@example.com").status_code == 401


def test_simultaneous_uses_of_a_code_give_one_session(server):
    request_code(server.client)
    request_code(server.client)

    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(verify_code, [server.client] * 6))

    assert sorted(response.status_code for response in responses) == [200] + [401] * 5
    assert len(list_rows(server, UserSession)) == 1


def test_sign_out_revokes_only_the_callers_token(server):
    phone, tablet = sign_in_by_code(server), sign_in_by_code(server)

    phone.post("/auth/sign-out", json={"pushToken": "ignored"}, expect=204)

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (401, 200)


def test_token_outlasts_a_year(server, member):
    server.clock.advance(days=366)
    server.run_jobs()

    assert member.get("/me").status_code == 200


def test_token_expires_after_400_days(server, member):
    server.clock.advance(days=400)

    assert member.get("/me").status_code == 401


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_missing_or_malformed_token_is_unauthorized(server, headers):
    assert server.client.get("/me", headers=headers).status_code == 401


@pytest.mark.parametrize("table", [SignInCode, UserSession, RateLimitAttempt])
def test_jobs_delete_expired_rows(server, member, table):
    request_code(server.client)
    server.clock.advance(days=400)

    server.run_jobs()

    assert list_rows(server, table) == []


def test_code_request_does_not_reveal_whether_an_account_exists(server, member):
    responses = [request_code(server.client, email) for email in ("wen@example.com", EMAIL)]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2
