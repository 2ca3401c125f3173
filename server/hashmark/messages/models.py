from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlmodel import Field, Index

from hashmark.core.tables import Table


class PoolMessage(Table, table=True):
    __tablename__ = "pool_messages"
    __table_args__ = (Index(None, "pool_id", "id"),)

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    pool_id: UUID = Field(foreign_key="pools.id", ondelete="CASCADE")
    author_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    body: str
    created_at: datetime
