"""Who may call each operation of the OpenAPI file, and a request that succeeds."""

from collections.abc import Callable
from dataclasses import dataclass, field
from enum import Enum

from tests.support.imports import GAMES_HEADER, KICKOFF, build_csv
from tests.support.server import SIGN_IN_CODE
from tests.support.sign_in import EMAIL, request_code


class Access(Enum):
    """The status for a signed-out caller, for a non-member and for a member. None is success."""

    PUBLIC = (None, None, None)
    SIGNED_IN = (401, None, None)
    MEMBER = (401, 404, None)
    COMMISSIONER = (401, 404, 403)
    """Or the owner of the entry, which here is the commissioner's."""
    FEED = (401, 401, 401)


@dataclass(frozen=True)
class Expectation:
    access: Access
    body: dict | None = None
    """`{name}` in a text stands for that value of `Sample.values`."""
    file: bytes | None = None
    path_values: dict = field(default_factory=dict)
    is_box: bool = False
    prepare: Callable = lambda sample: None


def lock_grid(sample):
    sample.pool.commissioner.post(f"{sample.pool.path}/box/lock", expect=200)


PUBLIC, SIGNED_IN, MEMBER, COMMISSIONER, FEED = Access
GAMES_FILE = build_csv(GAMES_HEADER, f"3,{KICKOFF},BAL,KC")
PLAYERS_FILE = build_csv("team,player_name", "KC,Lee Park")
TOUCHDOWNS_FILE = build_csv("week,team,player_name", "1,KC,Lee Park")
PICK = {"gameId": "{gameId}", "team": "KC"}
PLAYER = {"team": "KC", "name": "Lee Park"}
RESULT = {"status": "final", "homeScore": 17, "awayScore": 14}

OPERATIONS_WITHOUT_BODY = {
    PUBLIC: "checkHealth checkReadiness",
    SIGNED_IN: """
        revokeSession getAccount previewAccountDeletion listPools listLeagueSeasons listLeagueGames
        listNotifications markAllNotificationsRead
    """,
    MEMBER: """
        getPool getRules leavePool listActivity listMessages listPoolGames listRosters getStandings
        listWeeklyWinners listPoolAdjustments getEntryBreakdown getField getFieldRow
        getPickDistribution getProjection markNotificationRead
    """,
    COMMISSIONER: """
        deletePool replaceInviteCode getAdminSummary listAdminGames sendReminder listMembers
        removeMember restoreMember removeEntry restoreEntry markEntryActive markEntryEliminated
        getPickSet listPickHistory resetSpread clearResult clearSharedResult recalculateStandings
        removeAdjustment exportPicks exportStandings getPrivateSchedule listScheduleGames
        deleteScheduleGame listSchedulePlayers deleteSchedulePlayer
    """,
}

EXPECTATIONS = {
    **{
        operation_id: Expectation(access)
        for access, operation_ids in OPERATIONS_WITHOUT_BODY.items()
        for operation_id in operation_ids.split()
    },
    "requestCode": Expectation(PUBLIC, {"email": EMAIL}),
    "verifyCode": Expectation(
        PUBLIC,
        {"email": EMAIL, "code": SIGN_IN_CODE},
        prepare=lambda sample: request_code(sample.pool.commissioner.client),
    ),
    "updateAccount": Expectation(SIGNED_IN, {"displayName": "Ana"}),
    "deleteAccount": Expectation(SIGNED_IN),
    "registerDevice": Expectation(SIGNED_IN, {"token": "device-1", "platform": "ios"}),
    "createPool": Expectation(SIGNED_IN, {"name": "Book Club", "format": "pickem"}),
    "previewInvite": Expectation(SIGNED_IN, {"code": "{inviteCode}"}),
    "acceptInvite": Expectation(SIGNED_IN, {"code": "{inviteCode}"}),
    "addEntry": Expectation(MEMBER, {"name": "Second"}),
    "getWeekRecap": Expectation(MEMBER, path_values={"week": 1}),
    "evaluateScenario": Expectation(MEMBER, {"winners": []}),
    "getBox": Expectation(MEMBER, is_box=True),
    "claimSquare": Expectation(COMMISSIONER, {"entryId": "{entryId}"}, is_box=True),
    "releaseSquare": Expectation(COMMISSIONER, is_box=True),
    "lockGrid": Expectation(COMMISSIONER, is_box=True),
    "unlockGrid": Expectation(COMMISSIONER, is_box=True),
    "drawDigits": Expectation(COMMISSIONER, is_box=True, prepare=lock_grid),
    "putPickSet": Expectation(COMMISSIONER, {"picks": [PICK]}),
    "copyPicks": Expectation(COMMISSIONER, {"sourceEntryId": "{entryId}"}),
    "renameEntry": Expectation(COMMISSIONER, {"name": "Renamed"}),
    "updatePool": Expectation(COMMISSIONER, {"note": "Welcome"}),
    "setJoining": Expectation(COMMISSIONER, {"isJoiningOpen": False}),
    "createMessage": Expectation(COMMISSIONER, {"body": "Hello"}),
    "reassignCommissioner": Expectation(COMMISSIONER, {"userId": "{userId}"}),
    "addManagedEntry": Expectation(COMMISSIONER, {"name": "Grandpa"}),
    "assignManagedEntry": Expectation(
        COMMISSIONER, {"userId": "{userId}"}, path_values={"entryId": "{managedEntryId}"}
    ),
    "addAdjustment": Expectation(COMMISSIONER, {"points": 1, "reason": "Late start"}),
    "putSpread": Expectation(COMMISSIONER, {"homeLine": -3}),
    "updateSpreads": Expectation(COMMISSIONER, {"homeLines": {"{gameId}": -3}}),
    "putResult": Expectation(COMMISSIONER, RESULT),
    "putSharedResult": Expectation(COMMISSIONER, RESULT),
    "createScheduleGame": Expectation(
        COMMISSIONER, {"week": 3, "kickoff": KICKOFF, "awayTeam": "GB", "homeTeam": "PHI"}
    ),
    "updateScheduleGame": Expectation(COMMISSIONER, {"week": 3}),
    "renameScheduleTeam": Expectation(
        COMMISSIONER, {"name": "Owls", "abbreviation": "OWL"}, path_values={"abbreviation": "KC"}
    ),
    "createSchedulePlayer": Expectation(COMMISSIONER, PLAYER),
    "updateSchedulePlayer": Expectation(COMMISSIONER, PLAYER),
    "importScheduleGames": Expectation(COMMISSIONER, file=GAMES_FILE),
    "importSchedulePlayers": Expectation(COMMISSIONER, file=PLAYERS_FILE),
    "importScheduleTouchdowns": Expectation(COMMISSIONER, file=TOUCHDOWNS_FILE),
    "importLeagueGames": Expectation(FEED, file=GAMES_FILE),
    "importLeaguePlayers": Expectation(FEED, file=PLAYERS_FILE),
    "importLeagueTouchdowns": Expectation(FEED, file=TOUCHDOWNS_FILE),
}
