"""Reads and writes pick sets. The rules for a save are in `saving`."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.formats.types import Selection
from hashmark.picks.models import Pick, PickSet, PickSetChange, PickSource, StoredSelection
from hashmark.pools.models import Entry, Pool


@dataclass
class SavedPickSet:
    entry: Entry
    week: int
    picks: list[Pick] = field(default_factory=list)
    row: PickSet | None = None
    """None until the first save."""
    other_week_picks: list[Pick] = field(default_factory=list)
    """Loaded only where a team can be used once a season."""

    @property
    def selections(self) -> list[Selection]:
        return [pick.selection for pick in self.picks]

    @property
    def revision(self) -> int:
        return self.row.revision if self.row else 0

    @property
    def prediction(self) -> int | None:
        return self.row.total_points_prediction if self.row else None


async def load_pick_sets(
    session: AsyncSession, *, pool: Pool, entries: Sequence[Entry], week: int
) -> list[SavedPickSet]:
    pick_sets = {entry.id: SavedPickSet(entry, week) for entry in entries}
    # The revision is read first: paired with newer picks, it only makes the next save refetch.
    for row in await session.exec(
        select(PickSet).where(col(PickSet.entry_id).in_(pick_sets), PickSet.week == week)
    ):
        pick_sets[row.entry_id].row = row
    statement = select(Pick).where(col(Pick.entry_id).in_(pick_sets))
    if not pool.rules.has_elimination:
        statement = statement.where(Pick.week == week)
    for pick in await session.exec(statement.order_by(col(Pick.week), col(Pick.id))):
        saved = pick_sets[pick.entry_id]
        (saved.picks if pick.week == week else saved.other_week_picks).append(pick)
    return list(pick_sets.values())


async def load_pick_set(
    session: AsyncSession, *, pool: Pool, entry: Entry, week: int
) -> SavedPickSet:
    return (await load_pick_sets(session, pool=pool, entries=[entry], week=week))[0]


def serialize_selection(selection: Selection) -> StoredSelection:
    return StoredSelection(
        game_id=str(selection.game_id),
        team=selection.team,
        confidence=selection.confidence,
        margin=selection.margin,
        player_name=selection.player_name,
    )


async def replace_pick_set(
    session: AsyncSession,
    *,
    saved: SavedPickSet,
    selections: Sequence[Selection],
    prediction: int | None,
    source: PickSource,
    now: datetime,
) -> None:
    """Store `selections`, leaving unchanged picks and their scores alone, and update `saved`."""
    entry, saved_selections = saved.entry, set(saved.selections)
    removed_picks = [pick for pick in saved.picks if pick.selection not in selections]
    added_picks = [
        Pick(
            **selection._asdict(),
            player_key=selection.player_name and f"{selection.team} {selection.player_name}",
            pool_id=entry.pool_id,
            entry_id=entry.id,
            week=saved.week,
            source=source,
            submitted_at=now,
        )
        for selection in selections
        if selection not in saved_selections
    ]
    if removed_picks:
        await session.exec(delete(Pick).where(col(Pick.id).in_(pick.id for pick in removed_picks)))
    session.add_all(added_picks)
    session.add(
        PickSetChange(
            entry_id=entry.id,
            week=saved.week,
            source=source,
            added_picks=[serialize_selection(pick.selection) for pick in added_picks],
            removed_picks=[serialize_selection(pick.selection) for pick in removed_picks],
            old_prediction=saved.prediction,
            new_prediction=prediction,
            saved_at=now,
        )
    )
    saved.picks = [pick for pick in saved.picks if pick.selection in selections] + added_picks
    if saved.row is None:
        saved.row = PickSet(entry_id=entry.id, week=saved.week, revision=0, saved_at=now)
        session.add(saved.row)
    saved.row.revision += 1
    saved.row.total_points_prediction = prediction
    saved.row.saved_at = now
