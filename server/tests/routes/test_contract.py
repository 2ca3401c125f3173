"""The routes and fields that outside clients and operators' scripts rely on."""

import re

import pytest

from tests.routes.operations import OPENAPI, OPERATIONS
from tests.routes.strategies import resolve_reference

GAME_FIELDS = "id externalId week kickoff homeTeam awayTeam homeLine status homeScore awayScore"
POOL_FIELDS = "id inviteCode myEntries"
REPORT_FIELDS = "createdCount updatedCount unchangedCount"
REQUEST_FIELDS = {
    "POST /auth/code": "email",
    "POST /auth/verify": "email code",
    "POST /auth/sign-out": "",
    "PATCH /me": "displayName",
    "DELETE /me": "",
    "POST /pools": """
        name format leagueId season lockRule visibility maxEntries againstSpread tdPicksPerWeek
        boxSquaresPerMember boxGameId boxIncludesOvertime startWeek endWeek shouldCreateEntry note
    """,
    "POST /invites/preview": "code",
    "POST /invites/accept": "code",
    "POST /pools/{poolId}/entries": "name",
    "POST /pools/{poolId}/games/import": "file timezone isDayFirst",
    "PUT /entries/{entryId}/weeks/{week}/picks": "picks revision",
    "POST /pools/{poolId}/standings/recalculate": "",
    "PUT /pools/{poolId}/spreads/{gameId}": "homeLine",
    "PUT /pools/{poolId}/results/{gameId}": (
        "status homeScore awayScore quarterScores touchdownScorers"
    ),
    "DELETE /pools/{poolId}/results/{gameId}": "",
    "POST /entries/{entryId}/adjustments": "points reason",
    "PUT /pools/{poolId}/box/squares/{row}/{col}": "entryId",
    "DELETE /pools/{poolId}/box/squares/{row}/{col}": "",
    "POST /pools/{poolId}/box/lock": "",
    "POST /pools/{poolId}/box/draw": "",
    "POST /feed/{leagueId}/{season}/games": "file timezone isDayFirst",
}
# For a list, the fields of its items.
RESPONSE_FIELDS = {
    "GET /health": "status",
    "POST /auth/verify": "token user",
    "GET /me": "id displayName",
    "GET /pools": POOL_FIELDS,
    "POST /pools": POOL_FIELDS,
    "GET /pools/{poolId}": POOL_FIELDS,
    "PATCH /pools/{poolId}": POOL_FIELDS,
    "POST /invites/accept": POOL_FIELDS,
    "POST /pools/{poolId}/entries": "id",
    "GET /leagues/{leagueId}/{season}/games": GAME_FIELDS,
    "GET /pools/{poolId}/games": f"{GAME_FIELDS} isLocked",
    "POST /pools/{poolId}/games/import": REPORT_FIELDS,
    "GET /entries/{entryId}/weeks/{week}/picks": "picks revision",
    "PUT /entries/{entryId}/weeks/{week}/picks": "picks revision",
    "GET /pools/{poolId}/standings": (
        "entryId entryName rank points wins losses ties tiebreak eliminated eliminatedWeek"
    ),
    "GET /pools/{poolId}/field": "entryId cells",
    "POST /entries/{entryId}/adjustments": "id",
    "GET /pools/{poolId}/box": "squares rowDigits colDigits winners",
    "POST /feed/{leagueId}/{season}/games": REPORT_FIELDS,
    "POST /feed/{leagueId}/{season}/players": REPORT_FIELDS,
    "POST /feed/{leagueId}/{season}/touchdowns": REPORT_FIELDS,
}
OPERATIONS_BY_ROUTE = {
    f"{operation.method} {operation.path}": operation for operation in OPERATIONS
}


def get_properties(schema):
    return resolve_reference(schema or {}).get("properties", {})


def get_response_properties(operation):
    content = operation.definition["responses"][str(operation.success_status)].get("content", {})
    return get_properties(content.get("application/json", {}).get("schema"))


@pytest.mark.parametrize("route", REQUEST_FIELDS)
def test_request_takes_its_fields(route):
    properties = get_properties(OPERATIONS_BY_ROUTE[route].body_schema)

    assert set(REQUEST_FIELDS[route].split()) <= properties.keys()


@pytest.mark.parametrize("route", RESPONSE_FIELDS)
def test_response_has_its_fields(route):
    properties = get_response_properties(OPERATIONS_BY_ROUTE[route])
    if "items" in properties:
        properties = get_properties(properties["items"]["items"])

    assert set(RESPONSE_FIELDS[route].split()) <= properties.keys()


def test_every_list_takes_a_limit_of_at_most_200():
    maximum_limits = {
        operation.id: operation.get_parameter_schemas("query").get("limit", {}).get("maximum")
        for operation in OPERATIONS
        if "totalCount" in get_response_properties(operation)
    }

    assert maximum_limits == dict.fromkeys(maximum_limits, 200)


def test_no_field_holds_money():
    schemas = OPENAPI["components"]["schemas"].values()
    names = {name for schema in schemas for name in schema.get("properties", {})}
    pattern = re.compile(r"amount|price|prize|pay|fee(?!d)|stake|wager", re.IGNORECASE)

    assert list(filter(pattern.search, names)) == []
