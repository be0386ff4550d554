"""Alembic's entry point. The `flask db` commands run it inside the application context."""

import logging

from alembic import context

from flareline.database import Base, db

logging.basicConfig(format="%(message)s")
logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
