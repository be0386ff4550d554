"""Reads and changes rows directly."""

from sqlalchemy import func, select, update
from sqlalchemy.orm import scoped_session, sessionmaker

# Separate from the application's session, so that tests see only committed rows.
factory_session = scoped_session(sessionmaker(expire_on_commit=False))


def count_rows(model):
    return factory_session.scalar(select(func.count()).select_from(model))


def subtract_time(column, duration):
    """Simulate the passing of duration for every row. The database's clock cannot be advanced."""
    factory_session.execute(update(column.class_).values({column: column - duration}))
    factory_session.commit()
