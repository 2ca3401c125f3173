from typing import Annotated
from uuid import UUID

from pydantic import Field

from hashmark.core.schemas import ApiModel, Kickoff, LongName, ShortName, SingleLineText
from hashmark.formats.types import FormatKey
from hashmark.games.pool_schedule import PoolStatus
from hashmark.games.schemas import PoolGamePublic
from hashmark.pools.models import LockRule
from hashmark.pools.schemas import PoolName, PoolSettings


class BoxGameCreate(ApiModel):
    home_team: LongName
    away_team: LongName
    kickoff: Kickoff


class PoolCreate(PoolSettings):
    name: PoolName
    format: FormatKey
    league_id: ShortName | None = None
    season: Annotated[ShortName, Field(coerce_numbers_to_str=True)] | None = None
    """`leagueId` and `season` are both null for a private schedule."""
    box_game: BoxGameCreate | None = None
    """The game of a Box pool on a private schedule."""
    includes_playoffs: bool = False
    """Without an `endWeek`: play on through the playoffs, even those not yet scheduled."""
    should_create_entry: bool = True
    renewed_pool_id: UUID | None = None
    """One of the caller's pools, whose members are notified with the new invite code."""


class InviteCodeInput(ApiModel):
    code: Annotated[SingleLineText, Field(max_length=40)]


class InvitePreviewPublic(ApiModel):
    name: str
    format: FormatKey
    status: PoolStatus
    league_name: str
    commissioner_name: str
    member_count: int
    entry_count: int
    lock_rule: LockRule
    uses_spread: bool
    summary: str
    """How the format is played, in one sentence."""
    box_game: PoolGamePublic | None
    joined_pool_id: UUID | None
    """Set when the caller is already a member."""
    refusal_message: str | None
    """Why the caller cannot join."""


class EntryCreate(ApiModel):
    name: ShortName | None = None


class EntryPublic(ApiModel):
    id: UUID
    name: str
