"""The commissioner's list of members, in three queries."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.core.dependencies import Pagination
from hashmark.core.schemas import Page
from hashmark.members.schemas import MemberEntryPublic, MemberPublic
from hashmark.pools.models import Entry, Pool
from hashmark.users.models import UNNAMED_USER_NAME

# strpos has no wildcards, so every character of the search text matches only itself.
MATCHING_MEMBERS = """
    WITH owner AS (
        SELECT users.id, true AS has_account, coalesce(display_name, :unnamed) AS name,
            status, joined_at
        FROM memberships JOIN users ON users.id = user_id WHERE pool_id = :pool_id
        UNION ALL
        SELECT id, false, name, CASE WHEN is_removed THEN 'removed' ELSE 'active' END, created_at
        FROM entries WHERE pool_id = :pool_id AND user_id IS NULL
    ), owned_entries AS (
        SELECT user_id AS id, bool_or(is_removed) AS has_removed_entry,
            bool_or(strpos(lower(name), lower(:search)) > 0) AS has_matching_entry
        FROM entries WHERE pool_id = :pool_id GROUP BY user_id
    ), member AS (
        SELECT owner.* FROM owner LEFT JOIN owned_entries USING (id)
        WHERE (strpos(lower(name), lower(:search)) > 0 OR has_matching_entry)
            AND CASE WHEN :is_removed THEN status <> 'active' OR has_removed_entry
                ELSE status = 'active' END
    )
"""
COUNT_MEMBERS = text(f"{MATCHING_MEMBERS} SELECT count(*) FROM member")
SELECT_MEMBERS = text(f"""{MATCHING_MEMBERS}
    SELECT *, id = :commissioner_id AS is_commissioner FROM member
    ORDER BY is_commissioner DESC, lower(name), id LIMIT :limit OFFSET :offset
""")


async def load_owner_entries(
    session: AsyncSession, *, pool: Pool, owner_ids: Collection[UUID]
) -> dict[UUID, list[MemberEntryPublic]]:
    statement = (
        select(Entry)
        .where(
            Entry.pool_id == pool.id,
            or_(col(Entry.user_id).in_(owner_ids), col(Entry.id).in_(owner_ids)),
        )
        .order_by(col(Entry.sequence_number))
    )
    entries = defaultdict(list)
    for entry in await session.exec(statement):
        entries[entry.owner_id].append(MemberEntryPublic.model_validate(entry))
    return entries


async def list_members(
    session: AsyncSession, *, pool: Pool, search: str, is_removed: bool, pagination: Pagination
) -> Page[MemberPublic]:
    filters = {
        "pool_id": pool.id,
        "search": search,
        "is_removed": is_removed,
        "unnamed": UNNAMED_USER_NAME,
    }
    total_count = (await execute_sql(session, COUNT_MEMBERS, **filters)).scalar_one()
    result = await execute_sql(
        session,
        SELECT_MEMBERS,
        **filters,
        commissioner_id=pool.commissioner_id,
        limit=pagination.limit,
        offset=pagination.offset,
    )
    rows = result.mappings().all()
    entries = await load_owner_entries(session, pool=pool, owner_ids=[row["id"] for row in rows])
    items = [MemberPublic.model_validate({**row, "entries": entries[row["id"]]}) for row in rows]
    return Page(items=items, total_count=total_count)
