"""create initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "holiday_cache",
        sa.Column("country", sa.String(length=2), nullable=False),
        sa.Column("region", sa.String(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "ru", name="locale", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("items", sa.JSON(), nullable=False),
        sa.Column("package_version", sa.String(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint(
            "country", "region", "locale", "year", name=op.f("pk_holiday_cache")
        ),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("client_address", sa.String(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "ru", name="locale", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    with op.batch_alter_table("sign_in_codes", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_sign_in_codes_client_address"), ["client_address"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_sign_in_codes_email"), ["email"], unique=False)

    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("display_name", sa.String(), nullable=True),
        sa.Column(
            "locale",
            sa.Enum("en", "ru", name="locale", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("country", sa.String(length=2), nullable=True),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("email_on", sa.Boolean(), nullable=False),
        sa.Column("newsletter_on", sa.Boolean(), nullable=False),
        sa.Column("telegram_chat_id", sa.BigInteger(), nullable=True),
        sa.Column("telegram_link_token", sa.String(), nullable=True),
        sa.Column("telegram_link_expires_at", sa.DateTime(), nullable=True),
        sa.Column("reminders_checked_on", sa.Date(), nullable=True),
        sa.Column("test_reminder_requested_at", sa.DateTime(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("has_reminder_changes", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("telegram_link_token", name=op.f("uq_users_telegram_link_token")),
    )
    with op.batch_alter_table("users", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_users_has_reminder_changes"), ["has_reminder_changes"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_users_telegram_chat_id"), ["telegram_chat_id"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_users_time_zone"), ["time_zone"], unique=False)

    op.create_table(
        "circles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("family", "friends", "work", name="circletype", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("country", sa.String(length=2), nullable=True),
        sa.Column("region", sa.String(), nullable=True),
        sa.Column("holidays_on", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_circles_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_circles")),
    )
    with op.batch_alter_table("circles", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_circles_owner_id"), ["owner_id"], unique=False)

    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    with op.batch_alter_table("user_sessions", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_user_sessions_user_id"), ["user_id"], unique=False)

    op.create_table(
        "imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("gedcom", "csv", "contacts", name="importsource", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("committed_at", sa.DateTime(), nullable=True),
        sa.Column("undone_at", sa.DateTime(), nullable=True),
        sa.Column("result_json", sa.String(), nullable=True),
        sa.Column("payload_json", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["circle_id"], ["circles.id"], name=op.f("fk_imports_circle_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_imports_created_by"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_imports")),
    )
    with op.batch_alter_table("imports", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_imports_circle_id"), ["circle_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_imports_created_by"), ["created_by"], unique=False)

    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.String(length=32), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.Column("revoked", sa.Boolean(), nullable=False),
        sa.Column("uses", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["circle_id"], ["circles.id"], name=op.f("fk_invites_circle_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_invites_created_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("token", name=op.f("uq_invites_token")),
    )
    with op.batch_alter_table("invites", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_invites_circle_id"), ["circle_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_invites_created_by"), ["created_by"], unique=False)

    op.create_table(
        "newsletters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.String(length=7), nullable=False),
        sa.Column("content", sa.JSON(), nullable=False),
        sa.Column("quiz", sa.JSON(), nullable=False),
        sa.Column("is_empty", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["circle_id"], ["circles.id"], name=op.f("fk_newsletters_circle_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_newsletters")),
        sa.UniqueConstraint("circle_id", "month", name=op.f("uq_newsletters_circle_id_month")),
    )
    op.create_table(
        "people",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("first_name", sa.String(), nullable=False),
        sa.Column("middle_name", sa.String(), nullable=True),
        sa.Column("last_name", sa.String(), nullable=True),
        sa.Column("birth_last_name", sa.String(), nullable=True),
        sa.Column(
            "gender",
            sa.Enum("male", "female", name="gender", native_enum=False, length=20),
            nullable=True,
        ),
        sa.Column("birth", sa.Text(), nullable=True),
        sa.Column("death", sa.Text(), nullable=True),
        sa.Column("is_deceased", sa.Boolean(), nullable=False),
        sa.Column("remembrance_on", sa.Boolean(), nullable=False),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("is_placeholder", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["circle_id"], ["circles.id"], name=op.f("fk_people_circle_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_people_created_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_people")),
    )
    with op.batch_alter_table("people", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_people_circle_id"), ["circle_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_people_created_by"), ["created_by"], unique=False)
        batch_op.create_index(
            "ix_people_deleted",
            ["circle_id", "deleted_at"],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NOT NULL"),
        )

    op.create_table(
        "stories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "memory", "milestone", "tradition", name="storykind", native_enum=False, length=20
            ),
            nullable=False,
        ),
        sa.Column("happened", sa.Text(), nullable=True),
        sa.Column(
            "visibility",
            sa.Enum("circle", "private", name="storyvisibility", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["circle_id"], ["circles.id"], name=op.f("fk_stories_circle_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_stories_created_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stories")),
    )
    with op.batch_alter_table("stories", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_stories_circle_id"), ["circle_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_stories_created_by"), ["created_by"], unique=False)
        batch_op.create_index(
            "ix_stories_deleted",
            ["circle_id", "deleted_at"],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NOT NULL"),
        )
        batch_op.create_index(
            "ix_stories_feed_order",
            ["circle_id", "created_at", "id", "deleted_at", "visibility", "created_by"],
            unique=False,
        )

    op.create_table(
        "asked_questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("skipped", "answered", name="questionstatus", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("story_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["circle_id"],
            ["circles.id"],
            name=op.f("fk_asked_questions_circle_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["person_id"],
            ["people.id"],
            name=op.f("fk_asked_questions_person_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["story_id"],
            ["stories.id"],
            name=op.f("fk_asked_questions_story_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_asked_questions")),
    )
    with op.batch_alter_table("asked_questions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_asked_questions_circle_id"), ["circle_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_asked_questions_person_id"), ["person_id"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_asked_questions_story_id"), ["story_id"], unique=False)

    op.create_table(
        "memberships",
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "editor", "contributor", name="role", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("me_person_id", sa.Uuid(), nullable=True),
        sa.Column("joined_at", sa.DateTime(), nullable=False),
        sa.Column("has_reminder_changes", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["circle_id"], ["circles.id"], name=op.f("fk_memberships_circle_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["me_person_id"],
            ["people.id"],
            name=op.f("fk_memberships_me_person_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("circle_id", "user_id", name=op.f("pk_memberships")),
    )
    with op.batch_alter_table("memberships", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_memberships_has_reminder_changes"),
            ["has_reminder_changes"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_memberships_me_person_id"), ["me_person_id"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_memberships_user_id"), ["user_id"], unique=False)

    op.create_table(
        "newsletter_deliveries",
        sa.Column("newsletter_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "sent", "failed", name="deliverystatus", native_enum=False, length=20
            ),
            nullable=False,
        ),
        sa.Column("attempts", sa.Integer(), nullable=False),
        sa.Column("claimed_at", sa.DateTime(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["newsletter_id"],
            ["newsletters.id"],
            name=op.f("fk_newsletter_deliveries_newsletter_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_newsletter_deliveries_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("newsletter_id", "user_id", name=op.f("pk_newsletter_deliveries")),
    )
    with op.batch_alter_table("newsletter_deliveries", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_newsletter_deliveries_status"), ["status"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_newsletter_deliveries_user_id"), ["user_id"], unique=False
        )

    op.create_table(
        "person_sources",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("source_key", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["person_id"],
            ["people.id"],
            name=op.f("fk_person_sources_person_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_person_sources")),
    )
    with op.batch_alter_table("person_sources", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_person_sources_person_id"), ["person_id"], unique=False
        )

    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("story_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("is_portrait", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["circle_id"], ["circles.id"], name=op.f("fk_photos_circle_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_photos_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["story_id"], ["stories.id"], name=op.f("fk_photos_story_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    with op.batch_alter_table("photos", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_photos_circle_id"), ["circle_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_photos_created_by"), ["created_by"], unique=False)
        batch_op.create_index(batch_op.f("ix_photos_story_id"), ["story_id"], unique=False)

    op.create_table(
        "quiz_answers",
        sa.Column("newsletter_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("question_index", sa.Integer(), nullable=False),
        sa.Column("option_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["newsletter_id"],
            ["newsletters.id"],
            name=op.f("fk_quiz_answers_newsletter_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_quiz_answers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "newsletter_id", "user_id", "question_index", name=op.f("pk_quiz_answers")
        ),
    )
    with op.batch_alter_table("quiz_answers", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_quiz_answers_user_id"), ["user_id"], unique=False)

    op.create_table(
        "relations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("from_person", sa.Uuid(), nullable=False),
        sa.Column("to_person", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("parent", "partner", name="relationtype", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column(
            "qualifier",
            sa.Enum(
                "biological",
                "step",
                "adopted",
                "married",
                "divorced",
                "unmarried",
                name="relationqualifier",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("twin_group", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["circle_id"], ["circles.id"], name=op.f("fk_relations_circle_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_relations_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["from_person"],
            ["people.id"],
            name=op.f("fk_relations_from_person"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["to_person"], ["people.id"], name=op.f("fk_relations_to_person"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_relations")),
    )
    with op.batch_alter_table("relations", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_relations_circle_id"), ["circle_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_relations_created_by"), ["created_by"], unique=False)
        batch_op.create_index(batch_op.f("ix_relations_from_person"), ["from_person"], unique=False)
        batch_op.create_index(batch_op.f("ix_relations_to_person"), ["to_person"], unique=False)

    op.create_table(
        "story_people",
        sa.Column("story_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["person_id"], ["people.id"], name=op.f("fk_story_people_person_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["story_id"], ["stories.id"], name=op.f("fk_story_people_story_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("story_id", "person_id", name=op.f("pk_story_people")),
    )
    with op.batch_alter_table("story_people", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_story_people_person_id"), ["person_id"], unique=False)

    op.create_table(
        "story_viewers",
        sa.Column("story_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["story_id"], ["stories.id"], name=op.f("fk_story_viewers_story_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_story_viewers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("story_id", "user_id", name=op.f("pk_story_viewers")),
    )
    with op.batch_alter_table("story_viewers", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_story_viewers_user_id"), ["user_id"], unique=False)

    op.create_table(
        "date_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=True),
        sa.Column("relation_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "birthday",
                "anniversary",
                "holiday",
                "event",
                "remembrance",
                name="datekind",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("rule", sa.Text(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=True),
        sa.Column("duration_min", sa.Integer(), nullable=True),
        sa.Column("time_zone", sa.String(), nullable=True),
        sa.Column(
            "year_precision",
            sa.Enum(
                "day",
                "month",
                "year",
                "approx_year",
                name="dateprecision",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("base_year", sa.Integer(), nullable=True),
        sa.Column("offsets_days", sa.JSON(), nullable=False),
        sa.Column("source_date", sa.Text(), nullable=True),
        sa.Column("is_deleted_with_person", sa.Boolean(), nullable=False),
        sa.Column("has_reminder_changes", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["circle_id"], ["circles.id"], name=op.f("fk_date_events_circle_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["users.id"],
            name=op.f("fk_date_events_created_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["person_id"], ["people.id"], name=op.f("fk_date_events_person_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["relation_id"],
            ["relations.id"],
            name=op.f("fk_date_events_relation_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_date_events")),
    )
    with op.batch_alter_table("date_events", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_date_events_circle_id"), ["circle_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_date_events_created_by"), ["created_by"], unique=False)
        batch_op.create_index(
            "ix_date_events_deleted",
            ["circle_id", "deleted_at"],
            unique=False,
            sqlite_where=sa.text("deleted_at IS NOT NULL"),
        )
        batch_op.create_index(
            batch_op.f("ix_date_events_has_reminder_changes"),
            ["has_reminder_changes"],
            unique=False,
        )
        batch_op.create_index(batch_op.f("ix_date_events_person_id"), ["person_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_date_events_relation_id"), ["relation_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_date_events_rule_deleted_at"), ["rule", "deleted_at"], unique=False
        )

    op.create_table(
        "date_mutes",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["date_events.id"],
            name=op.f("fk_date_mutes_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_date_mutes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", "user_id", name=op.f("pk_date_mutes")),
    )
    with op.batch_alter_table("date_mutes", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_date_mutes_user_id"), ["user_id"], unique=False)

    op.create_table(
        "reminder_logs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("occurrence_date", sa.Date(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("offset", sa.Integer(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("email", "telegram", name="reminderchannel", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "sent", "failed", name="deliverystatus", native_enum=False, length=20
            ),
            nullable=False,
        ),
        sa.Column("attempts", sa.Integer(), nullable=False),
        sa.Column("claimed_at", sa.DateTime(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["date_events.id"],
            name=op.f("fk_reminder_logs_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reminder_logs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "user_id",
            "occurrence_date",
            "event_id",
            "offset",
            "channel",
            name=op.f("pk_reminder_logs"),
        ),
    )
    with op.batch_alter_table("reminder_logs", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_reminder_logs_event_id"), ["event_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_reminder_logs_occurrence_date"), ["occurrence_date"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_reminder_logs_status"), ["status"], unique=False)


def downgrade() -> None:
    with op.batch_alter_table("reminder_logs", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_reminder_logs_status"))
        batch_op.drop_index(batch_op.f("ix_reminder_logs_occurrence_date"))
        batch_op.drop_index(batch_op.f("ix_reminder_logs_event_id"))

    op.drop_table("reminder_logs")
    with op.batch_alter_table("date_mutes", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_date_mutes_user_id"))

    op.drop_table("date_mutes")
    with op.batch_alter_table("date_events", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_date_events_rule_deleted_at"))
        batch_op.drop_index(batch_op.f("ix_date_events_relation_id"))
        batch_op.drop_index(batch_op.f("ix_date_events_person_id"))
        batch_op.drop_index(batch_op.f("ix_date_events_has_reminder_changes"))
        batch_op.drop_index(
            "ix_date_events_deleted", sqlite_where=sa.text("deleted_at IS NOT NULL")
        )
        batch_op.drop_index(batch_op.f("ix_date_events_created_by"))
        batch_op.drop_index(batch_op.f("ix_date_events_circle_id"))

    op.drop_table("date_events")
    with op.batch_alter_table("story_viewers", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_story_viewers_user_id"))

    op.drop_table("story_viewers")
    with op.batch_alter_table("story_people", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_story_people_person_id"))

    op.drop_table("story_people")
    with op.batch_alter_table("relations", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_relations_to_person"))
        batch_op.drop_index(batch_op.f("ix_relations_from_person"))
        batch_op.drop_index(batch_op.f("ix_relations_created_by"))
        batch_op.drop_index(batch_op.f("ix_relations_circle_id"))

    op.drop_table("relations")
    with op.batch_alter_table("quiz_answers", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_quiz_answers_user_id"))

    op.drop_table("quiz_answers")
    with op.batch_alter_table("photos", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_photos_story_id"))
        batch_op.drop_index(batch_op.f("ix_photos_created_by"))
        batch_op.drop_index(batch_op.f("ix_photos_circle_id"))

    op.drop_table("photos")
    with op.batch_alter_table("person_sources", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_person_sources_person_id"))

    op.drop_table("person_sources")
    with op.batch_alter_table("newsletter_deliveries", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_newsletter_deliveries_user_id"))
        batch_op.drop_index(batch_op.f("ix_newsletter_deliveries_status"))

    op.drop_table("newsletter_deliveries")
    with op.batch_alter_table("memberships", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_memberships_user_id"))
        batch_op.drop_index(batch_op.f("ix_memberships_me_person_id"))
        batch_op.drop_index(batch_op.f("ix_memberships_has_reminder_changes"))

    op.drop_table("memberships")
    with op.batch_alter_table("asked_questions", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_asked_questions_story_id"))
        batch_op.drop_index(batch_op.f("ix_asked_questions_person_id"))
        batch_op.drop_index(batch_op.f("ix_asked_questions_circle_id"))

    op.drop_table("asked_questions")
    with op.batch_alter_table("stories", schema=None) as batch_op:
        batch_op.drop_index("ix_stories_feed_order")
        batch_op.drop_index("ix_stories_deleted", sqlite_where=sa.text("deleted_at IS NOT NULL"))
        batch_op.drop_index(batch_op.f("ix_stories_created_by"))
        batch_op.drop_index(batch_op.f("ix_stories_circle_id"))

    op.drop_table("stories")
    with op.batch_alter_table("people", schema=None) as batch_op:
        batch_op.drop_index("ix_people_deleted", sqlite_where=sa.text("deleted_at IS NOT NULL"))
        batch_op.drop_index(batch_op.f("ix_people_created_by"))
        batch_op.drop_index(batch_op.f("ix_people_circle_id"))

    op.drop_table("people")
    op.drop_table("newsletters")
    with op.batch_alter_table("invites", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_invites_created_by"))
        batch_op.drop_index(batch_op.f("ix_invites_circle_id"))

    op.drop_table("invites")
    with op.batch_alter_table("imports", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_imports_created_by"))
        batch_op.drop_index(batch_op.f("ix_imports_circle_id"))

    op.drop_table("imports")
    with op.batch_alter_table("user_sessions", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_user_sessions_user_id"))

    op.drop_table("user_sessions")
    with op.batch_alter_table("circles", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_circles_owner_id"))

    op.drop_table("circles")
    with op.batch_alter_table("users", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_users_time_zone"))
        batch_op.drop_index(batch_op.f("ix_users_telegram_chat_id"))
        batch_op.drop_index(batch_op.f("ix_users_has_reminder_changes"))

    op.drop_table("users")
    with op.batch_alter_table("sign_in_codes", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_sign_in_codes_email"))
        batch_op.drop_index(batch_op.f("ix_sign_in_codes_client_address"))

    op.drop_table("sign_in_codes")
    op.drop_table("holiday_cache")
