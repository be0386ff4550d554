"""Index user roles"""

from alembic import op

revision = "c51f08e2d7a4"
down_revision = "a84e17c5d903"


def upgrade() -> None:
    op.create_index(op.f("ix_users_role"), "users", ["role"])


def downgrade() -> None:
    op.drop_index(op.f("ix_users_role"), table_name="users")
