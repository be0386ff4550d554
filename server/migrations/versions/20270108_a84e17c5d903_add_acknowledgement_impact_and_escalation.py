"""Add acknowledgement, impact and escalation"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ENUM

revision = "a84e17c5d903"
down_revision = "3d91c6a0be52"

EVENTS = ("report_acknowledged", "reply_posted", "injury_reported", "escalation")
IMPACT_TABLES = ("reports", "report_updates")
IMPACT_COLUMNS = ("has_injuries", "production_status", "expected_recovery_date", "affected_parts", "stock_cover_days")


def upgrade() -> None:
    # PostgreSQL cannot drop an enum value, so a downgrade leaves these in place.
    for event in EVENTS:
        op.execute(f"ALTER TYPE notificationevent ADD VALUE IF NOT EXISTS '{event}'")
    _add_impact()
    _add_update_kind()
    _add_assignment()
    _create_indexes()
    op.create_table(
        "last_escalation",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("repeat_interval", sa.Interval(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_last_escalation_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_last_escalation")),
    )


def downgrade() -> None:
    op.drop_table("last_escalation")
    op.drop_index("ix_reports_overview")
    for column_name in ("acknowledged_at", "assigned_at", "assignee_id", "assignee_name"):
        op.drop_column("reports", column_name)
    op.execute("DELETE FROM report_updates WHERE kind IN ('acknowledgement', 'takeover')")
    op.drop_column("report_updates", "kind")
    for table_name in IMPACT_TABLES:
        for column_name in IMPACT_COLUMNS:
            op.drop_column(table_name, column_name)
    op.execute("DROP TYPE productionstatus, updatekind")
    for event in EVENTS:
        op.execute(f"DELETE FROM notifications WHERE event = '{event}'")


def _add_impact() -> None:
    op.execute("CREATE TYPE productionstatus AS ENUM ('running', 'reduced', 'stopped')")
    for table_name in IMPACT_TABLES:
        op.add_column(table_name, sa.Column("has_injuries", sa.Boolean()))
        op.add_column(table_name, sa.Column("production_status", ENUM(name="productionstatus", create_type=False)))
        op.add_column(table_name, sa.Column("expected_recovery_date", sa.Date()))
        op.add_column(table_name, sa.Column("affected_parts", sa.Text()))
        op.add_column(table_name, sa.Column("stock_cover_days", sa.Integer()))


def _add_update_kind() -> None:
    op.execute(
        """
        CREATE TYPE updatekind AS ENUM ('filing', 'staff_update', 'reply', 'acknowledgement', 'takeover');
        ALTER TABLE report_updates ADD COLUMN kind updatekind NOT NULL DEFAULT 'staff_update';
        ALTER TABLE report_updates ALTER COLUMN kind DROP DEFAULT;
        UPDATE report_updates SET kind = 'filing' WHERE to_status = 'open';
        """
    )


def _add_assignment() -> None:
    op.add_column("reports", sa.Column("acknowledged_at", sa.DateTime(timezone=True)))
    op.add_column("reports", sa.Column("assigned_at", sa.DateTime(timezone=True)))
    op.add_column("reports", sa.Column("assignee_id", sa.Uuid()))
    op.add_column("reports", sa.Column("assignee_name", sa.Text()))
    # The first staff update acknowledges a report. Without this, every existing report would escalate.
    op.execute(
        """
        UPDATE reports
        SET acknowledged_at = first_update.created_at, assigned_at = first_update.created_at,
            assignee_id = first_update.author_id, assignee_name = first_update.author_name
        FROM (
            SELECT DISTINCT ON (report_id) report_id, author_id, author_name, created_at
            FROM report_updates WHERE kind = 'staff_update' ORDER BY report_id, sequence_number
        ) AS first_update
        WHERE first_update.report_id = reports.id
        """
    )
    op.create_foreign_key(op.f("fk_reports_assignee_id"), "reports", "users", ["assignee_id"], ["id"])
    op.create_check_constraint(
        op.f("ck_reports_complete_assignment"),
        "reports",
        "num_nulls(acknowledged_at, assigned_at, assignee_id, assignee_name) IN (0, 4)",
    )


def _create_indexes() -> None:
    for column_name in ("assignee_id", "has_injuries", "production_status"):
        op.create_index(op.f(f"ix_reports_{column_name}_created_at_id"), "reports", [column_name, "created_at", "id"])
    op.create_index(
        "ix_reports_unacknowledged",
        "reports",
        ["created_at", "id"],
        postgresql_where=sa.text("acknowledged_at IS NULL"),
    )
    op.create_index(
        "ix_reports_overview", "reports", ["created_at"], postgresql_include=["type", "acknowledged_at", "closed_at"]
    )
