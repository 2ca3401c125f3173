"""Survivor eliminations, derived by replaying the weeks in order."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from enum import Enum, auto
from uuid import UUID


class PickState(Enum):
    PENDING = auto()
    SURVIVED = auto()
    FAILED = auto()


@dataclass(frozen=True)
class SurvivorWeek:
    number: int
    is_closed: bool
    """Whether the week's last playable game has locked, so that a missing pick is a miss."""


@dataclass(frozen=True)
class SurvivorEntry:
    id: UUID
    pick_states: Mapping[int, PickState]
    marked_eliminated_week: int | None = None
    forgiven_through_week: int | None = None
    last_counted_week: int | None = None
    """Set for a removed entry, which takes no part in later weeks."""

    def get_state(self, week: SurvivorWeek) -> PickState:
        if self.forgiven_through_week is not None and week.number <= self.forgiven_through_week:
            return PickState.SURVIVED
        default_state = PickState.FAILED if week.is_closed else PickState.PENDING
        return self.pick_states.get(week.number, default_state)

    def is_counted(self, week: SurvivorWeek) -> bool:
        return self.last_counted_week is None or week.number <= self.last_counted_week

    def is_marked_eliminated(self, week: SurvivorWeek) -> bool:
        marked_week = self.marked_eliminated_week
        return marked_week is not None and marked_week <= week.number


@dataclass
class SurvivorReplay:
    eliminated_weeks: dict[UUID, int] = field(default_factory=dict)
    revived_weeks: dict[UUID, int] = field(default_factory=dict)
    """The latest week in which each entry was kept alive because all failed."""
    winner_id: UUID | None = None


def replay_weeks(entries: Sequence[SurvivorEntry], weeks: Sequence[SurvivorWeek]) -> SurvivorReplay:
    replay = SurvivorReplay()
    alive_entries = list(entries)
    for week in weeks:
        counted_entries = [entry for entry in alive_entries if entry.is_counted(week)]
        failed_entries = [
            entry
            for entry in counted_entries
            if entry.is_marked_eliminated(week) or entry.get_state(week) is PickState.FAILED
        ]
        have_all_failed = len(failed_entries) == len(counted_entries)
        for entry in failed_entries:
            if have_all_failed and not entry.is_marked_eliminated(week):
                replay.revived_weeks[entry.id] = week.number
            else:
                replay.eliminated_weeks[entry.id] = week.number
        alive_entries = [
            entry for entry in counted_entries if entry.id not in replay.eliminated_weeks
        ]
    replay.winner_id = find_winner_id(entries, weeks, replay.eliminated_weeks)
    return replay


def find_winner_id(
    entries: Sequence[SurvivorEntry],
    weeks: Sequence[SurvivorWeek],
    eliminated_weeks: Mapping[UUID, int],
) -> UUID | None:
    """Return the sole survivor of several, once no result of its own could revive the others."""
    current_entries = [entry for entry in entries if entry.last_counted_week is None]
    survivors = [entry for entry in current_entries if entry.id not in eliminated_weeks]
    if len(survivors) != 1 or len(current_entries) == 1:
        return None
    deciding_week = max(eliminated_weeks.values())
    is_decided = all(
        survivors[0].get_state(week) is not PickState.PENDING
        for week in weeks
        if week.number == deciding_week
    )
    return survivors[0].id if is_decided else None


def find_last_failed_week(entry: SurvivorEntry, weeks: Sequence[SurvivorWeek]) -> int | None:
    """Return the week through which "Mark active" must forgive `entry` to revive it."""
    return max(
        (week.number for week in weeks if entry.get_state(week) is PickState.FAILED), default=None
    )
