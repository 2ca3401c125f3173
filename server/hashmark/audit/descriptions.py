"""Each audit action in members' words. `{member}` and `{entry}` are filled in when read."""

from hashmark.audit.models import AuditAction
from hashmark.audit.schemas import ActivityCategory

SUMMARIES_BY_CATEGORY = {
    ActivityCategory.MEMBERS: {
        AuditAction.COMMISSIONER_CHANGED: "made {member} the commissioner",
        AuditAction.MEMBER_REMOVED: "removed {member} from the pool",
        AuditAction.MEMBER_RESTORED: "restored {member} to the pool",
        AuditAction.MEMBER_LEFT: "left the pool",
        AuditAction.ENTRY_ADDED: "added the entry {entry}",
        AuditAction.ENTRY_ASSIGNED: "gave the entry {entry} to {member}",
        AuditAction.ENTRY_RENAMED: "renamed an entry",
        AuditAction.ENTRY_REMOVED: "removed the entry {entry}",
        AuditAction.ENTRY_RESTORED: "restored the entry {entry}",
        AuditAction.ENTRY_MARKED_ELIMINATED: "marked {entry} eliminated",
        AuditAction.ENTRY_MARKED_ACTIVE: "marked {entry} active",
        AuditAction.PICKS_ENTERED: "entered picks for {entry}",
    },
    ActivityCategory.SETTINGS: {
        AuditAction.POOL_CREATED: "created the pool",
        AuditAction.POOL_RENEWED: "invited everyone to a new pool",
        AuditAction.SETTING_CHANGED: "changed a setting",
        AuditAction.INVITE_CODE_REPLACED: "replaced the invite code",
    },
    ActivityCategory.SPREADS: {
        AuditAction.SPREAD_SET: "set a spread",
        AuditAction.SPREAD_RESET: "reset a spread",
    },
    ActivityCategory.RESULTS: {
        AuditAction.RESULT_SET: "entered a result",
        AuditAction.RESULT_CLEARED: "cleared a result",
    },
    ActivityCategory.STANDINGS: {
        AuditAction.STANDINGS_RECALCULATED: "recalculated the standings",
        AuditAction.ADJUSTMENT_ADDED: "adjusted the points of {entry}",
        AuditAction.ADJUSTMENT_REMOVED: "removed an adjustment from {entry}",
    },
    ActivityCategory.BOX: {
        AuditAction.GRID_LOCKED: "locked the grid",
        AuditAction.GRID_UNLOCKED: "unlocked the grid",
        AuditAction.DIGITS_DRAWN: "drew the digits",
        AuditAction.SQUARE_CLAIMED: "claimed a square for {entry}",
        AuditAction.SQUARE_UNCLAIMED: "unclaimed a square held by {entry}",
    },
    ActivityCategory.SCHEDULE: {
        AuditAction.GAME_ADDED: "added a game",
        AuditAction.GAME_CHANGED: "changed a game",
        AuditAction.GAME_DELETED: "deleted a game",
        AuditAction.TEAM_RENAMED: "renamed a team",
        AuditAction.PLAYER_ADDED: "added a player",
        AuditAction.PLAYER_CHANGED: "changed a player",
        AuditAction.PLAYER_DELETED: "deleted a player",
        AuditAction.FILE_IMPORTED: "imported a file",
    },
    ActivityCategory.MESSAGES: {
        AuditAction.MESSAGE_SENT: "sent a message",
        AuditAction.REMINDER_SENT: "sent a reminder",
    },
}
CATEGORIES = {
    action: category for category, actions in SUMMARIES_BY_CATEGORY.items() for action in actions
}
