from fastapi import APIRouter

from hashmark.account.router import router as account_router
from hashmark.auth.router import router as auth_router
from hashmark.health.router import router as health_router
from hashmark.messages.router import router as messages_router
from hashmark.notifications.router import router as notifications_router
from hashmark.realtime.router import router as realtime_router
from hashmark.web_pages.router import router as web_pages_router

ROUTERS: list[APIRouter] = [
    health_router,
    auth_router,
    account_router,
    web_pages_router,
    realtime_router,
    notifications_router,
    messages_router,
]
