from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text, text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

# With the system's defaults, a machine that loses power keeps its locks on outbox rows for over two hours.
KEEPALIVE_OPTIONS = "-c tcp_keepalives_idle=15 -c tcp_keepalives_interval=5 -c tcp_keepalives_count=3"
# Fails a request whose database host drops packets. libpq ignores connect_timeout under the gevent wait callback.
TCP_USER_TIMEOUT_MS = 10_000

POOL_SIZE = 10
ENGINE_OPTIONS = {
    "max_overflow": 0,
    "pool_timeout": 10,
    "pool_pre_ping": True,
    "hide_parameters": True,
    # By default, a flush that updates or deletes many rows makes one round trip for each.
    "executemany_mode": "values_plus_batch",
    "connect_args": {"options": f"-c timezone=UTC {KEEPALIVE_OPTIONS}", "tcp_user_timeout": TCP_USER_TIMEOUT_MS},
}

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def get_current_time() -> datetime:
    return datetime.now(UTC)


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(StrEnum, values_callable=lambda members: [member.value for member in members]),
        },
    )


class Record(Base):
    """A row with a UUID and a creation time."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


# Routes serialize a row after its service has committed, which would otherwise reload the row.
db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def acquire_transaction_lock(name: str) -> None:
    """Wait for the advisory lock called name, and hold it until the transaction ends."""
    db.session.execute(text("SELECT pg_advisory_xact_lock(hashtextextended(:name, 0))"), {"name": name})


def release_connection() -> None:
    """Commit, which returns the connection to the pool. Call it before a long wait. Loaded rows stay usable."""
    db.session.commit()
