"""Create accounts, reports and attachments"""

import sqlalchemy as sa
from alembic import op

revision = "fcec4b7d6e9b"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    _create_users()
    _create_user_sessions()
    _create_reports()
    _create_report_updates()
    _create_attachments()


def downgrade() -> None:
    op.execute("DROP TABLE attachments, report_updates, reports, user_sessions, users")
    op.execute("DROP TYPE attachmentkind, reportstatus, reporttype, role, userstatus")


def _create_users() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("company_name", sa.Text(), nullable=False),
        sa.Column("supplier_code", sa.Text(), nullable=True),
        sa.Column("role", sa.Enum("supplier", "monitor", "admin", name="role"), nullable=True),
        sa.Column("status", sa.Enum("pending", "active", "rejected", "disabled", name="userstatus"), nullable=False),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("approved_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(role IS NOT NULL) = (status IN ('active', 'disabled'))", name=op.f("ck_users_role_matches_status")
        ),
        sa.ForeignKeyConstraint(["approved_by"], ["users.id"], name=op.f("fk_users_approved_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_created_at_id"), "users", ["created_at", "id"])


def _create_reports() -> None:
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.BigInteger(), sa.Identity(always=False, start=1001), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_name", sa.Text(), nullable=False),
        sa.Column("company_name", sa.Text(), nullable=False),
        sa.Column("type", sa.Enum("fire", "flood", "stoppage", "safety", "other", name="reporttype"), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("status", sa.Enum("open", "in_progress", "closed", name="reportstatus"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "company_key",
            sa.Text(collation="und-x-icu"),
            sa.Computed(
                "replace(upper(normalize(CAST(company_name AS TEXT)) COLLATE \"und-x-icu\"), 'İ', 'I')", persisted=True
            ),
            nullable=False,
        ),
        sa.Column(
            "search_text",
            sa.Text(collation="und-x-icu"),
            sa.Computed(
                "translate(replace(upper(normalize(CAST('INC-' || number::text || chr(10) || location || chr(10) || "
                "description AS TEXT)) COLLATE \"und-x-icu\"), 'İ', 'I'), "
                "'\u0e47\u0e48\u0e49\u0e4a\u0e4b\u0e4c\u0e4e', 'abcdefg')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(closed_at IS NOT NULL) = (status = 'closed')", name=op.f("ck_reports_closed_at_matches_status")
        ),
        sa.CheckConstraint("char_length(description) BETWEEN 10 AND 2000", name=op.f("ck_reports_description_length")),
        sa.ForeignKeyConstraint(["supplier_id"], ["users.id"], name=op.f("fk_reports_supplier_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("number", name=op.f("uq_reports_number")),
    )
    op.create_index(
        "ix_reports_active",
        "reports",
        ["created_at", "id"],
        postgresql_where=sa.text("status <> 'closed'"),
    )
    op.create_index(op.f("ix_reports_closed_at"), "reports", ["closed_at"])
    op.create_index(op.f("ix_reports_company_key_created_at_id"), "reports", ["company_key", "created_at", "id"])
    op.create_index(op.f("ix_reports_created_at_id"), "reports", ["created_at", "id"])
    op.create_index(
        op.f("ix_reports_search_text"),
        "reports",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_reports_status_created_at_id"), "reports", ["status", "created_at", "id"])
    op.create_index(op.f("ix_reports_supplier_id_created_at_id"), "reports", ["supplier_id", "created_at", "id"])
    op.create_index(op.f("ix_reports_type_created_at_id"), "reports", ["type", "created_at", "id"])


def _create_user_sessions() -> None:
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"])


def _create_report_updates() -> None:
    op.create_table(
        "report_updates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("from_status", sa.Enum("open", "in_progress", "closed", name="reportstatus"), nullable=True),
        sa.Column("to_status", sa.Enum("open", "in_progress", "closed", name="reportstatus"), nullable=True),
        sa.Column("action", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "from_status IS NULL OR (to_status IS NOT NULL AND to_status NOT IN (from_status, 'open'))",
            name=op.f("ck_report_updates_valid_transition"),
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_report_updates_author_id")),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], name=op.f("fk_report_updates_report_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_updates")),
    )
    op.create_index(
        op.f("ix_report_updates_report_id_sequence_number"),
        "report_updates",
        ["report_id", "sequence_number"],
    )
    op.create_index(
        "uq_report_updates_initial",
        "report_updates",
        ["report_id"],
        unique=True,
        postgresql_where=sa.text("to_status = 'open'"),
    )


def _create_attachments() -> None:
    op.create_table(
        "attachments",
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("kind", sa.Enum("image", "pdf", "spreadsheet", name="attachmentkind"), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("update_id", sa.Uuid(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(sort_index IS NULL) = (report_id IS NULL)", name=op.f("ck_attachments_attached_has_sort_index")
        ),
        sa.CheckConstraint("size_bytes > 0", name=op.f("ck_attachments_size_is_positive")),
        sa.CheckConstraint("sort_index >= 0 AND sort_index < 10", name=op.f("ck_attachments_sort_index_range")),
        sa.CheckConstraint("update_id IS NULL OR report_id IS NOT NULL", name=op.f("ck_attachments_update_has_report")),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], name=op.f("fk_attachments_report_id")),
        sa.ForeignKeyConstraint(["update_id"], ["report_updates.id"], name=op.f("fk_attachments_update_id")),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_attachments_uploader_id")),
        sa.PrimaryKeyConstraint("path", name=op.f("pk_attachments")),
    )
    op.create_index(op.f("ix_attachments_report_id"), "attachments", ["report_id"])
    op.create_index(op.f("ix_attachments_update_id"), "attachments", ["update_id"])
