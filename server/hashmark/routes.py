from fastapi import APIRouter

from hashmark.account.router import router as account_router
from hashmark.admin.router import router as admin_router
from hashmark.audit.router import router as audit_router
from hashmark.auth.router import router as auth_router
from hashmark.exports.router import router as exports_router
from hashmark.feed.router import router as feed_router
from hashmark.field.router import router as field_router
from hashmark.games.router import router as games_router
from hashmark.grid.router import router as grid_router
from hashmark.health.router import router as health_router
from hashmark.league_seasons.router import router as league_seasons_router
from hashmark.members.router import router as members_router
from hashmark.messages.router import router as messages_router
from hashmark.notifications.router import router as notifications_router
from hashmark.overview.router import router as overview_router
from hashmark.picks.router import router as picks_router
from hashmark.pool_settings.router import router as pool_settings_router
from hashmark.pool_setup.router import router as pool_setup_router
from hashmark.private_schedules.router import router as private_schedules_router
from hashmark.projections.router import router as projections_router
from hashmark.quick_picks.router import router as quick_picks_router
from hashmark.realtime.router import router as realtime_router
from hashmark.reminders.router import router as reminders_router
from hashmark.results.router import router as results_router
from hashmark.standings.router import router as standings_router
from hashmark.web_pages.router import router as web_pages_router

# Routers are tried in order, so polls and pick saves come early.
ROUTERS: list[APIRouter] = [
    health_router,
    standings_router,
    picks_router,
    auth_router,
    account_router,
    web_pages_router,
    realtime_router,
    notifications_router,
    messages_router,
    overview_router,
    pool_setup_router,
    pool_settings_router,
    members_router,
    admin_router,
    audit_router,
    games_router,
    quick_picks_router,
    projections_router,
    field_router,
    grid_router,
    results_router,
    exports_router,
    feed_router,
    league_seasons_router,
    private_schedules_router,
    reminders_router,
]
