"""Empties the database between tests. The end-to-end tests use it too."""

from sqlalchemy import Connection

from flareline.database import Base


def delete_all_rows(connection: Connection) -> None:
    """Delete in the caller's transaction. TRUNCATE would also block readers, and can deadlock with a worker."""
    table_names = [table.name for table in Base.metadata.sorted_tables]
    statements = [
        # A delivery in progress locks the outbox first, and could otherwise add a row after the deletion.
        f"LOCK TABLE notifications, {', '.join(table_names)} IN EXCLUSIVE MODE",
        "ALTER TABLE audit_entries DISABLE TRIGGER append_only",
        *(f"DELETE FROM {table_name}" for table_name in reversed(table_names)),
        "ALTER TABLE audit_entries ENABLE TRIGGER append_only",
    ]
    connection.exec_driver_sql("; ".join(statements))
