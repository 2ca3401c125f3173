from sqlmodel import select

from hashmark.audit.models import AuditAction, AuditEvent
from tests.support.imports import KICKOFF, upload_file
from tests.support.pools import create_pool


def add_game(pool, away_team="Wildcats", home_team="Tigers", *, expect=201, **fields):
    game = {"week": 1, "kickoff": KICKOFF, "awayTeam": away_team, "homeTeam": home_team, **fields}
    return pool.commissioner.post(f"{pool.path}/games", json=game, expect=expect)


def edit_game(pool, game, *, expect=200, **fields):
    return pool.commissioner.patch(f"{pool.path}/games/{game['id']}", json=fields, expect=expect)


def delete_game(pool, game, *, expect=204):
    return pool.commissioner.delete(f"{pool.path}/games/{game['id']}", expect=expect)


def read_games(pool):
    return pool.commissioner.read(f"{pool.path}/schedule/games")["items"]


def import_file(pool, content, *, kind="games", **options):
    return upload_file(pool.commissioner, f"{pool.path}/{kind}/import", content, **options)


def pick_home_team(pool, game, **fields):
    pick = {"gameId": game["id"], "team": game["homeTeam"], **fields}
    pool.commissioner_entry.put_picks([pick], week=game["week"])


def create_box_pool(commissioner):
    game = {"awayTeam": "Chiefs", "homeTeam": "Eagles", "kickoff": KICKOFF}
    return create_pool(None, commissioner, "box", boxGame=game)


def load_audit_events(server):
    """Return the events after the pool's creation."""

    async def select_events(session):
        statement = select(AuditEvent).where(AuditEvent.action != AuditAction.POOL_CREATED)
        return (await session.exec(statement.order_by(AuditEvent.id))).all()

    return server.run_in_transaction(select_events)
