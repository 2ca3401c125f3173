"""Whatever a request holds, every operation answers it or refuses it in the error format."""

import pytest
from hypothesis import Phase, given, settings

from tests.routes.expectations import Access
from tests.routes.operations import OPERATIONS, Request
from tests.routes.samples import create_sample
from tests.routes.strategies import change_request, list_inputs
from tests.support.fuzzing import SEEDED

JSON_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if "application/json" in operation.definition.get("requestBody", {}).get("content", {})
]


def assert_no_server_error(response):
    assert response.status_code < 500
    if response.is_client_error:
        assert response.json().keys() >= {"code", "message", "detail"}
        assert response.json()["code"] != "concurrent_change"


@pytest.mark.parametrize("examples_per_input", [5, pytest.param(50, marks=pytest.mark.load)])
@pytest.mark.parametrize(
    "operation", list(filter(list_inputs, OPERATIONS)), ids=lambda operation: operation.id
)
def test_bad_input_is_never_a_server_error(
    server, league, commissioner, member, operation, examples_per_input
):
    expectation = operation.expectation
    sample = create_sample(commissioner, member, is_box=expectation.is_box)
    other_sample = create_sample(member, server.sign_in("Ray"), is_box=expectation.is_box)
    known_values = [
        value
        for values in (sample.values, other_sample.values)
        for name, value in values.items()
        if name.endswith("Id")
    ]
    caller = server.feed if expectation.access is Access.FEED else commissioner
    example_count = examples_per_input * len(list_inputs(operation))

    # The requests change the sample, so a failure cannot be replayed to shrink it.
    @settings(SEEDED, max_examples=example_count, phases=[Phase.generate])
    @given(change_request(operation.build_request(sample.values), known_values))
    def send_request(request):
        assert_no_server_error(request.send(server.client, caller.token))

    send_request()


@pytest.mark.parametrize("body", [[], "text", 1, {}], ids=str)
def test_body_of_the_wrong_shape_is_never_a_server_error(server, commissioner, member, body):
    samples = [create_sample(commissioner, member, is_box=is_box) for is_box in (False, True)]

    for operation in JSON_OPERATIONS:
        values = samples[operation.expectation.is_box].values
        request = Request(operation, operation.build_request(values).path_values, body)
        assert_no_server_error(request.send(server.client, commissioner.token))


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff\xfe\xfd", b"[" * 60_000, b"9" * 60_000],
    ids=["truncated", "not UTF-8", "deeply nested", "long number"],
)
def test_body_that_cannot_be_parsed_is_invalid_input(member, content):
    response = member.patch("/me", content=content, headers={"Content-Type": "application/json"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")
