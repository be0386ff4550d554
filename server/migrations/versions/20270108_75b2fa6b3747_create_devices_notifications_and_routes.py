"""Create devices, notifications and routes"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ENUM

revision = "75b2fa6b3747"
down_revision = "fcec4b7d6e9b"


def upgrade() -> None:
    op.create_table(
        "notification_routes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "event", sa.Enum("report_created", "update_posted", "registration", name="routeevent"), nullable=False
        ),
        sa.Column("target_role", ENUM(name="role", create_type=False), nullable=True),
        sa.Column("target_user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(target_role IS NULL) <> (target_user_id IS NULL)", name=op.f("ck_notification_routes_one_target")
        ),
        sa.ForeignKeyConstraint(["target_user_id"], ["users.id"], name=op.f("fk_notification_routes_target_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification_routes")),
        sa.UniqueConstraint("event", "target_role", name=op.f("uq_notification_routes_event_target_role")),
        sa.UniqueConstraint("event", "target_user_id", name=op.f("uq_notification_routes_event_target_user_id")),
    )
    op.create_table(
        "devices",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("platform", sa.Enum("ios", "android", name="deviceplatform"), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["user_sessions.id"], name=op.f("fk_devices_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_devices")),
        sa.UniqueConstraint("token", name=op.f("uq_devices_token")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("channel", sa.Enum("push", "socket", "email", name="channel"), nullable=False),
        sa.Column("payload_id", sa.Uuid(), nullable=False),
        sa.Column(
            "event",
            sa.Enum("report_created", "update_posted", "registration", "test", name="notificationevent"),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("session_ids", sa.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("has_email_fallback", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], name=op.f("fk_notifications_report_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_channel_next_attempt_at"), "notifications", ["channel", "next_attempt_at"])


def downgrade() -> None:
    op.drop_index(op.f("ix_notifications_channel_next_attempt_at"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_table("devices")
    op.drop_table("notification_routes")
    op.execute("DROP TYPE channel, deviceplatform, notificationevent, routeevent")
