"""Add email codes, audit entries and profiles"""

import sqlalchemy as sa
from alembic import op

revision = "3d91c6a0be52"
down_revision = "75b2fa6b3747"


def upgrade() -> None:
    op.add_column("users", sa.Column("phone_number", sa.Text()))
    op.add_column("users", sa.Column("is_email_confirmed", sa.Boolean(), server_default=sa.false(), nullable=False))
    op.add_column("users", sa.Column("last_active_at", sa.DateTime(timezone=True)))
    op.add_column("users", sa.Column("deleted_at", sa.DateTime(timezone=True)))
    op.execute(
        "UPDATE users SET last_active_at = (SELECT max(last_used_at) FROM user_sessions WHERE user_id = users.id)"
    )
    op.add_column("notifications", sa.Column("expires_at", sa.DateTime(timezone=True)))
    # PostgreSQL cannot drop an enum value, so a downgrade leaves it in place.
    op.execute("ALTER TYPE notificationevent ADD VALUE IF NOT EXISTS 'account'")
    _create_code_tables()
    _create_audit_table()


def downgrade() -> None:
    op.execute("DROP TABLE audit_entries, code_failures, email_codes")
    op.execute("DROP FUNCTION refuse_audit_change")
    op.execute("DROP TYPE auditaction, codepurpose")
    op.execute("DELETE FROM notifications WHERE event = 'account'")
    op.drop_column("notifications", "expires_at")
    for column_name in ("phone_number", "is_email_confirmed", "last_active_at", "deleted_at"):
        op.drop_column("users", column_name)


def _create_code_tables() -> None:
    _create_user_table(
        "email_codes",
        sa.Column("purpose", sa.Enum("password_reset", "email_confirmation", name="codepurpose"), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(op.f("ix_email_codes_user_id"), "email_codes", ["user_id"])
    _create_user_table("code_failures", sa.Column("client_address", sa.Text(), nullable=False))
    op.create_index(op.f("ix_code_failures_user_id"), "code_failures", ["user_id"])


def _create_audit_table() -> None:
    action_type = sa.Enum(
        "approved",
        "rejected",
        "role_changed",
        "status_changed",
        "company_changed",
        "supplier_code_changed",
        "route_added",
        "route_removed",
        name="auditaction",
    )
    _create_user_table(
        "audit_entries",
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("actor_name", sa.Text(), nullable=False),
        sa.Column("action", action_type, nullable=False),
        sa.Column("old_value", sa.Text()),
        sa.Column("new_value", sa.Text()),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id")),
    )
    op.create_index(op.f("ix_audit_entries_user_id_created_at_id"), "audit_entries", ["user_id", "created_at", "id"])
    op.execute(
        """
        CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'audit_entries is append-only' USING ERRCODE = 'integrity_constraint_violation';
        END $$;

        CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
        FOR EACH STATEMENT EXECUTE FUNCTION refuse_audit_change();
        """
    )


def _create_user_table(table_name: str, *items: sa.schema.SchemaItem) -> None:
    op.create_table(
        table_name,
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        *items,
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f(f"fk_{table_name}_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f(f"pk_{table_name}")),
    )
