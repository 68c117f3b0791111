"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "service_numbers",
        sa.Column("number_e164", sa.String(length=16), nullable=False),
        sa.Column("is_assigned", sa.Boolean(), nullable=False),
        sa.Column("quarantined_until", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "number_e164 ~ '^\\+[1-9][0-9]{6,14}$'",
            name=op.f("ck_service_numbers_number_e164_format"),
        ),
        sa.PrimaryKeyConstraint("number_e164", name=op.f("pk_service_numbers")),
    )
    op.create_index(
        "ix_service_numbers_unassigned",
        "service_numbers",
        ["number_e164"],
        unique=False,
        postgresql_where=sa.text("NOT is_assigned"),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("locale", sa.String(length=10), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("phone_e164", sa.String(length=16), nullable=True),
        sa.Column(
            "network",
            sa.Enum("tim", "vodafone", "wind_tre", "iliad", "other", name="network"),
            nullable=True,
        ),
        sa.Column("service_number", sa.String(length=16), nullable=True),
        sa.Column("forwarding_verified", sa.Boolean(), nullable=False),
        sa.Column("forwarding_check_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("forwarding_check_passed", sa.Boolean(), nullable=False),
        sa.Column("last_forwarded_call_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notify_messages", sa.Boolean(), nullable=False),
        sa.Column("notify_missed_calls", sa.Boolean(), nullable=False),
        sa.Column("reject_withheld", sa.Boolean(), nullable=False),
        sa.Column("reject_known_spam", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "phone_e164 ~ '^\\+[1-9][0-9]{6,14}$'", name=op.f("ck_profiles_phone_e164_format")
        ),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_profiles_email_lower_case")),
        sa.ForeignKeyConstraint(
            ["service_number"],
            ["service_numbers.number_e164"],
            name=op.f("fk_profiles_service_number"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
        sa.UniqueConstraint("email", name=op.f("uq_profiles_email")),
        sa.UniqueConstraint("service_number", name=op.f("uq_profiles_service_number")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "block_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("number_e164", sa.String(length=16), nullable=False),
        sa.Column(
            "reason", sa.Enum("spam", "harassment", "other", name="blockreason"), nullable=False
        ),
        sa.Column("blocked_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "number_e164 ~ '^\\+[1-9][0-9]{6,14}$'",
            name=op.f("ck_block_entries_number_e164_format"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_block_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_block_entries")),
        sa.UniqueConstraint(
            "user_id", "number_e164", name=op.f("uq_block_entries_user_id_number_e164")
        ),
    )
    op.create_index(
        "ix_block_entries_spam",
        "block_entries",
        ["number_e164"],
        unique=False,
        postgresql_where=sa.text("reason = 'spam'"),
    )
    op.create_index(
        op.f("ix_block_entries_user_id_created_at_id"),
        "block_entries",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "blocked_prefixes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("prefix", sa.String(length=16), nullable=False),
        sa.Column("blocked_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["profiles.id"],
            name=op.f("fk_blocked_prefixes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocked_prefixes")),
        sa.UniqueConstraint("user_id", "prefix", name=op.f("uq_blocked_prefixes_user_id_prefix")),
    )
    op.create_table(
        "daily_usage",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("full_messages", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "full_messages >= 0", name=op.f("ck_daily_usage_full_messages_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_daily_usage_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date", name=op.f("pk_daily_usage")),
    )
    op.create_table(
        "groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=40), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_groups_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
    )
    op.create_index(
        "ix_groups_name", "groups", ["user_id", sa.literal_column("lower(name)")], unique=True
    )
    op.create_table(
        "retired_transactions",
        sa.Column("store", sa.Enum("apple", "google", name="store"), nullable=False),
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["profiles.id"],
            name=op.f("fk_retired_transactions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("store", "transaction_id", name=op.f("pk_retired_transactions")),
    )
    op.create_index(
        op.f("ix_retired_transactions_user_id"), "retired_transactions", ["user_id"], unique=False
    )
    op.create_table(
        "subscriptions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("none", "basic_year", "premium_month", "premium_year", name="plan"),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("active", "grace", "expired", name="subscriptionstatus"),
            nullable=False,
        ),
        sa.Column("period_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("auto_renews", sa.Boolean(), nullable=False),
        sa.Column("store", sa.Enum("apple", "google", name="store"), nullable=True),
        sa.Column("source_transaction_id", sa.Text(), nullable=True),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_refresh_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint(
            "store",
            "source_transaction_id",
            name=op.f("uq_subscriptions_store_source_transaction_id"),
        ),
    )
    op.create_index(
        op.f("ix_subscriptions_next_refresh_at"), "subscriptions", ["next_refresh_at"], unique=False
    )
    op.create_table(
        "greetings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("default", "private", "foreign", "group", "caller", name="greetingkind"),
            nullable=False,
        ),
        sa.Column("target_group_id", sa.Uuid(), nullable=True),
        sa.Column("target_number", sa.String(length=16), nullable=True),
        sa.Column(
            "source", sa.Enum("recorded", "synthetic", name="greetingsource"), nullable=False
        ),
        sa.Column("audio_key", sa.Text(), nullable=True),
        sa.Column("duration_s", sa.Integer(), nullable=True),
        sa.Column("tts_text", sa.String(length=500), nullable=True),
        sa.Column("language", sa.Enum("it", "en", name="language"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(kind = 'caller') = (target_number IS NOT NULL)",
            name=op.f("ck_greetings_caller_target"),
        ),
        sa.CheckConstraint(
            "(kind = 'group') = (target_group_id IS NOT NULL)",
            name=op.f("ck_greetings_group_target"),
        ),
        sa.CheckConstraint(
            "(source = 'synthetic') = (tts_text IS NOT NULL)",
            name=op.f("ck_greetings_synthetic_text"),
        ),
        sa.CheckConstraint(
            "target_number ~ '^\\+[1-9][0-9]{6,14}$'",
            name=op.f("ck_greetings_target_number_format"),
        ),
        sa.ForeignKeyConstraint(
            ["target_group_id"],
            ["groups.id"],
            name=op.f("fk_greetings_target_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_greetings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_greetings")),
        sa.UniqueConstraint("audio_key", name=op.f("uq_greetings_audio_key")),
        sa.UniqueConstraint("target_group_id", name=op.f("uq_greetings_target_group_id")),
        sa.UniqueConstraint(
            "user_id", "target_number", name=op.f("uq_greetings_user_id_target_number")
        ),
    )
    op.create_index(
        op.f("ix_greetings_user_id_kind"),
        "greetings",
        ["user_id", "kind"],
        unique=True,
        postgresql_where=sa.text("kind IN ('default', 'private', 'foreign')"),
    )
    op.create_table(
        "group_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("number_e164", sa.String(length=16), nullable=False),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "number_e164 ~ '^\\+[1-9][0-9]{6,14}$'",
            name=op.f("ck_group_members_number_e164_format"),
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_group_members_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_group_members")),
        sa.UniqueConstraint(
            "group_id", "number_e164", name=op.f("uq_group_members_group_id_number_e164")
        ),
    )
    op.create_table(
        "push_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("device", sa.Text(), nullable=False),
        sa.Column("platform", sa.Enum("ios", "android", name="deviceplatform"), nullable=False),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_push_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("session_id", name=op.f("uq_push_tokens_session_id")),
        sa.UniqueConstraint("token", name=op.f("uq_push_tokens_token")),
    )
    op.create_index(op.f("ix_push_tokens_user_id"), "push_tokens", ["user_id"], unique=False)
    op.create_table(
        "calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("provider_call_id", sa.String(length=255), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("caller_number", sa.String(length=32), nullable=True),
        sa.Column("caller_withheld", sa.Boolean(), nullable=False),
        sa.Column("revealed_number", sa.String(length=16), nullable=True),
        sa.Column(
            "identified_number",
            sa.Text(),
            sa.Computed("coalesce(caller_number, revealed_number)", persisted=True),
            nullable=True,
        ),
        sa.Column("is_foreign", sa.Boolean(), nullable=False),
        sa.Column("action", sa.Enum("reject", "play", "record", name="callaction"), nullable=False),
        sa.Column("prompt_key", sa.Text(), nullable=True),
        sa.Column("greeting_id", sa.Uuid(), nullable=True),
        sa.Column(
            "block_rule",
            sa.Enum("number", "withheld", "prefix", "known_spam", name="blockrule"),
            nullable=True,
        ),
        sa.Column("block_prefix", sa.Text(), nullable=True),
        sa.Column("block_attempt", sa.Integer(), nullable=True),
        sa.Column(
            "outcome",
            sa.Enum("message", "alert_only", "blocked", "hung_up", name="calloutcome"),
            nullable=True,
        ),
        sa.CheckConstraint(
            "(action = 'reject') = (block_rule IS NOT NULL)", name=op.f("ck_calls_rule_if_rejected")
        ),
        sa.CheckConstraint(
            "caller_withheld = (caller_number IS NULL)", name=op.f("ck_calls_number_or_withheld")
        ),
        sa.CheckConstraint(
            "caller_withheld OR revealed_number IS NULL", name=op.f("ck_calls_revealed_if_withheld")
        ),
        sa.ForeignKeyConstraint(
            ["greeting_id"],
            ["greetings.id"],
            name=op.f("fk_calls_greeting_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_calls_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calls")),
        sa.UniqueConstraint("provider_call_id", name=op.f("uq_calls_provider_call_id")),
    )
    op.create_index(
        op.f("ix_calls_greeting_id"),
        "calls",
        ["greeting_id"],
        unique=False,
        postgresql_where=sa.text("greeting_id IS NOT NULL"),
    )
    op.create_index(
        "ix_calls_in_progress",
        "calls",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("outcome IS NULL"),
    )
    op.create_index(
        op.f("ix_calls_started_at"), "calls", ["started_at"], unique=False, postgresql_using="brin"
    )
    op.create_index(
        op.f("ix_calls_user_id_identified_number_started_at_id"),
        "calls",
        ["user_id", "identified_number", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_calls_user_id_outcome_started_at_id"),
        "calls",
        ["user_id", "outcome", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_calls_user_id_started_at_id"),
        "calls",
        ["user_id", "started_at", "id"],
        unique=False,
    )
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("transcription", "push", name="jobkind"), nullable=False),
        sa.Column("call_id", sa.Uuid(), nullable=True),
        sa.Column("push_token_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("available_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("enqueued_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["call_id"], ["calls.id"], name=op.f("fk_jobs_call_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["push_token_id"],
            ["push_tokens.id"],
            name=op.f("fk_jobs_push_token_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_jobs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_index(op.f("ix_jobs_available_at"), "jobs", ["available_at"], unique=False)
    op.create_index(op.f("ix_jobs_call_id"), "jobs", ["call_id"], unique=False)
    op.create_index(op.f("ix_jobs_push_token_id"), "jobs", ["push_token_id"], unique=False)
    op.create_index(op.f("ix_jobs_user_id"), "jobs", ["user_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("identified_number", sa.Text(), nullable=True),
        sa.Column("audio_key", sa.Text(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("waveform", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("transcript", sa.Text(), nullable=True),
        sa.Column(
            "transcript_state",
            sa.Enum("pending", "done", "failed", "skipped", name="transcriptstate"),
            nullable=False,
        ),
        sa.Column("words", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "scope_lexemes(user_id, (to_tsvector('italian_unaccent', transcript) || to_tsvector('simple_unaccent', transcript))::text)::tsvector",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(transcript_state = 'done') = (transcript IS NOT NULL)",
            name=op.f("ck_messages_transcript_if_done"),
        ),
        sa.CheckConstraint("duration_s BETWEEN 2 AND 120", name=op.f("ck_messages_duration_range")),
        sa.ForeignKeyConstraint(
            ["call_id"], ["calls.id"], name=op.f("fk_messages_call_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("audio_key", name=op.f("uq_messages_audio_key")),
        sa.UniqueConstraint("call_id", name=op.f("uq_messages_call_id")),
    )
    op.create_index(
        op.f("ix_messages_deleted_at"),
        "messages",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["user_id", "started_at", "id"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL AND NOT read"),
    )
    op.create_index(
        "ix_messages_untranscribed",
        "messages",
        ["transcript_state"],
        unique=False,
        postgresql_where=sa.text("transcript_state IN ('pending', 'failed')"),
    )
    op.create_index(
        op.f("ix_messages_user_id_identified_number"),
        "messages",
        ["user_id", "identified_number"],
        unique=False,
        postgresql_include=["deleted_at"],
    )
    op.create_index(
        op.f("ix_messages_user_id_search_vector"),
        "messages",
        ["user_id", "search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_messages_user_id_started_at_id"),
        "messages",
        ["user_id", "started_at", "id"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
