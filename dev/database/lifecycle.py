"""Creates and drops databases through PostgreSQL's maintenance database."""

from collections.abc import Iterator
from contextlib import contextmanager

from click import ClickException
from sqlalchemy import URL, Connection, NullPool, create_engine, text
from sqlalchemy.exc import DBAPIError


def create_database(url: URL) -> None:
    with _connect_to_maintenance_database(url) as connection:
        if not connection.scalar(text("SELECT true FROM pg_database WHERE datname = :name"), {"name": url.database}):
            # The migrations need UTF-8, which is not the default of a cluster that was created without a locale.
            name = _quote_name(connection, url)
            connection.exec_driver_sql(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")


def drop_database(url: URL) -> None:
    with _connect_to_maintenance_database(url) as connection:
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {_quote_name(connection, url)} WITH (FORCE)")


@contextmanager
def _connect_to_maintenance_database(url: URL) -> Iterator[Connection]:
    engine = create_engine(url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool)
    try:
        with engine.connect() as connection:
            yield connection
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        raise ClickException(
            f"DATABASE_URL needs a running PostgreSQL and a role that may create databases: {reason}"
        ) from error


def _quote_name(connection: Connection, url: URL) -> str:
    if not url.database:
        raise ClickException("DATABASE_URL has no database name.")
    return connection.dialect.identifier_preparer.quote(url.database)
