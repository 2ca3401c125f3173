"""Create the initial tables"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "push_deliveries",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("notification_id", sa.BigInteger(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_deliveries")),
    )
    op.create_index(
        op.f("ix_push_deliveries_next_attempt_at"),
        "push_deliveries",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "rate_limit_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_attempts")),
    )
    op.create_index(
        op.f("ix_rate_limit_attempts_key"), "rate_limit_attempts", ["key"], unique=False
    )
    op.create_table(
        "schedules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("league_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("season", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.CheckConstraint(
            "(league_id IS NULL) = (season IS NULL)", name=op.f("ck_schedules_league_has_season")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedules")),
        sa.UniqueConstraint("league_id", "season", name=op.f("uq_schedules_league_id_season")),
    )
    op.create_table(
        "scoring_jobs",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("pool_id", sa.Uuid(), nullable=False),
        sa.Column("game_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("retry_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scoring_jobs")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("email_hash", sa.LargeBinary(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_email_hash"), "sign_in_codes", ["email_hash"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("is_early_reminder_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_final_reminder_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_results_push_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_message_push_enabled", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "games",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("schedule_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("week", sa.Integer(), nullable=False),
        sa.Column("is_playoff", sa.Boolean(), nullable=False),
        sa.Column("round_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("kickoff", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("home_team", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("away_team", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("home_line", sa.Float(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "live",
                "final",
                "postponed",
                "cancelled",
                name="gamestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("home_score", sa.Integer(), nullable=True),
        sa.Column("away_score", sa.Integer(), nullable=True),
        sa.Column(
            "quarter_scores",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "touchdown_scorers",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "status <> 'final' OR (home_score IS NOT NULL AND away_score IS NOT NULL)",
            name=op.f("ck_games_final_has_scores"),
        ),
        sa.CheckConstraint("home_team <> away_team", name=op.f("ck_games_teams_differ")),
        sa.ForeignKeyConstraint(
            ["schedule_id"], ["schedules.id"], name=op.f("fk_games_schedule_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_games")),
        sa.UniqueConstraint(
            "schedule_id", "external_id", name=op.f("uq_games_schedule_id_external_id")
        ),
    )
    op.create_index(
        op.f("ix_games_schedule_id_week"), "games", ["schedule_id", "week"], unique=False
    )
    op.create_table(
        "players",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("schedule_id", sa.Uuid(), nullable=False),
        sa.Column("team", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("position", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["schedule_id"],
            ["schedules.id"],
            name=op.f("fk_players_schedule_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_players")),
        sa.UniqueConstraint(
            "schedule_id", "team", "name_key", name=op.f("uq_players_schedule_id_team_name_key")
        ),
    )
    op.create_table(
        "teams",
        sa.Column("schedule_id", sa.Uuid(), nullable=False),
        sa.Column("abbreviation", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("nickname", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("primary_color", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("secondary_color", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["schedule_id"], ["schedules.id"], name=op.f("fk_teams_schedule_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("schedule_id", "abbreviation", name=op.f("pk_teams")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_devices_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("session_id", name=op.f("uq_devices_session_id")),
        sa.UniqueConstraint("token", name=op.f("uq_devices_token")),
    )
    op.create_table(
        "pools",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "format",
            sa.Enum(
                "pickem",
                "high5",
                "bestbet",
                "confidence",
                "margin",
                "survivor",
                "tdcalls",
                "box",
                name="formatkey",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("schedule_id", sa.Uuid(), nullable=False),
        sa.Column("commissioner_id", sa.Uuid(), nullable=False),
        sa.Column("invite_code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("is_joining_open", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "lock_rule",
            sa.Enum("perGame", "weekStart", name="lockrule", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "visibility",
            sa.Enum(
                "afterLock", "always", "never", name="visibility", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("max_entries", sa.Integer(), nullable=False),
        sa.Column("start_week", sa.Integer(), nullable=True),
        sa.Column("end_week", sa.Integer(), nullable=True),
        sa.Column("includes_playoffs", sa.Boolean(), nullable=False),
        sa.Column("against_spread", sa.Boolean(), nullable=False),
        sa.Column("td_picks_per_week", sa.Integer(), nullable=False),
        sa.Column("box_squares_per_member", sa.Integer(), nullable=False),
        sa.Column("box_game_id", sa.Uuid(), nullable=True),
        sa.Column("box_includes_overtime", sa.Boolean(), nullable=False),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("early_reminder_hours", sa.Integer(), nullable=False),
        sa.Column("final_reminder_hours", sa.Integer(), nullable=False),
        sa.Column("allows_proxy_picks", sa.Boolean(), nullable=False),
        sa.Column("has_weekly_tiebreak", sa.Boolean(), nullable=False),
        sa.Column("auto_pick_week_limit", sa.Integer(), nullable=False),
        sa.Column("has_projections", sa.Boolean(), nullable=False),
        sa.Column("has_quick_picks", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.Column("entry_count", sa.Integer(), nullable=False),
        sa.Column("active_entry_count", sa.Integer(), nullable=False),
        sa.Column("next_lock_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("scored_weeks", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("announced_periods", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("auto_picked_game_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.CheckConstraint(
            "format = 'box' OR box_game_id IS NULL", name=op.f("ck_pools_box_game_format")
        ),
        sa.CheckConstraint("max_entries BETWEEN 1 AND 5", name=op.f("ck_pools_max_entries_range")),
        sa.CheckConstraint("start_week <= end_week", name=op.f("ck_pools_week_order")),
        sa.ForeignKeyConstraint(["box_game_id"], ["games.id"], name=op.f("fk_pools_box_game_id")),
        sa.ForeignKeyConstraint(
            ["commissioner_id"], ["users.id"], name=op.f("fk_pools_commissioner_id")
        ),
        sa.ForeignKeyConstraint(
            ["schedule_id"], ["schedules.id"], name=op.f("fk_pools_schedule_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pools")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_pools_invite_code")),
    )
    op.create_index(op.f("ix_pools_commissioner_id"), "pools", ["commissioner_id"], unique=False)
    op.create_index(op.f("ix_pools_next_lock_at"), "pools", ["next_lock_at"], unique=False)
    op.create_index(op.f("ix_pools_schedule_id"), "pools", ["schedule_id"], unique=False)
    op.create_table(
        "box_grids",
        sa.Column("pool_id", sa.Uuid(), nullable=False),
        sa.Column("locked_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("row_digits", sa.ARRAY(sa.Integer()), nullable=True),
        sa.Column("col_digits", sa.ARRAY(sa.Integer()), nullable=True),
        sa.Column("drawn_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["pool_id"], ["pools.id"], name=op.f("fk_box_grids_pool_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("pool_id", name=op.f("pk_box_grids")),
    )
    op.create_table(
        "entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("pool_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("is_managed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("is_removed_with_member", sa.Boolean(), nullable=False),
        sa.Column("last_counted_week", sa.Integer(), nullable=True),
        sa.Column("marked_eliminated_week", sa.Integer(), nullable=True),
        sa.Column("forgiven_through_week", sa.Integer(), nullable=True),
        sa.Column("eliminated_week", sa.Integer(), nullable=True),
        sa.Column("previous_eliminated_week", sa.Integer(), nullable=True),
        sa.Column("elimination_sort_key", sa.Integer(), nullable=True),
        sa.Column("revived_week", sa.Integer(), nullable=True),
        sa.Column("is_sole_survivor", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["pool_id"], ["pools.id"], name=op.f("fk_entries_pool_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entries_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entries")),
    )
    op.create_index(
        op.f("ix_entries_pool_id_sequence_number"),
        "entries",
        ["pool_id", "sequence_number"],
        unique=True,
    )
    op.create_index(op.f("ix_entries_user_id"), "entries", ["user_id"], unique=False)
    op.create_table(
        "game_overrides",
        sa.Column("pool_id", sa.Uuid(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("commissioner_line", sa.Float(), nullable=True),
        sa.Column("frozen_line", sa.Float(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "live",
                "final",
                "postponed",
                "cancelled",
                name="gamestatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("home_score", sa.Integer(), nullable=True),
        sa.Column("away_score", sa.Integer(), nullable=True),
        sa.Column(
            "quarter_scores",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "touchdown_scorers",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.CheckConstraint(
            "status <> 'final' OR (home_score IS NOT NULL AND away_score IS NOT NULL)",
            name=op.f("ck_game_overrides_final_has_scores"),
        ),
        sa.CheckConstraint(
            "commissioner_line * 2 = round(commissioner_line * 2)",
            name=op.f("ck_game_overrides_half_points"),
        ),
        sa.CheckConstraint(
            "commissioner_line BETWEEN -30 AND 30", name=op.f("ck_game_overrides_line_range")
        ),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("fk_game_overrides_game_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["pool_id"], ["pools.id"], name=op.f("fk_game_overrides_pool_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("pool_id", "game_id", name=op.f("pk_game_overrides")),
    )
    op.create_index(op.f("ix_game_overrides_game_id"), "game_overrides", ["game_id"], unique=False)
    op.create_table(
        "game_snapshots",
        sa.Column("pool_id", sa.Uuid(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("week", sa.Integer(), nullable=False),
        sa.Column("kickoff", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("is_locked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("fk_game_snapshots_game_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["pool_id"], ["pools.id"], name=op.f("fk_game_snapshots_pool_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("pool_id", "game_id", "week", name=op.f("pk_game_snapshots")),
    )
    op.create_index(op.f("ix_game_snapshots_game_id"), "game_snapshots", ["game_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("pool_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "left", "removed", name="membershipstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("joined_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["pool_id"], ["pools.id"], name=op.f("fk_memberships_pool_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("pool_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("pool_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "earlyReminder",
                "finalReminder",
                "commissionerReminder",
                "results",
                "message",
                "spreadChange",
                "proxyPicks",
                "renewal",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("week", sa.Integer(), nullable=True),
        sa.Column("invite_code", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("read_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["pool_id"], ["pools.id"], name=op.f("fk_notifications_pool_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_pool_id_created_at"),
        "notifications",
        ["pool_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_user_id_id"), "notifications", ["user_id", "id"], unique=False
    )
    op.create_table(
        "pool_messages",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("pool_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_pool_messages_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["pool_id"], ["pools.id"], name=op.f("fk_pool_messages_pool_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pool_messages")),
    )
    op.create_index(
        op.f("ix_pool_messages_author_id"), "pool_messages", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_pool_messages_pool_id_id"), "pool_messages", ["pool_id", "id"], unique=False
    )
    op.create_table(
        "reminder_checks",
        sa.Column("pool_id", sa.Uuid(), nullable=False),
        sa.Column("pool_version", sa.Integer(), nullable=False),
        sa.Column("next_check_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("fingerprint", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["pool_id"], ["pools.id"], name=op.f("fk_reminder_checks_pool_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("pool_id", name=op.f("pk_reminder_checks")),
    )
    op.create_table(
        "adjustments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("pool_id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("points", sa.Float(), nullable=False),
        sa.Column("reason", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("week", sa.Integer(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "points <> 0 AND points * 2 = round(points * 2)",
            name=op.f("ck_adjustments_half_points"),
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"],
            ["users.id"],
            name=op.f("fk_adjustments_created_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["entries.id"], name=op.f("fk_adjustments_entry_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["pool_id"], ["pools.id"], name=op.f("fk_adjustments_pool_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_adjustments")),
    )
    op.create_index(
        op.f("ix_adjustments_created_by_id"), "adjustments", ["created_by_id"], unique=False
    )
    op.create_index(op.f("ix_adjustments_entry_id"), "adjustments", ["entry_id"], unique=False)
    op.create_index(op.f("ix_adjustments_pool_id"), "adjustments", ["pool_id"], unique=False)
    op.create_table(
        "audit_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("pool_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "poolCreated",
                "poolRenewed",
                "settingChanged",
                "inviteCodeReplaced",
                "commissionerChanged",
                "memberRemoved",
                "memberRestored",
                "memberLeft",
                "entryAdded",
                "entryAssigned",
                "entryRenamed",
                "entryRemoved",
                "entryRestored",
                "entryMarkedEliminated",
                "entryMarkedActive",
                "picksEntered",
                "spreadSet",
                "spreadReset",
                "resultSet",
                "resultCleared",
                "standingsRecalculated",
                "adjustmentAdded",
                "adjustmentRemoved",
                "gridLocked",
                "gridUnlocked",
                "digitsDrawn",
                "squareClaimed",
                "squareUnclaimed",
                "gameAdded",
                "gameChanged",
                "gameDeleted",
                "playerAdded",
                "playerChanged",
                "playerDeleted",
                "fileImported",
                "messageSent",
                "reminderSent",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("entry_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("old_value", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("new_value", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_audit_events_actor_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["entries.id"], name=op.f("fk_audit_events_entry_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["users.id"], name=op.f("fk_audit_events_member_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["pool_id"], ["pools.id"], name=op.f("fk_audit_events_pool_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(op.f("ix_audit_events_actor_id"), "audit_events", ["actor_id"], unique=False)
    op.create_index(op.f("ix_audit_events_entry_id"), "audit_events", ["entry_id"], unique=False)
    op.create_index(op.f("ix_audit_events_member_id"), "audit_events", ["member_id"], unique=False)
    op.create_index(
        op.f("ix_audit_events_pool_id_id"), "audit_events", ["pool_id", "id"], unique=False
    )
    op.create_table(
        "box_squares",
        sa.Column("pool_id", sa.Uuid(), nullable=False),
        sa.Column("row", sa.Integer(), nullable=False),
        sa.Column("col", sa.Integer(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("is_proxy_claim", sa.Boolean(), nullable=False),
        sa.Column("claimed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            '"row" BETWEEN 0 AND 9 AND col BETWEEN 0 AND 9',
            name=op.f("ck_box_squares_position_range"),
        ),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["entries.id"], name=op.f("fk_box_squares_entry_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["pool_id"], ["pools.id"], name=op.f("fk_box_squares_pool_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("pool_id", "row", "col", name=op.f("pk_box_squares")),
    )
    op.create_index(op.f("ix_box_squares_entry_id"), "box_squares", ["entry_id"], unique=False)
    op.create_table(
        "pick_set_changes",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("week", sa.Integer(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "member",
                "commissioner",
                "automatic",
                name="picksource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("added_picks", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("removed_picks", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("old_prediction", sa.Integer(), nullable=True),
        sa.Column("new_prediction", sa.Integer(), nullable=True),
        sa.Column("saved_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["entry_id"],
            ["entries.id"],
            name=op.f("fk_pick_set_changes_entry_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pick_set_changes")),
    )
    op.create_index(
        op.f("ix_pick_set_changes_entry_id_id"),
        "pick_set_changes",
        ["entry_id", "id"],
        unique=False,
    )
    op.create_table(
        "pick_sets",
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("week", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("total_points_prediction", sa.Integer(), nullable=True),
        sa.Column("saved_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["entries.id"], name=op.f("fk_pick_sets_entry_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("entry_id", "week", name=op.f("pk_pick_sets")),
    )
    op.create_table(
        "picks",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("pool_id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("week", sa.Integer(), nullable=False),
        sa.Column("team", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("confidence", sa.Integer(), nullable=True),
        sa.Column("margin", sa.Integer(), nullable=True),
        sa.Column("player_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("player_key", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "source",
            sa.Enum(
                "member",
                "commissioner",
                "automatic",
                name="picksource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("submitted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("points", sa.Float(), nullable=True),
        sa.Column(
            "outcome",
            sa.Enum("win", "loss", "tie", name="outcome", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("tiebreak", sa.Float(), nullable=True),
        sa.CheckConstraint("confidence >= 1", name=op.f("ck_picks_confidence_range")),
        sa.CheckConstraint("margin BETWEEN 1 AND 99", name=op.f("ck_picks_margin_range")),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["entries.id"], name=op.f("fk_picks_entry_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["game_id"], ["games.id"], name=op.f("fk_picks_game_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_picks")),
        sa.UniqueConstraint(
            "entry_id",
            "week",
            "game_id",
            "player_key",
            name=op.f("uq_picks_entry_id_week_game_id_player_key"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(op.f("ix_picks_game_id_pool_id"), "picks", ["game_id", "pool_id"], unique=False)
    op.create_index(
        "ix_picks_weight",
        "picks",
        ["entry_id", "week", "confidence"],
        unique=True,
        postgresql_where="confidence IS NOT NULL",
    )
    op.create_table(
        "standings",
        sa.Column("pool_id", sa.Uuid(), nullable=False),
        sa.Column("points", sa.Float(), nullable=False),
        sa.Column("wins", sa.Integer(), nullable=False),
        sa.Column("losses", sa.Integer(), nullable=False),
        sa.Column("ties", sa.Integer(), nullable=False),
        sa.Column("tiebreak", sa.Float(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("adjustment_points", sa.Float(), nullable=False),
        sa.Column("previous_rank", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["entries.id"], name=op.f("fk_standings_entry_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("entry_id", name=op.f("pk_standings")),
    )
    op.create_index(
        op.f("ix_standings_pool_id_rank"), "standings", ["pool_id", "rank"], unique=False
    )
    op.create_table(
        "week_totals",
        sa.Column("pool_id", sa.Uuid(), nullable=False),
        sa.Column("points", sa.Float(), nullable=False),
        sa.Column("wins", sa.Integer(), nullable=False),
        sa.Column("losses", sa.Integer(), nullable=False),
        sa.Column("ties", sa.Integer(), nullable=False),
        sa.Column("tiebreak", sa.Float(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("week", sa.Integer(), nullable=False),
        sa.Column("prediction_error", sa.Integer(), nullable=True),
        sa.Column("is_week_winner", sa.Boolean(), nullable=False),
        sa.Column("season_points", sa.Float(), nullable=False),
        sa.Column("season_wins", sa.Integer(), nullable=False),
        sa.Column("season_losses", sa.Integer(), nullable=False),
        sa.Column("season_ties", sa.Integer(), nullable=False),
        sa.Column("season_tiebreak", sa.Float(), nullable=False),
        sa.Column("season_rank", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["entries.id"], name=op.f("fk_week_totals_entry_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("entry_id", "week", name=op.f("pk_week_totals")),
    )
    op.create_index(
        op.f("ix_week_totals_pool_id_week"), "week_totals", ["pool_id", "week"], unique=False
    )
    op.create_index(
        "ix_week_totals_winners",
        "week_totals",
        ["pool_id"],
        unique=False,
        postgresql_where="is_week_winner",
    )


def downgrade() -> None:
    op.drop_index(
        "ix_week_totals_winners", table_name="week_totals", postgresql_where="is_week_winner"
    )
    op.drop_index(op.f("ix_week_totals_pool_id_week"), table_name="week_totals")
    op.drop_table("week_totals")
    op.drop_index(op.f("ix_standings_pool_id_rank"), table_name="standings")
    op.drop_table("standings")
    op.drop_index("ix_picks_weight", table_name="picks", postgresql_where="confidence IS NOT NULL")
    op.drop_index(op.f("ix_picks_game_id_pool_id"), table_name="picks")
    op.drop_table("picks")
    op.drop_table("pick_sets")
    op.drop_index(op.f("ix_pick_set_changes_entry_id_id"), table_name="pick_set_changes")
    op.drop_table("pick_set_changes")
    op.drop_index(op.f("ix_box_squares_entry_id"), table_name="box_squares")
    op.drop_table("box_squares")
    op.drop_index(op.f("ix_audit_events_pool_id_id"), table_name="audit_events")
    op.drop_index(op.f("ix_audit_events_member_id"), table_name="audit_events")
    op.drop_index(op.f("ix_audit_events_entry_id"), table_name="audit_events")
    op.drop_index(op.f("ix_audit_events_actor_id"), table_name="audit_events")
    op.drop_table("audit_events")
    op.drop_index(op.f("ix_adjustments_pool_id"), table_name="adjustments")
    op.drop_index(op.f("ix_adjustments_entry_id"), table_name="adjustments")
    op.drop_index(op.f("ix_adjustments_created_by_id"), table_name="adjustments")
    op.drop_table("adjustments")
    op.drop_table("reminder_checks")
    op.drop_index(op.f("ix_pool_messages_pool_id_id"), table_name="pool_messages")
    op.drop_index(op.f("ix_pool_messages_author_id"), table_name="pool_messages")
    op.drop_table("pool_messages")
    op.drop_index(op.f("ix_notifications_user_id_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_pool_id_created_at"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_game_snapshots_game_id"), table_name="game_snapshots")
    op.drop_table("game_snapshots")
    op.drop_index(op.f("ix_game_overrides_game_id"), table_name="game_overrides")
    op.drop_table("game_overrides")
    op.drop_index(op.f("ix_entries_user_id"), table_name="entries")
    op.drop_index(op.f("ix_entries_pool_id_sequence_number"), table_name="entries")
    op.drop_table("entries")
    op.drop_table("box_grids")
    op.drop_index(op.f("ix_pools_schedule_id"), table_name="pools")
    op.drop_index(op.f("ix_pools_next_lock_at"), table_name="pools")
    op.drop_index(op.f("ix_pools_commissioner_id"), table_name="pools")
    op.drop_table("pools")
    op.drop_table("devices")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("teams")
    op.drop_table("players")
    op.drop_index(op.f("ix_games_schedule_id_week"), table_name="games")
    op.drop_table("games")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_codes_email_hash"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("scoring_jobs")
    op.drop_table("schedules")
    op.drop_index(op.f("ix_rate_limit_attempts_key"), table_name="rate_limit_attempts")
    op.drop_table("rate_limit_attempts")
    op.drop_index(op.f("ix_push_deliveries_next_attempt_at"), table_name="push_deliveries")
    op.drop_table("push_deliveries")
