from unittest.mock import patch

from hashmark.core.services import MailUnavailableError, RecipientRefusedError
from tests.support.sign_in import request_code, verify_code


def request_code_with_failure(server, error_type):
    with patch.object(server.mailer, "send_mail", side_effect=error_type):
        return request_code(server.client)


def test_outage_is_a_retryable_503(server):
    response = request_code_with_failure(server, MailUnavailableError)

    assert (response.status_code, response.headers["Retry-After"]) == (503, "30")
    assert response.json()["code"] == "mail_unavailable"


def test_outage_does_not_use_the_allowance(server):
    for _ in range(6):
        request_code_with_failure(server, MailUnavailableError)

    assert [request_code(server.client).status_code for _ in range(5)] == [204] * 5


def test_code_that_was_not_sent_is_invalid(server):
    request_code_with_failure(server, MailUnavailableError)

    assert verify_code(server.client).status_code == 401


def test_outage_keeps_the_previous_code_valid(server):
    request_code(server.client)
    request_code_with_failure(server, MailUnavailableError)

    assert verify_code(server.client).status_code == 200


def test_refused_recipient_is_invalid_input(server):
    response = request_code_with_failure(server, RecipientRefusedError)

    assert (response.status_code, response.json()["code"]) == (422, "email_refused")


def test_no_database_connection_is_held_while_sending(server):
    connection_counts = []

    def record_connection_count(**_):
        connection_counts.append(server.runtime.engine.pool.checkedout())

    with patch.object(server.mailer, "send_mail", side_effect=record_connection_count):
        request_code(server.client)

    assert connection_counts == [0]
