from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from hashmark.core.dependencies import SessionDep
from hashmark.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthPublic(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health() -> HealthPublic:
    """Liveness: the worker answers. It does not use the database."""
    return HealthPublic(status="ok")


@router.get("/ready")
async def check_readiness(session: SessionDep) -> HealthPublic:
    """Readiness: the database answers too. Otherwise the status is 503."""
    await session.exec(select(1))
    return HealthPublic(status="ok")
